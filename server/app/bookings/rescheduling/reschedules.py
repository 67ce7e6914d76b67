"""Proposals to move a lesson. A proposal holds no slot."""

from datetime import datetime

from app.blocks.service import ensure_not_blocked
from app.bookings import errors
from app.bookings.enums import BookingStatus, RescheduleState
from app.bookings.events import publish_booking_event
from app.bookings.input_schemas import RescheduleInput
from app.bookings.lifecycle.actors import get_party_actor
from app.bookings.lifecycle.confirmation import reconcile_request
from app.bookings.lifecycle.locking import lock_booking
from app.bookings.models import Booking, RescheduleRequest
from app.bookings.notices.notifications import (
    notify_parties,
    notify_party,
    supersede_lesson_notifications,
)
from app.bookings.notices.reminders import schedule_next_reminder
from app.bookings.requesting.answers import accept_request, ensure_below_debt_limit
from app.bookings.rescheduling.moves import Move, list_possible_moves
from app.bookings.rescheduling.proposals import close_pending_reschedule, lapse_pending_reschedule
from app.bookings.rescheduling.reschedule_previews import plan_new_moves, plan_proposed_moves
from app.bookings.rules import is_confirmed, is_reschedulable
from app.bookings.scheduling.slot_obstacles import ensure_no_obstacle
from app.database import get_entity
from app.errors import ForbiddenError
from app.notifications.kinds import NotificationKind, NotificationTopic
from app.transaction import Transaction
from app.users.models import User

NOTIFICATION_BY_STATE = {
    RescheduleState.DECLINED: NotificationKind.RESCHEDULE_DECLINED,
    RescheduleState.WITHDRAWN: NotificationKind.RESCHEDULE_WITHDRAWN,
}


def propose_reschedule(
    transaction: Transaction, user: User, booking_id: str, body: RescheduleInput
) -> RescheduleRequest:
    booking = lock_booking(transaction, user, booking_id)
    apply_reschedule_deadline(transaction, booking)
    ensure_proposal_allowed(transaction, user, booking, body.new_start_at)
    moves = plan_new_moves(transaction, user, booking, body)
    ensure_expected_moves(moves, body.expected_booking_ids)

    proposal = RescheduleRequest(
        booking_id=booking.id,
        proposed_by=user.id,
        new_start_at=body.new_start_at,
        include_following=body.include_following,
        lesson_count=len(list_possible_moves(moves)),
        obstacles_by_booking_id={move.lesson.id: move.obstacle for move in moves if move.obstacle},
        state=RescheduleState.PENDING,
        expires_at=min(booking.start_at, body.new_start_at),
        created_at=transaction.now,
    )
    transaction.session.add(proposal)
    booking.pending_reschedule_id = proposal.id
    publish_booking_event(transaction, booking)
    notify_proposal(transaction, booking, proposal)
    return proposal


def ensure_proposal_allowed(
    transaction: Transaction, user: User, booking: Booking, new_start_at: datetime
) -> None:
    if not is_reschedulable(booking, transaction.now):
        raise errors.RescheduleUnavailableError(
            f"booking_id={booking.id} with status={booking.status} cannot be moved"
        )
    if booking.pending_reschedule_id is not None:
        raise errors.ReschedulePendingError(f"booking_id={booking.id} has a pending proposal")
    if new_start_at == booking.start_at:
        raise errors.RescheduleSameTimeError("new_start_at equals the booking's start_at")
    ensure_not_blocked(transaction, booking.learner_id, booking.teacher_id)
    if is_counteroffer(booking, user.id):
        ensure_below_debt_limit(transaction, booking.request)


def ensure_expected_moves(moves: list[Move], expected_booking_ids: list[str] | None) -> None:
    """The lesson that the proposal belongs to must move. Later ones may stay."""
    ensure_no_obstacle(moves[0].new_start_at, moves[0].obstacle)
    booking_ids = {move.lesson.id for move in list_possible_moves(moves)}
    if expected_booking_ids is not None and booking_ids != set(expected_booking_ids):
        raise errors.RescheduleChangedError(f"{booking_ids=} differ from {expected_booking_ids=}")


def notify_proposal(
    transaction: Transaction, booking: Booking, proposal: RescheduleRequest
) -> None:
    kind = NotificationKind.RESCHEDULE_PROPOSED
    if proposal.lesson_count > 1:
        kind = NotificationKind.SERIES_RESCHEDULE_PROPOSED
    notify_party(
        transaction,
        booking,
        booking.get_other_user_id(proposal.proposed_by),
        kind,
        start_at=proposal.new_start_at,
        deadline_at=min(proposal.expires_at, booking.request.expires_at or proposal.expires_at),
        lesson_count=proposal.lesson_count,
    )


def accept_reschedule(
    transaction: Transaction,
    user: User,
    reschedule_id: str,
    expected_booking_ids: list[str] | None = None,
) -> RescheduleRequest:
    booking, proposal = lock_pending_proposal(transaction, user, reschedule_id)
    ensure_not_proposer(proposal, user)
    moves = plan_proposed_moves(transaction, booking, proposal)
    ensure_expected_moves(moves, expected_booking_ids)

    close_pending_reschedule(transaction, booking, RescheduleState.ACCEPTED)
    apply_moves(transaction, list_possible_moves(moves), proposal.proposed_by)
    if proposal.include_following:
        booking.request.moved_weekly_start_at = proposal.new_start_at
    reconcile_request(transaction, booking.request)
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


def apply_moves(transaction: Transaction, moves: list[Move], proposer_id: str) -> None:
    for move in moves:
        lesson = move.lesson
        lesson.original_start_at = lesson.requested_start_at
        lesson.start_at = move.new_start_at
        lesson.updated_at = transaction.now
        if is_confirmed(lesson):
            schedule_next_reminder(transaction, lesson)
        publish_booking_event(transaction, lesson)

    first_lesson, *later_lessons = (move.lesson for move in moves)
    kind = NotificationKind.RESCHEDULE_ACCEPTED
    if later_lessons:
        kind = NotificationKind.SERIES_RESCHEDULE_ACCEPTED
    supersede_lesson_notifications(
        transaction, later_lessons, {NotificationTopic.START_TIME, NotificationTopic.REMINDER}
    )
    notify_party(transaction, first_lesson, proposer_id, kind, lesson_count=len(moves))


def close_proposal(
    transaction: Transaction, user: User, booking: Booking, state: RescheduleState
) -> None:
    close_pending_reschedule(transaction, booking, state)
    publish_booking_event(transaction, booking)
    actor = get_party_actor(booking, user.id)
    notify_parties(transaction, booking, NOTIFICATION_BY_STATE[state], actor)
