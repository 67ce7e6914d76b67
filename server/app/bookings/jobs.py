from datetime import timedelta

from sqlalchemy.orm import selectinload
from sqlmodel import col, select

from app.bookings.enums import RescheduleState
from app.bookings.lifecycle.expiry import apply_deadline
from app.bookings.models import Booking, BookingRequest, RescheduleRequest
from app.bookings.notices.payment_notices import send_payment_reminder
from app.bookings.notices.reminders import send_lesson_reminder
from app.bookings.rescheduling.reschedules import apply_reschedule_deadline
from app.due_rows import DueRows, process_due_rows
from app.jobs import PeriodicJob
from app.runtime import Runtime

BOOKING_PARTY_COLUMNS = (col(Booking.learner_id), col(Booking.teacher_id))
REQUEST_PARTY_COLUMNS = (col(BookingRequest.learner_id), col(BookingRequest.teacher_id))


async def expire_overdue_bookings(runtime: Runtime) -> None:
    requests = DueRows(
        select(BookingRequest).options(selectinload(BookingRequest.lessons)),  # type: ignore[arg-type]
        due_at=col(BookingRequest.expires_at),
        user_id_columns=REQUEST_PARTY_COLUMNS,
        operation=apply_deadline,
    )
    await process_due_rows(runtime, requests)


async def lapse_overdue_reschedules(runtime: Runtime) -> None:
    bookings = DueRows(
        select(Booking)
        .join(RescheduleRequest, col(RescheduleRequest.booking_id) == Booking.id)
        .where(
            RescheduleRequest.state == RescheduleState.PENDING,
            RescheduleRequest.id == Booking.pending_reschedule_id,
        ),
        due_at=col(RescheduleRequest.expires_at),
        user_id_columns=BOOKING_PARTY_COLUMNS,
        operation=apply_reschedule_deadline,
    )
    await process_due_rows(runtime, bookings)


async def send_lesson_reminders(runtime: Runtime) -> None:
    bookings = DueRows(
        select(Booking),
        due_at=col(Booking.remind_at),
        user_id_columns=BOOKING_PARTY_COLUMNS,
        operation=send_lesson_reminder,
    )
    await process_due_rows(runtime, bookings)


async def send_payment_reminders(runtime: Runtime) -> None:
    requests = DueRows(
        select(BookingRequest),
        due_at=col(BookingRequest.remind_at),
        user_id_columns=REQUEST_PARTY_COLUMNS,
        operation=send_payment_reminder,
    )
    await process_due_rows(runtime, requests)


BOOKING_JOBS = [
    PeriodicJob(expire_overdue_bookings, timedelta(seconds=10)),
    PeriodicJob(lapse_overdue_reschedules, timedelta(minutes=1)),
    PeriodicJob(send_lesson_reminders, timedelta(seconds=10)),
    PeriodicJob(send_payment_reminders, timedelta(seconds=30)),
]
