"""Cancellation by the learner or the teacher."""

from app.bookings import rules
from app.bookings.confirmation import pay_lessons, sum_due_satang
from app.bookings.errors import InvalidTransitionError, RefundChangedError
from app.bookings.escrow import settle_booking
from app.bookings.locking import lock_request
from app.bookings.models import ActorRole, Booking, BookingStatus, Party
from app.bookings.queries import get_own_booking
from app.bookings.transitions import (
    change_status,
    ensure_transition_allowed,
    get_party_actor,
    notify_parties,
)
from app.notifications.kinds import NotificationKind
from app.runtime import Transaction
from app.users.models import User


def cancel_booking(
    transaction: Transaction, user: User, booking_id: str, expected_refund_satang: int
) -> Booking:
    booking = get_own_booking(transaction, user, booking_id)
    lessons = lock_request(transaction, booking)
    role = ActorRole(booking.get_party(user.id))
    ensure_transition_allowed(booking, BookingStatus.CANCELLED, role)
    cancel_lessons(transaction, user, [booking], expected_refund_satang)
    update_reply_deadline(lessons)
    confirm_prepaid_lessons(transaction, lessons)
    return booking


def update_reply_deadline(lessons: list[Booking]) -> None:
    """An unanswered series expires at the start of its first remaining lesson at the latest."""
    requested_lessons = [lesson for lesson in lessons if lesson.status == BookingStatus.REQUESTED]
    for lesson in requested_lessons:
        first_start_at = requested_lessons[0].start_at
        lesson.expires_at = rules.get_reply_deadline(lesson.created_at, first_start_at)


def confirm_prepaid_lessons(transaction: Transaction, lessons: list[Booking]) -> None:
    """An accepted series needs no QR once wallet credit covers all of its remaining lessons."""
    unpaid_lessons = [lesson for lesson in lessons if rules.is_awaiting_payment(lesson)]
    if unpaid_lessons and sum_due_satang(unpaid_lessons) == 0:
        pay_lessons(transaction, unpaid_lessons)


def cancel_remaining_lessons(
    transaction: Transaction, user: User, booking_id: str, expected_refund_satang: int
) -> Booking:
    """Cancel every lesson of the booking's series that is yet to start."""
    booking = get_own_booking(transaction, user, booking_id)
    lessons = rules.list_remaining_lessons(lock_request(transaction, booking), transaction.now)
    if not lessons:
        raise InvalidTransitionError(f"request_id={booking.request_id} has no remaining lesson")
    cancel_lessons(transaction, user, lessons, expected_refund_satang)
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
