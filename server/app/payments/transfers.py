"""Applies bank transfers, each once. Money that cannot pay what it was for goes to the wallet."""

from sqlalchemy.exc import IntegrityError
from sqlmodel import select

from app.bookings.enums import RequestState
from app.bookings.events import publish_booking_event
from app.bookings.lifecycle.confirmation import confirm_request_if_paid
from app.bookings.lifecycle.expiry import reopen_request
from app.bookings.models import BookingRequest
from app.bookings.money.escrow import apply_transfer, prepay_from_wallet
from app.bookings.money.payment_quotes import quote_payment
from app.bookings.notices.notifications import notify_party
from app.database import get_entity
from app.integrations.protocols import BankTransfer
from app.ledger.balances import get_debt_satang
from app.ledger.models import ReceivedTransfer
from app.ledger.models import WalletTxnReason as Reason
from app.ledger.receipts import add_transfer_to_receipt
from app.ledger.service import post_wallet_txn
from app.notifications.kinds import NotificationKind as Kind
from app.notifications.service import notify_user
from app.payments.claims import confirm_claims, supersede_payment_prompts
from app.payments.errors import BankReferenceUsedError
from app.payments.locking import lock_payment
from app.payments.models import Payment, PaymentState
from app.payments.references import normalize_reference
from app.payments.service import find_pending_payment, update_pending_payment
from app.transaction import Transaction


def receive_transfer(
    transaction: Transaction, payment_id: str, bank_transfer: BankTransfer
) -> bool:
    """Apply the transfer and return True, or return False if it was applied before."""
    payment = get_entity(transaction.session, Payment, payment_id)
    lock_payment(transaction, payment)
    transfer = ReceivedTransfer(
        bank_reference=normalize_reference(bank_transfer.bank_reference),
        payment_id=payment.id,
        amount_satang=bank_transfer.amount_satang,
        created_at=transaction.now,
    )
    if is_repeated_transfer(transaction, transfer):
        return False
    record_transfer(transaction, transfer)
    add_transfer_to_receipt(transaction, payment.payer_id, transfer)
    confirm_claims(transaction, payment)
    supersede_payment_prompts(transaction, payment)

    if payment.request is None:
        apply_to_debt(transaction, payment, transfer)
    else:
        apply_to_request(transaction, payment, transfer, payment.request)
    # An older QR can be paid while the app shows the regenerated one.
    pending_payment = find_pending_payment(transaction, payment.payer_id, payment.request_id)
    if pending_payment is not None:
        update_pending_payment(transaction, pending_payment)
    return True


def is_repeated_transfer(transaction: Transaction, transfer: ReceivedTransfer) -> bool:
    statement = select(ReceivedTransfer.id).where(
        ReceivedTransfer.bank_reference == transfer.bank_reference,
        ReceivedTransfer.payment_id == transfer.payment_id,
        ReceivedTransfer.amount_satang == transfer.amount_satang,
    )
    return transaction.session.exec(statement).first() is not None


def record_transfer(transaction: Transaction, transfer: ReceivedTransfer) -> None:
    # The unique index decides, because a transfer for another payer holds other locks.
    bank_reference = transfer.bank_reference
    transaction.session.add(transfer)
    try:
        transaction.session.flush()
    except IntegrityError as error:
        raise BankReferenceUsedError(
            f"{bank_reference=} is recorded with another payment or amount"
        ) from error


def apply_to_request(
    transaction: Transaction, payment: Payment, transfer: ReceivedTransfer, request: BookingRequest
) -> None:
    match request.state:
        case RequestState.AWAITING_PAYMENT:
            pay_held_request(transaction, payment, transfer, request)
        case RequestState.PAYMENT_OVERDUE:
            pay_overdue_request(transaction, payment, transfer, request)
        case RequestState.CONFIRMED:
            if payment.state != PaymentState.SUCCEEDED:
                payment.state = PaymentState.REFUNDED
            credit_surplus(transaction, payment, transfer, transfer.amount_satang)
        case _:
            refund_late_transfer(transaction, payment, transfer, request)


