from typing import Self

from pydantic import Field, model_validator

from app.availability.schemas import (
    MAX_EXCEPTION_COUNT,
    Availability,
    AvailabilityInput,
    DateException,
    OptionalWindow,
)
from app.availability.windows import generate_days
from app.bookings.models import CLOSING_REASON_MAX_LENGTH
from app.bookings.schemas import BookingListItem
from app.schemas import ApiModel, CalendarDate, EntityId

MAX_BOOKING_ID_COUNT = 1500


class LessonDecisions(ApiModel):
    """What happens to the lessons and requests that a change of hours covers."""

    cancel_booking_ids: list[EntityId] = Field(
        default=[],
        max_length=MAX_BOOKING_ID_COUNT,
        description="Cancelled or declined with a full refund, unless the status is final.",
    )
    keep_booking_ids: list[EntityId] | None = Field(
        default=None,
        max_length=MAX_BOOKING_ID_COUNT,
        description="When set, a covered lesson that is in neither list refuses the change.",
    )
    message: str = Field(default="", max_length=CLOSING_REASON_MAX_LENGTH)


class TimeOffPeriod(OptionalWindow):
    """Whole days, or the same hours on each of them."""

    from_date: CalendarDate
    to_date: CalendarDate = Field(description="Inclusive.")

    @model_validator(mode="after")
    def validate_dates(self) -> Self:
        if not 0 <= (self.to_date - self.from_date).days < MAX_EXCEPTION_COUNT:
            raise ValueError(
                f"fromDate={self.from_date} to toDate={self.to_date} "
                f"is not 1 to {MAX_EXCEPTION_COUNT} days"
            )
        return self

    def list_exceptions(self) -> list[DateException]:
        return [
            DateException(date=day, blocked=True, start_min=self.start_min, end_min=self.end_min)
            for day in generate_days(self.from_date, self.to_date)
        ]


class TimeOffInput(TimeOffPeriod, LessonDecisions):
    pass


class AvailabilityChange(AvailabilityInput, LessonDecisions):
    pass


class CoveredLessons(ApiModel):
    items: list[BookingListItem] = Field(description="Lessons and requests, by start.")


class TimeOffResult(ApiModel):
    availability: Availability
    kept_bookings: list[BookingListItem] = Field(description="Still booked in the time off.")
