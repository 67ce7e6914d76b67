"""An export reads a whole history, so these limits keep it from slowing other users."""

from collections.abc import AsyncIterator

import anyio

from app.account.errors import ExportRateLimitError
from app.rate_limits.service import LONGEST_WINDOW, RateLimit, enforce_rate_limit
from app.transaction import Transaction

EXPORT_LIMIT = RateLimit(5, LONGEST_WINDOW)

export_lock = anyio.Lock()


async def hold_export_lock() -> AsyncIterator[None]:
    """Run one export at a time in this process. A waiting one holds no database connection."""
    async with export_lock:
        yield


def reserve_export(transaction: Transaction, user_id: str) -> None:
    enforce_rate_limit(transaction, f"export:{user_id}", EXPORT_LIMIT, ExportRateLimitError)
