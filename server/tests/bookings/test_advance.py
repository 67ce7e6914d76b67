from datetime import timedelta

import pytest

from app.integrations.protocols import IntegrationError
from tests.bookings.helpers import (
    advance_booking,
    advance_booking_to,
    create_accepted_booking,
    create_paid_booking,
    get_booking,
)
from tests.factories import ALL_HOURS, create_teacher
from tests.helpers import (
    open_socket,
    parse_bangkok_time,
    read_error,
    receive_event,
    run_periodic_jobs,
)
from tests.notifications.helpers import list_notification_kinds, register_device_token


@pytest.mark.parametrize(
    ("start", "now", "expected_result"),
    [
        ("2027-03-01 10:00", "2027-02-28 23:59:59", (409, "advance_too_early")),
        ("2027-03-01 10:00", "2027-03-01 00:00", (200, None)),
        ("2027-03-01 10:00", "2027-03-03 12:00", (200, None)),
        ("2027-03-01 00:30", "2027-02-28 21:29:59", (409, "advance_too_early")),
        ("2027-03-01 00:30", "2027-02-28 21:30", (200, None)),
    ],
)
def test_travelling_unlocks_on_the_lesson_day_or_three_hours_before(
    client, clock, learner, start, now, expected_result
):
    teacher = create_teacher(client, rules=ALL_HOURS)
    booking = create_accepted_booking(client, learner, teacher, start, paymentMethod="cash")
    clock.set_time(parse_bangkok_time(now))

    assert read_error(advance_booking(client, teacher, booking, "travelling")) == expected_result


@pytest.mark.parametrize("target_status", ["travelling", "teaching", "cancelled"])
def test_only_the_next_step_is_accepted(client, learner, teacher, target_status):
    booking = create_paid_booking(client, learner, teacher)
    advance_booking_to(client, teacher, booking, "travelling")

    response = advance_booking(client, teacher, booking, target_status)

    assert read_error(response) == (409, "invalid_transition")


def test_unpaid_qr_booking_cannot_advance(client, clock, learner, teacher):
    clock.set_time(parse_bangkok_time("2027-03-01 09:00"))
    booking = create_accepted_booking(client, learner, teacher)

    response = advance_booking(client, teacher, booking, "travelling")

    assert read_error(response) == (409, "invalid_transition")


def test_learner_cannot_advance(client, clock, learner, teacher):
    booking = create_paid_booking(client, learner, teacher)
    clock.set_time(parse_bangkok_time("2027-03-01 09:00"))

    assert read_error(advance_booking(client, learner, booking, "travelling")) == (403, "forbidden")


def test_lesson_does_not_complete_by_itself(client, clock, learner, teacher):
    booking = create_paid_booking(client, learner, teacher)
    advance_booking_to(client, teacher, booking, "teaching")

    clock.advance_time(timedelta(days=7))
    run_periodic_jobs(client)

    assert get_booking(client, learner, booking)["status"] == "teaching"


def test_steps_recorded_the_next_day_announce_only_the_completion(client, clock, learner, teacher):
    booking = create_paid_booking(client, learner, teacher)
    earlier_kinds = set(list_notification_kinds(client, learner))
    clock.set_time(parse_bangkok_time("2027-03-02 09:00"))

    advance_booking_to(client, teacher, booking, "completed")

    assert set(list_notification_kinds(client, learner)) - earlier_kinds == {"booking_completed"}


def test_learner_receives_a_step_over_the_socket(client, learner, teacher):
    booking = create_paid_booking(client, learner, teacher)

    with open_socket(client, learner) as socket:
        advance_booking_to(client, teacher, booking, "travelling")
        event = receive_event(socket, "booking.status")

    assert event == {"type": "booking.status", "bookingId": booking["id"], "status": "travelling"}


def test_status_changes_when_the_push_fails(client, integrations, learner, teacher):
    booking = create_paid_booking(client, learner, teacher)
    register_device_token(client, learner, "learner-phone")
    integrations.push_sender.error = IntegrationError("push service is unavailable")

    advance_booking_to(client, teacher, booking, "travelling")

    assert get_booking(client, learner, booking)["status"] == "travelling"
