"""Tables that `app.search.indexing` derives from users, profiles, subjects and working hours."""

from datetime import date
from decimal import Decimal

from sqlalchemy import Index
from sqlmodel import Field, SQLModel

from app.database import (
    ENUM_VALUE_MAX_LENGTH,
    ID_LENGTH,
    TABLE_OPTIONS,
    CoordinateColumn,
    SatangColumn,
    create_enum_type,
)
from app.teachers.models import AgeGroup, Subject
from app.users.models import NAME_MAX_LENGTH

ANY_LANGUAGE = "any"
AGE_GROUP_BITS = {AgeGroup.CHILDREN: 0b001, AgeGroup.TEENAGERS: 0b010, AgeGroup.ADULTS: 0b100}

LOCATION_COLUMNS = ("lat_band", "lng", "lat")
PRICE_COLUMN = "price_per_hour_satang"
RATING_COLUMN = "rating_avg"
AGE_GROUP_COLUMN = "age_group_mask"


class TeacherListing(SQLModel, table=True):
    """Each subject of each bookable teacher, under each teaching language and `ANY_LANGUAGE`.

    Every filter but the name and the time is a column, and needs no join. Each index holds all the
    columns and is sorted for a different filter, and MySQL reads the most selective one.
    """

    __tablename__ = "teacher_listings"
    __table_args__ = (
        Index(
            "ix_teacher_listings_location",
            "language",
            *LOCATION_COLUMNS,
            PRICE_COLUMN,
            RATING_COLUMN,
            AGE_GROUP_COLUMN,
        ),
        Index(
            "ix_teacher_listings_subject",
            "language",
            "subject",
            *LOCATION_COLUMNS,
            PRICE_COLUMN,
            RATING_COLUMN,
            AGE_GROUP_COLUMN,
        ),
        Index(
            "ix_teacher_listings_price",
            "language",
            PRICE_COLUMN,
            *LOCATION_COLUMNS,
            RATING_COLUMN,
            AGE_GROUP_COLUMN,
        ),
        Index(
            "ix_teacher_listings_rating",
            "language",
            RATING_COLUMN,
            *LOCATION_COLUMNS,
            PRICE_COLUMN,
            AGE_GROUP_COLUMN,
        ),
        TABLE_OPTIONS,
    )

    teacher_id: str = Field(
        foreign_key="teacher_profiles.user_id", max_length=ID_LENGTH, primary_key=True
    )
    subject: Subject = Field(sa_type=create_enum_type(Subject), primary_key=True)
    language: str = Field(max_length=ENUM_VALUE_MAX_LENGTH, primary_key=True)
    price_per_hour_satang: SatangColumn
    rating_avg: Decimal = Field(max_digits=3, decimal_places=2)
    # The sum of the `AGE_GROUP_BITS` for which a search finds the teacher.
    age_group_mask: int
    lat: CoordinateColumn
    lng: CoordinateColumn
    # The latitude in whole steps, because an index cannot scan a range in two dimensions.
    lat_band: int


class TeacherWorkingPeriod(SQLModel, table=True):
    """A six-hour period of a weekday in which a teacher has weekly or extra hours.

    It narrows a search by time. Lessons and blocked time are left to the slot rule.
    """

    __tablename__ = "teacher_working_periods"
    __table_args__ = (Index(None, "weekday", "start_min", "last_date"), TABLE_OPTIONS)

    teacher_id: str = Field(foreign_key="users.id", max_length=ID_LENGTH, primary_key=True)
    weekday: int = Field(primary_key=True)
    start_min: int = Field(primary_key=True)
    # `date.max` for weekly hours.
    last_date: date


class UserNameSuffix(SQLModel, table=True):
    """One row for each suffix of each word of a name's search key.

    Thai has no spaces between words, so a query must match in the middle of a name. No index serves
    `LIKE '%query%'`, but every substring is a prefix of a suffix.
    """

    __tablename__ = "user_name_suffixes"
    __table_args__ = (TABLE_OPTIONS,)

    user_id: str = Field(foreign_key="users.id", max_length=ID_LENGTH, primary_key=True)
    suffix: str = Field(max_length=NAME_MAX_LENGTH, primary_key=True, index=True)
