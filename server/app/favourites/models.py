from sqlalchemy import Index
from sqlmodel import Field, SQLModel

from app.database import ID_LENGTH, TABLE_OPTIONS, TimestampColumn


class Favourite(SQLModel, table=True):
    __tablename__ = "favourites"
    __table_args__ = (Index(None, "learner_id", "created_at"), TABLE_OPTIONS)

    learner_id: str = Field(foreign_key="users.id", max_length=ID_LENGTH, primary_key=True)
    teacher_id: str = Field(foreign_key="users.id", max_length=ID_LENGTH, primary_key=True)
    created_at: TimestampColumn
