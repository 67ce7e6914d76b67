from tests.chat.helpers import (
    get_conversation,
    get_unread_message_count,
    insert_messages,
    mark_conversation_read,
    open_conversation,
    send_message,
)
from tests.notifications.helpers import list_notifications


def test_total_counts_received_messages_of_every_conversation(
    client, learner, other_learner, teacher, conversation_id
):
    insert_messages(client, learner, conversation_id, 2)
    insert_messages(client, teacher, conversation_id, 4)
    insert_messages(client, other_learner, open_conversation(client, other_learner, teacher), 1)

    assert get_unread_message_count(client, teacher) == 3


def test_messages_after_the_read_position_stay_unread(client, learner, teacher, conversation_id):
    insert_messages(client, learner, conversation_id, 3)
    insert_messages(client, teacher, conversation_id, 1)

    mark_conversation_read(client, teacher, conversation_id, 2)

    assert get_unread_message_count(client, teacher) == 1


def test_read_position_never_moves_back(client, learner, teacher, conversation_id):
    insert_messages(client, learner, conversation_id, 3)
    mark_conversation_read(client, teacher, conversation_id, 3)

    mark_conversation_read(client, teacher, conversation_id, 1)

    assert get_conversation(client, learner, conversation_id)["otherLastReadSequence"] == 3


def test_read_position_stops_at_the_last_message(client, learner, teacher, conversation_id):
    insert_messages(client, learner, conversation_id, 1)

    mark_conversation_read(client, teacher, conversation_id, 99)

    assert get_conversation(client, teacher, conversation_id)["lastReadSequence"] == 1


def test_read_event_reaches_both_users(
    client, teacher, learner_phone, teacher_phone, conversation_id
):
    send_message(learner_phone, conversation_id)

    mark_conversation_read(client, teacher, conversation_id, 1)

    for phone in (learner_phone, teacher_phone):
        event = phone.take_event("conversation.read")
        assert (event["userId"], event["lastReadSequence"]) == (teacher.id, 1)


def test_reading_the_thread_marks_its_notification(client, teacher, learner_phone, conversation_id):
    send_message(learner_phone, conversation_id)

    mark_conversation_read(client, teacher, conversation_id, 1)

    notifications = list_notifications(client, teacher)
    assert [notification["isRead"] for notification in notifications] == [True]
