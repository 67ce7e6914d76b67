from sqlmodel import Field

from app.database import ID_LENGTH, TABLE_OPTIONS, Entity, TimestampColumn


class AuthSession(Entity, table=True):
    """One signed-in device. Deleting the row revokes its token."""

    __tablename__ = "auth_sessions"
    __table_args__ = (TABLE_OPTIONS,)

    user_id: str = Field(foreign_key="users.id", max_length=ID_LENGTH, index=True)
    expires_at: TimestampColumn
