from typing import Annotated

from fastapi import APIRouter, Query

from app.auth.dependencies import CurrentUser
from app.dependencies import BookingIdPath, TransactionDep
from app.notes import service
from app.notes.schemas import BookingNote, LessonNoteDetail, LessonNoteInput, LessonNoteQuery
from app.pagination import Page

router = APIRouter(tags=["notes"])


@router.get("/bookings/{bookingId}/note")
def get_booking_note(
    user: CurrentUser, transaction: TransactionDep, booking_id: BookingIdPath
) -> BookingNote:
    return service.get_booking_note(transaction, user, booking_id)


@router.put("/bookings/{bookingId}/note")
def save_lesson_note(
    user: CurrentUser, transaction: TransactionDep, booking_id: BookingIdPath, body: LessonNoteInput
) -> BookingNote:
    return service.save_lesson_note(transaction, user, booking_id, body)


@router.get("/lesson-notes")
def list_lesson_notes(
    user: CurrentUser, transaction: TransactionDep, query: Annotated[LessonNoteQuery, Query()]
) -> Page[LessonNoteDetail]:
    """The notes that the caller has received as a learner, newest first."""
    return service.list_lesson_notes(transaction, user, query)
