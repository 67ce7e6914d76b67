from datetime import timedelta

import pytest

from tests.blocks.helpers import block_user
from tests.chat.helpers import (
    get_conversation,
    insert_messages,
    list_conversations,
    open_conversation,
    post_conversation,
)
from tests.factories import create_teacher, create_user
from tests.helpers import read_error, read_json, record_sql_statements, run_in_parallel


def add_conversations(client, teacher, conversation_count):
    for _ in range(conversation_count):
        learner = create_user(client)
        insert_messages(client, learner, open_conversation(client, learner, teacher), 1)


def test_parallel_requests_open_one_conversation(client, learner, teacher):
    ids = run_in_parallel([lambda: open_conversation(client, learner, teacher)] * 4)

    assert len(set(ids)) == 1


def test_two_teachers_share_one_conversation(client, teacher):
    other_teacher = create_teacher(client, name="Anan")

    conversation_id = open_conversation(client, teacher, other_teacher)

    assert open_conversation(client, other_teacher, teacher) == conversation_id


def test_teacher_cannot_open_a_conversation_with_an_unrelated_user(client, learner, teacher):
    response = post_conversation(client, teacher, learner)

    assert read_error(response) == (403, "conversation_not_allowed")


def test_teacher_opens_the_conversation_of_a_learner_who_wrote(
    client, learner, teacher, conversation_id
):
    insert_messages(client, learner, conversation_id, 1)

    assert open_conversation(client, teacher, learner) == conversation_id


def test_user_cannot_open_a_conversation_with_themselves(client, teacher):
    response = post_conversation(client, teacher, teacher)

    assert read_error(response) == (403, "conversation_not_allowed")


def test_blocked_user_cannot_start_a_conversation(client, learner, teacher):
    block_user(client, teacher, learner)

    assert read_error(post_conversation(client, learner, teacher)) == (403, "user_blocked")


@pytest.mark.parametrize(
    ("method", "suffix"),
    [("GET", ""), ("GET", "/messages"), ("GET", "/ice-servers"), ("POST", "/read")],
)
def test_conversation_is_hidden_from_a_third_user(
    client, other_learner, conversation_id, method, suffix
):
    path = f"/conversations/{conversation_id}{suffix}"

    response = client.request(method, path, json={"sequence": 1}, headers=other_learner.headers)

    assert read_error(response) == (404, "not_found")


def test_detail_gives_the_other_user_and_their_language(client, learner):
    teacher = create_teacher(client, language="th")

    detail = read_json(post_conversation(client, learner, teacher))

    assert detail["otherUser"] == {
        "id": teacher.id,
        "name": "Ploy S.",
        "avatarUrl": None,
        "language": "th",
        "isActive": True,
    }


def test_detail_names_the_block_only_to_the_blocker(client, learner, teacher, conversation_id):
    block_user(client, learner, teacher)

    blocker_detail = get_conversation(client, learner, conversation_id)
    blocked_detail = get_conversation(client, teacher, conversation_id)

    assert (blocker_detail["isBlockedByMe"], blocker_detail["canSend"]) == (True, False)
    assert (blocked_detail["isBlockedByMe"], blocked_detail["canSend"]) == (False, False)


def test_conversation_without_messages_is_not_listed(client, teacher, conversation_id):
    assert list_conversations(client, teacher) == []


def test_list_is_ordered_by_the_last_message(
    client, clock, learner, other_learner, teacher, conversation_id
):
    other_conversation_id = open_conversation(client, other_learner, teacher)
    insert_messages(client, other_learner, other_conversation_id, 1, text="Earlier")
    clock.advance_time(timedelta(minutes=1))
    insert_messages(client, learner, conversation_id, 1, text="Later")
    insert_messages(client, learner, conversation_id, 1, text="Latest")

    rows = list_conversations(client, teacher)

    assert [
        (row["otherUser"]["name"], row["lastMessage"]["text"], row["unreadCount"]) for row in rows
    ] == [("Hana", "Latest", 2), ("Leo", "Earlier", 1)]


def test_list_continues_after_twenty_conversations(client, teacher):
    add_conversations(client, teacher, 21)

    first_page = read_json(client.get("/conversations", headers=teacher.headers))
    params = {"cursor": first_page["nextCursor"]}
    last_page = read_json(client.get("/conversations", params=params, headers=teacher.headers))

    assert (len(first_page["items"]), len(last_page["items"])) == (20, 1)


def test_list_takes_five_statements_whatever_its_length(client, teacher):
    add_conversations(client, teacher, 5)

    with record_sql_statements(client) as statements:
        list_conversations(client, teacher)

    assert len(statements) == 5
