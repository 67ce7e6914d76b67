"""Sends confirmed lessons that nobody finished or cancelled to the staff queue."""

from datetime import timedelta

from sqlmodel import col, func, select, text

from app.bookings.enums import SLOT_HOLDING_STATUSES
from app.bookings.jobs import BOOKING_PARTY_COLUMNS
from app.bookings.models import Booking
from app.bookings.money.escrow import hold_earning
from app.database import PreciseDateTime
from app.due_rows import DueRows, process_due_rows
from app.jobs import PeriodicJob
from app.media.service import release_files
from app.reports.models import Report, ReportCategory, ReportTargetKind
from app.runtime import Runtime
from app.transaction import Transaction
from app.translation.cache import erase_text_translations

COMPLETION_TIMEOUT_MIN = 24 * 60


async def report_unfinished_bookings(runtime: Runtime) -> None:
    now = runtime.integrations.clock.get_time()
    delay_min = Booking.duration_min + COMPLETION_TIMEOUT_MIN
    bookings = DueRows(
        select(Booking).where(
            col(Booking.status).in_(SLOT_HOLDING_STATUSES),
            # `due_at` implies this, but has no index.
            Booking.start_at < now - timedelta(minutes=COMPLETION_TIMEOUT_MIN),
            col(Booking.confirmed_at).is_not(None),
            col(Booking.has_open_report).is_(False),
        ),
        due_at=func.timestampadd(
            text("MINUTE"), delay_min, Booking.start_at, type_=PreciseDateTime
        ),
        user_id_columns=BOOKING_PARTY_COLUMNS,
        operation=report_unfinished_booking,
    )
    await process_due_rows(runtime, bookings)


def report_unfinished_booking(transaction: Transaction, booking: Booking) -> None:
    hold_earning(transaction, booking)
    transaction.session.add(
        Report(
            reporter_id=None,
            reported_user_id=booking.teacher_id,
            target_kind=ReportTargetKind.BOOKING,
            target_id=booking.id,
            category=ReportCategory.UNFINISHED,
            created_at=transaction.now,
        )
    )


async def erase_expired_evidence(runtime: Runtime) -> None:
    reports = DueRows(
        select(Report),
        due_at=col(Report.evidence_expires_at),
        user_id_columns=[],
        operation=erase_evidence,
    )
    await process_due_rows(runtime, reports)


def erase_evidence(transaction: Transaction, report: Report) -> None:
    if report.content_file_key is not None:
        release_files(transaction, [report.content_file_key])
    if report.content_text is not None:
        erase_text_translations(transaction, [report.content_text])
    report.reported_name = None
    report.content_text = None
    report.content_file_key = None
    report.evidence_expires_at = None


REPORT_JOBS = [
    PeriodicJob(report_unfinished_bookings, timedelta(minutes=5)),
    PeriodicJob(erase_expired_evidence, timedelta(minutes=5)),
]
