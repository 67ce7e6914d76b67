from sqlalchemy import Index
from sqlmodel import Field, SQLModel

from app.database import ID_LENGTH, TABLE_OPTIONS, TimestampColumn


class Block(SQLModel, table=True):
    __tablename__ = "blocks"
    __table_args__ = (Index(None, "blocker_id", "created_at"), TABLE_OPTIONS)

    blocker_id: str = Field(foreign_key="users.id", max_length=ID_LENGTH, primary_key=True)
    blocked_id: str = Field(foreign_key="users.id", max_length=ID_LENGTH, primary_key=True)
    created_at: TimestampColumn
