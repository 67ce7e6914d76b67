"""Locks that also apply every passed deadline, so that no result depends on the periodic job."""

from collections.abc import Sequence

from sqlmodel import col, or_, select

from app.bookings.enums import BookingTab
from app.bookings.lifecycle.expiry import apply_deadline
from app.bookings.models import Booking, BookingRequest
from app.bookings.queries import (
    build_party_condition,
    collect_party_ids,
    get_own_booking_keys,
    reload_requests,
)
from app.transaction import Transaction
from app.users.models import User
from app.users.service import lock_users


def lock_user_with_deadlines(transaction: Transaction, user_id: str, *other_user_ids: str) -> None:
    """Lock the users and apply their passed deadlines, which returns credit and slots.

    The expiry is stored before anybody else takes the slot. Otherwise a payment whose transaction
    began just before the deadline could confirm a second lesson in it.
    """
    user_ids = {user_id, *other_user_ids}
    request_ids = []
    for request_id, learner_id, teacher_id in list_passed_deadlines(transaction, *user_ids):
        request_ids.append(request_id)
        user_ids |= {learner_id, teacher_id}
    lock_users(transaction, *user_ids)
    if request_ids:
        for request in reload_requests(transaction, request_ids):
            if is_past_deadline(transaction, request):
                apply_deadline(transaction, request)


def lock_request(transaction: Transaction, request: BookingRequest) -> None:
    """Lock both parties, and refresh the request and all of its lessons."""
    lock_user_with_deadlines(transaction, request.learner_id, request.teacher_id)
    reload_requests(transaction, [request.id])


def lock_booking(transaction: Transaction, user: User, booking_id: str) -> Booking:
    """Lock both parties, and then load the booking with its request and the other lessons."""
    request_id, learner_id, teacher_id = get_own_booking_keys(transaction, user, booking_id)
    lock_user_with_deadlines(transaction, learner_id, teacher_id)
    reload_requests(transaction, [request_id])
    return transaction.session.get_one(Booking, booking_id)


def list_upcoming_party_ids(transaction: Transaction, user_id: str) -> list[str]:
    statement = select(Booking.learner_id, Booking.teacher_id).where(
        build_party_condition([user_id]), Booking.tab == BookingTab.UPCOMING
    )
    return list({party_id for row in transaction.session.exec(statement) for party_id in row})


def lock_upcoming_bookings(transaction: Transaction, user_id: str) -> Sequence[Booking]:
    """Lock the user and the other party of each of their bookings that is not final."""
    statement = (
        select(Booking)
        .where(build_party_condition([user_id]), Booking.tab == BookingTab.UPCOMING)
        .order_by(col(Booking.id))
        .execution_options(populate_existing=True)
    )
    party_ids = collect_party_ids(transaction.session.exec(statement).all())
    lock_user_with_deadlines(transaction, user_id, *party_ids)
    bookings = transaction.session.exec(statement).all()
    # A request that committed just before the lock may have added a party.
    lock_users(transaction, *(collect_party_ids(bookings) - party_ids))
    return bookings


def apply_user_deadlines(transaction: Transaction, user_id: str) -> None:
    """Prepare a read of the user's bookings or wallet. It locks only if a deadline has passed."""
    if list_passed_deadlines(transaction, user_id):
        lock_user_with_deadlines(transaction, user_id)


def apply_request_deadline(transaction: Transaction, request: BookingRequest) -> None:
    """Prepare a read of one request or its lessons. It locks only if the deadline has passed."""
    if is_past_deadline(transaction, request):
        lock_request(transaction, request)


def is_past_deadline(transaction: Transaction, request: BookingRequest) -> bool:
    return request.expires_at is not None and request.expires_at <= transaction.now


def list_passed_deadlines(
    transaction: Transaction, *user_ids: str
) -> Sequence[tuple[str, str, str]]:
    """Return the id, learner id and teacher id of the users' requests whose deadline has passed."""
    statement = select(
        BookingRequest.id, BookingRequest.learner_id, BookingRequest.teacher_id
    ).where(
        col(BookingRequest.expires_at) <= transaction.now,
        or_(
            col(BookingRequest.learner_id).in_(user_ids),
            col(BookingRequest.teacher_id).in_(user_ids),
        ),
    )
    return transaction.session.exec(statement).all()
