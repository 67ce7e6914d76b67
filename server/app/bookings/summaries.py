"""Views of bookings that do not depend on the viewer."""

from collections.abc import Sequence

from sqlalchemy import bindparam
from sqlmodel import col, select

from app.bookings.models import Booking, BookingTransition
from app.bookings.queries import collect_party_ids
from app.bookings.schemas import BookingSummary, TimelineEntry
from app.runtime import Transaction
from app.users.schemas import UserSummary
from app.users.service import load_user_summaries

TIMELINE_STATEMENT = (
    select(BookingTransition)
    .filter_by(booking_id=bindparam("booking_id"))
    .order_by(col(BookingTransition.sequence_number))
)


def build_booking_summary(
    booking: Booking, learner: UserSummary, teacher: UserSummary
) -> BookingSummary:
    return BookingSummary(
        id=booking.id,
        status=booking.status,
        learner=learner,
        teacher=teacher,
        subject=booking.subject,
        start_at=booking.start_at,
        end_at=booking.end_at,
        duration_min=booking.duration_min,
        payment_method=booking.payment_method,
        total_satang=booking.total_satang,
    )


def build_booking_summaries(
    transaction: Transaction, bookings: Sequence[Booking]
) -> list[BookingSummary]:
    if not bookings:
        return []
    users = load_user_summaries(transaction, collect_party_ids(bookings))
    return [
        build_booking_summary(booking, users[booking.learner_id], users[booking.teacher_id])
        for booking in bookings
    ]


def load_timeline(transaction: Transaction, booking_id: str) -> list[TimelineEntry]:
    transitions = transaction.session.exec(TIMELINE_STATEMENT, params={"booking_id": booking_id})
    return [TimelineEntry.model_validate(transition) for transition in transitions]
