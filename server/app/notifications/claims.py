"""Claims the deliveries that are due, and drops those that must not be sent any more."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from functools import partial

from sqlmodel import col, func, select

from app.metrics import JOB_LAG
from app.notifications.attempts import MAX_ATTEMPT_COUNT, Attempt, SendFunction, start_attempt
from app.notifications.composition import compose_email, compose_sms
from app.notifications.device_tokens import list_device_tokens
from app.notifications.inbox import build_notification_items
from app.notifications.kinds import Channel, NotificationTopic
from app.notifications.models import Delivery, Notification
from app.notifications.preferences import list_disabled_groups
from app.notifications.rules import RULES
from app.runtime import Transaction
from app.users.models import User

# A batch is sent concurrently, so it is no larger than the SMTP sender's connection limit.
BATCH_SIZE = 20
MAX_SMS_PER_DAY = 10


def claim_due_deliveries(transaction: Transaction) -> list[Attempt] | None:
    """Start an attempt for each sendable delivery of one batch. Return None if none is due."""
    rows = lock_due_deliveries(transaction)
    oldest_due_at = min((row[0].due_at for row in rows if row[0].due_at), default=transaction.now)
    JOB_LAG.labels("send_delivery").set((transaction.now - oldest_due_at).total_seconds())
    if not rows:
        return None

    attempts = []
    for delivery, notification, recipient in rows:
        send = prepare_delivery(transaction, delivery, notification, recipient)
        if send is None:
            transaction.session.delete(delivery)
        else:
            attempts.append(start_attempt(transaction, delivery, send))
    return attempts


def lock_due_deliveries(transaction: Transaction) -> Sequence[tuple[Delivery, Notification, User]]:
    """The recipient is locked too, so that two instances cannot both send the day's last SMS."""
    statement = (
        select(Delivery, Notification, User)
        .join(Notification, col(Notification.id) == Delivery.notification_id)
        .join(User, col(User.id) == Delivery.user_id)
        .where(col(Delivery.due_at) <= transaction.now)
        .order_by(col(Delivery.due_at))
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    return transaction.session.exec(statement).all()


def is_obsolete(notification: Notification, now: datetime) -> bool:
    """A superseded notification counts as read."""
    is_reminder = RULES[notification.kind].topic == NotificationTopic.REMINDER
    valid_until = notification.start_at if is_reminder else notification.deadline_at
    return notification.is_read or (valid_until is not None and valid_until <= now)


def prepare_delivery(
    transaction: Transaction, delivery: Delivery, notification: Notification, recipient: User
) -> SendFunction | None:
    """Return the call that sends the delivery, or None if it is to be dropped."""
    if is_obsolete(notification, transaction.now) or delivery.attempt_count >= MAX_ATTEMPT_COUNT:
        return None
    if delivery.device_token is not None:
        return prepare_push(transaction, delivery.device_token, notification, recipient)
    if RULES[notification.kind].group in list_disabled_groups(transaction, recipient.id):
        return None
    if delivery.channel == Channel.SMS:
        return prepare_sms(transaction, delivery, notification, recipient)
    return prepare_email(transaction, notification, recipient)


def prepare_push(
    transaction: Transaction, token: str, notification: Notification, recipient: User
) -> SendFunction | None:
    sender = transaction.runtime.integrations.push_sender
    if sender is None or token not in list_device_tokens(transaction, recipient.id):
        return None
    [item] = build_notification_items(transaction, [notification], recipient.language)
    return partial(sender.send, token, item.title, item.body)


def prepare_email(
    transaction: Transaction, notification: Notification, recipient: User
) -> SendFunction | None:
    if recipient.email is None:
        return None
    sender = transaction.runtime.integrations.email_sender
    return partial(
        sender.send, recipient.email, compose_email(transaction, notification, recipient)
    )


def prepare_sms(
    transaction: Transaction, delivery: Delivery, notification: Notification, recipient: User
) -> SendFunction | None:
    sender = transaction.runtime.integrations.sms_sender
    if sender is None or recipient.phone is None:
        return None
    if count_other_recent_sms(transaction, delivery) >= MAX_SMS_PER_DAY:
        return None
    return partial(sender.send, recipient.phone, compose_sms(transaction, notification, recipient))


def count_other_recent_sms(transaction: Transaction, delivery: Delivery) -> int:
    statement = select(func.count()).where(
        Delivery.user_id == delivery.user_id,
        Delivery.channel == Channel.SMS,
        col(Delivery.attempted_at) > transaction.now - timedelta(days=1),
        Delivery.id != delivery.id,
    )
    return transaction.session.exec(statement).one()
