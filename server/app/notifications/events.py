from typing import Literal

from app.realtime.schemas import ServerEvent


class NewNotificationEvent(ServerEvent):
    type: Literal["notification.new"] = "notification.new"


NotificationEvent = NewNotificationEvent
