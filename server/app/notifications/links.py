"""The HTTPS links in e-mails and SMS. Without PUBLIC_URL there are none."""

from app.digests import calculate_digest
from app.notifications.kinds import NotificationGroup
from app.notifications.models import Notification
from app.notifications.rules import RULES_BY_KIND
from app.transaction import Transaction


def build_target_url(transaction: Transaction, notification: Notification) -> str | None:
    path = f"/open/{RULES_BY_KIND[notification.kind].target_type}"
    if notification.target_id is not None:
        path += f"/{notification.target_id}"
    return transaction.runtime.settings.build_public_url(path)


def calculate_unsubscribe_signature(
    transaction: Transaction, user_id: str, group: NotificationGroup
) -> str:
    return calculate_digest(transaction, "unsubscribe", f"{user_id}:{group}")


def build_unsubscribe_url(
    transaction: Transaction, user_id: str, group: NotificationGroup
) -> str | None:
    signature = calculate_unsubscribe_signature(transaction, user_id, group)
    path = f"/unsubscribe/{user_id}/{group}/{signature}"
    return transaction.runtime.settings.build_public_url(path)
