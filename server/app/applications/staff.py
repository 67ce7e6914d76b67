"""The staff's side of an application: the queue and the decision."""

import hashlib
from collections import defaultdict

from sqlmodel import col, desc, select

from app.applications.documents import start_id_retention_period
from app.applications.errors import (
    ApplicantSuspendedError,
    ApplicationAlreadyDecidedError,
    ApplicationChangedError,
)
from app.applications.schemas import (
    ApplicationQueueItem,
    ApplicationReviewDetail,
    TeacherApplication,
)
from app.applications.service import load_application
from app.audit.models import StaffAction, StaffActionKind
from app.audit.service import record_staff_action
from app.errors import NotFoundError
from app.notifications.kinds import NotificationKind
from app.notifications.service import notify_user
from app.pagination import Page, PageOrder, fetch_page
from app.teachers.models import Subject, TeacherProfile, TeacherStatus, TeacherSubject
from app.transaction import Transaction
from app.translation.service import load_translation
from app.users.models import Role, User
from app.users.schemas import UserSummary
from app.users.service import get_user, lock_users

OLDEST_FIRST = PageOrder(
    col(TeacherProfile.submitted_at), col(TeacherProfile.user_id), descending=False
)


def load_subjects_by_teacher(
    transaction: Transaction, teacher_ids: list[str]
) -> dict[str, list[Subject]]:
    rows = transaction.session.exec(
        select(TeacherSubject)
        .where(col(TeacherSubject.teacher_id).in_(teacher_ids))
        .order_by(col(TeacherSubject.id))
    )
    subjects = defaultdict(list)
    for row in rows:
        subjects[row.teacher_id].append(row.subject)
    return subjects


def list_pending_applications(
    transaction: Transaction, cursor: str | None
) -> Page[ApplicationQueueItem]:
    statement = select(TeacherProfile).where(TeacherProfile.status == TeacherStatus.PENDING)
    profiles, next_cursor = fetch_page(transaction.session, statement, OLDEST_FIRST, cursor)
    teacher_ids = [profile.user_id for profile in profiles]
    users = transaction.session.exec(select(User).where(col(User.id).in_(teacher_ids)))
    applicants = {user.id: user for user in users}
    subjects = load_subjects_by_teacher(transaction, teacher_ids)
    items = [
        ApplicationQueueItem(
            applicant=UserSummary.model_validate(applicants[profile.user_id]),
            is_suspended=applicants[profile.user_id].suspended_at is not None,
            subjects=subjects[profile.user_id],
            years_teaching=profile.years_teaching,
            submission_count=profile.submission_count,
            submitted_at=profile.submitted_at,
        )
        for profile in profiles
    ]
    return Page(items=items, next_cursor=next_cursor)


def get_applicant(transaction: Transaction, teacher_id: str) -> tuple[User, TeacherProfile]:
    applicant = get_user(transaction, teacher_id)
    profile = transaction.session.get(TeacherProfile, applicant.id)
    if profile is None or applicant.deleted_at is not None:
        raise NotFoundError(f"{teacher_id=} has no application")
    return applicant, profile


def get_review_detail(
    transaction: Transaction, admin: User, teacher_id: str
) -> ApplicationReviewDetail:
    applicant, profile = get_applicant(transaction, teacher_id)
    last_reject_reason = transaction.session.exec(
        select(StaffAction.reason)
        .where(
            StaffAction.affected_user_id == applicant.id,
            StaffAction.kind == StaffActionKind.REJECT_APPLICATION,
        )
        .order_by(desc(StaffAction.created_at), desc(StaffAction.id))
        .limit(1)
    ).first()
    application = load_application(transaction, applicant, profile)
    return ApplicationReviewDetail(
        **dict(application),
        last_reject_reason=last_reject_reason,
        bio_translation=load_translation(transaction, admin, profile.bio, applicant.id),
        is_suspended=applicant.suspended_at is not None,
        revision=calculate_revision(application),
    )


def calculate_revision(application: TeacherApplication) -> str:
    """Hash what staff decide on, without the signed URLs and the applicant's consent."""
    content = application.model_dump_json(
        exclude={"documents": {"__all__": {"media"}}, "applicant": {"accepted_terms_version"}}
    )
    return hashlib.sha256(content.encode()).hexdigest()


def ensure_unchanged(application: TeacherApplication, expected_revision: str) -> None:
    revision = calculate_revision(application)
    if revision != expected_revision:
        raise ApplicationChangedError(f"{revision=} differs from {expected_revision=}")


def lock_pending_applicant(
    transaction: Transaction, teacher_id: str, expected_revision: str | None
) -> tuple[User, TeacherProfile]:
    lock_users(transaction, teacher_id)
    applicant, profile = get_applicant(transaction, teacher_id)
    if profile.status != TeacherStatus.PENDING:
        raise ApplicationAlreadyDecidedError(f"{teacher_id=} has status={profile.status}")
    if expected_revision is not None:
        ensure_unchanged(load_application(transaction, applicant, profile), expected_revision)
    return applicant, profile


def record_decision(
    transaction: Transaction,
    admin: User,
    profile: TeacherProfile,
    kind: StaffActionKind,
    reason: str | None = None,
) -> None:
    teacher_id = profile.user_id
    record_staff_action(
        transaction, admin, kind, affected_user_id=teacher_id, target_id=teacher_id, reason=reason
    )
    profile.decided_at = transaction.now
    start_id_retention_period(transaction, teacher_id)


def approve_application(
    transaction: Transaction, admin: User, teacher_id: str, expected_revision: str | None
) -> ApplicationReviewDetail:
    applicant, profile = lock_pending_applicant(transaction, teacher_id, expected_revision)
    if applicant.suspended_at is not None:
        raise ApplicantSuspendedError(f"{teacher_id=} is suspended")
    record_decision(transaction, admin, profile, StaffActionKind.APPROVE_APPLICATION)
    profile.status = TeacherStatus.APPROVED
    profile.approved_name = applicant.name
    if applicant.role != Role.ADMIN:
        applicant.role = Role.TEACHER
    notify_user(transaction, applicant.id, NotificationKind.APPLICATION_APPROVED)
    return get_review_detail(transaction, admin, applicant.id)


def reject_application(
    transaction: Transaction,
    admin: User,
    teacher_id: str,
    reason: str,
    expected_revision: str | None,
) -> ApplicationReviewDetail:
    applicant, profile = lock_pending_applicant(transaction, teacher_id, expected_revision)
    record_decision(transaction, admin, profile, StaffActionKind.REJECT_APPLICATION, reason)
    profile.status = TeacherStatus.REJECTED
    profile.reject_reason = reason
    notify_user(transaction, applicant.id, NotificationKind.APPLICATION_REJECTED)
    return get_review_detail(transaction, admin, applicant.id)
