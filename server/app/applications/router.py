from fastapi import APIRouter

from app.applications import review, service
from app.applications.schemas import (
    ApplicationApprovalInput,
    ApplicationQueueItem,
    ApplicationReviewDetail,
    OwnApplicationResponse,
    TeacherApplication,
    TeacherApplicationInput,
)
from app.audit.schemas import ReasonInput
from app.auth.dependencies import CurrentAdmin, CurrentUser
from app.dependencies import TransactionDep
from app.pagination import CursorQuery, Page
from app.teachers.visibility import TeacherIdPath

router = APIRouter(tags=["applications"])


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


@router.get("/admin/applications")
def list_pending_applications(
    admin: CurrentAdmin, transaction: TransactionDep, cursor: CursorQuery = None
) -> Page[ApplicationQueueItem]:
    return review.list_pending_applications(transaction, cursor)


@router.get("/admin/applications/{teacherId}")
def get_application_review(
    admin: CurrentAdmin, transaction: TransactionDep, teacher_id: TeacherIdPath
) -> ApplicationReviewDetail:
    return review.get_review_detail(transaction, teacher_id)


@router.post("/admin/applications/{teacherId}/approve")
def approve_application(
    admin: CurrentAdmin,
    transaction: TransactionDep,
    teacher_id: TeacherIdPath,
    body: ApplicationApprovalInput | None = None,
) -> ApplicationReviewDetail:
    expected_revision = body.expected_revision if body else None
    return review.approve_application(transaction, admin, teacher_id, expected_revision)


@router.post("/admin/applications/{teacherId}/reject")
def reject_application(
    admin: CurrentAdmin, transaction: TransactionDep, teacher_id: TeacherIdPath, body: ReasonInput
) -> ApplicationReviewDetail:
    return review.reject_application(transaction, admin, teacher_id, body.reason)
