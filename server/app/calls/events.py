from typing import Literal

from app.calls.schemas import CallDetail, CallMediaState, IceCandidate, SessionDescription
from app.chat.models import CallOutcome
from app.realtime.schemas import ServerEvent


class CallIncomingEvent(ServerEvent):
    type: Literal["call.incoming"] = "call.incoming"
    call: CallDetail


class CallRingingEvent(ServerEvent):
    """Acknowledges the caller's offer."""

    type: Literal["call.ringing"] = "call.ringing"
    call_id: str


class CallAnsweredEvent(ServerEvent):
    """Sent to both users. Every device of the callee but `deviceId` stops ringing."""

    type: Literal["call.answered"] = "call.answered"
    call_id: str
    device_id: str
    sdp: SessionDescription


class CallCandidateEvent(ServerEvent):
    type: Literal["call.candidate"] = "call.candidate"
    call_id: str
    candidate: IceCandidate


class CallRestartEvent(ServerEvent):
    """The caller's offer of an ICE restart, or the callee's answer with the same number."""

    type: Literal["call.restart"] = "call.restart"
    call_id: str
    restart_number: int
    sdp: SessionDescription


class CallMediaEvent(ServerEvent):
    """The other user's microphone or camera changed."""

    type: Literal["call.media"] = "call.media"
    call_id: str
    media: CallMediaState


class CallPingEvent(ServerEvent):
    """The device that is in the call replies with `call.pong`."""

    type: Literal["call.ping"] = "call.ping"
    call_id: str


class CallEndedEvent(ServerEvent):
    type: Literal["call.ended"] = "call.ended"
    call_id: str
    outcome: CallOutcome
    duration_seconds: int | None


CallEvent = (
    CallIncomingEvent
    | CallRingingEvent
    | CallAnsweredEvent
    | CallCandidateEvent
    | CallRestartEvent
    | CallMediaEvent
    | CallPingEvent
    | CallEndedEvent
)
