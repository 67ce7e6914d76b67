from typing import Literal

from app.notifications.schemas import NotificationItem
from app.realtime.schemas import ServerEvent


class NewNotificationEvent(ServerEvent):
    type: Literal["notification.new"] = "notification.new"
    notification: NotificationItem


class NotificationReadEvent(ServerEvent):
    """Notifications were marked as read, possibly on another device."""

    type: Literal["notification.read"] = "notification.read"


NotificationEvent = NewNotificationEvent | NotificationReadEvent
