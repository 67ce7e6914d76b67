"""What a teacher needs to know before one lesson."""

from sqlmodel import col

from app.agenda.schemas import LessonBrief
from app.agenda.travel import build_visit, calculate_travel, load_visits
from app.bookings.enums import Party
from app.bookings.models import Booking
from app.bookings.queries import get_booking_as_party
from app.bookings.requesting.learners import load_learner_profiles
from app.notes.schemas import LessonNoteDetail
from app.students.queries import STUDENT_ID, find_last_note
from app.transaction import Transaction
from app.users.models import User


def get_lesson_brief(transaction: Transaction, teacher: User, booking_id: str) -> LessonBrief:
    booking = get_booking_as_party(transaction, teacher, booking_id, Party.TEACHER)
    visit = build_visit(booking)
    return LessonBrief(
        travel=calculate_travel(visit, load_visits(transaction, teacher.id, [visit.day])),
        last_note=find_previous_note(transaction, teacher, booking),
    )


def find_previous_note(
    transaction: Transaction, teacher: User, booking: Booking
) -> LessonNoteDetail | None:
    profiles = load_learner_profiles(transaction, [booking.request_id])[booking.request_id]
    return find_last_note(
        transaction,
        teacher,
        col(Booking.learner_id) == booking.learner_id,
        col(Booking.teacher_id) == teacher.id,
        col(Booking.start_at) < booking.start_at,
        STUDENT_ID.in_([profile.id for profile in profiles] or [booking.learner_id]),
    )
