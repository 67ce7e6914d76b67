"""Lookups of bookings that several modules share."""

from collections.abc import Iterable

from sqlalchemy import BindParameter, ColumnElement, bindparam
from sqlmodel import and_, col, or_, select

from app.bookings.models import Booking, Party
from app.errors import ForbiddenError, NotFoundError
from app.runtime import Transaction
from app.users.models import User

RELOAD_BOOKINGS_STATEMENT = select(Booking).execution_options(populate_existing=True)
REQUEST_LESSONS_STATEMENT = RELOAD_BOOKINGS_STATEMENT.filter_by(request_id=bindparam("request_id"))


def get_own_booking(transaction: Transaction, user: User, booking_id: str) -> Booking:
    booking = transaction.session.get(Booking, booking_id)
    if booking is None or user.id not in (booking.learner_id, booking.teacher_id):
        raise NotFoundError(f"booking_id={booking_id!r} is not a booking of the caller")
    return booking


def ensure_party(booking: Booking, user: User, party: Party) -> None:
    if booking.get_party(user.id) != party:
        raise ForbiddenError(f"action requires party={party} of booking_id={booking.id}")


def reload_bookings(transaction: Transaction, *conditions: ColumnElement[bool]) -> list[Booking]:
    """Return the matching bookings in series order, refreshing those loaded before a lock."""
    return sort_lessons(transaction.session.exec(RELOAD_BOOKINGS_STATEMENT.where(*conditions)))


def list_request_lessons(transaction: Transaction, request_id: str) -> list[Booking]:
    parameters = {"request_id": request_id}
    return sort_lessons(transaction.session.exec(REQUEST_LESSONS_STATEMENT, params=parameters))


def sort_lessons(bookings: Iterable[Booking]) -> list[Booking]:
    return sorted(bookings, key=lambda booking: (booking.request_id, booking.series_position))


def collect_party_ids(bookings: Iterable[Booking]) -> set[str]:
    return {user_id for booking in bookings for user_id in (booking.learner_id, booking.teacher_id)}


def build_party_condition(user_ids: list[str] | BindParameter[str]) -> ColumnElement[bool]:
    return or_(col(Booking.learner_id).in_(user_ids), col(Booking.teacher_id).in_(user_ids))


def build_pair_condition(user_id: str, other_user_id: str) -> ColumnElement[bool]:
    return or_(
        and_(col(Booking.learner_id) == user_id, col(Booking.teacher_id) == other_user_id),
        and_(col(Booking.learner_id) == other_user_id, col(Booking.teacher_id) == user_id),
    )
