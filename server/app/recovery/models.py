from enum import StrEnum

from sqlalchemy import Index
from sqlmodel import Field

from app.database import TABLE_OPTIONS, Entity, TimestampColumn, create_enum_type
from app.languages import Language
from app.users.models import EMAIL_MAX_LENGTH


class IdentifierKind(StrEnum):
    """Each value names a column of `User`."""

    EMAIL = "email"
    PHONE = "phone"


class IdentifierChangeNotice(Entity, table=True):
    """An unsent notice. It refers to no user, so that deleting the account cannot suppress it."""

    __tablename__ = "identifier_change_notices"
    __table_args__ = (Index(None, "due_at"), TABLE_OPTIONS)

    # An identifier that the account had before the change.
    destination: str = Field(max_length=EMAIL_MAX_LENGTH)
    changed_kind: IdentifierKind = Field(sa_type=create_enum_type(IdentifierKind))
    language: Language = Field(sa_type=create_enum_type(Language))
    attempt_count: int = 0
    due_at: TimestampColumn
    created_at: TimestampColumn
