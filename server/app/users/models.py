from datetime import date
from enum import StrEnum

from sqlmodel import Field

from app.database import (
    TABLE_OPTIONS,
    Entity,
    OptionalTextColumn,
    OptionalTimestampColumn,
    TimestampColumn,
    create_enum_type,
)
from app.languages import Language

PHONE_MAX_LENGTH = 16
EMAIL_MAX_LENGTH = 254
NAME_MAX_LENGTH = 80


class Role(StrEnum):
    LEARNER = "learner"
    TEACHER = "teacher"
    ADMIN = "admin"


class User(Entity, table=True):
    __tablename__ = "users"
    __table_args__ = (TABLE_OPTIONS,)

    role: Role = Field(default=Role.LEARNER, sa_type=create_enum_type(Role), index=True)
    # Empty until the user finishes sign-up, and again after account deletion.
    name: str = Field(default="", max_length=NAME_MAX_LENGTH)
    phone: str | None = Field(default=None, max_length=PHONE_MAX_LENGTH, unique=True)
    email: str | None = Field(default=None, max_length=EMAIL_MAX_LENGTH, unique=True)
    language: Language = Field(sa_type=create_enum_type(Language))
    avatar_url: str | None = None
    # The date of the terms and privacy notice that the user accepted. None if none is recorded.
    accepted_terms_version: date | None = None
    terms_accepted_at: OptionalTimestampColumn = None
    withdrawals_held_until: OptionalTimestampColumn = None
    created_at: TimestampColumn
    suspended_at: OptionalTimestampColumn = None
    # Shown to the user when they try to sign in.
    suspension_reason: OptionalTextColumn = None
    deleted_at: OptionalTimestampColumn = None

    @property
    def is_active(self) -> bool:
        return self.suspended_at is None and self.deleted_at is None

    @property
    def identifiers(self) -> list[str]:
        return [identifier for identifier in (self.email, self.phone) if identifier is not None]
