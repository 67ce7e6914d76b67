"""What awaits the teacher's answer, and the lessons that are due."""

from datetime import datetime, timedelta

from sqlalchemy import ColumnElement
from sqlmodel import col, not_, or_, select
from sqlmodel.sql.expression import SelectOfScalar

from app.agenda.answers import AGENDA_SECTION_SIZE, list_open_proposals, list_open_requests
from app.agenda.schemas import AgendaProposal, AgendaRequest, ScheduledLesson, TeacherAgenda
from app.agenda.travel import build_visit, calculate_series_travel, calculate_travel, load_visits
from app.bookings.enums import SLOT_HOLDING_STATUSES, BookingTab
from app.bookings.lifecycle.locking import apply_user_deadlines
from app.bookings.models import Booking
from app.bookings.presentation.views import build_list_items, get_earning_satang
from app.bookings.rules import TRAVEL_LEAD_TIME
from app.clock import get_bangkok_date, get_bangkok_midnight
from app.transaction import Transaction
from app.users.models import User


def get_teacher_agenda(transaction: Transaction, teacher: User) -> TeacherAgenda:
    apply_user_deadlines(transaction, teacher.id)
    requests = list_open_requests(transaction, teacher)
    proposals = list_open_proposals(transaction, teacher)
    jobs = list_due_jobs(transaction, teacher)
    next_lesson = find_next_lesson(transaction, teacher)

    lessons = [*jobs, next_lesson] if next_lesson else jobs
    bookings = [
        *(request.lessons[0] for request in requests),
        *(proposal.booking for proposal in proposals),
        *lessons,
    ]
    items = {item.id: item for item in build_list_items(transaction, teacher, bookings)}
    visits = [
        *(visit for request in requests for visit in request.visits),
        *(visit for proposal in proposals for visit in proposal.visits),
        *map(build_visit, lessons),
    ]
    booked_visits = load_visits(transaction, teacher.id, (visit.day for visit in visits))

    def build_scheduled_lesson(lesson: Booking) -> ScheduledLesson:
        travel = calculate_travel(build_visit(lesson), booked_visits)
        return ScheduledLesson(**vars(items[lesson.id]), travel=travel)

    return TeacherAgenda(
        requests=[
            AgendaRequest(
                booking=items[request.lessons[0].id],
                lesson_count=len(request.lessons),
                free_lesson_count=len(request.visits),
                taken_start_times=[lesson.start_at for lesson in request.taken_lessons],
                overlaps_other_request=request.overlaps_other_request,
                earning_satang=sum(map(get_earning_satang, request.lessons)),
                travel=calculate_series_travel(request.visits, booked_visits),
            )
            for request in requests
        ],
        proposals=[
            AgendaProposal(
                booking=items[proposal.booking.id],
                expires_at=proposal.reschedule.expires_at,
                travel=calculate_series_travel(proposal.visits, booked_visits),
            )
            for proposal in proposals
        ],
        jobs=[build_scheduled_lesson(job) for job in jobs],
        next_lesson=build_scheduled_lesson(next_lesson) if next_lesson else None,
    )


def select_booked_lessons(teacher: User) -> SelectOfScalar[Booking]:
    return select(Booking).where(
        Booking.teacher_id == teacher.id,
        Booking.tab == BookingTab.UPCOMING,
        col(Booking.status).in_(SLOT_HOLDING_STATUSES),
    )


def build_due_condition(now: datetime) -> ColumnElement[bool]:
    """Include a lesson just after midnight once the teacher can start travelling to it."""
    tomorrow_start = get_bangkok_midnight(get_bangkok_date(now) + timedelta(days=1))
    start_at = col(Booking.start_at)
    return or_(start_at < tomorrow_start, start_at <= now + TRAVEL_LEAD_TIME)


def list_due_jobs(transaction: Transaction, teacher: User) -> list[Booking]:
    latest_jobs = transaction.session.exec(
        select_booked_lessons(teacher)
        .where(build_due_condition(transaction.now))
        .order_by(col(Booking.start_at).desc())
        .limit(AGENDA_SECTION_SIZE)
    ).all()
    return list(reversed(latest_jobs))


def find_next_lesson(transaction: Transaction, teacher: User) -> Booking | None:
    return transaction.session.exec(
        select_booked_lessons(teacher)
        .where(not_(build_due_condition(transaction.now)))
        .order_by(col(Booking.start_at))
        .limit(1)
    ).first()
