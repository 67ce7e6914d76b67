from http import HTTPStatus

from fastapi import APIRouter

from app.auth.dependencies import CurrentUser
from app.blocks import service
from app.dependencies import TransactionDep, UserIdPath
from app.pagination import CursorQuery, Page
from app.users.schemas import UserSummary

router = APIRouter(tags=["blocks"])


@router.get("/blocks")
def list_blocked_users(
    user: CurrentUser, transaction: TransactionDep, cursor: CursorQuery = None
) -> Page[UserSummary]:
    return service.list_blocked_users(transaction, user, cursor)


@router.put("/blocks/{userId}", status_code=HTTPStatus.NO_CONTENT)
def block_user(user: CurrentUser, transaction: TransactionDep, user_id: UserIdPath) -> None:
    service.block_user(transaction, user, user_id)


@router.delete("/blocks/{userId}", status_code=HTTPStatus.NO_CONTENT)
def unblock_user(user: CurrentUser, transaction: TransactionDep, user_id: UserIdPath) -> None:
    service.unblock_user(transaction, user, user_id)
