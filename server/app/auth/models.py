from sqlalchemy import Index
from sqlmodel import Field, SQLModel

from app.database import ID_LENGTH, TABLE_OPTIONS, Entity, TimestampColumn
from app.digests import SHA256_HEX_LENGTH


class AuthSession(Entity, table=True):
    """One signed-in device. Deleting the row revokes its token."""

    __tablename__ = "auth_sessions"
    __table_args__ = (Index(None, "expires_at"), TABLE_OPTIONS)

    user_id: str = Field(foreign_key="users.id", max_length=ID_LENGTH, index=True)
    expires_at: TimestampColumn


class SignInCode(SQLModel, table=True):
    """The one valid code of a phone number or e-mail address."""

    __tablename__ = "sign_in_codes"
    __table_args__ = (Index(None, "expires_at"), TABLE_OPTIONS)

    identifier_digest: str = Field(primary_key=True, max_length=SHA256_HEX_LENGTH)
    code_hash: str
    attempt_count: int
    expires_at: TimestampColumn
