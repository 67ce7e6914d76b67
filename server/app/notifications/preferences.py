"""Which channel carries a user's unread notifications, and which groups they turned off."""

from collections.abc import Collection

from sqlmodel import col, delete, select

from app.notifications.kinds import Channel, NotificationGroup
from app.notifications.models import NotificationOptOut
from app.notifications.rules import RULES_BY_KIND
from app.notifications.schemas import NotificationGroupSetting, NotificationSettings
from app.transaction import Transaction
from app.users.models import Role, User
from app.users.service import lock_users


def get_fallback_channel(transaction: Transaction, user: User) -> Channel | None:
    """Return the channel for what stays unread in the app."""
    if user.email is not None:
        return Channel.EMAIL
    if user.phone is not None and transaction.runtime.integrations.sms_sender is not None:
        return Channel.SMS
    return None


def load_opt_outs(
    transaction: Transaction, user_ids: Collection[str]
) -> set[tuple[str, NotificationGroup]]:
    statement = select(NotificationOptOut).where(col(NotificationOptOut.user_id).in_(user_ids))
    return {(opt_out.user_id, opt_out.group) for opt_out in transaction.session.exec(statement)}


def list_disabled_groups(transaction: Transaction, user_id: str) -> list[NotificationGroup]:
    return sorted(group for _, group in load_opt_outs(transaction, [user_id]))


def get_notification_settings(transaction: Transaction, user: User) -> NotificationSettings:
    channel = get_fallback_channel(transaction, user)
    carried_groups = {rule.group for rule in RULES_BY_KIND.values() if channel in rule.channels}
    if user.role != Role.ADMIN:
        carried_groups.discard(NotificationGroup.STAFF_QUEUES)
    disabled_groups = list_disabled_groups(transaction, user.id)
    groups = [
        NotificationGroupSetting(group=group, is_enabled=group not in disabled_groups)
        for group in NotificationGroup
        if group in carried_groups
    ]
    return NotificationSettings(channel=channel, groups=groups)


def set_group_enabled(
    transaction: Transaction, user_id: str, group: NotificationGroup, is_enabled: bool
) -> None:
    lock_users(transaction, user_id)
    if is_enabled:
        transaction.session.exec(delete(NotificationOptOut).filter_by(user_id=user_id, group=group))
    else:
        transaction.session.merge(NotificationOptOut(user_id=user_id, group=group))
