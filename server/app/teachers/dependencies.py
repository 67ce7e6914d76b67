from typing import Annotated

from fastapi import Depends

from app.auth.dependencies import CurrentUser, require_role
from app.dependencies import TeacherIdPath, TransactionDep
from app.teachers.models import TeacherProfile, TeacherStatus
from app.teachers.service import get_bookable_teacher
from app.users.models import Role, User


def get_current_teacher(user: CurrentUser, transaction: TransactionDep) -> User:
    """Admit a teacher, or an admin who was approved to teach and so kept the admin role."""
    if user.role == Role.ADMIN:
        profile = transaction.session.get(TeacherProfile, user.id)
        if profile is not None and profile.status == TeacherStatus.APPROVED:
            return user
    return require_role(user, Role.TEACHER)


CurrentTeacher = Annotated[User, Depends(get_current_teacher)]


def get_visible_teacher(
    user: CurrentUser, transaction: TransactionDep, teacher_id: TeacherIdPath
) -> TeacherProfile:
    """Return a bookable teacher's profile, or the caller's own, also before its approval."""
    if teacher_id == user.id:
        own_profile = transaction.session.get(TeacherProfile, user.id)
        if own_profile is not None:
            return own_profile
    return get_bookable_teacher(transaction, teacher_id)


VisibleTeacher = Annotated[TeacherProfile, Depends(get_visible_teacher)]
