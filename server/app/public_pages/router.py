from fastapi import APIRouter

from app.dependencies import TransactionDep
from app.public_pages import service
from app.public_pages.schemas import PublicPageInput, PublicPageSetting
from app.teachers.dependencies import CurrentTeacher

router = APIRouter(tags=["public pages"])


@router.get("/me/public-page")
def get_public_page(teacher: CurrentTeacher, transaction: TransactionDep) -> PublicPageSetting:
    return service.get_page_setting(transaction, teacher.id)


@router.put("/me/public-page")
def update_public_page(
    teacher: CurrentTeacher, transaction: TransactionDep, body: PublicPageInput
) -> PublicPageSetting:
    service.set_page_enabled(transaction, teacher.id, body.is_enabled)
    return service.get_page_setting(transaction, teacher.id)
