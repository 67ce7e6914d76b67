"""Which actions a party may take on a booking now."""

from datetime import datetime
from enum import StrEnum

from app.bookings import rules
from app.bookings.enums import OPEN_STATUSES, BookingStatus, Party
from app.bookings.models import Booking
from app.bookings.presentation.participants import Participant


class BookingAction(StrEnum):
    ACCEPT = "accept"
    DECLINE = "decline"
    ADVANCE = "advance"
    WRITE_NOTE = "write_note"
    PAY = "pay"
    REGENERATE = "regenerate"
    REVIEW = "review"
    EDIT_REVIEW = "edit_review"
    BOOK_AGAIN = "book_again"
    PROPOSE_RESCHEDULE = "propose_reschedule"
    ACCEPT_RESCHEDULE = "accept_reschedule"
    DECLINE_RESCHEDULE = "decline_reschedule"
    WITHDRAW_RESCHEDULE = "withdraw_reschedule"
    CANCEL = "cancel"
    # Only the detail offers it, because only the detail carries the total refund.
    CANCEL_SERIES = "cancel_series"
    CHAT = "chat"
    CALL = "call"
    REPORT_PROBLEM = "report_problem"


Permissions = dict[BookingAction, bool]


def list_allowed_actions(
    booking: Booking, party: Party, other_user: Participant, proposer: Party | None, now: datetime
) -> list[BookingAction]:
    """`proposer` is the party whose reschedule proposal is pending, if one is."""
    if party == Party.TEACHER:
        permissions = get_teacher_permissions(booking, other_user, now)
    else:
        permissions = get_learner_permissions(booking, other_user, now)

    can_propose = proposer is None and rules.is_reschedulable(booking, now)
    can_answer = proposer is not None and proposer != party
    permissions |= {
        BookingAction.PROPOSE_RESCHEDULE: can_propose and other_user.is_reachable,
        BookingAction.ACCEPT_RESCHEDULE: can_answer,
        BookingAction.DECLINE_RESCHEDULE: can_answer,
        BookingAction.WITHDRAW_RESCHEDULE: proposer == party,
        BookingAction.CHAT: other_user.is_reachable,
        BookingAction.CALL: other_user.is_callable,
        BookingAction.REPORT_PROBLEM: rules.is_reportable(booking, now),
    }
    return [action for action, is_allowed in permissions.items() if is_allowed]


def get_teacher_permissions(booking: Booking, learner: Participant, now: datetime) -> Permissions:
    is_requested = booking.status == BookingStatus.REQUESTED
    can_advance = rules.is_confirmed(booking) and now >= rules.get_advance_unlock_time(booking)
    return {
        BookingAction.ACCEPT: is_requested and learner.is_reachable,
        BookingAction.DECLINE: is_requested,
        BookingAction.ADVANCE: can_advance,
        BookingAction.WRITE_NOTE: rules.accepts_lesson_note(booking) and learner.is_reachable,
        # On a request, declining has the same effect.
        BookingAction.CANCEL: rules.is_cancellable(booking, Party.TEACHER) and not is_requested,
    }


def get_learner_permissions(booking: Booking, teacher: Participant, now: datetime) -> Permissions:
    is_completed = booking.status == BookingStatus.COMPLETED
    return {
        BookingAction.PAY: rules.is_awaiting_payment(booking),
        BookingAction.REGENERATE: rules.is_payment_overdue(booking) and teacher.is_reachable,
        BookingAction.REVIEW: is_completed and booking.reviewed_at is None,
        BookingAction.EDIT_REVIEW: is_completed and rules.is_review_editable(booking, now),
        BookingAction.BOOK_AGAIN: booking.status not in OPEN_STATUSES and teacher.is_reachable,
        BookingAction.CANCEL: rules.is_cancellable(booking, Party.LEARNER),
    }
