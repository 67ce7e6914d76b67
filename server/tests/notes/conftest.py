import pytest

from tests.bookings.helpers import create_completed_booking


@pytest.fixture
def lesson(client, learner, teacher):
    return create_completed_booking(client, learner, teacher, paymentMethod="cash")
