from typing import Literal

from pydantic import Field, PositiveInt

from app.calls.schemas import CallMediaState, IceCandidate, SessionDescription
from app.chat.models import CallKind
from app.chat.schemas import ClientId
from app.realtime.schemas import ClientFrame
from app.schemas import EntityId


class BaseCallFrame(ClientFrame):
    call_id: ClientId


class CallProgressFrame(BaseCallFrame):
    has_connected: bool = Field(default=True, description="Whether media has ever flowed.")


class CallOfferFrame(BaseCallFrame):
    type: Literal["call.offer"]
    conversation_id: EntityId
    kind: CallKind
    sdp: SessionDescription


class CallAnswerFrame(BaseCallFrame):
    type: Literal["call.answer"]
    device_id: ClientId
    sdp: SessionDescription


class CallCandidateFrame(BaseCallFrame):
    type: Literal["call.candidate"]
    candidate: IceCandidate


class CallRestartFrame(BaseCallFrame):
    type: Literal["call.restart"]
    restart_number: PositiveInt
    sdp: SessionDescription


class CallMediaFrame(BaseCallFrame):
    type: Literal["call.media"]
    media: CallMediaState


class CallPongFrame(CallProgressFrame):
    type: Literal["call.pong"]


class CallDeclineFrame(BaseCallFrame):
    type: Literal["call.decline"]
    has_failed: bool = Field(
        default=False, description="The user accepted, but the device could not answer."
    )


class CallHangUpFrame(CallProgressFrame):
    type: Literal["call.hangup"]


CallFrame = (
    CallOfferFrame
    | CallAnswerFrame
    | CallCandidateFrame
    | CallRestartFrame
    | CallMediaFrame
    | CallPongFrame
    | CallDeclineFrame
    | CallHangUpFrame
)
