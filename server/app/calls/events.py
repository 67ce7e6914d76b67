from typing import Literal

from app.realtime.schemas import ServerEvent


class CallEndedEvent(ServerEvent):
    type: Literal["call.ended"] = "call.ended"


CallEvent = CallEndedEvent
