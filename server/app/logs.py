"""JSON logs, with one line per request and a request id on every line."""

import logging
import time
import uuid
from http import HTTPStatus

import structlog
from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send
from structlog.tracebacks import Trace, extract
from structlog.typing import ExcInfo, Processor

from app.metrics import REQUEST_DURATION

logger = structlog.get_logger()

REQUEST_ID_HEADER = "X-Request-Id"


def format_trace(trace: Trace) -> str:
    lines = []
    for stack in trace.stacks:
        lines.append(stack.exc_type)
        lines += [f"  {frame.filename}:{frame.lineno} in {frame.name}" for frame in stack.frames]
        lines += [format_trace(group_member) for group_member in stack.exceptions]
    return "\n".join(lines)


def format_exception(exc_info: ExcInfo) -> str:
    """Omit the messages: those of database and validation errors quote users' data."""
    return format_trace(extract(*exc_info))


def is_not_handshake_record(record: logging.LogRecord) -> bool:
    return '"WebSocket %s"' not in str(record.msg)


def configure_json_logs() -> None:
    shared_processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.stdlib.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.ExceptionRenderer(format_exception),
    ]
    structlog.configure(
        processors=[*shared_processors, structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
    )
    handler = logging.StreamHandler()
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            processor=structlog.processors.JSONRenderer(), foreign_pre_chain=shared_processors
        )
    )
    # Libraries log at WARNING only: at INFO, HTTP clients log URLs that contain sign-in codes.
    logging.basicConfig(handlers=[handler], level=logging.WARNING, force=True)
    logging.getLogger("app").setLevel(logging.INFO)
    logging.getLogger("uvicorn").handlers = [handler]
    # uvicorn's access log contains query strings, which hold coordinates and media signatures.
    logging.getLogger("uvicorn.access").disabled = True
    # Its line for each WebSocket handshake contains the client's address.
    logging.getLogger("uvicorn.error").addFilter(is_not_handshake_record)


def get_request_id() -> str:
    return str(structlog.contextvars.get_contextvars()["request_id"])


class RequestLogMiddleware:
    """Logs the route template of each request, never its parameters or body."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        request_id = uuid.uuid4().hex
        # Periodic jobs inherit the lifespan's context, and belong to no request.
        if scope["type"] != "lifespan":
            structlog.contextvars.bind_contextvars(request_id=request_id)
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        status: int = HTTPStatus.INTERNAL_SERVER_ERROR
        start_time = time.perf_counter()

        async def send_with_request_id(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                MutableHeaders(scope=message)[REQUEST_ID_HEADER] = request_id
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        finally:
            record_request(scope, status, time.perf_counter() - start_time)


def record_request(scope: Scope, status: int, duration_seconds: float) -> None:
    method = scope["method"]
    route = scope["route"].path if "route" in scope else None
    REQUEST_DURATION.labels(method, route, status).observe(duration_seconds)
    duration_ms = round(duration_seconds * 1000, 1)
    logger.info("request", method=method, route=route, status=status, duration_ms=duration_ms)
