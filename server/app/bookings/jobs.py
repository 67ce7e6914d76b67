from collections.abc import Callable, Sequence
from datetime import timedelta

import structlog
from sqlmodel import col, select

from app.bookings.locking import apply_user_deadlines
from app.bookings.models import Booking, RescheduleRequest, RescheduleState
from app.bookings.reminders import send_due_reminder
from app.bookings.reschedules import lapse_overdue_reschedule
from app.jobs import PeriodicJob
from app.runtime import Runtime, Transaction

logger = structlog.get_logger()


async def expire_overdue_bookings(runtime: Runtime) -> None:
    await process_each_id(runtime, list_overdue_learner_ids, apply_user_deadlines)


async def lapse_overdue_reschedules(runtime: Runtime) -> None:
    await process_each_id(runtime, list_lapsed_booking_ids, lapse_overdue_reschedule)


async def send_due_reminders(runtime: Runtime) -> None:
    await process_each_id(runtime, list_remindable_booking_ids, send_due_reminder)


async def process_each_id(
    runtime: Runtime,
    list_ids: Callable[[Transaction], Sequence[str]],
    operation: Callable[[Transaction, str], None],
) -> None:
    """Use one transaction for each id, so that a failing row does not block those after it."""
    for row_id in dict.fromkeys(await runtime.run_transaction(list_ids)):
        try:
            await runtime.run_transaction(operation, row_id)
        except Exception:
            logger.exception("job_row_failed", operation=operation.__name__, row_id=row_id)


def list_overdue_learner_ids(transaction: Transaction) -> Sequence[str]:
    statement = select(Booking.learner_id).where(col(Booking.expires_at) <= transaction.now)
    return transaction.session.exec(statement).all()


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
]
