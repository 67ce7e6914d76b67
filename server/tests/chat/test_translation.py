from datetime import timedelta

import anyio
import pytest

from app.translation.models import TranslationState
from tests.chat.helpers import insert_messages, list_messages, send_message
from tests.helpers import replace_integrations, run_periodic_jobs
from tests.translation.helpers import add_thai_translation


def take_final_state(device):
    return device.take_event("message.translated")["translation"]["state"]


def test_message_is_delivered_before_its_translation(learner_phone, teacher_phone, conversation_id):
    send_message(teacher_phone, conversation_id, "ถึงแล้วครับ")

    delivery, _ = learner_phone.take_events("message.new", "message.translated")
    assert delivery["message"]["translation"]["state"] == "pending"


def test_source_language_is_what_was_typed(
    integrations, learner_phone, teacher_phone, conversation_id
):
    add_thai_translation(integrations, "ถึงแล้วครับ", "I have arrived")

    send_message(teacher_phone, conversation_id, "ถึงแล้วครับ")

    translation = learner_phone.take_event("message.translated")["translation"]
    assert translation == {"state": "translated", "text": "I have arrived", "sourceLanguage": "th"}


@pytest.mark.parametrize("text", ["👍", "16:30 ฿600!"])
def test_text_without_letters_gets_no_badge(learner_phone, teacher_phone, conversation_id, text):
    send_message(teacher_phone, conversation_id, text)

    message = learner_phone.take_event("message.new")["message"]
    assert message["translation"]["state"] == "not_needed"


def test_text_in_the_language_of_the_recipient_gets_no_badge(
    integrations, learner_phone, teacher_phone, conversation_id
):
    integrations.translator.add_translation(
        "see you", source_language="en", target_language="en", translated_text="See you."
    )

    send_message(teacher_phone, conversation_id, "see you")

    assert take_final_state(learner_phone) == "not_needed"


def test_failed_translation_is_unavailable(learner_phone, teacher_phone, conversation_id):
    send_message(teacher_phone, conversation_id, "ถึงแล้วครับ")

    assert take_final_state(learner_phone) == "unavailable"


def test_failure_shows_no_badge_to_users_who_share_a_language(
    learner_phone, teacher_phone, conversation_id
):
    send_message(teacher_phone, conversation_id, "I have arrived")

    assert take_final_state(learner_phone) == "not_needed"


def test_stalled_translator_times_out(
    monkeypatch, integrations, learner_phone, teacher_phone, conversation_id
):
    monkeypatch.setattr("app.translation.service.TRANSLATION_TIMEOUT_SECONDS", 0)
    monkeypatch.setattr(integrations.translator, "translate", lambda *_: anyio.sleep_forever())

    send_message(teacher_phone, conversation_id, "ถึงแล้วครับ")

    assert take_final_state(learner_phone) == "unavailable"


def test_server_without_a_translator_answers_unavailable_at_once(
    client, learner_phone, teacher_phone, conversation_id
):
    replace_integrations(client, translator=None)

    send_message(teacher_phone, conversation_id, "ถึงแล้วครับ")

    message = learner_phone.take_event("message.new")["message"]
    assert message["translation"]["state"] == "unavailable"


@pytest.mark.parametrize(("age_seconds", "expected_state"), [(29, "pending"), (30, "translated")])
def test_job_resolves_a_translation_that_has_lost_its_task(
    client, clock, integrations, learner, teacher, conversation_id, age_seconds, expected_state
):
    add_thai_translation(integrations, "สวัสดี", "Hello")
    insert_messages(
        client, teacher, conversation_id, 1, text="สวัสดี", translation_state=TranslationState.PENDING
    )
    clock.advance_time(timedelta(seconds=age_seconds))

    run_periodic_jobs(client)

    [message] = list_messages(client, learner, conversation_id)
    assert message["translation"]["state"] == expected_state
