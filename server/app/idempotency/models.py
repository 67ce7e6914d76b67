from sqlmodel import Field, SQLModel

from app.database import ID_LENGTH, TABLE_OPTIONS
from app.dependencies import IDEMPOTENCY_KEY_MAX_LENGTH
from app.digests import SHA256_HEX_LENGTH


class RequestKey(SQLModel, table=True):
    """A user's `Idempotency-Key`, with the request that used it."""

    __tablename__ = "request_keys"
    __table_args__ = (TABLE_OPTIONS,)

    # No foreign key: its check would lock the caller before `lock_users`, out of id order.
    user_id: str = Field(max_length=ID_LENGTH, primary_key=True)
    idempotency_key: str = Field(max_length=IDEMPOTENCY_KEY_MAX_LENGTH, primary_key=True)
    request_digest: str = Field(max_length=SHA256_HEX_LENGTH)
    # The row that the request created. It is set before the commit.
    entity_id: str = Field(default="", max_length=ID_LENGTH)
