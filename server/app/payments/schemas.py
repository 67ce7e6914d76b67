from datetime import datetime
from enum import StrEnum
from typing import Annotated

from pydantic import Field

from app.bookings.schemas import BookingSummary
from app.integrations.protocols import BankTransfer
from app.ledger.models import BANK_REFERENCE_MAX_LENGTH
from app.media.schemas import FileKey, MediaView
from app.pagination import CursorQuery
from app.payments.models import PaymentClaimState, PaymentState
from app.schemas import ApiModel, EntityId
from app.translation.schemas import TextTranslation
from app.users.schemas import UserSummary

# ฿10,000,000 is above the total of the most expensive series.
MAX_TRANSFER_SATANG = 1_000_000_000

# Printable ASCII, as on a bank statement.
Reference = Annotated[
    str, Field(min_length=1, max_length=BANK_REFERENCE_MAX_LENGTH, pattern=r"^[ -~]+$")
]


class PaymentPurpose(StrEnum):
    LESSONS = "lessons"
    DEBT_SETTLEMENT = "debt_settlement"


class PaymentSummary(ApiModel):
    id: str
    state: PaymentState
    purpose: PaymentPurpose
    reference: str
    amount_satang: int
    wallet_credit_satang: int = Field(description="Money received that went to the wallet instead.")
    expires_at: datetime


class PaymentClaimView(ApiModel):
    id: str
    state: PaymentClaimState
    amount_satang: int
    slip: MediaView | None
    reject_reason: str | None
    created_at: datetime


class OwnPaymentClaim(PaymentClaimView):
    reason_translation: TextTranslation


class PaymentDetail(PaymentSummary):
    qr_payload: str | None = Field(description="Null if wallet credit left nothing to pay.")
    remaining_seconds: int = Field(description="For a countdown that ignores the phone's clock.")
    received_satang: int = Field(description="The sum of the transfers under this reference.")
    is_confirmation_automatic: bool = Field(description="False if staff confirm each transfer.")
    can_regenerate: bool
    bookings: list[BookingSummary] = Field(
        description="Without the lessons that left the request, unless all of them did."
    )
    taken_start_times: list[datetime] = Field(description="The dates that the request lost.")
    claim: OwnPaymentClaim | None = Field(description='The latest "I have paid".')
    receipt_id: str | None


class PaymentClaimInput(ApiModel):
    slip_file_key: FileKey | None = None


class BookingPaymentInput(ApiModel):
    apply_wallet_credit: bool | None = Field(
        default=None, description="Omit it to keep the learner's last choice."
    )


class ReceivedTransferView(ApiModel):
    bank_reference: str
    amount_satang: int
    created_at: datetime


class LessonLink(ApiModel):
    booking_id: str
    start_at: datetime


class AdminPayment(PaymentSummary):
    payer: UserSummary
    lessons: list[LessonLink] = Field(description="Of its request. Empty for a fee payment.")
    transfers: list[ReceivedTransferView]
    created_at: datetime


class TransferEffect(StrEnum):
    """What a transfer of the full amount would do now."""

    CONFIRMS_LESSONS = "confirms_lessons"
    REDUCES_DEBT = "reduces_debt"
    CREDITS_WALLET = "credits_wallet"


class QueuedPaymentClaim(ApiModel):
    id: str
    payer: UserSummary
    amount_satang: int
    reference: str
    created_at: datetime


class StaffPaymentClaim(PaymentClaimView):
    payment: AdminPayment
    other_references: list[str] = Field(description="Of the other QRs of the same request.")
    booking: BookingSummary | None
    transfer_effect: TransferEffect


class AdminPaymentQuery(ApiModel):
    reference: str = Field(
        default="",
        max_length=BANK_REFERENCE_MAX_LENGTH,
        description="The reference of a QR or of a bank transfer. Omit it for every payment.",
    )
    payer_id: EntityId | None = None
    cursor: CursorQuery = None


class BankTransferInput(ApiModel):
    bank_reference: Reference
    amount_satang: int = Field(gt=0, le=MAX_TRANSFER_SATANG)

    @property
    def transfer(self) -> BankTransfer:
        return BankTransfer(self.bank_reference, self.amount_satang)


class PaymentWebhookInput(BankTransferInput):
    reference: Reference
