from datetime import datetime

from app.bookings.models import Booking, BookingStatus, PaymentMethod
from app.clock import BANGKOK_TIMEZONE
from app.languages import Language
from app.teachers.models import Subject
from tests.factories import BANGKOK_CENTER
from tests.helpers import parse_bangkok_time, read_json, run_transaction

MONDAY_DATE = "2027-03-01"


def insert_booking(
    client,
    learner,
    teacher,
    *,
    start="2027-03-01 10:00",
    status="accepted",
    duration_min=60,
    expires_at=None,
):
    """Store a booking in any state, without the booking process, and return its id."""

    def add_booking(transaction):
        booking = Booking(
            learner_id=learner.id,
            teacher_id=teacher.id,
            status=BookingStatus(status),
            subject_id=teacher.subject_id,
            subject=Subject.PIANO,
            price_per_hour_satang=60_000,
            start_at=parse_bangkok_time(start),
            duration_min=duration_min,
            learner_count=1,
            language=Language.ENGLISH,
            media_allowed=False,
            address="Tower B",
            distance_km=0,
            payment_method=PaymentMethod.QR,
            total_satang=60_000,
            expires_at=expires_at,
            created_at=transaction.now,
            updated_at=transaction.now,
            **BANGKOK_CENTER,
        )
        transaction.session.add(booking)
        return booking.id

    return run_transaction(client, add_booking)


def get_slots(client, user, teacher, **params):
    defaults = {"fromDate": MONDAY_DATE, "toDate": MONDAY_DATE, "durationMin": 60}
    return client.get(
        f"/teachers/{teacher.id}/slots", params=defaults | params, headers=user.headers
    )


def list_slot_times(client, user, teacher, date=MONDAY_DATE, **params):
    """Return the free starts of one date as Bangkok wall times, such as "10:30"."""
    response = get_slots(client, user, teacher, fromDate=date, toDate=date, **params)
    [day] = read_json(response)["days"]
    starts = [datetime.fromisoformat(start_time) for start_time in day["startTimes"]]
    return [f"{start_at.astimezone(BANGKOK_TIMEZONE):%H:%M}" for start_at in starts]
