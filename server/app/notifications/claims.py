"""Claims the deliveries that are due, and drops those that must not be sent any more."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import partial

from sqlmodel import col, func, select

from app.metrics import JOB_LAG
from app.notifications.attempts import MAX_ATTEMPT_COUNT, Attempt, SendFunction, start_attempt
from app.notifications.composition import compose_email, compose_sms
from app.notifications.device_tokens import list_device_tokens
from app.notifications.kinds import Channel, NotificationTopic
from app.notifications.models import Delivery, Notification
from app.notifications.preferences import load_opt_outs
from app.notifications.rendering import render_notification
from app.notifications.rules import RULES_BY_KIND
from app.transaction import Transaction
from app.users.models import User
from app.users.service import load_user_summaries

# A batch is sent concurrently, so it is no larger than the SMTP sender's connection limit.
BATCH_SIZE = 20
MAX_SMS_PER_DAY = 10


@dataclass(frozen=True)
class Claim:
    """A locked delivery, with what is needed to compose it."""

    delivery: Delivery
    notification: Notification
    recipient: User
    other_user_name: str | None
    is_opted_out: bool


def claim_due_deliveries(transaction: Transaction) -> list[Attempt] | None:
    """Start an attempt for each sendable delivery of one batch. Return None if none is due."""
    rows = lock_due_deliveries(transaction)
    oldest_due_at = min((row[0].due_at for row in rows if row[0].due_at), default=transaction.now)
    JOB_LAG.labels("send_delivery").set((transaction.now - oldest_due_at).total_seconds())
    if not rows:
        return None

    opt_outs = load_opt_outs(transaction, [recipient.id for _, _, recipient in rows])
    other_user_ids = [row.other_user_id for _, row, _ in rows if row.other_user_id]
    other_users = load_user_summaries(transaction, other_user_ids)

    attempts = []
    for delivery, notification, recipient in rows:
        other_user_id = notification.other_user_id
        claim = Claim(
            delivery=delivery,
            notification=notification,
            recipient=recipient,
            other_user_name=other_users[other_user_id].name if other_user_id else None,
            is_opted_out=(recipient.id, RULES_BY_KIND[notification.kind].group) in opt_outs,
        )
        send = prepare_delivery(transaction, claim)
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
    is_reminder = RULES_BY_KIND[notification.kind].topic == NotificationTopic.REMINDER
    valid_until = notification.start_at if is_reminder else notification.deadline_at
    return notification.is_read or (valid_until is not None and valid_until <= now)


def prepare_delivery(transaction: Transaction, claim: Claim) -> SendFunction | None:
    """Return the call that sends the delivery, or None if it is to be dropped."""
    delivery = claim.delivery
    is_exhausted = delivery.attempt_count >= MAX_ATTEMPT_COUNT
    if is_exhausted or is_obsolete(claim.notification, transaction.now):
        return None
    if delivery.device_token is not None:
        return prepare_push(transaction, claim, delivery.device_token)
    if claim.is_opted_out:
        return None
    if delivery.channel == Channel.SMS:
        return prepare_sms(transaction, claim)
    return prepare_email(transaction, claim)


def prepare_push(transaction: Transaction, claim: Claim, token: str) -> SendFunction | None:
    sender = transaction.runtime.integrations.push_sender
    if sender is None or token not in list_device_tokens(transaction, claim.recipient.id):
        return None
    text = render_notification(claim.notification, claim.other_user_name, claim.recipient.language)
    return partial(sender.send, token, text.title, text.body)


def prepare_email(transaction: Transaction, claim: Claim) -> SendFunction | None:
    if claim.recipient.email is None:
        return None
    email = compose_email(transaction, claim.notification, claim.recipient, claim.other_user_name)
    return partial(transaction.runtime.integrations.email_sender.send, claim.recipient.email, email)


def prepare_sms(transaction: Transaction, claim: Claim) -> SendFunction | None:
    sender = transaction.runtime.integrations.sms_sender
    if sender is None or claim.recipient.phone is None:
        return None
    if count_other_recent_sms(transaction, claim.delivery) >= MAX_SMS_PER_DAY:
        return None
    text = compose_sms(transaction, claim.notification, claim.recipient, claim.other_user_name)
    return partial(sender.send, claim.recipient.phone, text)


def count_other_recent_sms(transaction: Transaction, delivery: Delivery) -> int:
    statement = select(func.count()).where(
        Delivery.user_id == delivery.user_id,
        Delivery.channel == Channel.SMS,
        col(Delivery.attempted_at) > transaction.now - timedelta(days=1),
        Delivery.id != delivery.id,
    )
    return transaction.session.exec(statement).one()
