import pytest

from tests.availability.helpers import (
    MONDAY,
    TUESDAY,
    build_blocked_day,
    build_extra_window,
    build_rule,
    put_availability,
)
from tests.bookings.helpers import create_paid_booking, get_booking
from tests.factories import create_teacher
from tests.helpers import parse_bangkok_time, read_error, read_json


def get_availability(client, teacher):
    return read_json(client.get("/me/availability", headers=teacher.headers))


def test_saving_replaces_the_rules_and_exceptions(client, teacher):
    put_availability(client, teacher, exceptions=[build_blocked_day("2027-03-15")])

    put_availability(
        client,
        teacher,
        rules=[build_rule(TUESDAY, "09:00", "12:00")],
        exceptions=[
            build_extra_window("2027-03-07", "09:00", "12:00"),
            build_blocked_day("2027-03-02"),
        ],
    )

    assert get_availability(client, teacher) == {
        "rules": [{"weekday": 1, "startMin": 540, "endMin": 720}],
        "exceptions": [
            {"date": "2027-03-02", "blocked": True, "startMin": None, "endMin": None},
            {"date": "2027-03-07", "blocked": False, "startMin": 540, "endMin": 720},
        ],
    }


def test_saving_leaves_other_teachers_unchanged(client, teacher):
    put_availability(client, create_teacher(client), rules=[])

    assert get_availability(client, teacher)["rules"] == [build_rule(MONDAY, "10:00", "14:00")]


def test_overlapping_and_adjacent_rules_are_merged(client, teacher):
    rules = [
        build_rule(MONDAY, "13:00", "15:00"),
        build_rule(MONDAY, "10:00", "12:00"),
        build_rule(MONDAY, "11:00", "13:00"),
    ]

    availability = read_json(put_availability(client, teacher, rules=rules))

    assert availability["rules"] == [build_rule(MONDAY, "10:00", "15:00")]


def test_exception_is_dropped_after_its_bangkok_date(client, clock, teacher):
    exceptions = [build_blocked_day("2027-03-01"), build_blocked_day("2027-03-02")]
    put_availability(client, teacher, exceptions=exceptions)

    clock.set_time(parse_bangkok_time("2027-03-02 00:00"))

    remaining = get_availability(client, teacher)["exceptions"]
    assert [exception["date"] for exception in remaining] == ["2027-03-02"]


@pytest.mark.parametrize(
    "availability",
    [
        pytest.param({"rules": [build_rule(MONDAY, "10:00", "10:00")]}, id="empty window"),
        pytest.param({"rules": [build_rule(MONDAY, "10:15", "12:00")]}, id="off the grid"),
        pytest.param({"rules": [build_rule(MONDAY, "22:00", "24:30")]}, id="past midnight"),
        pytest.param({"rules": [build_rule(7, "10:00", "12:00")]}, id="unknown weekday"),
        pytest.param(
            {"exceptions": [build_extra_window("2027-03-01", "12:00", "10:00")]},
            id="reversed window",
        ),
        pytest.param(
            {"exceptions": [build_blocked_day("2027-03-01") | {"startMin": 600}]}, id="no end"
        ),
        pytest.param({"exceptions": [build_blocked_day("2027-03-01")] * 367}, id="too many"),
    ],
)
def test_invalid_availability_is_refused(client, teacher, availability):
    assert read_error(put_availability(client, teacher, **availability)) == (422, "invalid_input")


def test_removing_the_hours_keeps_a_booked_lesson(client, learner, teacher):
    booking = create_paid_booking(client, learner, teacher)

    read_json(put_availability(client, teacher, rules=[]))

    assert get_booking(client, learner, booking)["status"] == "paid"
