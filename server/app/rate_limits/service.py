import math
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy.dialects.mysql import insert

from app.digests import calculate_digest
from app.errors import ApiError
from app.rate_limits.models import RequestLog
from app.transaction import Transaction

# A log keeps no older request, so no limit can have a longer window.
LONGEST_WINDOW = timedelta(hours=1)


@dataclass(frozen=True)
class RateLimit:
    max_count: int
    window: timedelta


def lock_request_log(transaction: Transaction, key: str) -> RequestLog:
    key_digest = calculate_digest(transaction, "rate-limit", key)
    expires_at = transaction.now + LONGEST_WINDOW
    # The upsert takes the row's exclusive lock whether or not the row existed.
    transaction.session.exec(
        insert(RequestLog)
        .values(key_digest=key_digest, timestamps=[], expires_at=expires_at)
        .on_duplicate_key_update(expires_at=expires_at)
    )
    return transaction.session.get_one(RequestLog, key_digest)


def calculate_wait_seconds(
    transaction: Transaction, log: RequestLog, limits: list[RateLimit]
) -> int:
    now = transaction.now.timestamp()
    allowed_from = now
    for limit in limits:
        if len(log.timestamps) >= limit.max_count:
            window_start = log.timestamps[-limit.max_count]
            allowed_from = max(allowed_from, window_start + limit.window.total_seconds())
    return math.ceil(allowed_from - now)


def record_request(transaction: Transaction, log: RequestLog) -> None:
    cutoff = (transaction.now - LONGEST_WINDOW).timestamp()
    recent_timestamps = [timestamp for timestamp in log.timestamps if timestamp > cutoff]
    log.timestamps = [*recent_timestamps, transaction.now.timestamp()]


def enforce_rate_limit(
    transaction: Transaction, key: str, limit: RateLimit, error_type: type[ApiError]
) -> None:
    """Count the request under `key`, or raise `error_type` if `limit` is reached."""
    log = lock_request_log(transaction, key)
    if wait_seconds := calculate_wait_seconds(transaction, log, [limit]):
        raise error_type(
            f"{key=} has reached max_count={limit.max_count} in window={limit.window}",
            retry_after_seconds=wait_seconds,
        )
    record_request(transaction, log)
