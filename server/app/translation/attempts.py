"""Calls the translator, stores its result, and retries what has failed."""

from datetime import datetime, timedelta

import anyio
import structlog
from sqlmodel import col, select

from app.integrations.protocols import Translation
from app.runtime import Runtime
from app.transaction import BACKGROUND_TASK_TIMEOUT_SECONDS, Transaction
from app.translation.cache import build_translation, erase_author_translations
from app.translation.events import TranslationUpdatedEvent
from app.translation.models import CachedTranslation, TranslationState
from app.translation.schemas import TextTranslation
from app.users.models import User

logger = structlog.get_logger()

# Below the background task's timeout, which leaves the task time to store the failure.
TRANSLATION_TIMEOUT_SECONDS = 20
# An attempt of this age has either failed or lost its background task.
RETRY_INTERVAL = timedelta(seconds=BACKGROUND_TASK_TIMEOUT_SECONDS)
RETRY_BATCH_SIZE = 50


def is_attempt_due(entry: CachedTranslation, now: datetime) -> bool:
    if entry.is_final:
        return False
    return entry.attempted_at is None or entry.attempted_at <= now - RETRY_INTERVAL


def start_attempt(transaction: Transaction, entry: CachedTranslation) -> None:
    entry.attempted_at = transaction.now
    transaction.add_background_task(run_attempt, entry)


async def run_attempt(runtime: Runtime, entry: CachedTranslation) -> None:
    result = await call_translator(runtime, entry)
    await runtime.run_transaction(store_result, entry, result)


async def call_translator(runtime: Runtime, entry: CachedTranslation) -> Translation | None:
    """Return None if the translator fails or is not configured."""
    translator = runtime.integrations.translator
    if translator is None:
        return None
    try:
        with anyio.fail_after(TRANSLATION_TIMEOUT_SECONDS):
            return await translator.translate(
                entry.text, entry.target_language, entry.author_language
            )
    # Any exception that escaped would leave the text pending.
    except Exception as error:
        logger.warning("translation_failed", cause=repr(error))
        return None


def store_result(
    transaction: Transaction, attempted_entry: CachedTranslation, result: Translation | None
) -> TextTranslation:
    session = transaction.session
    # A request that overlapped the author's deletion can have created the entry after it.
    author = session.get_one(User, attempted_entry.author_id, with_for_update={"read": True})
    if author.deleted_at is not None:
        erase_author_translations(transaction, author.id)
    key = (attempted_entry.text_digest, attempted_entry.target_language)
    entry = session.get(CachedTranslation, key, with_for_update=True)
    if entry is None:
        return TextTranslation(state=TranslationState.NOT_NEEDED)

    previous_translation = build_translation(entry)
    reader_ids = entry.waiting_reader_ids
    if not entry.is_final:
        apply_result(entry, result)
    translation = build_translation(entry)
    if translation != previous_translation:
        for reader_id in reader_ids:
            transaction.publish_event(reader_id, TranslationUpdatedEvent(translation=translation))
    return translation


def apply_result(entry: CachedTranslation, result: Translation | None) -> None:
    if result is None:
        entry.state = TranslationState.UNAVAILABLE
        return
    if result.source_language == entry.target_language or result.text == entry.text:
        entry.state = TranslationState.NOT_NEEDED
        entry.translated_text = entry.source_language = None
    else:
        entry.state = TranslationState.TRANSLATED
        entry.translated_text = result.text
        entry.source_language = result.source_language
    entry.waiting_reader_ids = []
    entry.retry_until = None


def restart_due_attempts(transaction: Transaction) -> None:
    statement = (
        select(CachedTranslation)
        .where(
            col(CachedTranslation.retry_until) > transaction.now,
            col(CachedTranslation.attempted_at) <= transaction.now - RETRY_INTERVAL,
        )
        .order_by(col(CachedTranslation.attempted_at))
        .limit(RETRY_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    for entry in transaction.session.exec(statement).all():
        start_attempt(transaction, entry)
