import datetime
from enum import StrEnum

from sqlalchemy import Index
from sqlmodel import Field, SQLModel

from app.database import (
    ID_LENGTH,
    TABLE_OPTIONS,
    Entity,
    OptionalTimestampColumn,
    SatangColumn,
    TimestampColumn,
    create_enum_type,
)

EVENT_KEY_MAX_LENGTH = 120
BANK_REFERENCE_MAX_LENGTH = 64


class WalletTxnType(StrEnum):
    REFUND = "refund"
    SPEND = "spend"
    WITHDRAWAL = "withdrawal"
    EARNING = "earning"
    PAYOUT = "payout"
    DEBT_SETTLEMENT = "debt_settlement"


class WalletTxnReason(StrEnum):
    """What a row was for. Each reason belongs to one `WalletTxnType`."""

    LESSON_PAYMENT = "lesson_payment"
    LESSON_REFUND = "lesson_refund"
    LATE_PAYMENT = "late_payment"
    PARTIAL_PAYMENT = "partial_payment"
    SURPLUS_PAYMENT = "surplus_payment"
    REFUND_REVERSAL = "refund_reversal"
    LESSON_EARNING = "lesson_earning"
    CANCELLATION_EARNING = "cancellation_earning"
    EARNING_REVERSAL = "earning_reversal"
    CASH_COLLECTED = "cash_collected"
    CASH_REVERSAL = "cash_reversal"
    WITHDRAWAL = "withdrawal"
    WITHDRAWAL_RETURN = "withdrawal_return"
    DEBT_SETTLEMENT = "debt_settlement"


class LedgerEntry(Entity):
    """A signed amount that is never updated or deleted. A correction is a new row."""

    # Names the event that caused the row, so that the database refuses a second posting.
    event_key: str = Field(max_length=EVENT_KEY_MAX_LENGTH, unique=True)
    amount_satang: SatangColumn
    booking_id: str | None = Field(default=None, max_length=ID_LENGTH)
    created_at: TimestampColumn


class WalletTxn(LedgerEntry, table=True):
    __tablename__ = "wallet_txns"
    __table_args__ = (Index(None, "user_id", "created_at"), TABLE_OPTIONS)

    user_id: str = Field(foreign_key="users.id", max_length=ID_LENGTH)
    type: WalletTxnType = Field(sa_type=create_enum_type(WalletTxnType))
    reason: WalletTxnReason = Field(sa_type=create_enum_type(WalletTxnReason))
    withdrawal_id: str | None = Field(default=None, max_length=ID_LENGTH)

    # The sale behind an earning. They are negative on its reversal, and zero on any other row.
    lesson_count: int = 0
    fee_satang: SatangColumn = 0
    cash_satang: SatangColumn = 0


class EscrowEntry(LedgerEntry, table=True):
    """Money prepaid for a booking. The rows of a settled booking sum to zero."""

    __tablename__ = "escrow_entries"
    __table_args__ = (TABLE_OPTIONS,)


class FeeEntry(LedgerEntry, table=True):
    __tablename__ = "fee_entries"
    __table_args__ = (TABLE_OPTIONS,)


class ReceivedTransfer(Entity, table=True):
    """Money that reached the operator's bank account through a QR."""

    __tablename__ = "received_transfers"
    __table_args__ = (TABLE_OPTIONS,)

    bank_reference: str = Field(max_length=BANK_REFERENCE_MAX_LENGTH, unique=True)
    payment_id: str = Field(max_length=ID_LENGTH, index=True)
    amount_satang: SatangColumn
    created_at: TimestampColumn


class Wallet(SQLModel, table=True):
    """Running sums of a user's `WalletTxn` rows. The first posting creates it."""

    __tablename__ = "wallets"
    __table_args__ = (TABLE_OPTIONS,)

    user_id: str = Field(foreign_key="users.id", max_length=ID_LENGTH, primary_key=True)
    balance_satang: SatangColumn = 0
    total_earned_satang: SatangColumn = 0


class DailyEarning(SQLModel, table=True):
    """The earnings credited on one Bangkok date, less those of them that were reversed."""

    __tablename__ = "daily_earnings"
    __table_args__ = (TABLE_OPTIONS,)

    teacher_id: str = Field(foreign_key="users.id", max_length=ID_LENGTH, primary_key=True)
    date: datetime.date = Field(primary_key=True)
    amount_satang: SatangColumn


class EarningHold(SQLModel, table=True):
    """The part of a balance that one booking added, and when it becomes spendable."""

    __tablename__ = "earning_holds"
    __table_args__ = (Index(None, "teacher_id", "available_at"), TABLE_OPTIONS)

    booking_id: str = Field(max_length=ID_LENGTH, primary_key=True)
    teacher_id: str = Field(foreign_key="users.id", max_length=ID_LENGTH)
    amount_satang: SatangColumn
    # None while a report on the booking is open.
    available_at: OptionalTimestampColumn
