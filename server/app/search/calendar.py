"""A teacher's free starts, by date."""

from collections import defaultdict
from datetime import date, datetime, timedelta

from app.availability.windows import generate_days
from app.bookings.queries import get_own_booking
from app.bookings.rescheduling.moves import list_following_lessons
from app.bookings.scheduling.slot_rules import StartRange, apply_notice
from app.bookings.scheduling.slots import list_free_slots
from app.clock import get_bangkok_date, get_bangkok_midnight
from app.errors import NotFoundError
from app.search.schemas import SlotCalendar, SlotCalendarQuery, SlotDay
from app.teachers.models import TeacherProfile
from app.transaction import Transaction
from app.users.models import User


def load_slot_calendar(
    transaction: Transaction, caller: User, profile: TeacherProfile, query: SlotCalendarQuery
) -> SlotCalendar:
    teacher_id = profile.user_id
    moved_ids = list_moved_booking_ids(transaction, caller, teacher_id, query)
    range_end = get_bangkok_midnight(query.to_date + timedelta(days=1))
    start_range = StartRange(
        get_bangkok_midnight(query.from_date), range_end - timedelta.resolution
    )
    is_moved_by_teacher = query.booking_id is not None and caller.id == teacher_id
    if not is_moved_by_teacher:
        start_range = apply_notice(start_range, profile.min_notice_hours, transaction.now)

    slots = list_free_slots(transaction, teacher_id, start_range, query.duration_min, moved_ids)
    slots_by_day: dict[date, list[datetime]] = defaultdict(list)
    for start_at in slots:
        slots_by_day[get_bangkok_date(start_at)].append(start_at)
    days = generate_days(query.from_date, query.to_date)
    return SlotCalendar(days=[SlotDay(date=day, start_times=slots_by_day[day]) for day in days])


def list_moved_booking_ids(
    transaction: Transaction, caller: User, teacher_id: str, query: SlotCalendarQuery
) -> list[str]:
    if query.booking_id is None:
        return []
    booking = get_own_booking(transaction, caller, query.booking_id)
    if booking.teacher_id != teacher_id:
        raise NotFoundError(f"booking_id={booking.id} is not a booking of {teacher_id=}")
    following_lessons = (
        list_following_lessons(booking, transaction.now) if query.include_following else []
    )
    return [lesson.id for lesson in (booking, *following_lessons)]
