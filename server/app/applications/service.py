"""The applicant's side of an application."""

from sqlmodel import col, delete

from app.applications.documents import load_document_views, replace_documents
from app.applications.errors import ApplicationAlreadyApprovedError, IdDocumentRequiredError
from app.applications.models import DocumentKind
from app.applications.schemas import TeacherApplication, TeacherApplicationInput
from app.teachers.models import PortfolioItem, TeacherProfile, TeacherStatus
from app.teachers.profiles import (
    build_profile_columns,
    load_profile_fields,
    replace_subjects,
    save_profile_fields,
)
from app.transaction import Transaction
from app.translation.staff_reasons import load_reason_translation
from app.users.models import User
from app.users.schemas import UserAccount
from app.users.service import lock_users


def load_application(
    transaction: Transaction, applicant: User, profile: TeacherProfile
) -> TeacherApplication:
    return TeacherApplication(
        **dict(load_profile_fields(transaction, profile)),
        applicant=UserAccount.model_validate(applicant),
        documents=load_document_views(transaction, applicant.id),
        status=profile.status,
        reject_reason=profile.reject_reason,
        submission_count=profile.submission_count,
        submitted_at=profile.submitted_at,
        decided_at=profile.decided_at,
        approved_name=profile.approved_name,
        renamed_at=profile.renamed_at,
        name_reject_reason=profile.name_reject_reason,
        reason_translation=load_reason_translation(
            transaction, applicant, profile.reject_reason or profile.name_reject_reason
        ),
    )


def get_own_application(transaction: Transaction, user: User) -> TeacherApplication | None:
    profile = transaction.session.get(TeacherProfile, user.id)
    return None if profile is None else load_application(transaction, user, profile)


def build_pending_profile(
    transaction: Transaction, user: User, body: TeacherApplicationInput
) -> TeacherProfile:
    submission_columns = {
        "user_id": user.id,
        "status": TeacherStatus.PENDING,
        "submitted_at": transaction.now,
    }
    return TeacherProfile.model_validate(build_profile_columns(body) | submission_columns)


def submit_application(
    transaction: Transaction, user: User, body: TeacherApplicationInput
) -> TeacherApplication:
    """Create or resubmit the application. Editing a pending one keeps its position in the queue."""
    lock_users(transaction, user.id)
    profile = transaction.session.get(TeacherProfile, user.id)
    if profile is None:
        profile = build_pending_profile(transaction, user, body)
    if profile.status == TeacherStatus.APPROVED:
        raise ApplicationAlreadyApprovedError(f"user_id={user.id} is already a teacher")
    if not any(document.kind == DocumentKind.ID for document in body.documents):
        raise IdDocumentRequiredError("documents has no entry with kind=id")

    if profile.status == TeacherStatus.REJECTED:
        profile.status = TeacherStatus.PENDING
        profile.submitted_at = transaction.now
        profile.submission_count += 1
        profile.reject_reason = None
        profile.decided_at = None
    save_profile_fields(transaction, profile, body)
    replace_documents(transaction, user.id, body.documents)
    return load_application(transaction, user, profile)


def erase_teacher_data(transaction: Transaction, user_id: str) -> None:
    """Blank a deleted account's profile. The caller locks the user and releases their files.

    The row remains because editing or hiding a past review updates its rating columns.
    """
    profile = transaction.session.get(TeacherProfile, user_id)
    if profile is None:
        return
    replace_documents(transaction, user_id, [])
    replace_subjects(transaction, user_id, [])
    transaction.session.exec(delete(PortfolioItem).where(col(PortfolioItem.teacher_id) == user_id))
    if profile.status == TeacherStatus.PENDING:
        profile.status = TeacherStatus.WITHDRAWN
    profile.reject_reason = None
    profile.approved_name = None
    profile.renamed_at = None
    profile.name_reject_reason = None
    profile.bio = ""
    profile.teaching_history = []
    profile.languages = []
    profile.age_groups = []
    profile.lat = 0
    profile.lng = 0
