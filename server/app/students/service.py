"""One student's page, their notes, and the suggestion of more lessons."""

from datetime import datetime, timedelta

from sqlmodel import col, func, select

from app.bookings.enums import BookingTab
from app.bookings.lifecycle.locking import apply_user_deadlines
from app.bookings.models import Booking
from app.bookings.presentation.participants import load_participant
from app.bookings.presentation.views import build_list_items
from app.bookings.requesting.continuation import suggest_continuation
from app.chat.membership import ensure_contactable
from app.errors import NotFoundError
from app.notes.schemas import LessonNoteDetail
from app.notes.service import NEWEST_FIRST, build_note_details
from app.notifications.kinds import NotificationKind
from app.notifications.models import Notification
from app.pagination import Page, fetch_page
from app.students.errors import SuggestionTooSoonError
from app.students.listing import build_students, select_students
from app.students.queries import (
    IS_BOOKED_OR_TAUGHT,
    build_student_condition,
    find_last_note,
    select_lessons,
    select_notes,
)
from app.students.schemas import StudentDetail
from app.transaction import Transaction
from app.users.models import User
from app.users.service import lock_users

SUGGESTION_INTERVAL = timedelta(weeks=1)
MAX_UPCOMING_LESSON_COUNT = 40


def get_student(transaction: Transaction, teacher: User, student_id: str) -> StudentDetail:
    apply_user_deadlines(transaction, teacher.id)
    is_student = build_student_condition(transaction, teacher, student_id)
    row = transaction.session.execute(select_students(transaction.now, is_student)).first()
    if row is None:
        raise NotFoundError(f"{student_id=} is not a student of the caller")

    upcoming_lessons = transaction.session.exec(
        select_lessons(is_student, col(Booking.tab) == BookingTab.UPCOMING)
        .order_by(col(Booking.start_at))
        .limit(MAX_UPCOMING_LESSON_COUNT)
    ).all()
    learner = load_participant(transaction, teacher.id, row.learner_id)
    return StudentDetail(
        **vars(build_students(transaction, [row])[0]),
        taught_count=row.taught_count,
        booked_count=row.lesson_count - row.taught_count,
        first_lesson_at=row.first_lesson_at,
        last_note=find_last_note(transaction, teacher, is_student),
        upcoming_lessons=build_list_items(transaction, teacher, upcoming_lessons),
        is_reachable=learner.is_reachable,
        is_blocked_by_viewer=learner.is_blocked_by_viewer,
        next_suggestion_at=find_next_suggestion_time(transaction, teacher, row.learner_id),
    )


def list_student_notes(
    transaction: Transaction, teacher: User, student_id: str, cursor: str | None
) -> Page[LessonNoteDetail]:
    statement = select_notes(build_student_condition(transaction, teacher, student_id))
    notes, next_cursor = fetch_page(transaction.session, statement, NEWEST_FIRST, cursor)
    return Page(items=build_note_details(transaction, teacher, notes), next_cursor=next_cursor)


def suggest_more_lessons(transaction: Transaction, teacher: User, student_id: str) -> None:
    """Prompt the learner to continue from the student's last lesson."""
    is_student = build_student_condition(transaction, teacher, student_id)
    last_lesson = transaction.session.exec(
        select_lessons(is_student, IS_BOOKED_OR_TAUGHT)
        .order_by(col(Booking.start_at).desc())
        .limit(1)
    ).first()
    if last_lesson is None:
        raise NotFoundError(f"{student_id=} is not a student of the caller")

    learner = lock_users(transaction, teacher.id, last_lesson.learner_id)[last_lesson.learner_id]
    ensure_contactable(transaction, teacher, learner)
    if next_time := find_next_suggestion_time(transaction, teacher, learner.id):
        raise SuggestionTooSoonError(f"next_suggestion_at={next_time.isoformat()}")
    suggest_continuation(transaction, last_lesson)


def find_next_suggestion_time(
    transaction: Transaction, teacher: User, learner_id: str
) -> datetime | None:
    """The limit is per account, so that a parent of several students is asked once."""
    last_time = transaction.session.exec(
        select(func.max(Notification.created_at)).where(
            Notification.user_id == learner_id,
            Notification.created_at > transaction.now - SUGGESTION_INTERVAL,
            Notification.other_user_id == teacher.id,
            Notification.kind == NotificationKind.CONTINUATION_SUGGESTED,
        )
    ).one()
    return last_time and last_time + SUGGESTION_INTERVAL
