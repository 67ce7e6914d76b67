from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Path

from app.dependencies import TransactionDep
from app.teachers import portfolio, profiles
from app.teachers.dependencies import CurrentTeacher
from app.teachers.schemas import (
    OwnTeacherProfile,
    PortfolioCaptionInput,
    PortfolioItemInput,
    PortfolioItemView,
    TeacherProfileInput,
)

router = APIRouter(tags=["teachers"])

ItemIdPath = Annotated[str, Path(alias="itemId")]


@router.get("/me/teacher-profile")
def get_own_teacher_profile(
    teacher: CurrentTeacher, transaction: TransactionDep
) -> OwnTeacherProfile:
    return profiles.get_own_profile(transaction, teacher.id)


@router.put("/me/teacher-profile")
def update_own_teacher_profile(
    teacher: CurrentTeacher, transaction: TransactionDep, body: TeacherProfileInput
) -> OwnTeacherProfile:
    return profiles.update_own_profile(transaction, teacher.id, body)


@router.post("/me/portfolio")
def add_portfolio_item(
    teacher: CurrentTeacher, transaction: TransactionDep, body: PortfolioItemInput
) -> PortfolioItemView:
    return portfolio.add_portfolio_item(transaction, teacher.id, body)


@router.patch("/me/portfolio/{itemId}")
def update_portfolio_caption(
    teacher: CurrentTeacher,
    transaction: TransactionDep,
    item_id: ItemIdPath,
    body: PortfolioCaptionInput,
) -> PortfolioItemView:
    return portfolio.update_portfolio_caption(transaction, teacher.id, item_id, body.caption)


@router.delete("/me/portfolio/{itemId}", status_code=HTTPStatus.NO_CONTENT)
def delete_portfolio_item(
    teacher: CurrentTeacher, transaction: TransactionDep, item_id: ItemIdPath
) -> None:
    portfolio.delete_portfolio_item(transaction, teacher.id, item_id)
