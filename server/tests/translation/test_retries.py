from datetime import timedelta

import pytest

from app.translation.service import load_translation
from app.users.service import get_user
from tests.helpers import read_error, read_json, run_periodic_jobs, run_transaction
from tests.translation.helpers import add_thai_translation, read_translation, retry_translation


@pytest.fixture
def failed_id(client, learner, teacher):
    return read_translation(client, learner, "สวัสดี", teacher)["id"]


def take_translated_texts(device):
    return [event["translation"]["text"] for event in device.take_events("translation.updated")]


@pytest.mark.usefixtures("failed_id")
@pytest.mark.parametrize(
    ("outage", "expected_texts"),
    [
        (timedelta(seconds=29), []),
        (timedelta(seconds=30), ["Hello"]),
        (timedelta(hours=23), ["Hello"]),
        (timedelta(hours=24), []),
    ],
)
def test_job_retries_a_failure_for_a_day(
    client, clock, integrations, learner_phone, outage, expected_texts
):
    clock.advance_time(outage)
    add_thai_translation(integrations, "สวัสดี", "Hello")

    run_periodic_jobs(client)

    assert take_translated_texts(learner_phone) == expected_texts


@pytest.mark.usefixtures("failed_id")
def test_reading_retries_an_old_failure(client, clock, integrations, learner, teacher):
    clock.advance_time(timedelta(days=7))
    add_thai_translation(integrations, "สวัสดี", "Hello")

    read_translation(client, learner, "สวัสดี", teacher)

    assert read_translation(client, learner, "สวัสดี", teacher)["text"] == "Hello"


@pytest.mark.usefixtures("failed_id")
def test_repeated_failure_sends_no_event(client, clock, learner_phone):
    clock.advance_time(timedelta(seconds=30))

    run_periodic_jobs(client)

    assert take_translated_texts(learner_phone) == []


def test_job_finishes_a_translation_that_has_lost_its_task(
    client, clock, integrations, learner, teacher, learner_phone
):
    def read_without_tasks(transaction):
        load_translation(transaction, get_user(transaction, learner.id), "สวัสดี", teacher.id)
        transaction.background_tasks.clear()

    add_thai_translation(integrations, "สวัสดี", "Hello")
    run_transaction(client, read_without_tasks)
    clock.advance_time(timedelta(seconds=30))

    run_periodic_jobs(client)

    assert take_translated_texts(learner_phone) == ["Hello"]


def test_retry_answers_with_the_translation(client, integrations, learner, failed_id):
    add_thai_translation(integrations, "สวัสดี", "Hello")

    assert read_json(retry_translation(client, learner, failed_id))["text"] == "Hello"


def test_retry_during_the_outage_answers_unavailable(client, learner, failed_id):
    assert read_json(retry_translation(client, learner, failed_id))["state"] == "unavailable"


def test_retry_of_an_unknown_id_is_not_found(client, learner):
    assert read_error(retry_translation(client, learner, "unknown")) == (404, "not_found")
