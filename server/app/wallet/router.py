from functools import partial
from http import HTTPStatus

from fastapi import APIRouter

from app.auth.dependencies import CurrentUser
from app.dependencies import TransactionDep
from app.idempotency.dependencies import RequiredRequestKey
from app.idempotency.service import create_once
from app.pagination import CursorQuery, Page
from app.wallet import admin_router, service, withdrawals
from app.wallet.models import Withdrawal
from app.wallet.schemas import WalletSummary, WalletTxnItem, WithdrawalInput, WithdrawalSummary

router = APIRouter(tags=["wallet"])
router.include_router(admin_router.router)


@router.get("/wallet")
def get_wallet(user: CurrentUser, transaction: TransactionDep) -> WalletSummary:
    return service.get_wallet_summary(transaction, user.id)


@router.get("/wallet/transactions")
def list_wallet_transactions(
    user: CurrentUser, transaction: TransactionDep, cursor: CursorQuery = None
) -> Page[WalletTxnItem]:
    return service.list_wallet_txns(transaction, user.id, cursor)


@router.post("/withdrawals", status_code=HTTPStatus.CREATED)
def request_withdrawal(
    user: CurrentUser,
    transaction: TransactionDep,
    body: WithdrawalInput,
    request_key: RequiredRequestKey,
) -> WithdrawalSummary:
    create_withdrawal = partial(withdrawals.request_withdrawal, transaction, user, body)
    withdrawal = create_once(transaction, request_key, Withdrawal, create_withdrawal)
    return WithdrawalSummary.model_validate(withdrawal)
