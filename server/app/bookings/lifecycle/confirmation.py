"""Confirms a request, and keeps it consistent when lessons leave it before that."""

from app.bookings.enums import PENDING_STATUS_BY_STATE, BookingStatus, PaymentMethod, RequestState
from app.bookings.lifecycle.actors import SYSTEM_ACTOR
from app.bookings.lifecycle.request_states import change_request_state, reset_deadline
from app.bookings.lifecycle.transitions import change_status
from app.bookings.models import Booking, BookingRequest
from app.bookings.notices.notifications import notify_parties
from app.bookings.notices.payment_notices import schedule_taken_time_notices
from app.bookings.notices.reminders import schedule_next_reminder
from app.notifications.kinds import NotificationKind
from app.transaction import Transaction


def confirm_request(
    transaction: Transaction, request: BookingRequest, lessons: list[Booking]
) -> None:
    """`lessons` are accepted, and either prepaid in full or to be paid in cash."""
    for lesson in lessons:
        if request.payment_method == PaymentMethod.QR:
            change_status(transaction, lesson, BookingStatus.PAID, SYSTEM_ACTOR)
        lesson.confirmed_at = transaction.now
        schedule_next_reminder(transaction, lesson)
    change_request_state(transaction, request, RequestState.CONFIRMED)


def confirm_request_if_paid(transaction: Transaction, request: BookingRequest) -> None:
    if request.state == RequestState.AWAITING_PAYMENT and request.due_satang == 0:
        confirm_request(transaction, request, request.pending_lessons)
        schedule_taken_time_notices(transaction, request)
        kind = NotificationKind.BOOKING_PAID
        notify_parties(transaction, request.first_lesson, kind, SYSTEM_ACTOR)


def reconcile_request(transaction: Transaction, request: BookingRequest) -> None:
    """Update the state and the deadline after lessons were cancelled, declined or moved."""
    if request.state not in PENDING_STATUS_BY_STATE:
        return
    if not request.pending_lessons:
        change_request_state(transaction, request, RequestState.CLOSED)
    elif request.state == RequestState.AWAITING_PAYMENT:
        confirm_request_if_paid(transaction, request)
    else:
        reset_deadline(transaction, request)
