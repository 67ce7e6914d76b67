import pytest

from app.writing_systems import guess_language, has_letters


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
        ("감사합니다", "en", None),
    ],
)
def test_language_is_guessed_from_the_script(text, author_language, expected_language):
    assert guess_language(text, author_language) == expected_language


@pytest.mark.parametrize("text", ["", "❤️", "ℹ️", "๕๕๕", "1️⃣"])
def test_emoji_and_digits_are_not_letters(text):
    assert not has_letters(text)
