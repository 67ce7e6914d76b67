from sqlmodel import and_, col, select

from app.errors import NotFoundError
from app.teachers.models import TeacherProfile, TeacherStatus
from app.transaction import Transaction
from app.users.models import User
from app.users.service import IS_ACTIVE

IS_BOOKABLE = and_(TeacherProfile.status == TeacherStatus.APPROVED, IS_ACTIVE)
IS_ID_CHECKED = and_(
    TeacherProfile.status == TeacherStatus.APPROVED, col(TeacherProfile.renamed_at).is_(None)
)


def get_bookable_teacher(transaction: Transaction, teacher_id: str) -> TeacherProfile:
    """Return the profile of an approved teacher who is neither suspended nor deleted."""
    statement = select(TeacherProfile).filter_by(user_id=teacher_id).join(User).where(IS_BOOKABLE)
    profile = transaction.session.exec(statement).first()
    if profile is None:
        raise NotFoundError(f"teacher_id={teacher_id!r} is not an approved, active teacher")
    return profile


def get_visible_teacher(transaction: Transaction, user: User, teacher_id: str) -> TeacherProfile:
    """Return a bookable teacher's profile, or the caller's own, also before its approval."""
    if teacher_id == user.id:
        own_profile = transaction.session.get(TeacherProfile, user.id)
        if own_profile is not None:
            return own_profile
    return get_bookable_teacher(transaction, teacher_id)
