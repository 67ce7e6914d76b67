"""The pages that a browser shows where the phone did not hand a link to the app."""

from http import HTTPStatus
from urllib.parse import quote

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from app.dependencies import RuntimeDep, TeacherIdPath, TransactionDep
from app.public_pages.content import load_page_content
from app.web.responses import BrowserLanguage, render_page

router = APIRouter()


@router.get("/open/{target:path}")
async def get_open_app_page(
    runtime: RuntimeDep, language: BrowserLanguage, target: str
) -> HTMLResponse:
    """Anybody may hold the link, so the page says nothing about its target."""
    app_url = f"jangwa://open/{quote(target)}"
    return render_page("open_app", language, settings=runtime.settings, app_url=app_url)


@router.get("/t/{teacherId}")
def get_teacher_page(
    transaction: TransactionDep, language: BrowserLanguage, teacher_id: TeacherIdPath
) -> HTMLResponse:
    """Without a public page, a shared profile link still leads into the app."""
    settings = transaction.runtime.settings
    app_url = f"jangwa://teacher/{quote(teacher_id)}"
    teacher = load_page_content(transaction, teacher_id, language)
    if teacher is None:
        status = HTTPStatus.NOT_FOUND
        return render_page("open_app", language, status, settings=settings, app_url=app_url)
    return render_page("teacher", language, settings=settings, app_url=app_url, teacher=teacher)
