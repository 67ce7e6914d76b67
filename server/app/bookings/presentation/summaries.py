"""Views of bookings that do not depend on the viewer."""

from collections.abc import Sequence

from app.bookings.models import Booking
from app.bookings.queries import collect_party_ids
from app.bookings.schemas import BookingSummary, TimelineEntry
from app.transaction import Transaction
from app.users.schemas import UserSummary
from app.users.service import load_user_summaries


def build_booking_summary(
    booking: Booking, learner: UserSummary, teacher: UserSummary
) -> BookingSummary:
    return BookingSummary(
        id=booking.id,
        status=booking.status,
        learner=learner,
        teacher=teacher,
        subject=booking.request.subject,
        start_at=booking.start_at,
        end_at=booking.end_at,
        duration_min=booking.duration_min,
        payment_method=booking.request.payment_method,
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


def build_timeline(booking: Booking) -> list[TimelineEntry]:
    return [TimelineEntry.model_validate(transition) for transition in booking.transitions]
