import pytest

from tests.bookings.helpers import create_paid_booking
from tests.factories import ALL_HOURS, create_teacher


@pytest.fixture
def teacher(client):
    return create_teacher(client, rules=ALL_HOURS)


@pytest.fixture
def series(client, learner, teacher):
    """The first of four paid ฿600 lessons, on Mondays at 10:00 from 1 March."""
    return create_paid_booking(client, learner, teacher, weekCount=4)


@pytest.fixture
def lessons(series):
    return series["series"]["lessons"]
