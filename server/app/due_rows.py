"""Works through the rows whose time has come, in batches that several instances can share."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Generic, Protocol, TypeVar

import structlog
from sqlalchemy import Select, SQLColumnExpression
from sqlalchemy.orm import aliased
from sqlmodel import col

from app.metrics import JOB_LAG
from app.runtime import Runtime
from app.transaction import Transaction
from app.users.models import User

logger = structlog.get_logger()

# The users of every row stay locked until the last operation of the batch ends.
BATCH_SIZE = 50


class Row(Protocol):
    id: str


RowT = TypeVar("RowT", bound=Row)


@dataclass(frozen=True)
class DueRows(Generic[RowT]):
    statement: Select[tuple[RowT]]
    due_at: SQLColumnExpression[datetime | None]
    # These users are locked with the row, as by `lock_users`.
    user_id_columns: Sequence[SQLColumnExpression[str]]
    # It leaves the row no longer due, and locks no other user.
    operation: Callable[[Transaction, RowT], None]


async def process_due_rows(runtime: Runtime, due_rows: DueRows[RowT]) -> None:
    """A batch that fails is repeated row by row, so that a failing row blocks no other."""
    # How many rows of the batch that failed are yet to be repeated.
    retry_row_count = 0
    batch_ids: list[str] = []
    failed_ids: list[str] = []

    def process_batch(transaction: Transaction) -> None:
        batch_size = 1 if retry_row_count else BATCH_SIZE
        rows = lock_due_rows(transaction, due_rows, batch_size, failed_ids)
        batch_ids.extend(row.id for row in rows)
        for row in rows:
            due_rows.operation(transaction, row)

    while True:
        batch_ids.clear()
        try:
            await runtime.run_transaction(process_batch)
        except Exception:
            logger.exception("job_failed", operation=due_rows.operation.__name__, row_ids=batch_ids)
            if retry_row_count:
                failed_ids.extend(batch_ids)
                retry_row_count = 0
            else:
                retry_row_count = len(batch_ids)
        else:
            retry_row_count = max(retry_row_count - 1, 0)
        if not batch_ids:
            return


def lock_due_rows(
    transaction: Transaction, due_rows: DueRows[RowT], row_count: int, excluded_ids: list[str]
) -> list[RowT]:
    """Skip each row that is locked or has a locked user. Never waiting, this cannot deadlock."""
    statement = due_rows.statement.add_columns(due_rows.due_at)
    for user_id_column in due_rows.user_id_columns:
        user = aliased(User)
        statement = statement.join(user, col(user.id) == user_id_column).add_columns(user)
    results = transaction.session.execute(
        statement.where(
            due_rows.due_at <= transaction.now,
            due_rows.statement.selected_columns.id.not_in(excluded_ids),
        )
        .order_by(due_rows.due_at)
        .limit(row_count)
        .with_for_update(skip_locked=True)
    )

    rows, due_times = [], []
    for row, due_at, *users in results:
        rows.append(row)
        due_times.append(due_at)
        transaction.locked_rows.extend(users)
        transaction.affected_user_ids.update(user.id for user in users)
    lag = transaction.now - min(due_times, default=transaction.now)
    JOB_LAG.labels(due_rows.operation.__name__).set(lag.total_seconds())
    return rows
