"""Tables that `app.search.indexing` derives from names and profiles."""

from sqlalchemy import Index
from sqlmodel import Field, SQLModel

from app.database import ID_LENGTH, TABLE_OPTIONS, CoordinateColumn, create_enum_type
from app.languages import Language
from app.users.models import NAME_MAX_LENGTH


class TeacherNameSuffix(SQLModel, table=True):
    """One row for each suffix of a teacher's normalised name.

    Thai has no spaces between words, so a query must match in the middle of a name. No index serves
    `LIKE '%query%'`, but every substring is a prefix of a suffix.
    """

    __tablename__ = "teacher_name_suffixes"
    __table_args__ = (TABLE_OPTIONS,)

    teacher_id: str = Field(
        foreign_key="teacher_profiles.user_id", max_length=ID_LENGTH, primary_key=True
    )
    suffix: str = Field(max_length=NAME_MAX_LENGTH, primary_key=True, index=True)


class TeacherLanguageLocation(SQLModel, table=True):
    """A teacher's location under each teaching language, so that a rare one needs no scan."""

    __tablename__ = "teacher_language_locations"
    __table_args__ = (Index(None, "language", "lat_band", "lng"), TABLE_OPTIONS)

    teacher_id: str = Field(
        foreign_key="teacher_profiles.user_id", max_length=ID_LENGTH, primary_key=True
    )
    language: Language = Field(sa_type=create_enum_type(Language), primary_key=True)
    lat_band: int
    lng: CoordinateColumn
