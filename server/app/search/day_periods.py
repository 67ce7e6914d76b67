"""The parts of a day by which learners search."""

from collections.abc import Collection
from datetime import datetime, timedelta
from enum import StrEnum

from app.availability.windows import Window, generate_days
from app.bookings.scheduling.slot_rules import MIN_DURATION_MIN, ONE_MINUTE, StartRange
from app.clock import get_bangkok_date, get_bangkok_midnight

SEARCH_HORIZON = timedelta(days=14)
PERIOD_LENGTH_MIN = 6 * 60


class DayPeriod(StrEnum):
    MORNING = "morning"
    AFTERNOON = "afternoon"
    EVENING = "evening"


# A lesson belongs to the period in which it starts.
WINDOWS_BY_PERIOD = {
    DayPeriod.MORNING: Window(6 * 60, 12 * 60),
    DayPeriod.AFTERNOON: Window(12 * 60, 18 * 60),
    DayPeriod.EVENING: Window(18 * 60, 24 * 60),
}


def list_period_starts(window: Window) -> range:
    """Return the first minute of each period whose lessons can need `window`. 0 is the night."""
    first_start_min = window.start_min - window.start_min % PERIOD_LENGTH_MIN
    return range(first_start_min, window.end_min - MIN_DURATION_MIN + 1, PERIOD_LENGTH_MIN)


def list_start_ranges(
    weekdays: Collection[int], windows: list[Window], now: datetime
) -> list[StartRange]:
    """Return each of the ordered `windows` on each of `weekdays`, up to `SEARCH_HORIZON`."""
    horizon_end = now + SEARCH_HORIZON
    days = generate_days(get_bangkok_date(now), get_bangkok_date(horizon_end))
    midnights = [get_bangkok_midnight(day) for day in days if day.weekday() in weekdays]
    return [
        StartRange(
            midnight + window.start_min * ONE_MINUTE,
            min(midnight + window.end_min * ONE_MINUTE - timedelta.resolution, horizon_end),
        )
        for midnight in midnights
        for window in windows
    ]
