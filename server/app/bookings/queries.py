"""Lookups of bookings that several modules share."""

from collections.abc import Iterable, Sequence

from sqlalchemy import ColumnElement
from sqlalchemy.orm import joinedload
from sqlmodel import and_, col, or_, select

from app.bookings.enums import Party
from app.bookings.models import Booking, BookingRequest
from app.errors import ForbiddenError, NotFoundError
from app.transaction import Transaction
from app.users.models import User


def get_own_booking(transaction: Transaction, user: User, booking_id: str) -> Booking:
    booking = transaction.session.get(Booking, booking_id)
    if booking is None or user.id not in (booking.learner_id, booking.teacher_id):
        raise NotFoundError(f"booking_id={booking_id!r} is not a booking of the caller")
    return booking


def get_booking_as_party(
    transaction: Transaction, user: User, booking_id: str, party: Party
) -> Booking:
    booking = get_own_booking(transaction, user, booking_id)
    ensure_party(booking, user, party)
    return booking


def get_own_booking_keys(
    transaction: Transaction, user: User, booking_id: str
) -> tuple[str, str, str]:
    """Return the request id, learner id and teacher id, without loading the rows."""
    statement = select(Booking.request_id, Booking.learner_id, Booking.teacher_id).where(
        Booking.id == booking_id, build_party_condition([user.id])
    )
    keys = transaction.session.exec(statement).first()
    if keys is None:
        raise NotFoundError(f"booking_id={booking_id!r} is not a booking of the caller")
    return keys


def ensure_party(booking: Booking, user: User, party: Party) -> None:
    if booking.get_party(user.id) != party:
        raise ForbiddenError(f"action requires party={party} of booking_id={booking.id}")


def reload_requests(transaction: Transaction, request_ids: list[str]) -> Sequence[BookingRequest]:
    """Load the requests with their lessons, in one statement."""
    statement = (
        select(BookingRequest)
        .where(col(BookingRequest.id).in_(request_ids))
        .options(joinedload(BookingRequest.lessons))  # type: ignore[arg-type]
        # This refreshes the rows that were loaded before a lock.
        .execution_options(populate_existing=True)
    )
    requests = transaction.session.exec(statement).unique().all()
    transaction.locked_rows.extend(requests)
    return requests


def collect_party_ids(rows: Iterable[Booking | BookingRequest]) -> set[str]:
    return {user_id for row in rows for user_id in (row.learner_id, row.teacher_id)}


def build_party_condition(user_ids: list[str]) -> ColumnElement[bool]:
    return or_(col(Booking.learner_id).in_(user_ids), col(Booking.teacher_id).in_(user_ids))


def build_pair_condition(user_id: str, other_user_id: str) -> ColumnElement[bool]:
    return or_(
        and_(col(Booking.learner_id) == user_id, col(Booking.teacher_id) == other_user_id),
        and_(col(Booking.learner_id) == other_user_id, col(Booking.teacher_id) == user_id),
    )
