from datetime import timedelta

from tests.bookings.helpers import create_accepted_booking, get_booking
from tests.helpers import read_json
from tests.payments.helpers import get_payment, open_payment


def test_qr_expires_after_15_minutes_and_offers_regeneration(client, clock, learner, teacher):
    booking = create_accepted_booking(client, learner, teacher)
    payment = read_json(open_payment(client, learner, booking))

    clock.advance_time(timedelta(minutes=15))

    payment = get_payment(client, learner, payment)
    assert (payment["state"], payment["canRegenerate"]) == ("expired", True)
    assert "regenerate" in get_booking(client, learner, booking)["allowedActions"]
