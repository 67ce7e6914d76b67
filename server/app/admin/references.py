"""Staff look-up of bookings, payments and withdrawals."""

import re

from sqlmodel import col, or_, select

from app.admin.schemas import ReferenceMatches
from app.bookings.models import Booking
from app.bookings.presentation.summaries import build_booking_summaries
from app.ledger.models import ReceivedTransfer
from app.ledger.receipts import Receipt
from app.payments.models import Payment
from app.payments.references import normalize_reference
from app.payments.staff import build_admin_payments
from app.transaction import Transaction
from app.users.models import User
from app.wallet.queue import search_withdrawals

RECEIPT_NUMBER_PATTERN = re.compile(r"R-?(\d{1,9})")


def search_references(transaction: Transaction, admin: User, query: str) -> ReferenceMatches:
    session = transaction.session
    reference = normalize_reference(query)
    entity_id = reference.lower()
    receipts = list_receipts(transaction, reference)
    booking_ids = [entity_id, *(receipt.booking_id for receipt in receipts)]
    payment_ids = [
        entity_id,
        *(receipt.payment_id for receipt in receipts),
        *session.exec(select(ReceivedTransfer.payment_id).filter_by(bank_reference=reference)),
    ]

    bookings = session.exec(select(Booking).where(col(Booking.id).in_(booking_ids))).all()
    payments = session.exec(
        select(Payment).where(or_(col(Payment.id).in_(payment_ids), Payment.reference == reference))
    ).all()
    return ReferenceMatches(
        bookings=build_booking_summaries(transaction, bookings),
        payments=build_admin_payments(transaction, payments),
        withdrawals=search_withdrawals(transaction, admin, reference),
    )


def list_receipts(transaction: Transaction, reference: str) -> list[Receipt]:
    """Return the receipt whose printed number is `reference`, if there is one."""
    match = RECEIPT_NUMBER_PATTERN.fullmatch(reference)
    if match is None:
        return []
    return list(transaction.session.exec(select(Receipt).filter_by(number=int(match[1]))))
