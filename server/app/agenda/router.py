from typing import Annotated

from fastapi import APIRouter, Query

from app.agenda import brief, dashboard, week
from app.agenda.schemas import LessonBrief, TeacherAgenda, TeacherWeek, WeekQuery
from app.dependencies import BookingIdPath, TransactionDep
from app.teachers.dependencies import CurrentTeacher

router = APIRouter(tags=["agenda"])


@router.get("/me/agenda")
def get_teacher_agenda(teacher: CurrentTeacher, transaction: TransactionDep) -> TeacherAgenda:
    return dashboard.get_teacher_agenda(transaction, teacher)


@router.get("/me/week")
def get_teacher_week(
    teacher: CurrentTeacher, transaction: TransactionDep, query: Annotated[WeekQuery, Query()]
) -> TeacherWeek:
    return week.get_teacher_week(transaction, teacher, query.from_date)


@router.get("/bookings/{bookingId}/brief")
def get_lesson_brief(
    teacher: CurrentTeacher, transaction: TransactionDep, booking_id: BookingIdPath
) -> LessonBrief:
    return brief.get_lesson_brief(transaction, teacher, booking_id)
