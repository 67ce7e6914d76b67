from datetime import timedelta

from sqlmodel import col, select

from app.calls.events import CallPingEvent
from app.calls.models import Call
from app.calls.state import lock_call, publish_to_participants
from app.due_rows import DueRows, process_due_rows
from app.jobs import PeriodicJob
from app.runtime import Runtime
from app.transaction import Transaction


def end_overdue_call(transaction: Transaction, call: Call) -> None:
    """Locking a call applies its deadline."""
    lock_call(transaction, call.caller_id, call.id)


async def end_overdue_calls(runtime: Runtime) -> None:
    calls = DueRows(
        select(Call),
        due_at=col(Call.expires_at),
        user_id_columns=(col(Call.caller_id), col(Call.callee_id)),
        operation=end_overdue_call,
    )
    await process_due_rows(runtime, calls)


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
