"""Proposals to move a lesson. A proposal holds no slot."""

from datetime import datetime

from app.blocks.service import ensure_not_blocked
from app.bookings import errors
from app.bookings.actors import get_party_actor
from app.bookings.answers import accept_request, ensure_below_debt_limit
from app.bookings.confirmation import reconcile_request
from app.bookings.events import publish_booking_event
from app.bookings.locking import lock_booking
from app.bookings.models import Booking, BookingStatus, RescheduleRequest, RescheduleState
from app.bookings.notifications import notify_parties, notify_party
from app.bookings.proposals import close_pending_reschedule, lapse_pending_reschedule
from app.bookings.reminders import schedule_next_reminder
from app.bookings.rules import is_confirmed, is_reschedulable
from app.bookings.slots import ensure_slot_free
from app.database import get_entity
from app.errors import ForbiddenError
from app.notifications.kinds import NotificationKind
from app.runtime import Transaction
from app.users.models import User

NOTIFICATION_BY_STATE = {
    RescheduleState.ACCEPTED: NotificationKind.RESCHEDULE_ACCEPTED,
    RescheduleState.DECLINED: NotificationKind.RESCHEDULE_DECLINED,
    RescheduleState.WITHDRAWN: NotificationKind.RESCHEDULE_WITHDRAWN,
}


def propose_reschedule(
    transaction: Transaction, user: User, booking_id: str, new_start_at: datetime
) -> RescheduleRequest:
    booking = lock_booking(transaction, user, booking_id)
    apply_reschedule_deadline(transaction, booking)
    if not is_reschedulable(booking, transaction.now):
        raise errors.RescheduleUnavailableError(
            f"booking_id={booking.id} with status={booking.status} cannot be moved"
        )
    if booking.pending_reschedule_id is not None:
        raise errors.ReschedulePendingError(f"booking_id={booking.id} has a pending proposal")
    if new_start_at == booking.start_at:
        raise errors.RescheduleSameTimeError("new_start_at equals the booking's start_at")
    ensure_not_blocked(transaction, booking.learner_id, booking.teacher_id)
    ensure_new_start_free(transaction, booking, new_start_at)
    if is_counteroffer(booking, user.id):
        ensure_below_debt_limit(transaction, booking.request)

    proposal = RescheduleRequest(
        booking_id=booking.id,
        proposed_by=user.id,
        new_start_at=new_start_at,
        state=RescheduleState.PENDING,
        expires_at=min(booking.start_at, new_start_at),
        created_at=transaction.now,
    )
    transaction.session.add(proposal)
    booking.pending_reschedule_id = proposal.id
    publish_booking_event(transaction, booking)
    notify_party(
        transaction,
        booking,
        booking.get_other_user_id(user.id),
        NotificationKind.RESCHEDULE_PROPOSED,
        start_at=new_start_at,
        deadline_at=min(proposal.expires_at, booking.request.expires_at or proposal.expires_at),
    )
    return proposal


def accept_reschedule(
    transaction: Transaction, user: User, reschedule_id: str
) -> RescheduleRequest:
    booking, proposal = lock_pending_proposal(transaction, user, reschedule_id)
    ensure_not_proposer(proposal, user)
    move_booking(transaction, booking, proposal.new_start_at)
    close_proposal(transaction, user, booking, RescheduleState.ACCEPTED)
    if is_counteroffer(booking, proposal.proposed_by):
        accept_request(transaction, booking.request)
    return proposal


def is_counteroffer(booking: Booking, proposer_id: str) -> bool:
    """A teacher who proposes a time on a request accepts the request at that time."""
    return booking.status == BookingStatus.REQUESTED and proposer_id == booking.teacher_id


def decline_reschedule(
    transaction: Transaction, user: User, reschedule_id: str
) -> RescheduleRequest:
    booking, proposal = lock_pending_proposal(transaction, user, reschedule_id)
    ensure_not_proposer(proposal, user)
    close_proposal(transaction, user, booking, RescheduleState.DECLINED)
    return proposal


def withdraw_reschedule(
    transaction: Transaction, user: User, reschedule_id: str
) -> RescheduleRequest:
    booking, proposal = lock_pending_proposal(transaction, user, reschedule_id)
    if proposal.proposed_by != user.id:
        raise ForbiddenError(f"only the proposer can withdraw reschedule_id={proposal.id}")
    close_proposal(transaction, user, booking, RescheduleState.WITHDRAWN)
    return proposal


def apply_reschedule_deadline(transaction: Transaction, booking: Booking) -> None:
    if booking.pending_reschedule_id is None:
        return
    proposal = transaction.session.get_one(RescheduleRequest, booking.pending_reschedule_id)
    if proposal.expires_at <= transaction.now:
        lapse_pending_reschedule(transaction, booking)
        publish_booking_event(transaction, booking)


def lock_pending_proposal(
    transaction: Transaction, user: User, reschedule_id: str
) -> tuple[Booking, RescheduleRequest]:
    proposal = get_entity(transaction.session, RescheduleRequest, reschedule_id)
    booking = lock_booking(transaction, user, proposal.booking_id)
    apply_reschedule_deadline(transaction, booking)
    if booking.pending_reschedule_id != proposal.id:
        raise errors.RescheduleClosedError(f"reschedule_id={proposal.id} is not pending")
    return booking, proposal


def ensure_not_proposer(proposal: RescheduleRequest, user: User) -> None:
    if proposal.proposed_by == user.id:
        raise ForbiddenError(f"the proposer cannot answer reschedule_id={proposal.id}")


def ensure_new_start_free(transaction: Transaction, booking: Booking, start_at: datetime) -> None:
    ensure_slot_free(transaction, booking.teacher_id, start_at, booking.duration_min, booking.id)


def move_booking(transaction: Transaction, booking: Booking, new_start_at: datetime) -> None:
    ensure_new_start_free(transaction, booking, new_start_at)
    booking.start_at = new_start_at
    booking.updated_at = transaction.now
    reconcile_request(transaction, booking.request)
    if is_confirmed(booking):
        schedule_next_reminder(transaction, booking)


def close_proposal(
    transaction: Transaction, user: User, booking: Booking, state: RescheduleState
) -> None:
    close_pending_reschedule(transaction, booking, state)
    publish_booking_event(transaction, booking)
    actor = get_party_actor(booking, user.id)
    notify_parties(transaction, booking, NOTIFICATION_BY_STATE[state], actor)
