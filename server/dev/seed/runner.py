"""Fills an empty database, in one transaction."""

from dataclasses import dataclass, replace
from datetime import datetime, timedelta

from sqlmodel import col, delete, update

import app.registry  # noqa: F401  (defines every table)
from app.config import Settings
from app.notifications.models import Delivery, Notification
from app.public_pages.service import set_page_enabled
from app.runtime import Runtime
from app.search.indexing import register_search_indexing
from app.transaction import Transaction
from dev.fakes import CodeLog, create_dev_integrations
from dev.logins import TEACHER_LOGIN
from dev.seed.availability import seed_availability
from dev.seed.bookings import seed_bookings
from dev.seed.chats import seed_chats
from dev.seed.context import SeedContext
from dev.seed.history import seed_history
from dev.seed.payments import seed_claimed_bookings
from dev.seed.regulars import seed_regulars
from dev.seed.staff_queues import seed_name_change, seed_reports, seed_withdrawals
from dev.seed.teachers import seed_applicants, seed_teachers
from dev.seed.users import seed_users

MAX_UNREAD_NOTIFICATION_AGE = timedelta(hours=6)


@dataclass(frozen=True)
class FixedClock:
    time: datetime

    def get_time(self) -> datetime:
        return self.time


def mark_old_notifications_read(context: SeedContext) -> None:
    exceeds_max_age = col(Notification.created_at) < context.seed_time - MAX_UNREAD_NOTIFICATION_AGE
    context.transaction.session.exec(
        update(Notification).where(exceeds_max_age).values(is_read=True)
    )


def seed_public_page(context: SeedContext) -> None:
    [teacher] = [user for user in context.users.values() if user.email == TEACHER_LOGIN]
    set_page_enabled(context.transaction, teacher.id, is_enabled=True)


def insert_seed(transaction: Transaction) -> None:
    context = SeedContext(transaction)
    seed_teachers(context)
    seed_applicants(context)
    seed_users(context)
    seed_history(context)
    seed_bookings(context)
    seed_regulars(context)
    seed_claimed_bookings(context)
    seed_availability(context)
    seed_chats(context)
    seed_withdrawals(context)
    seed_reports(context)
    seed_name_change(context)
    seed_public_page(context)
    mark_old_notifications_read(context)
    # The seeded events are in the past, so nothing is left to send.
    transaction.session.exec(delete(Delivery))


async def seed_database(settings: Settings, seed_time: datetime) -> None:
    register_search_indexing()
    integrations = create_dev_integrations(FixedClock(seed_time), CodeLog())
    runtime = Runtime(settings, replace(integrations, push_sender=None))
    try:
        await runtime.run_transaction(insert_seed)
    finally:
        await runtime.release_resources()
