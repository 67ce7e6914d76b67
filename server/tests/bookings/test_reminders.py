import pytest

from tests.bookings.helpers import (
    cancel_booking,
    create_accepted_booking,
    create_paid_booking,
    move_booking,
)
from tests.helpers import parse_bangkok_time, run_periodic_jobs
from tests.notifications.helpers import list_notification_kinds


def run_jobs_at(client, clock, bangkok_time):
    clock.set_time(parse_bangkok_time(bangkok_time))
    run_periodic_jobs(client)


def list_reminders(client, user):
    return [kind for kind in list_notification_kinds(client, user) if kind.startswith("reminder")]


def test_both_parties_get_each_reminder_once(client, clock, learner, teacher):
    create_paid_booking(client, learner, teacher, "2027-03-01 10:00")

    for now in ["2027-02-28 10:00", "2027-02-28 10:01", "2027-03-01 09:00", "2027-03-01 09:01"]:
        run_jobs_at(client, clock, now)

    assert list_reminders(client, learner) == ["reminder_day", "reminder_hour"]
    assert list_reminders(client, teacher) == ["reminder_day", "reminder_hour"]


@pytest.mark.parametrize(
    ("now", "expected_reminders"),
    [("2027-03-07 09:59", []), ("2027-03-07 10:00", ["reminder_day"])],
)
def test_reminders_follow_a_reschedule(client, clock, learner, teacher, now, expected_reminders):
    booking = create_paid_booking(client, learner, teacher, "2027-03-01 10:00")
    move_booking(client, learner, teacher, booking, "2027-03-08 10:00")

    run_jobs_at(client, clock, now)

    assert list_reminders(client, learner) == expected_reminders


def test_lesson_confirmed_on_its_day_gets_only_the_hour_reminder(client, clock, learner, teacher):
    clock.set_time(parse_bangkok_time("2027-03-01 06:00"))
    create_accepted_booking(client, learner, teacher, "2027-03-01 10:00", paymentMethod="cash")

    run_jobs_at(client, clock, "2027-03-01 06:01")
    run_jobs_at(client, clock, "2027-03-01 09:00")

    assert list_reminders(client, learner) == ["reminder_hour"]


def test_cancelled_lesson_gets_no_reminder(client, clock, learner, teacher):
    booking = create_paid_booking(client, learner, teacher, "2027-03-01 10:00")
    cancel_booking(client, learner, booking)

    run_jobs_at(client, clock, "2027-03-01 09:00")

    assert list_reminders(client, learner) == []


@pytest.mark.parametrize(
    ("restarted_at", "expected_reminders"),
    [("2027-03-01 09:30", ["reminder_hour"]), ("2027-03-01 10:00", [])],
)
def test_outage_sends_no_outdated_reminder(
    client, clock, learner, teacher, restarted_at, expected_reminders
):
    create_paid_booking(client, learner, teacher, "2027-03-01 10:00")

    run_jobs_at(client, clock, restarted_at)

    assert list_reminders(client, learner) == expected_reminders
