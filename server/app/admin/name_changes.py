"""An approved teacher's new name is shown at once, without the ID badge until staff decide."""

from sqlmodel import col, select

from app.applications.errors import NameChangeOutdatedError
from app.applications.schemas import NameChange
from app.applications.staff import get_applicant
from app.audit.models import StaffActionKind
from app.audit.service import record_staff_action
from app.contacts.service import mark_contacts_affected
from app.notifications.kinds import NotificationKind
from app.notifications.service import notify_user
from app.pagination import Page, PageOrder, fetch_page
from app.teachers.models import TeacherProfile
from app.transaction import Transaction
from app.users.models import User
from app.users.service import load_user_summaries, lock_users

OLDEST_FIRST = PageOrder(
    col(TeacherProfile.renamed_at), col(TeacherProfile.user_id), descending=False
)


def queue_name_change(transaction: Transaction, user: User) -> None:
    """Send the locked user's new name to staff, unless it is the approved name again."""
    profile = transaction.session.get(TeacherProfile, user.id)
    if profile is None or profile.approved_name is None:
        return
    profile.name_reject_reason = None
    if user.name == profile.approved_name:
        profile.renamed_at = None
    elif profile.renamed_at is None:
        profile.renamed_at = transaction.now


def list_name_changes(transaction: Transaction, cursor: str | None) -> Page[NameChange]:
    statement = select(TeacherProfile).where(col(TeacherProfile.renamed_at).is_not(None))
    profiles, next_cursor = fetch_page(transaction.session, statement, OLDEST_FIRST, cursor)
    teachers = load_user_summaries(transaction, [profile.user_id for profile in profiles])
    items = [
        NameChange(
            teacher=teachers[profile.user_id],
            approved_name=profile.approved_name,
            renamed_at=profile.renamed_at,
        )
        for profile in profiles
        if profile.renamed_at is not None
    ]
    return Page(items=items, next_cursor=next_cursor)


def lock_renamed_teacher(
    transaction: Transaction, teacher_id: str, expected_name: str
) -> tuple[User, TeacherProfile]:
    lock_users(transaction, teacher_id)
    teacher, profile = get_applicant(transaction, teacher_id)
    if profile.renamed_at is None or teacher.name != expected_name:
        raise NameChangeOutdatedError(f"{teacher_id=} has no pending change to expected_name")
    mark_contacts_affected(transaction, teacher.id)
    return teacher, profile


def approve_name_change(
    transaction: Transaction, admin: User, teacher_id: str, expected_name: str
) -> None:
    teacher, profile = lock_renamed_teacher(transaction, teacher_id, expected_name)
    kind = StaffActionKind.APPROVE_NAME_CHANGE
    record_staff_action(transaction, admin, kind, affected_user_id=teacher.id, target_id=teacher.id)
    profile.approved_name = teacher.name
    profile.renamed_at = None
    notify_user(transaction, teacher.id, NotificationKind.NAME_APPROVED)


def reject_name_change(
    transaction: Transaction, admin: User, teacher_id: str, expected_name: str, reason: str
) -> None:
    """Restore the approved name. The log keeps the rejected one."""
    teacher, profile = lock_renamed_teacher(transaction, teacher_id, expected_name)
    kind = StaffActionKind.REJECT_NAME_CHANGE
    record_staff_action(
        transaction, admin, kind, affected_user_id=teacher.id, target_id=teacher.id, reason=reason
    )
    teacher.name = profile.approved_name or teacher.name
    profile.renamed_at = None
    profile.name_reject_reason = reason
    notify_user(transaction, teacher.id, NotificationKind.NAME_REJECTED)
