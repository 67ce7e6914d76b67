"""The life cycle of one WebSocket connection."""

import anyio
import structlog
from anyio.streams.memory import MemoryObjectReceiveStream
from fastapi import WebSocket, WebSocketDisconnect, WebSocketException, status

from app.auth.sessions import authenticate_token
from app.calls.frames import CallFrame
from app.calls.signalling import handle_call_frame
from app.chat.frames import SendMessageFrame
from app.chat.messages import send_message
from app.errors import ApiError, InvalidInputError, UnauthenticatedError
from app.gateway.protocol import extract_frame_id, parse_frame
from app.gateway.schemas import AuthenticatedEvent, AuthFrame, FrameErrorEvent, PingFrame, PongEvent
from app.realtime.bus import get_revocation_topic, get_user_topic
from app.runtime import Runtime, Transaction

logger = structlog.get_logger()

AUTH_TIMEOUT_SECONDS = 10
SEND_TIMEOUT_SECONDS = 10


async def serve_connection(websocket: WebSocket, runtime: Runtime) -> None:
    await websocket.accept()
    try:
        await serve_session(websocket, runtime)
    except* WebSocketDisconnect:
        logger.debug("socket_disconnected")
    except* TimeoutError:
        logger.info("socket_timed_out")
    except* WebSocketException:
        await websocket.close(status.WS_1008_POLICY_VIOLATION)


async def serve_session(websocket: WebSocket, runtime: Runtime) -> None:
    try:
        token = await receive_token(websocket)
        identity = await runtime.run_transaction(authenticate_token, token)
    except ApiError as error:
        await send_error(websocket, error, frame_id=None)
        raise WebSocketException(status.WS_1008_POLICY_VIOLATION) from error

    with (
        runtime.event_bus.subscribe(get_user_topic(identity.user.id)) as events,
        runtime.event_bus.subscribe(get_revocation_topic(identity.auth_session.id)) as revocations,
    ):
        await send_payload(websocket, AuthenticatedEvent().model_dump_json())
        # Each task ends by raising, which cancels the other two.
        async with anyio.create_task_group() as task_group:
            task_group.start_soon(forward_events, websocket, events)
            task_group.start_soon(wait_for_revocation, websocket, revocations)
            task_group.start_soon(receive_frames, websocket, runtime, token)


async def receive_token(websocket: WebSocket) -> str:
    with anyio.fail_after(AUTH_TIMEOUT_SECONDS):
        frame = parse_frame(await receive_text(websocket))
    if not isinstance(frame, AuthFrame):
        raise UnauthenticatedError("first frame must have type='auth'")
    return frame.token


async def forward_events(websocket: WebSocket, events: MemoryObjectReceiveStream[str]) -> None:
    async for payload in events:
        await send_payload(websocket, payload)
    # The bus ends the stream when it has dropped events.
    raise WebSocketException(status.WS_1008_POLICY_VIOLATION)


async def wait_for_revocation(
    websocket: WebSocket, revocations: MemoryObjectReceiveStream[str]
) -> None:
    async for payload in revocations:
        await send_payload(websocket, payload)
        raise WebSocketException(status.WS_1008_POLICY_VIOLATION)


async def receive_frames(websocket: WebSocket, runtime: Runtime, token: str) -> None:
    """Handle frames one at a time, which preserves the order of a sender's messages."""
    while True:
        text = await receive_text(websocket)
        try:
            frame = parse_frame(text)
            if isinstance(frame, PingFrame):
                await send_payload(websocket, PongEvent().model_dump_json())
            elif isinstance(frame, AuthFrame):
                raise InvalidInputError("connection is already authenticated")
            else:
                await runtime.run_transaction(dispatch_frame, token, frame)
        except ApiError as error:
            await send_error(websocket, error, extract_frame_id(text))


def dispatch_frame(
    transaction: Transaction, token: str, frame: SendMessageFrame | CallFrame
) -> None:
    user = authenticate_token(transaction, token).user
    if isinstance(frame, SendMessageFrame):
        send_message(transaction, user, frame)
    else:
        handle_call_frame(transaction, user, frame)


async def receive_text(websocket: WebSocket) -> str | None:
    """Return the text of the next frame, or None for a binary frame."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text")


async def send_error(websocket: WebSocket, error: ApiError, frame_id: str | None) -> None:
    event = FrameErrorEvent(
        code=error.code,
        message=error.message,
        frame_id=frame_id,
        retry_after_seconds=error.retry_after_seconds,
    )
    await send_payload(websocket, event.model_dump_json())


async def send_payload(websocket: WebSocket, payload: str) -> None:
    with anyio.fail_after(SEND_TIMEOUT_SECONDS):
        await websocket.send_text(payload)
