from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Path

from app.auth.dependencies import CurrentIdentity, CurrentUser
from app.dependencies import TransactionDep
from app.notifications import inbox, push
from app.notifications.schemas import DeviceTokenInput, NotificationItem, UnreadNotificationCount
from app.pagination import CursorQuery, Page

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
def mark_all_notifications_read(user: CurrentUser, transaction: TransactionDep) -> None:
    inbox.mark_all_notifications_read(transaction, user.id)


@router.post("/notifications/{notificationId}/read", status_code=HTTPStatus.NO_CONTENT)
def mark_notification_read(
    user: CurrentUser, transaction: TransactionDep, notification_id: NotificationIdPath
) -> None:
    inbox.mark_notification_read(transaction, user.id, notification_id)


@router.put("/me/device-token", status_code=HTTPStatus.NO_CONTENT)
def register_device_token(
    identity: CurrentIdentity, transaction: TransactionDep, device: DeviceTokenInput
) -> None:
    push.register_device_token(transaction, identity, device)
