"""Two different actions race for the same money. Either may win, but never both."""

from datetime import timedelta
from functools import partial

import pytest

from app.auth.sessions import authenticate_token
from app.bookings.input_schemas import BookingInput
from app.bookings.requesting.requests import create_booking
from app.errors import UnauthenticatedError
from tests.admin.helpers import suspend_user
from tests.bookings import helpers as bookings
from tests.helpers import read_json, run_in_parallel, run_periodic_jobs, run_transaction
from tests.money.helpers import Amounts, get_amounts
from tests.payments.helpers import confirm_transfer, get_payment, open_payment, send_transfer
from tests.reports.helpers import create_report, resolve_report
from tests.wallet import helpers as wallet

REFUNDED = Amounts(qr=60_000, learner=60_000)
EARNED = Amounts(qr=60_000, teacher=54_000, fee=6_000)


def race_requests(*calls):
    """Return the status codes in ascending order. A deadlock would answer 503."""
    responses = run_in_parallel(calls)
    assert not any(response.is_server_error for response in responses)
    return sorted(response.status_code for response in responses)


def test_parallel_withdrawals_cannot_overdraw(client, learner):
    wallet.credit_wallet(client, learner, 60_000)
    withdraw = partial(wallet.post_withdrawal, client, learner, 40_000)

    assert race_requests(withdraw, withdraw, withdraw) == [201, 422, 422]


def test_withdrawal_and_booking_cannot_spend_the_same_credit(client, learner, teacher):
    wallet.credit_wallet(client, learner, 60_000)
    fields = {"applyWalletCredit": True, "expectedTotalSatang": 60_000}

    race_requests(
        partial(wallet.post_withdrawal, client, learner, 60_000),
        partial(bookings.request_booking, client, learner, teacher, **fields),
    )

    assert wallet.get_balance_satang(client, learner) == 0


def test_withdrawal_is_either_approved_or_rejected(client, learner, admin):
    wallet.credit_wallet(client, learner, 60_000)
    withdrawal = wallet.create_withdrawal(client, learner, 60_000)
    wallet.take_withdrawal(client, admin, withdrawal)

    status_codes = race_requests(
        partial(wallet.approve_withdrawal, client, admin, withdrawal),
        partial(wallet.reject_withdrawal, client, admin, withdrawal),
    )

    assert status_codes == [200, 409]


def test_cancellations_by_both_parties_refund_once(client, learner, teacher):
    booking = bookings.create_paid_booking(client, learner, teacher)

    race_requests(
        partial(bookings.cancel_booking, client, learner, booking),
        partial(bookings.cancel_booking, client, teacher, booking),
    )

    assert get_amounts(client, learner, teacher) == REFUNDED


def test_payment_during_a_suspension_reaches_the_wallet(client, learner, teacher, admin):
    booking = bookings.create_accepted_booking(client, learner, teacher)
    payment = read_json(open_payment(client, learner, booking))

    race_requests(
        partial(confirm_transfer, client, admin, payment, "BANK1"),
        partial(suspend_user, client, admin, teacher),
    )

    assert get_amounts(client, learner, teacher) == REFUNDED


def test_transfer_seen_by_the_app_the_job_and_staff_counts_once(
    client, clock, learner, teacher, admin
):
    booking = bookings.create_accepted_booking(client, learner, teacher)
    payment = read_json(open_payment(client, learner, booking))
    clock.advance_time(timedelta(minutes=15))
    send_transfer(client, payment, bank_reference="BANK1")

    run_in_parallel(
        [
            partial(get_payment, client, learner, payment),
            partial(run_periodic_jobs, client),
            partial(confirm_transfer, client, admin, payment, "BANK1"),
        ]
    )

    assert get_amounts(client, learner, teacher) == Amounts(qr=60_000, escrow=60_000)


def test_lesson_is_either_completed_or_cancelled(client, learner, teacher):
    booking = bookings.create_paid_booking(client, learner, teacher)
    bookings.advance_booking_to(client, teacher, booking, "teaching")
    post_action = partial(bookings.post_booking_action, client, teacher, booking)

    race_requests(
        partial(post_action, "advance", targetStatus="completed"),
        partial(post_action, "cancel", expectedRefundSatang=60_000),
    )

    assert get_amounts(client, learner, teacher) in (EARNED, REFUNDED)


def test_opposite_resolutions_of_two_reports_apply_one(client, learner, teacher, admin):
    booking = bookings.create_paid_booking(client, learner, teacher)
    bookings.advance_booking_to(client, teacher, booking, "arrived")
    learner_report = create_report(client, learner, "booking", booking["id"], "no_show")
    teacher_report = create_report(client, teacher, "booking", booking["id"], "no_show")

    status_codes = race_requests(
        partial(resolve_report, client, admin, learner_report, "teacher_cancellation"),
        partial(resolve_report, client, admin, teacher_report, "completion"),
    )

    assert status_codes == [200, 409]


@pytest.mark.parametrize("suspended_party", ["learner", "teacher"])
def test_request_during_a_suspension_keeps_no_credit(
    client, learner, teacher, admin, suspended_party
):
    wallet.credit_wallet(client, learner, 60_000)
    fields = {"applyWalletCredit": True, "expectedTotalSatang": 60_000}
    parties = {"learner": learner, "teacher": teacher}

    race_requests(
        partial(suspend_user, client, admin, parties[suspended_party]),
        partial(bookings.request_booking, client, learner, teacher, **fields),
    )

    assert get_amounts(client, learner, teacher) == REFUNDED


def test_learner_suspended_after_authentication_cannot_request(client, learner, teacher, admin):
    body = BookingInput(**bookings.build_booking_input(teacher, expectedTotalSatang=60_000))

    def request_across_suspension(transaction):
        authenticated_learner = authenticate_token(transaction, learner.token).user
        suspend_user(client, admin, learner)
        create_booking(transaction, authenticated_learner, body, "request-1")

    with pytest.raises(UnauthenticatedError):
        run_transaction(client, request_across_suspension)
