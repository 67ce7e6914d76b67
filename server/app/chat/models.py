from enum import StrEnum

from sqlalchemy import Index, UniqueConstraint
from sqlmodel import Field, SQLModel

from app.database import (
    ID_LENGTH,
    TABLE_OPTIONS,
    Entity,
    TextColumn,
    TimestampColumn,
    create_enum_type,
)
from app.media.models import FILE_KEY_LENGTH

CLIENT_ID_MAX_LENGTH = 64


class CallKind(StrEnum):
    VOICE = "voice"
    VIDEO = "video"


class CallOutcome(StrEnum):
    COMPLETED = "completed"
    CONNECTION_LOST = "connection_lost"
    # The callee accepted, but no media ever flowed.
    FAILED = "failed"
    DECLINED = "declined"
    CANCELLED = "cancelled"
    NO_ANSWER = "no_answer"
    BUSY = "busy"


MISSED_CALL_OUTCOMES = (CallOutcome.CANCELLED, CallOutcome.NO_ANSWER, CallOutcome.BUSY)


class Conversation(Entity, table=True):
    """Never changes after its creation, so it may be read before the users are locked."""

    __tablename__ = "conversations"
    __table_args__ = (TABLE_OPTIONS,)

    learner_id: str = Field(foreign_key="users.id", max_length=ID_LENGTH, index=True)
    teacher_id: str = Field(foreign_key="users.id", max_length=ID_LENGTH, index=True)
    # Both user ids in sorted order: two teachers who book each other share one conversation.
    external_id: str = Field(max_length=2 * ID_LENGTH, unique=True)

    def get_other_user_id(self, user_id: str) -> str:
        return self.teacher_id if user_id == self.learner_id else self.learner_id


class ConversationMember(SQLModel, table=True):
    """One user's side of a conversation."""

    __tablename__ = "conversation_members"
    __table_args__ = (
        Index(None, "user_id", "last_activity_at"),
        Index(None, "user_id", "unread_count"),
        TABLE_OPTIONS,
    )

    conversation_id: str = Field(
        foreign_key="conversations.id", max_length=ID_LENGTH, primary_key=True
    )
    user_id: str = Field(foreign_key="users.id", max_length=ID_LENGTH, primary_key=True)
    other_user_id: str = Field(max_length=ID_LENGTH)
    last_activity_at: TimestampColumn
    last_sequence: int = 0
    last_read_sequence: int = 0
    unread_count: int = 0


class Message(Entity, table=True):
    """Text, an attachment or both; or the entry of a finished call, whose sender is the caller."""

    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("conversation_id", "sequence"),
        UniqueConstraint("sender_id", "client_message_id", "conversation_id"),
        Index(None, "sender_id", "created_at"),
        TABLE_OPTIONS,
    )

    conversation_id: str = Field(foreign_key="conversations.id", max_length=ID_LENGTH)
    # Assigned by append_message.
    sequence: int = 0
    sender_id: str = Field(foreign_key="users.id", max_length=ID_LENGTH)
    client_message_id: str | None = Field(default=None, max_length=CLIENT_ID_MAX_LENGTH)
    created_at: TimestampColumn

    text: TextColumn = ""
    file_key: str | None = Field(default=None, max_length=FILE_KEY_LENGTH)

    call_kind: CallKind | None = Field(default=None, sa_type=create_enum_type(CallKind))
    call_outcome: CallOutcome | None = Field(default=None, sa_type=create_enum_type(CallOutcome))
    call_duration_seconds: int | None = None
