import datetime
from typing import Annotated, Self

from pydantic import Field, model_validator

from app.availability.windows import GRID_STEP_MIN, MINUTES_PER_DAY, Window
from app.schemas import ApiModel

DAYS_PER_WEEK = 7
MAX_RULE_COUNT = DAYS_PER_WEEK * MINUTES_PER_DAY // GRID_STEP_MIN
MAX_EXCEPTION_COUNT = 366

MinuteOfDay = Annotated[
    int,
    Field(
        ge=0,
        le=MINUTES_PER_DAY,
        multiple_of=GRID_STEP_MIN,
        description="Minutes after midnight in Bangkok.",
    ),
]


def ensure_start_before_end(start_min: int, end_min: int) -> None:
    if start_min >= end_min:
        raise ValueError(f"startMin={start_min} is not before endMin={end_min}")


class WeeklyRule(ApiModel):
    weekday: int = Field(ge=0, lt=DAYS_PER_WEEK, description="0 is Monday.")
    start_min: MinuteOfDay
    end_min: MinuteOfDay

    @model_validator(mode="after")
    def validate_window(self) -> Self:
        ensure_start_before_end(self.start_min, self.end_min)
        return self


class OptionalWindow(ApiModel):
    start_min: MinuteOfDay | None = None
    end_min: MinuteOfDay | None = None

    @model_validator(mode="after")
    def validate_window(self) -> Self:
        if self.start_min is None and self.end_min is None:
            return self
        if self.start_min is None or self.end_min is None:
            raise ValueError("startMin and endMin must be both set or both null")
        ensure_start_before_end(self.start_min, self.end_min)
        return self

    @property
    def window(self) -> Window:
        return Window(self.start_min or 0, self.end_min or MINUTES_PER_DAY)


class DateException(OptionalWindow):
    """Time added to or blocked on one date. Without minutes it covers the whole day."""

    date: datetime.date
    blocked: bool


class AvailabilityInput(ApiModel):
    rules: list[WeeklyRule] = Field(max_length=MAX_RULE_COUNT)
    exceptions: list[DateException] = Field(max_length=MAX_EXCEPTION_COUNT)


class Availability(ApiModel):
    rules: list[WeeklyRule] = Field(description="Merged, and ordered by weekday and start.")
    exceptions: list[DateException] = Field(description="From today on, ordered by date and start.")
