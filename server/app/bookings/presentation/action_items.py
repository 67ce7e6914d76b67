"""What awaits a learner: accepted requests to pay, and proposals to answer."""

from collections.abc import Sequence

from sqlmodel import col, select

from app.bookings.enums import PAYABLE_STATES, BookingTab
from app.bookings.lifecycle.locking import apply_user_deadlines
from app.bookings.models import Booking, BookingRequest, RescheduleRequest
from app.bookings.presentation.payment_views import build_payment_due
from app.bookings.presentation.views import build_list_items
from app.bookings.schemas import ActionItems, UnpaidRequest
from app.transaction import Transaction
from app.users.models import User

MAX_ITEM_COUNT = 5


def get_action_items(transaction: Transaction, learner: User) -> ActionItems:
    apply_user_deadlines(transaction, learner.id)
    return ActionItems(
        unpaid_requests=list_unpaid_requests(transaction, learner),
        proposals=build_list_items(
            transaction, learner, list_proposed_lessons(transaction, learner)
        ),
    )


def list_unpaid_requests(transaction: Transaction, learner: User) -> list[UnpaidRequest]:
    requests = transaction.session.exec(
        select(BookingRequest)
        .where(
            BookingRequest.learner_id == learner.id,
            col(BookingRequest.expires_at) > transaction.now,
            col(BookingRequest.state).in_(PAYABLE_STATES),
        )
        .order_by(col(BookingRequest.expires_at))
        .limit(MAX_ITEM_COUNT)
    ).all()
    amounts_due = []
    for request in requests:
        due = build_payment_due(transaction, request)
        if due is not None and (due.lesson_count > 0 or not is_rebooked(transaction, request)):
            amounts_due.append(due)
    lessons = [transaction.session.get_one(Booking, due.booking_id) for due in amounts_due]
    return [
        UnpaidRequest(booking=item, payment_due=due)
        for item, due in zip(
            build_list_items(transaction, learner, lessons), amounts_due, strict=True
        )
    ]


def is_rebooked(transaction: Transaction, request: BookingRequest) -> bool:
    """Whether the learner has sent the teacher a later request. Ids sort by creation."""
    statement = select(BookingRequest.id).where(
        BookingRequest.learner_id == request.learner_id,
        BookingRequest.teacher_id == request.teacher_id,
        BookingRequest.id > request.id,
    )
    return transaction.session.exec(statement.limit(1)).first() is not None


def list_proposed_lessons(transaction: Transaction, learner: User) -> Sequence[Booking]:
    return transaction.session.exec(
        select(Booking)
        .join(RescheduleRequest, col(RescheduleRequest.id) == Booking.pending_reschedule_id)
        .where(
            Booking.learner_id == learner.id,
            Booking.tab == BookingTab.UPCOMING,
            RescheduleRequest.booking_id == Booking.id,
            RescheduleRequest.proposed_by != learner.id,
            RescheduleRequest.expires_at > transaction.now,
        )
        .order_by(col(RescheduleRequest.expires_at))
        .limit(MAX_ITEM_COUNT)
    ).all()
