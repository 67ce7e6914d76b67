from typing import Literal

from app.realtime.schemas import ServerEvent


class NewMessageEvent(ServerEvent):
    type: Literal["message.new"] = "message.new"


ChatEvent = NewMessageEvent
