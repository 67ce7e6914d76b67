"""The requests and proposals that await a teacher's answer."""

from collections import Counter, defaultdict
from dataclasses import dataclass

from sqlmodel import col, select

from app.agenda.travel import Visit, build_visit
from app.bookings.enums import BookingStatus, BookingTab
from app.bookings.models import Booking, RescheduleRequest
from app.bookings.queries import reload_requests
from app.bookings.rescheduling.moves import list_moves
from app.bookings.scheduling.schedules import load_schedules
from app.bookings.scheduling.slot_rules import StartRange, generate_free_slots, list_occupied_steps
from app.transaction import Transaction
from app.users.models import User

AGENDA_SECTION_SIZE = 50


@dataclass(frozen=True)
class OpenRequest:
    lessons: list[Booking]
    taken_lessons: list[Booking]
    # Those that an acceptance would book.
    visits: list[Visit]
    overlaps_other_request: bool


@dataclass(frozen=True)
class OpenProposal:
    booking: Booking
    reschedule: RescheduleRequest
    # At the proposed times.
    visits: list[Visit]


def list_open_requests(transaction: Transaction, teacher: User) -> list[OpenRequest]:
    lesson_groups = load_requested_lessons(transaction, teacher)
    all_lessons = [lesson for lessons in lesson_groups for lesson in lessons]
    free_ids = find_free_lesson_ids(transaction, teacher, all_lessons)
    overlapping_ids = find_overlapping_ids([row for row in all_lessons if row.id in free_ids])
    return [
        OpenRequest(
            lessons=lessons,
            taken_lessons=[lesson for lesson in lessons if lesson.id not in free_ids],
            visits=[build_visit(lesson) for lesson in lessons if lesson.id in free_ids],
            overlaps_other_request=any(lesson.id in overlapping_ids for lesson in lessons),
        )
        for lessons in lesson_groups
    ]


def load_requested_lessons(transaction: Transaction, teacher: User) -> list[list[Booking]]:
    """Return the unanswered lessons of each request."""
    lessons = transaction.session.exec(
        select(Booking)
        .where(Booking.teacher_id == teacher.id, Booking.status == BookingStatus.REQUESTED)
        .order_by(col(Booking.start_at))
    )
    lessons_by_request_id = defaultdict(list)
    for lesson in sorted(lessons, key=lambda row: (row.request.expires_at, row.request_id)):
        lessons_by_request_id[lesson.request_id].append(lesson)
    return list(lessons_by_request_id.values())[:AGENDA_SECTION_SIZE]


def find_free_lesson_ids(
    transaction: Transaction, teacher: User, lessons: list[Booking]
) -> set[str]:
    if not lessons:
        return set()
    start_times = [lesson.start_at for lesson in lessons]
    start_range = StartRange(min(start_times), max(start_times))
    schedule = load_schedules(transaction, [teacher.id], start_range)[teacher.id]

    def is_free(lesson: Booking) -> bool:
        own_start = StartRange(lesson.start_at, lesson.start_at)
        return any(generate_free_slots(schedule, own_start, lesson.duration_min, transaction.now))

    return {lesson.id for lesson in lessons if is_free(lesson)}


def find_overlapping_ids(lessons: list[Booking]) -> set[str]:
    """Return the lessons that could not be booked together with every other one."""
    steps_by_id = {
        lesson.id: list_occupied_steps(lesson.start_at, lesson.duration_min) for lesson in lessons
    }
    lesson_counts = Counter(step for steps in steps_by_id.values() for step in steps)
    return {
        lesson_id
        for lesson_id, steps in steps_by_id.items()
        if any(lesson_counts[step] > 1 for step in steps)
    }


def list_open_proposals(transaction: Transaction, teacher: User) -> list[OpenProposal]:
    rows = transaction.session.exec(
        select(Booking, RescheduleRequest)
        .where(
            Booking.teacher_id == teacher.id,
            Booking.tab == BookingTab.UPCOMING,
            Booking.pending_reschedule_id == RescheduleRequest.id,
            RescheduleRequest.booking_id == Booking.id,
            RescheduleRequest.proposed_by != teacher.id,
            RescheduleRequest.expires_at > transaction.now,
        )
        .order_by(col(RescheduleRequest.expires_at), col(Booking.id))
        .limit(AGENDA_SECTION_SIZE)
    ).all()
    series_ids = [
        booking.request_id for booking, reschedule in rows if reschedule.include_following
    ]
    if series_ids:
        reload_requests(transaction, series_ids)
    return [
        OpenProposal(booking, reschedule, list_proposed_visits(transaction, booking, reschedule))
        for booking, reschedule in rows
    ]


def list_proposed_visits(
    transaction: Transaction, booking: Booking, reschedule: RescheduleRequest
) -> list[Visit]:
    moves = list_moves(
        booking, reschedule.new_start_at, reschedule.include_following, transaction.now
    )
    staying_ids = reschedule.obstacles_by_booking_id or {}
    return [
        build_visit(move.lesson, move.new_start_at)
        for move in moves
        if move.lesson.id not in staying_ids
    ]
