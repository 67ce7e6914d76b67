"""The pure rule that decides at which instants a lesson can start."""

from bisect import bisect_right
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Annotated, NamedTuple

from pydantic import AfterValidator, Field

from app.availability.windows import GRID_STEP_MIN, WorkingHours, list_windows_starting_on
from app.clock import get_bangkok_date, get_bangkok_midnight
from app.schemas import Instant

MIN_DURATION_MIN = 60
MAX_DURATION_MIN = 240
BUFFER_MIN = 30
BOOKING_HORIZON = timedelta(days=90)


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


class OccupiedInterval(NamedTuple):
    """The half-open interval of a lesson and the buffer after it."""

    start_at: datetime
    end_at: datetime


@dataclass(frozen=True)
class Schedule:
    hours: WorkingHours
    # Sorted and disjoint, because every lesson passed this module's rule when it took its slot.
    occupied_intervals: list[OccupiedInterval]


def get_occupied_interval(start_at: datetime, duration_min: int) -> OccupiedInterval:
    return OccupiedInterval(start_at, start_at + timedelta(minutes=duration_min + BUFFER_MIN))


def has_conflict(schedule: Schedule, candidate: OccupiedInterval) -> bool:
    intervals = schedule.occupied_intervals
    next_index = bisect_right(intervals, candidate.start_at, key=lambda interval: interval.end_at)
    return next_index < len(intervals) and intervals[next_index].start_at < candidate.end_at


def generate_working_starts(
    hours: WorkingHours, start_range: StartRange, duration_min: int
) -> Iterator[datetime]:
    """Yield, in order, the starts in `start_range` of the lessons that fit inside one window."""
    day = get_bangkok_date(start_range.first)
    last_day = get_bangkok_date(start_range.last)
    while day <= last_day:
        for window in list_windows_starting_on(hours, day):
            midnight = get_bangkok_midnight(day)
            last_start_min = window.end_min - duration_min
            for start_min in range(window.start_min, last_start_min + 1, GRID_STEP_MIN):
                start_at = midnight + timedelta(minutes=start_min)
                if start_range.first <= start_at <= start_range.last:
                    yield start_at
        day += timedelta(days=1)


def generate_free_slots(
    schedule: Schedule, start_range: StartRange, duration_min: int, now: datetime
) -> Iterator[datetime]:
    """Lazily yield, in order, the starts in `start_range` that can be booked at `now`."""
    bookable_range = StartRange(start_range.first, min(start_range.last, now + BOOKING_HORIZON))
    for start_at in generate_working_starts(schedule.hours, bookable_range, duration_min):
        candidate = get_occupied_interval(start_at, duration_min)
        if start_at > now and not has_conflict(schedule, candidate):
            yield start_at
