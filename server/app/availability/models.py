import datetime

from sqlalchemy import Index
from sqlmodel import Field

from app.database import ID_LENGTH, TABLE_OPTIONS, Entity


class AvailabilityRule(Entity, table=True):
    """A weekly window, in minutes after Bangkok midnight. Weekday 0 is Monday."""

    __tablename__ = "availability_rules"
    __table_args__ = (Index(None, "teacher_id", "weekday", "start_min", "end_min"), TABLE_OPTIONS)

    teacher_id: str = Field(foreign_key="users.id", max_length=ID_LENGTH)
    weekday: int
    start_min: int
    end_min: int


class AvailabilityException(Entity, table=True):
    """Time added to or blocked on one date. Without minutes it covers the whole day."""

    __tablename__ = "availability_exceptions"
    __table_args__ = (Index(None, "teacher_id", "date"), TABLE_OPTIONS)

    teacher_id: str = Field(foreign_key="users.id", max_length=ID_LENGTH)
    date: datetime.date
    blocked: bool
    start_min: int | None = None
    end_min: int | None = None
