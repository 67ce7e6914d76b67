"""Sliding-window limits on code requests, shared by every instance through the database."""

import math
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy.dialects.mysql import insert

from app.auth.models import CodeRequestLog
from app.digests import calculate_digest
from app.runtime import Transaction


@dataclass(frozen=True)
class RateLimit:
    max_count: int
    window: timedelta


RESEND_INTERVAL = timedelta(seconds=30)
LONGEST_WINDOW = timedelta(hours=1)
DESTINATION_LIMITS = [RateLimit(1, RESEND_INTERVAL), RateLimit(5, LONGEST_WINDOW)]
CLIENT_LIMITS = [RateLimit(100, LONGEST_WINDOW)]


def reserve_code_request(transaction: Transaction, identifier: str, client_address: str) -> int:
    """Count the request and return 0, or return the seconds until the limits allow it.

    A refusal is returned rather than raised: rolling back the insert of a log deadlocks the
    transactions that wait for its lock.
    """
    client_log = lock_request_log(transaction, f"client:{client_address}")
    if wait_seconds := calculate_wait_seconds(transaction, client_log, CLIENT_LIMITS):
        return wait_seconds
    destination_log = lock_request_log(transaction, identifier)
    if wait_seconds := calculate_wait_seconds(transaction, destination_log, DESTINATION_LIMITS):
        return wait_seconds

    record_request(transaction, client_log)
    record_request(transaction, destination_log)
    return 0


def release_code_request(transaction: Transaction, identifier: str) -> None:
    """Uncount an undelivered code, so that a sender's outage locks no destination out."""
    log = lock_request_log(transaction, identifier)
    log.timestamps = log.timestamps[:-1]


def lock_request_log(transaction: Transaction, key: str) -> CodeRequestLog:
    key_digest = calculate_digest(transaction, "rate-limit", key)
    expires_at = transaction.now + LONGEST_WINDOW
    # The upsert takes the row's exclusive lock whether or not the row existed.
    transaction.session.exec(
        insert(CodeRequestLog)
        .values(key_digest=key_digest, timestamps=[], expires_at=expires_at)
        .on_duplicate_key_update(expires_at=expires_at)
    )
    return transaction.session.get_one(CodeRequestLog, key_digest)


def calculate_wait_seconds(
    transaction: Transaction, log: CodeRequestLog, limits: list[RateLimit]
) -> int:
    now = transaction.now.timestamp()
    allowed_from = now
    for limit in limits:
        if len(log.timestamps) >= limit.max_count:
            window_start = log.timestamps[-limit.max_count]
            allowed_from = max(allowed_from, window_start + limit.window.total_seconds())
    return math.ceil(allowed_from - now)


def record_request(transaction: Transaction, log: CodeRequestLog) -> None:
    cutoff = (transaction.now - LONGEST_WINDOW).timestamp()
    recent_timestamps = [timestamp for timestamp in log.timestamps if timestamp > cutoff]
    log.timestamps = [*recent_timestamps, transaction.now.timestamp()]
