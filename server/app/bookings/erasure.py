from sqlmodel import col, update

from app.bookings.models import BookingRequest
from app.runtime import Transaction


def erase_booking_data(transaction: Transaction, user_id: str) -> None:
    """Remove the user's lesson addresses. The bookings stay, because ledger rows refer to them."""
    transaction.session.exec(
        update(BookingRequest)
        .where(col(BookingRequest.learner_id) == user_id)
        .values(address="", address_label=None, lat=0, lng=0, input_hash=None)
    )
