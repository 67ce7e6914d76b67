from sqlmodel import col, update

from app.bookings.models import Booking, BookingRequest
from app.bookings.queries import build_party_condition
from app.transaction import Transaction


def erase_booking_data(transaction: Transaction, user_id: str) -> None:
    """Remove the user's addresses and texts. Bookings stay, because ledger rows refer to them."""
    transaction.session.exec(
        update(BookingRequest)
        .where(col(BookingRequest.learner_id) == user_id)
        .values(address="", address_label=None, lat=0, lng=0, message=None, input_hash=None)
    )
    transaction.session.exec(
        update(Booking)
        .where(build_party_condition([user_id]), col(Booking.closing_reason_author_id) == user_id)
        .values(closing_reason=None)
    )
