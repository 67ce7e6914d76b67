from datetime import datetime

from pydantic import Field

from app.counts import MAX_BADGE_COUNT
from app.notifications.kinds import (
    Channel,
    NotificationGroup,
    NotificationKind,
    NotificationTargetType,
)
from app.notifications.models import DEVICE_TOKEN_MAX_LENGTH, DevicePlatform
from app.schemas import ApiModel
from app.users.schemas import UserSummary


class NotificationTarget(ApiModel):
    type: NotificationTargetType
    id: str | None = Field(
        description="For a review, its booking's id. Null for the wallet and the application."
    )


class NotificationItem(ApiModel):
    id: str
    kind: NotificationKind
    title: str
    body: str
    target: NotificationTarget
    other_user: UserSummary | None
    is_read: bool
    created_at: datetime


class UnreadNotificationCount(ApiModel):
    unread_count: int = Field(description=f"Counting stops at {MAX_BADGE_COUNT}.")


class DeviceTokenInput(ApiModel):
    token: str = Field(min_length=1, max_length=DEVICE_TOKEN_MAX_LENGTH)
    platform: DevicePlatform


class NotificationGroupInput(ApiModel):
    is_enabled: bool


class NotificationGroupSetting(NotificationGroupInput):
    group: NotificationGroup


class NotificationSettings(ApiModel):
    channel: Channel | None = Field(
        description="What carries unread notifications: `email`, `sms`, or null if neither can."
    )
    groups: list[NotificationGroupSetting] = Field(
        description="The groups that `channel` carries for this user."
    )
