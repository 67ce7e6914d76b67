from pydantic import Field

from app.languages import Language
from app.schemas import ApiModel
from app.translation.models import TranslationState


class TextTranslation(ApiModel):
    """A text in its reader's language."""

    id: str | None = Field(
        default=None, description="For events and retries. Null if `state` cannot change."
    )
    state: TranslationState
    text: str | None = Field(default=None, description="Null unless `state` is `translated`.")
    source_language: Language | None = None


NO_TRANSLATION = TextTranslation(state=TranslationState.NOT_NEEDED)
