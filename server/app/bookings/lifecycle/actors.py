"""Who causes a change to a booking."""

from dataclasses import dataclass

from app.bookings.enums import ActorRole
from app.bookings.models import Booking


@dataclass(frozen=True)
class Actor:
    role: ActorRole
    user_id: str | None


SYSTEM_ACTOR = Actor(ActorRole.SYSTEM, user_id=None)


def get_party_actor(booking: Booking, user_id: str) -> Actor:
    return Actor(ActorRole(booking.get_party(user_id)), user_id)
