"""The scheduler of periodic jobs."""

from collections.abc import Awaitable, Callable, Iterable
from dataclasses import dataclass
from datetime import UTC, timedelta

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from app.runtime import Runtime


@dataclass(frozen=True)
class PeriodicJob:
    """Every instance runs `function`, so it locks the rows that it changes: see `due_rows`."""

    function: Callable[[Runtime], Awaitable[None]]
    interval: timedelta
    # It serves this process's own sockets, so it also runs without `run_periodic_jobs`.
    is_local: bool = False


def start_scheduler(runtime: Runtime, jobs: Iterable[PeriodicJob]) -> AsyncIOScheduler:
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    for job in jobs:
        if job.is_local or runtime.settings.run_periodic_jobs:
            seconds = job.interval.total_seconds()
            scheduler.add_job(job.function, "interval", args=[runtime], seconds=seconds)
    scheduler.start()
    return scheduler
