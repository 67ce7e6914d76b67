from datetime import timedelta

from tests.bookings.helpers import (
    MONDAY_10,
    accept_booking,
    cancel_booking,
    cancel_series,
    create_accepted_booking,
    create_booking,
    create_completed_booking,
    create_paid_booking,
    decline_booking,
    get_booking,
    list_start_dates,
    list_statuses,
    propose_reschedule,
    quote_booking,
    request_booking,
)
from tests.helpers import format_instant, parse_bangkok_time, read_error, read_json
from tests.notifications.helpers import list_notification_kinds
from tests.payments.helpers import open_payment, pay_booking
from tests.wallet.helpers import credit_wallet, get_balance_satang

SECOND_MONDAY = "2027-03-08 10:00"


def list_lessons(client, user, booking):
    return get_booking(client, user, booking)["series"]["lessons"]


def list_lesson_statuses(client, user, booking):
    return [lesson["status"] for lesson in list_lessons(client, user, booking)]


def test_quote_marks_a_taken_date_and_leaves_it_out_of_the_total(
    client, learner, other_learner, teacher
):
    create_accepted_booking(client, other_learner, teacher, SECOND_MONDAY)

    quote = read_json(quote_booking(client, learner, teacher, weekCount=3))

    assert [lesson["isFree"] for lesson in quote["lessons"]] == [True, False, True]
    assert quote["totalSatang"] == 120_000


def test_request_leaves_out_a_taken_date(client, learner, other_learner, teacher):
    create_accepted_booking(client, other_learner, teacher, SECOND_MONDAY)

    booking = create_booking(client, learner, teacher, weekCount=3)

    assert list_start_dates(booking["series"]["lessons"]) == ["2027-03-01", "2027-03-15"]


def test_request_leaves_out_a_skipped_date(client, learner, teacher):
    skipped_times = [format_instant(SECOND_MONDAY)]

    booking = create_booking(client, learner, teacher, weekCount=3, skippedStartTimes=skipped_times)

    assert list_start_dates(booking["series"]["lessons"]) == ["2027-03-01", "2027-03-15"]


def test_first_date_cannot_be_skipped(client, learner, teacher):
    response = request_booking(
        client, learner, teacher, skippedStartTimes=[format_instant(MONDAY_10)]
    )

    assert read_error(response) == (422, "invalid_input")


def test_one_acceptance_and_one_qr_confirm_every_lesson(client, learner, teacher):
    booking = create_accepted_booking(client, learner, teacher, weekCount=12)

    payment = pay_booking(client, learner, booking)

    assert payment["amountSatang"] == 720_000
    assert list_lesson_statuses(client, learner, booking) == ["paid"] * 12


def test_each_step_of_a_series_sends_one_notification(client, learner, teacher):
    booking = create_paid_booking(client, learner, teacher, weekCount=4)

    cancel_series(client, learner, booking)

    expected_kinds = ["series_requested", "booking_paid", "series_cancelled"]
    assert list_notification_kinds(client, teacher) == expected_kinds


def test_one_decline_returns_the_credit_of_every_lesson(client, learner, teacher):
    credit_wallet(client, learner, 90_000)
    booking = create_booking(client, learner, teacher, weekCount=3, applyWalletCredit=True)

    decline_booking(client, teacher, booking)

    assert list_lesson_statuses(client, learner, booking) == ["declined"] * 3
    assert get_balance_satang(client, learner) == 90_000


def test_acceptance_declines_a_date_that_was_taken_since(client, learner, other_learner, teacher):
    booking = create_booking(client, learner, teacher, weekCount=3)
    create_accepted_booking(client, other_learner, teacher, SECOND_MONDAY)

    accept_booking(client, teacher, booking)

    assert list_lesson_statuses(client, learner, booking) == ["accepted", "declined", "accepted"]


def test_qr_asks_for_what_the_wallet_credit_leaves(client, learner, teacher):
    credit_wallet(client, learner, 90_000)
    booking = create_accepted_booking(client, learner, teacher, weekCount=4, applyWalletCredit=True)

    assert read_json(open_payment(client, learner, booking))["amountSatang"] == 150_000


