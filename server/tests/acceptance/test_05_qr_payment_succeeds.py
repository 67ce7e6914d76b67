from datetime import timedelta

from tests.bookings.helpers import create_accepted_booking, get_booking
from tests.helpers import read_json
from tests.payments.helpers import get_payment, open_payment


def test_paying_the_qr_makes_the_booking_paid(client, clock, integrations, learner, teacher):
    booking = create_accepted_booking(client, learner, teacher)
    integrations.payment_provider.success_delay = timedelta(seconds=5)
    payment = read_json(open_payment(client, learner, booking))

    clock.advance_time(timedelta(seconds=6))

    assert get_payment(client, learner, payment)["state"] == "succeeded"
    assert get_booking(client, learner, booking)["status"] == "paid"
