"""Saves a change of hours together with the teacher's decision on each lesson that it covers."""

from collections.abc import Sequence

from sqlmodel import col, select

from app.availability.schemas import Availability, AvailabilityInput
from app.availability.service import (
    block_time,
    build_working_hours,
    get_availability,
    replace_availability,
)
from app.bookings.enums import OPEN_STATUSES
from app.bookings.lifecycle.locking import apply_user_deadlines, lock_user_with_deadlines
from app.bookings.models import Booking
from app.bookings.presentation.views import build_list_items
from app.clock import get_bangkok_date
from app.errors import NotFoundError
from app.time_off.cancellation import cancel_covered_lessons
from app.time_off.coverage import ClosedTime, find_closed_time, list_covered_lessons
from app.time_off.errors import TimeOffPassedError, UnreviewedLessonsError
from app.time_off.schemas import (
    AvailabilityChange,
    CoveredLessons,
    LessonDecisions,
    TimeOffInput,
    TimeOffPeriod,
    TimeOffResult,
)
from app.transaction import Transaction
from app.users.models import User


def preview_time_off(
    transaction: Transaction, teacher: User, period: TimeOffPeriod
) -> CoveredLessons:
    return preview_closed_time(transaction, teacher, get_period_time(transaction, period))


def preview_availability(
    transaction: Transaction, teacher: User, availability: AvailabilityInput
) -> CoveredLessons:
    closed_time = find_removed_time(transaction, teacher, availability)
    return preview_closed_time(transaction, teacher, closed_time)


def take_time_off(transaction: Transaction, teacher: User, body: TimeOffInput) -> TimeOffResult:
    lock_parties(transaction, teacher, body.cancel_booking_ids)
    kept_lessons = apply_decisions(transaction, teacher, get_period_time(transaction, body), body)
    return TimeOffResult(
        availability=block_time(transaction, teacher.id, body.list_exceptions()),
        kept_bookings=build_list_items(transaction, teacher, kept_lessons),
    )


def change_availability(
    transaction: Transaction, teacher: User, body: AvailabilityChange
) -> Availability:
    lock_parties(transaction, teacher, body.cancel_booking_ids)
    apply_decisions(transaction, teacher, find_removed_time(transaction, teacher, body), body)
    return replace_availability(transaction, teacher.id, body)


def get_period_time(transaction: Transaction, period: TimeOffPeriod) -> ClosedTime:
    today = get_bangkok_date(transaction.now)
    if period.to_date < today:
        raise TimeOffPassedError(f"to_date={period.to_date} is before today={today}")
    return build_working_hours([], period.list_exceptions()).blocked_windows


def find_removed_time(
    transaction: Transaction, teacher: User, availability: AvailabilityInput
) -> ClosedTime:
    saved_availability = get_availability(transaction, teacher.id)
    return find_closed_time(
        old_hours=build_working_hours(saved_availability.rules, saved_availability.exceptions),
        new_hours=build_working_hours(availability.rules, availability.exceptions),
        today=get_bangkok_date(transaction.now),
    )


def preview_closed_time(
    transaction: Transaction, teacher: User, closed_time: ClosedTime
) -> CoveredLessons:
    apply_user_deadlines(transaction, teacher.id)
    lessons = list_covered_lessons(transaction, teacher.id, closed_time)
    return CoveredLessons(items=build_list_items(transaction, teacher, lessons))


def lock_parties(transaction: Transaction, teacher: User, booking_ids: list[str]) -> None:
    """Lock the teacher and the learner of each booking, all at once."""
    learner_ids = transaction.session.exec(
        select(Booking.learner_id).where(
            col(Booking.id).in_(booking_ids), Booking.teacher_id == teacher.id
        )
    ).all()
    if len(learner_ids) < len(set(booking_ids)):
        raise NotFoundError("cancel_booking_ids has an id that is not a lesson of the caller")
    lock_user_with_deadlines(transaction, teacher.id, *set(learner_ids))


def apply_decisions(
    transaction: Transaction, teacher: User, closed_time: ClosedTime, decisions: LessonDecisions
) -> list[Booking]:
    """Cancel the chosen lessons in `closed_time`, and return the others."""
    lessons = list_covered_lessons(transaction, teacher.id, closed_time)
    cancel_ids = set(decisions.cancel_booking_ids)
    kept_lessons = [lesson for lesson in lessons if lesson.id not in cancel_ids]
    ensure_final(transaction, cancel_ids - {lesson.id for lesson in lessons})
    if decisions.keep_booking_ids is not None:
        ensure_reviewed(kept_lessons, decisions.keep_booking_ids)

    cancelled_lessons = [lesson for lesson in lessons if lesson.id in cancel_ids]
    cancel_covered_lessons(transaction, cancelled_lessons, decisions.message)
    return kept_lessons


def ensure_final(transaction: Transaction, booking_ids: set[str]) -> None:
    """A retry names lessons that are cancelled already. An open one has moved or started."""
    open_ids = transaction.session.exec(
        select(Booking.id).where(
            col(Booking.id).in_(booking_ids), col(Booking.status).in_(OPEN_STATUSES)
        )
    ).all()
    if open_ids:
        raise UnreviewedLessonsError(f"the change does not cover cancel_booking_ids={open_ids}")


def ensure_reviewed(kept_lessons: Sequence[Booking], keep_booking_ids: list[str]) -> None:
    unreviewed_count = len({lesson.id for lesson in kept_lessons} - set(keep_booking_ids))
    if unreviewed_count:
        raise UnreviewedLessonsError(
            f"{unreviewed_count=} lessons are in neither cancel_booking_ids nor keep_booking_ids"
        )
