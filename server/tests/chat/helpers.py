from app.chat.messages import append_message
from app.chat.models import Message
from app.database import generate_id
from tests.helpers import read_json, run_transaction


def post_conversation(client, user, other_user):
    return client.post("/conversations", json={"userId": other_user.id}, headers=user.headers)


def open_conversation(client, user, other_user):
    """Return the conversation's id."""
    return read_json(post_conversation(client, user, other_user))["id"]


def get_conversation(client, user, conversation_id):
    return read_json(client.get(f"/conversations/{conversation_id}", headers=user.headers))


def list_conversations(client, user):
    return read_json(client.get("/conversations", headers=user.headers))["items"]


def get_message_page(client, user, conversation_id, **params):
    path = f"/conversations/{conversation_id}/messages"
    return read_json(client.get(path, params=params, headers=user.headers))


def list_message_pages(client, user, conversation_id):
    """Follow `nextCursor` to the end, and return the items of each page."""
    pages = [get_message_page(client, user, conversation_id)]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(get_message_page(client, user, conversation_id, cursor=cursor))
    return [page["items"] for page in pages]


def list_messages(client, user, conversation_id):
    return get_message_page(client, user, conversation_id)["items"]


def mark_conversation_read(client, user, conversation_id, sequence):
    path = f"/conversations/{conversation_id}/read"
    assert client.post(path, json={"sequence": sequence}, headers=user.headers).status_code == 204


def get_unread_message_count(client, user):
    return read_json(client.get("/conversations/unread-count", headers=user.headers))["unreadCount"]


def send_message(device, conversation_id, text="Hello", **fields):
    fields = {"clientMessageId": generate_id()} | fields
    device.send_frame("message.send", conversationId=conversation_id, text=text, **fields)


def insert_messages(client, sender, conversation_id, message_count, **columns):
    """Store messages without a socket, a translation task or a notification."""

    def append_messages(transaction):
        for _ in range(message_count):
            message = Message(
                conversation_id=conversation_id,
                sender_id=sender.id,
                created_at=transaction.now,
                **({"text": "Hello"} | columns),
            )
            append_message(transaction, message)

    run_transaction(client, append_messages)
