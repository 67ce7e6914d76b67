"""Seven days of a teacher's lessons and hours."""

from collections import defaultdict
from datetime import date, timedelta

from sqlmodel import col, select

from app.agenda.schemas import DayWindow, ScheduledLesson, TeacherWeek, WeekDay
from app.agenda.travel import VISITED_STATUSES, build_visit, calculate_travel
from app.availability.schemas import DAYS_PER_WEEK
from app.availability.service import load_working_hours
from app.availability.windows import Window, generate_days, list_day_windows, merge_windows
from app.bookings.enums import BookingStatus
from app.bookings.lifecycle.locking import apply_user_deadlines
from app.bookings.models import Booking
from app.bookings.presentation.views import build_list_items
from app.clock import get_bangkok_midnight
from app.transaction import Transaction
from app.users.models import User


def get_teacher_week(transaction: Transaction, teacher: User, first_day: date) -> TeacherWeek:
    apply_user_deadlines(transaction, teacher.id)
    last_day = first_day + timedelta(days=DAYS_PER_WEEK - 1)
    hours = load_working_hours(transaction, teacher.id, first_day, last_day)
    lessons_by_day = load_lessons_by_day(transaction, teacher, first_day)
    days = [
        WeekDay(
            date=day,
            working_windows=build_day_windows(list_day_windows(hours, day)),
            blocked_windows=build_day_windows(merge_windows(hours.blocked_windows[day])),
            lessons=lessons_by_day[day],
        )
        for day in generate_days(first_day, last_day)
    ]
    return TeacherWeek(days=days)


def load_lessons_by_day(
    transaction: Transaction, teacher: User, first_day: date
) -> defaultdict[date, list[ScheduledLesson]]:
    week_start = get_bangkok_midnight(first_day)
    bookings = transaction.session.exec(
        select(Booking)
        .where(
            Booking.teacher_id == teacher.id,
            col(Booking.status).in_((BookingStatus.REQUESTED, *VISITED_STATUSES)),
            Booking.start_at >= week_start,
            Booking.start_at < week_start + timedelta(weeks=1),
        )
        .order_by(col(Booking.start_at), col(Booking.id))
    ).all()
    visits = [build_visit(booking) for booking in bookings if booking.status in VISITED_STATUSES]
    items = build_list_items(transaction, teacher, bookings)

    lessons_by_day = defaultdict(list)
    for booking, item in zip(bookings, items, strict=True):
        visit = build_visit(booking)
        travel = calculate_travel(visit, visits)
        lessons_by_day[visit.day].append(ScheduledLesson(**vars(item), travel=travel))
    return lessons_by_day


def build_day_windows(windows: list[Window]) -> list[DayWindow]:
    return [DayWindow(start_min=start_min, end_min=end_min) for start_min, end_min in windows]
