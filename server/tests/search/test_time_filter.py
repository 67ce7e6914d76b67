"""The clock starts on Friday 26 February, and the teacher works on Mondays from 10:00 to 14:00."""

from datetime import date

import pytest

from app.availability.models import AvailabilityException
from tests.availability.helpers import (
    MONDAY,
    SUNDAY,
    TUESDAY,
    build_blocked_day,
    build_extra_window,
    build_rule,
    put_availability,
)
from tests.factories import create_teacher, insert_booking, insert_teacher
from tests.helpers import run_transaction
from tests.search.helpers import search_items, search_names

FRIDAY = 4
SATURDAY = 5
SATURDAY_9_TO_12 = {"weekday": SATURDAY, "start_min": 540, "end_min": 720}


def search_next_slots(client, user, **params):
    return [item["nextSlotAt"] for item in search_items(client, user, **params)]


@pytest.mark.parametrize(
    ("params", "expected_slots"),
    [
        ({"weekdays": MONDAY}, ["2027-03-01T03:00:00Z"]),
        ({"weekdays": TUESDAY}, []),
        ({"dayPeriods": "afternoon"}, ["2027-03-01T05:00:00Z"]),
        ({"dayPeriods": ["afternoon", "morning"]}, ["2027-03-01T03:00:00Z"]),
        ({"weekdays": [MONDAY, TUESDAY], "dayPeriods": "evening"}, []),
    ],
    ids=str,
)
def test_next_slot_is_the_first_matching_start(client, learner, teacher, params, expected_slots):
    assert search_next_slots(client, learner, **params) == expected_slots


def test_booked_morning_moves_the_match_to_the_next_week(client, learner, teacher):
    insert_booking(client, learner, teacher, start="2027-03-01 10:30")

    assert search_next_slots(client, learner, dayPeriods="morning") == ["2027-03-08T03:00:00Z"]


def test_teacher_who_is_away_for_two_weeks_does_not_match(client, learner, teacher):
    days_off = [build_blocked_day("2027-03-01"), build_blocked_day("2027-03-08")]
    rules = [build_rule(MONDAY, "10:00", "14:00")]
    put_availability(client, teacher, rules=rules, exceptions=days_off)

    assert search_names(client, learner, weekdays=MONDAY) == []


def test_extra_hours_match(client, learner, teacher):
    extra_hours = build_extra_window("2027-03-07", "19:00", "20:00")
    put_availability(client, teacher, exceptions=[extra_hours])

    assert search_names(client, learner, weekdays=SUNDAY, dayPeriods="evening") == ["Ploy S."]


@pytest.mark.parametrize(("start", "expected_names"), [("09:00", ["Ploy S."]), ("09:30", [])])
def test_match_is_sought_14_days_ahead(client, learner, teacher, start, expected_names):
    put_availability(client, teacher, exceptions=[build_extra_window("2027-03-12", start, "11:00")])

    assert search_names(client, learner, weekdays=FRIDAY) == expected_names


def test_match_is_found_behind_many_nearer_teachers_who_are_not_free(client, learner):
    def insert_teachers_with_long_notice(transaction):
        for _ in range(30):
            teacher = insert_teacher(transaction, rules=[], min_notice_hours=48)
            transaction.session.add(
                AvailabilityException(teacher_id=teacher.id, date=date(2027, 2, 27), blocked=False)
            )

    run_transaction(client, insert_teachers_with_long_notice)
    create_teacher(client, name="Free", rules=[SATURDAY_9_TO_12], lat=13.8)

    assert search_names(client, learner, weekdays=SATURDAY) == ["Free"]
