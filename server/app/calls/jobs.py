from datetime import timedelta

from sqlmodel import col, select

from app.calls.events import CallPingEvent
from app.calls.models import Call
from app.calls.state import lock_call, publish_to_participants
from app.jobs import PeriodicJob
from app.runtime import Runtime, Transaction


def list_overdue_calls(transaction: Transaction) -> list[Call]:
    statement = select(Call).where(col(Call.expires_at) <= transaction.now)
    return list(transaction.session.exec(statement))


async def end_overdue_calls(runtime: Runtime) -> None:
    for call in await runtime.run_transaction(list_overdue_calls):
        # Locking a call applies its deadline.
        await runtime.run_transaction(lock_call, call.caller_id, call.id)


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
