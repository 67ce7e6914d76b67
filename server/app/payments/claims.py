"""Opens and closes the claims ("I have paid") that staff check against the bank statement."""

from collections.abc import Sequence
from datetime import timedelta

from sqlmodel import col, func, select, update

from app.bookings.events import publish_booking_event
from app.media.models import MediaPurpose
from app.media.service import attach_file, set_file_expiry
from app.notifications.kinds import NotificationTopic
from app.notifications.service import supersede_notifications
from app.payments.errors import PaymentClaimLimitError
from app.payments.locking import lock_payment
from app.payments.models import Payment, PaymentClaim, PaymentClaimState, PaymentState
from app.transaction import Transaction

MAX_PENDING_CLAIMS = 10
MAX_CLAIMS_PER_PAYMENT = 5
SLIP_RETENTION_PERIOD = timedelta(days=30)


def claim_payment(transaction: Transaction, payment: Payment, slip_file_key: str | None) -> None:
    """Do nothing if the payment has succeeded or is being checked, so that a retry is safe."""
    lock_payment(transaction, payment)
    pending_claims = list_pending_claims(transaction, payment.payer_id)
    is_claimed = any(claim.payment_id == payment.id for claim in pending_claims)
    if is_claimed or payment.state == PaymentState.SUCCEEDED:
        return
    if len(pending_claims) >= MAX_PENDING_CLAIMS:
        raise PaymentClaimLimitError(f"the caller has reached {MAX_PENDING_CLAIMS=}")
    if count_claims(transaction, payment) >= MAX_CLAIMS_PER_PAYMENT:
        raise PaymentClaimLimitError(f"payment_id={payment.id} has {MAX_CLAIMS_PER_PAYMENT=}")

    if slip_file_key is not None:
        attach_file(transaction, payment.payer_id, slip_file_key, MediaPurpose.PAYMENT_SLIP)
    transaction.session.add(
        PaymentClaim(
            payment_id=payment.id,
            payer_id=payment.payer_id,
            amount_satang=payment.amount_satang,
            slip_file_key=slip_file_key,
            state=PaymentClaimState.PENDING,
            created_at=transaction.now,
        )
    )
    if payment.request is not None:
        payment.request.claimed_payment_id = payment.id
        publish_booking_event(transaction, payment.request.first_lesson)
    supersede_payment_prompts(transaction, payment)


def withdraw_claim(transaction: Transaction, payment: Payment) -> None:
    lock_payment(transaction, payment)
    for claim in list_pending_claims(transaction, payment.payer_id):
        if claim.payment_id == payment.id:
            close_claim(transaction, claim, PaymentClaimState.WITHDRAWN)


def confirm_claims(transaction: Transaction, payment: Payment) -> None:
    """A transfer answers the claims on every QR of its request, or of its payer's debt."""
    for claim in list_pending_claims(transaction, payment.payer_id):
        if claim.payment.request_id == payment.request_id:
            close_claim(transaction, claim, PaymentClaimState.CONFIRMED)


def close_claim(transaction: Transaction, claim: PaymentClaim, state: PaymentClaimState) -> None:
    claim.state = state
    if claim.slip_file_key is not None:
        expires_at = transaction.now + SLIP_RETENTION_PERIOD
        set_file_expiry(transaction, [claim.slip_file_key], expires_at)
    request = claim.payment.request
    if request is not None and request.claimed_payment_id == claim.payment_id:
        request.claimed_payment_id = None
        publish_booking_event(transaction, request.first_lesson)


def supersede_payment_prompts(transaction: Transaction, payment: Payment) -> None:
    """Drop the unread notifications, and their e-mails, that ask the payer to pay."""
    lessons = payment.request.pending_lessons if payment.request else []
    target_ids = [payment.id, *(lesson.id for lesson in lessons)]
    supersede_notifications(transaction, [payment.payer_id], target_ids, {NotificationTopic.STATUS})


def list_pending_claims(transaction: Transaction, payer_id: str) -> Sequence[PaymentClaim]:
    statement = select(PaymentClaim).filter_by(payer_id=payer_id, state=PaymentClaimState.PENDING)
    return transaction.session.exec(statement).all()


def find_latest_claim(transaction: Transaction, payment: Payment) -> PaymentClaim | None:
    statement = select(PaymentClaim).filter_by(payment_id=payment.id)
    return transaction.session.exec(statement.order_by(col(PaymentClaim.id).desc())).first()


def count_claims(transaction: Transaction, payment: Payment) -> int:
    statement = select(func.count()).where(PaymentClaim.payment_id == payment.id)
    return transaction.session.exec(statement).one()


def erase_claim_data(transaction: Transaction, payer_id: str) -> None:
    """The claims stay, so that staff still record the money of a pending one."""
    statement = update(PaymentClaim).filter_by(payer_id=payer_id)
    transaction.session.exec(statement.values(slip_file_key=None, reject_reason=None))
