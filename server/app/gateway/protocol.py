"""The complete WebSocket protocol: every frame and every event."""

from typing import Annotated

from pydantic import Field, RootModel, ValidationError

from app.auth.events import SessionRevokedEvent
from app.bookings.events import BookingStatusEvent
from app.calls.events import CallEvent
from app.calls.frames import CallFrame
from app.chat.events import ChatEvent
from app.chat.frames import SendMessageFrame
from app.error_handlers import format_validation_errors
from app.errors import InvalidInputError, PayloadTooLargeError
from app.gateway.schemas import AuthenticatedEvent, AuthFrame, FrameErrorEvent, PingFrame, PongEvent
from app.ledger.events import EarningsUpdatedEvent, WalletUpdatedEvent
from app.notes.events import LessonNoteUpdatedEvent
from app.notifications.events import NotificationEvent
from app.realtime.events import DataChangedEvent, DataVersionsEvent
from app.realtime.schemas import ClientFrame
from app.translation.events import TranslationUpdatedEvent

MAX_FRAME_BYTES = 64 * 1024

AnyClientFrame = AuthFrame | PingFrame | SendMessageFrame | CallFrame
AnyServerEvent = (
    AuthenticatedEvent
    | PongEvent
    | FrameErrorEvent
    | SessionRevokedEvent
    | DataChangedEvent
    | DataVersionsEvent
    | BookingStatusEvent
    | WalletUpdatedEvent
    | EarningsUpdatedEvent
    | NotificationEvent
    | ChatEvent
    | CallEvent
    | LessonNoteUpdatedEvent
    | TranslationUpdatedEvent
)


class SocketFrame(RootModel[Annotated[AnyClientFrame, Field(discriminator="type")]]):
    """A frame that the app sends on /ws."""


class SocketEvent(RootModel[Annotated[AnyServerEvent, Field(discriminator="type")]]):
    """A frame that the server sends on /ws."""


def parse_frame(text: str | None) -> AnyClientFrame:
    if text is None:
        raise InvalidInputError("frame is binary; expected JSON text")
    frame_bytes = len(text.encode())
    if frame_bytes > MAX_FRAME_BYTES:
        raise PayloadTooLargeError(f"{frame_bytes=} exceeds {MAX_FRAME_BYTES=}")
    try:
        return SocketFrame.model_validate_json(text).root
    except ValidationError as error:
        raise InvalidInputError(format_validation_errors(error.errors())) from error


def extract_frame_id(text: str | None) -> str | None:
    """Return the `frameId` of a refused frame, or None if the frame is not a JSON object."""
    try:
        return ClientFrame.model_validate_json(text or "").frame_id
    except ValidationError:
        return None
