"""Loads the working hours and the lessons of several teachers in one statement."""

from collections.abc import Collection
from datetime import UTC, date, datetime, timedelta

from sqlalchemy import Row, bindparam, select
from sqlmodel import col, or_

from app.availability.models import AvailabilityException, AvailabilityRule
from app.availability.windows import WHOLE_DAY, Window, WorkingHours
from app.bookings.enums import SLOT_HOLDING_STATUSES, BookingTab
from app.bookings.models import Booking, BookingRequest
from app.bookings.scheduling.slot_rules import (
    BUFFER_MIN,
    MAX_DURATION_MIN,
    Schedule,
    StartRange,
    list_occupied_steps,
)
from app.clock import get_bangkok_date
from app.subqueries import select_child_rows
from app.transaction import Transaction
from app.users.models import User

MAX_OCCUPIED_DURATION = timedelta(minutes=MAX_DURATION_MIN + BUFFER_MIN)

WEEKLY_RULES_SUBQUERY = select_child_rows(
    [col(AvailabilityRule.weekday), col(AvailabilityRule.start_min), col(AvailabilityRule.end_min)],
    col(AvailabilityRule.teacher_id) == User.id,
)
EXCEPTIONS_SUBQUERY = select_child_rows(
    [
        col(AvailabilityException.date),
        col(AvailabilityException.blocked),
        col(AvailabilityException.start_min),
        col(AvailabilityException.end_min),
    ],
    col(AvailabilityException.teacher_id) == User.id,
    col(AvailabilityException.date).between(bindparam("first_day"), bindparam("last_day")),
)
PAYMENT_DEADLINE_SUBQUERY = (
    select(col(BookingRequest.expires_at)).filter_by(id=Booking.request_id).scalar_subquery()
)
LESSONS_SUBQUERY = select_child_rows(
    [col(Booking.start_at), col(Booking.duration_min)],
    col(Booking.teacher_id) == User.id,
    # A correlated subquery uses an index for equalities only; this one skips the past lessons.
    col(Booking.tab) == BookingTab.UPCOMING,
    col(Booking.status).in_(SLOT_HOLDING_STATUSES),
    col(Booking.start_at).between(bindparam("min_start_at"), bindparam("max_start_at")),
    # A payment deadline releases the slot before the periodic job changes the status.
    or_(col(Booking.confirmed_at).is_not(None), bindparam("now") < PAYMENT_DEADLINE_SUBQUERY),
    col(Booking.id).not_in(bindparam("ignored_booking_ids")),
)
SCHEDULES_STATEMENT = select(
    col(User.id),
    WEEKLY_RULES_SUBQUERY.label("rules"),
    EXCEPTIONS_SUBQUERY.label("exceptions"),
    LESSONS_SUBQUERY.label("lessons"),
).where(col(User.id).in_(bindparam("teacher_ids")))


def build_schedule(row: Row[tuple[object, ...]]) -> Schedule:
    hours = WorkingHours()
    for weekday, start_min, end_min in row.rules:
        hours.weekly_windows[weekday].append(Window(start_min, end_min))
    for date_text, is_blocked, start_min, end_min in row.exceptions:
        window = WHOLE_DAY if start_min is None else Window(start_min, end_min)
        windows_by_date = hours.blocked_windows if is_blocked else hours.added_windows
        windows_by_date[date.fromisoformat(date_text)].append(window)

    occupied_steps: set[int] = set()
    for start_text, duration_min in row.lessons:
        start_at = datetime.fromisoformat(start_text).replace(tzinfo=UTC)
        occupied_steps.update(list_occupied_steps(start_at, duration_min))
    return Schedule(hours, occupied_steps)


def load_schedules(
    transaction: Transaction,
    teacher_ids: Collection[str],
    start_range: StartRange,
    ignored_booking_ids: Collection[str] = (),
) -> dict[str, Schedule]:
    """Return the part of each teacher's schedule that can affect a start in `start_range`."""
    min_start_at = start_range.first - MAX_OCCUPIED_DURATION
    max_start_at = start_range.last + MAX_OCCUPIED_DURATION
    parameters = {
        "teacher_ids": list(teacher_ids),
        "first_day": get_bangkok_date(start_range.first),
        "last_day": get_bangkok_date(max_start_at),
        "min_start_at": min_start_at,
        "max_start_at": max_start_at,
        "now": transaction.now,
        "ignored_booking_ids": list(ignored_booking_ids),
    }
    rows = transaction.session.execute(SCHEDULES_STATEMENT, parameters)
    return {row.id: build_schedule(row) for row in rows}
