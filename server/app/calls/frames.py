from collections.abc import Callable
from typing import Literal

from app.realtime.schemas import ClientFrame


class CallHangUpFrame(ClientFrame):
    type: Literal["call.hangup"]


CallFrame = CallHangUpFrame

CALL_FRAME_HANDLERS: dict[type[ClientFrame], Callable[..., object]] = {}
