from datetime import datetime
from enum import StrEnum

from sqlalchemy import Index
from sqlmodel import Field, Relationship

from app.bookings.models import BookingRequest
from app.database import (
    ID_LENGTH,
    TABLE_OPTIONS,
    Entity,
    OptionalTextColumn,
    SatangColumn,
    TimestampColumn,
    create_enum_type,
)
from app.media.models import FILE_KEY_LENGTH

REFERENCE_LENGTH = 12


class PaymentState(StrEnum):
    PENDING = "pending"
    SUCCEEDED = "succeeded"
    # Its bookings were cancelled, or earnings cleared its debt.
    FAILED = "failed"
    EXPIRED = "expired"
    # The money arrived when no booking awaited it, and went to the payer's wallet.
    REFUNDED = "refunded"


class Payment(Entity, table=True):
    __tablename__ = "payments"
    __table_args__ = (
        Index(None, "payer_id", "request_id"),
        Index(None, "payer_id", "created_at"),
        Index(None, "state", "expires_at"),
        Index(None, "created_at"),
        TABLE_OPTIONS,
    )

    payer_id: str = Field(foreign_key="users.id", max_length=ID_LENGTH)
    # None if it settles the payer's debt.
    request_id: str | None = Field(
        default=None, foreign_key="booking_requests.id", max_length=ID_LENGTH, index=True
    )
    reference: str = Field(max_length=REFERENCE_LENGTH, unique=True)
    # None if wallet credit left nothing to pay, or if staff recorded an ordinary transfer.
    qr_payload: str | None = None
    # What the QR asks for. While the payment is pending, it follows the amount due.
    amount_satang: SatangColumn
    # Money that arrived under `reference` and went to the payer's wallet instead.
    wallet_credit_satang: SatangColumn = 0
    state: PaymentState = Field(sa_type=create_enum_type(PaymentState))
    expires_at: TimestampColumn
    created_at: TimestampColumn

    request: BookingRequest | None = Relationship()

    def get_state(self, now: datetime) -> PaymentState:
        """Apply the deadline, which the periodic job may not have stored yet."""
        if self.state == PaymentState.PENDING and self.expires_at <= now:
            return PaymentState.EXPIRED
        return self.state


class PaymentClaimState(StrEnum):
    PENDING = "pending"
    CONFIRMED = "confirmed"
    NOT_FOUND = "not_found"
    WITHDRAWN = "withdrawn"


class PaymentClaim(Entity, table=True):
    """A payer's "I have paid", for staff to check. It confirms and holds nothing."""

    __tablename__ = "payment_claims"
    __table_args__ = (
        Index(None, "state", "created_at"),
        Index(None, "payer_id", "state"),
        TABLE_OPTIONS,
    )

    payment_id: str = Field(foreign_key="payments.id", max_length=ID_LENGTH, index=True)
    payer_id: str = Field(foreign_key="users.id", max_length=ID_LENGTH)
    # What the QR asked for at the time of the claim.
    amount_satang: SatangColumn
    slip_file_key: str | None = Field(default=None, max_length=FILE_KEY_LENGTH)
    state: PaymentClaimState = Field(sa_type=create_enum_type(PaymentClaimState))
    reject_reason: OptionalTextColumn = None
    rejected_by: str | None = Field(default=None, max_length=ID_LENGTH)
    created_at: TimestampColumn

    payment: Payment = Relationship(sa_relationship_kwargs={"lazy": "joined"})
