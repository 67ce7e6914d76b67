"""Deletes expired rows in batches, without waiting for a transaction that uses their table."""

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.orm import class_mapper
from sqlmodel import SQLModel

from app.runtime import Runtime
from app.transaction import Transaction

BATCH_SIZE = 1000


async def prune_rows(
    runtime: Runtime, model: type[SQLModel], *conditions: ColumnElement[bool]
) -> None:
    while await runtime.run_transaction(delete_batch, model, *conditions) == BATCH_SIZE:
        pass


def delete_batch(
    transaction: Transaction, model: type[SQLModel], *conditions: ColumnElement[bool]
) -> int:
    """A DELETE of an index range also waits for the row after the range, which can deadlock."""
    [key_column] = class_mapper(model).primary_key
    statement = select(key_column).where(*conditions).limit(BATCH_SIZE)
    keys = transaction.session.scalars(statement.with_for_update(skip_locked=True)).all()
    if keys:
        transaction.session.exec(delete(model).where(key_column.in_(keys)))
    return len(keys)
