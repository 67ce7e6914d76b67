"""Applies the call frames. The package's docstring describes their sequence."""

from app.auth.sessions import Identity
from app.blocks.service import ensure_not_blocked
from app.calls.events import (
    CallAnsweredEvent,
    CallCandidateEvent,
    CallMediaEvent,
    CallRestartEvent,
    CallRingingEvent,
)
from app.calls.frames import (
    CallAnswerFrame,
    CallCandidateFrame,
    CallDeclineFrame,
    CallFrame,
    CallHangUpFrame,
    CallMediaFrame,
    CallOfferFrame,
    CallPongFrame,
    CallProgressFrame,
    CallRestartFrame,
)
from app.calls.models import Call
from app.calls.offers import start_call
from app.calls.schemas import CallMediaState, IceCandidate
from app.calls.state import (
    PONG_TIMEOUT,
    build_ended_event,
    end_call,
    get_participant,
    lock_call,
    publish_to_participants,
)
from app.chat.models import CallOutcome
from app.errors import ForbiddenError, InvalidInputError
from app.transaction import Transaction
from app.users.models import User

MAX_CANDIDATES_PER_PARTICIPANT = 200


def handle_call_frame(transaction: Transaction, identity: Identity, frame: CallFrame) -> None:
    if isinstance(frame, CallOfferFrame) and transaction.session.get(Call, frame.call_id) is None:
        start_call(transaction, identity, frame)
        return

    user = identity.user
    call = lock_call(transaction, user.id, frame.call_id)
    if call.outcome is not None:
        transaction.publish_event(user.id, build_ended_event(call, call.outcome))
        return

    if isinstance(frame, CallProgressFrame) and call.answered_at is not None:
        call.has_connected |= frame.has_connected
    match frame:
        case CallOfferFrame():
            acknowledge_resent_offer(transaction, call)
        case CallAnswerFrame():
            answer_call(transaction, identity, call, frame)
        case CallCandidateFrame():
            add_candidate(transaction, user, call, frame.candidate)
        case CallRestartFrame():
            relay_restart(transaction, user, call, frame)
        case CallMediaFrame():
            set_media_state(transaction, user, call, frame.media)
        case CallPongFrame():
            record_pong(transaction, user, call)
        case CallDeclineFrame():
            decline_call(transaction, user, call, frame)
        case CallHangUpFrame():
            hang_up_call(transaction, user, call)


def ensure_callee(user: User, call: Call) -> None:
    if user.id != call.callee_id:
        raise ForbiddenError(f"only the callee can answer or decline call_id={call.id!r}")


def acknowledge_resent_offer(transaction: Transaction, call: Call) -> None:
    if call.answered_at is None:
        transaction.publish_event(call.caller_id, CallRingingEvent(call_id=call.id))


def answer_call(
    transaction: Transaction, identity: Identity, call: Call, frame: CallAnswerFrame
) -> None:
    """Ignore a second answer: `call.answered` tells its device that another one was first."""
    ensure_callee(identity.user, call)
    if call.answered_at is not None:
        return
    ensure_not_blocked(transaction, call.caller_id, call.callee_id)

    caller = get_participant(transaction, call.caller_id)
    callee = get_participant(transaction, call.callee_id)
    callee.sdp = frame.sdp
    callee.auth_session_id = identity.auth_session.id
    call.answered_at = transaction.now
    call.answering_device_id = frame.device_id
    call.expires_at = transaction.now + PONG_TIMEOUT

    event = CallAnsweredEvent(call_id=call.id, device_id=frame.device_id, sdp=frame.sdp)
    publish_to_participants(transaction, call, event)
    for participant in (caller, callee):
        participant.last_seen_at = transaction.now
        for stored_candidate in participant.candidates:
            candidate = IceCandidate.model_validate(stored_candidate)
            relay_candidate(transaction, participant.user_id, call, candidate)


def add_candidate(
    transaction: Transaction, user: User, call: Call, candidate: IceCandidate
) -> None:
    participant = get_participant(transaction, user.id)
    stored_candidate = candidate.model_dump()
    if stored_candidate in participant.candidates:
        return
    if len(participant.candidates) >= MAX_CANDIDATES_PER_PARTICIPANT:
        raise InvalidInputError(f"candidate count exceeds {MAX_CANDIDATES_PER_PARTICIPANT=}")
    participant.candidates = [*participant.candidates, stored_candidate]
    if call.answered_at is not None:
        relay_candidate(transaction, user.id, call, candidate)


def relay_candidate(
    transaction: Transaction, sender_id: str, call: Call, candidate: IceCandidate
) -> None:
    event = CallCandidateEvent(call_id=call.id, candidate=candidate)
    transaction.publish_event(call.get_other_user_id(sender_id), event)


def relay_restart(
    transaction: Transaction, user: User, call: Call, frame: CallRestartFrame
) -> None:
    """A restart invalidates the candidates that its sender has gathered so far."""
    if call.answered_at is None:
        return
    get_participant(transaction, user.id).candidates = []
    event = CallRestartEvent(call_id=call.id, restart_number=frame.restart_number, sdp=frame.sdp)
    transaction.publish_event(call.get_other_user_id(user.id), event)


def set_media_state(
    transaction: Transaction, user: User, call: Call, media: CallMediaState
) -> None:
    participant = get_participant(transaction, user.id)
    participant.is_muted = media.is_muted
    participant.is_camera_on = media.is_camera_on
    event = CallMediaEvent(call_id=call.id, media=media)
    transaction.publish_event(call.get_other_user_id(user.id), event)


def record_pong(transaction: Transaction, user: User, call: Call) -> None:
    """The deadline follows the side that has been silent for longer, which is the other one."""
    if call.answered_at is None:
        return
    other_participant = get_participant(transaction, call.get_other_user_id(user.id))
    get_participant(transaction, user.id).last_seen_at = transaction.now
    call.expires_at = other_participant.last_seen_at + PONG_TIMEOUT


def decline_call(transaction: Transaction, user: User, call: Call, frame: CallDeclineFrame) -> None:
    """A late decline does not end the call that another device has answered."""
    ensure_callee(user, call)
    if call.answered_at is None:
        outcome = CallOutcome.FAILED if frame.has_failed else CallOutcome.DECLINED
        end_call(transaction, call, outcome, transaction.now)


def hang_up_call(transaction: Transaction, user: User, call: Call) -> None:
    if call.answered_at is not None:
        outcome = CallOutcome.COMPLETED
    elif user.id == call.caller_id:
        outcome = CallOutcome.CANCELLED
    else:
        outcome = CallOutcome.DECLINED
    end_call(transaction, call, outcome, transaction.now)
