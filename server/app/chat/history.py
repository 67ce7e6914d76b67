"""Reads the messages of a conversation."""

from collections.abc import Sequence

from sqlmodel import desc, select

from app.chat.models import MISSED_CALL_OUTCOMES, Conversation, Message
from app.chat.schemas import CallEntry, ChatMessage, SequenceCursor
from app.media.schemas import MediaView
from app.media.service import load_media_views
from app.pagination import Page, decode_cursor, encode_cursor
from app.transaction import Transaction
from app.translation.schemas import TextTranslation
from app.translation.service import AuthoredText, load_translations
from app.users.models import User

MESSAGE_PAGE_SIZE = 50


def list_messages(
    transaction: Transaction, reader: User, conversation: Conversation, cursor: str | None
) -> Page[ChatMessage]:
    statement = (
        select(Message)
        .where(Message.conversation_id == conversation.id)
        .order_by(desc(Message.sequence))
        .limit(MESSAGE_PAGE_SIZE)
    )
    if cursor is not None:
        before_sequence = decode_cursor(cursor, SequenceCursor).sequence
        statement = statement.where(Message.sequence < before_sequence)
    messages = transaction.session.exec(statement).all()

    next_cursor = None
    # Sequence numbers have no gaps, so the oldest row shows whether another page exists.
    if messages and messages[-1].sequence > 1:
        next_cursor = encode_cursor(SequenceCursor(sequence=messages[-1].sequence))
    return Page(items=build_chat_messages(transaction, reader, messages), next_cursor=next_cursor)


def build_chat_messages(
    transaction: Transaction, reader: User, messages: Sequence[Message]
) -> list[ChatMessage]:
    attachments = load_attachments(transaction, messages)
    texts = [AuthoredText(message.text, message.sender_id) for message in messages]
    translations = load_translations(transaction, reader, texts)
    return [
        build_chat_message(message, translations[text], attachments)
        for message, text in zip(messages, texts, strict=True)
    ]


def load_attachments(transaction: Transaction, messages: Sequence[Message]) -> dict[str, MediaView]:
    file_keys = [message.file_key for message in messages if message.file_key]
    return load_media_views(transaction, file_keys)


def build_chat_message(
    message: Message, translation: TextTranslation, attachments: dict[str, MediaView]
) -> ChatMessage:
    return ChatMessage(
        id=message.id,
        conversation_id=message.conversation_id,
        sequence=message.sequence,
        sender_id=message.sender_id,
        client_message_id=message.client_message_id,
        created_at=message.created_at,
        text=message.text,
        translation=translation,
        attachment=attachments.get(message.file_key) if message.file_key else None,
        call=build_call_entry(message),
        is_deleted=not (message.text or message.file_key or message.call_kind),
    )


def build_call_entry(message: Message) -> CallEntry | None:
    if message.call_kind is None or message.call_outcome is None:
        return None
    return CallEntry(
        kind=message.call_kind,
        outcome=message.call_outcome,
        is_missed=message.call_outcome in MISSED_CALL_OUTCOMES,
        duration_seconds=message.call_duration_seconds,
    )
