"""Applies bank transfers, each once. Money that cannot pay what it was for goes to the wallet."""

from sqlalchemy.exc import IntegrityError
from sqlmodel import select

from app.bookings.confirmation import pay_lessons, sum_due_satang
from app.bookings.locking import lock_request, lock_user_with_deadlines
from app.bookings.models import Booking
from app.bookings.queries import list_request_lessons
from app.bookings.rules import is_awaiting_payment
from app.database import get_entity
from app.integrations.protocols import BankTransfer
from app.ledger.balances import get_debt_satang
from app.ledger.models import ReceivedTransfer
from app.ledger.models import WalletTxnReason as Reason
from app.ledger.service import post_wallet_txn
from app.notifications.kinds import NotificationKind
from app.notifications.service import notify_user
from app.payments.errors import BankReferenceUsedError
from app.payments.models import Payment, PaymentState
from app.payments.references import normalize_reference
from app.payments.service import find_pending_payment, list_payments
from app.runtime import Transaction


def receive_transfer(transaction: Transaction, payment_id: str, transfer: BankTransfer) -> bool:
    """Apply the transfer and return True, or return False if it was applied before."""
    payment = get_entity(transaction.session, Payment, payment_id)
    lessons = lock_payment(transaction, payment)
    received = ReceivedTransfer(
        bank_reference=normalize_reference(transfer.bank_reference),
        payment_id=payment.id,
        amount_satang=transfer.amount_satang,
        created_at=transaction.now,
    )
    if is_repeated_transfer(transaction, received):
        return False
    record_transfer(transaction, received)

    if payment.request_id is None:
        apply_to_debt(transaction, payment, received)
    else:
        apply_to_lessons(transaction, payment, received, lessons)
    return True


def lock_payment(transaction: Transaction, payment: Payment) -> list[Booking]:
    """Lock the affected users, refresh `payment` and return the lessons of its request."""
    if payment.request_id is None:
        lock_user_with_deadlines(transaction, payment.payer_id)
        lessons = []
    else:
        first_lesson = list_request_lessons(transaction, payment.request_id)[0]
        lessons = lock_request(transaction, first_lesson)
    transaction.session.refresh(payment)
    return lessons


def is_repeated_transfer(transaction: Transaction, received: ReceivedTransfer) -> bool:
    statement = select(ReceivedTransfer.id).where(
        ReceivedTransfer.bank_reference == received.bank_reference,
        ReceivedTransfer.payment_id == received.payment_id,
        ReceivedTransfer.amount_satang == received.amount_satang,
    )
    return transaction.session.exec(statement).first() is not None


def record_transfer(transaction: Transaction, received: ReceivedTransfer) -> None:
    # The unique index decides, because a transfer for another payer holds other locks.
    bank_reference = received.bank_reference
    transaction.session.add(received)
    try:
        transaction.session.flush()
    except IntegrityError as error:
        raise BankReferenceUsedError(
            f"{bank_reference=} is recorded with another payment or amount"
        ) from error


def apply_to_lessons(
    transaction: Transaction, payment: Payment, received: ReceivedTransfer, lessons: list[Booking]
) -> None:
    unpaid_lessons = [lesson for lesson in lessons if is_awaiting_payment(lesson)]
    surplus_satang = received.amount_satang - sum_due_satang(unpaid_lessons)
    if unpaid_lessons and surplus_satang >= 0:
        mark_request_paid(transaction, payment)
        pay_lessons(transaction, unpaid_lessons)
        credit_wallet(transaction, payment, received, Reason.SURPLUS_PAYMENT, surplus_satang)
        return

    state = payment.get_state(transaction.now)
    is_still_payable = state == PaymentState.PENDING and bool(unpaid_lessons)
    if state != PaymentState.SUCCEEDED and not is_still_payable:
        payment.state = PaymentState.REFUNDED
    reason = get_credit_reason(lessons)
    credit_wallet(transaction, payment, received, reason, received.amount_satang)


def mark_request_paid(transaction: Transaction, payment: Payment) -> None:
    """An older QR can pay for the lessons while the app polls the regenerated one."""
    payments = list_payments(transaction, payment.payer_id, payment.request_id)
    pending_payment = find_pending_payment(payments, transaction.now)
    if pending_payment is not None:
        pending_payment.state = PaymentState.SUCCEEDED
    payment.state = PaymentState.SUCCEEDED


def get_credit_reason(lessons: list[Booking]) -> Reason:
    if any(is_awaiting_payment(lesson) for lesson in lessons):
        return Reason.PARTIAL_PAYMENT
    if any(lesson.confirmed_at is not None for lesson in lessons):
        return Reason.SURPLUS_PAYMENT
    return Reason.LATE_PAYMENT


def apply_to_debt(transaction: Transaction, payment: Payment, received: ReceivedTransfer) -> None:
    """A debt holds no slot, so a late or partial transfer still reduces it."""
    settled_satang = min(received.amount_satang, get_debt_satang(transaction, payment.payer_id))
    source_key = get_source_key(received)
    post_wallet_txn(
        transaction, payment.payer_id, Reason.DEBT_SETTLEMENT, settled_satang, source_key=source_key
    )
    surplus_satang = received.amount_satang - settled_satang
    credit_wallet(transaction, payment, received, Reason.SURPLUS_PAYMENT, surplus_satang)
    if received.amount_satang >= payment.amount_satang:
        payment.state = PaymentState.SUCCEEDED


def credit_wallet(
    transaction: Transaction,
    payment: Payment,
    received: ReceivedTransfer,
    reason: Reason,
    amount_satang: int,
) -> None:
    if amount_satang == 0:
        return
    payment.wallet_credit_satang += amount_satang
    post_wallet_txn(
        transaction,
        payment.payer_id,
        reason,
        amount_satang,
        source_key=get_source_key(received),
        booking_id=payment.request_id,
    )
    kind = NotificationKind.WALLET_CREDIT
    notify_user(transaction, payment.payer_id, kind, amount_satang=amount_satang)


def get_source_key(received: ReceivedTransfer) -> str:
    return f"transfer:{received.bank_reference}"
