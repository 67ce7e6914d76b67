from typing import Annotated

from fastapi import Depends

from app.auth.dependencies import CurrentUser, require_role
from app.dependencies import TransactionDep
from app.teachers.models import TeacherProfile, TeacherStatus
from app.users.models import Role, User


def get_current_teacher(user: CurrentUser, transaction: TransactionDep) -> User:
    """Admit a teacher, or an admin who was approved to teach and so kept the admin role."""
    if user.role == Role.ADMIN:
        profile = transaction.session.get(TeacherProfile, user.id)
        if profile is not None and profile.status == TeacherStatus.APPROVED:
            return user
    return require_role(user, Role.TEACHER)


CurrentTeacher = Annotated[User, Depends(get_current_teacher)]
