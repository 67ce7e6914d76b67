from datetime import timedelta

import pytest
from sqlmodel import select

from app.bookings.errors import InvalidTransitionError
from app.bookings.lifecycle import staff
from app.bookings.models import Booking
from app.bookings.money.pricing import Resolution
from app.ledger.models import DailyEarning
from app.teachers.models import TeacherProfile
from tests.bookings.helpers import (
    cancel_booking,
    create_accepted_booking,
    create_booking,
    create_completed_booking,
    create_paid_booking,
    list_statuses,
)
from tests.helpers import parse_bangkok_time, read_error, run_transaction, select_rows
from tests.payments.helpers import open_payment
from tests.wallet.helpers import get_balance_satang, list_wallet_rows


def resolve_booking(client, admin, booking, resolution):
    def apply_resolution(transaction):
        row = transaction.session.get(Booking, booking["id"])
        staff.resolve_booking(transaction, admin, row, Resolution(resolution))

    run_transaction(client, apply_resolution)


def get_completed_lesson_count(client):
    [lesson_count] = select_rows(client, select(TeacherProfile.completed_lesson_count))
    return lesson_count


def test_resolving_a_completed_lesson_appends_reversing_rows(client, admin, learner, teacher):
    booking = create_completed_booking(client, learner, teacher)

    resolve_booking(client, admin, booking, "late_learner_cancellation")

    assert list_wallet_rows(client, learner) == [("lesson_refund", 30_000)]
    assert list_wallet_rows(client, teacher) == [
        ("lesson_earning", 54_000),
        ("earning_reversal", -54_000),
        ("cancellation_earning", 27_000),
    ]


def test_completion_takes_back_the_refund_of_a_cancellation(client, admin, learner, teacher):
    booking = create_paid_booking(client, learner, teacher)
    cancel_booking(client, learner, booking)

    resolve_booking(client, admin, booking, "completion")

    assert (get_balance_satang(client, learner), get_balance_satang(client, teacher)) == (0, 54_000)


def test_reversed_cash_lesson_clears_the_fee_debt(client, admin, learner, teacher):
    booking = create_completed_booking(client, learner, teacher, paymentMethod="cash")

    resolve_booking(client, admin, booking, "teacher_cancellation")

    assert (get_balance_satang(client, learner), get_balance_satang(client, teacher)) == (0, 0)


@pytest.mark.parametrize("resolution", ["late_learner_cancellation", "completion"])
def test_repeated_resolution_posts_nothing(client, admin, learner, teacher, resolution):
    booking = create_paid_booking(client, learner, teacher)

    resolve_booking(client, admin, booking, resolution)
    resolve_booking(client, admin, booking, resolution)

    assert len(list_wallet_rows(client, teacher)) == 1


def test_reversal_reduces_the_day_that_was_credited(client, clock, admin, learner, teacher):
    booking = create_completed_booking(client, learner, teacher)
    clock.advance_time(timedelta(days=2))

    resolve_booking(client, admin, booking, "teacher_cancellation")

    assert select_rows(client, select(DailyEarning.amount_satang)) == [0]


def test_completed_lesson_is_counted(client, learner, teacher):
    create_completed_booking(client, learner, teacher)

    assert get_completed_lesson_count(client) == 1


def test_reversed_completion_is_not_counted(client, admin, learner, teacher):
    booking = create_completed_booking(client, learner, teacher)

    resolve_booking(client, admin, booking, "teacher_cancellation")

    assert get_completed_lesson_count(client) == 0


def test_unpaid_booking_cannot_be_resolved(client, admin, learner, teacher):
    booking = create_accepted_booking(client, learner, teacher)

    with pytest.raises(InvalidTransitionError):
        resolve_booking(client, admin, booking, "completion")


def test_suspension_refunds_future_lessons_and_leaves_a_started_one(
    client, clock, admin, learner, teacher
):
    create_paid_booking(client, learner, teacher, "2027-03-01 10:00", weekCount=2)
    clock.set_time(parse_bangkok_time("2027-03-01 10:00"))
    create_booking(client, learner, teacher, "2027-03-15 10:00")

    run_transaction(client, staff.cancel_bookings_on_suspension, admin, teacher.id)

    assert list_statuses(client, learner) == ["cancelled", "cancelled", "paid"]
    assert get_balance_satang(client, learner) == 60_000


def test_suspension_ends_the_regeneration_period(client, clock, admin, learner, teacher):
    booking = create_accepted_booking(client, learner, teacher)
    clock.advance_time(timedelta(minutes=15))

    run_transaction(client, staff.cancel_bookings_on_suspension, admin, teacher.id)

    assert read_error(open_payment(client, learner, booking)) == (409, "booking_expired")
