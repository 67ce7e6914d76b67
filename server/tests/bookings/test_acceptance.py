from collections import Counter
from functools import partial

import pytest

from tests.availability.helpers import MONDAY, build_blocked_day, build_rule, put_availability
from tests.blocks.helpers import block_user
from tests.bookings.helpers import (
    accept_booking,
    create_accepted_booking,
    create_booking,
    create_distinct_requests,
    decline_booking,
)
from tests.factories import create_teacher
from tests.helpers import format_instant, read_error, run_in_parallel
from tests.notifications.helpers import list_notification_kinds
from tests.wallet.helpers import credit_wallet, get_balance_satang


def test_qr_acceptance_starts_the_payment_deadline(client, learner, teacher):
    booking = create_accepted_booking(client, learner, teacher)

    assert booking["expiresAt"] == format_instant("2027-02-26 09:15")
    assert list_notification_kinds(client, learner) == ["booking_payment_due"]


def test_cash_acceptance_confirms_without_a_deadline(client, learner, teacher):
    booking = create_accepted_booking(client, learner, teacher, paymentMethod="cash")

    assert (booking["nextStatus"], booking["expiresAt"]) == ("travelling", None)


def test_qr_booking_with_nothing_due_is_paid_on_acceptance(client, learner, teacher):
    credit_wallet(client, learner, 60_000)

    booking = create_accepted_booking(client, learner, teacher, applyWalletCredit=True)

    assert booking["status"] == "paid"


def test_decline_returns_the_wallet_credit(client, learner, teacher):
    credit_wallet(client, learner, 20_000)
    booking = create_booking(client, learner, teacher, applyWalletCredit=True)

    decline_booking(client, teacher, booking)

    assert get_balance_satang(client, learner) == 20_000


def test_decline_notifies_the_learner(client, learner, teacher):
    decline_booking(client, teacher, create_booking(client, learner, teacher))

    assert list_notification_kinds(client, learner) == ["booking_declined"]


def test_fifty_parallel_acceptances_of_overlapping_requests_leave_one(
    client, learner, other_learner, teacher
):
    bookings = create_distinct_requests(client, learner, teacher, "2027-03-01 10:00", 25)
    bookings += create_distinct_requests(client, other_learner, teacher, "2027-03-01 10:30", 25)

    responses = run_in_parallel(
        [partial(accept_booking, client, teacher, booking) for booking in bookings]
    )

    assert Counter(map(read_error, responses)) == {(200, None): 1, (409, "slot_taken"): 49}
    learner_kinds = list_notification_kinds(client, learner)
    other_learner_kinds = list_notification_kinds(client, other_learner)
    assert learner_kinds + other_learner_kinds == ["booking_payment_due"]


def test_request_on_a_day_blocked_since_cannot_be_accepted(client, learner, teacher):
    los_angeles_time = "2027-02-28T19:00:00-08:00"
    booking = create_booking(client, learner, teacher, startAt=los_angeles_time)
    rules = [build_rule(MONDAY, "10:00", "14:00")]
    put_availability(client, teacher, rules=rules, exceptions=[build_blocked_day("2027-03-01")])

    assert read_error(accept_booking(client, teacher, booking)) == (409, "slot_outside_hours")


def test_declined_request_cannot_be_accepted(client, learner, teacher):
    booking = create_booking(client, learner, teacher)
    decline_booking(client, teacher, booking)

    assert read_error(accept_booking(client, teacher, booking)) == (409, "invalid_transition")


def test_learner_cannot_accept_their_own_request(client, learner, teacher):
    booking = create_booking(client, learner, teacher)

    assert read_error(accept_booking(client, learner, booking)) == (403, "forbidden")


def test_another_teacher_cannot_accept(client, learner, teacher):
    booking = create_booking(client, learner, teacher)

    assert read_error(accept_booking(client, create_teacher(client), booking)) == (404, "not_found")


def test_request_cannot_be_accepted_after_a_block(client, learner, teacher):
    booking = create_booking(client, learner, teacher)
    block_user(client, learner, teacher)

    assert read_error(accept_booking(client, teacher, booking)) == (403, "user_blocked")


@pytest.mark.parametrize(
    ("balance_satang", "payment_method", "expected_result"),
    [
        (-200_000, "cash", (200, None)),
        (-200_001, "cash", (409, "cash_debt_limit")),
        (-200_001, "qr", (200, None)),
    ],
)
def test_debt_above_2000_baht_stops_only_cash_acceptances(
    client, learner, teacher, balance_satang, payment_method, expected_result
):
    credit_wallet(client, teacher, balance_satang)
    booking = create_booking(client, learner, teacher, paymentMethod=payment_method)

    assert read_error(accept_booking(client, teacher, booking)) == expected_result
