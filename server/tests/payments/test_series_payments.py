from datetime import timedelta

import pytest

from tests.bookings.helpers import (
    cancel_booking,
    create_accepted_booking,
    create_paid_booking,
    get_booking,
    list_start_dates,
)
from tests.helpers import format_instant, read_json
from tests.payments.helpers import get_payment, open_payment, pay_booking, receive_transfer
from tests.wallet.helpers import get_balance_satang


@pytest.fixture
def booking(client, learner, teacher):
    """The first of three accepted ฿600 lessons."""
    return create_accepted_booking(client, learner, teacher, weekCount=3)


@pytest.fixture
def lost_booking(client, clock, other_learner, teacher, booking, payment):
    """The first lesson, whose time another learner took after the QR expired."""
    clock.advance_time(timedelta(minutes=15))
    create_paid_booking(client, other_learner, teacher)
    return booking


def test_cancelled_first_lesson_offers_to_pay_the_others(client, learner, booking):
    cancelled_booking = read_json(cancel_booking(client, learner, booking))

    assert "pay" in cancelled_booking["allowedActions"]
    assert cancelled_booking["paymentDue"]["dueWithoutWalletSatang"] == 120_000


def test_qr_of_the_others_opens_from_the_cancelled_lesson(client, learner, booking):
    cancel_booking(client, learner, booking)

    assert read_json(open_payment(client, learner, booking))["amountSatang"] == 120_000


def test_open_qr_follows_a_cancellation_by_the_teacher(client, learner, teacher, booking, payment):
    cancel_booking(client, teacher, booking)

    assert get_payment(client, learner, payment)["amountSatang"] == 120_000


def test_lost_date_is_named_before_regeneration(client, learner, lost_booking):
    due = get_booking(client, learner, lost_booking)["paymentDue"]

    assert due["takenStartTimes"] == [format_instant("2027-03-01 10:00")]
    assert due["dueWithoutWalletSatang"] == 120_000


def test_payment_names_the_lost_date_and_lists_the_paid_lessons(client, learner, lost_booking):
    payment = pay_booking(client, learner, lost_booking)

    assert payment["takenStartTimes"] == [format_instant("2027-03-01 10:00")]
    assert list_start_dates(payment["bookings"]) == ["2027-03-08", "2027-03-15"]


def test_late_transfer_pays_the_free_dates_and_credits_the_lost_one(
    client, learner, payment, lost_booking
):
    assert receive_transfer(client, learner, payment)["state"] == "succeeded"
    assert get_balance_satang(client, learner) == 60_000
