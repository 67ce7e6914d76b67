from datetime import date, timedelta
from functools import partial

import pytest
from sqlalchemy.exc import IntegrityError
from sqlmodel import select

from app.bookings.models import Booking
from app.bookings.money.escrow import hold_earning, release_earning
from app.ledger.balances import get_spendable_satang
from app.ledger.models import DailyEarning, WalletTxnReason
from app.ledger.service import post_wallet_txn
from tests.bookings.helpers import (
    advance_booking,
    advance_booking_to,
    create_accepted_booking,
    create_completed_booking,
    create_paid_booking,
)
from tests.factories import ALL_HOURS, create_teacher
from tests.helpers import open_socket, parse_bangkok_time, run_transaction, select_rows
from tests.wallet.helpers import credit_wallet, get_balance_satang, list_wallet_rows


def apply_to_booking(transaction, operation, booking):
    operation(transaction, transaction.session.get(Booking, booking["id"]))


def test_event_key_cannot_be_posted_twice(client, learner):
    post_refund = partial(
        run_transaction, client, post_wallet_txn, learner.id, WalletTxnReason.LESSON_REFUND, 100
    )
    post_refund(source_key="booking:1:2")

    with pytest.raises(IntegrityError):
        post_refund(source_key="booking:1:2")

    assert get_balance_satang(client, learner) == 100


def test_cash_lesson_posts_the_earning_and_the_cash_collected(client, learner, teacher):
    create_completed_booking(client, learner, teacher, paymentMethod="cash")

    expected_rows = [("lesson_earning", 54_000), ("cash_collected", -60_000)]
    assert list_wallet_rows(client, teacher) == expected_rows


@pytest.mark.parametrize(
    ("now", "expected_satang"), [("2027-03-02 10:59:59", 0), ("2027-03-02 11:00", 54_000)]
)
def test_earning_is_spendable_24_hours_after_the_scheduled_end(
    client, clock, learner, teacher, now, expected_satang
):
    create_completed_booking(client, learner, teacher, "2027-03-01 10:00")

    clock.set_time(parse_bangkok_time(now))

    assert run_transaction(client, get_spendable_satang, teacher.id) == expected_satang


def test_cash_lesson_does_not_hold_the_earlier_balance(client, learner, teacher):
    credit_wallet(client, teacher, 50_000)

    create_completed_booking(client, learner, teacher, paymentMethod="cash")

    assert run_transaction(client, get_spendable_satang, teacher.id) == 44_000


def test_release_ends_a_hold_placed_before_completion(client, clock, learner, teacher):
    booking = create_paid_booking(client, learner, teacher)
    run_transaction(client, apply_to_booking, hold_earning, booking)
    advance_booking_to(client, teacher, booking, "completed")
    clock.advance_time(timedelta(days=3))

    run_transaction(client, apply_to_booking, release_earning, booking)

    assert run_transaction(client, get_spendable_satang, teacher.id) == 54_000


def test_earnings_are_summed_by_bangkok_date(client, learner):
    teacher = create_teacher(client, rules=ALL_HOURS)

    create_completed_booking(client, learner, teacher, "2027-03-01 00:00")
    create_completed_booking(client, learner, teacher, "2027-03-01 23:00")

    rows = select_rows(client, select(DailyEarning.date, DailyEarning.amount_satang))
    assert rows == [(date(2027, 3, 1), 108_000)]


def test_completion_sends_the_teacher_each_event_once(client, learner, teacher):
    booking = create_accepted_booking(client, learner, teacher, paymentMethod="cash")
    advance_booking_to(client, teacher, booking, "teaching")

    with open_socket(client, teacher) as socket:
        advance_booking(client, teacher, booking, "completed")
        event_types = [socket.receive_json()["type"] for _ in range(3)]

    assert event_types == ["booking.status", "wallet.updated", "earnings.updated"]
