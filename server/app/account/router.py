from functools import partial
from http import HTTPStatus

from fastapi import APIRouter, Depends

from app.account import service
from app.account.closing_payout import request_closing_payout
from app.account.deletion import delete_account
from app.account.export import export_account
from app.account.export_limits import hold_export_lock, reserve_export
from app.account.export_schemas import AccountExport
from app.account.schemas import AccountInput, AvatarInput
from app.auth.dependencies import CurrentUser
from app.dependencies import TransactionDep
from app.idempotency.dependencies import RequiredRequestKey
from app.idempotency.service import create_once
from app.users.schemas import UserAccount
from app.wallet.models import Withdrawal
from app.wallet.schemas import WithdrawalInput, WithdrawalSummary

router = APIRouter(tags=["account"])


@router.get("/me")
async def get_me(user: CurrentUser) -> UserAccount:
    return UserAccount.model_validate(user)


@router.patch("/me")
def update_me(user: CurrentUser, transaction: TransactionDep, changes: AccountInput) -> UserAccount:
    return service.update_account(transaction, user, changes)


@router.put("/me/avatar")
def set_avatar(user: CurrentUser, transaction: TransactionDep, avatar: AvatarInput) -> UserAccount:
    return service.update_avatar(transaction, user, avatar.file_key)


@router.delete("/me/avatar")
def delete_avatar(user: CurrentUser, transaction: TransactionDep) -> UserAccount:
    return service.update_avatar(transaction, user, file_key=None)


@router.get("/me/export", dependencies=[Depends(hold_export_lock, scope="function")])
def export_my_data(user: CurrentUser, transaction: TransactionDep) -> AccountExport:
    reserve_export(transaction, user.id)
    return export_account(transaction, user)


@router.post("/me/closing-payout", status_code=HTTPStatus.CREATED)
def create_closing_payout(
    user: CurrentUser,
    transaction: TransactionDep,
    body: WithdrawalInput,
    request_key: RequiredRequestKey,
) -> WithdrawalSummary:
    """Withdraw the whole balance, with no minimum. Once it is paid, the account can be deleted."""
    request_payout = partial(request_closing_payout, transaction, user, body)
    withdrawal = create_once(transaction, request_key, Withdrawal, request_payout)
    return WithdrawalSummary.model_validate(withdrawal)


@router.delete("/me", status_code=HTTPStatus.NO_CONTENT)
def delete_me(user: CurrentUser, transaction: TransactionDep) -> None:
    delete_account(transaction, user)
