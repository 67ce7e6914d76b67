"""What happens to a request whose `expires_at` has passed, and how an overdue one reopens."""

from app.blocks.service import ensure_not_blocked
from app.bookings.enums import ActorRole, BookingStatus, RequestState
from app.bookings.events import publish_booking_event
from app.bookings.lifecycle.actors import SYSTEM_ACTOR, Actor
from app.bookings.lifecycle.request_states import change_request_state
from app.bookings.lifecycle.transitions import change_status
from app.bookings.models import BookingRequest
from app.bookings.money.escrow import return_prepayment, settle_booking
from app.bookings.money.pricing import calculate_full_refund
from app.bookings.notices.notifications import notify_parties
from app.bookings.notices.payment_notices import notify_payment_overdue
from app.bookings.rules import get_last_payment_time
from app.bookings.scheduling.request_slots import drop_taken_lessons
from app.notifications.kinds import NotificationKind
from app.transaction import Transaction


def apply_deadline(transaction: Transaction, request: BookingRequest) -> None:
    """The caller has locked both parties, and `request.expires_at` has passed."""
    is_unpaid = request.state == RequestState.AWAITING_PAYMENT
    if request.state == RequestState.PAYMENT_OVERDUE:
        close_overdue_request(transaction, request)
    elif is_unpaid and transaction.now < get_last_payment_time(request):
        mark_payment_overdue(transaction, request)
    else:
        expire_request(transaction, request)


def expire_request(transaction: Transaction, request: BookingRequest) -> None:
    kind = NotificationKind.BOOKING_EXPIRED
    notify_parties(transaction, request.first_lesson, kind, SYSTEM_ACTOR)
    for lesson in request.pending_lessons:
        change_status(transaction, lesson, BookingStatus.EXPIRED, SYSTEM_ACTOR, request.expires_at)
        settle_booking(transaction, lesson, calculate_full_refund(lesson))
    change_request_state(transaction, request, RequestState.CLOSED)


def mark_payment_overdue(transaction: Transaction, request: BookingRequest) -> None:
    for lesson in request.pending_lessons:
        change_status(transaction, lesson, BookingStatus.EXPIRED, SYSTEM_ACTOR, request.expires_at)
        return_prepayment(transaction, lesson)
    change_request_state(transaction, request, RequestState.PAYMENT_OVERDUE)
    notify_payment_overdue(transaction, request)


def close_overdue_request(transaction: Transaction, request: BookingRequest) -> None:
    kind = NotificationKind.BOOKING_EXPIRED
    notify_parties(transaction, request.first_lesson, kind, SYSTEM_ACTOR)
    for lesson in request.pending_lessons:
        publish_booking_event(transaction, lesson)
    change_request_state(transaction, request, RequestState.CLOSED)


def reopen_request(transaction: Transaction, request: BookingRequest) -> None:
    """Hold the lessons of an overdue request that are still free, and drop the others."""
    ensure_not_blocked(transaction, request.learner_id, request.teacher_id)
    for lesson in drop_taken_lessons(transaction, request):
        publish_booking_event(transaction, lesson)
    actor = Actor(ActorRole.LEARNER, request.learner_id)
    for lesson in request.pending_lessons:
        change_status(transaction, lesson, BookingStatus.ACCEPTED, actor)
    change_request_state(transaction, request, RequestState.AWAITING_PAYMENT)
