from string import Formatter

import pytest

from app.languages import Language
from app.notifications.kinds import NotificationKind
from app.notifications.rules import RULES_BY_KIND
from app.texts import format_baht, format_bangkok_date, load_templates, render_texts
from tests.helpers import parse_bangkok_time

UNICODE_SMS_MAX_LENGTH = 70


def get_placeholders_by_key(language):
    return {
        f"{section}.{key}": {name for _, name, _, _ in Formatter().parse(template) if name}
        for section, templates in load_templates(language).items()
        for key, template in templates.items()
    }


def test_every_notification_kind_has_a_title_and_a_body():
    templates = load_templates(Language.ENGLISH)

    sections = {section for section in templates if set(templates[section]) == {"title", "body"}}

    assert sections == set(NotificationKind)


def test_every_notification_kind_has_a_rule():
    assert set(RULES_BY_KIND) == set(NotificationKind)


@pytest.mark.parametrize("language", sorted(set(Language) - {Language.ENGLISH}))
def test_translation_has_the_keys_and_placeholders_of_english(language):
    assert get_placeholders_by_key(language) == get_placeholders_by_key(Language.ENGLISH)


@pytest.mark.parametrize("language", Language)
def test_code_fits_in_one_sms(language):
    texts = render_texts(language, "sign_in_code", {"code": "012345", "minutes": "10"})

    assert len(texts["sms"]) <= UNICODE_SMS_MAX_LENGTH


def test_sentence_that_ends_in_an_initial_has_one_full_stop():
    texts = render_texts(Language.ENGLISH, "booking_teaching", {"name": "Fern N."})

    assert texts["body"] == "Enjoy your lesson with Fern N."


@pytest.mark.parametrize(
    ("language", "expected"), [(Language.ENGLISH, "Mon 1 Mar"), (Language.JAPANESE, "3月1日(月)")]
)
def test_date_is_the_bangkok_day(language, expected):
    assert format_bangkok_date(parse_bangkok_time("2027-03-01 00:30"), language) == expected


@pytest.mark.parametrize(
    ("amount_satang", "language", "expected"),
    [
        (115_000, Language.ENGLISH, "฿1,150"),
        (60_050, Language.THAI, "฿600.50"),
        (115_002, Language.GERMAN, "฿1.150,02"),
    ],
)
def test_amount_shows_satang_only_when_it_has_some(amount_satang, language, expected):
    assert format_baht(amount_satang, language) == expected
