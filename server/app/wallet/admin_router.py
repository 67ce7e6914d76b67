from functools import partial
from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Path

from app.audit.schemas import ReasonInput
from app.auth.dependencies import CurrentAdmin
from app.dependencies import TransactionDep, UserIdPath
from app.idempotency.dependencies import RequiredRequestKey
from app.idempotency.service import create_once
from app.pagination import CursorQuery, Page
from app.wallet import queue, staff
from app.wallet.ledger_checks import find_latest_report, run_ledger_check
from app.wallet.models import Withdrawal
from app.wallet.schemas import (
    LedgerReport,
    StaffWithdrawal,
    WithdrawalApprovalInput,
    WithdrawalInput,
    WithdrawalSummary,
    WithdrawalTakeInput,
)

router = APIRouter(prefix="/admin")

WithdrawalIdPath = Annotated[str, Path(alias="withdrawalId")]


@router.get("/withdrawals")
def list_requested_withdrawals(
    admin: CurrentAdmin, transaction: TransactionDep, cursor: CursorQuery = None
) -> Page[StaffWithdrawal]:
    return queue.list_requested_withdrawals(transaction, admin, cursor)


@router.get("/withdrawals/{withdrawalId}")
def get_staff_withdrawal(
    admin: CurrentAdmin, transaction: TransactionDep, withdrawal_id: WithdrawalIdPath
) -> StaffWithdrawal:
    return queue.get_staff_withdrawal(transaction, admin, withdrawal_id)


@router.post("/withdrawals/{withdrawalId}/take")
def take_withdrawal(
    admin: CurrentAdmin,
    transaction: TransactionDep,
    withdrawal_id: WithdrawalIdPath,
    body: WithdrawalTakeInput,
) -> StaffWithdrawal:
    """Reveal the account number to the caller, and keep colleagues from deciding."""
    staff.take_withdrawal(transaction, admin, withdrawal_id, body.expected_assignee_id)
    return queue.get_staff_withdrawal(transaction, admin, withdrawal_id)


@router.post("/withdrawals/{withdrawalId}/approve")
def approve_withdrawal(
    admin: CurrentAdmin,
    transaction: TransactionDep,
    withdrawal_id: WithdrawalIdPath,
    body: WithdrawalApprovalInput,
) -> WithdrawalSummary:
    withdrawal = staff.approve_withdrawal(transaction, admin, withdrawal_id, body)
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
    request_key: RequiredRequestKey,
) -> WithdrawalSummary:
    queue_payout = partial(staff.pay_out_suspended_account, transaction, admin, user_id, body)
    withdrawal = create_once(transaction, request_key, Withdrawal, queue_payout)
    return WithdrawalSummary.model_validate(withdrawal)


@router.get("/reconciliation")
def get_ledger_reconciliation(admin: CurrentAdmin, transaction: TransactionDep) -> LedgerReport:
    """The latest check, which a job repeats every five minutes."""
    return find_latest_report(transaction) or run_ledger_check(transaction)


@router.post("/reconciliation")
def check_ledger(admin: CurrentAdmin, transaction: TransactionDep) -> LedgerReport:
    """Sum every ledger row now."""
    return run_ledger_check(transaction)
