import unicodedata
from typing import Annotated

from pydantic import AfterValidator, Field

from app.languages import Language
from app.media.schemas import FileKey
from app.schemas import ApiModel, CalendarDate
from app.search.name_keys import list_name_words
from app.users.models import NAME_MAX_LENGTH

# Embeddings, overrides and isolates. In a name they would reorder the sentence around it.
BIDI_CONTROL_CLASSES = {"LRE", "RLE", "LRO", "RLO", "PDF", "LRI", "RLI", "FSI", "PDI"}


def is_control_character(character: str) -> bool:
    if unicodedata.bidirectional(character) in BIDI_CONTROL_CLASSES:
        return True
    return unicodedata.category(character) == "Cc" and not character.isspace()


def normalize_name(name: str) -> str:
    """Return `name` on one line, without control characters."""
    if not any(character.isalnum() for character in "".join(list_name_words(name))):
        raise ValueError("name has no visible letter or digit")
    visible_name = "".join(character for character in name if not is_control_character(character))
    return " ".join(visible_name.split())


UserName = Annotated[
    str, Field(min_length=1, max_length=NAME_MAX_LENGTH), AfterValidator(normalize_name)
]


class AccountInput(ApiModel):
    """An omitted field keeps its value."""

    name: UserName | None = None
    language: Language | None = None
    accepted_terms_version: CalendarDate | None = Field(
        default=None, description="The date of the terms and privacy notice that the user accepts."
    )


class AvatarInput(ApiModel):
    file_key: FileKey
