from typing import Annotated, Self

from pydantic import Field, field_validator, model_validator

from app.geo import GeoPoint
from app.languages import Language
from app.media.schemas import FileKey, MediaView
from app.schemas import ApiModel
from app.teachers.models import CAPTION_MAX_LENGTH, DEFAULT_NOTICE_HOURS, AgeGroup, Subject

BIO_MAX_LENGTH = 2000
MAX_YEARS_TEACHING = 80
MAX_TRAVEL_RADIUS_KM = 50
MAX_NOTICE_HOURS = 48
MIN_PRICE_PER_HOUR_SATANG = 5_000
MAX_PRICE_PER_HOUR_SATANG = 2_000_000
MAX_HISTORY_ENTRIES = 20
HISTORY_TEXT_MAX_LENGTH = 120
MIN_HISTORY_YEAR = 1940
# Low enough to refuse a Buddhist year.
MAX_HISTORY_YEAR = 2100

HistoryYear = Annotated[
    int, Field(ge=MIN_HISTORY_YEAR, le=MAX_HISTORY_YEAR, description="A Gregorian year.")
]
Caption = Annotated[str, Field(max_length=CAPTION_MAX_LENGTH)]


class TeachingHistoryEntry(ApiModel):
    title: str = Field(min_length=1, max_length=HISTORY_TEXT_MAX_LENGTH)
    organization: str = Field(max_length=HISTORY_TEXT_MAX_LENGTH, description="May be empty.")
    start_year: HistoryYear
    end_year: HistoryYear | None = Field(description="Null for a current position.")

    @model_validator(mode="after")
    def validate_year_order(self) -> Self:
        if self.end_year is not None and self.end_year < self.start_year:
            raise ValueError(f"endYear={self.end_year} is before startYear={self.start_year}")
        return self


class SubjectPrice(ApiModel):
    subject: Subject
    price_per_hour_satang: int = Field(ge=MIN_PRICE_PER_HOUR_SATANG, le=MAX_PRICE_PER_HOUR_SATANG)


class TeacherProfileInput(ApiModel):
    """The fields that the application and the profile editor share."""

    bio: str = Field(min_length=1, max_length=BIO_MAX_LENGTH)
    years_teaching: int = Field(ge=0, le=MAX_YEARS_TEACHING)
    teaching_history: list[TeachingHistoryEntry] = Field(
        default_factory=list,
        max_length=MAX_HISTORY_ENTRIES,
        description="If omitted, the saved entries are kept.",
    )
    languages: list[Language] = Field(min_length=1, max_length=len(Language))
    age_groups: list[AgeGroup] = Field(
        default_factory=list,
        max_length=len(AgeGroup),
        description="Empty matches every group. If omitted, the saved groups are kept.",
    )
    min_notice_hours: int = Field(
        default=DEFAULT_NOTICE_HOURS,
        ge=0,
        le=MAX_NOTICE_HOURS,
        description="How far ahead a learner must ask. If omitted, the saved notice is kept.",
    )
    location: GeoPoint
    radius_km: int = Field(ge=1, le=MAX_TRAVEL_RADIUS_KM)
    accepts_qr: bool
    accepts_cash: bool
    subjects: list[SubjectPrice] = Field(min_length=1, max_length=len(Subject))

    @field_validator("languages")
    @classmethod
    def deduplicate_languages(cls, languages: list[Language]) -> list[Language]:
        return list(dict.fromkeys(languages))

    @field_validator("age_groups")
    @classmethod
    def sort_age_groups(cls, age_groups: list[AgeGroup]) -> list[AgeGroup]:
        return [age_group for age_group in AgeGroup if age_group in age_groups]

    @field_validator("subjects")
    @classmethod
    def validate_unique_subjects(cls, subjects: list[SubjectPrice]) -> list[SubjectPrice]:
        if len({entry.subject for entry in subjects}) < len(subjects):
            raise ValueError("a subject occurs more than once")
        return subjects

    @model_validator(mode="after")
    def validate_payment_methods(self) -> Self:
        if not (self.accepts_qr or self.accepts_cash):
            raise ValueError("acceptsQr and acceptsCash are both false")
        return self


class TeacherProfileFields(TeacherProfileInput):
    bio: str = Field(description="Empty after staff have removed it.")


class PortfolioItemInput(ApiModel):
    file_key: FileKey
    caption: Caption = ""


class PortfolioCaptionInput(ApiModel):
    caption: Caption


class PortfolioItemView(ApiModel):
    id: str
    caption: str
    media: MediaView


class OwnTeacherProfile(TeacherProfileFields):
    portfolio: list[PortfolioItemView]
