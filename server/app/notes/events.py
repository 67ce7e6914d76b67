from typing import Literal

from app.realtime.schemas import ServerEvent


class LessonNoteUpdatedEvent(ServerEvent):
    """The booking's note was written, edited or translated."""

    type: Literal["note.updated"] = "note.updated"
    booking_id: str
