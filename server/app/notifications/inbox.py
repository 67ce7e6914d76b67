"""Lists a user's notifications and marks them as read."""

from collections.abc import Sequence

from sqlalchemy import ColumnElement
from sqlmodel import col, false, select, update

from app.counts import select_badge_count
from app.errors import NotFoundError
from app.languages import Language
from app.notifications.events import NotificationReadEvent
from app.notifications.kinds import NotificationTargetType
from app.notifications.models import Notification
from app.notifications.rendering import render_notification
from app.notifications.rules import RULES_BY_KIND
from app.notifications.schemas import NotificationItem, NotificationTarget
from app.pagination import Page, PageOrder, fetch_page
from app.transaction import Transaction
from app.users.models import User
from app.users.schemas import UserSummary
from app.users.service import load_user_summaries, lock_users

NEWEST_FIRST = PageOrder(col(Notification.created_at), col(Notification.id), descending=True)
IS_UNREAD = col(Notification.is_read) == false()


def build_notification_item(
    notification: Notification, other_user: UserSummary | None, language: Language
) -> NotificationItem:
    text = render_notification(notification, other_user.name if other_user else None, language)
    target_type = RULES_BY_KIND[notification.kind].target_type
    return NotificationItem(
        id=notification.id,
        kind=notification.kind,
        title=text.title,
        body=text.body,
        target=NotificationTarget(type=target_type, id=notification.target_id),
        other_user=other_user,
        is_read=notification.is_read,
        created_at=notification.created_at,
    )


def build_notification_items(
    transaction: Transaction, notifications: Sequence[Notification], language: Language
) -> list[NotificationItem]:
    other_user_ids = [row.other_user_id for row in notifications if row.other_user_id]
    users = load_user_summaries(transaction, other_user_ids)
    return [
        build_notification_item(
            row, users[row.other_user_id] if row.other_user_id else None, language
        )
        for row in notifications
    ]


def list_notifications(
    transaction: Transaction, user: User, cursor: str | None
) -> Page[NotificationItem]:
    statement = select(Notification).where(Notification.user_id == user.id)
    rows, next_cursor = fetch_page(transaction.session, statement, NEWEST_FIRST, cursor)
    items = build_notification_items(transaction, rows, user.language)
    return Page(items=items, next_cursor=next_cursor)


def list_all_notifications(transaction: Transaction, user: User) -> list[NotificationItem]:
    statement = select(Notification).where(Notification.user_id == user.id)
    rows = transaction.session.exec(statement.order_by(col(Notification.created_at))).all()
    return build_notification_items(transaction, rows, user.language)


def count_unread_notifications(transaction: Transaction, user_id: str) -> int:
    unread_count = select_badge_count(col(Notification.user_id) == user_id, IS_UNREAD)
    return transaction.session.exec(select(unread_count)).one()


def mark_notification_read(transaction: Transaction, user_id: str, notification_id: str) -> None:
    lock_users(transaction, user_id)
    notification = transaction.session.get(Notification, notification_id)
    if notification is None or notification.user_id != user_id:
        raise NotFoundError(f"notification_id={notification_id!r} is not in the caller's inbox")
    set_read_flags(transaction, user_id, col(Notification.id) == notification_id)


def mark_all_notifications_read(
    transaction: Transaction,
    user_id: str,
    target_type: NotificationTargetType | None,
    target_id: str | None,
) -> None:
    conditions: list[ColumnElement[bool]] = []
    if target_type is not None:
        kinds = [kind for kind, rule in RULES_BY_KIND.items() if rule.target_type == target_type]
        conditions.append(col(Notification.kind).in_(kinds))
    if target_id is not None:
        conditions.append(col(Notification.target_id) == target_id)
    lock_users(transaction, user_id)
    set_read_flags(transaction, user_id, *conditions)


def mark_conversation_notifications_read(
    transaction: Transaction, user_id: str, conversation_id: str
) -> None:
    """Mark the conversation's message and missed-call rows. The caller holds the user's lock."""
    set_read_flags(transaction, user_id, col(Notification.target_id) == conversation_id)


def set_read_flags(
    transaction: Transaction, user_id: str, *conditions: ColumnElement[bool]
) -> None:
    result = transaction.session.exec(
        update(Notification)
        .where(col(Notification.user_id) == user_id, IS_UNREAD, *conditions)
        .values(is_read=True)
    )
    if result.rowcount > 0:
        transaction.publish_event(user_id, NotificationReadEvent())
