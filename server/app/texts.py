"""The texts that the server itself sends to users, read from one file per language."""

import tomllib
from datetime import datetime
from decimal import Decimal
from functools import cache
from pathlib import Path

from babel.dates import format_skeleton
from babel.numbers import format_decimal

from app.clock import BANGKOK_TIMEZONE
from app.languages import Language

LOCALES_DIRECTORY = Path(__file__).parent / "locales"
SATANG_PER_BAHT = 100


@cache
def load_templates(language: Language) -> dict[str, dict[str, str]]:
    """Return the `str.format` templates of `language`, by section and key."""
    return tomllib.loads((LOCALES_DIRECTORY / f"{language}.toml").read_text(encoding="utf-8"))


def render_texts(language: Language, section: str, values: dict[str, str]) -> dict[str, str]:
    """Fill in each template of `section`. A placeholder missing from `values` raises KeyError."""
    templates = load_templates(language)[section]
    return {key: template.format_map(values) for key, template in templates.items()}


def format_bangkok_date(instant: datetime, language: Language) -> str:
    """Return the weekday, day and month, such as "Mon, Mar 1"."""
    return format_skeleton("MMMEd", instant.astimezone(BANGKOK_TIMEZONE), locale=language.value)


def format_bangkok_time(instant: datetime) -> str:
    return f"{instant.astimezone(BANGKOK_TIMEZONE):%H:%M}"


def format_baht(amount_satang: int, language: Language) -> str:
    pattern = "฿#,##0.00" if amount_satang % SATANG_PER_BAHT else "฿#,##0"
    return format_decimal(Decimal(amount_satang) / SATANG_PER_BAHT, pattern, locale=language.value)
