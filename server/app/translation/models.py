from enum import StrEnum


class TranslationState(StrEnum):
    PENDING = "pending"
    TRANSLATED = "translated"
    NOT_NEEDED = "not_needed"
    UNAVAILABLE = "unavailable"
