from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Path, Query

from app.auth.dependencies import CurrentIdentity, CurrentUser
from app.dependencies import TransactionDep
from app.notifications import device_tokens, inbox, preferences
from app.notifications.kinds import NotificationGroup, NotificationTargetType
from app.notifications.schemas import (
    DeviceTokenInput,
    NotificationGroupInput,
    NotificationItem,
    NotificationSettings,
    UnreadNotificationCount,
)
from app.pagination import CursorQuery, Page
from app.schemas import EntityId

router = APIRouter(tags=["notifications"])

NotificationIdPath = Annotated[str, Path(alias="notificationId")]


@router.get("/notifications")
def list_notifications(
    user: CurrentUser, transaction: TransactionDep, cursor: CursorQuery = None
) -> Page[NotificationItem]:
    return inbox.list_notifications(transaction, user, cursor)


@router.get("/notifications/unread-count")
def get_unread_notification_count(
    user: CurrentUser, transaction: TransactionDep
) -> UnreadNotificationCount:
    unread_count = inbox.count_unread_notifications(transaction, user.id)
    return UnreadNotificationCount(unread_count=unread_count)


@router.post("/notifications/read", status_code=HTTPStatus.NO_CONTENT)
def mark_all_notifications_read(
    user: CurrentUser,
    transaction: TransactionDep,
    target_type: Annotated[NotificationTargetType | None, Query(alias="targetType")] = None,
    target_id: Annotated[EntityId | None, Query(alias="targetId")] = None,
) -> None:
    """Mark the whole inbox, or only the notifications of the given target."""
    inbox.mark_all_notifications_read(transaction, user.id, target_type, target_id)


@router.post("/notifications/{notificationId}/read", status_code=HTTPStatus.NO_CONTENT)
def mark_notification_read(
    user: CurrentUser, transaction: TransactionDep, notification_id: NotificationIdPath
) -> None:
    inbox.mark_notification_read(transaction, user.id, notification_id)


@router.put("/me/device-token", status_code=HTTPStatus.NO_CONTENT)
def register_device_token(
    identity: CurrentIdentity, transaction: TransactionDep, device: DeviceTokenInput
) -> None:
    device_tokens.register_device_token(transaction, identity, device)


@router.get("/me/notification-settings")
def get_notification_settings(
    user: CurrentUser, transaction: TransactionDep
) -> NotificationSettings:
    return preferences.get_notification_settings(transaction, user)


@router.put("/me/notification-settings/{group}")
def update_notification_group(
    user: CurrentUser,
    transaction: TransactionDep,
    group: NotificationGroup,
    body: NotificationGroupInput,
) -> NotificationSettings:
    preferences.set_group_enabled(transaction, user.id, group, body.is_enabled)
    return preferences.get_notification_settings(transaction, user)
