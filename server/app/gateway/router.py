from fastapi import APIRouter, WebSocket

from app.dependencies import RuntimeDep
from app.gateway.connection import serve_connection
from app.gateway.protocol import SocketEvent, SocketFrame

router = APIRouter()

# OpenAPI cannot describe a WebSocket. This webhook entry only publishes the frame schemas.
frame_schema_router = APIRouter()


@router.websocket("/ws")
async def open_socket(websocket: WebSocket, runtime: RuntimeDep) -> None:
    await serve_connection(websocket, runtime)


@frame_schema_router.post("ws", response_model=SocketEvent)
def exchange_socket_frames(frame: SocketFrame) -> None:
    """The frames of the WebSocket at /ws. The first frame must be `auth`."""
