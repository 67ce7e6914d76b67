from datetime import datetime

from sqlalchemy import Index
from sqlmodel import Field

from app.bookings.rules import REVIEW_EDIT_PERIOD
from app.database import (
    ID_LENGTH,
    TABLE_OPTIONS,
    Entity,
    OptionalTimestampColumn,
    TextColumn,
    TimestampColumn,
    create_enum_type,
)
from app.teachers.models import Subject


class Review(Entity, table=True):
    __tablename__ = "reviews"
    __table_args__ = (Index(None, "teacher_id", "hidden_at", "created_at"), TABLE_OPTIONS)

    booking_id: str = Field(foreign_key="bookings.id", max_length=ID_LENGTH, unique=True)
    learner_id: str = Field(foreign_key="users.id", max_length=ID_LENGTH, index=True)
    teacher_id: str = Field(foreign_key="users.id", max_length=ID_LENGTH)
    subject: Subject = Field(sa_type=create_enum_type(Subject))
    stars: int
    text: TextColumn
    created_at: TimestampColumn
    # Set by staff. A hidden review is neither listed nor counted in the teacher's rating.
    hidden_at: OptionalTimestampColumn = None

    @property
    def editable_until(self) -> datetime:
        return self.created_at + REVIEW_EDIT_PERIOD
