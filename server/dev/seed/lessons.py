"""The times, address and language that every seeded lesson gets."""

from datetime import datetime, timedelta
from random import Random

from app.addresses.schemas import SavedAddressInput
from app.bookings.enums import BookingStatus
from app.bookings.models import Booking
from app.languages import Language
from app.teachers.models import TeacherProfile
from app.users.models import User
from dev.seed.context import SeedContext

REQUEST_LEAD_TIME = timedelta(days=3)
FEEDBACK_DELAY = timedelta(minutes=40)
# About 1.5 to 4 km, which is inside every seeded travel radius.
ADDRESS_OFFSETS_DEGREES = [-0.026, -0.018, -0.01, 0.01, 0.018, 0.026]
ADDRESS_NOTES = [
    "Baan Suan Condo, floor 8, room 803",
    "42/7, the white townhouse at the end of the soi",
    "Orchid Court, flat 5A. Please call from the lobby",
    "119, above the coffee shop, side entrance",
    "Rain Tree Residence, building C, room 1510",
]


def get_status_time(booking: Booking, status: BookingStatus) -> datetime:
    reply_time = booking.created_at + timedelta(minutes=18)
    times_by_status = {
        BookingStatus.ACCEPTED: reply_time,
        BookingStatus.DECLINED: reply_time,
        BookingStatus.PAID: reply_time + timedelta(minutes=4),
        BookingStatus.CANCELLED: reply_time + timedelta(days=1),
        BookingStatus.EXPIRED: reply_time + timedelta(days=1),
        BookingStatus.TRAVELLING: booking.start_at - timedelta(minutes=28),
        BookingStatus.ARRIVED: booking.start_at - timedelta(minutes=5),
        BookingStatus.TEACHING: booking.start_at,
        BookingStatus.COMPLETED: booking.end_at,
    }
    return times_by_status[status]


def get_lesson_address(
    context: SeedContext, learner_key: str, teacher_key: str
) -> SavedAddressInput:
    """Return the learner's first saved address, or else an address near the teacher."""
    if context.addresses[learner_key]:
        return context.addresses[learner_key][0]
    random_source = Random(learner_key)
    profile = context.profiles[teacher_key]
    return SavedAddressInput(
        name="Home",
        address=random_source.choice(ADDRESS_NOTES),
        lat=profile.lat + random_source.choice(ADDRESS_OFFSETS_DEGREES),
        lng=profile.lng + random_source.choice(ADDRESS_OFFSETS_DEGREES),
    )


def get_lesson_language(learner: User, profile: TeacherProfile) -> Language:
    return learner.language if learner.language in profile.languages else profile.languages[0]
