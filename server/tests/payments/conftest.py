import pytest

from tests.bookings.helpers import create_accepted_booking
from tests.helpers import read_json
from tests.payments.helpers import open_payment


@pytest.fixture
def booking(client, learner, teacher):
    """An accepted QR booking with ฿600 due."""
    return create_accepted_booking(client, learner, teacher)


@pytest.fixture
def payment(client, learner, booking):
    return read_json(open_payment(client, learner, booking))
