"""The report queue, and the evidence and options that staff see before deciding."""

from sqlmodel import col, select

from app.admin.bookings import build_booking_detail, build_staff_review
from app.admin.schemas import (
    BookingSettlement,
    ReportedMessage,
    ReportedProfile,
    ResolutionOption,
    StaffReport,
    StaffReportDetail,
)
from app.bookings.models import Booking
from app.bookings.money.pricing import calculate_settlement
from app.chat.models import Message
from app.database import get_entity
from app.media.service import find_media_view
from app.pagination import Page, PageOrder, fetch_page
from app.reports.models import Report, ReportResolution, ReportState, ReportTargetKind
from app.reports.resolution import (
    BOOKING_RESOLUTIONS,
    find_reported_review,
    list_allowed_resolutions,
    list_reporter_ids,
)
from app.reports.schemas import ReportSummary
from app.reports.targets import find_published_bio
from app.teachers.portfolio import load_portfolio
from app.transaction import Transaction
from app.translation.service import AuthoredText, load_translations
from app.users.models import User
from app.users.service import load_user_summaries

OLDEST_FIRST = PageOrder(col(Report.created_at), col(Report.id), descending=False)


def list_open_reports(transaction: Transaction, cursor: str | None) -> Page[StaffReport]:
    statement = select(Report).where(Report.state == ReportState.OPEN)
    reports, next_cursor = fetch_page(transaction.session, statement, OLDEST_FIRST, cursor)
    return Page(items=build_staff_reports(transaction, reports), next_cursor=next_cursor)


def build_staff_reports(transaction: Transaction, reports: list[Report]) -> list[StaffReport]:
    reported_user_ids = [report.reported_user_id for report in reports]
    users = load_user_summaries(transaction, [*list_reporter_ids(reports), *reported_user_ids])
    target_ids = [report.target_id for report in reports]
    lessons = select(Booking.id, Booking.start_at).where(col(Booking.id).in_(target_ids))
    lesson_start_times = dict(transaction.session.exec(lessons).all())
    return [
        StaffReport(
            **dict(ReportSummary.model_validate(report)),
            reporter=users[report.reporter_id] if report.reporter_id else None,
            reported_user=users[report.reported_user_id].replace_name(report.reported_name),
            lesson_start_at=lesson_start_times.get(report.target_id),
        )
        for report in reports
    ]


def get_report_detail(transaction: Transaction, admin: User, report_id: str) -> StaffReportDetail:
    report = get_entity(transaction.session, Report, report_id)
    booking = find_reported_booking(transaction, report)
    review = find_reported_review(transaction, report)
    description = AuthoredText(report.description, report.reporter_id or "")
    content = AuthoredText(report.content_text or "", report.reported_user_id)
    translations = load_translations(transaction, admin, [description, content])
    return StaffReportDetail(
        **dict(build_staff_reports(transaction, [report])[0]),
        description_translation=translations[description],
        content_text=report.content_text,
        content_translation=translations[content],
        content_media=find_media_view(transaction, report.content_file_key),
        profile=find_reported_profile(transaction, report),
        booking=build_booking_detail(transaction, admin, booking) if booking else None,
        message=find_reported_message(transaction, report),
        review=build_staff_review(transaction, admin, review) if review else None,
        resolution_options=[
            build_resolution_option(resolution, booking)
            for resolution in list_allowed_resolutions(transaction, report)
        ],
    )


def find_reported_booking(transaction: Transaction, report: Report) -> Booking | None:
    if report.target_kind != ReportTargetKind.BOOKING:
        return None
    return transaction.session.get_one(Booking, report.target_id)


def find_reported_profile(transaction: Transaction, report: Report) -> ReportedProfile | None:
    if report.target_kind != ReportTargetKind.USER:
        return None
    return ReportedProfile(
        bio=find_published_bio(transaction, report.target_id),
        work_samples=load_portfolio(transaction, report.target_id),
    )


def find_reported_message(transaction: Transaction, report: Report) -> ReportedMessage | None:
    """Staff see only the message that a participant reported, never the rest of the chat."""
    if report.target_kind != ReportTargetKind.MESSAGE:
        return None
    message = transaction.session.get_one(Message, report.target_id)
    return ReportedMessage(
        attachment=find_media_view(transaction, message.file_key),
        created_at=message.created_at,
    )


def build_resolution_option(
    resolution: ReportResolution, booking: Booking | None
) -> ResolutionOption:
    if booking is None or resolution not in BOOKING_RESOLUTIONS:
        return ResolutionOption(resolution=resolution, settlement=None)
    settlement = calculate_settlement(booking, BOOKING_RESOLUTIONS[resolution])
    return ResolutionOption(
        resolution=resolution, settlement=BookingSettlement.model_validate(settlement)
    )
