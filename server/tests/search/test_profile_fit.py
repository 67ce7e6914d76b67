"""The parts of a profile that tell a learner whether the teacher suits them."""

from datetime import timedelta

import pytest

from tests.bookings.helpers import accept_booking, create_accepted_booking, create_booking
from tests.factories import ALL_HOURS, create_teacher
from tests.helpers import format_instant, read_json
from tests.media.helpers import upload_photo
from tests.search.helpers import get_teacher
from tests.translation.helpers import add_thai_translation


def get_timetable(client, learner, teacher):
    cells = read_json(get_teacher(client, learner, teacher))["timetable"]
    return {(cell["weekday"], cell["dayPeriod"]): cell["startAt"] for cell in cells}


def test_timetable_has_the_first_start_of_each_free_period(client, learner, teacher):
    assert get_timetable(client, learner, teacher) == {
        (0, "morning"): format_instant("2027-03-01 10:00"),
        (0, "afternoon"): format_instant("2027-03-01 12:00"),
    }


def test_booked_period_moves_to_the_second_week(client, learner, teacher):
    create_accepted_booking(client, learner, teacher, "2027-03-01 10:30")

    timetable = get_timetable(client, learner, teacher)

    assert timetable[0, "morning"] == format_instant("2027-03-08 10:00")


def test_period_that_is_booked_in_both_weeks_has_no_cell(client, learner, teacher):
    create_accepted_booking(client, learner, teacher, "2027-03-01 10:30", weekCount=2)

    assert list(get_timetable(client, learner, teacher)) == [(0, "afternoon")]


def test_timetable_respects_the_minimum_notice(client, learner):
    teacher = create_teacher(client, rules=ALL_HOURS, min_notice_hours=2)

    timetable = get_timetable(client, learner, teacher)

    assert timetable[4, "morning"] == format_instant("2027-02-26 11:00")


@pytest.mark.parametrize(
    ("delays_min", "expected_min"), [([5, 10, 20, 30], None), ([5, 600, 20, 10, 30], 20)]
)
def test_reply_time_is_the_median_of_at_least_five_answers(
    client, clock, learner, delays_min, expected_min
):
    teacher = create_teacher(client, rules=ALL_HOURS)
    for day, delay_min in enumerate(delays_min, start=1):
        booking = create_booking(client, learner, teacher, f"2027-03-0{day} 10:00", weekCount=2)
        clock.advance_time(timedelta(minutes=delay_min))
        accept_booking(client, teacher, booking)
    create_booking(client, learner, teacher, "2027-03-07 10:00")

    assert read_json(get_teacher(client, learner, teacher))["replyTimeMin"] == expected_min


def test_bio_history_and_captions_are_translated(client, integrations, learner):
    texts = {"ใจเย็น": "Patient", "ครู": "Teacher", "โรงเรียน": "School", "คอนเสิร์ต": "Concert"}
    for thai_text, english_text in texts.items():
        add_thai_translation(integrations, thai_text, english_text)
    entry = {"title": "ครู", "organization": "โรงเรียน", "startYear": 2018, "endYear": None}
    teacher = create_teacher(client, bio="ใจเย็น", teaching_history=[entry])
    photo = upload_photo(client, teacher, "portfolio")
    body = {"fileKey": photo["fileKey"], "caption": "คอนเสิร์ต"}
    client.post("/me/portfolio", json=body, headers=teacher.headers)
    get_teacher(client, learner, teacher)

    profile = read_json(get_teacher(client, learner, teacher))

    assert profile["bioTranslation"]["text"] == "Patient"
    assert profile["teachingHistory"][0]["titleTranslation"]["text"] == "Teacher"
    assert profile["teachingHistory"][0]["organizationTranslation"]["text"] == "School"
    assert profile["portfolio"][0]["captionTranslation"]["text"] == "Concert"
