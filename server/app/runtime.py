"""The process-wide resources, which open each transaction."""

import asyncio
from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager
from typing import Concatenate, ParamSpec, TypeVar

import anyio
from anyio import to_thread
from sqlmodel import Session

from app.config import Settings
from app.connection_queue import ConnectionQueue
from app.database import create_database_engine
from app.integrations.protocols import Integrations
from app.realtime.bus import EventBus
from app.realtime.redis_bus import RedisEventBus
from app.transaction import Transaction

Params = ParamSpec("Params")
ResultT = TypeVar("ResultT")


def create_event_bus(settings: Settings) -> EventBus:
    if settings.redis_url is None:
        return EventBus()
    return RedisEventBus(settings.redis_url.get_secret_value())


class Runtime:
    def __init__(self, settings: Settings, integrations: Integrations) -> None:
        self.settings = settings
        self.integrations = integrations
        self.event_bus = create_event_bus(settings)
        self.engine = create_database_engine(
            settings.database_url.get_secret_value(), settings.database_pool_size
        )
        self.connection_queue = ConnectionQueue(settings.database_pool_size)
        self._running_tasks: set[asyncio.Task[None]] = set()

    @asynccontextmanager
    async def open_transaction(self) -> AsyncIterator[Transaction]:
        """Commit and publish the events on success; roll back on an exception."""
        async with self.connection_queue.reserve_connection():
            session = Session(self.engine, expire_on_commit=False)
            transaction = Transaction(self, session)
            try:
                yield transaction
                if session.in_transaction():
                    await to_thread.run_sync(transaction.commit)
            except BaseException:
                with anyio.CancelScope(shield=True):
                    await to_thread.run_sync(session.close)
                raise
        for topic, event in transaction.events:
            self.event_bus.publish(topic, event.model_dump_json())

    async def run_transaction(
        self,
        operation: Callable[Concatenate[Transaction, Params], ResultT],
        *args: Params.args,
        **kwargs: Params.kwargs,
    ) -> ResultT:
        """Call `operation(transaction, *args)` from async code: a socket, a job or an upload."""

        # One call saves a hand-off to a thread, during which the row locks would stay held.
        def run_and_commit(transaction: Transaction) -> ResultT:
            result = operation(transaction, *args, **kwargs)
            transaction.commit()
            return result

        # A caller that is cancelled after the commit must not lose the events and tasks.
        with anyio.CancelScope(shield=True):
            async with self.open_transaction() as transaction:
                result = await to_thread.run_sync(run_and_commit, transaction)
            if transaction.background_tasks:
                task = asyncio.create_task(transaction.run_background_tasks())
                self._running_tasks.add(task)
                task.add_done_callback(self._running_tasks.discard)
        return result

    async def wait_for_background_tasks(self) -> None:
        while self._running_tasks:
            await asyncio.wait(self._running_tasks)

    async def release_resources(self) -> None:
        await self.wait_for_background_tasks()
        self.engine.dispose()
