"""Offers the next term of a weekly series, at the same weekday and time."""

from collections.abc import Sequence
from datetime import datetime

from sqlmodel import col, select

from app.bookings.learners import load_learner_profiles
from app.bookings.models import Booking, BookingRequest, BookingStatus, RequestState
from app.bookings.moves import ONE_WEEK
from app.bookings.notifications import notify_party
from app.bookings.quotes import quote_weekly_lessons
from app.bookings.schemas import Continuation
from app.notifications.kinds import NotificationKind
from app.runtime import Transaction
from app.teachers.models import TeacherProfile

MAX_REMAINING_LESSON_COUNT = 2
TERM_WEEK_COUNTS = (4, 8, 12)
# The next term starts in the first of this many weeks in which its time is free.
START_WEEK_COUNT = 4


def is_same_weekly_time(first: datetime, second: datetime) -> bool:
    return not (first - second) % ONE_WEEK


def get_weekly_start(request: BookingRequest) -> datetime:
    """Return an instant with the weekday and time at which the lessons usually start."""
    if request.moved_weekly_start_at is not None:
        return request.moved_weekly_start_at
    # `max` returns the first of equals, which this order makes a lesson that was never moved.
    lessons = sorted(request.lessons, key=lambda lesson: lesson.original_start_at is not None)
    start_times = [lesson.start_at for lesson in lessons]
    return max(
        start_times,
        key=lambda start_at: sum(is_same_weekly_time(start_at, other) for other in start_times),
    )


def get_last_start(request: BookingRequest) -> datetime:
    return max(lesson.start_at for lesson in request.lessons)


def is_term_ending(request: BookingRequest) -> bool:
    if request.lesson_count == 1 or request.state != RequestState.CONFIRMED:
        return False
    if all(lesson.status == BookingStatus.CANCELLED for lesson in request.lessons):
        return False
    return sum(not lesson.is_final for lesson in request.lessons) <= MAX_REMAINING_LESSON_COUNT


def filter_continuable_requests(
    transaction: Transaction, requests: Sequence[BookingRequest]
) -> list[BookingRequest]:
    """Return the series of one learner that are ending and have no next term yet."""
    ending_requests = [request for request in requests if is_term_ending(request)]
    if not ending_requests:
        return []
    first_lessons = list_first_lessons_of_later_terms(transaction, ending_requests)
    all_requests = [*ending_requests, *(lesson.request for lesson in first_lessons)]
    profiles = load_learner_profiles(transaction, [request.id for request in all_requests])

    def has_next_term(request: BookingRequest) -> bool:
        return any(
            lesson.teacher_id == request.teacher_id
            and lesson.request.subject == request.subject
            and profiles[lesson.request_id] == profiles[request.id]
            and lesson.start_at > get_last_start(request)
            for lesson in first_lessons
        )

    return [request for request in ending_requests if not has_next_term(request)]


def list_first_lessons_of_later_terms(
    transaction: Transaction, requests: list[BookingRequest]
) -> Sequence[Booking]:
    return transaction.session.exec(
        select(Booking)
        .join(BookingRequest)
        .where(
            Booking.learner_id == requests[0].learner_id,
            col(Booking.teacher_id).in_({request.teacher_id for request in requests}),
            Booking.start_at > min(get_last_start(request) for request in requests),
            Booking.series_position == 1,
            BookingRequest.lesson_count > 1,
            BookingRequest.state != RequestState.CLOSED,
        )
    ).all()


def plan_continuation(transaction: Transaction, request: BookingRequest) -> Continuation:
    weekly_start_at = get_weekly_start(request)
    # Half a week keeps the next term out of the week of a last lesson that was moved forward.
    term_end_at = max(get_last_start(request) + ONE_WEEK / 2, transaction.now)
    elapsed_week_count = (term_end_at - weekly_start_at) // ONE_WEEK
    candidates = quote_weekly_lessons(
        transaction,
        transaction.session.get_one(TeacherProfile, request.teacher_id),
        weekly_start_at + (elapsed_week_count + 1) * ONE_WEEK,
        week_count=START_WEEK_COUNT,
        duration_min=request.first_lesson.duration_min,
    )
    start_at = next((lesson for lesson in candidates if lesson.is_free), candidates[0]).start_at
    return Continuation(
        start_at=start_at,
        week_count=min(count for count in TERM_WEEK_COUNTS if count >= request.lesson_count),
        unavailable_lessons=[lesson for lesson in candidates if lesson.start_at < start_at],
    )


def offer_continuation_once(transaction: Transaction, completed_lesson: Booking) -> None:
    request = completed_lesson.request
    if request.continuation_offered_at or not filter_continuable_requests(transaction, [request]):
        return
    request.continuation_offered_at = transaction.now
    kind = NotificationKind.CONTINUATION_DUE
    notify_party(transaction, completed_lesson, request.learner_id, kind)


def suggest_continuation(transaction: Transaction, booking: Booking) -> None:
    """Send the learner the teacher's suggestion to continue after the booking's request."""
    notify_party(transaction, booking, booking.learner_id, NotificationKind.CONTINUATION_SUGGESTED)
