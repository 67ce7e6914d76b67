"""The list of a teacher's students, by name."""

from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, Row, Select, case, select, tuple_
from sqlmodel import col, func

from app.bookings.enums import BookingStatus
from app.bookings.models import Booking, BookingRequest, RequestLearner
from app.learner_profiles.models import LearnerProfile
from app.learner_profiles.schemas import LearnerProfileItem
from app.pagination import PAGE_SIZE, Page, decode_cursor, encode_cursor
from app.schemas import ApiModel, EntityId
from app.students.queries import ATTENDANCES, IS_BOOKED_OR_TAUGHT, STUDENT_ID
from app.students.schemas import StudentGroup, StudentListItem, StudentListQuery
from app.teachers.models import Subject
from app.transaction import Transaction
from app.users.models import User
from app.users.service import load_user_summaries

CURRENT_STUDENT_PERIOD = timedelta(days=60)
# A whole name of 80 characters would not fit in a cursor.
SORT_NAME_LENGTH = 20
SORT_NAME = func.rtrim(func.left(func.coalesce(LearnerProfile.name, User.name), SORT_NAME_LENGTH))

StudentRow = Row[tuple[object, ...]]


class NameCursor(ApiModel):
    name: str
    id: EntityId


def select_students(now: datetime, *conditions: ColumnElement[bool]) -> Select[tuple[object, ...]]:
    """Summarise, for each student, their booked and taught lessons that match `conditions`."""
    start_at = col(Booking.start_at)
    is_taught = col(Booking.status) == BookingStatus.COMPLETED
    return (
        select(
            STUDENT_ID.label("student_id"),
            SORT_NAME.label("sort_name"),
            col(Booking.learner_id),
            func.group_concat(col(BookingRequest.subject).distinct()).label("subjects"),
            func.min(start_at).label("first_lesson_at"),
            func.min(case((~is_taught & (start_at > now), start_at))).label("next_lesson_at"),
            func.count().label("lesson_count"),
            func.count(case((is_taught, 1))).label("taught_count"),
        )
        .select_from(ATTENDANCES)
        .join(BookingRequest, col(BookingRequest.id) == Booking.request_id)
        .join(User, col(User.id) == Booking.learner_id)
        .outerjoin(LearnerProfile, col(LearnerProfile.id) == RequestLearner.learner_profile_id)
        .where(IS_BOOKED_OR_TAUGHT, *conditions)
        .group_by("sort_name", "student_id", col(Booking.learner_id))
    )


def list_students(
    transaction: Transaction, teacher: User, query: StudentListQuery
) -> Page[StudentListItem]:
    now = transaction.now
    statement = select_students(
        now, col(Booking.teacher_id) == teacher.id, col(User.deleted_at).is_(None)
    )
    if query.group == StudentGroup.CURRENT:
        statement = statement.where(col(Booking.start_at) > now - CURRENT_STUDENT_PERIOD)
    else:
        statement = statement.having(func.max(Booking.start_at) <= now - CURRENT_STUDENT_PERIOD)
    if query.cursor is not None:
        cursor = decode_cursor(query.cursor, NameCursor)
        statement = statement.where(tuple_(SORT_NAME, STUDENT_ID) > (cursor.name, cursor.id))

    statement = statement.order_by("sort_name", "student_id").limit(PAGE_SIZE + 1)
    rows = list(transaction.session.execute(statement))
    items = build_students(transaction, rows[:PAGE_SIZE])
    if len(rows) <= PAGE_SIZE:
        return Page(items=items, next_cursor=None)
    last_row = rows[PAGE_SIZE - 1]
    next_cursor = NameCursor(name=last_row.sort_name, id=last_row.student_id)
    return Page(items=items, next_cursor=encode_cursor(next_cursor))


def build_students(transaction: Transaction, rows: list[StudentRow]) -> list[StudentListItem]:
    learners = load_user_summaries(transaction, [row.learner_id for row in rows])
    profiles = transaction.session.scalars(
        select(LearnerProfile).where(col(LearnerProfile.id).in_([row.student_id for row in rows]))
    )
    profiles_by_id = {
        profile.id: [LearnerProfileItem.model_validate(profile)] for profile in profiles
    }
    return [
        StudentListItem(
            id=row.student_id,
            learner=learners[row.learner_id],
            learner_profiles=profiles_by_id.get(row.student_id, []),
            subjects=[Subject(subject) for subject in row.subjects.split(",")],
            next_lesson_at=row.next_lesson_at,
        )
        for row in rows
    ]
