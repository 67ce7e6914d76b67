"""Reads, creates and deletes the rows of the cache."""

import hashlib
from collections.abc import Collection, Iterable
from dataclasses import asdict, dataclass

from sqlalchemy.dialects.mysql import insert
from sqlmodel import col, delete, select

from app.database import generate_id
from app.languages import Language
from app.transaction import Transaction
from app.translation.models import CachedTranslation, TranslationState
from app.translation.schemas import TextTranslation
from app.writing_systems import is_probably_readable, is_too_short_to_detect


@dataclass(frozen=True)
class SourceText:
    text: str
    author_id: str
    author_language: Language

    @property
    def digest(self) -> str:
        return calculate_text_digest(self.text, self.author_language)


def calculate_text_digest(text: str, author_language: Language) -> str:
    """A short text is read in `author_language`: "Gift" differs between English and German."""
    prefix = author_language if is_too_short_to_detect(text) else ""
    return hashlib.sha256(f"{prefix}:{text}".encode()).hexdigest()


def load_entries(
    transaction: Transaction, sources: Collection[SourceText], target_language: Language
) -> dict[str, CachedTranslation]:
    """Return the existing entries by text digest."""
    if not sources:
        return {}
    entries = transaction.session.exec(
        select(CachedTranslation)
        .where(col(CachedTranslation.text_digest).in_([source.digest for source in sources]))
        .filter_by(target_language=target_language)
        .execution_options(populate_existing=True)
    )
    return {entry.text_digest: entry for entry in entries}


def lock_entries(
    transaction: Transaction, sources: Collection[SourceText], target_language: Language
) -> dict[str, CachedTranslation]:
    """Return the entries by text digest, creating the missing ones."""
    rows = [
        {
            **asdict(source),
            "text_digest": source.digest,
            "target_language": target_language,
            "id": generate_id(),
            "state": TranslationState.PENDING,
            "waiting_reader_ids": [],
        }
        # Locking in digest order prevents deadlocks.
        for source in sorted(sources, key=lambda source: source.digest)
    ]
    # The upsert takes each row's exclusive lock whether or not the row existed.
    statement = insert(CachedTranslation).values(rows)
    transaction.session.exec(statement.on_duplicate_key_update(target_language=target_language))
    return load_entries(transaction, sources, target_language)


def build_translation(entry: CachedTranslation) -> TextTranslation:
    state = entry.state
    if entry.translated_text is not None:
        state = TranslationState.TRANSLATED
    elif is_probably_readable(entry.text, entry.target_language, entry.author_language):
        # Users who share a language see no badge unless the translator detects another one.
        state = TranslationState.NOT_NEEDED
    return TextTranslation(
        id=entry.id, state=state, text=entry.translated_text, source_language=entry.source_language
    )


def erase_author_translations(transaction: Transaction, author_id: str) -> None:
    transaction.session.exec(delete(CachedTranslation).filter_by(author_id=author_id))


def erase_text_translations(transaction: Transaction, texts: Iterable[str]) -> None:
    """For text that is erased while its author's account stays."""
    digests = {calculate_text_digest(text, language) for text in texts for language in Language}
    transaction.session.exec(
        delete(CachedTranslation).where(col(CachedTranslation.text_digest).in_(digests))
    )
