from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Path, Query

from app.dependencies import TransactionDep
from app.notes.schemas import LessonNoteDetail
from app.pagination import CursorQuery, Page
from app.students import listing, service
from app.students.schemas import StudentDetail, StudentListItem, StudentListQuery
from app.teachers.dependencies import CurrentTeacher

router = APIRouter(tags=["students"])

StudentIdPath = Annotated[str, Path(alias="studentId")]


@router.get("/me/students")
def list_students(
    teacher: CurrentTeacher,
    transaction: TransactionDep,
    query: Annotated[StudentListQuery, Query()],
) -> Page[StudentListItem]:
    """By name. A current student has a lesson booked, or had one in the last 60 days."""
    return listing.list_students(transaction, teacher, query)


@router.get("/me/students/{studentId}")
def get_student(
    teacher: CurrentTeacher, transaction: TransactionDep, student_id: StudentIdPath
) -> StudentDetail:
    return service.get_student(transaction, teacher, student_id)


@router.get("/me/students/{studentId}/notes")
def list_student_notes(
    teacher: CurrentTeacher,
    transaction: TransactionDep,
    student_id: StudentIdPath,
    cursor: CursorQuery = None,
) -> Page[LessonNoteDetail]:
    """The notes that the caller wrote for the student, newest first."""
    return service.list_student_notes(transaction, teacher, student_id, cursor)


@router.post("/me/students/{studentId}/suggestions", status_code=HTTPStatus.NO_CONTENT)
def suggest_more_lessons(
    teacher: CurrentTeacher, transaction: TransactionDep, student_id: StudentIdPath
) -> None:
    """Send the learner the prompt to continue, at most once a week."""
    service.suggest_more_lessons(transaction, teacher, student_id)
