"""The client of a self-hosted LibreTranslate."""

import httpx2
from pydantic import Field, ValidationError

from app.integrations.protocols import IntegrationError, Translation
from app.languages import Language
from app.schemas import ApiModel
from app.writing_systems import list_source_languages

REQUEST_TIMEOUT_SECONDS = 15
# On LibreTranslate's scale of 0 to 100. A failed detection answers English at 0.
MIN_DETECTION_CONFIDENCE = 50
# At four bytes per character, the most that a TEXT column holds.
TRANSLATED_TEXT_MAX_LENGTH = 16_000
# The app's Portuguese is Brazilian.
CODES_BY_LANGUAGE: dict[str, str] = {Language.PORTUGUESE: "pt-BR"}


class DetectedLanguage(ApiModel):
    language: str
    confidence: float


class TranslateResponse(ApiModel):
    translated_text: str = Field(min_length=1, max_length=TRANSLATED_TEXT_MAX_LENGTH)
    detected_language: DetectedLanguage | None = None


def get_reliable_language(
    detection: DetectedLanguage | None, possible_languages: list[Language]
) -> Language | None:
    """Return the detected language if the confidence is high and the script allows it."""
    if detection is None or detection.confidence < MIN_DETECTION_CONFIDENCE:
        return None
    # A code can name a variant: zh-Hans, zh-Hant or pt-BR.
    language_code = detection.language.partition("-")[0]
    return Language(language_code) if language_code in possible_languages else None


class LibreTranslateClient:
    def __init__(self, base_url: str, api_key: str | None) -> None:
        self._url = f"{base_url.rstrip('/')}/translate"
        self._credentials = {"api_key": api_key} if api_key else {}
        # Loading the certificates blocks the event loop, so every request shares one context.
        self._ssl_context = httpx2.create_ssl_context()

    async def translate(
        self, text: str, target_language: Language, author_language: Language
    ) -> Translation:
        """The detector is asked only if the script and the text's length leave a choice."""
        possible_languages = list_source_languages(text, target_language, author_language)
        if not possible_languages:
            response = await self._request_translation(text, "auto", target_language)
            return Translation(response.translated_text, None)

        if len(possible_languages) > 1:
            response = await self._request_translation(text, "auto", target_language)
            detected_language = get_reliable_language(
                response.detected_language, possible_languages
            )
            if detected_language is not None:
                return Translation(response.translated_text, detected_language)

        guessed_language = possible_languages[0]
        if guessed_language == target_language:
            return Translation(text, guessed_language)
        response = await self._request_translation(text, guessed_language, target_language)
        return Translation(response.translated_text, guessed_language)

    async def _request_translation(self, text: str, source: str, target: str) -> TranslateResponse:
        body = {
            "q": text,
            "source": CODES_BY_LANGUAGE.get(source, source),
            "target": CODES_BY_LANGUAGE.get(target, target),
            **self._credentials,
        }
        try:
            async with httpx2.AsyncClient(
                verify=self._ssl_context, timeout=REQUEST_TIMEOUT_SECONDS
            ) as client:
                response = await client.post(self._url, json=body)
        except httpx2.HTTPError as error:
            raise IntegrationError(f"LibreTranslate request failed: {error!r}") from error

        if not response.is_success:
            raise IntegrationError(f"LibreTranslate answered status={response.status_code}")
        try:
            return TranslateResponse.model_validate_json(response.content)
        except ValidationError:
            # The cause is dropped because it quotes the user's text.
            raise IntegrationError("LibreTranslate answered no valid translatedText") from None
