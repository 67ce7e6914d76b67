from datetime import timedelta

import pytest

from tests.agenda.helpers import create_cash_lesson, get_agenda
from tests.blocks.helpers import block_user
from tests.bookings.helpers import create_booking, list_start_dates, propose_reschedule
from tests.helpers import format_instant, parse_bangkok_time, record_sql_statements
from tests.time_off.helpers import take_time_off
from tests.wallet.helpers import credit_wallet


def test_series_is_one_request_with_its_total_earning(client, learner, teacher):
    booking = create_booking(client, learner, teacher, weekCount=4)

    [request] = get_agenda(client, teacher)["requests"]

    assert request["booking"]["id"] == booking["id"]
    assert (request["lessonCount"], request["earningSatang"]) == (4, 216_000)


def test_requests_run_from_the_nearest_deadline(client, clock, learner, other_learner, teacher):
    clock.set_time(parse_bangkok_time("2027-03-01 08:00"))
    create_booking(client, learner, teacher, "2027-03-08 10:00")
    create_booking(client, other_learner, teacher, "2027-03-01 13:00")

    requests = get_agenda(client, teacher)["requests"]

    assert [request["booking"]["learner"]["name"] for request in requests] == ["Leo", "Hana"]


def test_overdue_request_is_omitted(client, clock, learner, teacher):
    create_booking(client, learner, teacher)

    clock.advance_time(timedelta(hours=24))

    assert get_agenda(client, teacher)["requests"] == []


def test_request_of_a_blocked_learner_cannot_be_accepted(client, learner, teacher):
    create_booking(client, learner, teacher)

    block_user(client, teacher, learner)

    [request] = get_agenda(client, teacher)["requests"]
    assert request["booking"]["allowedActions"] == ["decline"]


def test_taken_and_blocked_dates_of_a_request_are_not_free(client, learner, other_learner, teacher):
    create_booking(client, learner, teacher, weekCount=4)
    create_cash_lesson(client, other_learner, teacher, "2027-03-08 10:00")
    take_time_off(client, teacher, "2027-03-15")

    [request] = get_agenda(client, teacher)["requests"]

    assert request["freeLessonCount"] == 2
    assert request["takenStartTimes"] == [
        format_instant("2027-03-08 10:00"),
        format_instant("2027-03-15 10:00"),
    ]


@pytest.mark.parametrize(("other_start", "expected_overlap"), [("11:00", True), ("11:30", False)])
def test_requests_overlap_within_the_buffer_of_any_date(
    client, learner, other_learner, teacher, other_start, expected_overlap
):
    create_booking(client, learner, teacher, "2027-03-01 10:00", weekCount=4)
    create_booking(client, other_learner, teacher, f"2027-03-15 {other_start}")

    requests = get_agenda(client, teacher)["requests"]

    assert [request["overlapsOtherRequest"] for request in requests] == [expected_overlap] * 2


def test_proposal_of_the_learner_is_listed_with_its_deadline(client, learner, teacher):
    booking = create_cash_lesson(client, learner, teacher, "2027-03-08 10:00")

    propose_reschedule(client, learner, booking, "2027-03-01 12:00")

    [proposal] = get_agenda(client, teacher)["proposals"]
    assert proposal["booking"]["id"] == booking["id"]
    assert proposal["expiresAt"] == format_instant("2027-03-01 12:00")


def test_own_proposal_is_not_listed(client, learner, teacher):
    booking = create_cash_lesson(client, learner, teacher)

    propose_reschedule(client, teacher, booking, "2027-03-01 12:00")

    assert get_agenda(client, teacher)["proposals"] == []


def test_lapsed_proposal_is_not_listed(client, clock, learner, teacher):
    booking = create_cash_lesson(client, learner, teacher, "2027-03-08 10:00")
    propose_reschedule(client, learner, booking, "2027-03-01 12:00")

    clock.set_time(parse_bangkok_time("2027-03-01 12:00"))

    assert get_agenda(client, teacher)["proposals"] == []


def test_jobs_are_overdue_or_today(client, clock, learner, teacher):
    create_cash_lesson(client, learner, teacher, weekCount=3)

    clock.set_time(parse_bangkok_time("2027-03-08 00:00"))

    assert list_start_dates(get_agenda(client, teacher)["jobs"]) == ["2027-03-01", "2027-03-08"]


def test_next_lesson_is_the_first_after_today(client, clock, learner, teacher):
    create_cash_lesson(client, learner, teacher, weekCount=3)

    clock.set_time(parse_bangkok_time("2027-03-01 08:00"))

    next_lesson = get_agenda(client, teacher)["nextLesson"]
    assert next_lesson["startAt"] == format_instant("2027-03-08 10:00")


def test_job_carries_the_next_step_and_the_cash_to_collect(client, clock, learner, teacher):
    credit_wallet(client, learner, 20_000)
    create_cash_lesson(client, learner, teacher, applyWalletCredit=True)
    clock.set_time(parse_bangkok_time("2027-03-01 08:00"))

    [job] = get_agenda(client, teacher)["jobs"]

    assert (job["nextStatus"], job["dueSatang"]) == ("travelling", 40_000)


def test_statement_count_does_not_grow_with_the_requests(client, learner, other_learner, teacher):
    create_booking(client, learner, teacher)
    with record_sql_statements(client) as short_list_statements:
        get_agenda(client, teacher)

    create_booking(client, other_learner, teacher, "2027-03-08 12:00", weekCount=4)
    with record_sql_statements(client) as long_list_statements:
        get_agenda(client, teacher)

    assert len(long_list_statements) == len(short_list_statements)
