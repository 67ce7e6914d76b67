"""The request bodies and query parameters of the booking routes."""

from typing import Self

from pydantic import Field, model_validator

from app.addresses.models import ADDRESS_MAX_LENGTH, ADDRESS_NAME_MAX_LENGTH
from app.bookings.enums import BookingStatus, BookingTab, Party, PaymentMethod
from app.bookings.models import CLOSING_REASON_MAX_LENGTH, REQUEST_MESSAGE_MAX_LENGTH
from app.bookings.scheduling.slot_rules import LessonDuration, LessonStart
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
    expected_due_satang: int | None = Field(
        default=None, ge=0, description="The quote's dueSatang."
    )
    learner_profile_ids: list[EntityId] = Field(default=[], max_length=MAX_LEARNER_COUNT)
    message: str = Field(default="", max_length=REQUEST_MESSAGE_MAX_LENGTH)

    @model_validator(mode="after")
    def validate_learner_profiles(self) -> Self:
        if len(set(self.learner_profile_ids)) < len(self.learner_profile_ids):
            raise ValueError("learnerProfileIds contains a duplicate")
        if self.learner_count < len(self.learner_profile_ids):
            raise ValueError("learnerCount is less than the number of learnerProfileIds")
        return self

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


class DeclineInput(ApiModel):
    reason: str = Field(default="", max_length=CLOSING_REASON_MAX_LENGTH)


class CancellationInput(DeclineInput):
    expected_refund_satang: int = Field(ge=0)
    block_time: bool = Field(default=False, description="Teacher only: nobody else can book it.")


class SeriesCancellationInput(CancellationInput):
    booking_ids: list[EntityId] | None = Field(
        default=None,
        min_length=1,
        max_length=MAX_WEEK_COUNT,
        description="Defaults to every lesson of the series that is yet to start.",
    )


class RescheduleChoice(ApiModel):
    new_start_at: LessonStart
    include_following: bool = Field(
        default=False, description="Also move the following lessons to that weekday and time."
    )


class ExpectedMoves(ApiModel):
    expected_booking_ids: list[EntityId] | None = Field(
        default=None,
        max_length=MAX_WEEK_COUNT,
        description="The lessons that the preview showed without an obstacle.",
    )


class RescheduleInput(RescheduleChoice, ExpectedMoves):
    pass
