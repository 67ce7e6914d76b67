import anyio
import pytest

from tests.account.helpers import update_account
from tests.chat.helpers import list_messages, send_message
from tests.helpers import replace_integrations, wait_for_background_tasks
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
    assert (translation["text"], translation["sourceLanguage"]) == ("I have arrived", "th")


@pytest.mark.parametrize("text", ["👍", "16:30 ฿600!"])
def test_text_without_letters_gets_no_badge(learner_phone, teacher_phone, conversation_id, text):
    send_message(teacher_phone, conversation_id, text)

    message = learner_phone.take_event("message.new")["message"]
    assert message["translation"]["state"] == "not_needed"


def test_text_in_the_language_of_the_recipient_gets_no_badge(
    integrations, learner_phone, teacher_phone, conversation_id
):
    integrations.translator.add_translation(
        "see you at the lesson",
        source_language="en",
        target_language="en",
        translated_text="See you.",
    )

    send_message(teacher_phone, conversation_id, "see you at the lesson")

    assert take_final_state(learner_phone) == "not_needed"


def test_failed_translation_is_unavailable(learner_phone, teacher_phone, conversation_id):
    send_message(teacher_phone, conversation_id, "ถึงแล้วครับ")

    assert take_final_state(learner_phone) == "unavailable"


def test_failure_shows_no_badge_to_users_who_share_a_language(
    learner_phone, teacher_phone, conversation_id
):
    send_message(teacher_phone, conversation_id, "I have arrived at the lobby")

    assert take_final_state(learner_phone) == "not_needed"


def test_stalled_translator_times_out(
    monkeypatch, integrations, learner_phone, teacher_phone, conversation_id
):
    monkeypatch.setattr("app.translation.attempts.TRANSLATION_TIMEOUT_SECONDS", 0)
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


def test_history_follows_a_change_of_language(
    client, integrations, learner, teacher_phone, conversation_id
):
    add_thai_translation(integrations, "สวัสดี", "Hello")
    add_thai_translation(integrations, "สวัสดี", "Hallo", target_language="de")
    send_message(teacher_phone, conversation_id, "สวัสดี")
    update_account(client, learner, language="de")

    [first_read] = list_messages(client, learner, conversation_id)
    wait_for_background_tasks(client)
    [second_read] = list_messages(client, learner, conversation_id)

    assert first_read["translation"]["state"] == "pending"
    assert second_read["translation"]["text"] == "Hallo"


def test_mixed_scripts_are_translated_for_a_thai_reader(
    client, integrations, teacher, learner_phone, teacher_phone, conversation_id
):
    text = "Do not go to ซอยสุขุมวิท 31"
    update_account(client, teacher, language="th")
    integrations.translator.add_translation(
        text, source_language="en", target_language="th", translated_text="อย่าไปซอยสุขุมวิท 31"
    )

    send_message(learner_phone, conversation_id, text)

    translation = teacher_phone.take_event("message.translated")["translation"]
    assert translation["text"] == "อย่าไปซอยสุขุมวิท 31"
