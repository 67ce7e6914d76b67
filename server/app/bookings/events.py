from typing import Literal

from app.bookings.enums import BookingStatus
from app.bookings.models import Booking
from app.realtime.schemas import ServerEvent
from app.transaction import Transaction


class BookingStatusEvent(ServerEvent):
    """Sent to both parties whenever the booking changes."""

    type: Literal["booking.status"] = "booking.status"
    booking_id: str
    status: BookingStatus


def publish_booking_event(transaction: Transaction, booking: Booking) -> None:
    event = BookingStatusEvent(booking_id=booking.id, status=booking.status)
    transaction.publish_event(booking.learner_id, event)
    transaction.publish_event(booking.teacher_id, event)
