from datetime import timedelta

from tests.blocks.helpers import block_user
from tests.bookings.helpers import create_accepted_booking
from tests.helpers import parse_bangkok_time, read_error, read_json, run_periodic_jobs
from tests.payments.helpers import open_payment, send_transfer
from tests.slots.helpers import list_slot_times
from tests.wallet.helpers import credit_wallet, get_balance_satang


def test_regeneration_issues_a_new_qr_for_15_minutes(client, clock, learner, booking, payment):
    clock.advance_time(timedelta(hours=5))

    new_payment = read_json(open_payment(client, learner, booking))

    assert new_payment["qrPayload"] != payment["qrPayload"]
    assert (new_payment["state"], new_payment["remainingSeconds"]) == ("pending", 900)


def test_regeneration_holds_the_slot_again(client, clock, learner, teacher, booking):
    clock.advance_time(timedelta(minutes=15))

    open_payment(client, learner, booking)

    assert "10:00" not in list_slot_times(client, learner, teacher, "2027-03-01")


def test_regeneration_is_refused_once_the_slot_is_taken(
    client, clock, learner, other_learner, teacher, booking
):
    clock.advance_time(timedelta(minutes=15))
    create_accepted_booking(client, other_learner, teacher)

    assert read_error(open_payment(client, learner, booking)) == (409, "slot_taken")


def test_regeneration_ends_24_hours_after_the_acceptance(client, clock, learner, booking):
    clock.advance_time(timedelta(hours=23))
    read_json(open_payment(client, learner, booking))

    clock.advance_time(timedelta(hours=1))

    assert read_error(open_payment(client, learner, booking)) == (409, "booking_expired")


def test_regeneration_ends_at_the_start(client, clock, learner, teacher):
    clock.set_time(parse_bangkok_time("2027-03-01 08:00"))
    booking = create_accepted_booking(client, learner, teacher, "2027-03-01 10:00")

    clock.set_time(parse_bangkok_time("2027-03-01 10:00"))

    assert read_error(open_payment(client, learner, booking)) == (409, "booking_expired")


def test_regeneration_applies_the_wallet_credit_again(client, clock, learner, teacher):
    credit_wallet(client, learner, 20_000)
    booking = create_accepted_booking(client, learner, teacher, applyWalletCredit=True)
    clock.advance_time(timedelta(minutes=15))

    payment = read_json(open_payment(client, learner, booking))

    assert (payment["amountSatang"], get_balance_satang(client, learner)) == (40_000, 0)


def test_regeneration_spends_the_late_payment_and_no_other_credit(
    client, clock, learner, booking, payment
):
    credit_wallet(client, learner, 10_000)
    clock.advance_time(timedelta(minutes=16))
    send_transfer(client, payment, amount_satang=45_000)
    run_periodic_jobs(client)

    payment = read_json(open_payment(client, learner, booking))

    assert (payment["amountSatang"], get_balance_satang(client, learner)) == (15_000, 10_000)


def test_regeneration_is_refused_after_a_block(client, clock, learner, teacher, booking):
    clock.advance_time(timedelta(minutes=15))
    block_user(client, teacher, learner)

    assert read_error(open_payment(client, learner, booking)) == (403, "user_blocked")
