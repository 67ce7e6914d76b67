"""Describes a ringing or active call to one of its users."""

from sqlalchemy.orm import aliased
from sqlmodel import col, select

from app.calls.models import Call, CallParticipant
from app.calls.schemas import CallDetail, CallMediaState, IceCandidate
from app.transaction import Transaction
from app.users.schemas import UserSummary
from app.users.service import get_user

RemoteParticipant = aliased(CallParticipant)


def find_current_call(transaction: Transaction, user_id: str) -> CallDetail | None:
    row = transaction.session.exec(
        select(Call, RemoteParticipant)
        .join(CallParticipant, col(CallParticipant.call_id) == Call.id)
        .join(RemoteParticipant, col(RemoteParticipant.call_id) == Call.id)
        .where(
            CallParticipant.user_id == user_id,
            RemoteParticipant.user_id != user_id,
            col(Call.expires_at) > transaction.now,
        )
    ).first()
    return build_call_detail(transaction, *row) if row else None


def build_call_detail(transaction: Transaction, call: Call, remote: CallParticipant) -> CallDetail:
    """Describe `call` to the user who is not `remote`."""
    candidates = remote.candidates if call.answered_at else []
    return CallDetail(
        id=call.id,
        conversation_id=call.conversation_id,
        kind=call.kind,
        is_incoming=remote.user_id == call.caller_id,
        other_user=UserSummary.model_validate(get_user(transaction, remote.user_id)),
        answered_at=call.answered_at,
        answering_device_id=call.answering_device_id,
        remote_sdp=remote.sdp,
        remote_candidates=[IceCandidate.model_validate(candidate) for candidate in candidates],
        remote_media=CallMediaState.model_validate(remote),
    )
