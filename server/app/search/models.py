from sqlmodel import Field, SQLModel

from app.database import ID_LENGTH, TABLE_OPTIONS
from app.users.models import NAME_MAX_LENGTH


class TeacherNameSuffix(SQLModel, table=True):
    """One row for each suffix of a teacher's normalised name. See `app.search.names`."""

    __tablename__ = "teacher_name_suffixes"
    __table_args__ = (TABLE_OPTIONS,)

    teacher_id: str = Field(
        foreign_key="teacher_profiles.user_id", max_length=ID_LENGTH, primary_key=True
    )
    suffix: str = Field(max_length=NAME_MAX_LENGTH, primary_key=True, index=True)
