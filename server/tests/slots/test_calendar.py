import pytest

from tests.availability.helpers import (
    MONDAY,
    SUNDAY,
    TUESDAY,
    build_blocked_day,
    build_blocked_window,
    build_extra_window,
    build_rule,
    put_availability,
)
from tests.factories import ALL_HOURS, create_teacher
from tests.helpers import parse_bangkok_time, read_error, read_json
from tests.slots.helpers import get_slots, list_slot_times


def test_calendar_lists_every_date_with_utc_instants(client, learner, teacher):
    response = get_slots(
        client, learner, teacher, fromDate="2027-02-28", toDate="2027-03-02", durationMin=210
    )

    assert read_json(response)["days"] == [
        {"date": "2027-02-28", "startTimes": []},
        {"date": "2027-03-01", "startTimes": ["2027-03-01T03:00:00Z", "2027-03-01T03:30:00Z"]},
        {"date": "2027-03-02", "startTimes": []},
    ]


@pytest.mark.parametrize(
    ("duration_min", "expected_times"),
    [(120, ["10:00", "10:30", "11:00", "11:30", "12:00"]), (240, ["10:00"])],
)
def test_lesson_must_end_inside_the_window(client, learner, teacher, duration_min, expected_times):
    assert list_slot_times(client, learner, teacher, durationMin=duration_min) == expected_times


def test_weekday_is_the_bangkok_weekday_when_utc_is_on_the_previous_day(client, learner, teacher):
    put_availability(client, teacher, rules=[build_rule(MONDAY, "00:00", "01:30")])

    assert list_slot_times(client, learner, teacher) == ["00:00", "00:30"]


def test_extra_window_merges_with_an_adjacent_rule(client, learner, teacher):
    put_availability(
        client,
        teacher,
        rules=[build_rule(MONDAY, "10:00", "11:00")],
        exceptions=[build_extra_window("2027-03-01", "11:00", "12:00")],
    )

    assert list_slot_times(client, learner, teacher, durationMin=120) == ["10:00"]


def test_windows_merge_across_midnight(client, learner, teacher):
    rules = [build_rule(SUNDAY, "23:00", "24:00"), build_rule(MONDAY, "00:00", "03:00")]
    put_availability(client, teacher, rules=rules)

    sunday_times = list_slot_times(client, learner, teacher, "2027-02-28", durationMin=120)

    assert sunday_times == ["23:00", "23:30"]


def test_blocked_day_ends_the_previous_evening_at_midnight(client, learner, teacher):
    put_availability(
        client,
        teacher,
        rules=[build_rule(TUESDAY, "00:00", "04:00")],
        exceptions=[
            build_extra_window("2027-03-01", "20:00", "24:00"),
            build_blocked_day("2027-03-02"),
        ],
    )

    assert list_slot_times(client, learner, teacher, "2027-03-01")[-1] == "23:00"
    assert list_slot_times(client, learner, teacher, "2027-03-02") == []


def test_blocked_window_wins_over_an_extra_window(client, learner, teacher):
    exceptions = [
        build_blocked_window("2027-03-01", "11:00", "13:00"),
        build_extra_window("2027-03-01", "10:00", "14:00"),
    ]
    put_availability(client, teacher, exceptions=exceptions)

    assert list_slot_times(client, learner, teacher) == ["10:00", "13:00"]


def test_only_starts_after_the_current_time_are_offered(client, clock, learner, teacher):
    clock.set_time(parse_bangkok_time("2027-03-01 12:00"))

    assert list_slot_times(client, learner, teacher) == ["12:30", "13:00"]


def test_last_start_is_120_days_ahead(client, clock, learner):
    teacher = create_teacher(client, rules=ALL_HOURS)
    clock.set_time(parse_bangkok_time("2027-03-01 00:30"))

    assert list_slot_times(client, learner, teacher, "2027-06-29") == ["00:00", "00:30"]


def test_unapproved_teacher_has_no_calendar(client, learner):
    applicant = create_teacher(client, status="pending")

    assert read_error(get_slots(client, learner, applicant)) == (404, "not_found")


@pytest.mark.parametrize(
    "params",
    [
        {"durationMin": 30},
        {"durationMin": 75},
        {"durationMin": 270},
        {"toDate": "2027-02-28"},
        {"toDate": "2028-03-01"},
        {"fromDate": "9999-12-31", "toDate": "9999-12-31"},
    ],
    ids=str,
)
def test_invalid_calendar_query_is_refused(client, learner, teacher, params):
    assert read_error(get_slots(client, learner, teacher, **params)) == (422, "invalid_input")
