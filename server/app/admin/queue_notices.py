"""Tells staff once when a queue becomes non-empty."""

from datetime import timedelta

from sqlmodel import Field, SQLModel, delete, insert, select

from app.admin.queues import get_queue_sizes
from app.database import ID_LENGTH, TABLE_OPTIONS
from app.jobs import PeriodicJob
from app.notifications.kinds import NotificationKind, NotificationTopic
from app.notifications.service import notify_user, supersede_notifications
from app.runtime import Runtime
from app.transaction import Transaction
from app.users.models import Role, User
from app.users.service import IS_ACTIVE, lock_users


class AnnouncedQueue(SQLModel, table=True):
    """Staff were told of this queue, and it has not been empty since."""

    __tablename__ = "announced_queues"
    __table_args__ = (TABLE_OPTIONS,)

    name: str = Field(primary_key=True, max_length=ID_LENGTH)


async def announce_staff_queues(runtime: Runtime) -> None:
    await runtime.run_transaction(update_announcements)


def update_announcements(transaction: Transaction) -> None:
    sizes = get_queue_sizes(transaction)
    queues = [
        ("applications", sizes.application_count, NotificationKind.APPLICATIONS_QUEUED),
        ("names", sizes.name_change_count, NotificationKind.NAMES_QUEUED),
        ("payments", sizes.payment_claim_count, NotificationKind.PAYMENTS_QUEUED),
        ("withdrawals", sizes.withdrawal_count, NotificationKind.WITHDRAWALS_QUEUED),
        ("reports", sizes.report_count, NotificationKind.REPORTS_QUEUED),
    ]
    announced_names = set(transaction.session.exec(select(AnnouncedQueue.name)))
    for name, size, kind in queues:
        if size > 0 and name not in announced_names:
            announce_queue(transaction, name, kind)
        elif size == 0 and name in announced_names:
            retract_announcement(transaction, name)


def lock_admins(transaction: Transaction) -> list[str]:
    admin_ids = transaction.session.exec(select(User.id).where(User.role == Role.ADMIN, IS_ACTIVE))
    return list(lock_users(transaction, *admin_ids))


def announce_queue(transaction: Transaction, name: str, kind: NotificationKind) -> None:
    admin_ids = lock_admins(transaction)
    # Of several instances, only the one that inserts the row notifies.
    statement = insert(AnnouncedQueue).values(name=name).prefix_with("IGNORE")
    if admin_ids and transaction.session.exec(statement).rowcount > 0:
        for admin_id in admin_ids:
            notify_user(transaction, admin_id, kind, target_id=name)


def retract_announcement(transaction: Transaction, name: str) -> None:
    admin_ids = lock_admins(transaction)
    transaction.session.exec(delete(AnnouncedQueue).filter_by(name=name))
    supersede_notifications(transaction, admin_ids, [name], [NotificationTopic.QUEUE_SIZE])


QUEUE_NOTICE_JOBS = [PeriodicJob(announce_staff_queues, timedelta(seconds=5))]
