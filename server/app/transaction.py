"""The transaction that every service function receives."""

import asyncio
from collections.abc import Awaitable, Callable
from functools import partial
from typing import TYPE_CHECKING, Concatenate, ParamSpec

import anyio
import structlog
from sqlmodel import Session, SQLModel

from app.realtime.bus import get_user_topic
from app.realtime.events import DataChangedEvent
from app.realtime.schemas import ServerEvent
from app.realtime.versions import renew_versions

if TYPE_CHECKING:
    from app.runtime import Runtime

logger = structlog.get_logger()

BACKGROUND_TASK_TIMEOUT_SECONDS = 30

Params = ParamSpec("Params")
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
