from pydantic import Field

from app.languages import Language
from app.schemas import ApiModel
from app.translation.models import TranslationState


class TextTranslation(ApiModel):
    """A text in its recipient's language. The author's app shows neither it nor a badge."""

    state: TranslationState
    text: str | None = Field(default=None, description="Null unless `state` is `translated`.")
    source_language: Language | None = None
