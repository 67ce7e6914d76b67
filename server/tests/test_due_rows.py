from collections import Counter

import pytest
from sqlalchemy import text
from structlog.testing import capture_logs

from app.bookings.jobs import send_lesson_reminders
from app.bookings.notices.reminders import send_lesson_reminder
from tests.bookings.helpers import create_accepted_booking
from tests.factories import create_teacher, create_user
from tests.helpers import get_runtime, parse_bangkok_time, run_in_parallel
from tests.notifications.helpers import list_notification_kinds


@pytest.fixture
def learners(client, clock, monkeypatch):
    """Five learners whose reminders are due, which takes three batches."""
    monkeypatch.setattr("app.due_rows.BATCH_SIZE", 2)
    learners = [create_user(client) for _ in range(5)]
    for learner in learners:
        teacher = create_teacher(client)
        create_accepted_booking(client, learner, teacher, "2027-03-01 10:00", paymentMethod="cash")
    clock.set_time(parse_bangkok_time("2027-02-28 10:00"))
    return learners


def run_reminder_job(client):
    client.portal.call(send_lesson_reminders, get_runtime(client))


def count_reminders(client, learners):
    return [list_notification_kinds(client, learner).count("reminder_day") for learner in learners]


def test_one_run_processes_every_batch(client, learners):
    run_reminder_job(client)

    assert count_reminders(client, learners) == [1, 1, 1, 1, 1]


def test_parallel_runs_process_each_row_once(client, learners):
    run_in_parallel([lambda: run_reminder_job(client)] * 4)
    run_reminder_job(client)

    assert count_reminders(client, learners) == [1, 1, 1, 1, 1]


def test_row_of_a_locked_user_is_skipped(client, learners):
    with get_runtime(client).engine.begin() as connection:
        statement = text("SELECT id FROM users WHERE id = :id FOR UPDATE")
        connection.execute(statement, {"id": learners[1].id})

        run_reminder_job(client)

    assert count_reminders(client, learners) == [1, 0, 1, 1, 1]


def test_failing_row_is_logged_and_blocks_no_other(client, learners, monkeypatch):
    def fail_for_second_learner(transaction, booking):
        send_lesson_reminder(transaction, booking)
        if booking.learner_id == learners[1].id:
            raise RuntimeError("operation failed")

    monkeypatch.setattr("app.bookings.jobs.send_lesson_reminder", fail_for_second_learner)

    with capture_logs() as logs:
        run_reminder_job(client)

    assert count_reminders(client, learners) == [1, 0, 1, 1, 1]
    assert logs[-1]["event"] == "job_failed"


def test_batches_resume_after_a_transient_failure(client, learners, monkeypatch):
    row_counts_by_transaction = Counter()

    def fail_first_call(transaction, booking):
        row_counts_by_transaction[transaction] += 1
        if row_counts_by_transaction.total() == 1:
            raise RuntimeError("operation failed")
        send_lesson_reminder(transaction, booking)

    monkeypatch.setattr("app.bookings.jobs.send_lesson_reminder", fail_first_call)

    with capture_logs():
        run_reminder_job(client)

    _, *committed_row_counts = row_counts_by_transaction.values()
    assert committed_row_counts == [1, 1, 2, 1]
