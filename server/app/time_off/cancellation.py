"""Cancels the lessons that a teacher gives up, with one notice to each learner."""

from collections import defaultdict

from app.bookings.enums import BookingStatus
from app.bookings.lifecycle.actors import get_party_actor
from app.bookings.lifecycle.cancellation import cancel_lesson
from app.bookings.lifecycle.confirmation import reconcile_request
from app.bookings.models import Booking
from app.bookings.notices.series_notices import retarget_series_notifications
from app.bookings.queries import reload_requests
from app.bookings.requesting.answers import decline_lesson
from app.notifications.kinds import NotificationKind, NotificationTopic
from app.notifications.service import notify_user, supersede_notifications
from app.transaction import Transaction


def cancel_covered_lessons(transaction: Transaction, lessons: list[Booking], message: str) -> None:
    """`lessons` are ordered by start, and their parties are locked."""
    if not lessons:
        return
    requests = reload_requests(transaction, [lesson.request_id for lesson in lessons])
    lessons_by_learner_id = defaultdict(list)
    for lesson in lessons:
        cancel_or_decline_lesson(transaction, lesson, message)
        lessons_by_learner_id[lesson.learner_id].append(lesson)
    for request in requests:
        reconcile_request(transaction, request)
        retarget_series_notifications(transaction, request)
    for learner_lessons in lessons_by_learner_id.values():
        notify_learner(transaction, learner_lessons)


def cancel_or_decline_lesson(transaction: Transaction, lesson: Booking, message: str) -> None:
    if lesson.status == BookingStatus.REQUESTED:
        decline_lesson(transaction, lesson, get_party_actor(lesson, lesson.teacher_id))
        lesson.set_closing_reason(message, lesson.teacher_id)
    else:
        cancel_lesson(transaction, lesson, lesson.teacher_id, message)


def notify_learner(transaction: Transaction, lessons: list[Booking]) -> None:
    """The notice opens the first lesson, which shows the teacher's message."""
    first_lesson = lessons[0]
    party_ids = [first_lesson.learner_id, first_lesson.teacher_id]
    booking_ids = [lesson.id for lesson in lessons]
    supersede_notifications(transaction, party_ids, booking_ids, set(NotificationTopic))

    refund_satang = sum(lesson.refund_satang for lesson in lessons)
    notify_user(
        transaction,
        first_lesson.learner_id,
        NotificationKind.TIME_OFF_REFUNDED if refund_satang else NotificationKind.TIME_OFF,
        target_id=first_lesson.id,
        other_user_id=first_lesson.teacher_id,
        start_at=first_lesson.start_at,
        amount_satang=refund_satang,
        lesson_count=len(lessons),
    )
