from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Depends, Path

from app.auth.dependencies import BearerToken, CurrentUser
from app.dependencies import BookingIdPath, RuntimeDep, TransactionDep
from app.payments import admin_router, claims, polling, service, views, webhook
from app.payments.schemas import (
    BookingPaymentInput,
    PaymentClaimInput,
    PaymentDetail,
    PaymentWebhookInput,
)

router = APIRouter(tags=["payments"])
router.include_router(admin_router.router)

PaymentIdPath = Annotated[str, Path(alias="paymentId")]


@router.post("/bookings/{bookingId}/payments")
def open_booking_payment(
    user: CurrentUser,
    transaction: TransactionDep,
    booking_id: BookingIdPath,
    body: BookingPaymentInput | None = None,
) -> PaymentDetail:
    """Create, return or regenerate the payment of the booking, or of its whole series."""
    apply_wallet_credit = body.apply_wallet_credit if body else None
    payment = service.open_booking_payment(transaction, user, booking_id, apply_wallet_credit)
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


@router.put("/payments/{paymentId}/claim")
def claim_payment(
    user: CurrentUser,
    transaction: TransactionDep,
    payment_id: PaymentIdPath,
    body: PaymentClaimInput,
) -> PaymentDetail:
    """Ask staff to look for the caller's transfer. This confirms nothing and holds no time."""
    payment = views.get_own_payment(transaction, user.id, payment_id)
    claims.claim_payment(transaction, payment, body.slip_file_key)
    return views.build_payment_detail(transaction, payment)


@router.delete("/payments/{paymentId}/claim")
def withdraw_payment_claim(
    user: CurrentUser, transaction: TransactionDep, payment_id: PaymentIdPath
) -> PaymentDetail:
    claims.withdraw_claim(transaction, views.get_own_payment(transaction, user.id, payment_id))
    return views.get_payment_detail(transaction, user.id, payment_id)
