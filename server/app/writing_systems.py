"""What the letters of a text say about its language, without a translator."""

import re
import unicodedata
from collections import Counter
from collections.abc import Mapping

from app.languages import Language

# The only emoji that Unicode classes as a letter.
ALPHABETIC_EMOJI = "\N{INFORMATION SOURCE}"
# LibreTranslate reports the same confidence for every shorter text, right or wrong.
MIN_DETECTABLE_LENGTH = 20
MAX_LOANWORD_COUNT = 2
MAX_LOANWORD_LETTER_RATIO = 1 / 3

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


def is_too_short_to_detect(text: str) -> bool:
    return len(text) < MIN_DETECTABLE_LENGTH


def count_letters_by_script(text: str) -> Counter[str]:
    letter_counts: Counter[str] = Counter()
    for character, count in Counter(text).items():
        if is_letter(character):
            letter_counts[unicodedata.name(character, "").partition(" ")[0]] += count
    return letter_counts


def list_main_script_languages(
    letter_counts: Mapping[str, int], author_language: Language
) -> list[Language]:
    """Return the languages of the script with most letters, with `author_language` first."""
    scripts = list(letter_counts)
    other_scripts = [script for script in scripts if script != "LATIN"]
    if any(author_language in LANGUAGES_BY_SCRIPT.get(script, ()) for script in other_scripts):
        # Beside the author's own script, Latin letters are secondary: "Piano lesson ยกเลิก".
        scripts = other_scripts
    main_script = max(scripts, key=lambda script: letter_counts[script], default="")
    if main_script == "CJK" and ("HIRAGANA" in scripts or "KATAKANA" in scripts):
        return [Language.JAPANESE]
    languages = LANGUAGES_BY_SCRIPT.get(main_script, ())
    return sorted(languages, key=lambda language: language != author_language)


def has_few_latin_words(text: str, letter_counts: Counter[str]) -> bool:
    return (
        len(re.findall("[A-Za-zÀ-ÿ]+", text)) <= MAX_LOANWORD_COUNT
        or letter_counts["LATIN"] / letter_counts.total() <= MAX_LOANWORD_LETTER_RATIO
    )


def list_source_languages(
    text: str, target_language: Language, author_language: Language
) -> list[Language]:
    """Return the languages to translate from, most likely first. Empty for an unknown script."""
    letter_counts = count_letters_by_script(text)
    languages = list_main_script_languages(letter_counts, author_language)
    foreign_counts = {
        script: count
        for script, count in letter_counts.items()
        if script in LANGUAGES_BY_SCRIPT and target_language not in LANGUAGES_BY_SCRIPT[script]
    }
    if foreign_counts and languages[:1] == [target_language]:
        # Two Thai speakers both understand "ซื้อ guitar ที่นี่".
        has_only_loanwords = (
            author_language == target_language
            and foreign_counts.keys() == {"LATIN"}
            and has_few_latin_words(text, letter_counts)
        )
        if not has_only_loanwords:
            languages = list_main_script_languages(foreign_counts, author_language)
    return languages[:1] if is_too_short_to_detect(text) else languages


def needs_translator(text: str, target_language: Language, author_language: Language) -> bool:
    if not has_letters(text):
        return False
    return list_source_languages(text, target_language, author_language) != [target_language]


def is_probably_readable(text: str, target_language: Language, author_language: Language) -> bool:
    return list_source_languages(text, target_language, author_language)[:1] == [target_language]
