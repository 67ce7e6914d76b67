"""What awaits the teacher's answer, and the lessons that are due."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import timedelta

from sqlmodel import col, or_, select

from app.agenda.schemas import AgendaProposal, AgendaRequest, ScheduledLesson, TeacherAgenda
from app.agenda.travel import build_visit, calculate_travel, load_visits
from app.bookings.lifecycle.locking import apply_user_deadlines
from app.bookings.models import (
    SLOT_HOLDING_STATUSES,
    Booking,
    BookingStatus,
    BookingTab,
    RescheduleRequest,
)
from app.bookings.presentation.views import build_list_items, get_earning_satang
from app.bookings.rules import TRAVEL_LEAD_TIME
from app.bookings.scheduling.schedules import load_schedules
from app.bookings.scheduling.slot_rules import StartRange, generate_free_slots
from app.clock import get_bangkok_date, get_bangkok_midnight
from app.transaction import Transaction
from app.users.models import User

AGENDA_SECTION_SIZE = 50


def get_teacher_agenda(transaction: Transaction, teacher: User) -> TeacherAgenda:
    apply_user_deadlines(transaction, teacher.id)
    requests = list_open_requests(transaction, teacher)
    proposals = list_incoming_proposals(transaction, teacher)
    jobs = list_due_jobs(transaction, teacher)

    bookings = [
        *(lessons[0] for lessons in requests),
        *(booking for booking, _ in proposals),
        *jobs,
    ]
    items = {item.id: item for item in build_list_items(transaction, teacher, bookings)}
    start_times = [booking.start_at for booking in bookings]
    start_times += [proposal.new_start_at for _, proposal in proposals]
    visits = load_visits(transaction, teacher.id, map(get_bangkok_date, start_times))
    free_ids = find_free_lesson_ids(
        transaction, teacher, [lesson for lessons in requests for lesson in lessons]
    )

    return TeacherAgenda(
        requests=[
            AgendaRequest(
                booking=items[lessons[0].id],
                lesson_count=len(lessons),
                free_lesson_count=sum(lesson.id in free_ids for lesson in lessons),
                earning_satang=sum(map(get_earning_satang, lessons)),
                travel=calculate_travel(build_visit(lessons[0]), visits),
            )
            for lessons in requests
        ],
        proposals=[
            AgendaProposal(
                booking=items[booking.id],
                expires_at=proposal.expires_at,
                travel=calculate_travel(build_visit(booking, proposal.new_start_at), visits),
            )
            for booking, proposal in proposals
        ],
        jobs=[
            ScheduledLesson(
                **vars(items[job.id]), travel=calculate_travel(build_visit(job), visits)
            )
            for job in jobs
        ],
    )


def list_open_requests(transaction: Transaction, teacher: User) -> list[list[Booking]]:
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


def list_incoming_proposals(
    transaction: Transaction, teacher: User
) -> Sequence[tuple[Booking, RescheduleRequest]]:
    return transaction.session.exec(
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


def list_due_jobs(transaction: Transaction, teacher: User) -> list[Booking]:
    """Include a lesson just after midnight once the teacher can start travelling to it."""
    tomorrow_start = get_bangkok_midnight(get_bangkok_date(transaction.now) + timedelta(days=1))
    start_at = col(Booking.start_at)
    latest_jobs = transaction.session.exec(
        select(Booking)
        .where(
            Booking.teacher_id == teacher.id,
            Booking.tab == BookingTab.UPCOMING,
            col(Booking.status).in_(SLOT_HOLDING_STATUSES),
            or_(start_at < tomorrow_start, start_at <= transaction.now + TRAVEL_LEAD_TIME),
        )
        .order_by(start_at.desc())
        .limit(AGENDA_SECTION_SIZE)
    ).all()
    return list(reversed(latest_jobs))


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
