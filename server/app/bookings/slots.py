"""Free slots of stored schedules. Every answer comes from `generate_free_slots`."""

from collections.abc import Collection
from datetime import datetime, timedelta

from sqlalchemy import bindparam
from sqlmodel import col, or_, select

from app.availability.service import load_working_hours
from app.bookings.errors import SlotTakenError
from app.bookings.models import SLOT_HOLDING_STATUSES, Booking
from app.bookings.slot_rules import (
    BOOKING_HORIZON,
    BUFFER_MIN,
    MAX_DURATION_MIN,
    MIN_DURATION_MIN,
    Schedule,
    StartRange,
    generate_free_slots,
    list_occupied_steps,
)
from app.clock import get_bangkok_date
from app.runtime import Transaction

MAX_OCCUPIED_DURATION = timedelta(minutes=MAX_DURATION_MIN + BUFFER_MIN)

LESSONS_STATEMENT = select(Booking.teacher_id, Booking.start_at, Booking.duration_min).where(
    col(Booking.teacher_id).in_(bindparam("teacher_ids")),
    col(Booking.status).in_(SLOT_HOLDING_STATUSES),
    col(Booking.start_at).between(bindparam("earliest"), bindparam("latest")),
    # A payment deadline releases the slot before the periodic job changes the status.
    or_(col(Booking.expires_at).is_(None), col(Booking.expires_at) > bindparam("now")),
    col(Booking.id).is_distinct_from(bindparam("ignored_booking_id")),
)


def load_schedules(
    transaction: Transaction,
    teacher_ids: Collection[str],
    start_range: StartRange,
    ignored_booking_id: str | None = None,
) -> dict[str, Schedule]:
    """Return the part of each teacher's schedule that can affect a start in `start_range`."""
    earliest = start_range.first - MAX_OCCUPIED_DURATION
    latest = start_range.last + MAX_OCCUPIED_DURATION
    hours_by_teacher = load_working_hours(
        transaction, teacher_ids, get_bangkok_date(start_range.first), get_bangkok_date(latest)
    )
    schedules = {
        teacher_id: Schedule(hours, occupied_steps=set())
        for teacher_id, hours in hours_by_teacher.items()
    }

    parameters = {
        "teacher_ids": list(teacher_ids),
        "earliest": earliest,
        "latest": latest,
        "now": transaction.now,
        "ignored_booking_id": ignored_booking_id,
    }
    lessons = transaction.session.exec(LESSONS_STATEMENT, params=parameters)
    for teacher_id, start_at, duration_min in lessons:
        schedules[teacher_id].occupied_steps.update(list_occupied_steps(start_at, duration_min))
    return schedules


def list_free_slots(
    transaction: Transaction,
    teacher_id: str,
    start_range: StartRange,
    duration_min: int,
    ignored_booking_id: str | None = None,
) -> list[datetime]:
    """`ignored_booking_id` is the booking being moved: it cannot block itself."""
    schedules = load_schedules(transaction, [teacher_id], start_range, ignored_booking_id)
    schedule = schedules[teacher_id]
    return list(generate_free_slots(schedule, start_range, duration_min, transaction.now))


def ensure_slot_free(
    transaction: Transaction,
    teacher_id: str,
    start_at: datetime,
    duration_min: int,
    ignored_booking_id: str | None = None,
) -> None:
    """The result holds until the commit only if the caller has locked the teacher."""
    start_range = StartRange(start_at, start_at)
    if not list_free_slots(transaction, teacher_id, start_range, duration_min, ignored_booking_id):
        raise SlotTakenError(
            f"start_at={start_at.isoformat()} is not free for {duration_min=} and {teacher_id=}"
        )


def find_next_slots(
    transaction: Transaction, teacher_ids: Collection[str]
) -> dict[str, datetime | None]:
    """Return each teacher's first free start for the shortest lesson, or None without one."""
    now = transaction.now
    start_range = StartRange(now, now + BOOKING_HORIZON)
    return {
        teacher_id: next(generate_free_slots(schedule, start_range, MIN_DURATION_MIN, now), None)
        for teacher_id, schedule in load_schedules(transaction, teacher_ids, start_range).items()
    }
