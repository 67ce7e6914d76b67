"""Where every satang ends up. A lesson costs 60,000 satang unless a test sets another price."""

from datetime import timedelta

import pytest

from tests.bookings.helpers import (
    MONDAY_10,
    cancel_booking,
    create_accepted_booking,
    create_booking,
    create_completed_booking,
    create_paid_booking,
    decline_booking,
)
from tests.factories import create_teacher
from tests.helpers import parse_bangkok_time, read_json, run_periodic_jobs
from tests.money.helpers import Amounts, get_amounts
from tests.payments.helpers import open_payment, send_transfer
from tests.wallet.helpers import credit_wallet, get_wallet

DAY_BEFORE_START = parse_bangkok_time(MONDAY_10) - timedelta(hours=24)
WALLET_AND_CASH = {"applyWalletCredit": True, "paymentMethod": "cash"}


@pytest.fixture
def wallet_satang(client, learner):
    """The opening balance of `learner`."""
    credit_wallet(client, learner, 20_000)
    return 20_000


def cancel_late(client, clock, learner, booking):
    clock.set_time(DAY_BEFORE_START)
    read_json(cancel_booking(client, learner, booking))


def create_expired_payment(client, clock, learner, booking):
    payment = read_json(open_payment(client, learner, booking))
    clock.advance_time(timedelta(minutes=15))
    run_periodic_jobs(client)
    return payment


def test_completed_qr_lesson_pays_the_teacher_less_the_fee(client, learner, teacher):
    create_completed_booking(client, learner, teacher)

    assert get_amounts(client, learner, teacher) == Amounts(qr=60_000, teacher=54_000, fee=6_000)


def test_cancellation_just_over_24_hours_ahead_refunds_everything(client, clock, learner, teacher):
    booking = create_paid_booking(client, learner, teacher)
    clock.set_time(DAY_BEFORE_START - timedelta(seconds=1))

    cancel_booking(client, learner, booking)

    assert get_amounts(client, learner, teacher) == Amounts(qr=60_000, learner=60_000)


def test_teacher_cancellation_at_the_start_refunds_everything(client, clock, learner, teacher):
    booking = create_paid_booking(client, learner, teacher)
    clock.set_time(parse_bangkok_time(MONDAY_10))

    cancel_booking(client, teacher, booking)

    assert get_amounts(client, learner, teacher) == Amounts(qr=60_000, learner=60_000)


def test_cancellation_exactly_24_hours_ahead_refunds_half(client, clock, learner, teacher):
    booking = create_paid_booking(client, learner, teacher)

    cancel_late(client, clock, learner, booking)

    amounts = get_amounts(client, learner, teacher)
    assert amounts == Amounts(qr=60_000, learner=30_000, teacher=27_000, fee=3_000)


def test_request_moves_wallet_credit_up_to_the_total_into_escrow(client, learner):
    teacher = create_teacher(client, prices={"piano": 50_000})
    credit_wallet(client, learner, 60_000)

    create_booking(client, learner, teacher, applyWalletCredit=True)

    amounts = get_amounts(client, learner, teacher, opening_balance_satang=60_000)
    assert amounts == Amounts(learner=-50_000, escrow=50_000)


def test_late_cancellation_halves_wallet_credit_and_qr_together(
    client, clock, learner, teacher, wallet_satang
):
    booking = create_paid_booking(client, learner, teacher, applyWalletCredit=True)

    cancel_late(client, clock, learner, booking)

    amounts = get_amounts(client, learner, teacher, opening_balance_satang=wallet_satang)
    assert amounts == Amounts(qr=40_000, learner=10_000, teacher=27_000, fee=3_000)


def test_qr_expiry_returns_the_wallet_credit(client, clock, learner, teacher, wallet_satang):
    booking = create_accepted_booking(client, learner, teacher, applyWalletCredit=True)

    create_expired_payment(client, clock, learner, booking)

    amounts = get_amounts(client, learner, teacher, opening_balance_satang=wallet_satang)
    assert amounts == Amounts(qr=0, learner=0, teacher=0, fee=0, escrow=0)


