"""Starts calls."""

from app.auth.sessions import Identity
from app.bookings.presentation.participants import load_participant
from app.calls.errors import AlreadyInCallError, CallNotAllowedError
from app.calls.events import CallIncomingEvent, CallRingingEvent
from app.calls.frames import CallOfferFrame
from app.calls.models import Call, CallParticipant
from app.calls.pushes import push_incoming_call
from app.calls.state import RING_TIMEOUT, apply_deadline, end_call, get_participant, list_open_calls
from app.calls.views import build_call_detail
from app.chat.membership import ensure_contactable, get_own_conversation
from app.chat.messages import enforce_message_rate_limit
from app.chat.models import CallKind, CallOutcome
from app.transaction import Transaction
from app.users.models import User
from app.users.service import get_user, lock_users


def ensure_call_allowed(transaction: Transaction, user: User, other_user_id: str) -> None:
    ensure_contactable(transaction, user, get_user(transaction, other_user_id))
    if not load_participant(transaction, user.id, other_user_id).has_accepted_booking:
        raise CallNotAllowedError(f"no booking with user_id={other_user_id} was ever accepted")


def start_call(transaction: Transaction, identity: Identity, frame: CallOfferFrame) -> None:
    caller, auth_session_id = identity.user, identity.auth_session.id
    conversation = get_own_conversation(transaction, caller.id, frame.conversation_id)
    call = Call(
        id=frame.call_id,
        conversation_id=conversation.id,
        caller_id=caller.id,
        callee_id=conversation.get_other_user_id(caller.id),
        kind=frame.kind,
        expires_at=transaction.now + RING_TIMEOUT,
    )
    locked_users = lock_affected_users(transaction, call)
    # The same offer, resent on a new socket, may have been stored during the wait for the locks.
    if transaction.session.get(Call, call.id) is not None:
        return
    ensure_call_allowed(transaction, caller, call.callee_id)
    enforce_message_rate_limit(transaction, caller.id)

    busy_user_ids: set[str] = set()
    for open_call in list_open_calls(transaction, *call.user_ids):
        # A call with an unlocked user began during the wait for the locks, so it is not stale.
        if open_call.user_ids <= locked_users.keys():
            end_stale_call(transaction, open_call, call, auth_session_id)
        if open_call.outcome is None:
            busy_user_ids |= open_call.user_ids
    if caller.id in busy_user_ids:
        raise AlreadyInCallError(f"user_id={caller.id} has a ringing or active call")

    transaction.session.add(call)
    transaction.session.flush()
    if call.callee_id in busy_user_ids:
        end_call(transaction, call, CallOutcome.BUSY, transaction.now)
    else:
        ring_callee(transaction, call, frame.sdp, auth_session_id)


def lock_affected_users(transaction: Transaction, call: Call) -> dict[str, User]:
    """Lock the users of `call`, and those of their open calls, which it may have to end."""
    open_calls = list_open_calls(transaction, *call.user_ids)
    user_ids = call.user_ids.union(*(open_call.user_ids for open_call in open_calls))
    return lock_users(transaction, *user_ids)


def end_stale_call(
    transaction: Transaction, open_call: Call, new_call: Call, auth_session_id: str
) -> None:
    """End `open_call` if it is overdue, or if a phone that was in it redials after a restart."""
    apply_deadline(transaction, open_call)
    if open_call.outcome is not None or open_call.conversation_id != new_call.conversation_id:
        return
    if get_participant(transaction, new_call.caller_id).auth_session_id == auth_session_id:
        outcome = CallOutcome.CONNECTION_LOST if open_call.answered_at else CallOutcome.CANCELLED
        end_call(transaction, open_call, outcome, transaction.now)


def ring_callee(transaction: Transaction, call: Call, offer_sdp: str, auth_session_id: str) -> None:
    caller = add_participant(transaction, call, call.caller_id)
    caller.sdp = offer_sdp
    caller.auth_session_id = auth_session_id
    add_participant(transaction, call, call.callee_id)

    detail = build_call_detail(transaction, call, remote=caller)
    transaction.publish_event(call.caller_id, CallRingingEvent(call_id=call.id))
    transaction.publish_event(call.callee_id, CallIncomingEvent(call=detail))
    push_incoming_call(transaction, call)


def add_participant(transaction: Transaction, call: Call, user_id: str) -> CallParticipant:
    participant = CallParticipant(
        user_id=user_id,
        call_id=call.id,
        is_camera_on=call.kind == CallKind.VIDEO,
        last_seen_at=transaction.now,
    )
    transaction.session.add(participant)
    return participant
