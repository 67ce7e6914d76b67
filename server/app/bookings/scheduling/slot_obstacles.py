"""Why a start that `generate_free_slots` does not offer cannot be booked."""

from datetime import datetime, timedelta
from enum import StrEnum

from app.bookings import errors
from app.bookings.scheduling.schedules import load_schedules
from app.bookings.scheduling.slot_rules import (
    BOOKING_HORIZON,
    Schedule,
    StartRange,
    generate_working_starts,
    list_occupied_steps,
)
from app.clock import get_bangkok_date
from app.errors import ApiError
from app.teachers.errors import NoticeTooShortError
from app.transaction import Transaction


class SlotObstacle(StrEnum):
    """Each value is also the code of the error that refuses such a start."""

    PASSED = "slot_passed"
    TOO_FAR = "slot_too_far"
    NOTICE_TOO_SHORT = "notice_too_short"
    OUTSIDE_HOURS = "slot_outside_hours"
    TAKEN = "slot_taken"
    # Only for a later lesson of a move: it has a proposal of its own.
    RESCHEDULE_PENDING = "reschedule_pending"


ERROR_BY_OBSTACLE: dict[SlotObstacle, type[ApiError]] = {
    SlotObstacle.PASSED: errors.SlotPassedError,
    SlotObstacle.TOO_FAR: errors.SlotTooFarError,
    SlotObstacle.NOTICE_TOO_SHORT: NoticeTooShortError,
    SlotObstacle.OUTSIDE_HOURS: errors.SlotOutsideHoursError,
    SlotObstacle.TAKEN: errors.SlotTakenError,
    SlotObstacle.RESCHEDULE_PENDING: errors.ReschedulePendingError,
}


def find_obstacle(
    schedule: Schedule, start_at: datetime, duration_min: int, now: datetime, notice_hours: int = 0
) -> SlotObstacle | None:
    if start_at <= now:
        return SlotObstacle.PASSED
    if start_at > now + BOOKING_HORIZON:
        return SlotObstacle.TOO_FAR
    if start_at < now + timedelta(hours=notice_hours):
        return SlotObstacle.NOTICE_TOO_SHORT
    day = get_bangkok_date(start_at)
    if start_at not in generate_working_starts(schedule.hours, day, duration_min):
        return SlotObstacle.OUTSIDE_HOURS
    if not schedule.occupied_steps.isdisjoint(list_occupied_steps(start_at, duration_min)):
        return SlotObstacle.TAKEN
    return None


def load_obstacles(
    transaction: Transaction,
    teacher_id: str,
    start_times: list[datetime],
    duration_min: int,
    notice_hours: int = 0,
) -> dict[datetime, SlotObstacle | None]:
    """The result holds until the commit only if the caller has locked the teacher."""
    start_range = StartRange(min(start_times), max(start_times))
    schedule = load_schedules(transaction, [teacher_id], start_range)[teacher_id]
    return {
        start_at: find_obstacle(schedule, start_at, duration_min, transaction.now, notice_hours)
        for start_at in start_times
    }


def ensure_no_obstacle(start_at: datetime, obstacle: SlotObstacle | None) -> None:
    if obstacle is not None:
        raise ERROR_BY_OBSTACLE[obstacle](
            f"start_at={start_at.isoformat()} has obstacle={obstacle}"
        )
