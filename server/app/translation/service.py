"""Decides whether a text needs translation, and translates it."""

from dataclasses import dataclass
from datetime import timedelta

import anyio
import structlog

from app.languages import Language
from app.runtime import BACKGROUND_TASK_TIMEOUT_SECONDS, Runtime
from app.translation.models import TranslationState
from app.translation.schemas import TextTranslation
from app.writing_systems import guess_language, has_letters, list_possible_languages

logger = structlog.get_logger()

# Below the background task's timeout, which leaves the task time to store the failure.
TRANSLATION_TIMEOUT_SECONDS = 20
# A translation that is still pending at this age has lost its background task.
ABANDONED_TRANSLATION_AGE = timedelta(seconds=BACKGROUND_TASK_TIMEOUT_SECONDS)
RECOVERY_INTERVAL = timedelta(seconds=30)
RECOVERY_BATCH_SIZE = 50


@dataclass(frozen=True)
class TranslationRequest:
    text: str
    target_language: Language
    author_language: Language


def get_initial_state(runtime: Runtime, request: TranslationRequest) -> TranslationState:
    """Return the final state if it is known without a translator call, otherwise PENDING."""
    if not has_letters(request.text):
        return TranslationState.NOT_NEEDED
    if list_possible_languages(request.text, request.author_language) == (request.target_language,):
        return TranslationState.NOT_NEEDED
    if runtime.integrations.translator is None:
        return get_untranslated_state(request)
    return TranslationState.PENDING


def get_untranslated_state(request: TranslationRequest) -> TranslationState:
    """Two users who share a language see no badge while the translator is down."""
    if guess_language(request.text, request.author_language) == request.target_language:
        return TranslationState.NOT_NEEDED
    return TranslationState.UNAVAILABLE


async def translate_text(runtime: Runtime, request: TranslationRequest) -> TextTranslation:
    """Return a final state: a failure of the translator is logged, not raised."""
    translator = runtime.integrations.translator
    initial_state = get_initial_state(runtime, request)
    if translator is None or initial_state != TranslationState.PENDING:
        return TextTranslation(state=initial_state)

    try:
        with anyio.fail_after(TRANSLATION_TIMEOUT_SECONDS):
            translation = await translator.translate(
                request.text, request.target_language, request.author_language
            )
    # Any exception that escaped would leave the text pending, and be retried for ever.
    except Exception as error:
        logger.warning("translation_failed", cause=repr(error))
        return TextTranslation(state=get_untranslated_state(request))

    if translation.source_language == request.target_language or translation.text == request.text:
        return TextTranslation(state=TranslationState.NOT_NEEDED)
    return TextTranslation(
        state=TranslationState.TRANSLATED,
        text=translation.text,
        source_language=translation.source_language,
    )
