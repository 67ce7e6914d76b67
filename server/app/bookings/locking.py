"""Locks that also apply every passed deadline, so that no result depends on the periodic job."""

from sqlalchemy import bindparam
from sqlmodel import col, select

from app.bookings.expiry import apply_deadlines
from app.bookings.models import Booking, BookingTab
from app.bookings.queries import (
    build_party_condition,
    collect_party_ids,
    get_own_booking,
    list_request_lessons,
    reload_bookings,
)
from app.runtime import Transaction
from app.users.models import User
from app.users.service import lock_users

# Most requests run this and find nothing, and the driver's cost grows with the column count.
OVERDUE_IDS_STATEMENT = select(Booking.id).where(
    col(Booking.expires_at) <= bindparam("now"), build_party_condition(bindparam("user_ids"))
)


def lock_user_with_deadlines(transaction: Transaction, user_id: str, *other_user_ids: str) -> None:
    """Lock the users and expire their overdue bookings, which returns credit and slots.

    The expiry is stored before anybody else takes the slot. Otherwise a payment whose transaction
    began just before the deadline could confirm a second lesson in it.
    """
    user_ids = (user_id, *other_user_ids)
    overdue_bookings = list_overdue_bookings(transaction, *user_ids)
    lock_users(transaction, *user_ids, *collect_party_ids(overdue_bookings))
    if overdue_bookings:
        still_overdue_bookings = reload_bookings(
            transaction,
            col(Booking.id).in_([booking.id for booking in overdue_bookings]),
            col(Booking.expires_at) <= transaction.now,
        )
        apply_deadlines(transaction, still_overdue_bookings)


def lock_request(transaction: Transaction, booking: Booking) -> list[Booking]:
    """Lock both parties, refresh `booking` and return every lesson of its request."""
    lock_user_with_deadlines(transaction, booking.learner_id, booking.teacher_id)
    return list_request_lessons(transaction, booking.request_id)


def lock_booking(transaction: Transaction, user: User, booking_id: str) -> Booking:
    booking = get_own_booking(transaction, user, booking_id)
    lock_request(transaction, booking)
    return booking


def lock_upcoming_bookings(transaction: Transaction, user_id: str) -> list[Booking]:
    """Lock the user and the other party of each of their upcoming bookings."""
    conditions = (build_party_condition([user_id]), col(Booking.tab) == BookingTab.UPCOMING)
    party_ids = collect_party_ids(reload_bookings(transaction, *conditions))
    lock_user_with_deadlines(transaction, user_id, *party_ids)
    bookings = reload_bookings(transaction, *conditions)
    # A request that committed just before the lock may have added a party.
    lock_users(transaction, *(collect_party_ids(bookings) - party_ids))
    return bookings


def apply_user_deadlines(transaction: Transaction, user_id: str) -> None:
    """Prepare a read of the user's bookings or wallet. It locks only if a deadline has passed."""
    if list_overdue_bookings(transaction, user_id):
        lock_user_with_deadlines(transaction, user_id)


def apply_booking_deadline(transaction: Transaction, booking: Booking) -> None:
    """Prepare a read of one booking. It locks only if the deadline has passed."""
    if booking.expires_at is not None and booking.expires_at <= transaction.now:
        lock_request(transaction, booking)


def list_current_lessons(transaction: Transaction, request_id: str) -> list[Booking]:
    """Return the lessons of a request for a read. It locks only if a deadline has passed."""
    lessons = list_request_lessons(transaction, request_id)
    for lesson in lessons:
        apply_booking_deadline(transaction, lesson)
    return lessons


def list_overdue_bookings(transaction: Transaction, *user_ids: str) -> list[Booking]:
    parameters = {"now": transaction.now, "user_ids": user_ids}
    booking_ids = transaction.session.exec(OVERDUE_IDS_STATEMENT, params=parameters).all()
    if not booking_ids:
        return []
    return reload_bookings(transaction, col(Booking.id).in_(booking_ids))
