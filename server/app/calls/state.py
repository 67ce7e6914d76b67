"""Loads, expires and ends calls. A call changes only while both of its users are locked."""

from datetime import datetime, timedelta

from sqlmodel import col, delete, select

from app.calls.events import CallEndedEvent
from app.calls.models import Call, CallParticipant
from app.chat.messages import append_message
from app.chat.models import MISSED_CALL_OUTCOMES, CallOutcome, Message
from app.errors import NotFoundError
from app.notifications.kinds import NotificationKind
from app.notifications.service import notify_user
from app.realtime.schemas import ServerEvent
from app.transaction import Transaction
from app.users.service import lock_users

RING_TIMEOUT = timedelta(seconds=45)
PONG_TIMEOUT = timedelta(seconds=45)


def list_open_calls(transaction: Transaction, *user_ids: str) -> list[Call]:
    """Return the calls of these users that have no outcome yet, overdue ones included."""
    statement = (
        select(Call)
        .join(CallParticipant)
        .where(col(CallParticipant.user_id).in_(user_ids))
        .execution_options(populate_existing=True)
    )
    return list(transaction.session.exec(statement).unique())


def get_participant(transaction: Transaction, user_id: str) -> CallParticipant:
    return transaction.session.get_one(CallParticipant, user_id)


def lock_call(transaction: Transaction, user_id: str, call_id: str) -> Call:
    """Lock both users of the call, and apply its deadline."""
    call = transaction.session.get(Call, call_id)
    if call is None or user_id not in call.user_ids:
        raise NotFoundError(f"{call_id=} is not a call of {user_id=}")
    lock_users(transaction, *call.user_ids)
    transaction.session.refresh(call)
    apply_deadline(transaction, call)
    return call


def apply_deadline(transaction: Transaction, call: Call) -> None:
    if call.expires_at is None or call.expires_at > transaction.now:
        return
    if call.answered_at is None:
        end_call(transaction, call, CallOutcome.NO_ANSWER, call.expires_at)
    else:
        last_pong_at = call.expires_at - PONG_TIMEOUT
        end_call(transaction, call, CallOutcome.CONNECTION_LOST, last_pong_at)


def end_call(
    transaction: Transaction, call: Call, outcome: CallOutcome, ended_at: datetime
) -> None:
    if call.answered_at is not None and not call.has_connected:
        outcome = CallOutcome.FAILED
    call.outcome = outcome
    call.expires_at = None
    if call.answered_at is not None and call.has_connected:
        # The clocks of two instances may differ.
        call.duration_seconds = max(0, int((ended_at - call.answered_at).total_seconds()))
    transaction.session.exec(delete(CallParticipant).where(col(CallParticipant.call_id) == call.id))
    publish_to_participants(transaction, call, build_ended_event(call, outcome))

    entry = Message(
        conversation_id=call.conversation_id,
        sender_id=call.caller_id,
        created_at=transaction.now,
        call_kind=call.kind,
        call_outcome=outcome,
        call_duration_seconds=call.duration_seconds,
    )
    append_message(transaction, entry)
    if outcome in MISSED_CALL_OUTCOMES:
        notify_user(
            transaction,
            call.callee_id,
            NotificationKind.MISSED_CALL,
            target_id=call.conversation_id,
            other_user_id=call.caller_id,
        )


def build_ended_event(call: Call, outcome: CallOutcome) -> CallEndedEvent:
    return CallEndedEvent(call_id=call.id, outcome=outcome, duration_seconds=call.duration_seconds)


def publish_to_participants(transaction: Transaction, call: Call, event: ServerEvent) -> None:
    for user_id in call.user_ids:
        transaction.publish_event(user_id, event)
