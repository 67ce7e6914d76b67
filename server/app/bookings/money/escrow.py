"""Moves a booking's money into escrow and out of it. The caller has locked both parties.

Each posting follows the transition that causes it, whose number is part of the event key.
"""

from datetime import datetime, timedelta

from sqlmodel import col, delete, update

from app.bookings.enums import BookingStatus
from app.bookings.events import publish_booking_event
from app.bookings.models import Booking, BookingRequest
from app.bookings.money.pricing import Settlement
from app.clock import get_bangkok_date
from app.ledger.balances import get_spendable_satang
from app.ledger.events import WalletUpdatedEvent
from app.ledger.models import EarningHold, EscrowEntry, FeeEntry
from app.ledger.models import WalletTxnReason as Reason
from app.ledger.sales import NO_SALE, Sale
from app.ledger.service import add_daily_earning, post_wallet_txn, publish_event_once
from app.transaction import Transaction

EARNING_HOLD_PERIOD = timedelta(hours=24)


def prepay_from_wallet(transaction: Transaction, request: BookingRequest) -> None:
    """Spend the learner's credit on the pending lessons, earliest first.

    Money that was transferred for the request is spent even if the learner chose no credit.
    """
    if not request.apply_wallet_credit and request.transfer_credit_satang == 0:
        return
    credit_satang = get_spendable_satang(transaction, request.learner_id)
    if not request.apply_wallet_credit:
        credit_satang = min(credit_satang, request.transfer_credit_satang)
    for lesson in request.pending_lessons:
        applied_satang = min(credit_satang, lesson.due_satang)
        credit_satang -= applied_satang
        lesson.wallet_applied_satang += applied_satang
        request.transfer_credit_satang = max(request.transfer_credit_satang - applied_satang, 0)
        post_txn(transaction, lesson, lesson.learner_id, Reason.LESSON_PAYMENT, -applied_satang)
        post_entry(transaction, lesson, EscrowEntry, "wallet_credit", applied_satang)


def apply_transfer(transaction: Transaction, request: BookingRequest, amount_satang: int) -> int:
    """Spend a bank transfer on the pending lessons, earliest first, and return the surplus."""
    for lesson in request.pending_lessons:
        applied_satang = min(amount_satang, lesson.due_satang)
        amount_satang -= applied_satang
        lesson.qr_paid_satang += applied_satang
        post_entry(transaction, lesson, EscrowEntry, "qr_payment", applied_satang)
    return amount_satang


def return_prepayment(transaction: Transaction, booking: Booking) -> None:
    """Empty the escrow into the learner's wallet without settling, so that it can fill again."""
    amount_satang = booking.prepaid_satang
    post_entry(transaction, booking, EscrowEntry, "return", -amount_satang)
    post_txn(transaction, booking, booking.learner_id, Reason.LESSON_REFUND, amount_satang)
    booking.request.transfer_credit_satang += booking.qr_paid_satang
    booking.wallet_applied_satang = 0
    booking.qr_paid_satang = 0


def settle_booking(transaction: Transaction, booking: Booking, settlement: Settlement) -> None:
    """Divide the escrow of a final booking, reversing its earlier settlement if it has one."""
    if booking.settled_at is not None:
        reverse_settlement(transaction, booking, booking.settled_at)
    booking.settled_at = transaction.now
    booking.refund_satang = settlement.refund_satang
    booking.earning_satang = settlement.earning_satang
    booking.fee_satang = settlement.fee_satang
    booking.cash_collected_satang = settlement.cash_collected_satang

    post_entry(transaction, booking, EscrowEntry, "settlement", -booking.prepaid_satang)
    post_entry(transaction, booking, FeeEntry, "settlement", booking.fee_satang)
    post_txn(transaction, booking, booking.learner_id, Reason.LESSON_REFUND, booking.refund_satang)
    credit_earning(transaction, booking)


