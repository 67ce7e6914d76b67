"""The signed notification of a bank transfer.

The timestamp limits how long a captured request is accepted, and within that time the bank
reference makes a repeat harmless.
"""

import hashlib
import hmac
from typing import Annotated

from fastapi import Header, Request
from sqlmodel import select

from app.dependencies import RuntimeDep
from app.errors import NotFoundError
from app.payments.errors import InvalidSignatureError
from app.payments.models import Payment
from app.payments.references import normalize_reference
from app.payments.schemas import PaymentWebhookInput
from app.payments.transfers import receive_transfer
from app.transaction import Transaction

TIMESTAMP_TOLERANCE_SECONDS = 300


async def verify_signature(
    request: Request,
    runtime: RuntimeDep,
    timestamp: Annotated[int, Header(alias="X-Webhook-Timestamp")] = 0,
    signature: Annotated[str, Header(alias="X-Webhook-Signature")] = "",
) -> None:
    secret = runtime.settings.payment_webhook_secret
    if secret is None:
        raise InvalidSignatureError("PAYMENT_WEBHOOK_SECRET is not set")

    message = f"{timestamp}.".encode() + await request.body()
    digest = hmac.new(secret.get_secret_value().encode(), message, hashlib.sha256)
    if not hmac.compare_digest(signature.lower().encode(), digest.hexdigest().encode()):
        raise InvalidSignatureError("X-Webhook-Signature does not match the timestamp and body")

    now_seconds = int(runtime.integrations.clock.get_time().timestamp())
    if abs(now_seconds - timestamp) > TIMESTAMP_TOLERANCE_SECONDS:
        raise InvalidSignatureError(f"{timestamp=} is outside {TIMESTAMP_TOLERANCE_SECONDS=}")


def receive_webhook(transaction: Transaction, body: PaymentWebhookInput) -> None:
    statement = select(Payment).where(Payment.reference == normalize_reference(body.reference))
    payment = transaction.session.exec(statement).first()
    if payment is None:
        raise NotFoundError(f"reference={body.reference!r} is not the reference of a payment")
    receive_transfer(transaction, payment.id, body.transfer)
