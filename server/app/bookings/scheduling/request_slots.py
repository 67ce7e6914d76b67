"""Checks the times of a request that holds no slot: an unanswered or an overdue one."""

from app.bookings.models import Booking, BookingRequest
from app.bookings.rules import is_payment_overdue
from app.bookings.scheduling.slot_obstacles import ensure_no_obstacle, load_obstacles
from app.bookings.scheduling.slots import filter_free_starts
from app.transaction import Transaction


def split_by_availability(
    transaction: Transaction, request: BookingRequest
) -> tuple[list[Booking], list[Booking]]:
    """Return the pending lessons whose time is free, and those whose time is taken."""
    lessons = request.pending_lessons
    start_times = [lesson.start_at for lesson in lessons]
    duration_min = request.first_lesson.duration_min
    free_starts = filter_free_starts(transaction, request.teacher_id, start_times, duration_min)
    return (
        [lesson for lesson in lessons if lesson.start_at in free_starts],
        [lesson for lesson in lessons if lesson.start_at not in free_starts],
    )


def is_time_taken(transaction: Transaction, booking: Booking) -> bool:
    """Whether the lesson was dropped because its time was taken, or a payment now would drop it."""
    if not is_payment_overdue(booking):
        return booking.is_slot_lost
    return not filter_free_starts(
        transaction, booking.teacher_id, [booking.start_at], booking.duration_min
    )


def drop_taken_lessons(transaction: Transaction, request: BookingRequest) -> list[Booking]:
    """Mark and return the lessons whose time is taken. If all are, raise the first one's cause."""
    free_lessons, taken_lessons = split_by_availability(transaction, request)
    if not free_lessons:
        start_at, duration_min = taken_lessons[0].start_at, taken_lessons[0].duration_min
        obstacles = load_obstacles(transaction, request.teacher_id, [start_at], duration_min)
        ensure_no_obstacle(start_at, obstacles[start_at])
    for lesson in taken_lessons:
        lesson.is_slot_lost = True
    return taken_lessons
