from datetime import timedelta

from tests.bookings.helpers import cancel_booking, get_booking
from tests.helpers import read_json
from tests.notifications.helpers import list_notifications
from tests.payments.helpers import open_payment, receive_transfer
from tests.wallet.helpers import get_balance_satang

QR_AMOUNT_OF_100_BAHT = "5406100.00"


def test_qr_asks_for_the_rest(client, learner, payment):
    payment = receive_transfer(client, learner, payment, 50_000)

    assert (payment["receivedSatang"], payment["amountSatang"]) == (50_000, 10_000)
    assert QR_AMOUNT_OF_100_BAHT in payment["qrPayload"]


def test_learner_is_told_the_rest(client, learner, payment):
    receive_transfer(client, learner, payment, 50_000)

    assert list_notifications(client, learner)[0]["body"].startswith("Pay the remaining ฿100 ")


def test_parts_add_up(client, learner, booking, payment):
    receive_transfer(client, learner, payment, 50_000)

    receive_transfer(client, learner, payment, 10_000)

    assert get_booking(client, learner, booking)["status"] == "paid"
    assert get_balance_satang(client, learner) == 0


def test_parts_on_either_side_of_the_deadline_add_up(client, clock, learner, booking, payment):
    receive_transfer(client, learner, payment, 30_000)
    clock.advance_time(timedelta(minutes=16))
    receive_transfer(client, learner, payment, 20_000)

    receive_transfer(client, learner, payment, 10_000)

    assert get_booking(client, learner, booking)["status"] == "paid"
    assert get_balance_satang(client, learner) == 0


def test_regenerated_qr_asks_for_the_rest(client, clock, learner, booking, payment):
    receive_transfer(client, learner, payment, 50_000)
    clock.advance_time(timedelta(hours=2))

    assert read_json(open_payment(client, learner, booking))["amountSatang"] == 10_000


def test_cancellation_refunds_the_part(client, learner, booking, payment):
    receive_transfer(client, learner, payment, 50_000)

    cancel_booking(client, learner, booking)

    assert get_balance_satang(client, learner) == 50_000
