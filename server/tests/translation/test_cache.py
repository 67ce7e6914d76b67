import pytest

from tests.account.helpers import delete_account
from tests.factories import create_user
from tests.helpers import replace_integrations, run_in_parallel
from tests.translation.helpers import add_thai_translation, list_cached_texts, read_translation


@pytest.fixture(autouse=True)
def translations(integrations):
    add_thai_translation(integrations, "สวัสดี", "Hello")


def test_first_read_does_not_wait_for_the_translator(client, learner, teacher):
    assert read_translation(client, learner, "สวัสดี", teacher)["state"] == "pending"


def test_reader_gets_the_result_as_an_event(client, learner, teacher, learner_phone):
    translation_id = read_translation(client, learner, "สวัสดี", teacher)["id"]

    assert learner_phone.take_event("translation.updated")["translation"] == {
        "id": translation_id,
        "state": "translated",
        "text": "Hello",
        "sourceLanguage": "th",
    }


def test_other_authors_and_readers_share_the_result(client, learner, other_learner, teacher, admin):
    read_translation(client, learner, "สวัสดี", teacher)

    assert read_translation(client, other_learner, "สวัสดี", admin)["text"] == "Hello"


def test_simultaneous_reads_call_the_translator_once(client, integrations, learner, teacher):
    run_in_parallel([lambda: read_translation(client, learner, "สวัสดี", teacher)] * 4)

    assert integrations.translator.requested_texts == ["สวัสดี"]


def test_short_text_is_cached_for_each_author_language(client, learner):
    read_translation(client, learner, "Gift", create_user(client, language="de"))
    read_translation(client, learner, "Gift", create_user(client, language="fr"))

    assert list_cached_texts(client) == ["Gift", "Gift"]


def test_cached_result_needs_no_translator(client, learner, teacher):
    read_translation(client, learner, "สวัสดี", teacher)

    replace_integrations(client, translator=None)

    assert read_translation(client, learner, "สวัสดี", teacher)["text"] == "Hello"


def test_users_who_share_a_language_see_no_pending_badge(client, learner, teacher):
    translation = read_translation(client, learner, "Please bring the blue book", teacher)

    assert translation["state"] == "not_needed"


def test_deletion_removes_only_the_texts_of_the_account(client, learner, other_learner, teacher):
    read_translation(client, teacher, "สวัสดี", learner)
    read_translation(client, teacher, "ขอบคุณ", other_learner)

    delete_account(client, learner)

    assert list_cached_texts(client) == ["ขอบคุณ"]


def test_read_that_overlaps_a_deletion_leaves_no_text(client, learner, teacher):
    delete_account(client, learner)

    read_translation(client, teacher, "สวัสดี", learner)

    assert list_cached_texts(client) == []
