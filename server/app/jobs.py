"""The scheduler of periodic jobs."""

from collections.abc import Awaitable, Callable, Iterable, Sequence
from dataclasses import dataclass
from datetime import UTC, timedelta

import structlog
from apscheduler.schedulers.asyncio import AsyncIOScheduler

from app.runtime import Runtime, Transaction

logger = structlog.get_logger()


@dataclass(frozen=True)
class PeriodicJob:
    """Every instance runs `function`, so it locks and re-checks each row before changing it."""

    function: Callable[[Runtime], Awaitable[None]]
    interval: timedelta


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


def start_scheduler(runtime: Runtime, jobs: Iterable[PeriodicJob]) -> AsyncIOScheduler:
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    for job in jobs:
        scheduler.add_job(
            job.function, "interval", args=[runtime], seconds=job.interval.total_seconds()
        )
    scheduler.start(paused=not runtime.settings.run_periodic_jobs)
    return scheduler
