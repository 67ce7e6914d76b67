import pytest

from tests.account.helpers import delete_account, update_account
from tests.helpers import wait_for_background_tasks
from tests.notes.helpers import get_booking_note, save_note
from tests.translation.helpers import add_thai_translation, list_cached_texts


@pytest.fixture(autouse=True)
def translations(integrations):
    add_thai_translation(integrations, "สเกล", "Scales")
    add_thai_translation(integrations, "ฝึกทุกวัน", "Practise daily")


def get_translated_texts(client, user, lesson):
    wait_for_background_tasks(client)
    note = get_booking_note(client, user, lesson)["note"]
    return note["coveredTranslation"]["text"], note["practiceTranslation"]["text"]


def test_both_texts_are_translated_before_the_first_read(client, learner, teacher, lesson):
    save_note(client, teacher, lesson, coveredText="สเกล", practiceText="ฝึกทุกวัน")

    assert get_translated_texts(client, learner, lesson) == ("Scales", "Practise daily")


def test_author_gets_no_translation(client, teacher, lesson):
    save_note(client, teacher, lesson, coveredText="สเกล")

    assert get_translated_texts(client, teacher, lesson) == (None, None)


def test_previous_language_is_not_shown_after_a_change(client, learner, teacher, lesson):
    save_note(client, teacher, lesson, coveredText="สเกล")

    update_account(client, learner, language="de")

    assert get_translated_texts(client, learner, lesson) == (None, None)


def test_edit_removes_the_old_text_from_the_cache(client, teacher, lesson):
    save_note(client, teacher, lesson, coveredText="สเกล")

    save_note(client, teacher, lesson, coveredText="ฝึกทุกวัน")

    assert list_cached_texts(client) == ["ฝึกทุกวัน"]


def test_deleting_the_learner_removes_their_notes_from_the_cache(client, learner, teacher, lesson):
    save_note(client, teacher, lesson, coveredText="สเกล")

    delete_account(client, learner)

    assert list_cached_texts(client) == []
