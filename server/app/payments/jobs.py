"""The server polls by itself, because the app is in the background during a bank transfer."""

from datetime import timedelta

from sqlalchemy import ColumnElement
from sqlmodel import col, select, update

from app.jobs import PeriodicJob
from app.payments.models import Payment, PaymentState
from app.payments.polling import poll_payments
from app.payments.providers import find_status_provider
from app.runtime import Runtime
from app.transaction import Transaction

# A saved QR never expires at the bank. A later transfer arrives by webhook or from staff.
RECENT_PAYMENT_PERIOD = timedelta(hours=24)
EXPIRY_BATCH_SIZE = 500
IS_PENDING = col(Payment.state) == PaymentState.PENDING


async def poll_pending_payments(runtime: Runtime) -> None:
    await poll_matching_payments(runtime, IS_PENDING)


async def poll_recent_payments(runtime: Runtime) -> None:
    """Find money that was sent after the deadline, or sent twice."""
    created_after = runtime.integrations.clock.get_time() - RECENT_PAYMENT_PERIOD
    await poll_matching_payments(runtime, col(Payment.created_at) > created_after)


async def poll_matching_payments(runtime: Runtime, condition: ColumnElement[bool]) -> None:
    if find_status_provider(runtime) is not None:
        await poll_payments(runtime, await runtime.run_transaction(load_references, condition))


async def expire_overdue_payments(runtime: Runtime) -> None:
    await runtime.run_transaction(store_expired_states)


def load_references(transaction: Transaction, condition: ColumnElement[bool]) -> dict[str, str]:
    statement = select(Payment.id, Payment.reference).where(condition)
    return dict(transaction.session.exec(statement).all())


def store_expired_states(transaction: Transaction) -> None:
    payment_ids = transaction.session.exec(
        select(Payment.id)
        .where(IS_PENDING, col(Payment.expires_at) <= transaction.now)
        .limit(EXPIRY_BATCH_SIZE)
    ).all()
    if payment_ids:
        statement = update(Payment).where(col(Payment.id).in_(payment_ids), IS_PENDING)
        transaction.session.exec(statement.values(state=PaymentState.EXPIRED))


PAYMENT_JOBS = [
    PeriodicJob(poll_pending_payments, timedelta(seconds=3)),
    PeriodicJob(poll_recent_payments, timedelta(minutes=1)),
    PeriodicJob(expire_overdue_payments, timedelta(seconds=10)),
]
