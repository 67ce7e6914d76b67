"""Cancellation by the learner or the teacher."""

from app.availability.service import block_interval
from app.bookings import rules
from app.bookings.enums import ActorRole, BookingStatus, Party
from app.bookings.errors import InvalidTransitionError, RefundChangedError
from app.bookings.input_schemas import CancellationInput, SeriesCancellationInput
from app.bookings.lifecycle.actors import get_party_actor
from app.bookings.lifecycle.confirmation import reconcile_request
from app.bookings.lifecycle.locking import lock_booking
from app.bookings.lifecycle.transitions import change_status, ensure_transition_allowed
from app.bookings.models import Booking
from app.bookings.money.escrow import settle_booking
from app.bookings.notices.notifications import notify_party, supersede_lesson_notifications
from app.bookings.notices.series_notices import retarget_series_notifications
from app.notifications.kinds import NotificationKind, NotificationTopic
from app.transaction import Transaction
from app.users.models import User


def cancel_booking(
    transaction: Transaction, user: User, booking_id: str, body: CancellationInput
) -> Booking:
    booking = lock_booking(transaction, user, booking_id)
    role = ActorRole(booking.get_party(user.id))
    ensure_transition_allowed(booking, BookingStatus.CANCELLED, role)
    cancel_lessons(transaction, user, [booking], body)
    return booking


def cancel_series_lessons(
    transaction: Transaction, user: User, booking_id: str, body: SeriesCancellationInput
) -> Booking:
    booking = lock_booking(transaction, user, booking_id)
    lessons = rules.list_remaining_lessons(booking.request.lessons, transaction.now)
    if body.booking_ids is not None:
        lessons = [lesson for lesson in lessons if lesson.id in body.booking_ids]
        if other_ids := set(body.booking_ids) - {lesson.id for lesson in lessons}:
            raise InvalidTransitionError(f"{other_ids=} are not remaining lessons of the series")
    if not lessons:
        raise InvalidTransitionError(f"request_id={booking.request_id} has no remaining lesson")
    cancel_lessons(transaction, user, lessons, body)
    return booking


def cancel_lessons(
    transaction: Transaction, user: User, lessons: list[Booking], body: CancellationInput
) -> None:
    """`lessons` belong to one request."""
    party = lessons[0].get_party(user.id)
    refund_satang = rules.calculate_refund_satang(lessons, party, transaction.now)
    if refund_satang != body.expected_refund_satang:
        raise RefundChangedError(
            f"{refund_satang=} differs from expected_refund_satang={body.expected_refund_satang}"
        )
    for lesson in lessons:
        cancel_lesson(transaction, lesson, user.id, body.reason)
        if body.block_time and party == Party.TEACHER:
            block_interval(transaction, user.id, lesson.start_at, lesson.end_at)
    reconcile_request(transaction, lessons[0].request)
    retarget_series_notifications(transaction, lessons[0].request)
    notify_cancellation(transaction, lessons, lessons[0].get_other_user_id(user.id))


def cancel_lesson(transaction: Transaction, lesson: Booking, user_id: str, reason: str) -> None:
    """The caller has locked both parties, notifies the other one and reconciles the request."""
    party = lesson.get_party(user_id)
    rule = rules.get_cancellation_rule(lesson, party, transaction.now)
    settlement = rules.calculate_cancellation(lesson, party, transaction.now)
    change_status(transaction, lesson, BookingStatus.CANCELLED, get_party_actor(lesson, user_id))
    is_teacher_absent = rule == rules.CancellationRule.TEACHER_ABSENT
    lesson.cancelled_by = Party.TEACHER if is_teacher_absent else party
    lesson.set_closing_reason(reason, user_id)
    settle_booking(transaction, lesson, settlement)


def notify_cancellation(transaction: Transaction, lessons: list[Booking], user_id: str) -> None:
    first_lesson, *later_lessons = lessons
    kind = (
        NotificationKind.SERIES_CANCELLED if later_lessons else NotificationKind.BOOKING_CANCELLED
    )
    supersede_lesson_notifications(transaction, later_lessons, set(NotificationTopic))
    notify_party(transaction, first_lesson, user_id, kind, lesson_count=len(lessons))
