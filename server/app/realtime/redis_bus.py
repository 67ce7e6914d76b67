"""Carries events between the instances of the server over one Redis channel."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import anyio
import structlog
from pydantic import BaseModel
from redis.asyncio import Redis
from redis.asyncio.client import PubSub

from app.database import generate_id
from app.realtime.bus import EventBus

logger = structlog.get_logger()

CHANNEL = "jangwa:events"
# Tells every instance that events were lost.
RESET_TOPIC = "reset"
# Has no subscribers. It keeps the channel from falling silent while the connection works.
HEARTBEAT_TOPIC = "heartbeat"

OUTBOX_SIZE = 10_000
HEARTBEAT_INTERVAL_SECONDS = 5
IDLE_TIMEOUT_SECONDS = 15
RECONNECT_DELAY_SECONDS = 1
# During a long outage, sockets authenticate again this often, which ends those of revoked sessions.
FAILURES_PER_LOCAL_RESET = 30


class Envelope(BaseModel):
    instance_id: str
    topic: str
    payload: str


class RedisEventBus(EventBus):
    """`publish` only queues, so a stopped or stalled Redis never fails or delays a request."""

    def __init__(self, redis_url: str) -> None:
        super().__init__()
        self._redis_url = redis_url
        self._instance_id = generate_id()
        self._outbox: asyncio.Queue[str] = asyncio.Queue(OUTBOX_SIZE)
        self._has_lost_events = False
        self._failure_count = 0
        self._first_attempt_finished = asyncio.Event()

    def publish(self, topic: str, payload: str) -> None:
        self.publish_locally(topic, payload)
        if self._outbox.full():
            self._has_lost_events = True
        else:
            self._outbox.put_nowait(self._encode_envelope(topic, payload))

    @asynccontextmanager
    async def open_connection(self) -> AsyncIterator[None]:
        """Start even if Redis is down: the instance serves its own sockets, and keeps retrying."""
        async with anyio.create_task_group() as task_group:
            task_group.start_soon(self._maintain_connection)
            await self._first_attempt_finished.wait()
            yield
            task_group.cancel_scope.cancel()

    async def _maintain_connection(self) -> None:
        while True:
            try:
                await self._exchange_events()
            # Whatever the cause, an instance that stopped retrying would silently miss events.
            except* Exception as errors:
                logger.error("redis_connection_failed", cause=repr(errors.exceptions[0]))
            self._first_attempt_finished.set()
            self._has_lost_events = True
            self._failure_count += 1
            if self._failure_count % FAILURES_PER_LOCAL_RESET == 0:
                self.close_subscriptions()
            await anyio.sleep(RECONNECT_DELAY_SECONDS)

    async def _exchange_events(self) -> None:
        async with Redis.from_url(self._redis_url) as redis, redis.pubsub() as subscription:
            await subscription.subscribe(CHANNEL)
            # The first message confirms the subscription.
            await receive_data(subscription)
            self._failure_count = 0
            self._first_attempt_finished.set()
            async with anyio.create_task_group() as task_group:
                task_group.start_soon(self._send_events, redis)
                task_group.start_soon(self._receive_events, subscription)

    async def _send_events(self, redis: Redis) -> None:
        while True:
            # A busy event loop completes few round trips, so each carries every queued event.
            async with redis.pipeline(transaction=False) as pipeline:
                pipeline.publish(CHANNEL, await self._take_next_envelope())
                while not self._outbox.empty():
                    pipeline.publish(CHANNEL, self._outbox.get_nowait())
                await pipeline.execute()

    async def _take_next_envelope(self) -> str:
        if self._has_lost_events:
            # The reconnection that follows the reset covers the queued events, which are stale.
            self._outbox = asyncio.Queue(OUTBOX_SIZE)
            self._has_lost_events = False
            return self._encode_envelope(RESET_TOPIC, "")
        with anyio.move_on_after(HEARTBEAT_INTERVAL_SECONDS):
            return await self._outbox.get()
        return self._encode_envelope(HEARTBEAT_TOPIC, "")

    async def _receive_events(self, subscription: PubSub) -> None:
        while True:
            envelope = Envelope.model_validate_json(await receive_data(subscription))
            if envelope.topic == RESET_TOPIC:
                self.close_subscriptions()
            elif envelope.instance_id != self._instance_id:
                self.publish_locally(envelope.topic, envelope.payload)

    def _encode_envelope(self, topic: str, payload: str) -> str:
        envelope = Envelope(instance_id=self._instance_id, topic=topic, payload=payload)
        return envelope.model_dump_json()


async def receive_data(subscription: PubSub) -> bytes:
    message = await subscription.get_message(timeout=IDLE_TIMEOUT_SECONDS)
    if message is None:
        raise TimeoutError(f"no message within {IDLE_TIMEOUT_SECONDS=}")
    data: bytes = message["data"]
    return data
