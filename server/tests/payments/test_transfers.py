from datetime import timedelta

from tests.bookings.helpers import (
    cancel_booking,
    create_accepted_booking,
    create_paid_booking,
    list_statuses,
)
from tests.helpers import read_json, run_periodic_jobs
from tests.payments.helpers import get_payment, open_payment, send_transfer
from tests.wallet.helpers import get_balance_satang, list_wallet_rows


def test_late_payment_reported_twice_is_credited_once_and_takes_no_slot(
    client, clock, learner, other_learner, teacher, payment
):
    clock.advance_time(timedelta(minutes=16))
    create_paid_booking(client, other_learner, teacher)

    for _ in range(2):
        send_transfer(client, payment, bank_reference="BANK1")
        run_periodic_jobs(client)

    assert list_statuses(client, learner) == ["expired"]
    assert list_statuses(client, other_learner) == ["paid"]
    assert list_wallet_rows(client, learner) == [("late_payment", 60_000)]


def test_instance_with_a_slow_clock_cannot_pay_for_a_slot_taken_since(
    client, clock, learner, other_learner, teacher, payment
):
    clock.advance_time(timedelta(minutes=15))
    create_accepted_booking(client, other_learner, teacher)
    clock.advance_time(timedelta(seconds=-1))

    send_transfer(client, payment)

    assert get_payment(client, learner, payment)["state"] == "refunded"


def test_payment_after_a_cancellation_goes_to_the_wallet(
    client, learner, teacher, booking, payment
):
    cancel_booking(client, teacher, booking)

    send_transfer(client, payment)

    assert get_payment(client, learner, payment)["walletCreditSatang"] == 60_000
    assert get_balance_satang(client, learner) == 60_000


def test_second_transfer_for_one_qr_goes_to_the_wallet(client, learner, payment):
    send_transfer(client, payment, bank_reference="BANK1")
    send_transfer(client, payment, bank_reference="BANK2")

    assert get_payment(client, learner, payment)["state"] == "succeeded"
    assert list_wallet_rows(client, learner) == [("surplus_payment", 60_000)]


def test_overpayment_pays_the_booking_and_credits_the_surplus(client, learner, payment):
    send_transfer(client, payment, amount_satang=65_000)

    assert get_payment(client, learner, payment)["state"] == "succeeded"
    assert list_wallet_rows(client, learner) == [("surplus_payment", 5_000)]


def test_paying_the_old_qr_completes_the_regenerated_payment(
    client, clock, learner, booking, payment
):
    clock.advance_time(timedelta(minutes=15))
    new_payment = read_json(open_payment(client, learner, booking))

    send_transfer(client, payment)
    run_periodic_jobs(client)

    assert get_payment(client, learner, new_payment)["state"] == "succeeded"


def test_job_finds_a_transfer_for_an_expired_payment(client, clock, learner, payment):
    clock.advance_time(timedelta(minutes=15))
    run_periodic_jobs(client)
    send_transfer(client, payment)

    run_periodic_jobs(client)

    assert list_statuses(client, learner) == ["paid"]
