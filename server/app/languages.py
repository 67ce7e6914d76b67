"""The languages of the interface, of lessons and of translation."""

from enum import StrEnum


class Language(StrEnum):
    THAI = "th"
    ENGLISH = "en"
    CHINESE = "zh"
    JAPANESE = "ja"
    FRENCH = "fr"
    SPANISH = "es"
    ARABIC = "ar"
    RUSSIAN = "ru"
    GERMAN = "de"
    PORTUGUESE = "pt"
