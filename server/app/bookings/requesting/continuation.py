"""Offers the next term of a weekly series, at the same weekday and time."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy.orm import selectinload
from sqlmodel import col, select

from app.bookings.enums import BookingStatus, RequestState
from app.bookings.models import Booking, BookingRequest
from app.bookings.notices.notifications import notify_party
from app.bookings.presentation.participants import load_participant
from app.bookings.requesting.learners import load_learner_profiles
from app.bookings.requesting.quotes import quote_weekly_lessons
from app.bookings.rescheduling.moves import ONE_WEEK
from app.bookings.schemas import Continuation
from app.notifications.kinds import NotificationKind
from app.teachers.models import TeacherProfile
from app.transaction import Transaction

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


def get_first_start(request: BookingRequest) -> datetime:
    return min(lesson.start_at for lesson in request.lessons)


def get_last_start(request: BookingRequest) -> datetime:
    return max(lesson.start_at for lesson in request.lessons)


def count_remaining_lessons(request: BookingRequest, now: datetime) -> int:
    """A lesson that ended before `now` is not counted, even if the teacher never completed it."""
    return sum(not lesson.is_final and lesson.end_at > now for lesson in request.lessons)


def is_term_ending(request: BookingRequest, now: datetime) -> bool:
    if request.lesson_count == 1 or request.state != RequestState.CONFIRMED:
        return False
    if all(lesson.status == BookingStatus.CANCELLED for lesson in request.lessons):
        return False
    return count_remaining_lessons(request, now) <= MAX_REMAINING_LESSON_COUNT


def filter_continuable_requests(
    transaction: Transaction, requests: Sequence[BookingRequest]
) -> list[BookingRequest]:
    """Return the series of one learner that are ending and have no next term yet."""
    ending_requests = [request for request in requests if is_term_ending(request, transaction.now)]
    if not ending_requests:
        return []
    next_terms = load_next_terms(transaction, ending_requests)
    return [request for request in ending_requests if next_terms[request.id] is None]


def load_next_terms(
    transaction: Transaction, requests: list[BookingRequest]
) -> dict[str, BookingRequest | None]:
    """Return, by request id, the series that continues each of one learner's `requests`."""
    terms = list_concurrent_and_later_terms(transaction, requests)
    profiles = load_learner_profiles(transaction, [term.id for term in (*requests, *terms)])

    def list_related_terms(request: BookingRequest) -> list[BookingRequest]:
        return [
            term
            for term in terms
            if (term.teacher_id, term.subject) == (request.teacher_id, request.subject)
            and profiles[term.id] == profiles[request.id]
            and get_last_start(term) >= get_first_start(request)
        ]

    return {
        request.id: find_next_term(request, list_related_terms(request)) for request in requests
    }


def find_next_term(
    request: BookingRequest, related_terms: list[BookingRequest]
) -> BookingRequest | None:
    """A later term continues `request`, unless it has the time of another concurrent series."""
    last_start_at = get_last_start(request)
    later_terms = [term for term in related_terms if get_first_start(term) > last_start_at]
    other_weekly_starts = [
        get_weekly_start(term)
        for term in related_terms
        if get_first_start(term) <= last_start_at
        and not is_same_weekly_time(get_weekly_start(term), get_weekly_start(request))
    ]
    for term in sorted(later_terms, key=get_first_start):
        weekly_start_at = get_weekly_start(term)
        if not any(is_same_weekly_time(weekly_start_at, other) for other in other_weekly_starts):
            return term
    return None


def list_concurrent_and_later_terms(
    transaction: Transaction, requests: list[BookingRequest]
) -> Sequence[BookingRequest]:
    """Return the learner's series with the teachers of `requests`, from their first lesson on."""
    request_ids = select(Booking.request_id).where(
        Booking.learner_id == requests[0].learner_id,
        col(Booking.teacher_id).in_({request.teacher_id for request in requests}),
        Booking.start_at >= min(get_first_start(request) for request in requests),
    )
    return transaction.session.exec(
        select(BookingRequest)
        .where(
            col(BookingRequest.id).in_(request_ids),
            BookingRequest.lesson_count > 1,
            BookingRequest.state != RequestState.CLOSED,
        )
        .options(selectinload(BookingRequest.lessons))  # type: ignore[arg-type]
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


def offer_continuation_once(transaction: Transaction, lesson: Booking) -> None:
    request = lesson.request
    if request.continuation_offered_at or not filter_continuable_requests(transaction, [request]):
        return
    if load_participant(transaction, request.learner_id, request.teacher_id).is_reachable:
        request.continuation_offered_at = transaction.now
        notify_party(transaction, lesson, request.learner_id, NotificationKind.CONTINUATION_DUE)


def suggest_continuation(transaction: Transaction, booking: Booking) -> None:
    """Send the learner the teacher's suggestion to continue after the booking's request."""
    notify_party(transaction, booking, booking.learner_id, NotificationKind.CONTINUATION_SUGGESTED)
