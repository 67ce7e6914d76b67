from fastapi import APIRouter

from app.account import service
from app.account.schemas import AccountInput
from app.auth.dependencies import CurrentUser
from app.dependencies import TransactionDep
from app.users.schemas import UserAccount

router = APIRouter(tags=["account"])


@router.get("/me")
def get_me(user: CurrentUser) -> UserAccount:
    return UserAccount.model_validate(user)


@router.patch("/me")
def update_me(user: CurrentUser, transaction: TransactionDep, changes: AccountInput) -> UserAccount:
    return service.update_account(transaction, user, changes)
