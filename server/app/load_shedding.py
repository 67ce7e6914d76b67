"""Answers a request at once with 503 and `Retry-After` while the server is overloaded."""

from starlette.types import ASGIApp, Receive, Scope, Send

from app.error_handlers import build_api_error_response
from app.errors import ServiceUnavailableError
from app.runtime import Runtime


class LoadSheddingMiddleware:
    """A refused request has reached no handler, so it is safe to repeat, whatever its method."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http":
            runtime: Runtime = scope["app"].state.runtime
            try:
                runtime.connection_queue.ensure_capacity()
            except ServiceUnavailableError as error:
                await build_api_error_response(error)(scope, receive, send)
                return
        await self.app(scope, receive, send)
