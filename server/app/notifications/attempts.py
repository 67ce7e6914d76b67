"""One attempt to send a delivery: its start in a transaction, and the call after the commit."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import timedelta

import anyio
import structlog
from sqlmodel import update

from app.metrics import FAILED_DELIVERIES
from app.notifications.kinds import Channel
from app.notifications.models import Delivery
from app.runtime import Runtime
from app.transaction import Transaction

logger = structlog.get_logger()

SEND_TIMEOUT_SECONDS = 15
# This exceeds SEND_TIMEOUT_SECONDS, so that no instance repeats an attempt that is in progress.
FIRST_RETRY_DELAY = timedelta(seconds=30)
MAX_RETRY_DELAY = timedelta(hours=1)
# The last attempt follows the first by about a day.
MAX_ATTEMPT_COUNT = 30

SendFunction = Callable[[], Awaitable[None]]


@dataclass(frozen=True)
class Attempt:
    delivery_id: str
    channel: Channel
    send: SendFunction


def calculate_retry_delay(attempt_count: int) -> timedelta:
    backoff_factor: int = 2**attempt_count
    return min(FIRST_RETRY_DELAY * backoff_factor, MAX_RETRY_DELAY)


def start_attempt(transaction: Transaction, delivery: Delivery, send: SendFunction) -> Attempt:
    """Schedule the retry in advance, so that a failure and a crash need no further write."""
    delivery.due_at = transaction.now + calculate_retry_delay(delivery.attempt_count)
    delivery.attempt_count += 1
    delivery.attempted_at = transaction.now
    return Attempt(delivery.id, delivery.channel, send)


async def run_attempt(runtime: Runtime, attempt: Attempt) -> None:
    if await send_attempt(attempt):
        await runtime.run_transaction(mark_delivery_sent, attempt.delivery_id)


async def send_attempt(attempt: Attempt) -> bool:
    """Return whether the sender accepted the message."""
    try:
        with anyio.fail_after(SEND_TIMEOUT_SECONDS):
            await attempt.send()
    except Exception as error:
        FAILED_DELIVERIES.labels(attempt.channel).inc()
        # Only the type is logged: the operator's sender may put the address in the message.
        cause = type(error).__name__
        logger.error(f"{attempt.channel}_failed", delivery_id=attempt.delivery_id, cause=cause)
        return False
    return True


def mark_delivery_sent(transaction: Transaction, delivery_id: str) -> None:
    transaction.session.exec(update(Delivery).filter_by(id=delivery_id).values(due_at=None))
