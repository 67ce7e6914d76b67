"""Builds receipts from their payments and lessons, in a constant number of statements."""

from collections.abc import Sequence

from sqlmodel import col, select

from app.bookings.models import Booking
from app.bookings.queries import reload_requests
from app.ledger.receipts import Receipt
from app.payments.models import Payment, PaymentState
from app.payments.schemas import PaymentPurpose
from app.receipts.schemas import ReceiptLesson, ReceiptMethod, ReceiptView
from app.transaction import Transaction
from app.users.schemas import UserSummary
from app.users.service import load_user_summaries

# What a receipt was issued for: a QR payment, or a lesson that was paid in cash.
Source = Payment | Booking


def build_receipt_views(transaction: Transaction, receipts: Sequence[Receipt]) -> list[ReceiptView]:
    if not receipts:
        return []
    sources = load_sources(transaction, receipts)
    user_ids = [receipt.payer_id for receipt in receipts]
    user_ids += [source.request.teacher_id for source in sources.values() if source.request]
    users = load_user_summaries(transaction, user_ids)
    return [
        build_receipt_view(receipt, sources[receipt.payment_id or receipt.booking_id], users)
        for receipt in receipts
    ]


def load_sources(transaction: Transaction, receipts: Sequence[Receipt]) -> dict[str | None, Source]:
    session = transaction.session
    payment_ids = [receipt.payment_id for receipt in receipts if receipt.payment_id]
    booking_ids = [receipt.booking_id for receipt in receipts if receipt.booking_id]
    payments = session.exec(select(Payment).where(col(Payment.id).in_(payment_ids))).all()
    lessons = session.exec(select(Booking).where(col(Booking.id).in_(booking_ids))).all()
    reload_requests(transaction, [payment.request_id for payment in payments if payment.request_id])
    sources: list[Source] = [*payments, *lessons]
    return {source.id: source for source in sources}


def get_receipt_method(payment: Payment | None) -> ReceiptMethod:
    if payment is None:
        return ReceiptMethod.CASH
    return ReceiptMethod.QR if payment.qr_payload else ReceiptMethod.TRANSFER


def build_receipt_view(
    receipt: Receipt, source: Source, users: dict[str, UserSummary]
) -> ReceiptView:
    request = source.request
    payment = source if isinstance(source, Payment) else None
    lessons = list_receipt_lessons(source)
    wallet_credit_satang = payment.wallet_credit_satang if payment else 0
    credit_satang = 0
    if lessons:
        lessons_satang = sum(lesson.amount_satang for lesson in lessons)
        # A part that was returned when the QR expired is not in `payment.wallet_credit_satang`.
        wallet_credit_satang = max(wallet_credit_satang, receipt.amount_satang - lessons_satang)
        credit_satang = lessons_satang + wallet_credit_satang - receipt.amount_satang
    return ReceiptView(
        id=receipt.id,
        number=f"R-{receipt.number:06d}",
        purpose=PaymentPurpose.LESSONS if request else PaymentPurpose.DEBT_SETTLEMENT,
        payment_method=get_receipt_method(payment),
        reference=payment.reference if payment else None,
        payer=users[receipt.payer_id],
        teacher=users[request.teacher_id] if request else None,
        subject=request.subject if request else None,
        lessons=lessons,
        amount_satang=receipt.amount_satang,
        credit_satang=credit_satang,
        wallet_credit_satang=wallet_credit_satang,
        created_at=receipt.created_at,
    )


def list_receipt_lessons(source: Source) -> list[ReceiptLesson]:
    if isinstance(source, Booking):
        return [build_receipt_lesson(source, source.total_satang)]
    if source.request is None or source.state != PaymentState.SUCCEEDED:
        return []
    paid_lessons = [lesson for lesson in source.request.lessons if lesson.prepaid_satang > 0]
    return [build_receipt_lesson(lesson, lesson.prepaid_satang) for lesson in paid_lessons]


def build_receipt_lesson(lesson: Booking, amount_satang: int) -> ReceiptLesson:
    return ReceiptLesson(
        id=lesson.id,
        status=lesson.status,
        start_at=lesson.start_at,
        duration_min=lesson.duration_min,
        amount_satang=amount_satang,
        refund_satang=lesson.refund_satang,
    )
