"""Changes that staff make to bookings. The caller records the staff action."""

from app.bookings.enums import ActorRole, BookingStatus, Party
from app.bookings.errors import InvalidTransitionError
from app.bookings.lifecycle.actors import Actor
from app.bookings.lifecycle.confirmation import reconcile_request
from app.bookings.lifecycle.expiry import close_overdue_request
from app.bookings.lifecycle.locking import lock_request, lock_upcoming_bookings
from app.bookings.lifecycle.transitions import change_status
from app.bookings.models import Booking
from app.bookings.money.escrow import settle_booking
from app.bookings.money.pricing import (
    Resolution,
    Settlement,
    calculate_full_refund,
    calculate_settlement,
)
from app.bookings.notices.notifications import notify_parties
from app.bookings.rules import is_confirmed, is_payment_overdue
from app.bookings.service import adjust_completed_lesson_count, complete_lesson
from app.notifications.kinds import NotificationKind
from app.transaction import Transaction
from app.users.models import User

CANCELLING_PARTY_BY_RESOLUTION = {
    Resolution.TEACHER_CANCELLATION: Party.TEACHER,
    Resolution.LATE_LEARNER_CANCELLATION: Party.LEARNER,
}


def resolve_booking(
    transaction: Transaction, admin: User, booking: Booking, resolution: Resolution
) -> None:
    """Give the booking this outcome, unless it has it already. The caller notifies the parties."""
    lock_request(transaction, booking.request)
    if booking.confirmed_at is None:
        raise InvalidTransitionError(f"booking_id={booking.id} was never confirmed")

    actor = Actor(ActorRole.STAFF, admin.id)
    if resolution == Resolution.COMPLETION:
        if booking.status != BookingStatus.COMPLETED:
            booking.cancelled_by = None
            complete_lesson(transaction, booking, actor)
        return

    party = CANCELLING_PARTY_BY_RESOLUTION[resolution]
    settlement = calculate_settlement(booking, resolution)
    if booking.cancelled_by != party or booking.refund_satang != settlement.refund_satang:
        cancel_as_party(transaction, booking, actor, party, settlement)


def cancel_bookings_on_suspension(transaction: Transaction, admin: User, user_id: str) -> None:
    """Lock the user and the other parties, and refund the open requests and future lessons.

    A confirmed lesson whose start has passed may have been taught, so staff resolve it separately.
    """
    actor = Actor(ActorRole.STAFF, admin.id)
    bookings = lock_upcoming_bookings(transaction, user_id)
    for booking in bookings:
        if is_payment_overdue(booking):
            close_overdue_request(transaction, booking.request)
        elif booking.is_pending or (is_confirmed(booking) and transaction.now < booking.start_at):
            party = booking.get_party(user_id)
            cancel_as_party(transaction, booking, actor, party, calculate_full_refund(booking))
            notify_parties(transaction, booking, NotificationKind.BOOKING_CANCELLED, actor)
    for booking in bookings:
        reconcile_request(transaction, booking.request)


def cancel_as_party(
    transaction: Transaction, booking: Booking, actor: Actor, party: Party, settlement: Settlement
) -> None:
    if booking.status == BookingStatus.COMPLETED:
        adjust_completed_lesson_count(transaction, booking.teacher_id, -1)
    change_status(transaction, booking, BookingStatus.CANCELLED, actor)
    booking.cancelled_by = party
    settle_booking(transaction, booking, settlement)
