"""Translates messages after their delivery."""

from sqlmodel import col, select, update

from app.chat.events import MessageTranslatedEvent
from app.chat.membership import publish_to_members
from app.chat.models import Conversation, Message
from app.runtime import Runtime, Transaction
from app.translation.models import TranslationState
from app.translation.schemas import TextTranslation
from app.translation.service import (
    ABANDONED_TRANSLATION_AGE,
    RECOVERY_BATCH_SIZE,
    TranslationRequest,
    translate_text,
)
from app.users.service import get_user

IS_PENDING = col(Message.translation_state) == TranslationState.PENDING


async def translate_message(
    runtime: Runtime, conversation: Conversation, message_id: str, request: TranslationRequest
) -> None:
    translation = await translate_text(runtime, request)
    await runtime.run_transaction(store_translation, conversation, message_id, translation)


def store_translation(
    transaction: Transaction,
    conversation: Conversation,
    message_id: str,
    translation: TextTranslation,
) -> None:
    """Do nothing if another instance stored a translation first, or the message was erased."""
    result = transaction.session.exec(
        update(Message)
        .where(col(Message.id) == message_id, IS_PENDING)
        .values(
            translation_state=translation.state,
            translated_text=translation.text,
            source_language=translation.source_language,
        )
    )
    if result.rowcount > 0:
        event = MessageTranslatedEvent(
            conversation_id=conversation.id, message_id=message_id, translation=translation
        )
        publish_to_members(transaction, conversation, event)


def restart_abandoned_translations(transaction: Transaction) -> None:
    statement = (
        select(Message, Conversation)
        .join(Conversation)
        .where(IS_PENDING, Message.created_at <= transaction.now - ABANDONED_TRANSLATION_AGE)
        .limit(RECOVERY_BATCH_SIZE)
    )
    for message, conversation in transaction.session.exec(statement).all():
        sender = get_user(transaction, message.sender_id)
        recipient = get_user(transaction, conversation.get_other_user_id(sender.id))
        request = TranslationRequest(message.text, recipient.language, sender.language)
        transaction.add_background_task(translate_message, conversation, message.id, request)
