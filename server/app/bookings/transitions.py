"""The booking process: which role may change which status, and the record of each change."""

from dataclasses import dataclass
from datetime import datetime

from app.bookings.errors import BookingExpiredError, InvalidTransitionError
from app.bookings.events import BookingStatusEvent
from app.bookings.models import (
    OPEN_STATUSES,
    ActorRole,
    Booking,
    BookingTab,
    BookingTransition,
    RescheduleRequest,
    RescheduleState,
)
from app.bookings.models import BookingStatus as Status
from app.notifications.kinds import NotificationKind
from app.notifications.service import notify_user
from app.runtime import Transaction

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
    (Status.EXPIRED, Status.ACCEPTED): {LEARNER},  # Regeneration of the QR.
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


@dataclass(frozen=True)
class Actor:
    role: ActorRole
    user_id: str | None


SYSTEM_ACTOR = Actor(SYSTEM, user_id=None)


def get_party_actor(booking: Booking, user_id: str) -> Actor:
    return Actor(ActorRole(booking.get_party(user_id)), user_id)


def is_transition_allowed(booking: Booking, target_status: Status, role: ActorRole) -> bool:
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
    """Apply one row of `TRANSITIONS`, ending the deadline of the previous status."""
    ensure_transition_allowed(booking, target_status, actor.role)
    if target_status not in (Status.ACCEPTED, Status.PAID):
        close_pending_reschedule(transaction, booking, RescheduleState.LAPSED)
    if target_status != Status.TRAVELLING:
        booking.remind_at = None
    booking.status = target_status
    booking.tab = get_tab(target_status)
    booking.expires_at = None
    booking.transition_count += 1
    booking.updated_at = transaction.now
    record_transition(transaction, booking, actor, changed_at or transaction.now)


def get_tab(status: Status) -> BookingTab:
    if status in OPEN_STATUSES:
        return BookingTab.UPCOMING
    if status == Status.COMPLETED:
        return BookingTab.PAST
    return BookingTab.CANCELLED


def record_transition(
    transaction: Transaction, booking: Booking, actor: Actor, changed_at: datetime
) -> None:
    transaction.session.add(
        BookingTransition(
            booking_id=booking.id,
            sequence_number=booking.transition_count,
            status=booking.status,
            actor_role=actor.role,
            actor_id=actor.user_id,
            created_at=changed_at,
        )
    )
    publish_booking_event(transaction, booking)


def close_pending_reschedule(
    transaction: Transaction, booking: Booking, state: RescheduleState
) -> None:
    if booking.pending_reschedule_id is not None:
        transaction.session.get_one(RescheduleRequest, booking.pending_reschedule_id).state = state
        booking.pending_reschedule_id = None


def publish_booking_event(transaction: Transaction, booking: Booking) -> None:
    event = BookingStatusEvent(booking_id=booking.id, status=booking.status)
    transaction.publish_event(booking.learner_id, event)
    transaction.publish_event(booking.teacher_id, event)


def notify_parties(
    transaction: Transaction,
    booking: Booking,
    kind: NotificationKind,
    actor: Actor,
    start_at: datetime | None = None,
) -> None:
    """Notify each party that is not the actor. `start_at` defaults to the booking's."""
    for user_id in (booking.learner_id, booking.teacher_id):
        if user_id != actor.user_id:
            notify_user(
                transaction,
                user_id,
                kind,
                target_id=booking.id,
                other_user_id=booking.get_other_user_id(user_id),
                start_at=start_at or booking.start_at,
            )
