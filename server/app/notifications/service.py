"""Creates notifications: an inbox row, a socket event and a push."""

from datetime import datetime

from sqlmodel import col, delete

from app.notifications.events import NewNotificationEvent
from app.notifications.inbox import build_notification_item
from app.notifications.kinds import NotificationKind
from app.notifications.models import Notification
from app.notifications.push import send_pushes
from app.runtime import Transaction
from app.texts import format_baht, format_bangkok_date, format_bangkok_time, render_texts
from app.users.schemas import UserSummary
from app.users.service import get_user


def notify_user(
    transaction: Transaction,
    user_id: str,
    kind: NotificationKind,
    *,
    target_id: str | None = None,
    other_user_id: str | None = None,
    start_at: datetime | None = None,
    amount_satang: int | None = None,
) -> None:
    """Notify the user in their language. The event and the push follow the commit.

    A booking kind takes the booking's id as `target_id`, `other_user_id` and `start_at`. A
    conversation kind takes the conversation's id and `other_user_id`. A wallet kind takes
    `amount_satang`. No free text is accepted, so an address cannot reach a lock screen.
    """
    recipient = get_user(transaction, user_id)
    if recipient.deleted_at is not None:
        return

    values = {}
    other_user = None
    if other_user_id is not None:
        other_user = UserSummary.model_validate(get_user(transaction, other_user_id))
        values["name"] = other_user.name
    if start_at is not None:
        values["date"] = format_bangkok_date(start_at, recipient.language)
        values["time"] = format_bangkok_time(start_at)
    if amount_satang is not None:
        values["amount"] = format_baht(amount_satang, recipient.language)

    texts = render_texts(recipient.language, kind, values)
    notification = Notification(
        user_id=user_id,
        other_user_id=other_user_id,
        kind=kind,
        target_id=target_id,
        title=texts["title"],
        body=texts["body"],
        created_at=transaction.now,
    )
    deliver_notification(transaction, notification, other_user)


def deliver_notification(
    transaction: Transaction, notification: Notification, other_user: UserSummary | None
) -> None:
    if notification.kind == NotificationKind.MESSAGE:
        delete_superseded_notifications(transaction, notification)
    transaction.session.add(notification)

    item = build_notification_item(notification, other_user)
    transaction.publish_event(notification.user_id, NewNotificationEvent(notification=item))
    push_sender = transaction.runtime.integrations.push_sender
    if push_sender is not None:
        transaction.add_background_task(send_pushes, push_sender, notification)


def delete_superseded_notifications(transaction: Transaction, notification: Notification) -> None:
    transaction.session.exec(
        delete(Notification).where(
            col(Notification.user_id) == notification.user_id,
            col(Notification.target_id) == notification.target_id,
            col(Notification.kind) == notification.kind,
        )
    )