def test_cancelling_an_unpaid_lesson_lowers_the_qr_but_keeps_its_deadline(
    client, clock, learner, teacher
):
    booking = create_accepted_booking(client, learner, teacher, weekCount=3)
    open_payment(client, learner, booking)
    clock.advance_time(timedelta(minutes=5))

    cancel_booking(client, learner, booking["series"]["lessons"][2])

    payment = read_json(open_payment(client, learner, booking))
    assert (payment["amountSatang"], payment["remainingSeconds"]) == (120_000, 600)


def test_cancelling_the_only_lesson_with_an_amount_due_confirms_the_others(
    client, learner, teacher
):
    credit_wallet(client, learner, 120_000)
    booking = create_accepted_booking(client, learner, teacher, weekCount=3, applyWalletCredit=True)

    cancel_booking(client, learner, booking["series"]["lessons"][2])

    assert list_lesson_statuses(client, learner, booking) == ["paid", "paid", "cancelled"]


def test_regeneration_leaves_out_a_date_that_was_taken_since(
    client, clock, learner, other_learner, teacher
):
    booking = create_accepted_booking(client, learner, teacher, weekCount=3)
    clock.advance_time(timedelta(minutes=15))
    create_accepted_booking(client, other_learner, teacher, SECOND_MONDAY)

    payment = pay_booking(client, learner, booking)

    assert payment["amountSatang"] == 120_000
    assert list_lesson_statuses(client, learner, booking) == ["paid", "expired", "paid"]


def test_lesson_of_an_unconfirmed_series_cannot_be_moved(client, learner, teacher):
    booking = create_booking(client, learner, teacher, weekCount=2)

    response = propose_reschedule(client, learner, booking, SECOND_MONDAY)

    assert read_error(response) == (409, "reschedule_unavailable")


def test_paid_lesson_is_cancelled_alone(client, learner, teacher):
    booking = create_paid_booking(client, learner, teacher, weekCount=3)

    cancel_booking(client, learner, booking["series"]["lessons"][1])

    assert list_lesson_statuses(client, learner, booking) == ["paid", "cancelled", "paid"]
    assert get_balance_satang(client, learner) == 60_000


def test_cancelling_the_remaining_lessons_applies_the_rule_to_each(client, clock, learner, teacher):
    booking = create_completed_booking(client, learner, teacher, weekCount=3)
    clock.set_time(parse_bangkok_time("2027-03-08 08:00"))

    cancel_series(client, learner, booking)

    assert list_lesson_statuses(client, learner, booking) == ["completed", "cancelled", "cancelled"]
    assert get_balance_satang(client, learner) == 30_000 + 60_000


def test_remaining_lessons_cannot_be_cancelled_twice(client, learner, teacher):
    booking = create_paid_booking(client, learner, teacher, weekCount=2)
    cancel_series(client, learner, booking)

    assert read_error(cancel_series(client, learner, booking)) == (409, "invalid_transition")


def test_cancel_series_is_offered_only_while_another_lesson_remains(client, learner, teacher):
    first_lesson = create_completed_booking(client, learner, teacher, weekCount=2)

    last_lesson = get_booking(client, learner, first_lesson["series"]["lessons"][1])

    assert "cancel_series" in first_lesson["allowedActions"]
    assert "cancel_series" not in last_lesson["allowedActions"]


def test_request_does_not_expire_at_the_start_of_a_cancelled_lesson(
    client, clock, learner, teacher
):
    clock.set_time(parse_bangkok_time("2027-03-01 08:00"))
    first_lesson = create_booking(client, learner, teacher, weekCount=2)
    cancel_booking(client, learner, first_lesson)

    clock.set_time(parse_bangkok_time(MONDAY_10))

    assert list_statuses(client, learner) == ["requested", "cancelled"]


def test_detail_applies_the_deadline_of_the_other_lessons(client, clock, learner, teacher):
    first_lesson = create_booking(client, learner, teacher, weekCount=2)
    cancel_booking(client, learner, first_lesson)

    clock.advance_time(timedelta(hours=24))

    assert list_lesson_statuses(client, learner, first_lesson) == ["cancelled", "expired"]
