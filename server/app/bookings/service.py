"""The teacher's actions: answering a request and advancing a lesson."""

from sqlmodel import col, update

from app.blocks.service import ensure_not_blocked
from app.bookings import confirmation
from app.bookings.errors import AdvanceTooEarlyError, CashDebtLimitError, InvalidTransitionError
from app.bookings.escrow import settle_booking
from app.bookings.locking import lock_booking, lock_request
from app.bookings.models import ActorRole, Booking, BookingStatus, Party, PaymentMethod
from app.bookings.pricing import calculate_completion, calculate_full_refund
from app.bookings.queries import ensure_party, get_own_booking
from app.bookings.rules import get_advance_unlock_time, get_next_advance_status
from app.bookings.transitions import Actor, change_status, ensure_transition_allowed, notify_parties
from app.ledger.balances import MAX_CASH_DEBT_SATANG, get_debt_satang, is_cash_blocked
from app.notifications.kinds import NotificationKind
from app.runtime import Transaction
from app.teachers.models import TeacherProfile
from app.users.models import User

NOTIFICATION_BY_ADVANCE_STATUS = {
    BookingStatus.TRAVELLING: NotificationKind.BOOKING_TRAVELLING,
    BookingStatus.ARRIVED: NotificationKind.BOOKING_ARRIVED,
    BookingStatus.TEACHING: NotificationKind.BOOKING_TEACHING,
    BookingStatus.COMPLETED: NotificationKind.BOOKING_COMPLETED,
}


def accept_booking(transaction: Transaction, teacher: User, booking_id: str) -> Booking:
    """Accept the whole request. Dates of a series that were taken since are declined."""
    booking = get_own_booking(transaction, teacher, booking_id)
    requested_lessons = lock_open_request(transaction, teacher, booking, BookingStatus.ACCEPTED)
    ensure_not_blocked(transaction, booking.learner_id, teacher.id)
    if booking.payment_method == PaymentMethod.CASH:
        ensure_below_debt_limit(transaction, teacher)
    lessons, taken_lessons = confirmation.split_by_availability(transaction, requested_lessons)

    actor = Actor(ActorRole.TEACHER, teacher.id)
    for lesson in taken_lessons:
        decline_lessons(transaction, [lesson], actor)
    for lesson in lessons:
        change_status(transaction, lesson, BookingStatus.ACCEPTED, actor)
        lesson.accepted_at = transaction.now

    kind = NotificationKind.BOOKING_ACCEPTED
    if booking.payment_method == PaymentMethod.CASH:
        confirmation.confirm_lessons(transaction, lessons)
    elif confirmation.sum_due_satang(lessons) == 0:
        confirmation.mark_lessons_paid(transaction, lessons)
    else:
        confirmation.start_payment_timeout(transaction, lessons)
        kind = NotificationKind.BOOKING_PAYMENT_DUE
    notify_parties(transaction, lessons[0], kind, actor)
    return booking


def decline_booking(transaction: Transaction, teacher: User, booking_id: str) -> Booking:
    """Decline the whole request."""
    booking = get_own_booking(transaction, teacher, booking_id)
    lessons = lock_open_request(transaction, teacher, booking, BookingStatus.DECLINED)
    decline_lessons(transaction, lessons, Actor(ActorRole.TEACHER, teacher.id))
    return booking


def advance_booking(
    transaction: Transaction, teacher: User, booking_id: str, target_status: BookingStatus
) -> Booking:
    booking = lock_booking(transaction, teacher, booking_id)
    ensure_party(booking, teacher, Party.TEACHER)
    if target_status != get_next_advance_status(booking):
        raise InvalidTransitionError(
            f"target_status={target_status} is not the next step after status={booking.status}"
        )
    unlocks_at = get_advance_unlock_time(booking)
    if transaction.now < unlocks_at:
        raise AdvanceTooEarlyError(
            f"target_status={target_status} unlocks at {unlocks_at.isoformat()}"
        )

    actor = Actor(ActorRole.TEACHER, teacher.id)
    if target_status == BookingStatus.COMPLETED:
        complete_lesson(transaction, booking, actor)
    else:
        change_status(transaction, booking, target_status, actor)
    notify_parties(transaction, booking, NOTIFICATION_BY_ADVANCE_STATUS[target_status], actor)
    return booking


def lock_open_request(
    transaction: Transaction, teacher: User, booking: Booking, target_status: BookingStatus
) -> list[Booking]:
    """Return the lessons that await the teacher's answer."""
    ensure_party(booking, teacher, Party.TEACHER)
    lessons = lock_request(transaction, booking)
    ensure_transition_allowed(booking, target_status, ActorRole.TEACHER)
    return [lesson for lesson in lessons if lesson.status == BookingStatus.REQUESTED]


def ensure_below_debt_limit(transaction: Transaction, teacher: User) -> None:
    debt_satang = get_debt_satang(transaction, teacher.id)
    if is_cash_blocked(debt_satang):
        raise CashDebtLimitError(f"{debt_satang=} is above {MAX_CASH_DEBT_SATANG=}")


def decline_lessons(transaction: Transaction, lessons: list[Booking], actor: Actor) -> None:
    for lesson in lessons:
        change_status(transaction, lesson, BookingStatus.DECLINED, actor)
        settle_booking(transaction, lesson, calculate_full_refund(lesson))
    notify_parties(transaction, lessons[0], NotificationKind.BOOKING_DECLINED, actor)


def complete_lesson(transaction: Transaction, booking: Booking, actor: Actor) -> None:
    change_status(transaction, booking, BookingStatus.COMPLETED, actor)
    settle_booking(transaction, booking, calculate_completion(booking))
    adjust_completed_lesson_count(transaction, booking.teacher_id, 1)


def adjust_completed_lesson_count(transaction: Transaction, teacher_id: str, delta: int) -> None:
    transaction.session.exec(
        update(TeacherProfile)
        .where(col(TeacherProfile.user_id) == teacher_id)
        .values(completed_lesson_count=TeacherProfile.completed_lesson_count + delta)
    )
