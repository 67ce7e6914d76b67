import pytest

from app.bookings.models import Booking
from app.bookings.requesting.continuation import suggest_continuation
from tests.blocks.helpers import block_user
from tests.bookings.helpers import (
    create_booking,
    create_paid_booking,
    decline_booking,
    move_booking,
    quote_booking,
)
from tests.helpers import (
    format_instant,
    parse_bangkok_time,
    read_json,
    run_periodic_jobs,
    run_transaction,
)
from tests.learner_profiles.helpers import create_profile
from tests.notifications.helpers import list_notifications
from tests.series.helpers import complete_lessons, get_continuation, get_series

NEXT_TERM_START = "2027-03-29 10:00"


@pytest.fixture
def ending_series(client, teacher, series):
    complete_lessons(client, teacher, series, 2)
    return series


def is_continuation_offered(client, user, series):
    return get_series(client, user, series)["continuation"] is not None


def list_prompt_kinds(client, learner):
    notifications = list_notifications(client, learner)
    return [item["kind"] for item in notifications if item["target"]["type"] == "continuation"]


def test_three_remaining_lessons_offer_nothing(client, learner, teacher, series):
    complete_lessons(client, teacher, series, 1)

    assert not is_continuation_offered(client, learner, series)
    assert list_prompt_kinds(client, learner) == []


def test_two_remaining_lessons_offer_the_next_term(client, learner, ending_series):
    assert get_series(client, learner, ending_series)["continuation"] == {
        "startAt": format_instant(NEXT_TERM_START),
        "weekCount": 4,
        "unavailableLessons": [],
    }


def test_teacher_is_offered_nothing(client, teacher, ending_series):
    assert not is_continuation_offered(client, teacher, ending_series)


def test_block_ends_the_offer(client, learner, teacher, ending_series):
    block_user(client, teacher, learner)

    assert not is_continuation_offered(client, learner, ending_series)


def test_whole_term_sends_one_notification(client, learner, teacher, series):
    complete_lessons(client, teacher, series, 4)

    assert list_prompt_kinds(client, learner) == ["continuation_due"]


def test_lessons_that_were_never_completed_do_not_delay_the_offer(client, clock, learner, series):
    clock.set_time(parse_bangkok_time("2027-03-08 11:00"))

    assert is_continuation_offered(client, learner, series)


def test_reminder_of_the_second_last_lesson_sends_the_notification(client, clock, learner, series):
    clock.set_time(parse_bangkok_time("2027-03-14 10:00"))

    run_periodic_jobs(client)

    assert list_prompt_kinds(client, learner) == ["continuation_due"]


def test_block_prevents_the_notification(client, clock, learner, teacher, series):
    block_user(client, teacher, learner)
    clock.set_time(parse_bangkok_time("2027-03-14 10:00"))

    run_periodic_jobs(client)

    assert list_prompt_kinds(client, learner) == []


def test_next_term_on_another_weekday_ends_the_offer(client, learner, teacher, ending_series):
    create_booking(client, learner, teacher, "2027-04-01 10:00", weekCount=4)

    assert not is_continuation_offered(client, learner, ending_series)


def test_next_term_of_a_concurrent_series_keeps_the_offer(client, learner, teacher, ending_series):
    create_paid_booking(client, learner, teacher, "2027-03-11 10:00", weekCount=3)

    create_booking(client, learner, teacher, "2027-04-01 10:00", weekCount=4)

    assert is_continuation_offered(client, learner, ending_series)


def test_request_for_the_next_term_ends_the_offer(client, learner, teacher, ending_series):
    create_booking(client, learner, teacher, NEXT_TERM_START, weekCount=4)

    assert not is_continuation_offered(client, learner, ending_series)


def test_continuation_names_the_requested_next_term(client, learner, teacher, series):
    next_term = create_booking(client, learner, teacher, NEXT_TERM_START, weekCount=4)

    assert get_continuation(client, learner, series)["nextTermBookingId"] == next_term["id"]


def test_term_of_another_child_does_not_continue_a_single_lesson(client, learner, teacher):
    profile_ids = [create_profile(client, learner)["id"]]
    lesson = create_paid_booking(client, learner, teacher, learnerProfileIds=profile_ids)

    create_booking(client, learner, teacher, NEXT_TERM_START, weekCount=4)

    assert get_continuation(client, learner, lesson)["nextTermBookingId"] is None


def test_declined_next_term_restores_the_offer(client, learner, teacher, ending_series):
    next_term = create_booking(client, learner, teacher, NEXT_TERM_START, weekCount=4)

    decline_booking(client, teacher, next_term)

    assert is_continuation_offered(client, learner, ending_series)


def test_term_of_another_child_keeps_the_offer(client, learner, teacher, ending_series):
    fields = {"weekCount": 4, "learnerProfileIds": [create_profile(client, learner)["id"]]}

    create_booking(client, learner, teacher, NEXT_TERM_START, **fields)

    assert is_continuation_offered(client, learner, ending_series)


def test_taken_first_week_is_named_and_passed_over(client, learner, other_learner, teacher, series):
    create_paid_booking(client, other_learner, teacher, NEXT_TERM_START)

    continuation = get_continuation(client, learner, series)

    [lesson] = continuation["unavailableLessons"]
    assert (lesson["startAt"], lesson["obstacle"]) == (
        format_instant(NEXT_TERM_START),
        "slot_taken",
    )
    assert continuation["startAt"] == format_instant("2027-04-05 10:00")


@pytest.mark.parametrize(
    ("include_following", "expected_start"), [(True, "2027-03-30 16:00"), (False, NEXT_TERM_START)]
)
def test_only_a_move_of_the_series_changes_the_next_term(
    client, learner, teacher, series, lessons, include_following, expected_start
):
    fields = {"includeFollowing": include_following}

    move_booking(client, learner, teacher, lessons[2], "2027-03-16 16:00", **fields)

    assert get_continuation(client, learner, series)["startAt"] == format_instant(expected_start)


def test_term_that_ended_long_ago_continues_next_week(client, clock, learner, series):
    clock.set_time(parse_bangkok_time("2027-05-03 10:00"))

    assert get_continuation(client, learner, series)["startAt"] == format_instant(
        "2027-05-10 10:00"
    )


def test_twelve_more_weeks_fit_in_the_horizon(client, learner, teacher, ending_series):
    quote = read_json(quote_booking(client, learner, teacher, NEXT_TERM_START, weekCount=12))

    assert quote["lessonCount"] == 12


def test_suggestion_opens_the_next_term(client, learner, series):
    def send_suggestion(transaction):
        suggest_continuation(transaction, transaction.session.get_one(Booking, series["id"]))

    run_transaction(client, send_suggestion)

    assert list_prompt_kinds(client, learner) == ["continuation_suggested"]