def pay_held_request(
    transaction: Transaction, payment: Payment, transfer: ReceivedTransfer, request: BookingRequest
) -> None:
    surplus_satang = apply_transfer(transaction, request, transfer.amount_satang)
    prepay_from_wallet(transaction, request)
    if request.due_satang > 0:
        notify_amount_due(transaction, request, request.due_satang)
        return
    payment.state = PaymentState.SUCCEEDED
    confirm_request_if_paid(transaction, request)
    credit_surplus(transaction, payment, transfer, surplus_satang)


def pay_overdue_request(
    transaction: Transaction, payment: Payment, transfer: ReceivedTransfer, request: BookingRequest
) -> None:
    """A part holds no slot: it waits in the wallet, and counts when the rest arrives."""
    quote = quote_payment(transaction, request)
    due_satang = quote.calculate_due_satang(request.apply_wallet_credit)
    if not quote.payable_lessons:
        refund_late_transfer(transaction, payment, transfer, request)
    elif transfer.amount_satang < due_satang:
        reason = Reason.PARTIAL_PAYMENT
        credit_wallet(transaction, payment, transfer, reason, transfer.amount_satang)
        notify_amount_due(transaction, request, due_satang - transfer.amount_satang)
    else:
        reopen_request(transaction, request)
        for lesson in quote.taken_lessons:
            notify_party(transaction, lesson, request.learner_id, Kind.BOOKING_TIME_TAKEN)
        pay_held_request(transaction, payment, transfer, request)


def refund_late_transfer(
    transaction: Transaction, payment: Payment, transfer: ReceivedTransfer, request: BookingRequest
) -> None:
    payment.state = PaymentState.REFUNDED
    credit_wallet(transaction, payment, transfer, Reason.LATE_PAYMENT, transfer.amount_satang)
    publish_booking_event(transaction, request.first_lesson)
    notify_party(
        transaction,
        request.first_lesson,
        request.learner_id,
        Kind.BOOKING_PAYMENT_RETURNED,
        amount_satang=transfer.amount_satang,
    )


def notify_amount_due(transaction: Transaction, request: BookingRequest, due_satang: int) -> None:
    publish_booking_event(transaction, request.first_lesson)
    notify_party(
        transaction,
        request.first_lesson,
        request.learner_id,
        Kind.BOOKING_PAYMENT_INCOMPLETE,
        deadline_at=request.expires_at,
        amount_satang=due_satang,
    )


def apply_to_debt(transaction: Transaction, payment: Payment, transfer: ReceivedTransfer) -> None:
    """A debt holds no slot, so a late or partial transfer still reduces it."""
    debt_satang = get_debt_satang(transaction, payment.payer_id)
    settled_satang = min(transfer.amount_satang, debt_satang)
    source_key = get_source_key(transfer)
    post_wallet_txn(
        transaction, payment.payer_id, Reason.DEBT_SETTLEMENT, settled_satang, source_key=source_key
    )
    if settled_satang > 0:
        notify_user(transaction, payment.payer_id, Kind.FEES_PAID, amount_satang=settled_satang)
    credit_surplus(transaction, payment, transfer, transfer.amount_satang - settled_satang)
    if transfer.amount_satang >= min(payment.amount_satang, debt_satang):
        payment.state = PaymentState.SUCCEEDED


def credit_surplus(
    transaction: Transaction, payment: Payment, transfer: ReceivedTransfer, amount_satang: int
) -> None:
    if amount_satang > 0:
        credit_wallet(transaction, payment, transfer, Reason.SURPLUS_PAYMENT, amount_satang)
        notify_user(transaction, payment.payer_id, Kind.WALLET_CREDIT, amount_satang=amount_satang)


def credit_wallet(
    transaction: Transaction,
    payment: Payment,
    transfer: ReceivedTransfer,
    reason: Reason,
    amount_satang: int,
) -> None:
    payment.wallet_credit_satang += amount_satang
    if payment.request is not None:
        payment.request.transfer_credit_satang += amount_satang
    post_wallet_txn(
        transaction,
        payment.payer_id,
        reason,
        amount_satang,
        source_key=get_source_key(transfer),
        booking_id=payment.request.first_lesson.id if payment.request else None,
    )


def get_source_key(transfer: ReceivedTransfer) -> str:
    return f"transfer:{transfer.bank_reference}"
