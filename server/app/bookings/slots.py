"""Free slots of stored schedules. Every answer comes from `generate_free_slots`."""

from collections.abc import Collection
from datetime import datetime

from app.bookings.errors import SlotTakenError
from app.bookings.schedules import load_schedules
from app.bookings.slot_rules import (
    BOOKING_HORIZON,
    MIN_DURATION_MIN,
    StartRange,
    generate_free_slots,
)
from app.runtime import Transaction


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


def filter_free_starts(
    transaction: Transaction, teacher_id: str, start_times: list[datetime], duration_min: int
) -> list[datetime]:
    start_range = StartRange(min(start_times), max(start_times))
    schedule = load_schedules(transaction, [teacher_id], start_range)[teacher_id]
    free_starts: list[datetime] = []
    for start_at in start_times:
        single_start = StartRange(start_at, start_at)
        free_starts += generate_free_slots(schedule, single_start, duration_min, transaction.now)
    return free_starts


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
