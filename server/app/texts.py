"""The texts that the server itself sends to users, read from one file per language."""

import tomllib
from datetime import datetime
from decimal import Decimal
from functools import cache
from pathlib import Path

from babel.dates import format_skeleton
from babel.numbers import format_decimal

from app.clock import BANGKOK_TIMEZONE
from app.currency import SATANG_PER_BAHT
from app.languages import Language

LOCALES_DIRECTORY = Path(__file__).parent / "locales"


@cache
def load_templates(language: Language) -> dict[str, dict[str, str]]:
    """Return the `str.format` templates of `language`, by section and key."""
    return tomllib.loads((LOCALES_DIRECTORY / f"{language}.toml").read_text(encoding="utf-8"))


def render_texts(language: Language, section: str, values: dict[str, str]) -> dict[str, str]:
    """Fill in each template of `section`. A placeholder missing from `values` raises KeyError."""
    templates = load_templates(language)[section]
    return {key: render_template(template, values) for key, template in templates.items()}


def render_template(template: str, values: dict[str, str]) -> str:
    text = template.format_map(values)
    # A sentence that ends in a name such as "Fern N." needs no second full stop.
    return text.removesuffix(".") if text.endswith("..") else text


def format_bangkok_date(instant: datetime, language: Language) -> str:
    """Return the weekday, day and month, such as "Mon 1 Mar"."""
    # The app's English is British; Babel's "en" is American.
    locale = "en_GB" if language == Language.ENGLISH else language.value
    return format_skeleton("MMMEd", instant.astimezone(BANGKOK_TIMEZONE), locale=locale)


def format_bangkok_time(instant: datetime) -> str:
    return f"{instant.astimezone(BANGKOK_TIMEZONE):%H:%M}"


def format_baht(amount_satang: int, language: Language) -> str:
    pattern = "฿#,##0.00" if amount_satang % SATANG_PER_BAHT else "฿#,##0"
    return format_decimal(Decimal(amount_satang) / SATANG_PER_BAHT, pattern, locale=language.value)
