"""Base classes of the WebSocket frames. A subclass declares `type` as a `Literal`."""

from pydantic import Field

from app.schemas import ApiModel

FRAME_ID_MAX_LENGTH = 64


class ServerEvent(ApiModel):
    """A frame from the server to the app."""


class ClientFrame(ApiModel):
    """A frame from the app to the server."""

    frame_id: str | None = Field(
        default=None,
        max_length=FRAME_ID_MAX_LENGTH,
        description="Echoed in the error event for this frame.",
    )
