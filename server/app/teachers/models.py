from decimal import Decimal
from enum import StrEnum

from pydantic import JsonValue
from sqlalchemy import JSON, Index, UniqueConstraint
from sqlmodel import Field, SQLModel

from app.database import (
    ID_LENGTH,
    TABLE_OPTIONS,
    CoordinateColumn,
    Entity,
    OptionalTextColumn,
    OptionalTimestampColumn,
    SatangColumn,
    TextColumn,
    TimestampColumn,
    create_enum_type,
)
from app.geo import GeoPoint
from app.languages import Language
from app.media.models import FILE_KEY_LENGTH, MediaKind
from app.users.models import NAME_MAX_LENGTH

CAPTION_MAX_LENGTH = 200
DEFAULT_NOTICE_HOURS = 1


class TeacherStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"
    # The applicant deleted the account before a decision.
    WITHDRAWN = "withdrawn"


class Subject(StrEnum):
    PIANO = "piano"
    GUITAR = "guitar"
    SINGING = "singing"
    VIOLIN = "violin"
    DRUMS = "drums"
    BASS = "bass"
    UKULELE = "ukulele"
    CELLO = "cello"
    SAXOPHONE = "saxophone"
    FLUTE = "flute"
    TRUMPET = "trumpet"
    MUSIC_THEORY = "music_theory"
    THAI_INSTRUMENTS = "thai_instruments"


class AgeGroup(StrEnum):
    CHILDREN = "children"
    TEENAGERS = "teenagers"
    ADULTS = "adults"


class TeacherProfile(SQLModel, table=True):
    __tablename__ = "teacher_profiles"
    __table_args__ = (
        Index(None, "status", "submitted_at"),
        Index(None, "renamed_at"),
        TABLE_OPTIONS,
    )

    user_id: str = Field(foreign_key="users.id", max_length=ID_LENGTH, primary_key=True)
    status: TeacherStatus = Field(sa_type=create_enum_type(TeacherStatus))
    reject_reason: OptionalTextColumn = None
    submitted_at: TimestampColumn
    submission_count: int = 1
    decided_at: OptionalTimestampColumn = None
    # The user's name at approval, which staff compare with a withdrawal's account holder.
    approved_name: str | None = Field(default=None, max_length=NAME_MAX_LENGTH)
    # Set while the user's name differs from `approved_name` and waits for staff.
    renamed_at: OptionalTimestampColumn = None
    name_reject_reason: OptionalTextColumn = None

    bio: TextColumn
    years_teaching: int
    # Serialised `TeachingHistoryEntry` values, which are only read and written as a whole.
    teaching_history: list[JsonValue] = Field(default_factory=list, sa_type=JSON)
    languages: list[Language] = Field(sa_type=JSON)
    # Empty until the teacher chooses, and then a search for any group finds them.
    age_groups: list[AgeGroup] = Field(default_factory=list, sa_type=JSON)
    min_notice_hours: int = DEFAULT_NOTICE_HOURS
    lat: CoordinateColumn
    lng: CoordinateColumn
    radius_km: int
    accepts_qr: bool
    accepts_cash: bool

    rating_avg: Decimal = Field(default=Decimal(0), max_digits=3, decimal_places=2)
    rating_count: int = 0
    # The number of visible reviews with 1 to 5 stars, from which the two fields above derive.
    star_counts: list[int] = Field(default_factory=lambda: [0] * 5, sa_type=JSON)
    completed_lesson_count: int = 0

    @property
    def location(self) -> GeoPoint:
        return GeoPoint(lat=self.lat, lng=self.lng)


class TeacherSubject(Entity, table=True):
    __tablename__ = "teacher_subjects"
    __table_args__ = (UniqueConstraint("teacher_id", "subject"), TABLE_OPTIONS)

    teacher_id: str = Field(foreign_key="teacher_profiles.user_id", max_length=ID_LENGTH)
    subject: Subject = Field(sa_type=create_enum_type(Subject))
    price_per_hour_satang: SatangColumn


class PortfolioItem(Entity, table=True):
    __tablename__ = "portfolio_items"
    __table_args__ = (TABLE_OPTIONS,)

    teacher_id: str = Field(
        foreign_key="teacher_profiles.user_id", max_length=ID_LENGTH, index=True
    )
    kind: MediaKind = Field(sa_type=create_enum_type(MediaKind))
    file_key: str = Field(max_length=FILE_KEY_LENGTH)
    caption: str = Field(default="", max_length=CAPTION_MAX_LENGTH)
