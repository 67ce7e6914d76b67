from sqlalchemy import Index
from sqlmodel import Field, SQLModel

from app.database import ID_LENGTH, TABLE_OPTIONS, TimestampColumn
from app.digests import SHA256_HEX_LENGTH


class Block(SQLModel, table=True):
    __tablename__ = "blocks"
    __table_args__ = (Index(None, "blocker_id", "created_at"), TABLE_OPTIONS)

    blocker_id: str = Field(foreign_key="users.id", max_length=ID_LENGTH, primary_key=True)
    blocked_id: str = Field(foreign_key="users.id", max_length=ID_LENGTH, primary_key=True)
    created_at: TimestampColumn


class RetainedBlock(SQLModel, table=True):
    """A block on an e-mail address or phone number that the blocked account no longer has."""

    __tablename__ = "retained_blocks"
    __table_args__ = (Index(None, "blocker_id", "blocked_id"), TABLE_OPTIONS)

    identifier_digest: str = Field(max_length=SHA256_HEX_LENGTH, primary_key=True)
    blocker_id: str = Field(foreign_key="users.id", max_length=ID_LENGTH, primary_key=True)
    # The account that had the identifier. Unblocking it also deletes this row.
    blocked_id: str = Field(max_length=ID_LENGTH)
