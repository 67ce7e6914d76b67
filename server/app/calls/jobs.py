from collections.abc import Sequence
from datetime import timedelta

from sqlmodel import col, select

from app.calls.events import CallPingEvent
from app.calls.models import Call
from app.calls.state import lock_call, publish_to_participants
from app.jobs import PeriodicJob, process_each_id
from app.runtime import Runtime, Transaction


def list_overdue_call_ids(transaction: Transaction) -> Sequence[str]:
    statement = select(Call.id).where(col(Call.expires_at) <= transaction.now)
    return transaction.session.exec(statement).all()


def end_overdue_call(transaction: Transaction, call_id: str) -> None:
    """Locking a call applies its deadline."""
    lock_call(transaction, transaction.session.get_one(Call, call_id).caller_id, call_id)


async def end_overdue_calls(runtime: Runtime) -> None:
    await process_each_id(runtime, list_overdue_call_ids, end_overdue_call)


def publish_pings(transaction: Transaction) -> None:
    statement = select(Call).where(
        col(Call.expires_at) > transaction.now, col(Call.answered_at).is_not(None)
    )
    for call in transaction.session.exec(statement):
        publish_to_participants(transaction, call, CallPingEvent(call_id=call.id))


async def ping_active_calls(runtime: Runtime) -> None:
    await runtime.run_transaction(publish_pings)


CALL_JOBS = [
    PeriodicJob(end_overdue_calls, timedelta(seconds=3)),
    PeriodicJob(ping_active_calls, timedelta(seconds=10)),
]
