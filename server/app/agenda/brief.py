"""What a teacher needs to know before one lesson."""

from app.agenda.schemas import LessonBrief
from app.agenda.travel import build_visit, calculate_travel, load_visits
from app.bookings.models import Party
from app.bookings.queries import ensure_party, get_own_booking
from app.runtime import Transaction
from app.users.models import User


def get_lesson_brief(transaction: Transaction, teacher: User, booking_id: str) -> LessonBrief:
    booking = get_own_booking(transaction, teacher, booking_id)
    ensure_party(booking, teacher, Party.TEACHER)
    visit = build_visit(booking)
    return LessonBrief(
        travel=calculate_travel(visit, load_visits(transaction, teacher.id, [visit.day])),
        last_note=None,
    )
