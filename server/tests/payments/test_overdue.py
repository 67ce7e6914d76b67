"""A booking whose 15 minutes have passed, and which can still be paid."""

from datetime import timedelta

import pytest

from tests.blocks.helpers import block_user
from tests.bookings.helpers import (
    cancel_booking,
    create_accepted_booking,
    create_paid_booking,
    get_booking,
    list_statuses,
)
from tests.helpers import (
    format_instant,
    parse_bangkok_time,
    read_error,
    read_json,
    run_periodic_jobs,
)
from tests.notifications.helpers import list_notification_kinds, list_notifications
from tests.payments.helpers import confirm_transfer, open_payment, receive_transfer
from tests.wallet.helpers import credit_wallet, get_balance_satang


def run_jobs_at(client, clock, *bangkok_times):
    for bangkok_time in bangkok_times:
        clock.set_time(parse_bangkok_time(bangkok_time))
        run_periodic_jobs(client)


def test_booking_says_until_when_it_can_be_paid(client, clock, learner, booking):
    clock.advance_time(timedelta(hours=2))

    due = get_booking(client, learner, booking)["paymentDue"]

    assert (due["isTimeHeld"], due["lessonCount"]) == (False, 1)
    assert due["expiresAt"] == format_instant("2027-02-27 09:00")


def test_notification_says_until_when_it_can_be_paid(client, clock, learner, booking):
    run_jobs_at(client, clock, "2027-02-26 09:15")

    assert list_notifications(client, learner)[0]["body"] == (
        "Mon 1 Mar at 10:00 with Ploy S. is no longer held."
        " If it stays free, you can pay until Sat 27 Feb at 09:00."
    )


def test_reminder_precedes_the_end_by_two_hours(client, clock, learner, booking):
    run_jobs_at(client, clock, "2027-02-26 09:15", "2027-02-27 06:59")
    assert list_notification_kinds(client, learner)[-1] == "booking_payment_overdue"

    run_jobs_at(client, clock, "2027-02-27 07:00")

    assert list_notification_kinds(client, learner)[-1] == "booking_payment_reminder"


def test_regeneration_brings_no_second_reminder(client, clock, learner, booking):
    run_jobs_at(client, clock, "2027-02-26 09:15", "2027-02-27 07:00")
    read_json(open_payment(client, learner, booking))

    run_jobs_at(client, clock, "2027-02-27 07:15", "2027-02-27 08:59")

    assert list_notification_kinds(client, learner).count("booking_payment_reminder") == 1


def test_learner_is_told_when_another_learner_confirms_the_time(
    client, clock, learner, other_learner, teacher, booking
):
    clock.advance_time(timedelta(minutes=15))
    create_paid_booking(client, other_learner, teacher, "2027-03-01 11:00")

    run_periodic_jobs(client)

    assert list_notification_kinds(client, learner)[-1] == "booking_time_taken"


def test_learner_is_told_when_another_learner_confirms_the_whole_series(
    client, clock, learner, other_learner, teacher
):
    create_accepted_booking(client, learner, teacher, weekCount=3)
    clock.advance_time(timedelta(minutes=15))
    create_paid_booking(client, other_learner, teacher, weekCount=3)

    run_periodic_jobs(client)

    assert list_notification_kinds(client, learner)[-1] == "booking_time_taken"


def test_transfer_that_precedes_the_expiry_job_leaves_no_prompt_to_pay(
    client, clock, learner, admin, payment
):
    clock.advance_time(timedelta(minutes=15))

    confirm_transfer(client, admin, payment)

    notifications = list_notifications(client, learner)
    assert [item["kind"] for item in notifications if not item["isRead"]] == ["booking_paid"]


def test_transfer_at_minute_16_confirms_the_lesson(client, clock, learner, payment):
    clock.advance_time(timedelta(minutes=16))

    assert receive_transfer(client, learner, payment)["state"] == "succeeded"
    assert list_statuses(client, learner) == ["paid"]


def test_booking_says_that_a_transfer_after_the_end_went_to_the_wallet(
    client, clock, learner, booking, payment
):
    clock.advance_time(timedelta(hours=24))

    receive_transfer(client, learner, payment)

    assert get_booking(client, learner, booking)["transferCreditSatang"] == 60_000
    assert list_notification_kinds(client, learner)[-1] == "booking_payment_returned"


def test_late_transfer_after_a_block_goes_to_the_wallet(client, clock, learner, teacher, payment):
    clock.advance_time(timedelta(minutes=16))
    block_user(client, teacher, learner)

    assert receive_transfer(client, learner, payment)["state"] == "refunded"


def test_taken_time_offers_another_booking_in_place_of_regeneration(
    client, clock, learner, other_learner, teacher, booking
):
    clock.advance_time(timedelta(minutes=15))
    create_paid_booking(client, other_learner, teacher)

    actions = set(get_booking(client, learner, booking)["allowedActions"])

    assert actions & {"pay", "regenerate", "book_again"} == {"book_again"}


def test_teacher_sees_that_the_time_was_taken(client, clock, other_learner, teacher, booking):
    clock.advance_time(timedelta(minutes=15))
    create_paid_booking(client, other_learner, teacher)

    assert get_booking(client, teacher, booking)["isSlotLost"]


def test_free_time_is_not_reported_as_taken(client, clock, teacher, booking):
    clock.advance_time(timedelta(minutes=15))

    assert not get_booking(client, teacher, booking)["isSlotLost"]


@pytest.mark.parametrize("party", ["learner", "teacher"])
def test_either_party_can_cancel(client, clock, request, learner, booking, party):
    clock.advance_time(timedelta(hours=2))

    read_json(cancel_booking(client, request.getfixturevalue(party), booking))

    assert list_statuses(client, learner, tab="cancelled") == ["cancelled"]


def test_cancellation_does_not_return_wallet_credit_twice(client, clock, learner, teacher):
    credit_wallet(client, learner, 20_000)
    booking = create_accepted_booking(client, learner, teacher, applyWalletCredit=True)
    clock.advance_time(timedelta(hours=2))

    read_json(cancel_booking(client, learner, booking))

    assert get_balance_satang(client, learner) == 20_000


def test_booking_that_expired_for_good_cannot_be_cancelled(client, clock, learner, booking):
    clock.advance_time(timedelta(hours=24))

    assert read_error(cancel_booking(client, learner, booking)) == (409, "booking_expired")


def test_booking_that_expired_for_good_has_nothing_due(client, clock, learner, booking):
    clock.advance_time(timedelta(hours=24))

    booking = get_booking(client, learner, booking)

    assert (booking["dueSatang"], booking["paymentDue"]) == (0, None)
