"""FastAPI dependencies that belong to no single domain."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import BackgroundTasks, Depends, Header, Path, Request
from fastapi.requests import HTTPConnection

from app.errors import ServiceUnavailableError
from app.runtime import Runtime
from app.transaction import Transaction

IDEMPOTENCY_KEY_MAX_LENGTH = 64


async def get_runtime(connection: HTTPConnection) -> Runtime:
    runtime: Runtime = connection.app.state.runtime
    return runtime


RuntimeDep = Annotated[Runtime, Depends(get_runtime)]


async def open_request_transaction(
    request: Request, runtime: RuntimeDep, background_tasks: BackgroundTasks
) -> AsyncIterator[Transaction]:
    async with runtime.open_transaction() as transaction:
        # A client can time out or leave the screen while its read waits for a connection.
        if request.method == "GET" and await request.is_disconnected():
            raise ServiceUnavailableError("client disconnected before the request began")
        yield transaction
    background_tasks.add_task(transaction.run_background_tasks)


# With scope="function" the commit precedes the response, so a failed commit is reported.
TransactionDep = Annotated[Transaction, Depends(open_request_transaction, scope="function")]

IDEMPOTENCY_KEY_HEADER = Header(
    alias="Idempotency-Key", min_length=1, max_length=IDEMPOTENCY_KEY_MAX_LENGTH
)
IdempotencyKeyHeader = Annotated[str, IDEMPOTENCY_KEY_HEADER]


# The path parameters that the routers of several domains use.
UserIdPath = Annotated[str, Path(alias="userId")]
TeacherIdPath = Annotated[str, Path(alias="teacherId")]
BookingIdPath = Annotated[str, Path(alias="bookingId")]
ConversationIdPath = Annotated[str, Path(alias="conversationId")]
