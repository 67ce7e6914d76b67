from datetime import timedelta

import pytest

from app.notes.schemas import LessonNoteInput
from app.notes.service import save_lesson_note
from app.users.service import get_user
from tests.helpers import run_periodic_jobs, run_transaction
from tests.notes.helpers import get_booking_note, save_note
from tests.translation.helpers import add_thai_translation


@pytest.fixture(autouse=True)
def translations(integrations):
    add_thai_translation(integrations, "สเกล", "Scales")
    add_thai_translation(integrations, "ฝึกทุกวัน", "Practise daily")


def get_translation(client, learner, lesson):
    return get_booking_note(client, learner, lesson)["note"]["translation"]


def save_note_without_tasks(client, teacher, lesson, covered_text):
    """Return the background tasks of the save instead of running them."""

    def save_and_remove_tasks(transaction):
        note_input = LessonNoteInput(covered_text=covered_text)
        save_lesson_note(transaction, get_user(transaction, teacher.id), lesson["id"], note_input)
        tasks = transaction.background_tasks
        transaction.background_tasks = []
        return tasks

    return run_transaction(client, save_and_remove_tasks)


def test_both_texts_are_translated(client, learner, teacher, lesson):
    save_note(client, teacher, lesson, coveredText="สเกล", practiceText="ฝึกทุกวัน")

    assert get_translation(client, learner, lesson) == {
        "state": "translated",
        "coveredText": "Scales",
        "practiceText": "Practise daily",
    }


def test_learner_gets_an_event_for_the_save_and_for_the_translation(
    client, teacher, lesson, learner_phone
):
    save_note(client, teacher, lesson, coveredText="สเกล")

    assert len(learner_phone.take_events("note.updated")) == 2


def test_one_failed_text_makes_the_translation_unavailable(client, learner, teacher, lesson):
    save_note(client, teacher, lesson, coveredText="สเกล", practiceText="ไม่มีคำแปล")

    assert get_translation(client, learner, lesson)["state"] == "unavailable"


def test_edit_discards_the_old_translation(client, learner, teacher, lesson):
    save_note(client, teacher, lesson, coveredText="สเกล")

    save_note(client, teacher, lesson, coveredText="🎹")

    assert get_translation(client, learner, lesson)["coveredText"] is None


def test_slow_translation_of_an_old_version_is_not_stored(client, learner, teacher, lesson):
    old_tasks = save_note_without_tasks(client, teacher, lesson, "สเกล")
    new_tasks = save_note_without_tasks(client, teacher, lesson, "ฝึกทุกวัน")

    for task in [*old_tasks, *new_tasks]:
        client.portal.call(task)

    assert get_translation(client, learner, lesson)["coveredText"] == "Practise daily"


def test_job_resolves_a_translation_that_has_lost_its_task(client, clock, learner, teacher, lesson):
    save_note_without_tasks(client, teacher, lesson, "สเกล")
    clock.advance_time(timedelta(seconds=30))

    run_periodic_jobs(client)

    assert get_translation(client, learner, lesson)["coveredText"] == "Scales"
