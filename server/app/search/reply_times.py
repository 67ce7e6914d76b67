"""How soon a teacher answers requests."""

import math
from datetime import timedelta

from sqlmodel import col, desc, select

from app.bookings.enums import ActorRole
from app.bookings.models import Booking, BookingRequest, BookingTransition
from app.transaction import Transaction

MIN_ANSWER_COUNT = 5
RECENT_REQUEST_COUNT = 30
# The request itself is a booking's first transition.
ANSWER_SEQUENCE_NUMBER = 2

ANSWERED_AT = (
    select(col(BookingTransition.created_at))
    .join(Booking)
    .where(
        Booking.request_id == BookingRequest.id,
        BookingTransition.sequence_number == ANSWER_SEQUENCE_NUMBER,
        BookingTransition.actor_role == ActorRole.TEACHER,
    )
    .limit(1)
    .scalar_subquery()
)


def calculate_reply_time_min(transaction: Transaction, teacher_id: str) -> int | None:
    """Return the median delay of the recent answers, or None below `MIN_ANSWER_COUNT`."""
    rows = transaction.session.exec(
        select(col(BookingRequest.created_at), ANSWERED_AT)
        .where(BookingRequest.teacher_id == teacher_id)
        .order_by(desc(BookingRequest.created_at))
        .limit(RECENT_REQUEST_COUNT)
    )
    delays: list[timedelta] = sorted(
        answered_at - created_at for created_at, answered_at in rows if answered_at
    )
    if len(delays) < MIN_ANSWER_COUNT:
        return None
    return math.ceil(delays[len(delays) // 2] / timedelta(minutes=1))
