from collections import defaultdict
from datetime import date, datetime, timedelta

from app.availability.windows import generate_days
from app.blocks.service import list_blocker_ids
from app.bookings.queries import get_own_booking
from app.bookings.quotes import list_payment_methods
from app.bookings.slot_rules import StartRange
from app.bookings.slots import list_free_slots
from app.clock import get_bangkok_date, get_bangkok_midnight
from app.errors import NotFoundError
from app.favourites.service import list_favourite_teacher_ids
from app.geo import GeoPoint
from app.pagination import PAGE_SIZE, Page, decode_cursor, encode_cursor
from app.runtime import Transaction
from app.search.items import load_teacher_items
from app.search.nearest import START_POSITION, SearchPosition, find_nearest_teachers
from app.search.schemas import (
    FavouritesQuery,
    SlotCalendar,
    SlotCalendarQuery,
    SlotDay,
    TeacherDetail,
    TeacherListItem,
    TeacherSearchQuery,
)
from app.teachers.models import TeacherProfile
from app.teachers.portfolio import load_portfolio
from app.teachers.profiles import load_teaching_history
from app.users.models import User


def search_teachers(
    transaction: Transaction, caller: User, search: TeacherSearchQuery
) -> Page[TeacherListItem]:
    after = (
        START_POSITION if search.cursor is None else decode_cursor(search.cursor, SearchPosition)
    )
    matches = find_nearest_teachers(transaction, search, after, limit=PAGE_SIZE + 1)
    prices_satang = {match.teacher_id: match.price_per_hour_satang for match in matches[:PAGE_SIZE]}
    items = load_teacher_items(transaction, caller, list(prices_satang), origin=search)
    for item in items:
        item.price_per_hour_satang = prices_satang[item.id]

    if len(matches) <= PAGE_SIZE:
        return Page(items=items, next_cursor=None)
    last_position = SearchPosition.model_validate(matches[PAGE_SIZE - 1])
    return Page(items=items, next_cursor=encode_cursor(last_position))


def list_favourites(
    transaction: Transaction, caller: User, query: FavouritesQuery
) -> Page[TeacherListItem]:
    teacher_ids, next_cursor = list_favourite_teacher_ids(transaction, caller, query.cursor)
    items = load_teacher_items(transaction, caller, teacher_ids, query.origin)
    return Page(items=items, next_cursor=next_cursor)


def load_teacher_detail(
    transaction: Transaction, caller: User, profile: TeacherProfile, origin: GeoPoint | None
) -> TeacherDetail:
    [item] = load_teacher_items(transaction, caller, [profile.user_id], origin)
    return TeacherDetail(
        **dict(item),
        bio=profile.bio,
        completed_lesson_count=profile.completed_lesson_count,
        teaching_history=load_teaching_history(profile),
        portfolio=load_portfolio(transaction, profile.user_id),
        payment_methods=list_payment_methods(transaction, profile),
        is_blocked=caller.id in list_blocker_ids(transaction, caller.id, profile.user_id),
    )


def load_slot_calendar(
    transaction: Transaction, caller: User, teacher_id: str, query: SlotCalendarQuery
) -> SlotCalendar:
    if query.booking_id is not None:
        booking = get_own_booking(transaction, caller, query.booking_id)
        if booking.teacher_id != teacher_id:
            raise NotFoundError(f"booking_id={booking.id} is not a booking of {teacher_id=}")

    range_end = get_bangkok_midnight(query.to_date + timedelta(days=1))
    start_range = StartRange(
        get_bangkok_midnight(query.from_date), range_end - timedelta.resolution
    )
    slots = list_free_slots(
        transaction, teacher_id, start_range, query.duration_min, query.booking_id
    )
    slots_by_day: dict[date, list[datetime]] = defaultdict(list)
    for start_at in slots:
        slots_by_day[get_bangkok_date(start_at)].append(start_at)
    days = generate_days(query.from_date, query.to_date)
    return SlotCalendar(days=[SlotDay(date=day, start_times=slots_by_day[day]) for day in days])
