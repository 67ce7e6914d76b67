import pytest

from tests.factories import create_teacher, insert_booking
from tests.helpers import parse_bangkok_time
from tests.search.helpers import search_items
from tests.slots.helpers import list_slot_times


@pytest.fixture
def teacher(client):
    """Works on Mondays from 10:00 to 14:00, at two hours' notice."""
    return create_teacher(client, min_notice_hours=2)


@pytest.mark.parametrize(("now", "expected_time"), [("09:00", "11:00"), ("09:01", "11:30")])
def test_calendar_starts_after_the_notice(client, clock, learner, teacher, now, expected_time):
    clock.set_time(parse_bangkok_time(f"2027-03-01 {now}"))

    assert list_slot_times(client, learner, teacher)[0] == expected_time


def test_next_slot_follows_the_notice(client, clock, learner, teacher):
    clock.set_time(parse_bangkok_time("2027-03-01 09:58"))

    [item] = search_items(client, learner)

    assert item["nextSlotAt"] == "2027-03-01T05:00:00Z"


def test_teacher_is_offered_any_time_for_a_move(client, clock, learner, teacher):
    booking_id = insert_booking(client, learner, teacher, start="2027-03-01 13:00")
    clock.set_time(parse_bangkok_time("2027-03-01 09:58"))

    assert list_slot_times(client, teacher, teacher, bookingId=booking_id)[0] == "10:00"
