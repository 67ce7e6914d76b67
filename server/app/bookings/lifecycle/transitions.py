"""The booking process: which role may change which status, and the record of each change."""

from datetime import datetime

from app.bookings.enums import ActorRole, BookingTab, RescheduleState
from app.bookings.enums import BookingStatus as Status
from app.bookings.errors import BookingExpiredError, InvalidTransitionError
from app.bookings.events import publish_booking_event
from app.bookings.lifecycle.actors import Actor
from app.bookings.models import Booking, BookingTransition
from app.bookings.rescheduling.proposals import close_pending_reschedule
from app.transaction import Transaction

LEARNER = ActorRole.LEARNER
TEACHER = ActorRole.TEACHER
STAFF = ActorRole.STAFF
SYSTEM = ActorRole.SYSTEM

TRANSITIONS: dict[tuple[Status, Status], set[ActorRole]] = {
    (Status.REQUESTED, Status.ACCEPTED): {TEACHER},
    (Status.REQUESTED, Status.DECLINED): {TEACHER},
    (Status.REQUESTED, Status.EXPIRED): {SYSTEM},
    (Status.REQUESTED, Status.CANCELLED): {LEARNER, TEACHER, STAFF},
    (Status.ACCEPTED, Status.PAID): {SYSTEM},  # QR only.
    (Status.ACCEPTED, Status.EXPIRED): {SYSTEM},  # QR only.
    (Status.ACCEPTED, Status.TRAVELLING): {TEACHER},  # Cash only.
    (Status.ACCEPTED, Status.COMPLETED): {STAFF},  # Cash only.
    (Status.ACCEPTED, Status.CANCELLED): {LEARNER, TEACHER, STAFF},
    (Status.EXPIRED, Status.ACCEPTED): {LEARNER},  # While the payment is overdue.
    (Status.EXPIRED, Status.CANCELLED): {LEARNER, TEACHER},  # While the payment is overdue.
    (Status.PAID, Status.TRAVELLING): {TEACHER},
    (Status.PAID, Status.COMPLETED): {STAFF},
    (Status.PAID, Status.CANCELLED): {LEARNER, TEACHER, STAFF},
    (Status.TRAVELLING, Status.ARRIVED): {TEACHER},
    (Status.TRAVELLING, Status.COMPLETED): {STAFF},
    (Status.TRAVELLING, Status.CANCELLED): {LEARNER, TEACHER, STAFF},
    (Status.ARRIVED, Status.TEACHING): {TEACHER},
    (Status.ARRIVED, Status.COMPLETED): {STAFF},
    (Status.ARRIVED, Status.CANCELLED): {LEARNER, TEACHER, STAFF},
    (Status.TEACHING, Status.COMPLETED): {TEACHER, STAFF},
    (Status.TEACHING, Status.CANCELLED): {TEACHER, STAFF},
    (Status.COMPLETED, Status.CANCELLED): {STAFF},
    (Status.CANCELLED, Status.COMPLETED): {STAFF},
    (Status.CANCELLED, Status.CANCELLED): {STAFF},  # Attributed to the other party.
}


def is_transition_allowed(booking: Booking, target_status: Status, role: ActorRole) -> bool:
    if booking.status == Status.EXPIRED and booking.is_final:
        return False
    return role in TRANSITIONS.get((booking.status, target_status), ())


def ensure_transition_allowed(booking: Booking, target_status: Status, role: ActorRole) -> None:
    if is_transition_allowed(booking, target_status, role):
        return
    if booking.status == Status.EXPIRED:
        raise BookingExpiredError(f"booking_id={booking.id} has status=expired")
    raise InvalidTransitionError(
        f"role={role} cannot change status={booking.status} to target_status={target_status}"
    )


def change_status(
    transaction: Transaction,
    booking: Booking,
    target_status: Status,
    actor: Actor,
    changed_at: datetime | None = None,
) -> None:
    """Apply one row of `TRANSITIONS`."""
    ensure_transition_allowed(booking, target_status, actor.role)
    if target_status not in (Status.ACCEPTED, Status.PAID):
        close_pending_reschedule(transaction, booking, RescheduleState.LAPSED)
    if target_status != Status.TRAVELLING:
        booking.remind_at = None
    booking.status = target_status
    update_tab(booking)
    booking.transition_count += 1
    booking.updated_at = transaction.now
    record_transition(transaction, booking, actor, changed_at or transaction.now)


def update_tab(booking: Booking) -> None:
    if not booking.is_final:
        booking.tab = BookingTab.UPCOMING
    elif booking.status == Status.COMPLETED:
        booking.tab = BookingTab.PAST
    else:
        booking.tab = BookingTab.CANCELLED


def record_transition(
    transaction: Transaction, booking: Booking, actor: Actor, changed_at: datetime
) -> None:
    transaction.session.add(
        BookingTransition(
            booking=booking,
            booking_id=booking.id,
            sequence_number=booking.transition_count,
            status=booking.status,
            actor_role=actor.role,
            actor_id=actor.user_id,
            created_at=changed_at,
        )
    )
    publish_booking_event(transaction, booking)
