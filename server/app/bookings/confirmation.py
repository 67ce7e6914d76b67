"""Takes the lessons of one request from acceptance to confirmation."""

from app.blocks.service import ensure_not_blocked
from app.bookings.errors import SlotTakenError
from app.bookings.escrow import apply_qr_payment, apply_wallet_credit
from app.bookings.expiry import end_regeneration_period
from app.bookings.models import ActorRole, Booking, BookingStatus
from app.bookings.reminders import schedule_next_reminder
from app.bookings.rules import PAYMENT_TIMEOUT
from app.bookings.slots import filter_free_starts
from app.bookings.transitions import SYSTEM_ACTOR, Actor, change_status, notify_parties
from app.ledger.balances import get_spendable_satang
from app.notifications.kinds import NotificationKind
from app.runtime import Transaction


def split_by_availability(
    transaction: Transaction, lessons: list[Booking]
) -> tuple[list[Booking], list[Booking]]:
    """Return the free and the taken lessons, or raise `SlotTakenError` if none is free."""
    first_lesson = lessons[0]
    start_times = [lesson.start_at for lesson in lessons]
    free_starts = filter_free_starts(
        transaction, first_lesson.teacher_id, start_times, first_lesson.duration_min
    )
    free_lessons = [lesson for lesson in lessons if lesson.start_at in free_starts]
    if not free_lessons:
        raise SlotTakenError(f"no start_at of request_id={first_lesson.request_id} is free")
    return free_lessons, [lesson for lesson in lessons if lesson.start_at not in free_starts]


def sum_due_satang(lessons: list[Booking]) -> int:
    return sum(lesson.due_satang for lesson in lessons)


def start_payment_timeout(transaction: Transaction, lessons: list[Booking]) -> None:
    for lesson in lessons:
        lesson.expires_at = transaction.now + PAYMENT_TIMEOUT


def confirm_lessons(transaction: Transaction, lessons: list[Booking]) -> None:
    for lesson in lessons:
        lesson.confirmed_at = transaction.now
        schedule_next_reminder(transaction, lesson)


def mark_lessons_paid(transaction: Transaction, lessons: list[Booking]) -> None:
    """The caller has received `sum_due_satang(lessons)`."""
    for lesson in lessons:
        change_status(transaction, lesson, BookingStatus.PAID, SYSTEM_ACTOR)
        apply_qr_payment(transaction, lesson)
    confirm_lessons(transaction, lessons)


def pay_lessons(transaction: Transaction, lessons: list[Booking]) -> None:
    mark_lessons_paid(transaction, lessons)
    notify_parties(transaction, lessons[0], NotificationKind.BOOKING_PAID, SYSTEM_ACTOR)


def reopen_lessons(
    transaction: Transaction, expired_lessons: list[Booking], late_payment_satang: int
) -> None:
    """Give the lessons that are still free a new payment deadline, and close the others."""
    learner_id = expired_lessons[0].learner_id
    ensure_not_blocked(transaction, learner_id, expired_lessons[0].teacher_id)
    lessons, taken_lessons = split_by_availability(transaction, expired_lessons)
    end_regeneration_period(transaction, taken_lessons)

    credit_satang = get_spendable_satang(transaction, learner_id)
    if not lessons[0].apply_wallet_credit:
        credit_satang = min(credit_satang, late_payment_satang)

    actor = Actor(ActorRole.LEARNER, learner_id)
    for lesson in lessons:
        change_status(transaction, lesson, BookingStatus.ACCEPTED, actor)
        # The refund at expiry stands. The booking starts again with an empty escrow.
        lesson.settled_at = None
        lesson.refund_satang = 0
    start_payment_timeout(transaction, lessons)
    apply_wallet_credit(transaction, lessons, credit_satang)
    if sum_due_satang(lessons) > 0:
        notify_parties(transaction, lessons[0], NotificationKind.BOOKING_REOPENED, actor)
