"""Payments as their payer sees them."""

import math
from datetime import datetime

from app.bookings.enums import PAYABLE_STATES
from app.bookings.lifecycle.locking import apply_request_deadline
from app.bookings.models import Booking, BookingRequest
from app.bookings.money.payment_quotes import split_payable_lessons
from app.bookings.presentation.summaries import build_booking_summaries
from app.errors import NotFoundError
from app.ledger.receipts import find_payment_receipt
from app.media.service import find_media_view
from app.payments.claims import find_latest_claim
from app.payments.locking import lock_payment
from app.payments.models import Payment, PaymentClaim, PaymentState
from app.payments.providers import is_confirmation_automatic
from app.payments.schemas import (
    OwnPaymentClaim,
    PaymentClaimView,
    PaymentDetail,
    PaymentPurpose,
    PaymentSummary,
)
from app.payments.service import get_due_satang, update_pending_payment
from app.transaction import Transaction
from app.translation.service import load_translation
from app.users.service import get_user


def get_own_payment(transaction: Transaction, payer_id: str, payment_id: str) -> Payment:
    payment = transaction.session.get(Payment, payment_id)
    if payment is None or payment.payer_id != payer_id:
        raise NotFoundError(f"payment_id={payment_id!r} is not a payment of the caller")
    return payment


def get_payment_detail(transaction: Transaction, payer_id: str, payment_id: str) -> PaymentDetail:
    payment = get_own_payment(transaction, payer_id, payment_id)
    refresh_payment(transaction, payment)
    return build_payment_detail(transaction, payment)


def refresh_payment(transaction: Transaction, payment: Payment) -> None:
    """Apply the cancellations and earnings of the lower layers. It locks only if there are any."""
    if payment.request is not None:
        apply_request_deadline(transaction, payment.request)
    is_pending = payment.get_state(transaction.now) == PaymentState.PENDING
    if is_pending and payment.amount_satang != get_due_satang(transaction, payment):
        lock_payment(transaction, payment)
        update_pending_payment(transaction, payment)


def build_payment_summary(payment: Payment, now: datetime) -> PaymentSummary:
    is_for_debt = payment.request_id is None
    return PaymentSummary(
        id=payment.id,
        state=payment.get_state(now),
        purpose=PaymentPurpose.DEBT_SETTLEMENT if is_for_debt else PaymentPurpose.LESSONS,
        reference=payment.reference,
        amount_satang=payment.amount_satang,
        wallet_credit_satang=payment.wallet_credit_satang,
        expires_at=payment.expires_at,
    )


def build_payment_detail(transaction: Transaction, payment: Payment) -> PaymentDetail:
    request = payment.request
    summary = build_payment_summary(payment, transaction.now)
    if request is None:
        lessons: list[Booking] = []
        taken_lessons: list[Booking] = []
        is_payable = get_due_satang(transaction, payment) > 0
    else:
        lessons, taken_lessons = split_covered_lessons(transaction, request)
        is_payable = request.state in PAYABLE_STATES and bool(lessons)
        lessons = lessons or request.pending_lessons or request.lessons

    is_closed = summary.state not in (PaymentState.PENDING, PaymentState.SUCCEEDED)
    remaining_seconds = math.ceil((payment.expires_at - transaction.now).total_seconds())
    receipt = find_payment_receipt(transaction, payment.id)
    claim = find_latest_claim(transaction, payment)
    return PaymentDetail(
        **vars(summary),
        qr_payload=payment.qr_payload,
        remaining_seconds=max(remaining_seconds, 0),
        received_satang=receipt.amount_satang if receipt else 0,
        is_confirmation_automatic=is_confirmation_automatic(transaction.runtime),
        can_regenerate=is_closed and is_payable,
        bookings=build_booking_summaries(transaction, lessons),
        taken_start_times=sorted(lesson.start_at for lesson in taken_lessons),
        claim=build_own_claim(transaction, claim) if claim else None,
        receipt_id=receipt.id if receipt else None,
    )


def split_covered_lessons(
    transaction: Transaction, request: BookingRequest
) -> tuple[list[Booking], list[Booking]]:
    """Return the lessons that were paid or can be, and those whose time was taken."""
    lost_lessons = [lesson for lesson in request.lessons if lesson.is_slot_lost]
    if request.state not in PAYABLE_STATES:
        return [lesson for lesson in request.lessons if lesson.confirmed_at], lost_lessons
    payable_lessons, taken_lessons = split_payable_lessons(transaction, request)
    return payable_lessons, lost_lessons + taken_lessons


def build_claim_view(transaction: Transaction, claim: PaymentClaim) -> PaymentClaimView:
    return PaymentClaimView(
        id=claim.id,
        state=claim.state,
        amount_satang=claim.amount_satang,
        slip=find_media_view(transaction, claim.slip_file_key),
        reject_reason=claim.reject_reason,
        created_at=claim.created_at,
    )


def build_own_claim(transaction: Transaction, claim: PaymentClaim) -> OwnPaymentClaim:
    payer = get_user(transaction, claim.payer_id)
    author_id = claim.rejected_by or payer.id
    return OwnPaymentClaim(
        **vars(build_claim_view(transaction, claim)),
        reason_translation=load_translation(
            transaction, payer, claim.reject_reason or "", author_id
        ),
    )
