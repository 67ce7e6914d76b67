from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Depends, Path, Query

from app.auth.dependencies import BearerToken, CurrentAdmin, CurrentUser
from app.bookings.router import BookingIdPath
from app.dependencies import RuntimeDep, TransactionDep
from app.pagination import Page
from app.payments import polling, service, staff, views, webhook
from app.payments.schemas import (
    AdminPayment,
    AdminPaymentQuery,
    BankTransferInput,
    PaymentDetail,
    PaymentWebhookInput,
)

router = APIRouter(tags=["payments"])

PaymentIdPath = Annotated[str, Path(alias="paymentId")]


@router.post("/bookings/{bookingId}/payments")
def open_booking_payment(
    user: CurrentUser, transaction: TransactionDep, booking_id: BookingIdPath
) -> PaymentDetail:
    """Create, return or regenerate the payment of the booking, or of its whole series."""
    payment = service.open_booking_payment(transaction, user, booking_id)
    return views.build_payment_detail(transaction, payment)


@router.post("/payments/debt-settlement")
def open_debt_payment(user: CurrentUser, transaction: TransactionDep) -> PaymentDetail:
    """Create, return or regenerate the payment that clears the caller's negative balance."""
    return views.build_payment_detail(transaction, service.open_debt_payment(transaction, user))


@router.post(
    "/payments/webhook",
    status_code=HTTPStatus.NO_CONTENT,
    dependencies=[Depends(webhook.verify_signature)],
)
def receive_payment_webhook(transaction: TransactionDep, body: PaymentWebhookInput) -> None:
    """Record a bank transfer. Repeating a request has no further effect.

    X-Webhook-Timestamp is in Unix seconds. X-Webhook-Signature is the hexadecimal HMAC-SHA256 of
    `TIMESTAMP.BODY`, keyed with PAYMENT_WEBHOOK_SECRET.
    """
    webhook.receive_webhook(transaction, body)


@router.get("/payments/{paymentId}")
async def get_payment(
    token: BearerToken, runtime: RuntimeDep, payment_id: PaymentIdPath
) -> PaymentDetail:
    return await polling.poll_own_payment(runtime, token, payment_id)


@router.get("/admin/payments")
def search_payments(
    admin: CurrentAdmin, transaction: TransactionDep, query: Annotated[AdminPaymentQuery, Query()]
) -> Page[AdminPayment]:
    return staff.search_payments(transaction, query)


@router.post("/admin/payments/{paymentId}/confirm")
def confirm_payment(
    admin: CurrentAdmin,
    transaction: TransactionDep,
    payment_id: PaymentIdPath,
    body: BankTransferInput,
) -> AdminPayment:
    return staff.confirm_payment(transaction, admin, payment_id, body)
