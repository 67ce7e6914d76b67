"""My bookings and the next lesson."""

from collections.abc import Sequence

from sqlalchemy import ColumnElement
from sqlmodel import col, func, or_, select, text

from app.bookings.enums import SLOT_HOLDING_STATUSES, BookingStatus, BookingTab, Party
from app.bookings.input_schemas import BookingListQuery
from app.bookings.lifecycle.locking import apply_user_deadlines
from app.bookings.models import Booking, BookingRequest
from app.bookings.presentation.views import build_list_items
from app.bookings.rules import IN_PROGRESS_STATUSES
from app.bookings.scheduling.schedules import MAX_OCCUPIED_DURATION
from app.bookings.schemas import (
    BookingListItem,
    NextLesson,
)
from app.pagination import Page, PageOrder, fetch_page
from app.transaction import Transaction
from app.users.models import Role, User

EARLIEST_FIRST = PageOrder(col(Booking.start_at), col(Booking.id), descending=False)
LATEST_FIRST = PageOrder(col(Booking.start_at), col(Booking.id), descending=True)


def list_bookings(
    transaction: Transaction, user: User, query: BookingListQuery
) -> Page[BookingListItem]:
    apply_user_deadlines(transaction, user.id)
    default_role = Party.TEACHER if user.role == Role.TEACHER else Party.LEARNER
    if (query.role or default_role) == Party.TEACHER:
        own_id_column, other_id_column = col(Booking.teacher_id), col(Booking.learner_id)
    else:
        own_id_column, other_id_column = col(Booking.learner_id), col(Booking.teacher_id)

    statement = select(Booking).where(own_id_column == user.id)
    if query.tab is not None:
        statement = statement.where(Booking.tab == query.tab)
    if query.other_user_id is not None:
        statement = statement.where(other_id_column == query.other_user_id)
    order = EARLIEST_FIRST if query.tab == BookingTab.UPCOMING else LATEST_FIRST
    bookings, next_cursor = fetch_page(transaction.session, statement, order, query.cursor)
    return Page(items=build_list_items(transaction, user, bookings), next_cursor=next_cursor)


def get_next_lesson(transaction: Transaction, learner: User) -> NextLesson:
    booking = find_next_booking(
        transaction, col(Booking.learner_id) == learner.id, SLOT_HOLDING_STATUSES
    )
    if booking is None:
        return NextLesson(booking=None)
    return NextLesson(booking=build_list_items(transaction, learner, [booking])[0])


def find_next_booking(
    transaction: Transaction, condition: ColumnElement[bool], statuses: Sequence[BookingStatus]
) -> Booking | None:
    now = transaction.now
    end_at = func.timestampadd(text("MINUTE"), Booking.duration_min, Booking.start_at)
    return transaction.session.exec(
        select(Booking)
        .join(BookingRequest)
        .where(
            condition,
            Booking.tab == BookingTab.UPCOMING,
            Booking.start_at > now - MAX_OCCUPIED_DURATION,
            col(Booking.status).in_(statuses),
            or_(end_at > now, col(Booking.status).in_(IN_PROGRESS_STATUSES)),
            or_(col(BookingRequest.expires_at).is_(None), col(BookingRequest.expires_at) > now),
        )
        .order_by(col(Booking.start_at))
        .limit(1)
    ).first()
