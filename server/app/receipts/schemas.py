from datetime import datetime
from enum import StrEnum

from pydantic import Field

from app.bookings.enums import BookingStatus
from app.payments.models import PaymentClaimState
from app.payments.schemas import PaymentPurpose
from app.schemas import ApiModel
from app.teachers.models import Subject
from app.users.schemas import UserSummary


class ReceiptMethod(StrEnum):
    QR = "qr"
    CASH = "cash"
    # A repayment that staff recorded, without a QR.
    TRANSFER = "transfer"


class ReceiptLesson(ApiModel):
    id: str
    status: BookingStatus
    start_at: datetime
    duration_min: int
    amount_satang: int
    refund_satang: int


class ReceiptView(ApiModel):
    """If it lists lessons: their amounts - creditSatang + walletCreditSatang = amountSatang."""

    id: str
    number: str
    purpose: PaymentPurpose
    payment_method: ReceiptMethod
    reference: str | None = Field(description="Null for cash.")
    payer: UserSummary
    teacher: UserSummary | None
    subject: Subject | None
    lessons: list[ReceiptLesson] = Field(description="Empty unless it completed their payment.")
    amount_satang: int = Field(description="What was transferred, or handed over in cash.")
    credit_satang: int = Field(description="Paid for the lessons from the wallet or by another QR.")
    wallet_credit_satang: int = Field(description="The part that went to the wallet instead.")
    created_at: datetime


class UnconfirmedPayment(ApiModel):
    id: str
    claim_state: PaymentClaimState | None


class BookingPayments(ApiModel):
    receipts: list[ReceiptView]
    unconfirmed_payment: UnconfirmedPayment | None = Field(
        description="A QR that the learner has claimed to have paid, or may want to."
    )
