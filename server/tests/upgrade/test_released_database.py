import pytest

from tests.bookings.helpers import get_booking, list_bookings
from tests.upgrade.helpers import sign_in_as
from tests.wallet.helpers import get_reconciliation


@pytest.mark.parametrize(
    ("tab", "expected_statuses"),
    [
        (
            "upcoming",
            {
                "teaching": "teaching",
                "travelling": "travelling",
                "paid": "paid",
                "paid_series_2": "paid",
                "paid_series_3": "paid",
                "requested": "requested",
                "accepted": "accepted",
                "requested_series_2": "requested",
                "requested_series_3": "requested",
            },
        ),
        ("past", {"completed": "completed", "paid_series_1": "completed"}),
        (
            "cancelled",
            {
                "cancelled": "cancelled",
                "cancelled_by_staff": "cancelled",
                "cancelled_late": "cancelled",
                "cancelled_request": "cancelled",
                "requested_series_1": "cancelled",
                "declined": "declined",
                "expired_unanswered": "expired",
                "expired_unpaid": "expired",
            },
        ),
    ],
)
def test_bookings_keep_their_status_and_tab(upgraded_client, tab, expected_statuses):
    bookings = list_bookings(upgraded_client, sign_in_as(upgraded_client, "ploy"), tab=tab)

    assert {booking["id"]: booking["status"] for booking in bookings} == expected_statuses


def test_later_lesson_of_a_series_keeps_its_terms(upgraded_client):
    hana = sign_in_as(upgraded_client, "hana")

    booking = get_booking(upgraded_client, hana, {"id": "paid_series_3"})

    assert (booking["subject"], booking["address"]) == ("piano", "Tower B, floor 12")
    assert (booking["seriesPosition"], booking["seriesLength"]) == (3, 3)


def test_ledger_stays_balanced(upgraded_client):
    assert get_reconciliation(upgraded_client).is_balanced
