from enum import StrEnum

from sqlalchemy import Index
from sqlmodel import Field

from app.database import (
    ID_LENGTH,
    TABLE_OPTIONS,
    Entity,
    OptionalTextColumn,
    OptionalTimestampColumn,
    TextColumn,
    TimestampColumn,
    create_enum_type,
)


class ReportTargetKind(StrEnum):
    BOOKING = "booking"
    USER = "user"
    MESSAGE = "message"
    REVIEW = "review"


class ReportCategory(StrEnum):
    NO_SHOW = "no_show"
    FALSE_COMPLETION = "false_completion"
    UNFINISHED = "unfinished"
    CONDUCT = "conduct"
    INAPPROPRIATE_CONTENT = "inappropriate_content"
    SPAM = "spam"
    OTHER = "other"


class ReportState(StrEnum):
    OPEN = "open"
    RESOLVED = "resolved"


class ReportResolution(StrEnum):
    TEACHER_CANCELLATION = "teacher_cancellation"
    LATE_LEARNER_CANCELLATION = "late_learner_cancellation"
    COMPLETION = "completion"
    HIDE_REVIEW = "hide_review"
    DISMISS = "dismiss"


class Report(Entity, table=True):
    __tablename__ = "reports"
    __table_args__ = (
        Index(None, "state", "created_at"),
        Index(None, "target_id", "state"),
        Index(None, "reporter_id", "state"),
        TABLE_OPTIONS,
    )

    # None when the server itself reported an unfinished booking.
    reporter_id: str | None = Field(foreign_key="users.id", max_length=ID_LENGTH)
    reported_user_id: str = Field(foreign_key="users.id", max_length=ID_LENGTH, index=True)
    target_kind: ReportTargetKind = Field(sa_type=create_enum_type(ReportTargetKind))
    target_id: str = Field(max_length=ID_LENGTH)
    category: ReportCategory = Field(sa_type=create_enum_type(ReportCategory))
    description: TextColumn = ""
    # A copy of the reported message's or review's text, which its author may change afterwards.
    content_text: OptionalTextColumn = None
    created_at: TimestampColumn

    state: ReportState = Field(default=ReportState.OPEN, sa_type=create_enum_type(ReportState))
    resolution: ReportResolution | None = Field(
        default=None, sa_type=create_enum_type(ReportResolution)
    )
    resolved_at: OptionalTimestampColumn = None
