"""The injected clock, and the Bangkok calendar that defines "today"."""

from datetime import UTC, date, datetime, time, timedelta, timezone
from typing import Protocol

# Thailand has no daylight saving time, so a fixed offset is exact.
BANGKOK_TIMEZONE = timezone(timedelta(hours=7))


class Clock(Protocol):
    def get_time(self) -> datetime: ...


class SystemClock:
    def get_time(self) -> datetime:
        return datetime.now(UTC)


def get_bangkok_date(instant: datetime) -> date:
    return instant.astimezone(BANGKOK_TIMEZONE).date()


def get_bangkok_midnight(day: date) -> datetime:
    """Return the UTC instant at which `day` starts in Bangkok."""
    return datetime.combine(day, time.min, BANGKOK_TIMEZONE).astimezone(UTC)
