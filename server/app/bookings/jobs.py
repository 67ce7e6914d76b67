from collections.abc import Sequence
from datetime import timedelta

from sqlmodel import col, select

from app.bookings.locking import apply_user_deadlines, lock_request_parties
from app.bookings.models import Booking, BookingRequest, RescheduleRequest, RescheduleState
from app.bookings.payment_notices import send_payment_reminder
from app.bookings.reminders import send_due_reminder
from app.bookings.reschedules import lapse_overdue_reschedule
from app.jobs import PeriodicJob, process_each_id
from app.runtime import Runtime, Transaction


async def expire_overdue_bookings(runtime: Runtime) -> None:
    await process_each_id(runtime, list_overdue_learner_ids, apply_user_deadlines)


async def lapse_overdue_reschedules(runtime: Runtime) -> None:
    await process_each_id(runtime, list_lapsed_booking_ids, lapse_overdue_reschedule)


async def send_due_reminders(runtime: Runtime) -> None:
    await process_each_id(runtime, list_remindable_booking_ids, send_due_reminder)


async def send_payment_reminders(runtime: Runtime) -> None:
    await process_each_id(runtime, list_remindable_request_ids, send_due_payment_reminder)


def send_due_payment_reminder(transaction: Transaction, request_id: str) -> None:
    request = transaction.session.get_one(BookingRequest, request_id)
    lock_request_parties(transaction, request)
    if request.remind_at is not None and request.remind_at <= transaction.now:
        send_payment_reminder(transaction, request)


def list_remindable_request_ids(transaction: Transaction) -> Sequence[str]:
    statement = select(BookingRequest.id).where(col(BookingRequest.remind_at) <= transaction.now)
    return transaction.session.exec(statement).all()


def list_overdue_learner_ids(transaction: Transaction) -> Sequence[str]:
    is_overdue = col(BookingRequest.expires_at) <= transaction.now
    return transaction.session.exec(select(BookingRequest.learner_id).where(is_overdue)).all()


def list_lapsed_booking_ids(transaction: Transaction) -> Sequence[str]:
    statement = select(RescheduleRequest.booking_id).where(
        RescheduleRequest.state == RescheduleState.PENDING,
        RescheduleRequest.expires_at <= transaction.now,
    )
    return transaction.session.exec(statement).all()


def list_remindable_booking_ids(transaction: Transaction) -> Sequence[str]:
    statement = select(Booking.id).where(col(Booking.remind_at) <= transaction.now)
    return transaction.session.exec(statement).all()


BOOKING_JOBS = [
    PeriodicJob(expire_overdue_bookings, timedelta(seconds=10)),
    PeriodicJob(lapse_overdue_reschedules, timedelta(minutes=1)),
    PeriodicJob(send_due_reminders, timedelta(seconds=30)),
    PeriodicJob(send_payment_reminders, timedelta(seconds=30)),
]
