"""Translates a new message for its recipient, and reports the result to both users."""

from app.chat.events import MessageTranslatedEvent
from app.chat.membership import publish_to_members
from app.chat.models import Conversation, Message
from app.integrations.protocols import Translation
from app.runtime import Runtime
from app.transaction import Transaction
from app.translation.attempts import call_translator, store_result
from app.translation.cache import SourceText, build_translation
from app.translation.models import CachedTranslation
from app.translation.schemas import NO_TRANSLATION, TextTranslation
from app.translation.service import build_missing_translation, subscribe_reader
from app.users.models import User
from app.writing_systems import needs_translator


def start_message_translation(
    transaction: Transaction, message: Message, sender: User, recipient: User
) -> TextTranslation:
    """Return the translation with which `message` is delivered."""
    if not needs_translator(message.text, recipient.language, sender.language):
        return NO_TRANSLATION
    source = SourceText(message.text, sender.id, sender.language)
    entries = subscribe_reader(transaction, recipient, [source])
    if not entries:
        return build_missing_translation(source, recipient.language)
    transaction.add_background_task(translate_message, message, entries[0])
    entries[0].attempted_at = transaction.now
    return build_translation(entries[0])


async def translate_message(runtime: Runtime, message: Message, entry: CachedTranslation) -> None:
    result = None if entry.is_final else await call_translator(runtime, entry)
    await runtime.run_transaction(publish_translation, message, entry, result)


def publish_translation(
    transaction: Transaction, message: Message, entry: CachedTranslation, result: Translation | None
) -> None:
    conversation = transaction.session.get_one(Conversation, message.conversation_id)
    event = MessageTranslatedEvent(
        conversation_id=conversation.id,
        message_id=message.id,
        translation=store_result(transaction, entry, result),
    )
    publish_to_members(transaction, conversation, event)
