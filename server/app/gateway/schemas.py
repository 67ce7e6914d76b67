"""The frames that manage a connection."""

from typing import Literal

from pydantic import Field

from app.error_handlers import ErrorResponse
from app.realtime.events import Versions
from app.realtime.schemas import ClientFrame, ServerEvent


class AuthFrame(ClientFrame):
    type: Literal["auth"]
    token: str


class PingFrame(ClientFrame):
    type: Literal["ping"]


class AuthenticatedEvent(ServerEvent):
    type: Literal["auth.ok"] = "auth.ok"
    versions: Versions
    has_call: bool = Field(description="If true, GET /calls/current describes the call.")


class PongEvent(ServerEvent):
    type: Literal["pong"] = "pong"


class FrameErrorEvent(ServerEvent, ErrorResponse):
    type: Literal["error"] = "error"
    frame_id: str | None
    retry_after_seconds: int | None
