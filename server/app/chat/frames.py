from collections.abc import Callable
from typing import Literal

from app.realtime.schemas import ClientFrame


class SendMessageFrame(ClientFrame):
    type: Literal["message.send"]


ChatFrame = SendMessageFrame

CHAT_FRAME_HANDLERS: dict[type[ClientFrame], Callable[..., object]] = {}
