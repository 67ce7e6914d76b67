"""Sends the deliveries that are due, and prunes old rows."""

import asyncio
from datetime import timedelta

from sqlmodel import col

from app.jobs import PeriodicJob
from app.notifications.attempts import run_attempt
from app.notifications.claims import claim_due_deliveries
from app.notifications.models import Delivery, Notification
from app.pruning import prune_rows
from app.runtime import Runtime

NOTIFICATION_RETENTION = timedelta(days=180)
# The SMS limit counts the deliveries of one day.
SENT_DELIVERY_RETENTION = timedelta(days=2)


async def send_due_deliveries(runtime: Runtime) -> None:
    while (attempts := await runtime.run_transaction(claim_due_deliveries)) is not None:
        await asyncio.gather(*(run_attempt(runtime, attempt) for attempt in attempts))


async def prune_notifications(runtime: Runtime) -> None:
    now = runtime.integrations.clock.get_time()
    await prune_rows(
        runtime,
        Delivery,
        col(Delivery.due_at).is_(None),
        col(Delivery.attempted_at) < now - SENT_DELIVERY_RETENTION,
    )
    await prune_rows(
        runtime, Notification, col(Notification.created_at) < now - NOTIFICATION_RETENTION
    )


NOTIFICATION_JOBS = [
    PeriodicJob(send_due_deliveries, timedelta(seconds=3)),
    PeriodicJob(prune_notifications, timedelta(hours=1)),
]
