"""Limits on the size of a request body. Starlette's own limit answers in plain text."""

from http import HTTPStatus

from fastapi import HTTPException, Request
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_JSON_BODY_BYTES = 64 * 1024


def limit_body_size(request: Request, max_bytes: int, error: Exception) -> Receive:
    """Return a `receive` that raises `error` once the declared or received size is too large."""
    received_bytes = 0

    async def receive_within_limit() -> Message:
        nonlocal received_bytes
        if int(request.headers.get("Content-Length", 0)) > max_bytes:
            raise error
        message = await request.receive()
        received_bytes += len(message.get("body", b""))
        if received_bytes > max_bytes:
            raise error
        return message

    return receive_within_limit


class JsonBodyLimitMiddleware:
    """Limits every body except that of `upload_path`, whose handler applies its own limit."""

    def __init__(self, app: ASGIApp, upload_path: str) -> None:
        self.app = app
        self.upload_path = upload_path

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http" and scope["path"] != self.upload_path:
            # While it reads a body, FastAPI converts any other exception class to a 400.
            error = HTTPException(
                HTTPStatus.REQUEST_ENTITY_TOO_LARGE, f"request body exceeds {MAX_JSON_BODY_BYTES=}"
            )
            receive = limit_body_size(Request(scope, receive), MAX_JSON_BODY_BYTES, error)
        await self.app(scope, receive, send)
