from datetime import timedelta

from sqlmodel import select

from app.database import generate_id
from app.notifications.jobs import send_due_deliveries
from app.notifications.kinds import NotificationKind
from app.notifications.models import Notification
from app.notifications.service import notify_user
from tests.helpers import get_runtime, parse_bangkok_time, read_json, run_transaction, select_rows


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


def list_unread_kinds(client, user):
    return [item["kind"] for item in list_notifications(client, user) if not item["isRead"]]


def notify_of_lesson(client, user, other_user, kind="booking_requested", **values):
    """Notify `user` of a lesson on Monday 1 March at 10:00."""
    defaults = {
        "target_id": generate_id(),
        "other_user_id": other_user.id,
        "start_at": parse_bangkok_time("2027-03-01 10:00"),
    }
    run_transaction(client, notify_user, user.id, NotificationKind(kind), **(defaults | values))


def deliver_after(client, **duration):
    """Advance the clock by `timedelta(**duration)`, then send the deliveries that are due."""
    runtime = get_runtime(client)
    runtime.integrations.clock.advance_time(timedelta(**duration))
    client.portal.call(send_due_deliveries, runtime)


def set_group_enabled(client, user, group, is_enabled):
    path = f"/me/notification-settings/{group}"
    return read_json(client.put(path, json={"isEnabled": is_enabled}, headers=user.headers))
