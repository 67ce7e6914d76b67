from fastapi import APIRouter

from app.applications import admin_router, service
from app.applications.schemas import (
    OwnApplicationResponse,
    TeacherApplication,
    TeacherApplicationInput,
)
from app.auth.dependencies import CurrentUser
from app.dependencies import TransactionDep

router = APIRouter(tags=["applications"])
router.include_router(admin_router.router)


@router.get("/me/teacher-application")
def get_teacher_application(
    user: CurrentUser, transaction: TransactionDep
) -> OwnApplicationResponse:
    return OwnApplicationResponse(application=service.get_own_application(transaction, user))


@router.put("/me/teacher-application")
def submit_teacher_application(
    user: CurrentUser, transaction: TransactionDep, body: TeacherApplicationInput
) -> TeacherApplication:
    return service.submit_application(transaction, user, body)
