from typing import Annotated

from fastapi import APIRouter, Path, Query

from app.audit.schemas import ReasonInput
from app.auth.dependencies import CurrentAdmin
from app.dependencies import TransactionDep
from app.pagination import CursorQuery, Page
from app.payments import claim_queue, staff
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
