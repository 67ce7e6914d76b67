from datetime import datetime
from enum import StrEnum

from sqlalchemy import Index
from sqlmodel import Field

from app.database import (
    ID_LENGTH,
    TABLE_OPTIONS,
    Entity,
    SatangColumn,
    TimestampColumn,
    create_enum_type,
)

REFERENCE_LENGTH = 12


class PaymentState(StrEnum):
    PENDING = "pending"
    SUCCEEDED = "succeeded"
    # Its bookings were cancelled, or a payment of another amount replaced it.
    FAILED = "failed"
    EXPIRED = "expired"
    # The money arrived when no booking awaited it, and went to the payer's wallet.
    REFUNDED = "refunded"


class Payment(Entity, table=True):
    __tablename__ = "payments"
    __table_args__ = (
        Index(None, "payer_id", "request_id"),
        Index(None, "state", "expires_at"),
        Index(None, "created_at"),
        TABLE_OPTIONS,
    )

    payer_id: str = Field(foreign_key="users.id", max_length=ID_LENGTH)
    # The `request_id` of the bookings that it pays for, or None if it settles the payer's debt.
    request_id: str | None = Field(default=None, max_length=ID_LENGTH)
    reference: str = Field(max_length=REFERENCE_LENGTH, unique=True)
    # None if wallet credit left nothing to pay.
    qr_payload: str | None = None
    amount_satang: SatangColumn
    # Money that arrived under `reference` and went to the payer's wallet instead.
    wallet_credit_satang: SatangColumn = 0
    state: PaymentState = Field(sa_type=create_enum_type(PaymentState))
    expires_at: TimestampColumn
    created_at: TimestampColumn

    def get_state(self, now: datetime) -> PaymentState:
        """Apply the deadline, which the periodic job may not have stored yet."""
        if self.state == PaymentState.PENDING and self.expires_at <= now:
            return PaymentState.EXPIRED
        return self.state
