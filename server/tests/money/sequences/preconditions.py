"""Predicates on booking rows, which decide when an action applies."""

from app.bookings.rules import is_awaiting_payment, is_payment_overdue, is_reschedulable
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


def is_movable(snapshot, booking):
    return is_reschedulable(booking, snapshot.now) and booking.pending_reschedule_id is None


def has_movable_following(snapshot, booking):
    return is_movable(snapshot, booking) and any(
        row.request_id == booking.request_id
        and row.series_position > booking.series_position
        and is_movable(snapshot, row)
        for row in snapshot.bookings
    )
