"""The server polls by itself, because the app is in the background during a bank transfer."""

from datetime import timedelta

from sqlalchemy import ColumnElement
from sqlmodel import col, select, update

from app.jobs import PeriodicJob
from app.payments.models import Payment, PaymentState
from app.payments.polling import poll_payments
from app.runtime import Runtime, Transaction

# A saved QR never expires at the bank. A later transfer arrives by webhook or from staff.
RECENT_PAYMENT_PERIOD = timedelta(hours=24)
IS_PENDING = col(Payment.state) == PaymentState.PENDING


async def poll_pending_payments(runtime: Runtime) -> None:
    references = await runtime.run_transaction(load_references, IS_PENDING)
    if references:
        await poll_payments(runtime, references)
        await runtime.run_transaction(expire_overdue_payments, list(references))


async def poll_recent_payments(runtime: Runtime) -> None:
    """Find money that was sent after the deadline, or sent twice."""
    created_after = runtime.integrations.clock.get_time() - RECENT_PAYMENT_PERIOD
    is_recent = col(Payment.created_at) > created_after
    await poll_payments(runtime, await runtime.run_transaction(load_references, is_recent))


def load_references(transaction: Transaction, condition: ColumnElement[bool]) -> dict[str, str]:
    statement = select(Payment.id, Payment.reference).where(condition)
    return dict(transaction.session.exec(statement).all())


def expire_overdue_payments(transaction: Transaction, payment_ids: list[str]) -> None:
    is_overdue = col(Payment.expires_at) <= transaction.now
    transaction.session.exec(
        update(Payment)
        .where(col(Payment.id).in_(payment_ids), IS_PENDING, is_overdue)
        .values(state=PaymentState.EXPIRED)
    )


PAYMENT_JOBS = [
    PeriodicJob(poll_pending_payments, timedelta(seconds=3)),
    PeriodicJob(poll_recent_payments, timedelta(minutes=1)),
]
