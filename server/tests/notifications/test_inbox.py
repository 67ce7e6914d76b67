from datetime import timedelta

from app.notifications.inbox import mark_conversation_notifications_read
from app.notifications.kinds import NotificationKind
from app.notifications.service import notify_user
from tests.factories import create_user
from tests.helpers import (
    open_socket,
    parse_bangkok_time,
    read_error,
    read_json,
    receive_event,
    run_transaction,
)
from tests.notifications.helpers import (
    get_unread_notification_count,
    list_notifications,
    notify_wallet_credits,
)


def notify_acceptance(client, learner, teacher):
    run_transaction(
        client,
        notify_user,
        learner.id,
        NotificationKind.BOOKING_ACCEPTED,
        target_id="booking-1",
        other_user_id=teacher.id,
        start_at=parse_bangkok_time("2027-03-01 06:30"),
    )


def notify_message(client, recipient, sender, conversation_id="conversation-1"):
    run_transaction(
        client,
        notify_user,
        recipient.id,
        NotificationKind.MESSAGE,
        target_id=conversation_id,
        other_user_id=sender.id,
    )


def mark_notification_read(client, user, notification):
    return client.post(f"/notifications/{notification['id']}/read", headers=user.headers)


def test_text_is_in_the_language_of_the_recipient_and_bangkok_time(client, teacher):
    learner = create_user(client, language="th")

    notify_acceptance(client, learner, teacher)

    [notification] = list_notifications(client, learner)
    assert notification["body"] == "Ploy S. ตอบรับคาบเรียน จ. 1 มี.ค. เวลา 06:30 น. แล้ว"


def test_text_follows_a_change_of_language(client, learner, teacher):
    notify_acceptance(client, learner, teacher)

    client.patch("/me", json={"language": "th"}, headers=learner.headers)

    assert list_notifications(client, learner)[0]["title"] == "ยืนยันคาบเรียนแล้ว"


def test_booking_notification_targets_its_booking(client, learner, teacher):
    notify_acceptance(client, learner, teacher)

    [notification] = list_notifications(client, learner)
    assert notification["target"] == {"type": "booking", "id": "booking-1"}


def test_event_carries_the_inbox_row(client, learner, teacher):
    with open_socket(client, learner) as socket:
        notify_acceptance(client, learner, teacher)
        event = receive_event(socket, "notification.new")

    assert [event["notification"]] == list_notifications(client, learner)


def test_braces_in_a_name_stay_text(client, learner):
    notify_message(client, learner, create_user(client, name="{date}"))

    assert list_notifications(client, learner)[0]["body"] == "{date} sent you a message."


def test_messages_collapse_into_one_row_per_conversation(client, clock, learner, teacher):
    for conversation_id in ["conversation-1", "conversation-2", "conversation-1"]:
        clock.advance_time(timedelta(seconds=1))
        notify_message(client, learner, teacher, conversation_id)

    target_ids = [item["target"]["id"] for item in list_notifications(client, learner)]

    assert target_ids == ["conversation-1", "conversation-2"]


def test_reading_a_conversation_marks_only_its_row(client, learner, teacher):
    notify_message(client, learner, teacher, "conversation-1")
    notify_message(client, learner, teacher, "conversation-2")

    run_transaction(client, mark_conversation_notifications_read, learner.id, "conversation-1")

    assert [item["isRead"] for item in list_notifications(client, learner)] == [False, True]


def test_second_page_holds_the_oldest_rows(client, learner):
    notify_wallet_credits(client, learner, count=21)
    first_page = read_json(client.get("/notifications", headers=learner.headers))

    [notification] = list_notifications(client, learner, cursor=first_page["nextCursor"])

    assert notification["body"] == "฿1 was added to your wallet."


def test_unread_count_stops_at_100(client, learner):
    notify_wallet_credits(client, learner, count=101)

    assert get_unread_notification_count(client, learner) == 100


def test_marking_one_row_leaves_the_others_unread(client, learner):
    notify_wallet_credits(client, learner, count=3)

    mark_notification_read(client, learner, list_notifications(client, learner)[0])

    assert get_unread_notification_count(client, learner) == 2


def test_row_of_another_user_cannot_be_marked(client, learner, other_learner):
    notify_wallet_credits(client, learner)

    response = mark_notification_read(client, other_learner, list_notifications(client, learner)[0])

    assert read_error(response) == (404, "not_found")


def test_marking_all_affects_only_the_caller(client, learner, other_learner):
    notify_wallet_credits(client, learner, count=2)
    notify_wallet_credits(client, other_learner, count=2)

    client.post("/notifications/read", headers=learner.headers)

    assert (
        get_unread_notification_count(client, learner),
        get_unread_notification_count(client, other_learner),
    ) == (0, 2)


def test_marking_a_target_leaves_the_others_unread(client, learner, teacher):
    notify_message(client, learner, teacher, "conversation-1")
    notify_message(client, learner, teacher, "conversation-2")
    notify_wallet_credits(client, learner)

    target = {"targetType": "conversation", "targetId": "conversation-1"}
    client.post("/notifications/read", params=target, headers=learner.headers)

    assert get_unread_notification_count(client, learner) == 2


def test_replaced_message_row_can_still_be_marked(client, learner, teacher):
    notify_message(client, learner, teacher)
    [first_notification] = list_notifications(client, learner)
    notify_message(client, learner, teacher)

    assert mark_notification_read(client, learner, first_notification).status_code == 204


def test_marking_is_announced_to_other_devices(client, learner):
    notify_wallet_credits(client, learner)

    with open_socket(client, learner) as socket:
        client.post("/notifications/read", headers=learner.headers)

        assert socket.receive_json() == {"type": "notification.read"}
