"""Translates a note into its learner's language."""

import asyncio
from collections.abc import Iterable

from sqlmodel import select

from app.notes.events import LessonNoteUpdatedEvent
from app.notes.models import LessonNote
from app.notes.schemas import LessonNoteTranslation
from app.runtime import Runtime, Transaction
from app.translation import service as translation_service
from app.translation.models import TranslationState
from app.translation.service import TranslationRequest
from app.users.service import get_user

# A note has the first of these states that either of its texts has.
STATE_PRECEDENCE = (
    TranslationState.PENDING,
    TranslationState.UNAVAILABLE,
    TranslationState.TRANSLATED,
    TranslationState.NOT_NEEDED,
)


def combine_states(states: Iterable[TranslationState]) -> TranslationState:
    return min(states, key=STATE_PRECEDENCE.index)


def build_requests(transaction: Transaction, note: LessonNote) -> list[TranslationRequest]:
    learner = get_user(transaction, note.learner_id)
    teacher = get_user(transaction, note.teacher_id)
    return [TranslationRequest(text, learner.language, teacher.language) for text in note.texts]


def start_translation(transaction: Transaction, note: LessonNote) -> None:
    """Discard the note's translation, and translate its current texts after the commit."""
    requests = build_requests(transaction, note)
    note.translated_covered_text = None
    note.translated_practice_text = None
    note.translation_state = combine_states(
        translation_service.get_initial_state(transaction.runtime, request) for request in requests
    )
    if note.translation_state == TranslationState.PENDING:
        transaction.add_background_task(translate_note, note, requests)


async def translate_note(
    runtime: Runtime, source_note: LessonNote, requests: list[TranslationRequest]
) -> None:
    covered, practice = await asyncio.gather(
        *(translation_service.translate_text(runtime, request) for request in requests)
    )
    translation = LessonNoteTranslation(
        state=combine_states([covered.state, practice.state]),
        covered_text=covered.text,
        practice_text=practice.text,
    )
    await runtime.run_transaction(store_translation, source_note, translation)


def store_translation(
    transaction: Transaction, source_note: LessonNote, translation: LessonNoteTranslation
) -> None:
    """Do nothing if the note was deleted, edited or translated since `source_note` was read."""
    note = transaction.session.get(LessonNote, source_note.booking_id, with_for_update=True)
    if note is None or note.texts != source_note.texts:
        return
    if note.translation_state != TranslationState.PENDING:
        return
    note.translation_state = translation.state
    note.translated_covered_text = translation.covered_text
    note.translated_practice_text = translation.practice_text
    transaction.publish_event(note.learner_id, LessonNoteUpdatedEvent(booking_id=note.booking_id))


def restart_abandoned_translations(transaction: Transaction) -> None:
    statement = select(LessonNote).where(
        LessonNote.translation_state == TranslationState.PENDING,
        LessonNote.updated_at <= transaction.now - translation_service.ABANDONED_TRANSLATION_AGE,
    )
    notes = transaction.session.exec(statement.limit(translation_service.RECOVERY_BATCH_SIZE))
    for note in notes.all():
        transaction.add_background_task(translate_note, note, build_requests(transaction, note))
