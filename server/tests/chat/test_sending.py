import json
from datetime import timedelta
from functools import partial

import pytest

from app.chat.messages import erase_chat_data
from tests.blocks.helpers import block_user
from tests.chat.helpers import insert_messages, list_messages, open_conversation, send_message
from tests.factories import update_user
from tests.helpers import START_TIME, receive_event, run_in_parallel, run_transaction
from tests.media.helpers import upload_photo


def test_message_reaches_every_device_of_both_users(
    connect_device, learner, teacher, conversation_id
):
    devices = [connect_device(user) for user in (learner, learner, teacher, teacher)]

    send_message(devices[0], conversation_id, "See you on Monday")

    texts = [device.take_event("message.new")["message"]["text"] for device in devices]
    assert texts == ["See you on Monday"] * 4


def test_recipient_is_notified(learner_phone, teacher_phone, conversation_id):
    send_message(learner_phone, conversation_id)

    notification = teacher_phone.take_event("notification.new")["notification"]
    assert (notification["kind"], notification["target"]["id"]) == ("message", conversation_id)


def test_resend_is_acknowledged_with_the_same_event(learner_phone, conversation_id):
    send_message(learner_phone, conversation_id, "👍", clientMessageId="first")
    send_message(learner_phone, conversation_id, "👍", clientMessageId="first")

    acknowledgement, repeated_acknowledgement = learner_phone.take_events("message.new")
    assert repeated_acknowledgement == acknowledgement


def test_resend_does_not_reach_the_recipient(learner_phone, teacher_phone, conversation_id):
    send_message(learner_phone, conversation_id, clientMessageId="first")
    send_message(learner_phone, conversation_id, clientMessageId="first")

    events = teacher_phone.take_events("message.new", "notification.new")
    assert [event["type"] for event in events] == ["message.new", "notification.new"]


def test_resend_and_a_repeated_text_make_two_messages(
    client, connect_device, learner, conversation_id
):
    send_message(connect_device(learner), conversation_id, "OK", clientMessageId="first")
    reconnected_phone = connect_device(learner)

    send_message(reconnected_phone, conversation_id, "OK", clientMessageId="first")
    send_message(reconnected_phone, conversation_id, "OK", clientMessageId="second")

    messages = list_messages(client, learner, conversation_id)
    assert [message["clientMessageId"] for message in messages] == ["second", "first"]


def test_resend_is_acknowledged_after_a_block(
    client, learner, teacher, learner_phone, conversation_id
):
    send_message(learner_phone, conversation_id, clientMessageId="first")
    block_user(client, teacher, learner)

    send_message(learner_phone, conversation_id, clientMessageId="first")

    assert len(learner_phone.take_events("message.new")) == 2


def test_parallel_sends_are_stored_once_per_sender_without_a_gap(
    client, connect_device, learner, teacher, conversation_id
):
    devices = [connect_device(user) for user in (learner, learner, teacher, teacher)]

    run_in_parallel(
        [partial(send_message, device, conversation_id, clientMessageId="1") for device in devices]
    )

    messages = list_messages(client, learner, conversation_id)
    assert [message["sequence"] for message in messages] == [2, 1]
    assert [device.take_events("error") for device in devices] == [[], [], [], []]


def test_each_conversation_counts_from_one(
    client, other_learner, teacher, learner_phone, conversation_id
):
    insert_messages(client, teacher, open_conversation(client, other_learner, teacher), 3)

    send_message(learner_phone, conversation_id)

    assert learner_phone.take_event("message.new")["message"]["sequence"] == 1


def test_third_user_is_refused_with_the_frame_id(connect_device, other_learner, conversation_id):
    phone = connect_device(other_learner)

    send_message(phone, conversation_id, frameId="frame-7")

    error = phone.take_event("error")
    assert (error["code"], error["frameId"]) == ("not_found", "frame-7")


def test_block_stops_messages_both_ways(
    client, learner, teacher, learner_phone, teacher_phone, conversation_id
):
    block_user(client, learner, teacher)

    send_message(learner_phone, conversation_id)
    send_message(teacher_phone, conversation_id)

    assert learner_phone.take_error_code() == teacher_phone.take_error_code() == "user_blocked"


@pytest.mark.parametrize("column", ["suspended_at", "deleted_at"])
def test_inactive_recipient_gets_no_message(
    client, teacher, learner_phone, conversation_id, column
):
    update_user(client, teacher, **{column: START_TIME})

    send_message(learner_phone, conversation_id)

    assert learner_phone.take_error_code() == "recipient_unavailable"


@pytest.mark.parametrize("text", [" \n ", "x" * 4001, "\ud83d"], ids=["blank", "long", "surrogate"])
def test_invalid_text_is_refused(learner_phone, conversation_id, text):
    frame = {"type": "message.send", "conversationId": conversation_id, "clientMessageId": "1"}

    learner_phone.socket.send_text(json.dumps(frame | {"text": text}))

    assert receive_event(learner_phone.socket, "error")["code"] == "invalid_input"


def test_4000_emoji_are_stored_unchanged(client, learner, learner_phone, conversation_id):
    send_message(learner_phone, conversation_id, "🎹" * 4000)

    assert list_messages(client, learner, conversation_id)[0]["text"] == "🎹" * 4000


def test_message_121_of_a_minute_is_refused(client, clock, learner, learner_phone, conversation_id):
    insert_messages(client, learner, conversation_id, 119)
    clock.advance_time(timedelta(seconds=20))

    send_message(learner_phone, conversation_id)
    send_message(learner_phone, conversation_id)

    error = learner_phone.take_event("error")
    assert (error["code"], error["retryAfterSeconds"]) == ("message_rate_limited", 40)


def test_rate_limit_ends_after_a_minute(client, clock, learner, learner_phone, conversation_id):
    insert_messages(client, learner, conversation_id, 120)
    clock.advance_time(timedelta(minutes=1))

    send_message(learner_phone, conversation_id)

    assert list_messages(client, learner, conversation_id)[0]["sequence"] == 121


def test_recipient_can_download_an_attachment(
    client, learner, learner_phone, teacher_phone, conversation_id
):
    photo = upload_photo(client, learner, "chat")

    send_message(learner_phone, conversation_id, "", fileKey=photo["fileKey"])

    attachment = teacher_phone.take_event("message.new")["message"]["attachment"]
    assert client.get(attachment["url"]).headers["Content-Type"] == "image/jpeg"


def test_upload_of_another_user_cannot_be_attached(client, teacher, learner_phone, conversation_id):
    photo = upload_photo(client, teacher, "chat")

    send_message(learner_phone, conversation_id, fileKey=photo["fileKey"])

    assert learner_phone.take_error_code() == "file_unavailable"


def test_erasure_blanks_only_the_messages_of_that_user(client, learner, teacher, conversation_id):
    insert_messages(client, learner, conversation_id, 1, text="My address")
    insert_messages(client, teacher, conversation_id, 1, text="Thank you")

    run_transaction(client, erase_chat_data, learner.id)

    messages = list_messages(client, teacher, conversation_id)
    assert [(message["text"], message["isDeleted"]) for message in messages] == [
        ("Thank you", False),
        ("", True),
    ]
