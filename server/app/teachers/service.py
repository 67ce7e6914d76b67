from sqlmodel import select

from app.errors import NotFoundError
from app.runtime import Transaction
from app.teachers.models import TeacherProfile, TeacherStatus
from app.users.models import User


def get_bookable_teacher(transaction: Transaction, teacher_id: str) -> TeacherProfile:
    """Return the profile of an approved teacher who is neither suspended nor deleted."""
    row = transaction.session.exec(
        select(TeacherProfile, User)
        .join(User)
        .where(
            TeacherProfile.user_id == teacher_id, TeacherProfile.status == TeacherStatus.APPROVED
        )
    ).first()
    if row is None:
        raise NotFoundError(f"teacher_id={teacher_id!r} is not an approved teacher")
    profile, user = row
    if not user.is_active:
        raise NotFoundError(f"teacher_id={teacher_id!r} is not an active teacher")
    return profile
