"""Predicates on booking rows, which decide when a rule of the state machine applies."""

from hypothesis.stateful import precondition

from app.bookings.rules import is_awaiting_payment, is_payment_overdue
from tests.money.invariants import FINAL_STATUSES


def is_requested(booking):
    return booking.status == "requested"


def is_unfinished(booking):
    return booking.status not in FINAL_STATUSES


def is_unfinished_series_lesson(booking):
    return is_unfinished(booking) and booking.request.lesson_count > 1


def is_payable(booking):
    return is_awaiting_payment(booking) or is_payment_overdue(booking)


def is_unreported_lesson(booking):
    return booking.confirmed_at is not None and not booking.has_open_report


def require_booking(predicate):
    return precondition(lambda machine: any(map(predicate, machine.snapshot.bookings)))
