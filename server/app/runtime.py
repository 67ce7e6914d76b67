"""The process-wide resources, and the transaction that every service function receives."""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from functools import partial
from typing import Concatenate, ParamSpec, TypeVar

import anyio
import structlog
from anyio import to_thread
from sqlmodel import Session, SQLModel

from app.config import Settings
from app.connection_queue import ConnectionQueue
from app.database import create_database_engine
from app.integrations.protocols import Integrations
from app.realtime.bus import EventBus, get_user_topic
from app.realtime.events import DataChangedEvent
from app.realtime.redis_bus import RedisEventBus
from app.realtime.schemas import ServerEvent
from app.realtime.versions import renew_versions

logger = structlog.get_logger()

BACKGROUND_TASK_TIMEOUT_SECONDS = 30

Params = ParamSpec("Params")
ResultT = TypeVar("ResultT")
BackgroundTask = partial[Awaitable[None]]


class Transaction:
    """One database transaction, with the events and tasks that follow its commit."""

    def __init__(self, runtime: "Runtime", session: Session) -> None:
        self.runtime = runtime
        self.session = session
        self.now = runtime.integrations.clock.get_time()
        # Set by authentication. A job or a webhook has no caller.
        self.caller_id: str | None = None
        # The session references rows weakly, so `session.get` would select a locked one again.
        self.locked_rows: list[SQLModel] = []
        # These users' apps refetch what the transaction writes: see `app.realtime`.
        self.affected_user_ids: set[str] = set()
        self.events: list[tuple[str, ServerEvent]] = []
        self.background_tasks: list[BackgroundTask] = []

    def publish_event(self, user_id: str, event: ServerEvent) -> None:
        """Send `event` to every socket of the user after the commit."""
        self.affected_user_ids.add(user_id)
        self.publish_to_topic(get_user_topic(user_id), event)

    def publish_to_topic(self, topic: str, event: ServerEvent) -> None:
        self.events.append((topic, event))

    def add_background_task(
        self,
        function: Callable[Concatenate["Runtime", Params], Awaitable[None]],
        *args: Params.args,
        **kwargs: Params.kwargs,
    ) -> None:
        """Call `function(runtime, *args)` after the commit. A failure is logged, not raised."""
        self.background_tasks.append(partial(function, self.runtime, *args, **kwargs))

    def commit(self) -> None:
        user_ids = self.affected_user_ids
        if user_ids and (versions := renew_versions(self.session, user_ids)):
            event = DataChangedEvent(versions=versions)
            self.events.extend((get_user_topic(user_id), event) for user_id in user_ids)
        self.session.commit()

    async def run_background_tasks(self) -> None:
        await asyncio.gather(*(run_background_task(task) for task in self.background_tasks))


async def run_background_task(task: BackgroundTask) -> None:
    try:
        with anyio.fail_after(BACKGROUND_TASK_TIMEOUT_SECONDS):
            await task()
    except Exception:
        logger.exception("background_task_failed", task=task.func.__name__)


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
