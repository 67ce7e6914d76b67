from datetime import datetime
from typing import Annotated

from pydantic import Field

from app.bookings.enums import BookingStatus
from app.chat.models import CLIENT_ID_MAX_LENGTH, CallKind, CallOutcome
from app.counts import MAX_BADGE_COUNT
from app.languages import Language
from app.media.schemas import MediaView
from app.schemas import ApiModel, EntityId
from app.teachers.models import Subject
from app.translation.schemas import TextTranslation
from app.users.schemas import UserSummary

MAX_SEQUENCE = 2**31 - 1

SequenceNumber = Annotated[int, Field(ge=0, le=MAX_SEQUENCE)]
ClientId = Annotated[
    str,
    Field(min_length=1, max_length=CLIENT_ID_MAX_LENGTH, description="A UUID made by the app."),
]


class ConversationInput(ApiModel):
    user_id: EntityId


class ReadPositionInput(ApiModel):
    sequence: SequenceNumber = Field(description="The newest message that the user has seen.")


class SequenceCursor(ApiModel):
    sequence: SequenceNumber


class CallEntry(ApiModel):
    kind: CallKind
    outcome: CallOutcome
    is_missed: bool = Field(description="True if the callee neither answered nor declined.")
    duration_seconds: int | None = Field(description="Null if the call never connected.")


class ChatMessage(ApiModel):
    id: str
    conversation_id: str
    sequence: int
    sender_id: str = Field(description="The caller, for a call entry.")
    client_message_id: str | None
    created_at: datetime
    text: str = Field(description="The original. Empty for a call or a bare attachment.")
    translation: TextTranslation
    attachment: MediaView | None
    call: CallEntry | None
    is_deleted: bool = Field(description="By staff, or with the sender's account.")


class ConversationSummary(ApiModel):
    id: str
    other_user: UserSummary
    last_message: ChatMessage
    unread_count: int


class ConversationPartner(UserSummary):
    language: Language
    is_active: bool = Field(description="False for a suspended or deleted account.")


class ConversationLesson(ApiModel):
    id: str = Field(description="The booking's id.")
    subject: Subject
    start_at: datetime
    duration_min: int
    status: BookingStatus
    is_awaiting_payment: bool


class ConversationDetail(ApiModel):
    id: str
    other_user: ConversationPartner
    is_teacher: bool = Field(description="True if the caller is the teacher of the two.")
    next_lesson: ConversationLesson | None
    can_send: bool
    can_call: bool
    is_blocked_by_me: bool
    last_read_sequence: int
    other_last_read_sequence: int


class UnreadMessageCount(ApiModel):
    unread_count: int = Field(description=f"At most {MAX_BADGE_COUNT}.")
