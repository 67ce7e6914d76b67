"""The outcome of a report, for its reporter, a booking's parties and removed content's owner."""

from datetime import datetime

from pydantic import Field

from app.bookings.models import Booking
from app.bookings.money.pricing import Settlement, calculate_settlement
from app.bookings.queries import get_own_booking
from app.database import get_entity
from app.errors import NotFoundError
from app.media.schemas import MediaView
from app.media.service import find_media_view
from app.reports.models import Report, ReportResolution, ReportTargetKind
from app.reports.resolution import BOOKING_RESOLUTIONS
from app.reports.schemas import ReportSummary
from app.schemas import ApiModel
from app.teachers.models import Subject
from app.transaction import Transaction
from app.translation.schemas import TextTranslation
from app.translation.staff_reasons import load_reason_translation
from app.users.models import User
from app.users.schemas import UserSummary
from app.users.service import get_user


class DecidedLesson(ApiModel):
    booking_id: str
    subject: Subject
    start_at: datetime
    refund_satang: int = Field(description="What the decision gives back to the learner.")
    earning_satang: int = Field(description="What it gives the caller as the teacher.")


class RemovedContent(ApiModel):
    reason: str
    reason_translation: TextTranslation
    text: str | None = Field(description="Null for a part of a profile, or once the copy is gone.")
    media: MediaView | None


class ReportDecision(ApiModel):
    resolution: ReportResolution
    resolved_at: datetime
    other_user: UserSummary = Field(description="The booking's other party, or the reported user.")
    lesson: DecidedLesson | None
    own_report: ReportSummary | None = Field(description="Null if the caller did not file it.")
    removed_content: RemovedContent | None = Field(description="Null unless the caller owned it.")


def get_report_decision(transaction: Transaction, user: User, report_id: str) -> ReportDecision:
    report = get_entity(transaction.session, Report, report_id)
    is_reporter = report.reporter_id == user.id
    is_on_booking = report.target_kind == ReportTargetKind.BOOKING
    removed_content = find_removed_content(transaction, user, report)
    is_concerned = is_reporter or is_on_booking or removed_content is not None
    if not (report.resolution and report.resolved_at and is_concerned):
        raise NotFoundError(f"{report_id=} has no decision that concerns the caller")

    booking = get_own_booking(transaction, user, report.target_id) if is_on_booking else None
    other_user_id = booking.get_other_user_id(user.id) if booking else report.reported_user_id
    return ReportDecision(
        resolution=report.resolution,
        resolved_at=report.resolved_at,
        other_user=UserSummary.model_validate(get_user(transaction, other_user_id)),
        lesson=build_decided_lesson(booking, user, report.resolution) if booking else None,
        own_report=ReportSummary.model_validate(report) if is_reporter else None,
        removed_content=removed_content,
    )


def find_removed_content(
    transaction: Transaction, user: User, report: Report
) -> RemovedContent | None:
    reason = report.removal_reason
    if reason is None or user.id != report.reported_user_id:
        return None
    is_on_user = report.target_kind == ReportTargetKind.USER
    return RemovedContent(
        reason=reason,
        reason_translation=load_reason_translation(transaction, user, reason),
        text=None if is_on_user else report.content_text,
        media=None if is_on_user else find_media_view(transaction, report.content_file_key),
    )


def build_decided_lesson(
    booking: Booking, user: User, resolution: ReportResolution
) -> DecidedLesson:
    outcome = BOOKING_RESOLUTIONS.get(resolution)
    settlement = calculate_settlement(booking, outcome) if outcome else Settlement()
    return DecidedLesson(
        booking_id=booking.id,
        subject=booking.request.subject,
        start_at=booking.start_at,
        refund_satang=settlement.refund_satang,
        earning_satang=settlement.earning_satang if user.id == booking.teacher_id else 0,
    )
