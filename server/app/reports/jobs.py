"""Sends confirmed lessons that nobody finished or cancelled to the staff queue."""

from datetime import datetime, timedelta

from sqlmodel import col, select

from app.bookings.escrow import hold_earning
from app.bookings.locking import lock_request
from app.bookings.models import SLOT_HOLDING_STATUSES, Booking
from app.jobs import PeriodicJob, process_each_id
from app.reports.models import Report, ReportCategory, ReportTargetKind
from app.runtime import Runtime, Transaction

COMPLETION_TIMEOUT = timedelta(hours=24)
BATCH_SIZE = 500


async def report_unfinished_bookings(runtime: Runtime) -> None:
    await process_each_id(runtime, list_unfinished_booking_ids, report_unfinished_booking)


def list_unfinished_booking_ids(transaction: Transaction) -> list[str]:
    candidates = transaction.session.exec(
        select(Booking)
        .where(
            col(Booking.status).in_(SLOT_HOLDING_STATUSES),
            Booking.start_at < transaction.now - COMPLETION_TIMEOUT,
            col(Booking.has_open_report).is_(False),
        )
        .order_by(col(Booking.start_at))
        .limit(BATCH_SIZE)
    )
    return [booking.id for booking in candidates if needs_report(booking, transaction.now)]


def needs_report(booking: Booking, now: datetime) -> bool:
    return (
        booking.status in SLOT_HOLDING_STATUSES
        and booking.end_at + COMPLETION_TIMEOUT <= now
        and not booking.has_open_report
    )


def report_unfinished_booking(transaction: Transaction, booking_id: str) -> None:
    booking = transaction.session.get_one(Booking, booking_id)
    lock_request(transaction, booking)
    if not needs_report(booking, transaction.now):
        return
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


REPORT_JOBS = [PeriodicJob(report_unfinished_bookings, timedelta(minutes=5))]
