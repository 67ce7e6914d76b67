"""What happens to bookings whose `expires_at` has passed."""

from itertools import groupby

from app.bookings.escrow import settle_booking
from app.bookings.models import Booking, BookingStatus, BookingTab
from app.bookings.pricing import calculate_full_refund
from app.bookings.rules import REGENERATION_PERIOD
from app.bookings.transitions import (
    SYSTEM_ACTOR,
    change_status,
    notify_parties,
    publish_booking_event,
)
from app.notifications.kinds import NotificationKind
from app.runtime import Transaction


def apply_deadlines(transaction: Transaction, overdue_bookings: list[Booking]) -> None:
    """The overdue lessons of one request are adjacent, and share their status and deadline."""
    for _, group in groupby(overdue_bookings, key=lambda booking: booking.request_id):
        lessons = list(group)
        if lessons[0].status == BookingStatus.EXPIRED:
            end_regeneration_period(transaction, lessons)
        else:
            expire_lessons(transaction, lessons)


def expire_lessons(transaction: Transaction, lessons: list[Booking]) -> None:
    for lesson in lessons:
        change_status(transaction, lesson, BookingStatus.EXPIRED, SYSTEM_ACTOR, lesson.expires_at)
        settle_booking(transaction, lesson, calculate_full_refund(lesson))
    start_regeneration_period(transaction, lessons)
    notify_parties(transaction, lessons[0], NotificationKind.BOOKING_EXPIRED, SYSTEM_ACTOR)


def start_regeneration_period(transaction: Transaction, lessons: list[Booking]) -> None:
    first_lesson = lessons[0]
    if first_lesson.accepted_at is None:
        return
    deadline = min(first_lesson.accepted_at + REGENERATION_PERIOD, first_lesson.start_at)
    if transaction.now < deadline:
        for lesson in lessons:
            lesson.expires_at = deadline
            lesson.tab = BookingTab.UPCOMING


def end_regeneration_period(transaction: Transaction, lessons: list[Booking]) -> None:
    for lesson in lessons:
        lesson.expires_at = None
        lesson.tab = BookingTab.CANCELLED
        publish_booking_event(transaction, lesson)
