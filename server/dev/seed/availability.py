"""Teachers' working hours."""

import calendar

from app.availability.schemas import DAYS_PER_WEEK, AvailabilityInput, DateException, WeeklyRule
from app.availability.service import replace_availability
from dev.data_files import Record, load_records
from dev.logins import TEACHER_LOGIN
from dev.seed.context import SeedContext
from dev.seed.teachers import load_teacher_records

EXTRA_HOURS_START_MIN = 9 * 60
EXTRA_HOURS_END_MIN = 12 * 60


class WindowRecord(Record):
    schedule: str
    weekdays: list[int]
    start_min: int
    end_min: int


def load_schedule_rules(schedule: str) -> list[WeeklyRule]:
    return [
        WeeklyRule(weekday=weekday, start_min=window.start_min, end_min=window.end_min)
        for window in load_records("schedules.json", WindowRecord)
        if window.schedule == schedule
        for weekday in window.weekdays
    ]


def build_sample_exceptions(context: SeedContext) -> list[DateException]:
    """Return extra hours on next week's Sunday, and a day off on the Monday after it."""
    sunday_offset = DAYS_PER_WEEK + calendar.SUNDAY - context.get_date(0).weekday()
    extra_hours = DateException(
        date=context.get_date(sunday_offset),
        blocked=False,
        start_min=EXTRA_HOURS_START_MIN,
        end_min=EXTRA_HOURS_END_MIN,
    )
    return [extra_hours, DateException(date=context.get_date(sunday_offset + 1), blocked=True)]


def open_all_hours(context: SeedContext, teacher_key: str) -> None:
    availability = AvailabilityInput(rules=load_schedule_rules("all_hours"), exceptions=[])
    replace_availability(context.transaction, context.users[teacher_key].id, availability)


def seed_availability(context: SeedContext) -> None:
    context.set_time(context.seed_time)
    for record in load_teacher_records():
        exceptions = build_sample_exceptions(context) if record.email == TEACHER_LOGIN else []
        availability = AvailabilityInput(
            rules=load_schedule_rules(record.schedule), exceptions=exceptions
        )
        replace_availability(context.transaction, context.users[record.key].id, availability)
