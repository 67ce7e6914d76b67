"""Keeps the notifications about a whole series valid when the lesson that they open is dropped."""

from app.bookings.enums import BookingStatus, RequestState
from app.bookings.models import BookingRequest
from app.bookings.money.payment_quotes import split_payable_lessons
from app.notifications.kinds import NotificationKind
from app.notifications.service import retarget_notifications
from app.transaction import Transaction

DROPPED_STATUSES = (BookingStatus.CANCELLED, BookingStatus.DECLINED)
# Each of these concerns every lesson of a request, and targets the first.
REQUEST_KINDS = (
    NotificationKind.SERIES_REQUESTED,
    NotificationKind.BOOKING_ACCEPTED,
    NotificationKind.BOOKING_PAYMENT_DUE,
    NotificationKind.BOOKING_PAYMENT_OVERDUE,
    NotificationKind.BOOKING_PAYMENT_REMINDER,
    NotificationKind.BOOKING_PAID,
)


def retarget_series_notifications(transaction: Transaction, request: BookingRequest) -> None:
    """Call this before the cancellation is notified, which supersedes all on a dropped lesson."""
    dropped_ids = [lesson.id for lesson in request.lessons if lesson.status in DROPPED_STATUSES]
    if request.state == RequestState.PAYMENT_OVERDUE:
        open_lessons, _ = split_payable_lessons(transaction, request)
    else:
        open_lessons = [lesson for lesson in request.lessons if not lesson.is_final]
    if open_lessons:
        retarget_notifications(
            transaction,
            [request.learner_id, request.teacher_id],
            dropped_ids,
            REQUEST_KINDS,
            target_id=open_lessons[0].id,
            start_at=open_lessons[0].start_at,
            deadline_at=request.expires_at,
        )
