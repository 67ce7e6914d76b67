from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Path, Query

from app.admin import (
    actions,
    bookings,
    moderation,
    name_changes,
    queues,
    references,
    reports,
    suspension,
    users,
)
from app.admin.schemas import (
    ReferenceMatches,
    StaffActionItem,
    StaffBookingDetail,
    StaffQueueSizes,
    StaffReport,
    StaffReportDetail,
    StaffUser,
    StaffUserDetail,
)
from app.applications.schemas import NameApprovalInput, NameChange, NameRejectionInput
from app.audit.schemas import ReasonInput
from app.auth.dependencies import CurrentAdmin
from app.auth.schemas import IDENTIFIER_MAX_LENGTH
from app.bookings.input_schemas import BookingListQuery
from app.bookings.schemas import BookingSummary
from app.database import ID_LENGTH
from app.dependencies import BookingIdPath, TeacherIdPath, TransactionDep, UserIdPath
from app.pagination import CursorQuery, Page
from app.reports.schemas import ReportResolutionInput, ReportSummary

router = APIRouter(prefix="/admin", tags=["admin"])

ReportIdPath = Annotated[str, Path(alias="reportId")]
SearchQuery = Annotated[str, Query(min_length=1, max_length=IDENTIFIER_MAX_LENGTH)]


@router.get("/queues")
def get_queue_sizes(admin: CurrentAdmin, transaction: TransactionDep) -> StaffQueueSizes:
    return queues.get_queue_sizes(transaction)


@router.get("/references")
def search_references(
    admin: CurrentAdmin, transaction: TransactionDep, query: SearchQuery
) -> ReferenceMatches:
    """`query` is an id, a QR or bank reference, or a receipt number."""
    return references.search_references(transaction, admin, query)


@router.get("/users")
def search_users(
    admin: CurrentAdmin,
    transaction: TransactionDep,
    query: SearchQuery,
    cursor: CursorQuery = None,
) -> Page[StaffUser]:
    """`query` holds parts of a name, or a whole e-mail address, phone number or id."""
    return users.search_users(transaction, query, cursor)


@router.get("/users/{userId}")
def get_staff_user(
    admin: CurrentAdmin, transaction: TransactionDep, user_id: UserIdPath
) -> StaffUserDetail:
    return users.get_user_detail(transaction, user_id)


@router.get("/users/{userId}/bookings")
def list_user_bookings(
    admin: CurrentAdmin,
    transaction: TransactionDep,
    user_id: UserIdPath,
    query: Annotated[BookingListQuery, Query()],
) -> Page[BookingSummary]:
    return bookings.list_user_bookings(transaction, user_id, query)


@router.post("/users/{userId}/suspend")
def suspend_user(
    admin: CurrentAdmin, transaction: TransactionDep, user_id: UserIdPath, body: ReasonInput
) -> StaffUser:
    user = suspension.suspend_user(transaction, admin, user_id, body.reason)
    return StaffUser.model_validate(user)


@router.post("/users/{userId}/restore")
def restore_user(
    admin: CurrentAdmin, transaction: TransactionDep, user_id: UserIdPath, body: ReasonInput
) -> StaffUser:
    user = suspension.restore_user(transaction, admin, user_id, body.reason)
    return StaffUser.model_validate(user)


@router.get("/bookings/{bookingId}")
def get_staff_booking(
    admin: CurrentAdmin,
    transaction: TransactionDep,
    booking_id: BookingIdPath,
) -> StaffBookingDetail:
    return bookings.get_booking_detail(transaction, admin, booking_id)


@router.get("/reports")
def list_open_reports(
    admin: CurrentAdmin, transaction: TransactionDep, cursor: CursorQuery = None
) -> Page[StaffReport]:
    return reports.list_open_reports(transaction, cursor)


@router.get("/reports/{reportId}")
def get_staff_report(
    admin: CurrentAdmin, transaction: TransactionDep, report_id: ReportIdPath
) -> StaffReportDetail:
    return reports.get_report_detail(transaction, admin, report_id)


@router.post("/reports/{reportId}/resolve")
def resolve_report(
    admin: CurrentAdmin,
    transaction: TransactionDep,
    report_id: ReportIdPath,
    body: ReportResolutionInput,
) -> ReportSummary:
    report = moderation.resolve_report(transaction, admin, report_id, body)
    return ReportSummary.model_validate(report)


@router.post("/reviews/{reviewId}/hide", status_code=HTTPStatus.NO_CONTENT)
def hide_review(
    admin: CurrentAdmin,
    transaction: TransactionDep,
    review_id: Annotated[str, Path(alias="reviewId")],
    body: ReasonInput,
) -> None:
    moderation.hide_review_and_close_reports(transaction, admin, review_id, body.reason)


@router.get("/name-changes")
def list_name_changes(
    admin: CurrentAdmin, transaction: TransactionDep, cursor: CursorQuery = None
) -> Page[NameChange]:
    return name_changes.list_name_changes(transaction, cursor)


@router.post("/name-changes/{teacherId}/approve", status_code=HTTPStatus.NO_CONTENT)
def approve_name_change(
    admin: CurrentAdmin,
    transaction: TransactionDep,
    teacher_id: TeacherIdPath,
    body: NameApprovalInput,
) -> None:
    name_changes.approve_name_change(transaction, admin, teacher_id, body.expected_name)


@router.post("/name-changes/{teacherId}/reject", status_code=HTTPStatus.NO_CONTENT)
def reject_name_change(
    admin: CurrentAdmin,
    transaction: TransactionDep,
    teacher_id: TeacherIdPath,
    body: NameRejectionInput,
) -> None:
    name_changes.reject_name_change(transaction, admin, teacher_id, body.expected_name, body.reason)


@router.get("/actions")
def list_staff_actions(
    admin: CurrentAdmin,
    transaction: TransactionDep,
    user_id: Annotated[str | None, Query(alias="userId", max_length=ID_LENGTH)] = None,
    target_id: Annotated[str | None, Query(alias="targetId", max_length=ID_LENGTH)] = None,
    cursor: CursorQuery = None,
) -> Page[StaffActionItem]:
    """With `userId`, list only the actions that affected that user. `targetId` narrows those."""
    return actions.list_staff_actions(transaction, user_id, target_id, cursor)
