from fastapi import APIRouter

from app.applications import staff
from app.applications.schemas import (
    ApplicationApprovalInput,
    ApplicationQueueItem,
    ApplicationRejectionInput,
    ApplicationReviewDetail,
)
from app.auth.dependencies import CurrentAdmin
from app.dependencies import TeacherIdPath, TransactionDep
from app.pagination import CursorQuery, Page

router = APIRouter(prefix="/admin")


@router.get("/applications")
def list_pending_applications(
    admin: CurrentAdmin, transaction: TransactionDep, cursor: CursorQuery = None
) -> Page[ApplicationQueueItem]:
    return staff.list_pending_applications(transaction, cursor)


@router.get("/applications/{teacherId}")
def get_application_review(
    admin: CurrentAdmin, transaction: TransactionDep, teacher_id: TeacherIdPath
) -> ApplicationReviewDetail:
    return staff.get_review_detail(transaction, admin, teacher_id)


@router.post("/applications/{teacherId}/approve")
def approve_application(
    admin: CurrentAdmin,
    transaction: TransactionDep,
    teacher_id: TeacherIdPath,
    body: ApplicationApprovalInput | None = None,
) -> ApplicationReviewDetail:
    expected_revision = body.expected_revision if body else None
    return staff.approve_application(transaction, admin, teacher_id, expected_revision)


@router.post("/applications/{teacherId}/reject")
def reject_application(
    admin: CurrentAdmin,
    transaction: TransactionDep,
    teacher_id: TeacherIdPath,
    body: ApplicationRejectionInput,
) -> ApplicationReviewDetail:
    return staff.reject_application(
        transaction, admin, teacher_id, body.reason, body.expected_revision
    )
