from datetime import datetime
from typing import Annotated

from pydantic import Field, StringConstraints

from app.chat.models import CallKind
from app.schemas import ApiModel
from app.users.schemas import UserSummary

SDP_MAX_LENGTH = 60_000
CANDIDATE_MAX_LENGTH = 1000
SDP_MID_MAX_LENGTH = 64
MAX_SDP_M_LINE_INDEX = 255

# WebRTC refuses a description whose final line break was stripped.
SessionDescription = Annotated[
    str, StringConstraints(strip_whitespace=False, min_length=1, max_length=SDP_MAX_LENGTH)
]


class IceCandidate(ApiModel):
    """The fields of WebRTC's RTCIceCandidateInit."""

    candidate: str = Field(max_length=CANDIDATE_MAX_LENGTH)
    sdp_mid: str | None = Field(default=None, max_length=SDP_MID_MAX_LENGTH)
    sdp_m_line_index: int | None = Field(default=None, ge=0, le=MAX_SDP_M_LINE_INDEX)


class CallMediaState(ApiModel):
    is_muted: bool
    is_camera_on: bool


class CallDetail(ApiModel):
    """A ringing or active call, as one of its two users sees it."""

    id: str
    conversation_id: str
    kind: CallKind
    is_incoming: bool
    other_user: UserSummary
    answered_at: datetime | None = Field(description="Null while the call rings.")
    answering_device_id: str | None
    remote_sdp: SessionDescription | None = Field(description="The other user's offer or answer.")
    remote_candidates: list[IceCandidate] = Field(description="Empty while the call rings.")
    remote_media: CallMediaState


class CurrentCall(ApiModel):
    call: CallDetail | None


class IceServer(ApiModel):
    """The fields of WebRTC's RTCIceServer."""

    urls: list[str]
    username: str
    credential: str


class IceConfiguration(ApiModel):
    ice_servers: list[IceServer] = Field(description="Empty if the operator runs no TURN server.")
