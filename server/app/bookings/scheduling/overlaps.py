"""Finds a learner's own lessons at the times of a new request or a move."""

from datetime import datetime, timedelta

from sqlmodel import col, or_, select

from app.bookings.enums import BookingStatus, BookingTab
from app.bookings.input_schemas import QuoteInput
from app.bookings.models import Booking
from app.bookings.scheduling.slot_rules import MAX_DURATION_MIN
from app.transaction import Transaction

MAX_DURATION = timedelta(minutes=MAX_DURATION_MIN)


def list_overlapping_lessons(
    transaction: Transaction, learner_id: str, start_times: list[datetime], duration_min: int
) -> list[Booking]:
    """Return the lessons that are not final, earliest first."""
    if not start_times:
        return []
    duration = timedelta(minutes=duration_min)
    start_column = col(Booking.start_at)
    nearby_lessons = transaction.session.exec(
        select(Booking)
        .where(
            Booking.learner_id == learner_id,
            Booking.tab == BookingTab.UPCOMING,
            or_(*(start_column.between(at - MAX_DURATION, at + duration) for at in start_times)),
        )
        .order_by(start_column)
    )
    return [
        lesson
        for lesson in nearby_lessons
        if any(lesson.start_at - duration < start_at < lesson.end_at for start_at in start_times)
    ]


def find_duplicate_request(
    overlapping_lessons: list[Booking], body: QuoteInput, start_times: list[datetime]
) -> Booking | None:
    """Return the first lesson of an unanswered request for the same lessons as `body`."""
    for lesson in overlapping_lessons:
        if lesson.status == BookingStatus.REQUESTED and has_same_terms(lesson, body):
            requested_start_times = [other.start_at for other in lesson.request.pending_lessons]
            if requested_start_times == start_times:
                return lesson
    return None


def has_same_terms(lesson: Booking, body: QuoteInput) -> bool:
    """A subject id also identifies its teacher."""
    return (
        lesson.request.subject_id == body.subject_id
        and lesson.request.learner_count == body.learner_count
        and lesson.duration_min == body.duration_min
    )
