"""Compares the search by time with reading the calendar of each of many random teachers."""

import random
from datetime import date, datetime, timedelta

import pytest
from hypothesis import assume, given, settings
from hypothesis import strategies as st

from app.availability.models import AvailabilityException
from app.clock import BANGKOK_TIMEZONE
from tests.factories import create_user, insert_booking, insert_teacher
from tests.helpers import START_TIME, read_json, run_transaction
from tests.search.helpers import list_pages
from tests.slots.helpers import get_slots

TEACHER_COUNT = 60
DATES = [date(2027, 2, 26) + timedelta(days=offset) for offset in range(16)]
HOURS_BY_PERIOD = {"morning": range(6, 12), "afternoon": range(12, 18), "evening": range(18, 24)}


def draw_window(generator):
    start_min = generator.randrange(0, 1440, 30)
    end_min = min(start_min + generator.choice([30, 60, 90, 240, 600]), 1440)
    return {"start_min": start_min, "end_min": end_min}


def insert_random_teacher(transaction, generator, lat):
    teacher = insert_teacher(
        transaction,
        lat=lat,
        min_notice_hours=generator.choice([0, 1, 48]),
        rules=[draw_window(generator) | {"weekday": generator.randrange(7)} for _ in range(6)],
    )
    extra_hours = [
        AvailabilityException(
            teacher_id=teacher.id, date=day, blocked=False, **draw_window(generator)
        )
        for day in generator.sample(DATES, k=3)
    ]
    days_off = [
        AvailabilityException(teacher_id=teacher.id, date=day, blocked=True)
        for day in generator.sample(DATES, k=generator.choice([0, 4, 14]))
    ]
    transaction.session.add_all(extra_hours + days_off)
    return teacher


@pytest.fixture(scope="module")
def learner(module_client):
    return create_user(module_client)


@pytest.fixture(scope="module")
def calendars(module_client, learner):
    """Each teacher's free starts by teacher id, nearest teacher first."""
    generator = random.Random(0)
    calendars = {}
    for index in range(TEACHER_COUNT):
        lat = 13.745 + index // 4 * 0.005
        teacher = run_transaction(module_client, insert_random_teacher, generator, lat)
        for day in generator.sample(DATES, k=2):
            start = f"{day} {generator.randrange(24):02}:00"
            insert_booking(module_client, learner, teacher, start=start, duration_min=240)
        response = get_slots(module_client, learner, teacher, fromDate=DATES[0], toDate=DATES[-1])
        days = read_json(response)["days"]
        calendars[teacher.id] = [start for day in days for start in day["startTimes"]]
    return calendars


def is_match(start_text, weekdays, periods):
    start_at = datetime.fromisoformat(start_text).astimezone(BANGKOK_TIMEZONE)
    return (
        start_at <= START_TIME + timedelta(days=14)
        and (not weekdays or start_at.weekday() in weekdays)
        and (not periods or any(start_at.hour in HOURS_BY_PERIOD[period] for period in periods))
    )


@settings(max_examples=40)
@given(
    weekdays=st.lists(st.integers(0, 6), unique=True),
    periods=st.lists(st.sampled_from(list(HOURS_BY_PERIOD)), unique=True),
)
def test_pages_equal_checking_every_calendar(module_client, learner, calendars, weekdays, periods):
    assume(weekdays or periods)
    expected_results = []
    for teacher_id, starts in calendars.items():
        if matching_starts := [start for start in starts if is_match(start, weekdays, periods)]:
            expected_results.append((teacher_id, matching_starts[0]))

    pages = list_pages(module_client, learner, weekdays=weekdays, dayPeriods=periods)

    assert [(item["id"], item["nextSlotAt"]) for page in pages for item in page] == expected_results
