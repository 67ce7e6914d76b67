from sqlmodel import select

from app.notifications.kinds import NotificationKind
from app.notifications.models import Notification
from app.notifications.service import notify_user
from tests.helpers import read_json, run_transaction, select_rows


def list_notifications(client, user, **params):
    return read_json(client.get("/notifications", params=params, headers=user.headers))["items"]


def get_unread_notification_count(client, user):
    return read_json(client.get("/notifications/unread-count", headers=user.headers))["unreadCount"]


def register_device_token(client, user, token="device-1"):
    body = {"token": token, "platform": "android"}
    assert client.put("/me/device-token", json=body, headers=user.headers).status_code == 204


def notify_wallet_credits(client, user, count=1):
    """Notify `user` of credits of ฿1, ฿2 and so on, up to ฿`count`."""

    def notify_credits(transaction):
        for baht in range(1, count + 1):
            notify_user(
                transaction, user.id, NotificationKind.WALLET_CREDIT, amount_satang=baht * 100
            )

    run_transaction(client, notify_credits)


def list_notification_kinds(client, user):
    """Return the kinds of the user's notifications, oldest first."""
    statement = select(Notification.kind).where(Notification.user_id == user.id)
    return select_rows(client, statement.order_by(Notification.id))
