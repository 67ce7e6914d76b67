from pydantic import JsonValue
from sqlalchemy import JSON, Index
from sqlmodel import Field, SQLModel

from app.chat.models import CLIENT_ID_MAX_LENGTH, CallKind, CallOutcome
from app.database import (
    ID_LENGTH,
    TABLE_OPTIONS,
    OptionalTextColumn,
    OptionalTimestampColumn,
    TimestampColumn,
    create_enum_type,
)


class Call(SQLModel, table=True):
    """The row outlives the call, so that a resent offer does not ring again."""

    __tablename__ = "calls"
    __table_args__ = (Index(None, "expires_at"), TABLE_OPTIONS)

    id: str = Field(primary_key=True, max_length=CLIENT_ID_MAX_LENGTH)
    conversation_id: str = Field(foreign_key="conversations.id", max_length=ID_LENGTH, index=True)
    caller_id: str = Field(max_length=ID_LENGTH)
    callee_id: str = Field(max_length=ID_LENGTH)
    kind: CallKind = Field(sa_type=create_enum_type(CallKind))
    answered_at: OptionalTimestampColumn = None
    answering_device_id: str | None = Field(default=None, max_length=CLIENT_ID_MAX_LENGTH)
    has_connected: bool = False
    # The deadline of the answer, then of the next pong. None once the call has ended.
    expires_at: OptionalTimestampColumn = None
    outcome: CallOutcome | None = Field(default=None, sa_type=create_enum_type(CallOutcome))
    duration_seconds: int | None = None

    @property
    def user_ids(self) -> set[str]:
        return {self.caller_id, self.callee_id}

    def get_other_user_id(self, user_id: str) -> str:
        return self.callee_id if user_id == self.caller_id else self.caller_id


class CallParticipant(SQLModel, table=True):
    """One side of a ringing or active call. The primary key allows one such call per user.

    The row holds network addresses, and is deleted when the call ends.
    """

    __tablename__ = "call_participants"
    __table_args__ = (TABLE_OPTIONS,)

    user_id: str = Field(foreign_key="users.id", max_length=ID_LENGTH, primary_key=True)
    call_id: str = Field(foreign_key="calls.id", max_length=CLIENT_ID_MAX_LENGTH, index=True)
    # Identifies the phone, also after an app restart. None until the callee answers.
    auth_session_id: str | None = Field(default=None, max_length=ID_LENGTH)
    # The caller's offer or the callee's answer.
    sdp: OptionalTextColumn = None
    candidates: list[dict[str, JsonValue]] = Field(default_factory=list, sa_type=JSON)
    is_muted: bool = False
    is_camera_on: bool
    last_seen_at: TimestampColumn
