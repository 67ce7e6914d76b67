"""The requests that a database of revision 0002 holds continue where they were."""

import pytest

from tests.bookings.helpers import accept_booking, get_booking, list_start_dates
from tests.helpers import format_instant, read_error, read_json
from tests.payments.helpers import confirm_transfer, open_payment, pay_booking
from tests.upgrade.helpers import sign_in_as
from tests.wallet.helpers import get_reconciliation


@pytest.fixture
def client(upgraded_client):
    return upgraded_client


@pytest.fixture
def hana(client):
    return sign_in_as(client, "hana")


@pytest.mark.parametrize(
    ("booking_id", "expected_deadline"),
    [
        ("requested", "2027-02-27 08:55"),
        ("accepted", "2027-02-26 09:10"),
        ("overdue_series_2", "2027-02-27 07:00"),
    ],
)
def test_pending_booking_keeps_its_deadline(client, hana, booking_id, expected_deadline):
    booking = get_booking(client, hana, {"id": booking_id})

    assert booking["expiresAt"] == format_instant(expected_deadline)


def test_unanswered_series_is_accepted_without_its_cancelled_lesson(client):
    response = accept_booking(client, sign_in_as(client, "ploy"), {"id": "requested_series_2"})

    lessons = read_json(response)["series"]["lessons"]
    assert [lesson["status"] for lesson in lessons] == ["cancelled", "accepted", "accepted"]


def test_expired_qr_confirms_its_overdue_series(client, hana):
    payment = {"id": "overdue_payment", "amountSatang": 120_000}

    confirm_transfer(client, sign_in_as(client, "nok"), payment)

    assert get_booking(client, hana, {"id": "overdue_series_2"})["status"] == "paid"
    assert get_reconciliation(client).is_balanced


def test_date_that_a_regeneration_lost_stays_out_of_the_payment(client, hana):
    payment = pay_booking(client, hana, {"id": "regenerated_series_2"})

    assert list_start_dates(payment["bookings"]) == ["2027-03-14"]
    assert payment["takenStartTimes"] == [format_instant("2027-03-07 10:00")]


def test_part_that_went_to_the_wallet_counts_towards_its_qr(client, hana):
    payment = read_json(open_payment(client, hana, {"id": "accepted"}))

    assert (payment["id"], payment["amountSatang"]) == ("pending_payment", 10_000)


def test_booking_that_expired_for_good_says_where_its_late_payment_went(client):
    leo = sign_in_as(client, "leo")
    booking = get_booking(client, leo, {"id": "expired_unpaid"})

    assert booking["transferCreditSatang"] == 60_000
    assert read_error(open_payment(client, leo, booking)) == (409, "booking_expired")
