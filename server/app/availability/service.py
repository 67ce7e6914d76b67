from collections.abc import Collection
from datetime import date

import sqlalchemy
from sqlalchemy import Executable, bindparam, null, union_all
from sqlmodel import col, delete, select

from app.availability.models import AvailabilityException, AvailabilityRule
from app.availability.schemas import (
    DAYS_PER_WEEK,
    Availability,
    AvailabilityInput,
    DateException,
    WeeklyRule,
)
from app.availability.windows import WHOLE_DAY, Window, WorkingHours, merge_windows
from app.clock import get_bangkok_date
from app.runtime import Transaction
from app.users.service import lock_users

RULES_STATEMENT = sqlalchemy.select(
    col(AvailabilityRule.teacher_id),
    col(AvailabilityRule.start_min),
    col(AvailabilityRule.end_min),
    col(AvailabilityRule.weekday),
    null().label("date"),
    null().label("blocked"),
).where(col(AvailabilityRule.teacher_id).in_(bindparam("teacher_ids")))

EXCEPTIONS_STATEMENT = sqlalchemy.select(
    col(AvailabilityException.teacher_id),
    col(AvailabilityException.start_min),
    col(AvailabilityException.end_min),
    null().label("weekday"),
    col(AvailabilityException.date),
    col(AvailabilityException.blocked),
).where(
    col(AvailabilityException.teacher_id).in_(bindparam("teacher_ids")),
    col(AvailabilityException.date).between(bindparam("first_day"), bindparam("last_day")),
)

WORKING_HOURS_STATEMENT: Executable = union_all(RULES_STATEMENT, EXCEPTIONS_STATEMENT)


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
    exceptions = session.exec(select(AvailabilityException).filter_by(teacher_id=teacher_id))
    return build_availability(
        [WeeklyRule.model_validate(rule) for rule in rules],
        [DateException.model_validate(exception) for exception in exceptions],
        today=get_bangkok_date(transaction.now),
    )


def replace_availability(
    transaction: Transaction, teacher_id: str, availability_input: AvailabilityInput
) -> Availability:
    """Replace every rule and exception. Bookings outside the new hours stay as they are."""
    availability = build_availability(
        availability_input.rules,
        availability_input.exceptions,
        today=get_bangkok_date(transaction.now),
    )
    lock_users(transaction, teacher_id)
    session = transaction.session
    session.exec(delete(AvailabilityRule).filter_by(teacher_id=teacher_id))
    session.exec(delete(AvailabilityException).filter_by(teacher_id=teacher_id))
    for rule in availability.rules:
        session.add(AvailabilityRule(teacher_id=teacher_id, **dict(rule)))
    for exception in availability.exceptions:
        session.add(AvailabilityException(teacher_id=teacher_id, **dict(exception)))
    return availability


def load_working_hours(
    transaction: Transaction, teacher_ids: Collection[str], first_day: date, last_day: date
) -> dict[str, WorkingHours]:
    """Return each teacher's hours, with the exceptions from `first_day` to `last_day` inclusive."""
    hours_by_teacher = {teacher_id: WorkingHours() for teacher_id in teacher_ids}
    parameters = {"teacher_ids": list(teacher_ids), "first_day": first_day, "last_day": last_day}
    rows = transaction.session.execute(WORKING_HOURS_STATEMENT, parameters)
    for teacher_id, start_min, end_min, weekday, day, is_blocked in rows:
        hours = hours_by_teacher[teacher_id]
        window = WHOLE_DAY if start_min is None else Window(start_min, end_min)
        if weekday is not None:
            hours.weekly[weekday].append(window)
        elif is_blocked:
            hours.blocked[day].append(window)
        else:
            hours.added[day].append(window)
    return hours_by_teacher
