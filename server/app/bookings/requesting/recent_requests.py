"""A learner's latest requests, which decide whether a new one is a retry or over a limit."""

import math
from datetime import datetime
from typing import NamedTuple

from sqlalchemy import select, union
from sqlmodel import col

from app.bookings.enums import RequestState
from app.bookings.errors import OpenRequestLimitError, RequestRateLimitError
from app.bookings.models import BookingRequest
from app.bookings.rules import REPLY_TIMEOUT
from app.transaction import Transaction

# Every unanswered request is within this period.
RECENT_PERIOD = REPLY_TIMEOUT
MAX_RECENT_REQUESTS = 60
MAX_OPEN_REQUESTS = 30


class RecentRequest(NamedTuple):
    id: str
    idempotency_key: str
    state: RequestState
    subject_id: str
    created_at: datetime

    @property
    def is_unanswered(self) -> bool:
        return self.state == RequestState.AWAITING_ANSWER


def list_recent_requests(
    transaction: Transaction, learner_id: str, idempotency_key: str
) -> list[RecentRequest]:
    """Include the request that `idempotency_key` created, whatever its age."""
    columns = [getattr(BookingRequest, name) for name in RecentRequest._fields]
    own_requests = select(*columns).where(col(BookingRequest.learner_id) == learner_id)
    # With OR in place of the union, MySQL scans every request of the learner.
    statement = union(
        own_requests.where(col(BookingRequest.created_at) > transaction.now - RECENT_PERIOD),
        own_requests.where(col(BookingRequest.idempotency_key) == idempotency_key),
    )
    return [RecentRequest(*row) for row in transaction.session.execute(statement)]


def ensure_below_request_limits(recent_requests: list[RecentRequest], now: datetime) -> None:
    open_count = sum(request.is_unanswered for request in recent_requests)
    if open_count >= MAX_OPEN_REQUESTS:
        raise OpenRequestLimitError(f"the caller has reached {MAX_OPEN_REQUESTS=}")
    if len(recent_requests) >= MAX_RECENT_REQUESTS:
        allowed_at = min(request.created_at for request in recent_requests) + RECENT_PERIOD
        raise RequestRateLimitError(
            f"the caller has reached {MAX_RECENT_REQUESTS=}",
            retry_after_seconds=math.ceil((allowed_at - now).total_seconds()),
        )
