"""What the letters of a text say about its language, without a translator."""

import unicodedata
from collections import Counter

from app.languages import Language

# The only emoji that Unicode classes as a letter.
ALPHABETIC_EMOJI = "\N{INFORMATION SOURCE}"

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


def is_letter(character: str) -> bool:
    """Thai writes many vowels and every tone as a mark, so its marks count as letters."""
    if unicodedata.category(character) == "Mn":
        return unicodedata.name(character).startswith("THAI")
    return character.isalpha() and character != ALPHABETIC_EMOJI


def has_letters(text: str) -> bool:
    return any(map(is_letter, text))


def count_letters_by_script(text: str) -> Counter[str]:
    letters = filter(is_letter, text)
    return Counter(unicodedata.name(letter, "").partition(" ")[0] for letter in letters)


def list_possible_languages(text: str, author_language: Language) -> tuple[Language, ...]:
    """Return the languages that are written in the script of most letters of `text`."""
    letter_counts = count_letters_by_script(text)
    other_scripts = letter_counts.keys() - {"LATIN"}
    if any(author_language in LANGUAGES_BY_SCRIPT.get(script, ()) for script in other_scripts):
        # Beside the author's own script, Latin letters are loanwords: "Piano lesson ยกเลิก".
        del letter_counts["LATIN"]
    script = max(letter_counts, key=lambda name: letter_counts[name], default="")
    if script == "CJK" and (letter_counts["HIRAGANA"] or letter_counts["KATAKANA"]):
        return (Language.JAPANESE,)
    return LANGUAGES_BY_SCRIPT.get(script, ())


def guess_language(text: str, author_language: Language) -> Language | None:
    """Prefer `author_language` if the script allows it. Return None for an unsupported script."""
    possible_languages = list_possible_languages(text, author_language)
    if author_language in possible_languages:
        return author_language
    return next(iter(possible_languages), None)
