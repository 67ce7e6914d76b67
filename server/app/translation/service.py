"""Gives a reader the translations of other users' texts."""

from collections.abc import Collection, Iterable
from datetime import timedelta
from typing import NamedTuple

from sqlmodel import col, select

from app.errors import NotFoundError
from app.languages import Language
from app.runtime import Runtime
from app.transaction import Transaction
from app.translation.attempts import call_translator, is_attempt_due, start_attempt, store_result
from app.translation.cache import SourceText, build_translation, load_entries, lock_entries
from app.translation.models import CachedTranslation, TranslationState
from app.translation.schemas import NO_TRANSLATION, TextTranslation
from app.users.models import User
from app.writing_systems import has_letters, is_probably_readable, needs_translator

# How long after a request for it the job retries a failed translation.
RETRY_PERIOD = timedelta(days=1)


class AuthoredText(NamedTuple):
    text: str
    author_id: str


def load_translation(
    transaction: Transaction, reader: User, text: str | None, author_id: str
) -> TextTranslation:
    authored_text = AuthoredText(text or "", author_id)
    return load_translations(transaction, reader, [authored_text])[authored_text]


def load_translations(
    transaction: Transaction, reader: User, texts: Iterable[AuthoredText]
) -> dict[AuthoredText, TextTranslation]:
    """Return what the cache holds, and translate the rest after the commit."""
    translations = dict.fromkeys(texts, NO_TRANSLATION)
    sources = list_translatable_sources(transaction, reader, translations)
    entries = load_entries(transaction, sources, reader.language)

    unfinished_sources = [
        source
        for source in sources
        if source.digest not in entries or not entries[source.digest].is_final
    ]
    for entry in subscribe_reader(transaction, reader, unfinished_sources):
        entries[entry.text_digest] = entry
        if is_attempt_due(entry, transaction.now):
            start_attempt(transaction, entry)

    for source in sources:
        translations[AuthoredText(source.text, source.author_id)] = (
            build_translation(entries[source.digest])
            if source.digest in entries
            else build_missing_translation(source, reader.language)
        )
    return translations


def list_translatable_sources(
    transaction: Transaction, reader: User, texts: Iterable[AuthoredText]
) -> list[SourceText]:
    candidates = [item for item in texts if item.author_id != reader.id and has_letters(item.text)]
    if not candidates:
        return []
    author_ids = {item.author_id for item in candidates}
    statement = select(col(User.id), col(User.language)).where(col(User.id).in_(author_ids))
    languages = dict(transaction.session.exec(statement).all())
    return [
        SourceText(text, author_id, languages[author_id])
        for text, author_id in candidates
        if needs_translator(text, reader.language, languages[author_id])
    ]


def subscribe_reader(
    transaction: Transaction, reader: User, sources: Collection[SourceText]
) -> list[CachedTranslation]:
    """Lock and return the entries, whose results `reader` will get, if there is a translator."""
    if not sources or transaction.runtime.integrations.translator is None:
        return []
    entries = list(lock_entries(transaction, sources, reader.language).values())
    for entry in entries:
        if not entry.is_final:
            entry.waiting_reader_ids = sorted({*entry.waiting_reader_ids, reader.id})
            entry.retry_until = transaction.now + RETRY_PERIOD
    return entries


def build_missing_translation(source: SourceText, target_language: Language) -> TextTranslation:
    """For a server without a translator."""
    if is_probably_readable(source.text, target_language, source.author_language):
        return NO_TRANSLATION
    return TextTranslation(state=TranslationState.UNAVAILABLE)


def get_entry(transaction: Transaction, translation_id: str) -> CachedTranslation:
    entry = transaction.session.exec(select(CachedTranslation).filter_by(id=translation_id)).first()
    if entry is None:
        raise NotFoundError(f"{translation_id=} does not exist")
    return entry


async def retry_translation(runtime: Runtime, translation_id: str) -> TextTranslation:
    """Wait for the translator, unless the cache already has the result."""
    entry = await runtime.run_transaction(get_entry, translation_id)
    if entry.is_final:
        return build_translation(entry)
    result = await call_translator(runtime, entry)
    return await runtime.run_transaction(store_result, entry, result)
