"""FastAPI dependencies that belong to no single domain."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import BackgroundTasks, Depends, Header, Path
from fastapi.requests import HTTPConnection

from app.runtime import Runtime, Transaction

IDEMPOTENCY_KEY_MAX_LENGTH = 64


async def get_runtime(connection: HTTPConnection) -> Runtime:
    runtime: Runtime = connection.app.state.runtime
    return runtime


RuntimeDep = Annotated[Runtime, Depends(get_runtime)]


async def open_request_transaction(
    runtime: RuntimeDep, background_tasks: BackgroundTasks
) -> AsyncIterator[Transaction]:
    async with runtime.open_transaction() as transaction:
        yield transaction
    background_tasks.add_task(transaction.run_background_tasks)


# With scope="function" the commit precedes the response, so a failed commit is reported.
TransactionDep = Annotated[Transaction, Depends(open_request_transaction, scope="function")]

IdempotencyKeyHeader = Annotated[
    str, Header(alias="Idempotency-Key", min_length=1, max_length=IDEMPOTENCY_KEY_MAX_LENGTH)
]


# The path parameters that the routers of several domains use.
UserIdPath = Annotated[str, Path(alias="userId")]
TeacherIdPath = Annotated[str, Path(alias="teacherId")]
BookingIdPath = Annotated[str, Path(alias="bookingId")]
ConversationIdPath = Annotated[str, Path(alias="conversationId")]
