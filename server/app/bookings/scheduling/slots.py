"""Free slots of stored schedules. Every answer comes from `generate_free_slots`."""

from collections.abc import Collection
from datetime import datetime, timedelta

from app.bookings.scheduling.schedules import load_schedules
from app.bookings.scheduling.slot_rules import (
    BOOKING_HORIZON,
    MIN_DURATION_MIN,
    Schedule,
    StartRange,
    apply_notice,
    generate_free_slots,
)
from app.transaction import Transaction

# Nearly every teacher, even one on holiday, is free within this time. Their later lessons, which
# can fill a whole term, then need no loading.
NEAR_HORIZON = timedelta(weeks=3)


def list_free_slots(
    transaction: Transaction,
    teacher_id: str,
    start_range: StartRange,
    duration_min: int,
    ignored_booking_ids: Collection[str] = (),
) -> list[datetime]:
    """`ignored_booking_ids` are the bookings being moved: they cannot block themselves."""
    schedules = load_schedules(transaction, [teacher_id], start_range, ignored_booking_ids)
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


def find_first_slot(
    schedule: Schedule, start_ranges: list[StartRange], notice_hours: int, now: datetime
) -> datetime | None:
    for start_range in start_ranges:
        offered_range = apply_notice(start_range, notice_hours, now)
        for start_at in generate_free_slots(schedule, offered_range, MIN_DURATION_MIN, now):
            return start_at
    return None


def find_next_slots(
    transaction: Transaction,
    notice_hours_by_teacher: dict[str, int],
    start_ranges: list[StartRange],
) -> dict[str, datetime | None]:
    """Return each teacher's first free start for the shortest lesson in the ordered ranges."""
    overall_range = StartRange(start_ranges[0].first, start_ranges[-1].last)
    schedules = load_schedules(transaction, notice_hours_by_teacher, overall_range)
    now = transaction.now
    return {
        teacher_id: find_first_slot(schedules[teacher_id], start_ranges, notice_hours, now)
        for teacher_id, notice_hours in notice_hours_by_teacher.items()
    }


def find_earliest_slots(
    transaction: Transaction, notice_hours_by_teacher: dict[str, int]
) -> dict[str, datetime | None]:
    """Like `find_next_slots`, at any time that can be booked."""
    now = transaction.now
    near_range = StartRange(now, now + NEAR_HORIZON)
    slots = find_next_slots(transaction, notice_hours_by_teacher, [near_range])
    unavailable_teachers = {
        teacher_id: notice_hours
        for teacher_id, notice_hours in notice_hours_by_teacher.items()
        if slots[teacher_id] is None
    }
    if unavailable_teachers:
        far_range = StartRange(near_range.last, now + BOOKING_HORIZON)
        slots |= find_next_slots(transaction, unavailable_teachers, [far_range])
    return slots
