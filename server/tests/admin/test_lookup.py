import pytest

from tests.admin.helpers import get_staff_user, suspend_user
from tests.bookings.helpers import create_booking, create_completed_booking
from tests.factories import create_user
from tests.helpers import read_error, read_json
from tests.wallet.helpers import credit_wallet


def search_users(client, admin, query, **params):
    return client.get("/admin/users", params={"query": query} | params, headers=admin.headers)


def search_user_names(client, admin, query):
    page = read_json(search_users(client, admin, query))
    return [user["name"] for user in page["items"]]


@pytest.mark.usefixtures("learner")
@pytest.mark.parametrize(
    "query",
    [
        "mali mc",
        "McKay",
        "Kru Malí",
        " Mali@Example.com ",
        "081-234-5678",
        "+66 081 234 5678",
        "๐๘๑๒๓๔๕๖๗๘",
    ],
)
def test_user_is_found_as_staff_type_it(client, admin, query):
    create_user(client, name="Mali McKay", email="mali@example.com", phone="+66812345678")

    assert search_user_names(client, admin, query) == ["Mali McKay"]


def test_user_is_found_by_id(client, learner, admin):
    assert search_user_names(client, admin, learner.id) == ["Hana"]


def test_name_search_distinguishes_thai_tone_marks(client, admin):
    create_user(client, name="ข้าว")
    create_user(client, name="ข่าว")

    assert search_user_names(client, admin, "ข้า") == ["ข้าว"]


def test_name_that_contains_the_query_twice_is_listed_once(client, admin):
    create_user(client, name="Anan K.")

    assert search_user_names(client, admin, "an") == ["Anan K."]


def test_every_word_must_be_in_the_name(client, admin):
    create_user(client, name="Ploy Srisuk")
    create_user(client, name="Anan Srisuk")

    assert search_user_names(client, admin, "Srisuk Ploy") == ["Ploy Srisuk"]


def test_percent_sign_is_not_a_wildcard(client, admin):
    assert search_user_names(client, admin, "%") == []


def test_second_page_continues_among_equal_names(client, admin):
    user_ids = [create_user(client, name="Mali").id for _ in range(22)]
    cursor = read_json(search_users(client, admin, "Mali"))["nextCursor"]

    page = read_json(search_users(client, admin, "Mali", cursor=cursor))

    assert [user["id"] for user in page["items"]] == user_ids[20:]


def test_user_detail_shows_the_balance(client, learner, admin):
    credit_wallet(client, learner, 8_000)

    assert get_staff_user(client, admin, learner)["wallet"]["balanceSatang"] == 8_000


def test_user_detail_shows_when_and_why_they_were_suspended(client, learner, teacher, admin):
    suspend_user(client, admin, learner)
    suspend_user(client, admin, teacher)

    detail = get_staff_user(client, admin, teacher)

    assert detail["suspendedAt"] == "2027-02-26T02:00:00Z"
    assert [action["reason"] for action in detail["recentActions"]] == ["Repeated no-shows."]


def test_bookings_of_one_user_are_listed(client, learner, other_learner, teacher, admin):
    booking = create_booking(client, learner, teacher)
    create_booking(client, other_learner, teacher)

    page = read_json(client.get(f"/admin/users/{learner.id}/bookings", headers=admin.headers))

    assert [item["id"] for item in page["items"]] == [booking["id"]]


def test_booking_detail_shows_the_settlement(client, learner, teacher, admin):
    booking = create_completed_booking(client, learner, teacher, paymentMethod="cash")

    detail = read_json(client.get(f"/admin/bookings/{booking['id']}", headers=admin.headers))

    assert detail["settlement"] == {
        "refundSatang": 0,
        "earningSatang": 54_000,
        "feeSatang": 6_000,
        "cashCollectedSatang": 60_000,
    }


@pytest.mark.parametrize("resource", ["users", "bookings", "reports", "withdrawals"])
def test_unknown_id_is_not_found(client, admin, resource):
    response = client.get(f"/admin/{resource}/unknown", headers=admin.headers)

    assert read_error(response) == (404, "not_found")
