"""FastAPI dependencies of the routes under `/teachers/{teacherId}`."""

from typing import Annotated

from fastapi import Depends, Path

from app.auth.dependencies import CurrentUser
from app.dependencies import TransactionDep
from app.teachers.models import TeacherProfile
from app.teachers.service import get_bookable_teacher

TeacherIdPath = Annotated[str, Path(alias="teacherId")]


def get_visible_teacher(
    user: CurrentUser, transaction: TransactionDep, teacher_id: TeacherIdPath
) -> TeacherProfile:
    """Return a bookable teacher's profile, or the caller's own, also before its approval."""
    own_profile = (
        transaction.session.get(TeacherProfile, user.id) if teacher_id == user.id else None
    )
    return own_profile or get_bookable_teacher(transaction, teacher_id)


VisibleTeacher = Annotated[TeacherProfile, Depends(get_visible_teacher)]
