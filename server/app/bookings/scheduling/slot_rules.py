"""The pure rule that decides at which instants a lesson can start."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from typing import Annotated, NamedTuple

from pydantic import AfterValidator, Field

from app.availability.windows import (
    GRID_STEP_MIN,
    MINUTES_PER_DAY,
    WorkingHours,
    generate_days,
    list_windows_starting_on,
)
from app.clock import get_bangkok_date, get_bangkok_midnight
from app.schemas import Instant

MIN_DURATION_MIN = 60
MAX_DURATION_MIN = 240
BUFFER_MIN = 30
ONE_MINUTE = timedelta(minutes=1)
GRID_STEP_SECONDS = GRID_STEP_MIN * ONE_MINUTE.seconds
# Long enough for a 12-week term that is requested before the current one has ended.
BOOKING_HORIZON = timedelta(days=120)


def validate_grid_alignment(start_at: datetime) -> datetime:
    if start_at.minute % GRID_STEP_MIN or start_at.second or start_at.microsecond:
        raise ValueError(f"{start_at.isoformat()} is not on the {GRID_STEP_MIN}-minute grid")
    return start_at


LessonStart = Annotated[Instant, AfterValidator(validate_grid_alignment)]
LessonDuration = Annotated[
    int, Field(ge=MIN_DURATION_MIN, le=MAX_DURATION_MIN, multiple_of=GRID_STEP_MIN)
]


class StartRange(NamedTuple):
    """The lesson starts from `first` to `last`, inclusive."""

    first: datetime
    last: datetime


@dataclass(frozen=True)
class Schedule:
    hours: WorkingHours
    occupied_steps: set[int]


def apply_notice(start_range: StartRange, notice_hours: int, now: datetime) -> StartRange:
    """Return the part of `start_range` that a learner may ask for at `now`."""
    return StartRange(max(start_range.first, now + timedelta(hours=notice_hours)), start_range.last)


def list_occupied_steps(start_at: datetime, duration_min: int) -> range:
    """Return the grid steps, counted from the Unix epoch, that a lesson and its buffer cover."""
    first_step = int(start_at.timestamp()) // GRID_STEP_SECONDS
    return range(first_step, first_step + (duration_min + BUFFER_MIN) // GRID_STEP_MIN)


def generate_working_starts(
    hours: WorkingHours, day: date, duration_min: int
) -> Iterator[datetime]:
    """Yield, in order, the starts on `day` of the lessons that fit inside one window."""
    for window in list_windows_starting_on(hours, day):
        midnight = get_bangkok_midnight(day)
        last_start_min = min(window.end_min - duration_min, MINUTES_PER_DAY - GRID_STEP_MIN)
        for start_min in range(window.start_min, last_start_min + 1, GRID_STEP_MIN):
            yield midnight + start_min * ONE_MINUTE


def generate_free_slots(
    schedule: Schedule, start_range: StartRange, duration_min: int, now: datetime
) -> Iterator[datetime]:
    """Lazily yield, in order, the starts in `start_range` that can be booked at `now`."""
    first_start = max(start_range.first, now + timedelta.resolution)
    last_start = min(start_range.last, now + BOOKING_HORIZON)
    for day in generate_days(get_bangkok_date(first_start), get_bangkok_date(last_start)):
        for start_at in generate_working_starts(schedule.hours, day, duration_min):
            if not first_start <= start_at <= last_start:
                continue
            if schedule.occupied_steps.isdisjoint(list_occupied_steps(start_at, duration_min)):
                yield start_at
