"""What the quote warns of, and the cause that a refused request names."""

import pytest

from tests.blocks.helpers import block_user
from tests.bookings.helpers import (
    accept_booking,
    cancel_booking,
    create_accepted_booking,
    create_booking,
    list_bookings,
    quote_booking,
    request_booking,
)
from tests.factories import ALL_HOURS, create_teacher
from tests.helpers import read_error, read_json
from tests.series.helpers import preview_move
from tests.wallet.helpers import credit_wallet, get_balance_satang


@pytest.mark.parametrize(
    ("start", "expected_code"),
    [
        ("2027-02-22 10:00", "slot_passed"),
        ("2027-03-02 10:00", "slot_outside_hours"),
        ("2027-06-28 10:00", "slot_too_far"),
    ],
)
def test_quote_and_refusal_name_the_same_cause(client, learner, teacher, start, expected_code):
    quote = read_json(quote_booking(client, learner, teacher, start))

    assert quote["startObstacle"] == expected_code
    assert read_error(request_booking(client, learner, teacher, start)) == (409, expected_code)


def test_start_within_the_minimum_notice_is_refused(client, learner):
    teacher = create_teacher(client, rules=ALL_HOURS, min_notice_hours=24)

    response = request_booking(client, learner, teacher, "2027-02-27 08:30")

    assert read_error(response) == (409, "notice_too_short")


def test_minimum_notice_applies_only_to_the_learners_move(client, learner):
    teacher = create_teacher(client, rules=ALL_HOURS, min_notice_hours=24)
    booking = create_accepted_booking(client, learner, teacher)

    [learner_move] = preview_move(client, learner, booking, "2027-02-26 15:00")["moves"]
    [teacher_move] = preview_move(client, teacher, booking, "2027-02-26 15:00")["moves"]

    assert (learner_move["obstacle"], teacher_move["obstacle"]) == ("notice_too_short", None)


def test_series_date_beyond_the_horizon_is_too_far(client, learner, teacher):
    quote = read_json(quote_booking(client, learner, teacher, "2027-06-21 10:00", weekCount=2))

    assert [lesson["obstacle"] for lesson in quote["lessons"]] == [None, "slot_too_far"]


def test_acceptance_outside_the_teachers_own_hours_says_so(client, learner, teacher):
    booking = create_booking(client, learner, teacher)
    no_hours = {"rules": [], "exceptions": []}
    read_json(client.put("/me/availability", json=no_hours, headers=teacher.headers))

    assert read_error(accept_booking(client, teacher, booking)) == (409, "slot_outside_hours")


@pytest.mark.parametrize("week_count", [1, 4])
def test_identical_request_is_refused_and_linked(client, learner, teacher, week_count):
    booking = create_booking(client, learner, teacher, weekCount=week_count)

    quote = read_json(quote_booking(client, learner, teacher, weekCount=week_count))
    response = request_booking(client, learner, teacher, weekCount=week_count)

    assert quote["duplicateBookingId"] == booking["id"]
    assert read_error(response) == (409, "duplicate_request")


def test_cancelled_request_can_be_sent_again(client, learner, teacher):
    cancel_booking(client, learner, create_booking(client, learner, teacher))

    assert request_booking(client, learner, teacher).status_code == 201


def test_request_onto_an_own_lesson_is_warned_of_and_allowed(client, learner, teacher):
    other_booking = create_booking(client, learner, create_teacher(client), "2027-03-08 10:30")

    quote = read_json(quote_booking(client, learner, teacher, weekCount=4))

    assert [overlap["id"] for overlap in quote["overlaps"]] == [other_booking["id"]]
    assert request_booking(client, learner, teacher, weekCount=4).status_code == 201


def test_lesson_that_starts_at_the_end_is_no_overlap(client, learner, teacher):
    create_booking(client, learner, create_teacher(client), "2027-03-01 11:00")

    assert read_json(quote_booking(client, learner, teacher))["overlaps"] == []


def test_credit_spent_since_the_quote_is_refused(client, learner, teacher):
    credit_wallet(client, learner, 10_000)

    response = request_booking(
        client, learner, teacher, applyWalletCredit=True, expectedDueSatang=0
    )

    assert read_error(response) == (409, "price_changed")
    assert (list_bookings(client, learner), get_balance_satang(client, learner)) == ([], 10_000)


def test_quote_tells_a_blocked_learner(client, learner, teacher):
    block_user(client, teacher, learner)

    assert read_error(quote_booking(client, learner, teacher)) == (403, "user_blocked")


def test_cash_lesson_has_no_free_cancellation_to_end(client, learner):
    teacher = create_teacher(client, rules=ALL_HOURS)
    booking = create_accepted_booking(client, learner, teacher, paymentMethod="cash")

    preview = preview_move(client, learner, booking, "2027-02-26 15:00")

    assert (preview["freeCancellationChange"], booking["freeCancellationUntil"]) == (None, None)
