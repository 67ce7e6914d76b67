from datetime import datetime

from pydantic import Field

from app.audit.models import StaffActionKind
from app.bookings.schemas import BookingSummary, TimelineEntry
from app.media.schemas import MediaView
from app.payments.schemas import AdminPayment
from app.reports.models import ReportResolution
from app.reports.schemas import ReportSummary
from app.schemas import ApiModel
from app.teachers.models import TeacherStatus
from app.teachers.schemas import PortfolioItemView
from app.translation.schemas import TextTranslation
from app.users.schemas import UserAccount, UserSummary
from app.wallet.schemas import StaffWithdrawal, WalletSummary


class StaffQueueSizes(ApiModel):
    """Each count stops at 100, which the app shows as "99+". An empty queue has no time."""

    application_count: int
    withdrawal_count: int
    report_count: int
    payment_claim_count: int
    name_change_count: int
    oldest_application_at: datetime | None
    oldest_withdrawal_at: datetime | None
    oldest_report_at: datetime | None
    oldest_payment_claim_at: datetime | None
    oldest_name_change_at: datetime | None


class StaffActionItem(ApiModel):
    id: str
    kind: StaffActionKind
    actor: UserSummary
    affected_user: UserSummary
    target_id: str
    resolution: ReportResolution | None = Field(description="Set if the target is a report.")
    reason: str | None
    created_at: datetime


class StaffUser(UserAccount):
    created_at: datetime
    suspended_at: datetime | None
    deleted_at: datetime | None


class StaffUserDetail(StaffUser):
    teacher_status: TeacherStatus | None
    approved_name: str | None
    wallet: WalletSummary
    recent_actions: list[StaffActionItem] = Field(description="The first page of the user's log.")


class StaffReview(ApiModel):
    id: str
    booking_id: str
    stars: int
    text: str
    translation: TextTranslation
    created_at: datetime
    hidden_at: datetime | None


class BookingSettlement(ApiModel):
    refund_satang: int = Field(description="Credited to the learner's wallet.")
    earning_satang: int = Field(description="Earned by the teacher, after the fee.")
    fee_satang: int
    cash_collected_satang: int = Field(description="Kept by the teacher and debited from them.")


class StaffBookingDetail(ApiModel):
    summary: BookingSummary
    address: str
    wallet_applied_satang: int
    qr_paid_satang: int
    has_open_report: bool
    open_report_id: str | None = Field(description="The oldest one.")
    settlement: BookingSettlement | None = Field(description="Null until the booking is settled.")
    payments: list[AdminPayment] = Field(description="Of the whole request, newest first.")
    timeline: list[TimelineEntry]
    review: StaffReview | None


class ReferenceMatches(ApiModel):
    bookings: list[BookingSummary]
    payments: list[AdminPayment]
    withdrawals: list[StaffWithdrawal]


class StaffReport(ReportSummary):
    reporter: UserSummary | None = Field(description="Null if no user filed it.")
    reported_user: UserSummary
    lesson_start_at: datetime | None = Field(description="Set if the target is a booking.")


class ReportedMessage(ApiModel):
    attachment: MediaView | None
    created_at: datetime


class ReportedProfile(ApiModel):
    """What the profile of a reported user shows now."""

    bio: str | None
    work_samples: list[PortfolioItemView]


class ResolutionOption(ApiModel):
    resolution: ReportResolution
    settlement: BookingSettlement | None = Field(
        description="Replaces the booking's current settlement. Null if no money would move."
    )


class StaffReportDetail(StaffReport):
    description_translation: TextTranslation
    content_text: str | None = Field(description="The message, review, caption or bio as reported.")
    content_translation: TextTranslation
    content_media: MediaView | None = Field(
        description="The attachment, sample or avatar as reported."
    )
    profile: ReportedProfile | None
    booking: StaffBookingDetail | None
    message: ReportedMessage | None
    review: StaffReview | None
    resolution_options: list[ResolutionOption]
