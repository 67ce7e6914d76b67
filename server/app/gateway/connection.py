"""The life cycle of one WebSocket connection.

The server closes with 1008 when the session is invalid, and with 1013 when the app should
reconnect and resend.
"""

from contextlib import ExitStack

import anyio
import structlog
from anyio.streams.memory import MemoryObjectReceiveStream
from fastapi import WebSocket, WebSocketDisconnect, status
from sqlalchemy.exc import OperationalError

from app.auth.sessions import authenticate_token, decode_token
from app.calls.frames import CallFrame
from app.calls.models import CallParticipant
from app.calls.signalling import handle_call_frame
from app.chat.frames import SendMessageFrame
from app.chat.messages import send_message
from app.errors import (
    ApiError,
    InternalError,
    InvalidInputError,
    ServiceUnavailableError,
    UnauthenticatedError,
)
from app.gateway.protocol import extract_frame_id, parse_frame
from app.gateway.schemas import AuthenticatedEvent, AuthFrame, FrameErrorEvent, PingFrame, PongEvent
from app.gateway.transport import close_socket, receive_text, send_payload
from app.metrics import OPEN_SOCKETS
from app.realtime.bus import get_revocation_topic, get_user_topic
from app.realtime.versions import load_versions
from app.runtime import Runtime
from app.transaction import Transaction

logger = structlog.get_logger()

AUTH_TIMEOUT_SECONDS = 10


async def serve_connection(websocket: WebSocket, runtime: Runtime) -> None:
    await websocket.accept()
    try:
        with OPEN_SOCKETS.track_inprogress():
            await serve_session(websocket, runtime)
    except* WebSocketDisconnect:
        logger.debug("socket_disconnected")
    except* TimeoutError:
        logger.info("socket_timed_out")


async def serve_session(websocket: WebSocket, runtime: Runtime) -> None:
    with anyio.fail_after(AUTH_TIMEOUT_SECONDS):
        text = await receive_text(websocket)

    with ExitStack() as subscriptions:
        try:
            token = parse_token(text)
            claims = decode_token(runtime.settings, token)
            runtime.connection_queue.ensure_capacity()
            if "sub" not in claims:
                claims["sub"] = await runtime.run_transaction(get_user_id, token)
            # The subscriptions precede the reads, so that no change falls between the two.
            subscribe = runtime.event_bus.subscribe
            revocations = subscriptions.enter_context(
                subscribe(get_revocation_topic(claims["sid"]))
            )
            events = subscriptions.enter_context(subscribe(get_user_topic(claims["sub"])))
            reply = await runtime.run_transaction(build_auth_reply, token)
        except (ApiError, OperationalError) as error:
            await refuse_frame(websocket, text, error)
            await close_socket(websocket, status.WS_1008_POLICY_VIOLATION)

        await send_payload(websocket, reply.model_dump_json())
        # A task that closes or loses the socket raises, which cancels the other two.
        async with anyio.create_task_group() as task_group:
            task_group.start_soon(forward_events, websocket, events)
            task_group.start_soon(wait_for_revocation, websocket, revocations)
            task_group.start_soon(receive_frames, websocket, runtime, token)


def get_user_id(transaction: Transaction, token: str) -> str:
    return authenticate_token(transaction, token).user.id


def build_auth_reply(transaction: Transaction, token: str) -> AuthenticatedEvent:
    user_id = get_user_id(transaction, token)
    return AuthenticatedEvent(
        versions=load_versions(transaction.session, [user_id])[user_id],
        has_call=transaction.session.get(CallParticipant, user_id) is not None,
    )


def parse_token(text: str | None) -> str:
    frame = parse_frame(text)
    if not isinstance(frame, AuthFrame):
        raise UnauthenticatedError("first frame must have type='auth'")
    return frame.token


async def forward_events(websocket: WebSocket, events: MemoryObjectReceiveStream[str]) -> None:
    async for payload in events:
        await send_payload(websocket, payload)
    # The bus ends the stream when it has dropped events.
    await close_socket(websocket, status.WS_1013_TRY_AGAIN_LATER)


async def wait_for_revocation(
    websocket: WebSocket, revocations: MemoryObjectReceiveStream[str]
) -> None:
    async for payload in revocations:
        await send_payload(websocket, payload)
        await close_socket(websocket, status.WS_1008_POLICY_VIOLATION)


async def receive_frames(websocket: WebSocket, runtime: Runtime, token: str) -> None:
    """Handle frames one at a time, which preserves the order of a sender's messages."""
    while True:
        text = await receive_text(websocket)
        try:
            reply = await handle_frame(runtime, token, text)
        except Exception as error:
            await refuse_frame(websocket, text, error)
        else:
            if reply is not None:
                await send_payload(websocket, reply.model_dump_json())


async def handle_frame(runtime: Runtime, token: str, text: str | None) -> PongEvent | None:
    frame = parse_frame(text)
    if isinstance(frame, PingFrame):
        return PongEvent()
    if isinstance(frame, AuthFrame):
        raise InvalidInputError("connection is already authenticated")
    await runtime.run_transaction(dispatch_frame, token, frame)
    return None


def dispatch_frame(
    transaction: Transaction, token: str, frame: SendMessageFrame | CallFrame
) -> None:
    identity = authenticate_token(transaction, token)
    if isinstance(frame, SendMessageFrame):
        send_message(transaction, identity.user, frame)
    else:
        handle_call_frame(transaction, identity, frame)


async def refuse_frame(websocket: WebSocket, text: str | None, cause: Exception) -> None:
    error = convert_to_api_error(cause)
    event = FrameErrorEvent(
        code=error.code,
        message=error.message,
        frame_id=extract_frame_id(text),
        retry_after_seconds=error.retry_after_seconds,
    )
    await send_payload(websocket, event.model_dump_json())
    if isinstance(error, UnauthenticatedError):
        await close_socket(websocket, status.WS_1008_POLICY_VIOLATION)
    if isinstance(error, ServiceUnavailableError):
        # Frames that are already on their way must not overtake the one that will be resent.
        await close_socket(websocket, status.WS_1013_TRY_AGAIN_LATER)


def convert_to_api_error(cause: Exception) -> ApiError:
    if isinstance(cause, ApiError):
        return cause
    if isinstance(cause, OperationalError):
        logger.error("database_unavailable", cause=str(cause.orig))
        return ServiceUnavailableError("database is unavailable")
    # Without an answer, the app would resend the failing frame for ever.
    logger.error("frame_failed", exc_info=cause)
    return InternalError("unexpected server error")
