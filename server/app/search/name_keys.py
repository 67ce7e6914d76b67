"""The search key of a name: its words, with equivalent spellings folded into one.

`user_name_suffixes` stores these keys, so a change here needs a migration that rebuilds them.
"""

import re
import unicodedata

from app.users.models import NAME_MAX_LENGTH

THAI_TONE_MARK = "[\u0e48-\u0e4b]"
THAI_UPPER_VOWEL = "[\u0e31\u0e34-\u0e37]"
# Hangul fillers, variation selectors and the blank Braille cell, which are not of category Cf.
INVISIBLE_CHARACTER = "[\u115f\u1160\u17b4\u17b5\u180b-\u180f\u2800\ufe00-\ufe0f]"
APOSTROPHE = "['\u2019\u02bc]"

# Applied in order, to decomposed text.
REPLACEMENTS = [
    (INVISIBLE_CHARACTER, ""),
    (APOSTROPHE, ""),
    # Latin and Cyrillic accents; Arabic vowel marks and elongation. Thai tone marks change a word.
    ("[\u0300-\u036f\u0640\u064b-\u0655]", ""),
    # Thai that looks the same but was typed differently: SARA E twice for SARA AE, a tone mark
    # inside or after SARA AM, a tone mark before its vowel, and a mark typed twice.
    ("\u0e40\u0e40", "\u0e41"),
    (f"(\u0e4d\u0e32?)({THAI_TONE_MARK})", r"\2\1"),
    (f"({THAI_TONE_MARK})({THAI_UPPER_VOWEL})", r"\2\1"),
    (r"([\u0e31\u0e34-\u0e3a\u0e47-\u0e4e])\1+", r"\1"),
    # Punctuation that separates words.
    ("[-.,()·・]", " "),
]
# Letters that have no decomposition, and katakana as hiragana.
LETTER_FOLDS = str.maketrans("øłđ\u0131", "oldi") | {
    katakana: katakana - ord("ァ") + ord("ぁ") for katakana in range(ord("ァ"), ord("ヶ") + 1)
}

TITLES = {"kru", "khru", "kroo", "ajarn", "ajahn", "khun", "teacher", "sensei", "mr", "mrs", "ms"}
# Thai, Chinese and Japanese write a title without a space.
ATTACHED_TITLE_PATTERN = re.compile("^(คุณครู|ครูพี่|ครู|อาจารย์)|(先生|老师|老師)$")


def list_name_words(name: str) -> list[str]:
    decomposed_name = unicodedata.normalize("NFKD", name).casefold().translate(LETTER_FOLDS)
    key = "".join(
        character for character in decomposed_name if unicodedata.category(character) != "Cf"
    )
    for pattern, replacement in REPLACEMENTS:
        key = re.sub(pattern, replacement, key)
    # Decomposition can lengthen a name beyond the column.
    return [word[:NAME_MAX_LENGTH] for word in unicodedata.normalize("NFC", key).split()]


def list_name_suffixes(name: str) -> list[str]:
    return sorted({word[index:] for word in list_name_words(name) for index in range(len(word))})


def list_query_words(query: str) -> list[str]:
    """Return the words that a name must contain. Titles count only if there is nothing else."""
    words = list_name_words(query)
    untitled_words = [ATTACHED_TITLE_PATTERN.sub("", word) for word in words if word not in TITLES]
    return [word for word in untitled_words if word] or words
