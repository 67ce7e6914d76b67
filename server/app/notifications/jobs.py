"""Sends the deliveries that are due, and prunes old rows."""

import asyncio
from datetime import timedelta

from sqlmodel import col, delete

from app.jobs import PeriodicJob
from app.notifications.attempts import run_attempt
from app.notifications.claims import claim_due_deliveries
from app.notifications.models import Delivery, Notification
from app.runtime import Runtime
from app.transaction import Transaction

NOTIFICATION_RETENTION = timedelta(days=180)
# The SMS limit counts the deliveries of one day.
SENT_DELIVERY_RETENTION = timedelta(days=2)
PRUNE_BATCH_SIZE = 1000


async def send_due_deliveries(runtime: Runtime) -> None:
    while (attempts := await runtime.run_transaction(claim_due_deliveries)) is not None:
        await asyncio.gather(*(run_attempt(runtime, attempt) for attempt in attempts))


async def prune_notifications(runtime: Runtime) -> None:
    while await runtime.run_transaction(delete_old_rows) > 0:
        pass


def delete_old_rows(transaction: Transaction) -> int:
    """Delete one batch from each table, and return the row count."""
    statements = [
        delete(Delivery).where(
            col(Delivery.due_at).is_(None),
            col(Delivery.attempted_at) < transaction.now - SENT_DELIVERY_RETENTION,
        ),
        delete(Notification).where(
            col(Notification.created_at) < transaction.now - NOTIFICATION_RETENTION
        ),
    ]
    batches = [query.with_dialect_options(mysql_limit=PRUNE_BATCH_SIZE) for query in statements]
    return sum(transaction.session.exec(batch).rowcount for batch in batches)


NOTIFICATION_JOBS = [
    PeriodicJob(send_due_deliveries, timedelta(seconds=3)),
    PeriodicJob(prune_notifications, timedelta(hours=1)),
]
