"""Pure rules about one booking. The services enforce them and the views display them."""

from datetime import datetime, timedelta
from enum import StrEnum

from app.bookings.enums import OPEN_STATUSES, ActorRole, Party, PaymentMethod
from app.bookings.enums import BookingStatus as Status
from app.bookings.lifecycle.transitions import is_transition_allowed
from app.bookings.models import Booking, BookingRequest
from app.bookings.money.pricing import (
    Settlement,
    calculate_full_refund,
    calculate_late_cancellation,
)
from app.clock import get_bangkok_date, get_bangkok_midnight

REPLY_TIMEOUT = timedelta(hours=24)
PAYMENT_TIMEOUT = timedelta(minutes=15)
REGENERATION_PERIOD = timedelta(hours=24)
FREE_CANCELLATION_NOTICE = timedelta(hours=24)
ARRIVAL_TIMEOUT = timedelta(minutes=30)
TRAVEL_LEAD_TIME = timedelta(hours=3)
# A step taken later than this after the end records what has already happened.
MAX_OVERRUN = timedelta(minutes=30)
REVIEW_EDIT_PERIOD = timedelta(days=7)
REPORT_PERIOD = timedelta(days=30)

PRE_TRAVEL_STATUSES = (Status.REQUESTED, Status.ACCEPTED, Status.PAID)
IN_PROGRESS_STATUSES = (Status.TRAVELLING, Status.ARRIVED, Status.TEACHING)
ADVANCE_STATUSES = (*IN_PROGRESS_STATUSES, Status.COMPLETED)
STATUS_SEQUENCES = {
    PaymentMethod.QR: (Status.REQUESTED, Status.ACCEPTED, Status.PAID, *ADVANCE_STATUSES),
    PaymentMethod.CASH: (Status.REQUESTED, Status.ACCEPTED, *ADVANCE_STATUSES),
}


class CancellationRule(StrEnum):
    """Why a cancellation refunds what it does. Only `LATE` refunds less than everything."""

    BY_TEACHER = "by_teacher"
    UNCONFIRMED = "unconfirmed"
    EARLY = "early"
    TEACHER_ABSENT = "teacher_absent"
    LATE = "late"


class FreeCancellationChange(StrEnum):
    ENDS = "ends"
    RESTORES = "restores"


def get_reply_deadline(request: BookingRequest) -> datetime:
    return min(request.created_at + REPLY_TIMEOUT, request.first_lesson.start_at)


def get_last_payment_time(request: BookingRequest) -> datetime:
    """Return the time until which an accepted request can be paid, even if its QR has expired."""
    if request.accepted_at is None:
        raise ValueError(f"request_id={request.id} was never accepted")
    return min(request.accepted_at + REGENERATION_PERIOD, request.first_lesson.start_at)


def is_confirmed(booking: Booking) -> bool:
    """Whether the booking is paid, or accepted for cash, and not yet final."""
    return booking.confirmed_at is not None and booking.status in OPEN_STATUSES


def is_awaiting_payment(booking: Booking) -> bool:
    return booking.status == Status.ACCEPTED and booking.is_pending


def is_payment_overdue(booking: Booking) -> bool:
    return booking.status == Status.EXPIRED and booking.is_pending


def list_remaining_statuses(booking: Booking) -> list[Status]:
    if booking.is_final:
        return []
    status = Status.ACCEPTED if is_payment_overdue(booking) else booking.status
    sequence = STATUS_SEQUENCES[booking.request.payment_method]
    return list(sequence[sequence.index(status) + 1 :])


def get_next_advance_status(booking: Booking) -> Status | None:
    return list_remaining_statuses(booking)[0] if is_confirmed(booking) else None


def get_advance_unlock_time(booking: Booking) -> datetime:
    lesson_day_start = get_bangkok_midnight(get_bangkok_date(booking.start_at))
    return min(lesson_day_start, booking.start_at - TRAVEL_LEAD_TIME)


def is_cancellable(booking: Booking, party: Party) -> bool:
    return is_transition_allowed(booking, Status.CANCELLED, ActorRole(party))


def is_cancellation_free(start_at: datetime, now: datetime) -> bool:
    return now < start_at - FREE_CANCELLATION_NOTICE


def is_always_free_to_cancel(booking: Booking) -> bool:
    """A late cancellation costs half of what was prepaid, which for cash can be nothing."""
    return booking.request.payment_method == PaymentMethod.CASH and booking.prepaid_satang == 0


def get_cancellation_rule(booking: Booking, party: Party, now: datetime) -> CancellationRule:
    if party == Party.TEACHER:
        return CancellationRule.BY_TEACHER
    if not is_confirmed(booking):
        return CancellationRule.UNCONFIRMED
    if is_cancellation_free(booking.start_at, now):
        return CancellationRule.EARLY
    if booking.status != Status.ARRIVED and now >= booking.start_at + ARRIVAL_TIMEOUT:
        return CancellationRule.TEACHER_ABSENT
    return CancellationRule.LATE


def calculate_cancellation(booking: Booking, party: Party, now: datetime) -> Settlement:
    if get_cancellation_rule(booking, party, now) == CancellationRule.LATE:
        return calculate_late_cancellation(booking)
    return calculate_full_refund(booking)


def calculate_refund_satang(bookings: list[Booking], party: Party, now: datetime) -> int:
    return sum(calculate_cancellation(booking, party, now).refund_satang for booking in bookings)


def is_awaiting_start(booking: Booking, now: datetime) -> bool:
    return booking.status in PRE_TRAVEL_STATUSES and now < booking.start_at


def list_remaining_lessons(lessons: list[Booking], now: datetime) -> list[Booking]:
    return [
        lesson for lesson in lessons if is_awaiting_start(lesson, now) or is_payment_overdue(lesson)
    ]


def is_reschedulable(booking: Booking, now: datetime) -> bool:
    """A series is answered and paid as a whole, so its lessons move only once confirmed."""
    is_single_lesson = booking.request.lesson_count == 1
    return is_awaiting_start(booking, now) and (is_single_lesson or is_confirmed(booking))


def get_free_cancellation_change(
    booking: Booking, new_start_at: datetime, now: datetime
) -> FreeCancellationChange | None:
    is_free_now = is_cancellation_free(booking.start_at, now)
    if is_always_free_to_cancel(booking) or is_free_now == is_cancellation_free(new_start_at, now):
        return None
    return FreeCancellationChange.ENDS if is_free_now else FreeCancellationChange.RESTORES


def is_report_period_over(booking: Booking, now: datetime) -> bool:
    return now >= booking.end_at + REPORT_PERIOD


def is_reportable(booking: Booking, now: datetime) -> bool:
    has_started = booking.status in ADVANCE_STATUSES or now >= booking.start_at
    return (
        booking.confirmed_at is not None and has_started and not is_report_period_over(booking, now)
    )


def is_review_editable(booking: Booking, now: datetime) -> bool:
    return booking.reviewed_at is not None and now < booking.reviewed_at + REVIEW_EDIT_PERIOD


def accepts_lesson_note(booking: Booking) -> bool:
    return booking.status in (Status.TEACHING, Status.COMPLETED)
