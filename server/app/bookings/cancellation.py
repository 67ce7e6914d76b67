"""Cancellation by the learner or the teacher."""

from app.bookings import rules
from app.bookings.actors import get_party_actor
from app.bookings.confirmation import reconcile_request
from app.bookings.errors import InvalidTransitionError, RefundChangedError
from app.bookings.escrow import settle_booking
from app.bookings.locking import lock_request
from app.bookings.models import ActorRole, Booking, BookingStatus, Party
from app.bookings.notifications import notify_parties
from app.bookings.queries import get_own_booking
from app.bookings.transitions import (
    change_status,
    ensure_transition_allowed,
)
from app.notifications.kinds import NotificationKind
from app.runtime import Transaction
from app.users.models import User


def cancel_booking(
    transaction: Transaction, user: User, booking_id: str, expected_refund_satang: int
) -> Booking:
    booking = get_own_booking(transaction, user, booking_id)
    request = lock_request(transaction, booking)
    role = ActorRole(booking.get_party(user.id))
    ensure_transition_allowed(booking, BookingStatus.CANCELLED, role)
    cancel_lessons(transaction, user, [booking], expected_refund_satang)
    reconcile_request(transaction, request)
    return booking


def cancel_remaining_lessons(
    transaction: Transaction, user: User, booking_id: str, expected_refund_satang: int
) -> Booking:
    """Cancel every lesson of the booking's series that is yet to start."""
    booking = get_own_booking(transaction, user, booking_id)
    request = lock_request(transaction, booking)
    lessons = rules.list_remaining_lessons(request.lessons, transaction.now)
    if not lessons:
        raise InvalidTransitionError(f"request_id={request.id} has no remaining lesson")
    cancel_lessons(transaction, user, lessons, expected_refund_satang)
    reconcile_request(transaction, request)
    return booking


def cancel_lessons(
    transaction: Transaction, user: User, lessons: list[Booking], expected_refund_satang: int
) -> None:
    party = lessons[0].get_party(user.id)
    refund_satang = rules.calculate_refund_satang(lessons, party, transaction.now)
    if refund_satang != expected_refund_satang:
        raise RefundChangedError(f"{refund_satang=} differs from {expected_refund_satang=}")

    actor = get_party_actor(lessons[0], user.id)
    for lesson in lessons:
        rule = rules.get_cancellation_rule(lesson, party, transaction.now)
        settlement = rules.calculate_cancellation(lesson, party, transaction.now)
        change_status(transaction, lesson, BookingStatus.CANCELLED, actor)
        is_teacher_absent = rule == rules.CancellationRule.TEACHER_ABSENT
        lesson.cancelled_by = Party.TEACHER if is_teacher_absent else party
        settle_booking(transaction, lesson, settlement)

    is_series = len(lessons) > 1
    kind = NotificationKind.SERIES_CANCELLED if is_series else NotificationKind.BOOKING_CANCELLED
    notify_parties(transaction, lessons[0], kind, actor)
