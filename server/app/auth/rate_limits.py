"""The limits on code requests."""

from datetime import timedelta

from app.rate_limits.service import (
    LONGEST_WINDOW,
    RateLimit,
    calculate_wait_seconds,
    lock_request_log,
    record_request,
)
from app.transaction import Transaction

RESEND_INTERVAL = timedelta(seconds=30)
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
