"""Issues a numbered receipt for each QR that received money, and for each lesson paid in cash."""

from sqlalchemy import Index
from sqlmodel import Field, SQLModel, select

from app.database import ID_LENGTH, TABLE_OPTIONS, SatangColumn, TimestampColumn, generate_id
from app.ledger.models import ReceivedTransfer
from app.transaction import Transaction


class Receipt(SQLModel, table=True):
    __tablename__ = "receipts"
    __table_args__ = (Index(None, "payer_id", "created_at", "id"), TABLE_OPTIONS)

    # Assigned by the database. A transaction that rolls back leaves a gap.
    number: int = Field(default=None, primary_key=True)
    id: str = Field(default_factory=generate_id, max_length=ID_LENGTH, unique=True)
    payer_id: str = Field(foreign_key="users.id", max_length=ID_LENGTH)
    # Exactly one is set: the QR payment, or the cash lesson.
    payment_id: str | None = Field(default=None, max_length=ID_LENGTH, unique=True)
    booking_id: str | None = Field(default=None, max_length=ID_LENGTH, unique=True)
    amount_satang: SatangColumn = 0
    created_at: TimestampColumn


def find_payment_receipt(transaction: Transaction, payment_id: str) -> Receipt | None:
    return transaction.session.exec(select(Receipt).filter_by(payment_id=payment_id)).first()


def add_transfer_to_receipt(
    transaction: Transaction, payer_id: str, transfer: ReceivedTransfer
) -> None:
    receipt = find_payment_receipt(transaction, transfer.payment_id) or Receipt(
        payer_id=payer_id, payment_id=transfer.payment_id, created_at=transaction.now
    )
    receipt.amount_satang += transfer.amount_satang
    transaction.session.add(receipt)


def issue_cash_receipt(
    transaction: Transaction, payer_id: str, booking_id: str, amount_satang: int
) -> None:
    """A lesson that staff cancel and complete again keeps its first receipt."""
    if transaction.session.exec(select(Receipt.id).filter_by(booking_id=booking_id)).first():
        return
    transaction.session.add(
        Receipt(
            payer_id=payer_id,
            booking_id=booking_id,
            amount_satang=amount_satang,
            created_at=transaction.now,
        )
    )
