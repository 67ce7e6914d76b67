"""Writes messages."""

import math
from datetime import timedelta

from sqlmodel import col, desc, select, update

from app.chat.errors import MessageRateLimitedError
from app.chat.events import NewMessageEvent
from app.chat.frames import SendMessageFrame
from app.chat.history import build_chat_message, load_attachments
from app.chat.membership import (
    ensure_contactable,
    get_own_conversation,
    load_members,
)
from app.chat.models import MISSED_CALL_OUTCOMES, Message
from app.chat.translation import start_message_translation
from app.media.models import MediaPurpose
from app.media.service import attach_file, release_files
from app.notifications.kinds import NotificationKind
from app.notifications.service import notify_user
from app.transaction import Transaction
from app.translation.cache import erase_text_translations
from app.translation.schemas import NO_TRANSLATION, TextTranslation
from app.users.models import User
from app.users.service import lock_users

MAX_MESSAGES_PER_MINUTE = 120


def send_message(transaction: Transaction, sender: User, frame: SendMessageFrame) -> Message:
    conversation = get_own_conversation(transaction, sender.id, frame.conversation_id)
    recipient_id = conversation.get_other_user_id(sender.id)
    recipient = lock_users(transaction, sender.id, recipient_id)[recipient_id]

    # This precedes every refusal: a message that was stored must never be reported as failed.
    stored_message = find_stored_message(transaction, sender, frame)
    if stored_message is not None:
        event = build_message_event(transaction, stored_message, NO_TRANSLATION)
        transaction.publish_event(sender.id, event)
        return stored_message

    ensure_contactable(transaction, sender, recipient)
    enforce_message_rate_limit(transaction, sender.id)
    if frame.file_key is not None:
        attach_file(transaction, sender.id, frame.file_key, MediaPurpose.CHAT)

    message = Message(
        conversation_id=conversation.id,
        sender_id=sender.id,
        client_message_id=frame.client_message_id,
        created_at=transaction.now,
        text=frame.text,
        file_key=frame.file_key,
    )
    translation = start_message_translation(transaction, message, sender, recipient)
    append_message(transaction, message, translation)
    notify_user(
        transaction,
        recipient.id,
        NotificationKind.MESSAGE,
        target_id=conversation.id,
        other_user_id=sender.id,
    )
    return message


def find_stored_message(
    transaction: Transaction, sender: User, frame: SendMessageFrame
) -> Message | None:
    statement = select(Message).where(
        Message.sender_id == sender.id,
        Message.client_message_id == frame.client_message_id,
        Message.conversation_id == frame.conversation_id,
    )
    return transaction.session.exec(statement).first()


def enforce_message_rate_limit(transaction: Transaction, sender_id: str) -> None:
    window_start = transaction.now - timedelta(minutes=1)
    oldest_created_at = transaction.session.exec(
        select(Message.created_at)
        .where(Message.sender_id == sender_id, Message.created_at > window_start)
        .order_by(desc(Message.created_at))
        .offset(MAX_MESSAGES_PER_MINUTE - 1)
        .limit(1)
    ).first()
    if oldest_created_at is not None:
        raise MessageRateLimitedError(
            f"{sender_id=} has reached {MAX_MESSAGES_PER_MINUTE=}",
            retry_after_seconds=math.ceil((oldest_created_at - window_start).total_seconds()),
        )


def append_message(
    transaction: Transaction, message: Message, translation: TextTranslation = NO_TRANSLATION
) -> None:
    """Store `message` under the next sequence number. The caller has locked both members."""
    members = load_members(transaction, message.conversation_id)
    sender = members[message.sender_id]
    message.sequence = sender.last_sequence + 1
    transaction.session.add(message)

    event = build_message_event(transaction, message, translation)
    for member in members.values():
        member.last_sequence = message.sequence
        member.last_activity_at = message.created_at
        transaction.publish_event(member.user_id, event)
    if message.call_outcome is None or message.call_outcome in MISSED_CALL_OUTCOMES:
        members[sender.other_user_id].unread_count += 1


def build_message_event(
    transaction: Transaction, message: Message, translation: TextTranslation
) -> NewMessageEvent:
    attachments = load_attachments(transaction, [message])
    return NewMessageEvent(message=build_chat_message(message, translation, attachments))


def erase_message(transaction: Transaction, message: Message) -> None:
    if message.file_key is not None:
        release_files(transaction, [message.file_key])
    erase_text_translations(transaction, [message.text])
    message.text = ""
    message.file_key = None


def erase_chat_data(transaction: Transaction, user_id: str) -> None:
    """Remove the content of the user's messages. The rows stay, so sequences keep no gap."""
    transaction.session.exec(
        update(Message).where(col(Message.sender_id) == user_id).values(text="", file_key=None)
    )
