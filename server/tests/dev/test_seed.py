import pytest
from sqlmodel import or_, select

from app.bookings.models import Booking, BookingStatus
from app.users.models import User
from dev.seed.runner import seed_database
from tests.bookings.helpers import select_rows
from tests.helpers import START_TIME, parse_bangkok_time
from tests.wallet.helpers import get_reconciliation


def get_booking_statuses(client, email):
    is_party = or_(Booking.learner_id == User.id, Booking.teacher_id == User.id)
    return set(select_rows(client, select(Booking.status).where(is_party, User.email == email)))


@pytest.mark.parametrize(
    "seed_time",
    [
        pytest.param("2027-03-01 00:05", id="monday_after_midnight"),
        pytest.param("2027-06-16 14:29:59", id="wednesday_afternoon"),
        pytest.param("2028-12-31 23:50", id="sunday_before_new_year"),
    ],
)
def test_seed_keeps_the_ledger_equation(client, settings, seed_time):
    client.portal.call(seed_database, settings, parse_bangkok_time(seed_time))

    reconciliation = get_reconciliation(client)
    assert reconciliation.escrow_satang == 725_000
    assert reconciliation.is_balanced


def test_learner_and_teacher_logins_have_a_booking_in_every_status(client, settings):
    client.portal.call(seed_database, settings, START_TIME)

    assert get_booking_statuses(client, "learner@example.com") == set(BookingStatus)
    assert get_booking_statuses(client, "teacher@example.com") == set(BookingStatus)
