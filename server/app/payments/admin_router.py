from typing import Annotated

from fastapi import APIRouter, Path, Query

from app.auth.dependencies import CurrentAdmin
from app.dependencies import TransactionDep
from app.pagination import Page
from app.payments import staff
from app.payments.schemas import (
    AdminPayment,
    AdminPaymentQuery,
    BankTransferInput,
)

router = APIRouter(prefix="/admin")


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
