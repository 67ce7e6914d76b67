"""Renders the HTML of e-mails and web pages from the files in app/templates."""

from pathlib import Path

from jinja2 import Environment, FileSystemLoader, StrictUndefined

from app.languages import Language
from app.texts import load_templates

ENVIRONMENT = Environment(
    loader=FileSystemLoader(Path(__file__).parent / "templates"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


def render_html(template_name: str, language: Language, **context: object) -> str:
    """Every template also receives `language`, its text `direction` and its `texts`."""
    return ENVIRONMENT.get_template(template_name).render(
        language=language,
        direction="rtl" if language == Language.ARABIC else "ltr",
        texts=load_templates(language),
        **context,
    )
