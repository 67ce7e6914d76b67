"""Creates, returns and regenerates payments."""

from collections.abc import Sequence
from datetime import datetime

from sqlmodel import col, select

from app.bookings import confirmation
from app.bookings.errors import BookingExpiredError, PaymentMethodUnavailableError
from app.bookings.locking import lock_request, lock_user_with_deadlines
from app.bookings.models import Booking, BookingStatus, Party
from app.bookings.queries import ensure_party, get_own_booking
from app.bookings.rules import PAYMENT_TIMEOUT, is_awaiting_payment, is_confirmed, is_regenerable
from app.bookings.transitions import publish_booking_event
from app.ledger.balances import get_debt_satang
from app.payments.errors import NothingDueError
from app.payments.models import Payment, PaymentState
from app.payments.references import generate_reference
from app.runtime import Transaction
from app.users.models import User


def open_booking_payment(transaction: Transaction, learner: User, booking_id: str) -> Payment:
    """Return the payment of the booking's whole request, creating or regenerating it if needed."""
    booking = get_own_booking(transaction, learner, booking_id)
    ensure_party(booking, learner, Party.LEARNER)
    lessons = lock_request(transaction, booking)
    payments = list_payments(transaction, learner.id, booking.request_id)

    if is_regenerable(booking):
        expired_lessons = [lesson for lesson in lessons if is_regenerable(lesson)]
        late_payment_satang = sum(payment.wallet_credit_satang for payment in payments)
        confirmation.reopen_lessons(transaction, expired_lessons, late_payment_satang)
    elif not is_awaiting_payment(booking):
        return get_succeeded_payment(booking, payments)

    unpaid_lessons = [lesson for lesson in lessons if is_awaiting_payment(lesson)]
    due_satang = confirmation.sum_due_satang(unpaid_lessons)
    payment = get_or_create_payment(transaction, learner, booking.request_id, due_satang, payments)
    if due_satang == 0:
        payment.state = PaymentState.SUCCEEDED
        confirmation.pay_lessons(transaction, unpaid_lessons)
    elif booking.expires_at != payment.expires_at:
        # Booking and payment expire together, so the first visit to the QR restarts the timeout.
        for lesson in unpaid_lessons:
            lesson.expires_at = payment.expires_at
        publish_booking_event(transaction, booking)
    return payment


def open_debt_payment(transaction: Transaction, user: User) -> Payment:
    lock_user_with_deadlines(transaction, user.id)
    debt_satang = get_debt_satang(transaction, user.id)
    if debt_satang == 0:
        raise NothingDueError(f"user_id={user.id} has no debt")
    payments = list_payments(transaction, user.id, request_id=None)
    return get_or_create_payment(transaction, user, None, debt_satang, payments)


def list_payments(
    transaction: Transaction, payer_id: str, request_id: str | None
) -> Sequence[Payment]:
    return transaction.session.exec(
        select(Payment)
        .where(Payment.payer_id == payer_id, col(Payment.request_id) == request_id)
        .execution_options(populate_existing=True)
    ).all()


def find_pending_payment(payments: Sequence[Payment], now: datetime) -> Payment | None:
    for payment in payments:
        if payment.get_state(now) == PaymentState.PENDING:
            return payment
    return None


def get_succeeded_payment(booking: Booking, payments: Sequence[Payment]) -> Payment:
    if booking.status == BookingStatus.EXPIRED:
        raise BookingExpiredError(f"booking_id={booking.id} can no longer be regenerated")
    for payment in payments:
        if is_confirmed(booking) and payment.state == PaymentState.SUCCEEDED:
            return payment
    raise NothingDueError(f"booking_id={booking.id} with status={booking.status} awaits no QR")


def get_or_create_payment(
    transaction: Transaction,
    payer: User,
    request_id: str | None,
    amount_satang: int,
    earlier_payments: Sequence[Payment],
) -> Payment:
    """Reuse the pending payment. If the amount has changed, replace it and keep its deadline."""
    expires_at = transaction.now + PAYMENT_TIMEOUT
    pending_payment = find_pending_payment(earlier_payments, transaction.now)
    if pending_payment is not None:
        if pending_payment.amount_satang == amount_satang:
            return pending_payment
        pending_payment.state = PaymentState.FAILED
        expires_at = pending_payment.expires_at

    reference = generate_reference()
    payment = Payment(
        payer_id=payer.id,
        request_id=request_id,
        reference=reference,
        qr_payload=create_qr(transaction, reference, amount_satang) if amount_satang else None,
        amount_satang=amount_satang,
        state=PaymentState.PENDING,
        expires_at=expires_at,
        created_at=transaction.now,
    )
    transaction.session.add(payment)
    return payment


def create_qr(transaction: Transaction, reference: str, amount_satang: int) -> str:
    provider = transaction.runtime.integrations.payment_provider
    if provider is None:
        raise PaymentMethodUnavailableError("payment_method=qr requires PROMPTPAY_BILLER_ID")
    return provider.create_qr(reference, amount_satang)
