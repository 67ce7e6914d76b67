import secrets
from datetime import date
from enum import StrEnum

from sqlalchemy import Double, Index
from sqlmodel import Field, SQLModel

from app.database import (
    ID_LENGTH,
    TABLE_OPTIONS,
    OptionalTimestampColumn,
    TimestampColumn,
    create_enum_type,
)

FILE_KEY_LENGTH = 32
FILE_NAME_MAX_LENGTH = 120


class MediaPurpose(StrEnum):
    AVATAR = "avatar"
    PORTFOLIO = "portfolio"
    DOCUMENT = "document"
    CHAT = "chat"
    LESSON_NOTE = "lesson_note"
    PAYMENT_SLIP = "payment_slip"

    @property
    def is_public(self) -> bool:
        return self in (MediaPurpose.AVATAR, MediaPurpose.PORTFOLIO)


class MediaKind(StrEnum):
    PHOTO = "photo"
    VIDEO = "video"
    PDF = "pdf"


class MediaVariant(StrEnum):
    FULL = "full"
    THUMBNAIL = "thumbnail"


def generate_file_key() -> str:
    """Return an unguessable key, which is all that protects a public file."""
    return secrets.token_hex(FILE_KEY_LENGTH // 2)


class MediaFile(SQLModel, table=True):
    """Other tables store `key` without a foreign key, because a file may be deleted first."""

    __tablename__ = "media_files"
    __table_args__ = (
        Index(None, "owner_id", "purpose"),
        Index(None, "expires_at"),
        TABLE_OPTIONS,
    )

    key: str = Field(primary_key=True, max_length=FILE_KEY_LENGTH)
    # None for a copy that staff keep, which no user can attach, export or release.
    owner_id: str | None = Field(foreign_key="users.id", max_length=ID_LENGTH)
    purpose: MediaPurpose = Field(sa_type=create_enum_type(MediaPurpose))
    kind: MediaKind = Field(sa_type=create_enum_type(MediaKind))
    width: int | None = None
    height: int | None = None
    duration_seconds: float | None = Field(default=None, sa_type=Double)
    file_name: str | None = Field(default=None, max_length=FILE_NAME_MAX_LENGTH)
    created_at: TimestampColumn
    # From this instant the file is not served, and is deleted. Attaching the file clears it.
    expires_at: OptionalTimestampColumn = None


class UploadQuota(SQLModel, table=True):
    """The number of uploads that a user started on the last Bangkok day on which they uploaded."""

    __tablename__ = "upload_quotas"
    __table_args__ = (TABLE_OPTIONS,)

    user_id: str = Field(foreign_key="users.id", max_length=ID_LENGTH, primary_key=True)
    day: date
    upload_count: int = 0
