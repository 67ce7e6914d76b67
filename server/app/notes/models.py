from sqlalchemy import JSON, Index
from sqlmodel import Field, SQLModel

from app.database import ID_LENGTH, TABLE_OPTIONS, TextColumn, TimestampColumn


class LessonNote(SQLModel, table=True):
    __tablename__ = "lesson_notes"
    __table_args__ = (
        Index(None, "learner_id", "created_at"),
        TABLE_OPTIONS,
    )

    booking_id: str = Field(foreign_key="bookings.id", max_length=ID_LENGTH, primary_key=True)
    learner_id: str = Field(foreign_key="users.id", max_length=ID_LENGTH)
    teacher_id: str = Field(foreign_key="users.id", max_length=ID_LENGTH, index=True)
    covered_text: TextColumn = ""
    practice_text: TextColumn = ""
    file_keys: list[str] = Field(default_factory=list, sa_type=JSON)

    revision: int = 0
    created_at: TimestampColumn
    updated_at: TimestampColumn

    @property
    def texts(self) -> tuple[str, str]:
        return self.covered_text, self.practice_text
