"""Which bookings and notes belong to which student."""

from sqlalchemy import ColumnElement
from sqlalchemy.orm import outerjoin
from sqlmodel import and_, col, func, select
from sqlmodel.sql.expression import SelectOfScalar

from app.bookings.enums import SLOT_HOLDING_STATUSES, BookingStatus
from app.bookings.models import Booking, RequestLearner
from app.learner_profiles.models import LearnerProfile
from app.notes.models import LessonNote
from app.notes.schemas import LessonNoteDetail
from app.notes.service import build_note_details
from app.transaction import Transaction
from app.users.models import User

IS_ATTENDEE = col(RequestLearner.request_id) == Booking.request_id
# A booking for several learner profiles has one row for each.
ATTENDANCES = outerjoin(Booking, RequestLearner, IS_ATTENDEE)
STUDENT_ID = func.coalesce(col(RequestLearner.learner_profile_id), col(Booking.learner_id))
IS_BOOKED_OR_TAUGHT = and_(
    col(Booking.confirmed_at).is_not(None),
    col(Booking.status).in_((*SLOT_HOLDING_STATUSES, BookingStatus.COMPLETED)),
)


def build_student_condition(
    transaction: Transaction, teacher: User, student_id: str
) -> ColumnElement[bool]:
    """Match the rows of `ATTENDANCES` that the student has with this teacher."""
    profile = transaction.session.get(LearnerProfile, student_id)
    return and_(
        Booking.learner_id == (profile.user_id if profile else student_id),
        Booking.teacher_id == teacher.id,
        student_id == STUDENT_ID,
    )


def select_lessons(*conditions: ColumnElement[bool]) -> SelectOfScalar[Booking]:
    return select(Booking).select_from(ATTENDANCES).where(*conditions)


def select_notes(*conditions: ColumnElement[bool]) -> SelectOfScalar[LessonNote]:
    # With STRAIGHT_JOIN and the second equality, MySQL reads the notes in the order of their index
    # by learner. Otherwise it sorts all of them.
    is_note = and_(LessonNote.booking_id == Booking.id, LessonNote.learner_id == Booking.learner_id)
    return (
        select(LessonNote)
        .prefix_with("STRAIGHT_JOIN")
        .join(Booking, is_note)
        .outerjoin(RequestLearner, IS_ATTENDEE)
        .where(*conditions)
    )


def find_last_note(
    transaction: Transaction, teacher: User, *conditions: ColumnElement[bool]
) -> LessonNoteDetail | None:
    statement = select_notes(*conditions).order_by(col(LessonNote.created_at).desc()).limit(1)
    note = transaction.session.exec(statement).first()
    return build_note_details(transaction, teacher, [note])[0] if note else None
