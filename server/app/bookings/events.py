from typing import Literal

from app.bookings.models import BookingStatus
from app.realtime.schemas import ServerEvent


class BookingStatusEvent(ServerEvent):
    """Sent to both parties whenever the booking changes."""

    type: Literal["booking.status"] = "booking.status"
    booking_id: str
    status: BookingStatus
