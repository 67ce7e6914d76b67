from typing import Literal

from app.realtime.schemas import ServerEvent
from app.translation.schemas import TextTranslation


class TranslationUpdatedEvent(ServerEvent):
    """Replaces every translation with the same `id` that the user has received."""

    type: Literal["translation.updated"] = "translation.updated"
    translation: TextTranslation
