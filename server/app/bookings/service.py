"""The teacher's steps on the lesson day."""

from sqlmodel import col, update

from app.bookings.enums import ActorRole, BookingStatus, Party
from app.bookings.errors import AdvanceTooEarlyError, InvalidTransitionError
from app.bookings.lifecycle.actors import Actor
from app.bookings.lifecycle.locking import lock_booking
from app.bookings.lifecycle.transitions import change_status
from app.bookings.models import Booking
from app.bookings.money.escrow import settle_booking
from app.bookings.money.pricing import calculate_completion
from app.bookings.notices.notifications import notify_parties
from app.bookings.queries import ensure_party
from app.bookings.requesting.continuation import offer_continuation_once
from app.bookings.rescheduling.proposals import lapse_pending_reschedule
from app.bookings.rules import MAX_OVERRUN, get_advance_unlock_time, get_next_advance_status
from app.ledger.receipts import issue_cash_receipt
from app.notifications.kinds import NotificationKind
from app.teachers.models import TeacherProfile
from app.transaction import Transaction
from app.users.models import User

NOTIFICATION_BY_ADVANCE_STATUS = {
    BookingStatus.TRAVELLING: NotificationKind.BOOKING_TRAVELLING,
    BookingStatus.ARRIVED: NotificationKind.BOOKING_ARRIVED,
    BookingStatus.TEACHING: NotificationKind.BOOKING_TEACHING,
    BookingStatus.COMPLETED: NotificationKind.BOOKING_COMPLETED,
}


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

    lapse_pending_reschedule(transaction, booking)
    actor = Actor(ActorRole.TEACHER, teacher.id)
    if target_status == BookingStatus.COMPLETED:
        complete_lesson(transaction, booking, actor)
        offer_continuation_once(transaction, booking)
    else:
        change_status(transaction, booking, target_status, actor)
    is_retroactive = transaction.now > booking.end_at + MAX_OVERRUN
    if target_status == BookingStatus.COMPLETED or not is_retroactive:
        notify_parties(transaction, booking, NOTIFICATION_BY_ADVANCE_STATUS[target_status], actor)
    return booking


def complete_lesson(transaction: Transaction, booking: Booking, actor: Actor) -> None:
    change_status(transaction, booking, BookingStatus.COMPLETED, actor)
    settle_booking(transaction, booking, calculate_completion(booking))
    adjust_completed_lesson_count(transaction, booking.teacher_id, 1)
    cash_satang = booking.cash_collected_satang
    if cash_satang > 0:
        issue_cash_receipt(transaction, booking.learner_id, booking.id, cash_satang)


def adjust_completed_lesson_count(transaction: Transaction, teacher_id: str, delta: int) -> None:
    transaction.session.exec(
        update(TeacherProfile)
        .where(col(TeacherProfile.user_id) == teacher_id)
        .values(completed_lesson_count=TeacherProfile.completed_lesson_count + delta)
    )
