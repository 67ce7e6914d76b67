"""The only writer of a request's state, deadline and payment reminder."""

from datetime import datetime, timedelta

from app.bookings.enums import RequestState as State
from app.bookings.lifecycle.transitions import update_tab
from app.bookings.models import BookingRequest
from app.bookings.rules import PAYMENT_TIMEOUT, get_last_payment_time, get_reply_deadline
from app.transaction import Transaction

PAYMENT_REMINDER_LEAD_TIME = timedelta(hours=2)

NEXT_STATES: dict[State, set[State]] = {
    State.AWAITING_ANSWER: {State.AWAITING_PAYMENT, State.CONFIRMED, State.CLOSED},
    State.AWAITING_PAYMENT: {State.PAYMENT_OVERDUE, State.CONFIRMED, State.CLOSED},
    State.PAYMENT_OVERDUE: {State.AWAITING_PAYMENT, State.CLOSED},
    State.CONFIRMED: set(),
    State.CLOSED: set(),
}


def change_request_state(transaction: Transaction, request: BookingRequest, state: State) -> None:
    """The caller has given the lessons the status that belongs to `state`."""
    if state not in NEXT_STATES[request.state]:
        raise ValueError(f"request_id={request.id} cannot go from {request.state} to {state}")
    if request.state == State.AWAITING_ANSWER and state != State.CLOSED:
        request.accepted_at = transaction.now
    request.state = state
    reset_deadline(transaction, request)
    for lesson in request.lessons:
        update_tab(lesson)


def reset_deadline(transaction: Transaction, request: BookingRequest) -> None:
    """Derive the deadline from the state and the first lesson. `PAYMENT_TIMEOUT` starts again."""
    request.expires_at = calculate_deadline(request, transaction.now)
    request.remind_at = calculate_reminder_time(request, transaction.now)


def schedule_reminder_now(transaction: Transaction, request: BookingRequest) -> None:
    """The teacher's lock suffices. The job that sends the reminder locks the learner too."""
    request.remind_at = transaction.now


def mark_request_reminded(request: BookingRequest) -> None:
    request.is_reminded = True
    request.remind_at = None


def calculate_deadline(request: BookingRequest, now: datetime) -> datetime | None:
    match request.state:
        case State.AWAITING_ANSWER:
            return get_reply_deadline(request)
        case State.AWAITING_PAYMENT:
            return now + PAYMENT_TIMEOUT
        case State.PAYMENT_OVERDUE:
            return get_last_payment_time(request)
        case State.CONFIRMED | State.CLOSED:
            return None


def calculate_reminder_time(request: BookingRequest, now: datetime) -> datetime | None:
    if request.state != State.PAYMENT_OVERDUE or request.is_reminded:
        return None
    deadline = get_last_payment_time(request)
    return deadline - min(PAYMENT_REMINDER_LEAD_TIME, (deadline - now) / 2)
