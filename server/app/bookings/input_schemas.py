"""The request bodies and query parameters of the booking routes."""

from typing import Self

from pydantic import Field, model_validator

from app.addresses.models import ADDRESS_MAX_LENGTH, ADDRESS_NAME_MAX_LENGTH
from app.bookings.models import BookingStatus, BookingTab, Party, PaymentMethod
from app.bookings.slot_rules import LessonDuration, LessonStart
from app.geo import GeoPoint, Latitude, Longitude
from app.languages import Language
from app.pagination import CursorQuery
from app.schemas import ApiModel, EntityId

MAX_LEARNER_COUNT = 10
MAX_WEEK_COUNT = 12


class QuoteInput(ApiModel):
    teacher_id: EntityId
    subject_id: EntityId
    duration_min: LessonDuration
    learner_count: int = Field(ge=1, le=MAX_LEARNER_COUNT)
    apply_wallet_credit: bool = False
    start_at: LessonStart | None = None
    week_count: int = Field(
        default=1, ge=1, le=MAX_WEEK_COUNT, description="More than 1 makes a weekly series."
    )
    skipped_start_times: list[LessonStart] = Field(
        default=[],
        max_length=MAX_WEEK_COUNT,
        description="Later dates of the series to leave out even if they are free.",
    )

    @model_validator(mode="after")
    def validate_first_date_included(self) -> Self:
        if self.start_at in self.skipped_start_times:
            raise ValueError("skippedStartTimes contains startAt")
        return self


class BookingInput(QuoteInput):
    start_at: LessonStart
    language: Language
    media_allowed: bool
    address: str = Field(min_length=1, max_length=ADDRESS_MAX_LENGTH)
    address_label: str | None = Field(default=None, max_length=ADDRESS_NAME_MAX_LENGTH)
    lat: Latitude
    lng: Longitude
    payment_method: PaymentMethod
    expected_total_satang: int = Field(ge=0, description="The quote's totalSatang.")

    @property
    def location(self) -> GeoPoint:
        return GeoPoint(lat=self.lat, lng=self.lng)


class BookingListQuery(ApiModel):
    role: Party | None = Field(default=None, description="Defaults to the account's role.")
    tab: BookingTab | None = Field(default=None, description="Omit it for every booking.")
    other_user_id: EntityId | None = None
    cursor: CursorQuery = None


class AdvanceInput(ApiModel):
    target_status: BookingStatus


class CancellationInput(ApiModel):
    expected_refund_satang: int = Field(ge=0)


class RescheduleInput(ApiModel):
    new_start_at: LessonStart