def credit_earning(transaction: Transaction, booking: Booking) -> None:
    teacher_id = booking.teacher_id
    cash_satang = booking.cash_collected_satang
    is_completed = booking.status == BookingStatus.COMPLETED
    reason = Reason.LESSON_EARNING if is_completed else Reason.CANCELLATION_EARNING
    post_txn(transaction, booking, teacher_id, reason, booking.earning_satang, build_sale(booking))
    post_txn(transaction, booking, teacher_id, Reason.CASH_COLLECTED, -cash_satang)
    today = get_bangkok_date(transaction.now)
    add_daily_earning(transaction, teacher_id, today, booking.earning_satang)

    if booking.earning_satang > cash_satang:
        transaction.session.add(
            EarningHold(
                booking_id=booking.id,
                teacher_id=teacher_id,
                amount_satang=booking.earning_satang - cash_satang,
                available_at=get_earning_release_time(booking),
            )
        )


def build_sale(booking: Booking) -> Sale:
    """Describe the current settlement. A late cancellation keeps only a part, and is no lesson."""
    is_whole_price = booking.earning_satang + booking.fee_satang == booking.total_satang
    return Sale(
        lesson_count=1 if is_whole_price else 0,
        fee_satang=booking.fee_satang,
        cash_satang=booking.cash_collected_satang,
    )


def reverse_settlement(transaction: Transaction, booking: Booking, settled_at: datetime) -> None:
    """A wallet whose money was already spent or withdrawn goes into debt."""
    learner_id = booking.learner_id
    teacher_id = booking.teacher_id
    post_entry(transaction, booking, EscrowEntry, "reversal", booking.prepaid_satang)
    post_entry(transaction, booking, FeeEntry, "reversal", -booking.fee_satang)
    post_txn(transaction, booking, learner_id, Reason.REFUND_REVERSAL, -booking.refund_satang)
    post_txn(
        transaction,
        booking,
        teacher_id,
        Reason.EARNING_REVERSAL,
        -booking.earning_satang,
        -build_sale(booking),
    )
    post_txn(transaction, booking, teacher_id, Reason.CASH_REVERSAL, booking.cash_collected_satang)
    settlement_date = get_bangkok_date(settled_at)
    add_daily_earning(transaction, teacher_id, settlement_date, -booking.earning_satang)
    transaction.session.exec(delete(EarningHold).where(col(EarningHold.booking_id) == booking.id))


def hold_earning(transaction: Transaction, booking: Booking) -> None:
    """Keep the booking's earning pending, even one credited later, until `release_earning`."""
    booking.has_open_report = True
    update_earning_hold(transaction, booking)


def release_earning(transaction: Transaction, booking: Booking) -> None:
    booking.has_open_report = False
    update_earning_hold(transaction, booking)


def update_earning_hold(transaction: Transaction, booking: Booking) -> None:
    transaction.session.exec(
        update(EarningHold)
        .where(col(EarningHold.booking_id) == booking.id)
        .values(available_at=get_earning_release_time(booking))
    )
    publish_event_once(transaction, booking.teacher_id, WalletUpdatedEvent())
    publish_booking_event(transaction, booking)


def get_earning_release_time(booking: Booking) -> datetime | None:
    return None if booking.has_open_report else booking.end_at + EARNING_HOLD_PERIOD


def get_source_key(booking: Booking) -> str:
    """Identify a posting, so that the ledger's unique keys refuse a repetition of it.

    Several parts can be paid between two transitions. Each raises `prepaid_satang` before it is
    posted, and so gets a key of its own.
    """
    return f"booking:{booking.id}:{booking.transition_count}:{booking.prepaid_satang}"


def post_txn(
    transaction: Transaction,
    booking: Booking,
    user_id: str,
    reason: Reason,
    amount_satang: int,
    sale: Sale = NO_SALE,
) -> None:
    source_key = get_source_key(booking)
    post_wallet_txn(
        transaction,
        user_id,
        reason,
        amount_satang,
        source_key=source_key,
        booking_id=booking.id,
        sale=sale,
    )


def post_entry(
    transaction: Transaction,
    booking: Booking,
    entry_class: type[EscrowEntry | FeeEntry],
    event_name: str,
    amount_satang: int,
) -> None:
    if amount_satang == 0:
        return
    transaction.session.add(
        entry_class(
            event_key=f"{get_source_key(booking)}:{event_name}",
            amount_satang=amount_satang,
            booking_id=booking.id,
            created_at=transaction.now,
        )
    )
