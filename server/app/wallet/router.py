from http import HTTPStatus

from fastapi import APIRouter

from app.auth.dependencies import CurrentUser
from app.dependencies import IdempotencyKeyHeader, TransactionDep
from app.pagination import CursorQuery, Page
from app.wallet import admin_router, service, withdrawals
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
    idempotency_key: IdempotencyKeyHeader,
) -> WithdrawalSummary:
    withdrawal = withdrawals.request_withdrawal(transaction, user, body, idempotency_key)
    return WithdrawalSummary.model_validate(withdrawal)
