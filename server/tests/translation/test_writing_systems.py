import pytest

from app.writing_systems import has_letters, list_source_languages


@pytest.mark.parametrize(
    ("text", "author_language", "expected_language"),
    [
        ("ถึงแล้วครับ", "en", "th"),
        ("OK ถึงแล้วครับ", "en", "th"),
        ("ซื้อ guitar ที่นี่", "en", "th"),
        ("See you tomorrow ครับ", "en", "en"),
        ("See you tomorrow", "th", "en"),
        ("Piano lesson ยกเลิก", "th", "th"),
        ("我想学piano", "zh", "zh"),
        ("Merci", "fr", "fr"),
        ("Спасибо", "en", "ru"),
        ("شكرا", "en", "ar"),
        ("谢谢", "en", "zh"),
        ("了解", "ja", "ja"),
        ("明日午後練習です", "zh", "ja"),
    ],
)
def test_language_is_guessed_from_the_script(text, author_language, expected_language):
    assert list_source_languages(text, "pt", author_language)[0] == expected_language


def test_unknown_script_has_no_source_language():
    assert list_source_languages("감사합니다", "th", "en") == []


@pytest.mark.parametrize(
    ("text", "target_language", "author_language", "expected_language"),
    [
        ("Do not go to ซอยสุขุมวิท 31", "th", "en", "en"),
        ("Do not go to ซอยสุขุมวิท 31", "th", "th", "en"),
        ("Nicht ซอยสุขุมวิท 31", "th", "de", "de"),
        ("See you tomorrow at ซอย 31", "en", "en", "th"),
    ],
)
def test_mixed_text_is_translated_from_the_script_that_the_reader_lacks(
    text, target_language, author_language, expected_language
):
    assert list_source_languages(text, target_language, author_language)[0] == expected_language


@pytest.mark.parametrize(
    "text", ["OK ค่ะ", "จบจาก Berklee College of Music สอนเปียโนให้เด็กและผู้ใหญ่มาแล้วมากกว่าสิบปี"]
)
def test_loanwords_between_thai_speakers_stay(text):
    assert list_source_languages(text, "th", "th") == ["th"]


@pytest.mark.parametrize("text", ["", "❤️", "ℹ️", "๕๕๕", "1️⃣"])
def test_emoji_and_digits_are_not_letters(text):
    assert not has_letters(text)
