import pytest

from app.integrations.libretranslate import LibreTranslateClient
from app.integrations.protocols import IntegrationError, Translation
from tests.translation.fake_libretranslate import run_fake_libretranslate

pytestmark = pytest.mark.anyio


@pytest.fixture
def server():
    with run_fake_libretranslate() as server:
        yield server


@pytest.fixture
def translator(server):
    return LibreTranslateClient(server.url, api_key=None)


async def test_thai_script_is_sent_as_thai_without_detection(server, translator):
    translation = await translator.translate("ถึงแล้วครับ", "en", author_language="en")

    assert server.requests == [{"q": "ถึงแล้วครับ", "source": "th", "target": "en"}]
    assert translation == Translation("th to en", "th")


async def test_api_key_is_sent_when_configured(server):
    await LibreTranslateClient(server.url, "key-1").translate("ครับ", "en", author_language="th")

    assert server.requests[0]["api_key"] == "key-1"


async def test_confident_detection_overrides_the_language_of_the_author(server, translator):
    server.detected_language = {"language": "fr", "confidence": 90}

    translation = await translator.translate("Je suis arrivé en bas", "th", author_language="en")

    assert translation == Translation("auto to th", "fr")


async def test_zh_hans_is_chinese(server, translator):
    server.detected_language = {"language": "zh-Hans", "confidence": 100}

    translation = await translator.translate("我到了" * 7, "en", author_language="ja")

    assert translation.source_language == "zh"


@pytest.mark.parametrize(
    ("language", "confidence"),
    [("en", 0), ("fr", 14), ("nl", 90), ("ru", 90)],
    ids=["failed", "weak", "unsupported", "other_script"],
)
async def test_unreliable_detection_falls_back_to_the_language_of_the_author(
    server, translator, language, confidence
):
    server.detected_language = {"language": language, "confidence": confidence}

    translation = await translator.translate(
        "Danke für die Stunde heute", "th", author_language="de"
    )

    assert translation == Translation("de to th", "de")


async def test_short_text_is_sent_in_the_language_of_the_author(server, translator):
    server.detected_language = {"language": "en", "confidence": 90}

    translation = await translator.translate("Bis bald", "th", author_language="de")

    assert translation == Translation("de to th", "de")


async def test_portuguese_is_requested_as_brazilian(server, translator):
    await translator.translate("ครับ", "pt", author_language="th")

    assert server.requests[0]["target"] == "pt-BR"


async def test_undetected_text_in_the_target_language_is_returned_unchanged(translator):
    assert await translator.translate("Ja", "de", author_language="de") == Translation("Ja", "de")


async def test_unsupported_script_has_no_source_language(server, translator):
    server.detected_language = {"language": "ko", "confidence": 100}

    translation = await translator.translate("감사합니다", "th", author_language="en")

    assert translation == Translation("auto to th", None)


@pytest.mark.parametrize("status", [400, 403, 429, 500])
async def test_error_status_raises(server, translator, status):
    server.fixed_response = (status, '{"error": "Refused"}')

    with pytest.raises(IntegrationError, match=f"status={status}"):
        await translator.translate("ครับ", "en", author_language="th")


@pytest.mark.parametrize("body", ["<html>", "{}", '{"translatedText": ""}'])
async def test_response_without_a_translation_raises(server, translator, body):
    server.fixed_response = (200, body)

    with pytest.raises(IntegrationError, match="translatedText"):
        await translator.translate("ครับ", "en", author_language="th")


async def test_stalled_server_raises(monkeypatch, server, translator):
    monkeypatch.setattr("app.integrations.libretranslate.REQUEST_TIMEOUT_SECONDS", 0.1)
    server.is_stalled = True

    with pytest.raises(IntegrationError, match="Timeout"):
        await translator.translate("ครับ", "en", author_language="th")


async def test_stopped_server_raises(server, translator):
    server.shutdown()
    server.server_close()

    with pytest.raises(IntegrationError, match="ConnectError"):
        await translator.translate("ครับ", "en", author_language="th")
