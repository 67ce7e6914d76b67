"""The queue in which transactions wait for a database connection."""

import time
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import anyio

from app.errors import ServiceUnavailableError
from app.metrics import QUEUE_WAIT

MAX_WAIT_SECONDS = 2
# Bounds a burst that arrives within MAX_WAIT_SECONDS.
MAX_QUEUE_LENGTH = 1000
RETRY_AFTER_SECONDS = 2


class ConnectionQueue:
    """A thread that waited in the pool instead could starve those that release a connection."""

    def __init__(self, pool_size: int) -> None:
        self._semaphore = anyio.Semaphore(pool_size, fast_acquire=True)
        # Oldest first.
        self._arrival_times: list[float] = []

    def ensure_capacity(self) -> None:
        """Refuse new work while the queue is backed up. Work that has begun always waits."""
        length = len(self._arrival_times)
        wait_seconds = time.monotonic() - self._arrival_times[0] if length else 0
        if wait_seconds > MAX_WAIT_SECONDS or length >= MAX_QUEUE_LENGTH:
            raise ServiceUnavailableError(
                f"database queue has {length=} and {wait_seconds=:.1f}",
                retry_after_seconds=RETRY_AFTER_SECONDS,
            )

    @asynccontextmanager
    async def reserve_connection(self) -> AsyncIterator[None]:
        arrival_time = time.monotonic()
        self._arrival_times.append(arrival_time)
        try:
            await self._semaphore.acquire()
        finally:
            self._arrival_times.remove(arrival_time)
        try:
            QUEUE_WAIT.observe(time.monotonic() - arrival_time)
            yield
        finally:
            self._semaphore.release()
