"""Reminders of confirmed lessons. `Booking.remind_at` holds the time of the next one."""

from datetime import timedelta

from app.bookings.lifecycle.actors import SYSTEM_ACTOR
from app.bookings.models import Booking
from app.bookings.notices.notifications import notify_parties
from app.bookings.requesting.continuation import MAX_REMAINING_LESSON_COUNT, offer_continuation_once
from app.notifications.kinds import NotificationKind
from app.transaction import Transaction

DAY_REMINDER_LEAD_TIME = timedelta(hours=24)
HOUR_REMINDER_LEAD_TIME = timedelta(hours=1)


def schedule_next_reminder(transaction: Transaction, booking: Booking) -> None:
    reminder_times = (
        booking.start_at - DAY_REMINDER_LEAD_TIME,
        booking.start_at - HOUR_REMINDER_LEAD_TIME,
    )
    booking.remind_at = next((time for time in reminder_times if time > transaction.now), None)


def send_lesson_reminder(transaction: Transaction, booking: Booking) -> None:
    """After an outage, only the latest reminder is sent, and none once the lesson has started."""
    schedule_next_reminder(transaction, booking)
    if transaction.now < booking.start_at - HOUR_REMINDER_LEAD_TIME:
        notify_parties(transaction, booking, NotificationKind.REMINDER_DAY, SYSTEM_ACTOR)
    elif transaction.now < booking.start_at:
        notify_parties(transaction, booking, NotificationKind.REMINDER_HOUR, SYSTEM_ACTOR)
    # Completing a lesson offers the next term, but the earlier ones may be cancelled or overdue.
    if booking.request.lesson_count - booking.series_position < MAX_REMAINING_LESSON_COUNT:
        offer_continuation_once(transaction, booking)
