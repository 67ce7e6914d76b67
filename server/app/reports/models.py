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
from app.media.models import FILE_KEY_LENGTH
from app.users.models import NAME_MAX_LENGTH


class ReportTargetKind(StrEnum):
    BOOKING = "booking"
    USER = "user"
    MESSAGE = "message"
    REVIEW = "review"
    WORK_SAMPLE = "work_sample"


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
    REMOVE_MESSAGE = "remove_message"
    REMOVE_WORK_SAMPLE = "remove_work_sample"
    REMOVE_AVATAR = "remove_avatar"
    REMOVE_BIO = "remove_bio"
    SUSPEND_USER = "suspend_user"
    DISMISS = "dismiss"


class Report(Entity, table=True):
    __tablename__ = "reports"
    __table_args__ = (
        Index(None, "state", "created_at"),
        Index(None, "target_id", "state"),
        Index(None, "reporter_id", "state"),
        Index(None, "evidence_expires_at"),
        TABLE_OPTIONS,
    )

    # None for an unfinished booking, and for a review that staff hid without a report.
    reporter_id: str | None = Field(foreign_key="users.id", max_length=ID_LENGTH)
    reported_user_id: str = Field(foreign_key="users.id", max_length=ID_LENGTH, index=True)
    target_kind: ReportTargetKind = Field(sa_type=create_enum_type(ReportTargetKind))
    target_id: str = Field(max_length=ID_LENGTH)
    category: ReportCategory = Field(sa_type=create_enum_type(ReportCategory))
    description: TextColumn = ""
    created_at: TimestampColumn

    # The evidence: copies of what the reported user can change or delete afterwards.
    reported_name: str | None = Field(default=None, max_length=NAME_MAX_LENGTH)
    content_text: OptionalTextColumn = None
    content_file_key: str | None = Field(default=None, max_length=FILE_KEY_LENGTH)
    evidence_expires_at: OptionalTimestampColumn = None

    state: ReportState = Field(default=ReportState.OPEN, sa_type=create_enum_type(ReportState))
    resolution: ReportResolution | None = Field(
        default=None, sa_type=create_enum_type(ReportResolution)
    )
    resolved_at: OptionalTimestampColumn = None
    # Set if the decision removed content: the reason that its owner can read.
    removal_reason: OptionalTextColumn = None
