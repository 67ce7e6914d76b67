"""Filing of reports."""

from sqlmodel import col, select, update

from app.bookings.models import Booking
from app.bookings.money.escrow import hold_earning
from app.bookings.rules import REPORT_PERIOD, is_report_period_over, is_reportable
from app.errors import InvalidInputError
from app.media.service import copy_file_privately
from app.reports.errors import (
    AlreadyReportedError,
    BookingNotReportableError,
    ReportPeriodOverError,
    TooManyOpenReportsError,
)
from app.reports.models import Report, ReportCategory, ReportState, ReportTargetKind
from app.reports.schemas import ReportInput
from app.reports.targets import lock_report_target
from app.reviews.models import Review
from app.teachers.models import PortfolioItem
from app.transaction import Transaction
from app.users.models import User
from app.users.service import get_user

MAX_OPEN_REPORT_COUNT = 20


def create_report(transaction: Transaction, reporter: User, report_input: ReportInput) -> Report:
    target_id = report_input.target_id
    target = lock_report_target(transaction, reporter, report_input.target_kind, target_id)
    if target.reported_user_id == reporter.id:
        raise InvalidInputError(f"{target_id=} is the caller or the caller's own content")
    ensure_report_allowed(transaction, reporter, target_id)
    if target.booking is not None:
        hold_reported_booking(transaction, target.booking)

    report = Report(
        **dict(report_input),
        reporter_id=reporter.id,
        reported_user_id=target.reported_user_id,
        created_at=transaction.now,
    )
    return insert_with_evidence(transaction, report, target.content_text, target.file_key)


def copy_report_to_sample(
    transaction: Transaction, user_report: Report, sample: PortfolioItem
) -> Report:
    """File `user_report` again on `sample`, because its own evidence is the bio and avatar."""
    report = Report(
        reporter_id=user_report.reporter_id,
        reported_user_id=sample.teacher_id,
        target_kind=ReportTargetKind.WORK_SAMPLE,
        target_id=sample.id,
        category=user_report.category,
        description=user_report.description,
        created_at=user_report.created_at,
    )
    return insert_with_evidence(transaction, report, sample.caption, sample.file_key)


def create_staff_review_report(transaction: Transaction, review: Review) -> Report:
    """File a report without a reporter, to hold the evidence and the reason for the author."""
    report = Report(
        reporter_id=None,
        reported_user_id=review.learner_id,
        target_kind=ReportTargetKind.REVIEW,
        target_id=review.id,
        category=ReportCategory.INAPPROPRIATE_CONTENT,
        created_at=transaction.now,
    )
    return insert_with_evidence(transaction, report, review.text, file_key=None)


def insert_with_evidence(
    transaction: Transaction, report: Report, text: str | None, file_key: str | None
) -> Report:
    report.reported_name = get_user(transaction, report.reported_user_id).name
    report.content_text = text
    report.content_file_key = file_key and copy_file_privately(transaction, file_key)
    transaction.session.add(report)
    return report


def ensure_report_allowed(transaction: Transaction, reporter: User, target_id: str) -> None:
    open_target_ids = transaction.session.exec(
        select(Report.target_id).where(
            Report.reporter_id == reporter.id, Report.state == ReportState.OPEN
        )
    ).all()
    if target_id in open_target_ids:
        raise AlreadyReportedError(f"the caller already has an open report on {target_id=}")
    if len(open_target_ids) >= MAX_OPEN_REPORT_COUNT:
        raise TooManyOpenReportsError(f"the caller has reached {MAX_OPEN_REPORT_COUNT=}")


def hold_reported_booking(transaction: Transaction, booking: Booking) -> None:
    if is_report_period_over(booking, transaction.now):
        raise ReportPeriodOverError(
            f"booking_id={booking.id} ended more than {REPORT_PERIOD.days} days ago"
        )
    if not is_reportable(booking, transaction.now):
        raise BookingNotReportableError(
            f"booking_id={booking.id} with status={booking.status} is not reportable"
        )
    hold_earning(transaction, booking)


def list_open_reports_on(transaction: Transaction, target_id: str) -> list[Report]:
    statement = select(Report).where(
        Report.target_id == target_id, Report.state == ReportState.OPEN
    )
    return list(transaction.session.exec(statement))


def erase_report_data(transaction: Transaction, user_id: str) -> None:
    """Blank the descriptions that the user wrote. Evidence against them has its own expiry."""
    transaction.session.exec(
        update(Report).where(col(Report.reporter_id) == user_id).values(description="")
    )
