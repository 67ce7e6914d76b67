"""Writes the deliveries of a notification, in the transaction that creates it."""

from datetime import timedelta
from functools import partial

from sqlmodel import col, delete

from app.notifications.attempts import run_attempt, start_attempt
from app.notifications.device_tokens import list_device_tokens
from app.notifications.kinds import Channel, NotificationKind
from app.notifications.models import Delivery, Notification
from app.notifications.preferences import get_fallback_channel
from app.notifications.rules import RULES_BY_KIND
from app.transaction import Transaction
from app.users.models import User

# How long a notification must stay unread before it goes by e-mail or SMS.
FALLBACK_DELAY = timedelta(seconds=30)
MESSAGE_FALLBACK_DELAY = timedelta(minutes=10)


def add_delivery(
    transaction: Transaction, notification: Notification, channel: Channel
) -> Delivery:
    delivery = Delivery(
        notification_id=notification.id, user_id=notification.user_id, channel=channel
    )
    transaction.session.add(delivery)
    return delivery


def schedule_pushes(
    transaction: Transaction, notification: Notification, title: str, body: str
) -> None:
    """Add a delivery for each phone of the user. Its first attempt follows the commit."""
    sender = transaction.runtime.integrations.push_sender
    if sender is None:
        return
    for token in list_device_tokens(transaction, notification.user_id):
        delivery = add_delivery(transaction, notification, Channel.PUSH)
        delivery.device_token = token
        attempt = start_attempt(transaction, delivery, partial(sender.send, token, title, body))
        transaction.add_background_task(run_attempt, attempt)


def schedule_fallback(
    transaction: Transaction, notification: Notification, recipient: User
) -> None:
    """Add the e-mail or SMS that is sent if the notification stays unread."""
    channel = get_fallback_channel(transaction, recipient)
    if channel is None or channel not in RULES_BY_KIND[notification.kind].channels:
        return
    is_message = notification.kind == NotificationKind.MESSAGE
    delay = MESSAGE_FALLBACK_DELAY if is_message else FALLBACK_DELAY
    add_delivery(transaction, notification, channel).due_at = transaction.now + delay


def delete_pending_deliveries(transaction: Transaction, notification: Notification) -> None:
    transaction.session.exec(
        delete(Delivery).where(
            col(Delivery.notification_id) == notification.id, col(Delivery.due_at).is_not(None)
        )
    )
