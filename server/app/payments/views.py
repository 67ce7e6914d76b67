"""Payments as their payer sees them."""

import math
from datetime import datetime

from app.bookings.locking import list_current_lessons
from app.bookings.models import Booking, BookingStatus, BookingTab
from app.bookings.rules import is_awaiting_payment, is_regenerable
from app.bookings.summaries import build_booking_summaries
from app.errors import NotFoundError
from app.ledger.balances import get_debt_satang
from app.payments.models import Payment, PaymentState
from app.payments.schemas import PaymentDetail, PaymentPurpose, PaymentSummary
from app.runtime import Transaction

WITHDRAWN_STATUSES = (BookingStatus.DECLINED, BookingStatus.CANCELLED)


def get_payment_detail(transaction: Transaction, payer_id: str, payment_id: str) -> PaymentDetail:
    payment = transaction.session.get(Payment, payment_id)
    if payment is None or payment.payer_id != payer_id:
        raise NotFoundError(f"payment_id={payment_id!r} is not a payment of the caller")
    return build_payment_detail(transaction, payment)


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
    lessons = list_covered_lessons(transaction, payment)
    summary = build_payment_summary(payment, transaction.now)
    # The bookings package cannot import this one, so a cancellation reaches the payment here.
    is_withdrawn = bool(lessons) and all(lesson.status in WITHDRAWN_STATUSES for lesson in lessons)
    if summary.state == PaymentState.PENDING and is_withdrawn:
        summary.state = PaymentState.FAILED

    is_closed = summary.state not in (PaymentState.PENDING, PaymentState.SUCCEEDED)
    remaining_seconds = math.ceil((payment.expires_at - transaction.now).total_seconds())
    return PaymentDetail(
        **vars(summary),
        qr_payload=payment.qr_payload,
        remaining_seconds=max(remaining_seconds, 0),
        can_regenerate=is_closed and is_still_payable(transaction, payment, lessons),
        bookings=build_booking_summaries(transaction, lessons),
    )


def list_covered_lessons(transaction: Transaction, payment: Payment) -> list[Booking]:
    """Leave out the lessons that were dropped from a series, unless all of them were."""
    if payment.request_id is None:
        return []
    lessons = list_current_lessons(transaction, payment.request_id)
    return [lesson for lesson in lessons if lesson.tab != BookingTab.CANCELLED] or lessons


def is_still_payable(transaction: Transaction, payment: Payment, lessons: list[Booking]) -> bool:
    if payment.request_id is None:
        return get_debt_satang(transaction, payment.payer_id) > 0
    return any(is_awaiting_payment(lesson) or is_regenerable(lesson) for lesson in lessons)
