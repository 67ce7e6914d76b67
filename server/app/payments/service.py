"""Creates, returns and regenerates payments."""

from collections.abc import Sequence

from sqlmodel import col, select

from app.bookings.enums import PAYABLE_STATES, BookingStatus, Party, RequestState
from app.bookings.errors import BookingExpiredError, PaymentMethodUnavailableError
from app.bookings.events import publish_booking_event
from app.bookings.lifecycle.confirmation import confirm_request_if_paid
from app.bookings.lifecycle.expiry import reopen_request
from app.bookings.lifecycle.locking import lock_booking, lock_user_with_deadlines
from app.bookings.lifecycle.request_states import reset_deadline
from app.bookings.models import Booking, BookingRequest
from app.bookings.money.escrow import prepay_from_wallet
from app.bookings.notices.notifications import notify_party
from app.bookings.queries import ensure_party
from app.bookings.rules import PAYMENT_TIMEOUT
from app.ledger.balances import get_debt_satang
from app.notifications.kinds import NotificationKind
from app.payments.claims import list_pending_claims
from app.payments.errors import NothingDueError
from app.payments.models import Payment, PaymentState
from app.payments.references import generate_reference
from app.transaction import Transaction
from app.users.models import User


def open_booking_payment(
    transaction: Transaction,
    learner: User,
    booking_id: str,
    apply_wallet_credit: bool | None = None,
) -> Payment:
    """Return the payment of the booking's whole request, creating or regenerating it if needed.

    `apply_wallet_credit` replaces the learner's earlier choice, unless it is None.
    """
    booking = lock_booking(transaction, learner, booking_id)
    ensure_party(booking, learner, Party.LEARNER)
    request = booking.request
    if request.state not in PAYABLE_STATES:
        return get_succeeded_payment(transaction, booking)

    was_overdue = request.state == RequestState.PAYMENT_OVERDUE
    if was_overdue:
        reopen_request(transaction, request)
    if apply_wallet_credit is not None:
        request.apply_wallet_credit = apply_wallet_credit
    prepay_from_wallet(transaction, request)
    payment = get_or_create_request_payment(transaction, request)
    confirm_request_if_paid(transaction, request)
    update_pending_payment(transaction, payment)
    if was_overdue and request.state == RequestState.AWAITING_PAYMENT:
        kind = NotificationKind.BOOKING_REOPENED
        notify_party(transaction, request.first_lesson, request.teacher_id, kind)
    return payment


def open_debt_payment(transaction: Transaction, user: User) -> Payment:
    lock_user_with_deadlines(transaction, user.id)
    debt_satang = get_debt_satang(transaction, user.id)
    if debt_satang == 0:
        raise NothingDueError(f"user_id={user.id} has no debt")
    # A new QR would invite a second transfer while staff look for the first.
    for claim in list_pending_claims(transaction, user.id):
        if claim.payment.request_id is None:
            return claim.payment
    payment = find_pending_payment(transaction, user.id, request_id=None)
    if payment is None:
        return create_payment(transaction, user.id, None, debt_satang)
    update_pending_payment(transaction, payment)
    return payment


def get_due_satang(transaction: Transaction, payment: Payment) -> int:
    if payment.request is None:
        return get_debt_satang(transaction, payment.payer_id)
    return payment.request.due_satang


def update_pending_payment(transaction: Transaction, payment: Payment) -> None:
    """Make a pending payment ask for what is due now, or close it if nothing is."""
    if payment.get_state(transaction.now) != PaymentState.PENDING:
        return
    due_satang = get_due_satang(transaction, payment)
    if due_satang == 0:
        is_paid = payment.request is not None and payment.request.state == RequestState.CONFIRMED
        payment.state = PaymentState.SUCCEEDED if is_paid else PaymentState.FAILED
    elif due_satang != payment.amount_satang:
        payment.amount_satang = due_satang
        payment.qr_payload = create_qr(transaction, payment.reference, due_satang)


def list_payments(
    transaction: Transaction, payer_id: str, request_id: str | None, state: PaymentState
) -> Sequence[Payment]:
    return transaction.session.exec(
        select(Payment)
        .filter_by(payer_id=payer_id, request_id=request_id, state=state)
        .order_by(col(Payment.id))
        .execution_options(populate_existing=True)
    ).all()


def find_pending_payment(
    transaction: Transaction, payer_id: str, request_id: str | None
) -> Payment | None:
    payments = list_payments(transaction, payer_id, request_id, PaymentState.PENDING)
    return next((payment for payment in payments if transaction.now < payment.expires_at), None)


def get_succeeded_payment(transaction: Transaction, booking: Booking) -> Payment:
    request = booking.request
    payments = list_payments(transaction, request.learner_id, request.id, PaymentState.SUCCEEDED)
    if payments and not all(lesson.is_final for lesson in request.lessons):
        return payments[0]
    if booking.status == BookingStatus.EXPIRED:
        raise BookingExpiredError(f"booking_id={booking.id} can no longer be regenerated")
    raise NothingDueError(f"booking_id={booking.id} with status={booking.status} awaits no QR")


def get_or_create_request_payment(transaction: Transaction, request: BookingRequest) -> Payment:
    payment = find_pending_payment(transaction, request.learner_id, request.id)
    if payment is not None:
        return payment
    # Request and payment expire together, so the first visit to the QR restarts the timeout.
    reset_deadline(transaction, request)
    publish_booking_event(transaction, request.first_lesson)
    return create_payment(transaction, request.learner_id, request, request.due_satang)


def create_payment(
    transaction: Transaction, payer_id: str, request: BookingRequest | None, amount_satang: int
) -> Payment:
    reference = generate_reference()
    payment = Payment(
        payer_id=payer_id,
        request_id=request.id if request else None,
        request=request,
        reference=reference,
        qr_payload=create_qr(transaction, reference, amount_satang) if amount_satang else None,
        amount_satang=amount_satang,
        state=PaymentState.PENDING,
        expires_at=transaction.now + PAYMENT_TIMEOUT,
        created_at=transaction.now,
    )
    transaction.session.add(payment)
    return payment


def create_qr(transaction: Transaction, reference: str, amount_satang: int) -> str:
    provider = transaction.runtime.integrations.payment_provider
    if provider is None:
        raise PaymentMethodUnavailableError("payment_method=qr requires PROMPTPAY_BILLER_ID")
    return provider.create_qr(reference, amount_satang)
