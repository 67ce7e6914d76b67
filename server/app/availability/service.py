from collections.abc import Iterable
from datetime import date, datetime

from sqlmodel import col, delete, select

from app.availability.errors import DateExceptionLimitError
from app.availability.models import AvailabilityException, AvailabilityRule
from app.availability.schemas import (
    DAYS_PER_WEEK,
    MAX_EXCEPTION_COUNT,
    Availability,
    AvailabilityInput,
    DateException,
    WeeklyRule,
)
from app.availability.windows import (
    Window,
    WorkingHours,
    merge_windows,
    split_by_day,
    subtract_windows,
)
from app.clock import get_bangkok_date
from app.transaction import Transaction
from app.users.service import lock_users


def merge_rules(rules: list[WeeklyRule]) -> list[WeeklyRule]:
    merged_rules = []
    for weekday in range(DAYS_PER_WEEK):
        day_rules = [rule for rule in rules if rule.weekday == weekday]
        windows = merge_windows(Window(rule.start_min, rule.end_min) for rule in day_rules)
        for start_min, end_min in windows:
            merged_rules.append(WeeklyRule(weekday=weekday, start_min=start_min, end_min=end_min))
    return merged_rules


def build_availability(
    rules: list[WeeklyRule], exceptions: list[DateException], today: date
) -> Availability:
    current_exceptions = [exception for exception in exceptions if exception.date >= today]
    current_exceptions.sort(key=lambda exception: (exception.date, exception.start_min or 0))
    return Availability(rules=merge_rules(rules), exceptions=current_exceptions)


def get_availability(transaction: Transaction, teacher_id: str) -> Availability:
    session = transaction.session
    rules = session.exec(select(AvailabilityRule).filter_by(teacher_id=teacher_id))
    today = get_bangkok_date(transaction.now)
    exceptions = session.exec(
        select(AvailabilityException)
        .filter_by(teacher_id=teacher_id)
        .where(AvailabilityException.date >= today)
    )
    return build_availability(
        [WeeklyRule.model_validate(rule) for rule in rules],
        [DateException.model_validate(exception) for exception in exceptions],
        today,
    )


def build_working_hours(
    rules: Iterable[WeeklyRule], exceptions: Iterable[DateException]
) -> WorkingHours:
    hours = WorkingHours()
    for rule in rules:
        hours.weekly_windows[rule.weekday].append(Window(rule.start_min, rule.end_min))
    for exception in exceptions:
        windows_by_date = hours.blocked_windows if exception.blocked else hours.added_windows
        windows_by_date[exception.date].append(exception.window)
    return hours


def load_working_hours(
    transaction: Transaction, teacher_id: str, first_day: date, last_day: date
) -> WorkingHours:
    session = transaction.session
    rules = session.exec(select(AvailabilityRule).filter_by(teacher_id=teacher_id))
    exceptions = session.exec(
        select(AvailabilityException)
        .filter_by(teacher_id=teacher_id)
        .where(col(AvailabilityException.date).between(first_day, last_day))
    )
    return build_working_hours(
        map(WeeklyRule.model_validate, rules), map(DateException.model_validate, exceptions)
    )


def block_time(
    transaction: Transaction, teacher_id: str, exceptions: list[DateException]
) -> Availability:
    """Add those of `exceptions` that are not blocked already. The caller has locked the teacher."""
    saved_availability = get_availability(transaction, teacher_id)
    blocked_windows = build_working_hours([], saved_availability.exceptions).blocked_windows
    all_exceptions = saved_availability.exceptions + [
        exception
        for exception in exceptions
        if subtract_windows([exception.window], blocked_windows[exception.date])
    ]
    if len(all_exceptions) > MAX_EXCEPTION_COUNT:
        raise DateExceptionLimitError(f"{len(all_exceptions)=} is above {MAX_EXCEPTION_COUNT=}")
    availability = AvailabilityInput(rules=saved_availability.rules, exceptions=all_exceptions)
    return replace_availability(transaction, teacher_id, availability)


def block_interval(
    transaction: Transaction, teacher_id: str, start_at: datetime, end_at: datetime
) -> None:
    exceptions = [
        DateException(date=day, blocked=True, start_min=start_min, end_min=end_min)
        for day, (start_min, end_min) in split_by_day(start_at, end_at)
    ]
    block_time(transaction, teacher_id, exceptions)


def replace_availability(
    transaction: Transaction, teacher_id: str, availability_input: AvailabilityInput
) -> Availability:
    """Replace every rule and exception. Bookings outside the new hours stay as they are."""
    today = get_bangkok_date(transaction.now)
    availability = build_availability(
        availability_input.rules, availability_input.exceptions, today
    )
    lock_users(transaction, teacher_id)
    session = transaction.session
    session.exec(delete(AvailabilityRule).filter_by(teacher_id=teacher_id))
    # Past time off stays, so that the week still shows it.
    is_past_time_off = col(AvailabilityException.blocked) & (
        col(AvailabilityException.date) < today
    )
    session.exec(
        delete(AvailabilityException).filter_by(teacher_id=teacher_id).where(~is_past_time_off)
    )
    for rule in availability.rules:
        session.add(AvailabilityRule(teacher_id=teacher_id, **dict(rule)))
    for exception in availability.exceptions:
        session.add(AvailabilityException(teacher_id=teacher_id, **dict(exception)))
    return availability
