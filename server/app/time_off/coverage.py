"""Which lessons a change of hours covers."""

from datetime import date, datetime, timedelta

from sqlmodel import col, select

from app.availability.windows import (
    Window,
    WorkingHours,
    generate_days,
    list_day_windows,
    split_by_day,
    subtract_windows,
)
from app.bookings.enums import OPEN_STATUSES, BookingStatus
from app.bookings.models import Booking
from app.bookings.scheduling.slot_rules import BOOKING_HORIZON, MAX_DURATION_MIN, ONE_MINUTE
from app.clock import get_bangkok_midnight
from app.transaction import Transaction

# A lesson that is being taught is finished or cancelled on its own.
COVERABLE_STATUSES = [status for status in OPEN_STATUSES if status != BookingStatus.TEACHING]

ClosedTime = dict[date, list[Window]]


def find_closed_time(old_hours: WorkingHours, new_hours: WorkingHours, today: date) -> ClosedTime:
    """Return the bookable time that stops being working hours, or becomes blocked."""
    closed_time = {}
    for day in generate_days(today, today + BOOKING_HORIZON):
        removed_windows = subtract_windows(
            list_day_windows(old_hours, day), list_day_windows(new_hours, day)
        )
        # A lesson that an earlier change kept lies outside the working hours already.
        blocked_windows = subtract_windows(
            new_hours.blocked_windows[day], old_hours.blocked_windows[day]
        )
        if removed_windows or blocked_windows:
            closed_time[day] = removed_windows + blocked_windows
    return closed_time


def is_covered(start_at: datetime, end_at: datetime, closed_time: ClosedTime) -> bool:
    return any(
        window.start_min < closed_window.end_min and closed_window.start_min < window.end_min
        for day, window in split_by_day(start_at, end_at)
        for closed_window in closed_time.get(day, [])
    )


def list_covered_lessons(
    transaction: Transaction, teacher_id: str, closed_time: ClosedTime
) -> list[Booking]:
    """Return the lessons and requests that overlap `closed_time`, by start."""
    if not closed_time:
        return []
    bookings = transaction.session.exec(
        select(Booking)
        .where(
            Booking.teacher_id == teacher_id,
            col(Booking.status).in_(COVERABLE_STATUSES),
            Booking.start_at
            > get_bangkok_midnight(min(closed_time)) - MAX_DURATION_MIN * ONE_MINUTE,
            Booking.start_at < get_bangkok_midnight(max(closed_time) + timedelta(days=1)),
        )
        .order_by(col(Booking.start_at), col(Booking.id))
    )
    return [
        booking
        for booking in bookings
        # One that has ended was probably taught, and only awaits its last steps.
        if booking.end_at > transaction.now
        and is_covered(booking.start_at, booking.end_at, closed_time)
    ]
