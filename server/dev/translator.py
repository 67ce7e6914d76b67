"""A translator that knows only the model-translated phrases of dev/data/phrases."""

import unicodedata
from collections import defaultdict

from app.integrations.protocols import IntegrationError, Translation
from app.languages import Language
from dev.data_files import load_records

Phrase = dict[Language, str]

# Unicode's major categories for letters, combining marks and numbers.
SIGNIFICANT_CATEGORIES = ("L", "M", "N")


def normalize_text(text: str) -> str:
    """Drop letter case, spaces, punctuation and symbols, so that "hello" matches "Hello!"."""
    return "".join(
        character
        for character in text.casefold()
        if unicodedata.category(character).startswith(SIGNIFICANT_CATEGORIES)
    )


class FixtureTranslator:
    def __init__(self) -> None:
        # By normalised text, then by each language in which a phrase has that text.
        self._phrases: dict[str, dict[Language, Phrase]] = defaultdict(dict)
        for phrase in load_records("phrases/*.json", Phrase):
            for language, text in phrase.items():
                self._phrases[normalize_text(text)].setdefault(language, phrase)

    async def translate(
        self, text: str, target_language: Language, author_language: Language
    ) -> Translation:
        matches = self._phrases.get(normalize_text(text))
        if matches is None:
            raise IntegrationError("text is not in dev/data/phrases")
        source_language = author_language if author_language in matches else next(iter(matches))
        return Translation(matches[source_language][target_language], source_language)
