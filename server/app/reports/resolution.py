"""Closes reports, and settles those on bookings. `app.admin.moderation` decides the others."""

from datetime import timedelta

from app.audit.service import ensure_not_self_decision
from app.bookings.enums import OPEN_STATUSES
from app.bookings.lifecycle.locking import lock_request
from app.bookings.lifecycle.staff import resolve_booking
from app.bookings.models import Booking
from app.bookings.money.escrow import release_earning
from app.bookings.money.pricing import Resolution
from app.notifications.kinds import NotificationKind
from app.notifications.service import notify_user
from app.reports.errors import ReportAlreadyResolvedError, ResolutionNotAllowedError
from app.reports.models import (
    Report,
    ReportCategory,
    ReportResolution,
    ReportState,
    ReportTargetKind,
)
from app.reports.removal import list_removals
from app.reports.service import list_open_reports_on
from app.reviews.models import Review
from app.transaction import Transaction
from app.users.models import User
from app.users.service import get_user

EVIDENCE_RETENTION_PERIOD = timedelta(days=90)
BOOKING_RESOLUTIONS = {
    ReportResolution.TEACHER_CANCELLATION: Resolution.TEACHER_CANCELLATION,
    ReportResolution.LATE_LEARNER_CANCELLATION: Resolution.LATE_LEARNER_CANCELLATION,
    ReportResolution.COMPLETION: Resolution.COMPLETION,
}


def list_allowed_resolutions(transaction: Transaction, report: Report) -> list[ReportResolution]:
    if report.state != ReportState.OPEN:
        return []
    if report.target_kind == ReportTargetKind.BOOKING:
        booking = transaction.session.get_one(Booking, report.target_id)
        if report.category == ReportCategory.UNFINISHED and booking.status in OPEN_STATUSES:
            # A dismissal would leave the learner's money in escrow indefinitely.
            return [*BOOKING_RESOLUTIONS]
        return [*BOOKING_RESOLUTIONS, ReportResolution.DISMISS]
    resolutions = list_removals(transaction, report)
    if get_user(transaction, report.reported_user_id).is_active:
        resolutions.append(ReportResolution.SUSPEND_USER)
    return [*resolutions, ReportResolution.DISMISS]


def find_reported_review(transaction: Transaction, report: Report) -> Review | None:
    if report.target_kind != ReportTargetKind.REVIEW:
        return None
    return transaction.session.get_one(Review, report.target_id)


def ensure_resolvable(
    transaction: Transaction, report: Report, resolution: ReportResolution
) -> None:
    """Check the current state of a report whose reported user the caller has locked."""
    transaction.session.refresh(report)
    if report.state != ReportState.OPEN:
        raise ReportAlreadyResolvedError(f"report_id={report.id} has state={report.state}")
    if resolution not in list_allowed_resolutions(transaction, report):
        raise ResolutionNotAllowedError(
            f"resolution={resolution} is not allowed for report_id={report.id}"
        )


def resolve_booking_report(
    transaction: Transaction, admin: User, report: Report, resolution: ReportResolution
) -> None:
    booking = transaction.session.get_one(Booking, report.target_id)
    party_ids = [booking.learner_id, booking.teacher_id]
    ensure_not_party(admin, party_ids)
    lock_request(transaction, booking.request)
    ensure_resolvable(transaction, report, resolution)

    if resolution == ReportResolution.DISMISS:
        close_reports(transaction, [report], resolution)
    else:
        resolve_booking(transaction, admin, booking, BOOKING_RESOLUTIONS[resolution])
        close_reports(transaction, list_open_reports_on(transaction, booking.id), resolution)

    if not list_open_reports_on(transaction, booking.id):
        release_earning(transaction, booking)
    for party_id in party_ids:
        notify_user(
            transaction, party_id, NotificationKind.BOOKING_REPORT_RESOLVED, target_id=report.id
        )


def ensure_not_party(admin: User, party_ids: list[str]) -> None:
    for party_id in party_ids:
        ensure_not_self_decision(admin, party_id)


def close_reports(
    transaction: Transaction, reports: list[Report], resolution: ReportResolution
) -> None:
    for report in reports:
        report.state = ReportState.RESOLVED
        report.resolution = resolution
        report.resolved_at = transaction.now
        report.evidence_expires_at = transaction.now + EVIDENCE_RETENTION_PERIOD


def notify_reporters(transaction: Transaction, reports: list[Report]) -> None:
    for report in reports:
        if report.reporter_id is not None:
            kind = NotificationKind.REPORT_RESOLVED
            notify_user(transaction, report.reporter_id, kind, target_id=report.id)


def list_reporter_ids(reports: list[Report]) -> list[str]:
    return [report.reporter_id for report in reports if report.reporter_id is not None]
