import pytest

from tests.factories import create_teacher
from tests.search.helpers import search_names


@pytest.mark.parametrize(
    ("query", "matching_name", "other_name"),
    [
        pytest.param("pLOY", "Ploy S.", "Anan K.", id="letter case"),
        pytest.param("ирина", "Ирина", "Ольга", id="Cyrillic letter case"),
        pytest.param(" ploy   s ", "Ploy S.", "Ploy K.", id="spacing"),
        pytest.param("ปุ๊ก", "ครูพี่ปุ๊กกี้", "ครูพี่ปุก", id="middle of a Thai name"),
        pytest.param("ขาว", "ครูขาว", "ครูข้าว", id="tone marks"),
        pytest.param("น้\u0e4d\u0e32", "ครูน้ำ", "ครูน้า", id="Thai vowel typed in two parts"),
        pytest.param("Kru Ploy", "Ploy S.", "Kru Anan", id="title"),
        pytest.param("ครูพลอย", "พลอย", "ครูแพรว", id="Thai title"),
        pytest.param("ครูพลอย", "ครูพล\u200bอย", "ครูแพรว", id="zero-width space"),
        pytest.param("chloe", "Chloé", "Cleo", id="accent"),
        pytest.param("Tanaka Yuki", "Yuki Tanaka", "Yuki Sato", id="word order"),
        pytest.param("Ploy S.", "Ploy Srisuk", "Ploy Wong", id="initial"),
        pytest.param("ploy", "Ploy🎹", "Anan🎸", id="emoji after the match"),
        pytest.param("%", "100% Piano", "Ploy S.", id="percent sign"),
        pytest.param("j_", "DJ_Tawan", "DJ Tawan", id="underscore"),
        pytest.param("c/d\\", "AC/D\\C", "ACDC", id="escape characters"),
    ],
)
def test_query_matches_part_of_a_name(client, learner, query, matching_name, other_name):
    create_teacher(client, name=matching_name)
    create_teacher(client, name=other_name)

    assert search_names(client, learner, query=query) == [matching_name]


def test_query_of_invisible_characters_finds_nobody(client, learner, teacher):
    assert search_names(client, learner, query="\u3164") == []


def test_name_that_contains_the_query_twice_is_listed_once(client, learner):
    create_teacher(client, name="Anan K.")

    assert search_names(client, learner, query="an") == ["Anan K."]


def test_renamed_teacher_is_found_by_the_new_name_only(client, learner, teacher):
    client.patch("/me", json={"name": "Kru Fah"}, headers=teacher.headers)

    assert search_names(client, learner, query="fah") == ["Kru Fah"]
    assert search_names(client, learner, query="ploy") == []
