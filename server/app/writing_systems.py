"""What the letters of a text say about its language, without a translator."""

import unicodedata
from collections import Counter

from app.languages import Language

# Keyed by the first word of a letter's Unicode name. The most likely language is first.
LANGUAGES_BY_SCRIPT = {
    "THAI": (Language.THAI,),
    "ARABIC": (Language.ARABIC,),
    "CYRILLIC": (Language.RUSSIAN,),
    "HIRAGANA": (Language.JAPANESE,),
    "KATAKANA": (Language.JAPANESE,),
    "CJK": (Language.CHINESE, Language.JAPANESE),
    "LATIN": (
        Language.ENGLISH,
        Language.FRENCH,
        Language.SPANISH,
        Language.GERMAN,
        Language.PORTUGUESE,
    ),
}


def has_letters(text: str) -> bool:
    return bool(count_letters_by_script(text))


def count_letters_by_script(text: str) -> Counter[str]:
    letters = (character for character in text if character.isalpha())
    return Counter(unicodedata.name(letter, "").partition(" ")[0] for letter in letters)


def list_possible_languages(text: str) -> tuple[Language, ...]:
    """Return the languages that are written in the script of most letters of `text`."""
    letter_counts = count_letters_by_script(text)
    script = max(letter_counts, key=lambda name: letter_counts[name], default="")
    if script == "CJK" and (letter_counts["HIRAGANA"] or letter_counts["KATAKANA"]):
        return (Language.JAPANESE,)
    return LANGUAGES_BY_SCRIPT.get(script, ())


def guess_language(text: str, author_language: Language) -> Language | None:
    """Prefer `author_language` if the script allows it. Return None for an unsupported script."""
    possible_languages = list_possible_languages(text)
    if author_language in possible_languages:
        return author_language
    return next(iter(possible_languages), None)
