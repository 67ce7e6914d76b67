"""The data export. Its fields are an allow-list, so a new column is never exported by accident."""

from datetime import datetime

from pydantic import Field

from app.addresses.schemas import SavedAddressItem
from app.applications.schemas import TeacherApplication
from app.availability.schemas import Availability
from app.bookings.enums import BookingStatus, PaymentMethod
from app.chat.models import CallKind
from app.languages import Language
from app.learner_profiles.schemas import LearnerProfileItem
from app.ledger.models import WalletTxnReason
from app.media.schemas import MediaView
from app.notifications.kinds import NotificationGroup
from app.payments.models import PaymentClaimState, PaymentState
from app.reports.models import ReportCategory, ReportState, ReportTargetKind
from app.schemas import ApiModel
from app.teachers.models import Subject
from app.teachers.schemas import PortfolioItemView
from app.users.schemas import UserAccount
from app.wallet.models import BankCode, WithdrawalState


class ExportedRecord(ApiModel):
    created_at: datetime


class ExportedAccount(UserAccount, ExportedRecord):
    terms_accepted_at: datetime | None


class ExportedBooking(ExportedRecord):
    id: str
    learner_id: str
    teacher_id: str
    status: BookingStatus
    subject: Subject
    start_at: datetime
    duration_min: int
    learner_count: int
    language: Language
    media_allowed: bool
    payment_method: PaymentMethod
    total_satang: int


class ExportedLearnerBooking(ExportedBooking):
    address: str
    address_label: str | None
    lat: float
    lng: float
    message: str | None


class ExportedBookingLearner(ApiModel):
    booking_id: str
    learner_profile_id: str


class ExportedClosingReason(ExportedRecord):
    id: str = Field(description="The booking that the user cancelled or declined.")
    closing_reason: str


class ExportedPayment(ExportedRecord):
    reference: str
    amount_satang: int
    state: PaymentState


class ExportedPaymentClaim(ExportedRecord):
    amount_satang: int
    state: PaymentClaimState
    slip_file_key: str | None
    reject_reason: str | None


class ExportedReceipt(ExportedRecord):
    number: int
    amount_satang: int


class ExportedWalletTxn(ExportedRecord):
    reason: WalletTxnReason
    amount_satang: int
    booking_id: str | None


class ExportedWithdrawal(ExportedRecord):
    bank_code: BankCode
    account_name: str
    account_number: str
    amount_satang: int
    state: WithdrawalState
    reject_reason: str | None


class ExportedReview(ExportedRecord):
    booking_id: str
    stars: int
    text: str


class ExportedMessage(ExportedRecord):
    conversation_id: str
    text: str
    file_key: str | None
    call_kind: CallKind | None
    call_duration_seconds: int | None


class ExportedLessonNote(ExportedRecord):
    booking_id: str
    covered_text: str
    practice_text: str
    file_keys: list[str]


class ExportedFavourite(ExportedRecord):
    teacher_id: str


class ExportedBlock(ExportedRecord):
    blocked_id: str


class ExportedReport(ExportedRecord):
    target_kind: ReportTargetKind
    target_id: str
    category: ReportCategory
    description: str
    state: ReportState


class ExportedNotification(ExportedRecord):
    title: str
    body: str


class AccountExport(ApiModel):
    exported_at: datetime
    account: ExportedAccount
    saved_addresses: list[SavedAddressItem]
    learner_profiles: list[LearnerProfileItem]
    teacher_profile: TeacherApplication | None
    portfolio: list[PortfolioItemView]
    availability: Availability
    bookings_as_learner: list[ExportedLearnerBooking]
    bookings_as_teacher: list[ExportedBooking]
    booking_learners: list[ExportedBookingLearner]
    closing_reasons: list[ExportedClosingReason]
    payments: list[ExportedPayment]
    payment_claims: list[ExportedPaymentClaim]
    receipts: list[ExportedReceipt]
    wallet_transactions: list[ExportedWalletTxn]
    withdrawals: list[ExportedWithdrawal]
    reviews_written: list[ExportedReview]
    messages_sent: list[ExportedMessage]
    lesson_notes_written: list[ExportedLessonNote]
    lesson_notes_received: list[ExportedLessonNote]
    favourites: list[ExportedFavourite]
    blocks: list[ExportedBlock]
    reports_filed: list[ExportedReport]
    notifications: list[ExportedNotification]
    disabled_notification_groups: list[NotificationGroup]
    has_public_page: bool
    files: list[MediaView] = Field(description="The URL of a private file expires within an hour.")
