from sqlalchemy import JSON, Index
from sqlmodel import Field, SQLModel

from app.database import TABLE_OPTIONS, TimestampColumn
from app.digests import SHA256_HEX_LENGTH


class RequestLog(SQLModel, table=True):
    """The recent requests under one key, such as a client address or a user's exports."""

    __tablename__ = "request_logs"
    __table_args__ = (Index(None, "expires_at"), TABLE_OPTIONS)

    key_digest: str = Field(primary_key=True, max_length=SHA256_HEX_LENGTH)
    # Unix times, oldest first.
    timestamps: list[float] = Field(sa_type=JSON)
    expires_at: TimestampColumn
