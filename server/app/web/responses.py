from http import HTTPStatus
from typing import Annotated

from fastapi import Depends, Header
from fastapi.responses import HTMLResponse

from app.languages import Language
from app.templating import render_html

PAGE_HEADERS = {
    # The pages run no script and load nothing from another host.
    "Content-Security-Policy": (
        "default-src 'none'; img-src 'self'; style-src 'unsafe-inline'; "
        "form-action 'self'; frame-ancestors 'none'"
    ),
    # A page's address may hold a booking's id or a signature.
    "Referrer-Policy": "no-referrer",
}


async def get_browser_language(accept_language: Annotated[str, Header()] = "") -> Language:
    """Return the browser's first supported language. Browsers list theirs by preference."""
    # A link-preview crawler sends no header, and most of its readers are in Thailand.
    if not accept_language:
        return Language.THAI
    tags = [entry.split(";")[0].strip().lower() for entry in accept_language.split(",")]
    codes = [tag.split("-")[0] for tag in tags]
    return next((Language(code) for code in codes if code in set(Language)), Language.ENGLISH)


BrowserLanguage = Annotated[Language, Depends(get_browser_language)]


def render_page(
    name: str, language: Language, status: HTTPStatus = HTTPStatus.OK, **context: object
) -> HTMLResponse:
    return HTMLResponse(
        render_html(f"pages/{name}.html", language, **context), status, PAGE_HEADERS
    )
