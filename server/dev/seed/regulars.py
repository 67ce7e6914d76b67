"""The weekly students who fill the week of the teacher login."""

from datetime import datetime, time, timedelta

from sqlmodel import col, select

from app.agenda.travel import VISITED_STATUSES
from app.availability.schemas import DAYS_PER_WEEK
from app.bookings.enums import BookingStatus, PaymentMethod
from app.bookings.models import Booking
from app.bookings.scheduling.slot_rules import list_occupied_steps
from app.teachers.models import Subject
from dev.data_files import Record, load_records
from dev.seed.availability import list_pending_times
from dev.seed.bookings import (
    BookingRecord,
    NoteRecord,
    apply_status,
    list_statuses_after_request,
    request_booking,
    write_note,
)
from dev.seed.context import SeedContext
from dev.seed.history import record_teaching
from dev.seed.lessons import FEEDBACK_DELAY

TEACHER_KEY = "anan"
# Counted from the current week.
WEEK_OFFSETS = range(-1, 4)


class RegularRecord(Record):
    learner: str
    children: tuple[str, ...] = ()
    subject: Subject
    weekday: int
    start_time: time
    media_allowed: bool = True
    payment_method: PaymentMethod = PaymentMethod.QR
    note: NoteRecord | None = None


def load_occupied_steps(context: SeedContext) -> set[int]:
    """Unlike a free slot, a seeded lesson also avoids past lessons, requests and proposals."""
    teacher_id = context.users[TEACHER_KEY].id
    statement = select(Booking.start_at, Booking.duration_min).where(
        Booking.teacher_id == teacher_id, col(Booking.status).in_(VISITED_STATUSES)
    )
    times = [*context.transaction.session.exec(statement), *list_pending_times(context, teacher_id)]
    return {
        step for start_at, duration in times for step in list_occupied_steps(start_at, duration)
    }


def book_free_weeks(
    context: SeedContext, regular: RegularRecord, occupied_steps: set[int]
) -> list[Booking]:
    """Return no lesson if a showcase series has the time in every week."""
    day_offset = regular.weekday - context.get_date(0).weekday()

    def get_start(week_offset: int) -> datetime:
        return context.get_instant(day_offset, regular.start_time) + timedelta(weeks=week_offset)

    free_weeks = [
        week
        for week in WEEK_OFFSETS
        if occupied_steps.isdisjoint(list_occupied_steps(get_start(week), duration_min=60))
    ]
    if not free_weeks:
        return []
    weeks = range(free_weeks[0], free_weeks[-1] + 1)
    is_cash = regular.payment_method == PaymentMethod.CASH
    record = BookingRecord(
        learner=regular.learner,
        children=regular.children,
        teacher=TEACHER_KEY,
        subject=regular.subject,
        status=BookingStatus.ACCEPTED if is_cash else BookingStatus.PAID,
        start=(day_offset + weeks[0] * DAYS_PER_WEEK, regular.start_time),
        week_count=len(weeks),
        skipped_start_times=tuple(get_start(week) for week in weeks if week not in free_weeks),
        media_allowed=regular.media_allowed,
        payment_method=regular.payment_method,
    )
    booking = request_booking(context, record)
    for status in list_statuses_after_request(record):
        apply_status(context, record, booking, status)
    return booking.request.lessons


def seed_regulars(context: SeedContext) -> None:
    occupied_steps = load_occupied_steps(context)
    for regular in load_records("regulars.json", RegularRecord):
        lessons = book_free_weeks(context, regular, occupied_steps)
        past_lessons = [lesson for lesson in lessons if lesson.end_at <= context.seed_time]
        for lesson in past_lessons:
            record_teaching(context, lesson)
        if past_lessons and regular.note is not None:
            context.set_time(past_lessons[-1].end_at + FEEDBACK_DELAY)
            write_note(context, context.users[TEACHER_KEY], past_lessons[-1], regular.note)
