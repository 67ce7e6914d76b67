"""Closes the pending reschedule proposal of a booking."""

from app.bookings.enums import RescheduleState
from app.bookings.models import Booking, RescheduleRequest
from app.bookings.notices.notifications import notify_party
from app.notifications.kinds import NotificationKind, NotificationTopic
from app.notifications.service import supersede_notifications
from app.transaction import Transaction


def close_pending_reschedule(
    transaction: Transaction, booking: Booking, state: RescheduleState
) -> None:
    if booking.pending_reschedule_id is None:
        return
    transaction.session.get_one(RescheduleRequest, booking.pending_reschedule_id).state = state
    booking.pending_reschedule_id = None
    party_ids = [booking.learner_id, booking.teacher_id]
    supersede_notifications(transaction, party_ids, [booking.id], {NotificationTopic.PROPOSAL})


def lapse_pending_reschedule(transaction: Transaction, booking: Booking) -> None:
    """Close a proposal that got no answer, and tell the proposer that the lesson stays."""
    if booking.pending_reschedule_id is None:
        return
    proposal = transaction.session.get_one(RescheduleRequest, booking.pending_reschedule_id)
    close_pending_reschedule(transaction, booking, RescheduleState.LAPSED)
    notify_party(transaction, booking, proposal.proposed_by, NotificationKind.RESCHEDULE_LAPSED)
