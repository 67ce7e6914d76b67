from functools import partial
from typing import Annotated

from fastapi import APIRouter, Path, Query

from app.audit.schemas import ReasonInput
from app.auth.dependencies import CurrentAdmin
from app.dependencies import TransactionDep, UserIdPath
from app.idempotency.dependencies import RequiredRequestKey
from app.idempotency.service import create_once
from app.pagination import CursorQuery, Page
from app.payments import claim_queue, debt_transfers, staff
from app.payments.models import Payment
from app.payments.schemas import (
    AdminPayment,
    AdminPaymentQuery,
    BankTransferInput,
    QueuedPaymentClaim,
    StaffPaymentClaim,
)

router = APIRouter(prefix="/admin")

ClaimIdPath = Annotated[str, Path(alias="claimId")]


@router.get("/payments")
def search_payments(
    admin: CurrentAdmin, transaction: TransactionDep, query: Annotated[AdminPaymentQuery, Query()]
) -> Page[AdminPayment]:
    return staff.search_payments(transaction, query)


@router.post("/payments/{paymentId}/confirm")
def confirm_payment(
    admin: CurrentAdmin,
    transaction: TransactionDep,
    payment_id: Annotated[str, Path(alias="paymentId")],
    body: BankTransferInput,
) -> AdminPayment:
    return staff.confirm_payment(transaction, admin, payment_id, body)


@router.post("/users/{userId}/debt-transfers")
def record_debt_transfer(
    admin: CurrentAdmin,
    transaction: TransactionDep,
    user_id: UserIdPath,
    body: BankTransferInput,
    request_key: RequiredRequestKey,
) -> AdminPayment:
    """Reduce the user's debt. A surplus stays in their wallet."""
    record = partial(debt_transfers.record_debt_transfer, transaction, admin, user_id, body)
    payment = create_once(transaction, request_key, Payment, record)
    return staff.build_admin_payments(transaction, [payment])[0]


@router.get("/payment-claims")
def list_payment_claims(
    admin: CurrentAdmin, transaction: TransactionDep, cursor: CursorQuery = None
) -> Page[QueuedPaymentClaim]:
    return claim_queue.list_queued_claims(transaction, cursor)


@router.get("/payment-claims/{claimId}")
def get_payment_claim(
    admin: CurrentAdmin, transaction: TransactionDep, claim_id: ClaimIdPath
) -> StaffPaymentClaim:
    return claim_queue.get_staff_claim(transaction, claim_id)


@router.post("/payment-claims/{claimId}/confirm")
def confirm_payment_claim(
    admin: CurrentAdmin, transaction: TransactionDep, claim_id: ClaimIdPath, body: BankTransferInput
) -> StaffPaymentClaim:
    claim_queue.confirm_claim(transaction, admin, claim_id, body)
    return claim_queue.get_staff_claim(transaction, claim_id)


@router.post("/payment-claims/{claimId}/reject")
def reject_payment_claim(
    admin: CurrentAdmin, transaction: TransactionDep, claim_id: ClaimIdPath, body: ReasonInput
) -> StaffPaymentClaim:
    """Tell the payer that the transfer was not found, and why."""
    claim_queue.reject_claim(transaction, admin, claim_id, body.reason)
    return claim_queue.get_staff_claim(transaction, claim_id)
