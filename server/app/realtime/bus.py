"""Publish and subscribe between transactions and the sockets of one process."""

from collections import defaultdict
from collections.abc import Iterator
from contextlib import AbstractAsyncContextManager, contextmanager, nullcontext

import anyio
import structlog
from anyio.streams.memory import MemoryObjectReceiveStream, MemoryObjectSendStream

logger = structlog.get_logger()

SUBSCRIBER_BUFFER_SIZE = 1000
USER_TOPIC_PREFIX = "user:"


def get_user_topic(user_id: str) -> str:
    """Return the topic of the events that every socket of the user receives."""
    return f"{USER_TOPIC_PREFIX}{user_id}"


def get_revocation_topic(auth_session_id: str) -> str:
    """Return the topic whose first event closes the sockets of the session."""
    return f"revocation:{auth_session_id}"


class EventBus:
    def __init__(self) -> None:
        self._subscribers: dict[str, list[MemoryObjectSendStream[str]]] = defaultdict(list)

    def open_connection(self) -> AbstractAsyncContextManager[None]:
        """Return the context in which the bus reaches other instances. This bus reaches none."""
        return nullcontext()

    def list_subscribed_user_ids(self) -> list[str]:
        return [
            topic.removeprefix(USER_TOPIC_PREFIX)
            for topic in self._subscribers
            if topic.startswith(USER_TOPIC_PREFIX)
        ]

    def publish(self, topic: str, payload: str) -> None:
        self.publish_locally(topic, payload)

    def publish_locally(self, topic: str, payload: str) -> None:
        for subscriber in list(self._subscribers.get(topic, [])):
            try:
                subscriber.send_nowait(payload)
            except anyio.WouldBlock:
                # Ending the stream closes the socket. The app reconnects and refetches.
                logger.warning("subscriber_buffer_full", topic=topic)
                self._remove_subscriber(topic, subscriber)

    @contextmanager
    def subscribe(self, topic: str) -> Iterator[MemoryObjectReceiveStream[str]]:
        subscriber, payloads = anyio.create_memory_object_stream[str](SUBSCRIBER_BUFFER_SIZE)
        self._subscribers[topic].append(subscriber)
        with payloads:
            try:
                yield payloads
            finally:
                self._remove_subscriber(topic, subscriber)

    def close_subscriptions(self) -> None:
        """End every stream, because its subscriber may have missed events."""
        for subscribers in self._subscribers.values():
            for subscriber in subscribers:
                subscriber.close()
        self._subscribers.clear()

    def _remove_subscriber(self, topic: str, subscriber: MemoryObjectSendStream[str]) -> None:
        subscriber.close()
        other_subscribers = [
            other for other in self._subscribers.pop(topic, []) if other is not subscriber
        ]
        if other_subscribers:
            self._subscribers[topic] = other_subscribers
