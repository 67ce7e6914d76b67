import datetime
from typing import Annotated, Self

from pydantic import Field, model_validator

from app.availability.schemas import DAYS_PER_WEEK
from app.availability.windows import WHOLE_DAY, Window
from app.bookings.scheduling.slot_rules import LessonDuration
from app.geo import GeoPoint, Latitude, Longitude
from app.languages import Language
from app.pagination import CursorQuery
from app.reviews.schemas import MAX_STARS
from app.schemas import SUPPORTED_YEARS, ApiModel, EntityId
from app.search.day_periods import WINDOWS_BY_PERIOD, DayPeriod
from app.teachers.models import AgeGroup, Subject
from app.users.models import NAME_MAX_LENGTH
from app.users.schemas import UserSummary

DEFAULT_SEARCH_RADIUS_KM = 10
MAX_SEARCH_RADIUS_KM = 50
MAX_PRICE_BOUND_SATANG = 1_000_000_000
MAX_CALENDAR_DAY_COUNT = 366

PriceBound = Annotated[int, Field(ge=0, le=MAX_PRICE_BOUND_SATANG)]
Weekday = Annotated[int, Field(ge=0, lt=DAYS_PER_WEEK)]


class TeacherSearchQuery(GeoPoint):
    radius_km: float = Field(default=DEFAULT_SEARCH_RADIUS_KM, ge=1, le=MAX_SEARCH_RADIUS_KM)
    subject: Subject | None = None
    min_price_satang: PriceBound = 0
    max_price_satang: PriceBound = MAX_PRICE_BOUND_SATANG
    min_rating: float = Field(
        default=0, ge=0, le=MAX_STARS, description="Applies to the rating rounded to one decimal."
    )
    language: list[Language] = Field(
        default=[], max_length=len(Language), description="The teacher teaches in any of them."
    )
    age_group: AgeGroup | None = None
    weekdays: list[Weekday] = Field(
        default=[],
        max_length=DAYS_PER_WEEK,
        description="An hour is free on any of them within 14 days. 0 is Monday.",
    )
    day_periods: list[DayPeriod] = Field(
        default=[],
        max_length=len(DayPeriod),
        description="A free hour starts in any of them within 14 days: 6-12, 12-18 or 18-24.",
    )
    query: str = Field(
        default="", max_length=NAME_MAX_LENGTH, description="Parts of a name, in any order."
    )
    cursor: CursorQuery = None

    @property
    def has_time_filter(self) -> bool:
        return bool(self.weekdays or self.day_periods)

    @property
    def matching_weekdays(self) -> list[int]:
        return self.weekdays or list(range(DAYS_PER_WEEK))

    @property
    def windows(self) -> list[Window]:
        return sorted(WINDOWS_BY_PERIOD[period] for period in self.day_periods) or [WHOLE_DAY]

    @model_validator(mode="after")
    def validate_price_order(self) -> Self:
        if self.min_price_satang > self.max_price_satang:
            raise ValueError(
                f"minPriceSatang={self.min_price_satang} is above "
                f"maxPriceSatang={self.max_price_satang}"
            )
        return self


class OriginQuery(ApiModel):
    """The caller's position, if they have one, from which distances are measured."""

    lat: Latitude | None = None
    lng: Longitude | None = None

    @model_validator(mode="after")
    def validate_coordinate_pair(self) -> Self:
        if (self.lat is None) != (self.lng is None):
            raise ValueError("lat and lng must be both set or both omitted")
        return self

    @property
    def origin(self) -> GeoPoint | None:
        if self.lat is None or self.lng is None:
            return None
        return GeoPoint(lat=self.lat, lng=self.lng)


class FavouritesQuery(OriginQuery):
    cursor: CursorQuery = None


class SlotCalendarQuery(ApiModel):
    from_date: datetime.date
    to_date: datetime.date = Field(description="Inclusive.")
    duration_min: LessonDuration
    booking_id: EntityId | None = Field(
        default=None, description="The caller's booking that is being rescheduled."
    )
    include_following: bool = Field(
        default=False, description="The following lessons of its series move with it."
    )

    @model_validator(mode="after")
    def validate_date_range(self) -> Self:
        day_count = (self.to_date - self.from_date).days + 1
        if not 1 <= day_count <= MAX_CALENDAR_DAY_COUNT:
            raise ValueError(f"{day_count=} is not between 1 and {MAX_CALENDAR_DAY_COUNT=}")
        if self.from_date.year not in SUPPORTED_YEARS:
            raise ValueError(f"fromDate={self.from_date} is outside {SUPPORTED_YEARS=}")
        return self


class OfferedSubject(ApiModel):
    id: str
    subject: Subject
    price_per_hour_satang: int


class TeacherListItem(UserSummary):
    subjects: list[OfferedSubject]
    price_per_hour_satang: int = Field(
        description="The lowest price among the subjects that match the search."
    )
    rating_avg: float = Field(description="0 while ratingCount is 0.")
    rating_count: int
    years_teaching: int
    languages: list[Language]
    age_groups: list[AgeGroup] = Field(description="Empty if the teacher has not chosen.")
    location: GeoPoint
    radius_km: int = Field(description="How far from location the teacher travels.")
    distance_km: float | None = Field(
        default=None, description="Null if the request has no lat and lng."
    )
    is_within_travel_radius: bool | None = Field(
        default=None, description="Null if distanceKm is null."
    )
    is_id_checked: bool = Field(description="False while a changed name waits for staff.")
    is_favourite: bool
    next_slot_at: datetime.datetime | None = Field(
        description="The first free start for one hour that matches the search; null without one."
    )


class SlotDay(ApiModel):
    date: datetime.date
    start_times: list[datetime.datetime]


class SlotCalendar(ApiModel):
    days: list[SlotDay] = Field(
        description="Every requested Bangkok date, also those with no slot."
    )
