from datetime import timedelta

import pytest

from app.bookings.scheduling.slot_obstacles import load_obstacles
from tests.availability.helpers import MONDAY, build_blocked_day, build_rule, put_availability
from tests.factories import ALL_HOURS, create_teacher, insert_booking
from tests.helpers import START_TIME, parse_bangkok_time, read_error, run_transaction
from tests.slots.helpers import get_slots, list_slot_times


def get_obstacle(client, teacher, start):
    start_at = parse_bangkok_time(start)
    return run_transaction(client, load_obstacles, teacher.id, [start_at], 60)[start_at]


@pytest.mark.parametrize("status", ["accepted", "paid", "travelling", "arrived", "teaching"])
def test_lesson_occupies_its_time_and_the_buffer(client, learner, teacher, status):
    insert_booking(client, learner, teacher, start="2027-03-01 10:00", status=status)

    assert list_slot_times(client, learner, teacher) == ["11:30", "12:00", "12:30", "13:00"]


def test_requests_and_final_bookings_hold_no_slot(client, learner, teacher):
    for status in ["requested", "completed", "declined", "cancelled", "expired"]:
        insert_booking(client, learner, teacher, start="2027-03-01 10:00", status=status)

    assert "10:00" in list_slot_times(client, learner, teacher)


def test_candidate_needs_its_own_buffer_before_a_lesson(client, learner, teacher):
    put_availability(client, teacher, rules=[build_rule(MONDAY, "10:00", "16:00")])
    insert_booking(client, learner, teacher, start="2027-03-01 12:00")

    times = list_slot_times(client, learner, teacher)

    assert times == ["10:00", "10:30", "13:30", "14:00", "14:30", "15:00"]


def test_lesson_of_another_teacher_holds_no_slot(client, learner, teacher):
    insert_booking(client, learner, create_teacher(client), start="2027-03-01 10:00")

    assert "10:00" in list_slot_times(client, learner, teacher)


def test_lessons_on_the_neighbouring_dates_limit_the_day(client, learner):
    teacher = create_teacher(client, rules=ALL_HOURS)
    insert_booking(client, learner, teacher, start="2027-02-28 23:30", duration_min=240)
    insert_booking(client, learner, teacher, start="2027-03-02 03:30")

    times = list_slot_times(client, learner, teacher, "2027-03-01", durationMin=240)

    assert (times[0], times[-1]) == ("04:00", "23:00")


@pytest.mark.parametrize(("elapsed_min", "expected_first_time"), [(14, "11:30"), (15, "10:00")])
def test_unpaid_booking_holds_its_slot_until_its_deadline(
    client, clock, learner, teacher, elapsed_min, expected_first_time
):
    insert_booking(client, learner, teacher, expires_at=START_TIME + timedelta(minutes=15))

    clock.set_time(START_TIME + timedelta(minutes=elapsed_min))

    assert list_slot_times(client, learner, teacher)[0] == expected_first_time


def test_booking_being_rescheduled_does_not_conflict_with_itself(client, learner, teacher):
    booking_id = insert_booking(client, learner, teacher, start="2027-03-01 10:00")
    insert_booking(client, learner, teacher, start="2027-03-01 12:00")

    assert list_slot_times(client, learner, teacher, bookingId=booking_id) == ["10:00", "10:30"]
    assert list_slot_times(client, teacher, teacher, bookingId=booking_id) == ["10:00", "10:30"]


def test_booking_id_of_another_learner_is_not_found(client, learner, other_learner, teacher):
    booking_id = insert_booking(client, learner, teacher)

    response = get_slots(client, other_learner, teacher, bookingId=booking_id)

    assert read_error(response) == (404, "not_found")


def test_booking_id_of_another_teacher_is_not_found(client, learner, teacher):
    booking_id = insert_booking(client, learner, create_teacher(client))

    response = get_slots(client, learner, teacher, bookingId=booking_id)

    assert read_error(response) == (404, "not_found")


def test_slot_check_refuses_a_start_until_the_buffer_ends(client, learner, teacher):
    insert_booking(client, learner, teacher, start="2027-03-01 10:00")

    assert get_obstacle(client, teacher, "2027-03-01 11:00") == "slot_taken"
    assert get_obstacle(client, teacher, "2027-03-01 11:30") is None


def test_slot_check_refuses_a_blocked_bangkok_date(client, teacher):
    put_availability(
        client,
        teacher,
        rules=[build_rule(MONDAY, "05:00", "14:00")],
        exceptions=[build_blocked_day("2027-03-01")],
    )

    assert get_obstacle(client, teacher, "2027-03-01 05:00") == "slot_outside_hours"


def test_slot_check_refuses_a_start_off_the_grid(client, teacher):
    assert get_obstacle(client, teacher, "2027-03-01 10:15") == "slot_outside_hours"
