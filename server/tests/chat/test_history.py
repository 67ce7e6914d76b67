from tests.chat.helpers import get_message_page, insert_messages, list_message_pages


def list_sequences_by_page(client, user, conversation_id):
    pages = list_message_pages(client, user, conversation_id)
    return [[message["sequence"] for message in page] for page in pages]


def test_history_is_paged_by_fifty_newest_first(client, learner, conversation_id):
    insert_messages(client, learner, conversation_id, 52)

    pages = list_sequences_by_page(client, learner, conversation_id)

    assert pages == [list(range(52, 2, -1)), [2, 1]]


def test_full_last_page_has_no_cursor(client, learner, conversation_id):
    insert_messages(client, learner, conversation_id, 50)

    assert get_message_page(client, learner, conversation_id)["nextCursor"] is None
