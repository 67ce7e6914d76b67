"""An export reads a whole history, so these limits keep it from slowing other users."""

from collections.abc import AsyncIterator

import anyio

from app.account.errors import ExportRateLimitError
from app.rate_limits.service import (
    LONGEST_WINDOW,
    RateLimit,
    calculate_wait_seconds,
    lock_request_log,
    record_request,
)
from app.transaction import Transaction

EXPORT_LIMIT = RateLimit(5, LONGEST_WINDOW)

export_lock = anyio.Lock()


async def hold_export_lock() -> AsyncIterator[None]:
    """Run one export at a time in this process. A waiting one holds no database connection."""
    async with export_lock:
        yield


def reserve_export(transaction: Transaction, user_id: str) -> None:
    log = lock_request_log(transaction, f"export:{user_id}")
    if wait_seconds := calculate_wait_seconds(transaction, log, [EXPORT_LIMIT]):
        raise ExportRateLimitError(
            f"{user_id=} has reached max_count={EXPORT_LIMIT.max_count} exports in an hour",
            retry_after_seconds=wait_seconds,
        )
    record_request(transaction, log)
