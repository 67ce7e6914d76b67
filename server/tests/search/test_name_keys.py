import pytest

from app.search.name_keys import list_name_words, list_query_words


@pytest.mark.parametrize(
    ("first_name", "second_name"),
    [
        pytest.param("น\u0e33\u0e49", "น้ำ", id="tone mark after SARA AM"),
        pytest.param("น\u0e4d\u0e49\u0e32", "น้ำ", id="tone mark inside SARA AM"),
        pytest.param("พ\u0e48\u0e35", "พี่", id="tone mark before an upper vowel"),
        pytest.param("ป\u0e4a\u0e38ก", "ปุ๊ก", id="tone mark before a lower vowel"),
        pytest.param("ฟ\u0e49\u0e49า", "ฟ้า", id="tone mark typed twice"),
        pytest.param("\u0e40\u0e40พรว", "แพรว", id="SARA E twice"),
        pytest.param("Søren", "soren", id="letter without a decomposition"),
        pytest.param("\uff30loy", "Ploy", id="full-width letter"),
        pytest.param("ユキ", "ゆき", id="katakana"),
        pytest.param("أَحمد", "احمد", id="Arabic marks"),
        pytest.param("O\u2019Brien", "obrien", id="apostrophe"),
        pytest.param("Anne-Marie", "anne marie", id="hyphen"),
    ],
)
def test_equivalent_spellings_have_one_key(first_name, second_name):
    assert list_name_words(first_name) == list_name_words(second_name)


@pytest.mark.parametrize(("first_name", "second_name"), [("ข้าว", "ข่าว"), ("かな", "がな")])
def test_mark_that_changes_a_word_is_kept(first_name, second_name):
    assert list_name_words(first_name) != list_name_words(second_name)


@pytest.mark.parametrize(
    ("query", "expected_words"),
    [
        ("teacher Ploy", ["ploy"]),
        ("คุณครู พลอย", ["พลอย"]),
        ("田中先生", ["田中"]),
        ("Kruger", ["kruger"]),
        ("Kru", ["kru"]),
    ],
)
def test_title_beside_a_name_is_optional(query, expected_words):
    assert list_query_words(query) == expected_words
