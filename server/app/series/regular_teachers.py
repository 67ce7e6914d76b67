"""The teachers with whom a learner has a confirmed lesson, or recently had one."""

from collections.abc import Container, Sequence
from dataclasses import dataclass
from datetime import datetime, time, timedelta

from sqlmodel import col, func, or_, select, text

from app.bookings.enums import BookingTab
from app.bookings.models import Booking
from app.bookings.presentation.views import build_list_items
from app.bookings.queries import reload_requests
from app.bookings.requesting.continuation import (
    MAX_REMAINING_LESSON_COUNT,
    filter_continuable_requests,
    get_weekly_start,
)
from app.bookings.rules import IN_PROGRESS_STATUSES
from app.bookings.scheduling.schedules import MAX_OCCUPIED_DURATION
from app.bookings.schemas import BookingListItem
from app.notes.models import LessonNote
from app.series.schemas import RegularTeacher
from app.series.service import is_other_party_reachable
from app.transaction import Transaction
from app.translation.service import AuthoredText, load_translations
from app.users.models import User

RECENT_PERIOD = timedelta(days=60)
MAX_UPCOMING_LESSON_COUNT = 100
MAX_RECENT_LESSON_COUNT = 30
MAX_REQUEST_COUNT = 12


# The ids of a teacher, a subject and learner profiles.
StudyKey = tuple[str, ...]
# A weekday and a time of day, or None for single lessons.
WeeklyTime = tuple[int, time] | None


@dataclass
class Course:
    """The lessons of one `StudyKey` and `WeeklyTime`, which may span several requests."""

    # The next lesson, or else the last one.
    booking: BookingListItem
    request_id: str
    practice_text: str = ""
    remaining_count: int = 0


def get_study_key(booking: BookingListItem) -> StudyKey:
    profile_ids = (profile.id for profile in booking.learner_profiles)
    return (booking.teacher.id, booking.subject, *profile_ids)


def get_weekly_time(booking: BookingListItem) -> WeeklyTime:
    if booking.series_length == 1:
        return None
    return (booking.start_at.weekday(), booking.start_at.time())


def list_regular_teachers(transaction: Transaction, learner: User) -> list[RegularTeacher]:
    """Return those with the soonest lesson first, then those with the most recent one."""
    courses = [
        course
        for course in list_courses(transaction, learner)
        if course.remaining_count > 0 or is_other_party_reachable(course.booking)
    ]
    continued_starts = load_continued_starts(transaction, courses)
    courses = exclude_superseded_courses(courses, continued_starts.keys())
    texts = [AuthoredText(course.practice_text, course.booking.teacher.id) for course in courses]
    translations = load_translations(transaction, learner, texts)
    return [
        RegularTeacher(
            booking=course.booking,
            remaining_count=course.remaining_count,
            practice_text=course.practice_text,
            practice_translation=translations[practice_text],
            continued_start_at=continued_starts.get(course.request_id),
        )
        for course, practice_text in zip(courses, texts, strict=True)
    ]


def exclude_superseded_courses(
    courses: list[Course], continuable_request_ids: Container[str]
) -> list[Course]:
    """Keep an ended course only if it can be continued or is the first of its `StudyKey`."""
    first_courses = {get_study_key(course.booking): course for course in reversed(courses)}
    return [
        course
        for course in courses
        if course.remaining_count > 0
        or course.request_id in continuable_request_ids
        or course is first_courses[get_study_key(course.booking)]
    ]


def list_courses(transaction: Transaction, learner: User) -> list[Course]:
    upcoming_lessons = list_upcoming_lessons(transaction, learner)
    recent_lessons = list_recent_lessons(transaction, learner)
    first_ids_by_request_id: dict[str, str] = {}
    for booking_id, request_id in (*upcoming_lessons, *(row[:2] for row in recent_lessons)):
        first_ids_by_request_id.setdefault(request_id, booking_id)
    first_ids = list(first_ids_by_request_id.values())[:MAX_REQUEST_COUNT]
    bookings = load_list_items(transaction, learner, first_ids)

    courses: dict[tuple[StudyKey, WeeklyTime], Course] = {}
    courses_by_request_id = {}
    for request_id, booking in zip(first_ids_by_request_id, bookings, strict=False):
        key = (get_study_key(booking), get_weekly_time(booking))
        courses_by_request_id[request_id] = courses.setdefault(key, Course(booking, request_id))

    for _, request_id in upcoming_lessons:
        if course := courses_by_request_id.get(request_id):
            course.remaining_count += 1
    practice_texts = {
        get_study_key(courses_by_request_id[request_id].booking): practice_text
        for _, request_id, practice_text in reversed(recent_lessons)
        if practice_text and request_id in courses_by_request_id
    }
    for (study_key, _), course in courses.items():
        course.practice_text = practice_texts.get(study_key, "")
    return list(courses.values())


def list_upcoming_lessons(transaction: Transaction, learner: User) -> Sequence[tuple[str, str]]:
    """Return the id and request id of the confirmed lessons that have not ended, soonest first."""
    end_at = func.timestampadd(text("MINUTE"), Booking.duration_min, Booking.start_at)
    return transaction.session.exec(
        select(Booking.id, Booking.request_id)
        .where(
            Booking.learner_id == learner.id,
            Booking.tab == BookingTab.UPCOMING,
            Booking.start_at > transaction.now - MAX_OCCUPIED_DURATION,
            col(Booking.confirmed_at).is_not(None),
            or_(end_at > transaction.now, col(Booking.status).in_(IN_PROGRESS_STATUSES)),
        )
        .order_by(col(Booking.start_at))
        .limit(MAX_UPCOMING_LESSON_COUNT)
    ).all()


def list_recent_lessons(
    transaction: Transaction, learner: User
) -> Sequence[tuple[str, str, str | None]]:
    """Return the id, request id and practice text of the completed lessons, latest first."""
    return transaction.session.exec(
        select(Booking.id, Booking.request_id, LessonNote.practice_text)
        .outerjoin(LessonNote)
        .where(
            Booking.learner_id == learner.id,
            Booking.tab == BookingTab.PAST,
            Booking.start_at > transaction.now - RECENT_PERIOD,
        )
        .order_by(col(Booking.start_at).desc())
        .limit(MAX_RECENT_LESSON_COUNT)
    ).all()


def load_list_items(
    transaction: Transaction, learner: User, booking_ids: list[str]
) -> list[BookingListItem]:
    """Return the items in the order of `booking_ids`."""
    bookings = transaction.session.exec(select(Booking).where(col(Booking.id).in_(booking_ids)))
    ordered_bookings = sorted(bookings, key=lambda booking: booking_ids.index(booking.id))
    return build_list_items(transaction, learner, ordered_bookings)


def load_continued_starts(transaction: Transaction, courses: list[Course]) -> dict[str, datetime]:
    """Return, by request id, the weekly start of each series that can be continued."""
    request_ids = [
        course.request_id
        for course in courses
        if course.booking.series_length > 1
        and course.remaining_count <= MAX_REMAINING_LESSON_COUNT
        and is_other_party_reachable(course.booking)
    ]
    if not request_ids:
        return {}
    requests = filter_continuable_requests(transaction, reload_requests(transaction, request_ids))
    return {request.id: get_weekly_start(request) for request in requests}
