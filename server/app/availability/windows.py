"""Arithmetic on the windows of time in which a teacher works."""

from collections import defaultdict
from collections.abc import Iterable, Iterator
from dataclasses import dataclass, field
from datetime import date, datetime, timedelta
from typing import NamedTuple

from app.clock import get_bangkok_date, get_bangkok_midnight

GRID_STEP_MIN = 30
MINUTES_PER_DAY = 24 * 60


class Window(NamedTuple):
    """The half-open interval `[start_min, end_min)`, in minutes after a Bangkok midnight."""

    start_min: int
    end_min: int


WHOLE_DAY = Window(0, MINUTES_PER_DAY)


@dataclass
class WorkingHours:
    """A teacher's rules by weekday, and exceptions by date."""

    weekly_windows: dict[int, list[Window]] = field(default_factory=lambda: defaultdict(list))
    added_windows: dict[date, list[Window]] = field(default_factory=lambda: defaultdict(list))
    blocked_windows: dict[date, list[Window]] = field(default_factory=lambda: defaultdict(list))


def generate_days(first_day: date, last_day: date) -> Iterator[date]:
    """Yield the dates from `first_day` to `last_day`, inclusive."""
    for ordinal in range(first_day.toordinal(), last_day.toordinal() + 1):
        yield date.fromordinal(ordinal)


def split_by_day(start_at: datetime, end_at: datetime) -> Iterator[tuple[date, Window]]:
    """Yield each Bangkok date that the interval touches, with its part of the interval."""
    minute = timedelta(minutes=1)
    for day in generate_days(get_bangkok_date(start_at), get_bangkok_date(end_at - minute)):
        midnight = get_bangkok_midnight(day)
        start_min, end_min = (start_at - midnight) // minute, (end_at - midnight) // minute
        yield day, Window(max(start_min, 0), min(end_min, MINUTES_PER_DAY))


def merge_windows(windows: Iterable[Window]) -> list[Window]:
    """Return `windows` in order, with the overlapping and adjacent ones joined."""
    merged_windows: list[Window] = []
    for window in sorted(windows):
        if merged_windows and window.start_min <= merged_windows[-1].end_min:
            merged_windows[-1] = Window(
                merged_windows[-1].start_min, max(merged_windows[-1].end_min, window.end_min)
            )
        else:
            merged_windows.append(window)
    return merged_windows


def subtract_window(windows: Iterable[Window], removed: Window) -> list[Window]:
    parts = []
    for window in windows:
        parts.append(Window(window.start_min, min(window.end_min, removed.start_min)))
        parts.append(Window(max(window.start_min, removed.end_min), window.end_min))
    return [part for part in parts if part.start_min < part.end_min]


def subtract_windows(windows: list[Window], removed_windows: Iterable[Window]) -> list[Window]:
    for removed in removed_windows:
        windows = subtract_window(windows, removed)
    return windows


def list_day_windows(hours: WorkingHours, day: date) -> list[Window]:
    windows = merge_windows(
        hours.weekly_windows.get(day.weekday(), []) + hours.added_windows.get(day, [])
    )
    return subtract_windows(windows, hours.blocked_windows.get(day, []))


def list_windows_starting_on(hours: WorkingHours, day: date) -> list[Window]:
    """Return the windows of `day`, the last extended past midnight if the next day adjoins it."""
    windows = list_day_windows(hours, day)
    if not windows or windows[-1].end_min < MINUTES_PER_DAY:
        return windows
    next_day_windows = list_day_windows(hours, day + timedelta(days=1))
    if next_day_windows and next_day_windows[0].start_min == 0:
        windows[-1] = Window(windows[-1].start_min, MINUTES_PER_DAY + next_day_windows[0].end_min)
    return windows
