"""Teachers' working hours."""

import calendar
from datetime import datetime, timedelta

from sqlmodel import col, select

from app.availability.schemas import DAYS_PER_WEEK, AvailabilityInput, DateException, WeeklyRule
from app.availability.service import replace_availability
from app.bookings.enums import BookingTab
from app.bookings.models import Booking, RescheduleRequest
from app.clock import get_bangkok_date, get_bangkok_midnight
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


def get_minute_of_day(instant: datetime) -> int:
    return (instant - get_bangkok_midnight(get_bangkok_date(instant))) // timedelta(minutes=1)


def build_extra_hours(start_at: datetime, duration_min: int) -> DateException:
    day = get_bangkok_date(start_at)
    start_min = get_minute_of_day(start_at)
    return DateException(
        date=day, blocked=False, start_min=start_min, end_min=start_min + duration_min
    )


def list_pending_times(context: SeedContext, teacher_id: str) -> list[tuple[datetime, int]]:
    """Return the start and `duration_min` of each unconfirmed lesson and proposal."""
    requests = select(Booking.start_at, Booking.duration_min).where(
        Booking.teacher_id == teacher_id,
        Booking.tab == BookingTab.UPCOMING,
        col(Booking.confirmed_at).is_(None),
    )
    proposals = select(RescheduleRequest.new_start_at, Booking.duration_min).where(
        Booking.teacher_id == teacher_id, Booking.pending_reschedule_id == RescheduleRequest.id
    )
    session = context.transaction.session
    return [*session.exec(requests), *session.exec(proposals)]


def is_within_rule(rule: WeeklyRule, start_at: datetime, duration_min: int) -> bool:
    if rule.weekday != get_bangkok_date(start_at).weekday():
        return False
    return rule.start_min <= get_minute_of_day(start_at) <= rule.end_min - duration_min


def set_unrestricted_availability(context: SeedContext, teacher_key: str) -> None:
    availability = AvailabilityInput(rules=load_schedule_rules("all_hours"), exceptions=[])
    replace_availability(context.transaction, context.users[teacher_key].id, availability)


def seed_availability(context: SeedContext) -> None:
    context.set_time(context.seed_time)
    for record in load_teacher_records():
        teacher_id = context.users[record.key].id
        rules = load_schedule_rules(record.schedule)
        # The weekday of a showcase booking depends on today, and acceptance checks the hours.
        exceptions = [
            build_extra_hours(start_at, duration_min)
            for start_at, duration_min in list_pending_times(context, teacher_id)
            if not any(is_within_rule(rule, start_at, duration_min) for rule in rules)
        ]
        if record.email == TEACHER_LOGIN:
            used_dates = {exception.date for exception in exceptions}
            samples = build_sample_exceptions(context)
            exceptions += [sample for sample in samples if sample.date not in used_dates]
        availability = AvailabilityInput(rules=rules, exceptions=exceptions)
        replace_availability(context.transaction, teacher_id, availability)
