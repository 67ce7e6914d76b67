"""Adds and removes favourites. `GET /favourites` is in `app.search`, which builds its rows."""

from http import HTTPStatus

from fastapi import APIRouter

from app.auth.dependencies import CurrentUser
from app.dependencies import TeacherIdPath, TransactionDep
from app.favourites import service

router = APIRouter(tags=["favourites"])


@router.put("/favourites/{teacherId}", status_code=HTTPStatus.NO_CONTENT)
def add_favourite(
    user: CurrentUser, transaction: TransactionDep, teacher_id: TeacherIdPath
) -> None:
    service.add_favourite(transaction, user, teacher_id)


@router.delete("/favourites/{teacherId}", status_code=HTTPStatus.NO_CONTENT)
def remove_favourite(
    user: CurrentUser, transaction: TransactionDep, teacher_id: TeacherIdPath
) -> None:
    service.remove_favourite(transaction, user, teacher_id)
