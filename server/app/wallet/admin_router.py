from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Path

from app.audit.schemas import ReasonInput
from app.auth.dependencies import CurrentAdmin
from app.dependencies import IdempotencyKeyHeader, TransactionDep, UserIdPath
from app.pagination import CursorQuery, Page
from app.wallet import staff
from app.wallet.reconciliation import reconcile_ledger
from app.wallet.schemas import (
    LedgerReconciliation,
    StaffWithdrawal,
    WithdrawalApprovalInput,
    WithdrawalInput,
    WithdrawalSummary,
)

router = APIRouter(prefix="/admin")

WithdrawalIdPath = Annotated[str, Path(alias="withdrawalId")]


@router.get("/withdrawals")
def list_requested_withdrawals(
    admin: CurrentAdmin, transaction: TransactionDep, cursor: CursorQuery = None
) -> Page[StaffWithdrawal]:
    return staff.list_requested_withdrawals(transaction, cursor)


@router.get("/withdrawals/{withdrawalId}")
def get_staff_withdrawal(
    admin: CurrentAdmin, transaction: TransactionDep, withdrawal_id: WithdrawalIdPath
) -> StaffWithdrawal:
    return staff.get_staff_withdrawal(transaction, withdrawal_id)


@router.post("/withdrawals/{withdrawalId}/approve")
def approve_withdrawal(
    admin: CurrentAdmin,
    transaction: TransactionDep,
    withdrawal_id: WithdrawalIdPath,
    body: WithdrawalApprovalInput,
) -> WithdrawalSummary:
    withdrawal = staff.approve_withdrawal(transaction, admin, withdrawal_id, body.bank_reference)
    return WithdrawalSummary.model_validate(withdrawal)


@router.post("/withdrawals/{withdrawalId}/reject")
def reject_withdrawal(
    admin: CurrentAdmin,
    transaction: TransactionDep,
    withdrawal_id: WithdrawalIdPath,
    body: ReasonInput,
) -> WithdrawalSummary:
    withdrawal = staff.reject_withdrawal(transaction, admin, withdrawal_id, body.reason)
    return WithdrawalSummary.model_validate(withdrawal)


@router.post("/users/{userId}/withdrawals", status_code=HTTPStatus.CREATED)
def pay_out_suspended_account(
    admin: CurrentAdmin,
    transaction: TransactionDep,
    user_id: UserIdPath,
    body: WithdrawalInput,
    idempotency_key: IdempotencyKeyHeader,
) -> WithdrawalSummary:
    withdrawal = staff.pay_out_suspended_account(transaction, admin, user_id, body, idempotency_key)
    return WithdrawalSummary.model_validate(withdrawal)


@router.get("/reconciliation")
def get_ledger_reconciliation(
    admin: CurrentAdmin, transaction: TransactionDep
) -> LedgerReconciliation:
    return reconcile_ledger(transaction)
