"""Creates notifications: an inbox row, a socket event and the deliveries."""

from collections import defaultdict
from collections.abc import Collection
from datetime import datetime

from sqlmodel import col, select, update

from app.notifications.events import NewNotificationEvent, NotificationReadEvent
from app.notifications.inbox import IS_UNREAD, build_notification_item
from app.notifications.kinds import NotificationKind, NotificationTopic
from app.notifications.models import Notification
from app.notifications.rules import INITIAL_KINDS, RULES_BY_KIND, SUPERSEDED_TOPICS
from app.notifications.scheduling import (
    delete_pending_deliveries,
    schedule_fallback,
    schedule_pushes,
)
from app.transaction import Transaction
from app.users.models import User
from app.users.schemas import UserSummary
from app.users.service import get_user

NotificationsByTarget = defaultdict[str | None, list[Notification]]


def notify_user(
    transaction: Transaction,
    user_id: str,
    kind: NotificationKind,
    *,
    target_id: str | None = None,
    other_user_id: str | None = None,
    start_at: datetime | None = None,
    deadline_at: datetime | None = None,
    amount_satang: int | None = None,
    lesson_count: int | None = None,
) -> None:
    """Store a notification. The event and the deliveries follow the commit.

    The kind's text decides which values are required. `deadline_at` is the time by which the
    user must answer or pay: e-mail and SMS name it, and are not sent after it. No free text is
    accepted, so an address cannot reach a lock screen or a mailbox.
    """
    recipient = get_user(transaction, user_id)
    if recipient.deleted_at is not None:
        return

    notification = Notification(
        user_id=user_id,
        other_user_id=other_user_id,
        kind=kind,
        target_id=target_id,
        start_at=start_at,
        deadline_at=deadline_at,
        amount_satang=amount_satang,
        lesson_count=lesson_count,
        created_at=transaction.now,
    )
    supersede_earlier_notifications(transaction, notification)
    stored_notification = find_message_notification(transaction, notification)
    if stored_notification is None:
        transaction.session.add(notification)
        get_new_notifications(transaction)[target_id].append(notification)
        schedule_fallback(transaction, notification, recipient)
    else:
        notification = stored_notification
        renew_message_notification(transaction, notification, recipient)

    other_user = None
    if other_user_id is not None:
        other_user = UserSummary.model_validate(get_user(transaction, other_user_id))
    item = build_notification_item(notification, other_user, recipient.language)
    transaction.publish_event(user_id, NewNotificationEvent(notification=item))
    schedule_pushes(transaction, notification, item.title, item.body)


def find_message_notification(
    transaction: Transaction, notification: Notification
) -> Notification | None:
    """One row stands for all messages of a conversation."""
    if notification.kind != NotificationKind.MESSAGE:
        return None
    statement = select(Notification).where(
        Notification.user_id == notification.user_id,
        Notification.target_id == notification.target_id,
        Notification.kind == NotificationKind.MESSAGE,
    )
    return transaction.session.exec(statement).first()


def renew_message_notification(
    transaction: Transaction, notification: Notification, recipient: User
) -> None:
    """Move the row to the top. Only the first unread message of a conversation gets an e-mail."""
    if notification.is_read:
        delete_pending_deliveries(transaction, notification)
        schedule_fallback(transaction, notification, recipient)
    notification.is_read = False
    notification.created_at = transaction.now
    notification.title = notification.body = None


def get_new_notifications(transaction: Transaction) -> NotificationsByTarget:
    """Return the mutable record of the notifications that this transaction has added."""
    record: NotificationsByTarget = transaction.session.info.setdefault(
        "notifications", defaultdict(list)
    )
    return record


def supersede_earlier_notifications(transaction: Transaction, notification: Notification) -> None:
    user_id, target_id = notification.user_id, notification.target_id
    topic = RULES_BY_KIND[notification.kind].topic
    if topic not in SUPERSEDED_TOPICS or target_id is None or notification.kind in INITIAL_KINDS:
        return

    new_rows = [
        row
        for row in get_new_notifications(transaction)[target_id]
        if RULES_BY_KIND[row.kind].topic == topic
    ]
    # The first notification of a transaction supersedes the stored ones of both parties.
    if not any(user_id in (row.user_id, row.other_user_id) for row in new_rows):
        user_ids = {user_id, notification.other_user_id or user_id}
        supersede_notifications(transaction, user_ids, [target_id], SUPERSEDED_TOPICS[topic])
    # One transaction can apply a passed deadline, and then the payment that makes it obsolete.
    for row in new_rows:
        if row.user_id == user_id:
            row.is_read = True


def supersede_notifications(
    transaction: Transaction,
    user_ids: Collection[str],
    target_ids: Collection[str],
    topics: Collection[NotificationTopic],
) -> None:
    """Mark as read what earlier transactions said on `topics`, which also drops its deliveries."""
    kinds = [kind for kind, rule in RULES_BY_KIND.items() if rule.topic in topics]
    new_notifications = get_new_notifications(transaction)
    new_ids = [row.id for target_id in target_ids for row in new_notifications[target_id]]
    result = transaction.session.exec(
        update(Notification)
        .where(
            col(Notification.user_id).in_(user_ids),
            IS_UNREAD,
            col(Notification.target_id).in_(target_ids),
            col(Notification.kind).in_(kinds),
            col(Notification.id).not_in(new_ids),
        )
        .values(is_read=True)
        # Without a flush here, a job inserts the rows of a whole batch together.
        .execution_options(autoflush=False, synchronize_session=False)
    )
    if result.rowcount > 0:
        for user_id in user_ids:
            transaction.publish_event(user_id, NotificationReadEvent())


def retarget_notifications(
    transaction: Transaction,
    user_ids: Collection[str],
    old_target_ids: Collection[str],
    kinds: Collection[NotificationKind],
    *,
    target_id: str,
    start_at: datetime,
    deadline_at: datetime | None,
) -> None:
    """Give the unread notifications a new target and times. Their deliveries stay scheduled."""
    transaction.session.exec(
        update(Notification)
        .where(
            col(Notification.user_id).in_(user_ids),
            IS_UNREAD,
            col(Notification.target_id).in_(old_target_ids),
            col(Notification.kind).in_(kinds),
        )
        .values(target_id=target_id, start_at=start_at, deadline_at=deadline_at)
    )
