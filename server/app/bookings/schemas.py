"""The response bodies of the booking routes."""

from datetime import datetime

from pydantic import Field

from app.bookings.enums import ActorRole, BookingStatus, Party, PaymentMethod, RescheduleState
from app.bookings.lifecycle.actions import BookingAction
from app.bookings.rules import CancellationRule, FreeCancellationChange
from app.bookings.scheduling.slot_obstacles import SlotObstacle
from app.languages import Language
from app.learner_profiles.schemas import LearnerProfileItem
from app.schemas import ApiModel
from app.teachers.models import Subject
from app.translation.schemas import TextTranslation
from app.users.schemas import UserSummary


class BookingSummary(ApiModel):
    """What both parties and staff may see of a booking."""

    id: str
    status: BookingStatus
    learner: UserSummary
    teacher: UserSummary
    subject: Subject
    start_at: datetime
    end_at: datetime
    duration_min: int
    payment_method: PaymentMethod
    total_satang: int


class QuotedLesson(ApiModel):
    start_at: datetime
    is_free: bool
    is_included: bool = Field(description="Free, and not in skippedStartTimes.")
    obstacle: SlotObstacle | None = Field(description="Why it is not free.")


class BookingQuote(ApiModel):
    price_per_hour_satang: int
    lesson_total_satang: int
    lesson_count: int
    total_satang: int
    wallet_spendable_satang: int
    wallet_applied_satang: int
    due_satang: int
    payment_methods: list[PaymentMethod]
    lessons: list[QuotedLesson] = Field(description="The dates of a series; otherwise empty.")
    start_obstacle: SlotObstacle | None = Field(description="Why startAt would be refused.")
    overlaps: list[BookingSummary] = Field(description="The caller's lessons at the same times.")
    duplicate_booking_id: str | None = Field(description="An identical, unanswered request.")


class Continuation(ApiModel):
    start_at: datetime
    week_count: int
    unavailable_lessons: list[QuotedLesson] = Field(
        description="The weeks before startAt that are not free."
    )


class RescheduleView(ApiModel):
    id: str
    booking_id: str
    state: RescheduleState
    new_start_at: datetime


class LessonMove(ApiModel):
    booking_id: str
    start_at: datetime
    new_start_at: datetime
    obstacle: SlotObstacle | None = Field(description="Why the lesson stays at startAt.")


class ReschedulePreview(ApiModel):
    free_cancellation_change: FreeCancellationChange | None
    moves: list[LessonMove] = Field(description="The booking itself, then the following lessons.")
    overlaps: list[BookingSummary] = Field(
        description="The caller's other lessons at the new times. Learner only."
    )


class PendingReschedule(ApiModel):
    id: str
    proposed_by: Party
    new_start_at: datetime
    include_following: bool
    lesson_count: int = Field(description="How many lessons it was proposed for.")
    free_cancellation_change: FreeCancellationChange | None


class BookingListItem(BookingSummary):
    """A booking as one of its parties sees it."""

    viewer_role: Party
    allowed_actions: list[BookingAction]
    learner_count: int
    learner_profiles: list[LearnerProfileItem] = Field(description="Empty if nobody was named.")
    media_allowed: bool
    distance_km: int
    series_position: int
    series_length: int = Field(description="1 for a single lesson.")
    due_satang: int = Field(description="Still to pay by QR, or the cash to collect.")
    cancellation_refund_satang: int = Field(
        description="What the learner gets back if the caller cancels now."
    )
    earning_satang: int | None = Field(description="Expected or credited. Teacher only.")
    expires_at: datetime | None = Field(
        description="The deadline to reply (requested), pay (accepted) or regenerate (expired)."
    )
    is_payment_overdue: bool = Field(description="Expired, but payable until expiresAt.")
    next_status: BookingStatus | None = Field(description="The targetStatus of the next advance.")
    next_status_unlocks_at: datetime | None = Field(description="Null once it has unlocked.")
    cancelled_by: Party | None
    pending_reschedule: PendingReschedule | None


class TimelineEntry(ApiModel):
    status: BookingStatus
    actor_role: ActorRole
    created_at: datetime


class SeriesLesson(ApiModel):
    id: str
    status: BookingStatus
    start_at: datetime


class BookingSeries(ApiModel):
    lessons: list[SeriesLesson]
    remaining_count: int = Field(description="The lessons that are yet to start.")
    due_satang: int = Field(description="The sum over the lessons that are not final.")
    cancellation_refund_satang: int = Field(description="The sum over the remaining lessons.")
    unconfirmed_count: int = Field(description="The lessons that await an answer or payment.")
    unconfirmed_total_satang: int
    unconfirmed_earning_satang: int | None = Field(description="Teacher only.")


class PaymentDue(ApiModel):
    """What the learner has yet to pay by QR for a whole request."""

    booking_id: str = Field(description="The first lesson that the payment covers.")
    lesson_count: int = Field(description="0 if every time was taken after the QR expired.")
    taken_start_times: list[datetime] = Field(description="The dates that paying leaves out.")
    is_time_held: bool = Field(description="False once the QR has expired.")
    expires_at: datetime
    total_satang: int
    wallet_applied_satang: int
    transferred_satang: int = Field(description="The parts that have arrived from the bank.")
    wallet_available_satang: int
    apply_wallet_credit: bool = Field(description="The learner's last choice.")
    due_with_wallet_satang: int
    due_without_wallet_satang: int
    claimed_payment_id: str | None = Field(description="The payment that staff are checking.")


class BookingDetail(BookingListItem):
    learner_id: str
    teacher_id: str
    teacher_rating_avg: float
    teacher_rating_count: int
    subject_id: str
    language: Language
    address: str | None = Field(description="The teacher sees it only while it is confirmed.")
    address_translation: TextTranslation
    address_label: str | None = Field(description="Learner only.")
    lat: float | None
    lng: float | None
    price_per_hour_satang: int
    wallet_applied_satang: int
    refunded_satang: int
    transfer_credit_satang: int = Field(
        description="Money transferred for the request that went to the wallet. Learner only."
    )
    payment_due: PaymentDue | None = Field(description="Learner only.")
    is_slot_lost: bool = Field(description="Its time was taken before it was confirmed.")
    cancellation_rule: CancellationRule | None
    free_cancellation_until: datetime | None = Field(description="Null once it has passed.")
    message: str = Field(description="What the learner wrote with the request.")
    message_translation: TextTranslation
    closing_reason: str = Field(description="What the party that cancelled or declined wrote.")
    closing_reason_translation: TextTranslation
    timeline: list[TimelineEntry]
    remaining_statuses: list[BookingStatus]
    series: BookingSeries | None
    has_open_report: bool
    updated_at: datetime


class NextLesson(ApiModel):
    booking: BookingListItem | None


class UnpaidRequest(ApiModel):
    booking: BookingListItem
    payment_due: PaymentDue


class ActionItems(ApiModel):
    unpaid_requests: list[UnpaidRequest] = Field(description="Nearest deadline first.")
    proposals: list[BookingListItem] = Field(description="Lessons with a proposal to answer.")
