"""Notifications about a booking."""

from datetime import datetime

from app.bookings.lifecycle.actors import Actor
from app.bookings.models import Booking
from app.notifications.kinds import NotificationKind, NotificationTopic
from app.notifications.service import notify_user, supersede_notifications
from app.transaction import Transaction


def notify_party(
    transaction: Transaction,
    booking: Booking,
    user_id: str,
    kind: NotificationKind,
    *,
    start_at: datetime | None = None,
    deadline_at: datetime | None = None,
    amount_satang: int | None = None,
    lesson_count: int | None = None,
) -> None:
    """`start_at` defaults to the booking's."""
    notify_user(
        transaction,
        user_id,
        kind,
        target_id=booking.id,
        other_user_id=booking.get_other_user_id(user_id),
        start_at=start_at or booking.start_at,
        deadline_at=deadline_at,
        amount_satang=amount_satang,
        lesson_count=lesson_count,
    )


def notify_parties(
    transaction: Transaction, booking: Booking, kind: NotificationKind, actor: Actor
) -> None:
    """Notify each party that is not the actor."""
    for user_id in (booking.learner_id, booking.teacher_id):
        if user_id != actor.user_id:
            notify_party(transaction, booking, user_id, kind)


def supersede_lesson_notifications(
    transaction: Transaction, lessons: list[Booking], topics: set[NotificationTopic]
) -> None:
    """For lessons of one request that change without a notification of their own."""
    if lessons:
        party_ids = [lessons[0].learner_id, lessons[0].teacher_id]
        supersede_notifications(transaction, party_ids, [lesson.id for lesson in lessons], topics)
