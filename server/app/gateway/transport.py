"""Socket input and output. A closed socket always raises WebSocketDisconnect."""

from typing import NoReturn

import anyio
from fastapi import WebSocket, WebSocketDisconnect, status
from starlette.types import Message

SEND_TIMEOUT_SECONDS = 10


async def receive_text(websocket: WebSocket) -> str | None:
    """Return the text of the next frame, or None for a binary frame."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text")


async def send_payload(websocket: WebSocket, payload: str) -> None:
    await send_asgi_message(websocket, {"type": "websocket.send", "text": payload})


async def close_socket(websocket: WebSocket, code: int) -> NoReturn:
    await send_asgi_message(websocket, {"type": "websocket.close", "code": code})
    raise WebSocketDisconnect(code)


async def send_asgi_message(websocket: WebSocket, message: Message) -> None:
    """Raise TimeoutError if the app has stopped reading, which blocks a close frame too."""
    try:
        with anyio.fail_after(SEND_TIMEOUT_SECONDS):
            await websocket.send(message)
    # Starlette and uvicorn raise this after another task, or a keepalive timeout, has closed.
    except RuntimeError as error:
        raise WebSocketDisconnect(status.WS_1006_ABNORMAL_CLOSURE) from error
