"""The teacher's answer to a request, which covers all of its lessons."""

from app.blocks.service import ensure_not_blocked
from app.bookings.enums import ActorRole, BookingStatus, Party, PaymentMethod, RequestState
from app.bookings.errors import CashDebtLimitError
from app.bookings.lifecycle.actors import Actor
from app.bookings.lifecycle.confirmation import confirm_request, reconcile_request
from app.bookings.lifecycle.locking import lock_booking
from app.bookings.lifecycle.request_states import change_request_state
from app.bookings.lifecycle.transitions import change_status, ensure_transition_allowed
from app.bookings.models import Booking, BookingRequest
from app.bookings.money.escrow import settle_booking
from app.bookings.money.pricing import calculate_full_refund
from app.bookings.notices.notifications import notify_parties, notify_party
from app.bookings.notices.payment_notices import schedule_taken_time_notices
from app.bookings.queries import ensure_party
from app.bookings.scheduling.request_slots import drop_taken_lessons
from app.ledger.balances import MAX_CASH_DEBT_SATANG, get_debt_satang, is_cash_blocked
from app.notifications.kinds import NotificationKind
from app.transaction import Transaction
from app.users.models import User


def accept_booking(transaction: Transaction, teacher: User, booking_id: str) -> Booking:
    booking = lock_requested_booking(transaction, teacher, booking_id, BookingStatus.ACCEPTED)
    ensure_below_debt_limit(transaction, booking.request)
    accept_request(transaction, booking.request)
    return booking


def decline_booking(
    transaction: Transaction, teacher: User, booking_id: str, reason: str = ""
) -> Booking:
    booking = lock_requested_booking(transaction, teacher, booking_id, BookingStatus.DECLINED)
    actor = Actor(ActorRole.TEACHER, teacher.id)
    request = booking.request
    notify_parties(transaction, request.first_lesson, NotificationKind.BOOKING_DECLINED, actor)
    for lesson in request.pending_lessons:
        decline_lesson(transaction, lesson, actor)
        lesson.set_closing_reason(reason, teacher.id)
    reconcile_request(transaction, request)
    return booking


def accept_request(transaction: Transaction, request: BookingRequest) -> None:
    """Accept the lessons that are still free, and decline those that were taken since."""
    ensure_not_blocked(transaction, request.learner_id, request.teacher_id)
    actor = Actor(ActorRole.TEACHER, request.teacher_id)
    for lesson in drop_taken_lessons(transaction, request):
        decline_lesson(transaction, lesson, actor)
        notify_parties(transaction, lesson, NotificationKind.BOOKING_DECLINED, actor)

    lessons = request.pending_lessons
    needs_payment = request.payment_method == PaymentMethod.QR and request.due_satang > 0
    for lesson in lessons:
        change_status(transaction, lesson, BookingStatus.ACCEPTED, actor)
    if needs_payment:
        change_request_state(transaction, request, RequestState.AWAITING_PAYMENT)
        kind = NotificationKind.BOOKING_PAYMENT_DUE
    else:
        confirm_request(transaction, request, lessons)
        schedule_taken_time_notices(transaction, request)
        kind = NotificationKind.BOOKING_ACCEPTED
    notify_party(
        transaction, request.first_lesson, request.learner_id, kind, deadline_at=request.expires_at
    )


def decline_lesson(transaction: Transaction, lesson: Booking, actor: Actor) -> None:
    change_status(transaction, lesson, BookingStatus.DECLINED, actor)
    settle_booking(transaction, lesson, calculate_full_refund(lesson))


def lock_requested_booking(
    transaction: Transaction, teacher: User, booking_id: str, target_status: BookingStatus
) -> Booking:
    booking = lock_booking(transaction, teacher, booking_id)
    ensure_party(booking, teacher, Party.TEACHER)
    ensure_transition_allowed(booking, target_status, ActorRole.TEACHER)
    return booking


def ensure_below_debt_limit(transaction: Transaction, request: BookingRequest) -> None:
    if request.payment_method != PaymentMethod.CASH:
        return
    debt_satang = get_debt_satang(transaction, request.teacher_id)
    if is_cash_blocked(transaction, debt_satang):
        raise CashDebtLimitError(f"{debt_satang=} is above {MAX_CASH_DEBT_SATANG=}")
