"""When in the week a teacher is free, by the rule and the horizon of the search filters."""

from datetime import datetime

from app.bookings.scheduling.slot_rules import ONE_MINUTE, StartRange, apply_notice
from app.bookings.scheduling.slots import list_free_slots
from app.clock import get_bangkok_date, get_bangkok_midnight
from app.search.day_periods import SEARCH_HORIZON, WINDOWS_BY_PERIOD, DayPeriod
from app.search.profile_schemas import TimetableCell
from app.teachers.models import TeacherProfile
from app.transaction import Transaction

LESSON_DURATION_MIN = 60


def load_timetable(transaction: Transaction, profile: TeacherProfile) -> list[TimetableCell]:
    now = transaction.now
    start_range = apply_notice(StartRange(now, now + SEARCH_HORIZON), profile.min_notice_hours, now)
    first_starts: dict[tuple[int, DayPeriod], datetime] = {}
    for start_at in list_free_slots(transaction, profile.user_id, start_range, LESSON_DURATION_MIN):
        day = get_bangkok_date(start_at)
        start_min = (start_at - get_bangkok_midnight(day)) // ONE_MINUTE
        for period, window in WINDOWS_BY_PERIOD.items():
            if window.start_min <= start_min < window.end_min:
                first_starts.setdefault((day.weekday(), period), start_at)
    return [
        TimetableCell(weekday=weekday, day_period=period, start_at=start_at)
        for (weekday, period), start_at in first_starts.items()
    ]
