"""What the bookings between two users mean for their conversation."""

from sqlmodel import and_, col, func, or_, select, text
from sqlmodel.sql.expression import SelectOfScalar

from app.bookings.models import SLOT_HOLDING_STATUSES, Booking, BookingStatus
from app.database import PreciseDateTime
from app.runtime import Transaction


def select_shared_bookings(user_id: str, other_user_id: str) -> SelectOfScalar[Booking]:
    return select(Booking).where(
        or_(
            and_(Booking.learner_id == user_id, Booking.teacher_id == other_user_id),
            and_(Booking.learner_id == other_user_id, Booking.teacher_id == user_id),
        )
    )


def has_shared_booking(transaction: Transaction, user_id: str, other_user_id: str) -> bool:
    bookings = select_shared_bookings(user_id, other_user_id)
    return transaction.session.exec(select(bookings.exists())).one()


def has_accepted_booking(transaction: Transaction, user_id: str, other_user_id: str) -> bool:
    """Return whether a booking between the two was ever accepted, whatever followed."""
    bookings = select_shared_bookings(user_id, other_user_id).where(
        col(Booking.accepted_at).is_not(None)
    )
    return transaction.session.exec(select(bookings.exists())).one()


def find_next_lesson(transaction: Transaction, user_id: str, other_user_id: str) -> Booking | None:
    """Return the earliest open booking between the two whose end has not passed."""
    end_at = func.timestampadd(
        text("MINUTE"), Booking.duration_min, Booking.start_at, type_=PreciseDateTime
    )
    expires_at = col(Booking.expires_at)
    statement = select_shared_bookings(user_id, other_user_id).where(
        col(Booking.status).in_([BookingStatus.REQUESTED, *SLOT_HOLDING_STATUSES]),
        or_(expires_at.is_(None), expires_at > transaction.now),
        end_at > transaction.now,
    )
    return transaction.session.exec(statement.order_by(col(Booking.start_at)).limit(1)).first()