def test_late_payment_takes_the_wallet_credit_again(client, clock, learner, teacher, wallet_satang):
    booking = create_accepted_booking(client, learner, teacher, applyWalletCredit=True)
    payment = create_expired_payment(client, clock, learner, booking)

    send_transfer(client, payment)
    run_periodic_jobs(client)

    amounts = get_amounts(client, learner, teacher, opening_balance_satang=wallet_satang)
    assert amounts == Amounts(qr=40_000, learner=-20_000, escrow=60_000)


def test_paying_the_old_and_the_regenerated_qr_credits_one(client, clock, learner, teacher):
    booking = create_accepted_booking(client, learner, teacher)
    old_payment = create_expired_payment(client, clock, learner, booking)
    new_payment = read_json(open_payment(client, learner, booking))

    send_transfer(client, old_payment)
    send_transfer(client, new_payment)
    run_periodic_jobs(client)

    amounts = get_amounts(client, learner, teacher)
    assert amounts == Amounts(qr=120_000, learner=60_000, escrow=60_000)


def test_completed_cash_lesson_leaves_the_teacher_owing_the_fee(client, learner, teacher):
    create_completed_booking(client, learner, teacher, paymentMethod="cash")

    assert get_amounts(client, learner, teacher) == Amounts(teacher=-6_000, fee=6_000)


def test_completed_cash_lesson_passes_on_the_wallet_credit(client, learner, teacher, wallet_satang):
    create_completed_booking(client, learner, teacher, **WALLET_AND_CASH)

    amounts = get_amounts(client, learner, teacher, opening_balance_satang=wallet_satang)
    assert amounts == Amounts(learner=-20_000, teacher=14_000, fee=6_000)


def test_late_cancellation_of_a_cash_lesson_halves_the_wallet_credit(
    client, clock, learner, teacher, wallet_satang
):
    booking = create_accepted_booking(client, learner, teacher, **WALLET_AND_CASH)

    cancel_late(client, clock, learner, booking)

    amounts = get_amounts(client, learner, teacher, opening_balance_satang=wallet_satang)
    assert amounts == Amounts(learner=-10_000, teacher=9_000, fee=1_000)


def test_late_cancellation_of_a_cash_only_lesson_moves_nothing(client, clock, learner, teacher):
    booking = create_accepted_booking(client, learner, teacher, paymentMethod="cash")

    cancel_late(client, clock, learner, booking)

    amounts = get_amounts(client, learner, teacher)
    assert amounts == Amounts(qr=0, learner=0, teacher=0, fee=0, escrow=0)


def test_late_refund_of_an_odd_total_rounds_half_up(client, clock, learner):
    teacher = create_teacher(client, prices={"piano": 50_003})
    booking = create_paid_booking(client, learner, teacher)

    cancel_late(client, clock, learner, booking)

    amounts = get_amounts(client, learner, teacher)
    assert amounts == Amounts(qr=50_003, learner=25_002, teacher=22_501, fee=2_500)


def test_fee_of_half_a_satang_rounds_up(client, learner):
    teacher = create_teacher(client, prices={"piano": 50_005})

    create_completed_booking(client, learner, teacher)

    assert get_amounts(client, learner, teacher) == Amounts(qr=50_005, teacher=45_004, fee=5_001)


@pytest.mark.usefixtures("wallet_satang")
@pytest.mark.parametrize(
    ("cancelled_at", "expected_balance_satang"),
    [("2027-02-27 10:00", 60_000), ("2027-03-01 08:00", 30_000)],
    ids=["early", "late"],
)
def test_refund_of_wallet_credit_and_qr_goes_to_the_wallet(
    client, clock, learner, teacher, cancelled_at, expected_balance_satang
):
    booking = create_paid_booking(client, learner, teacher, applyWalletCredit=True)
    clock.set_time(parse_bangkok_time(cancelled_at))

    cancel_booking(client, learner, booking)

    assert get_wallet(client, learner)["balanceSatang"] == expected_balance_satang


@pytest.mark.usefixtures("wallet_satang")
def test_decline_before_payment_returns_only_the_wallet_credit(client, learner, teacher):
    booking = create_booking(client, learner, teacher, applyWalletCredit=True)

    decline_booking(client, teacher, booking)

    assert get_wallet(client, learner)["balanceSatang"] == 20_000
