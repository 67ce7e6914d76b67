from datetime import datetime

from sqlmodel import col, select

from app.bookings.enums import Party
from app.bookings.lifecycle.actions import BookingAction
from app.bookings.lifecycle.locking import apply_request_deadline
from app.bookings.models import Booking
from app.bookings.presentation.payment_views import build_payment_due
from app.bookings.presentation.views import build_list_items
from app.bookings.queries import get_booking_as_party, get_own_booking
from app.bookings.requesting.continuation import (
    count_remaining_lessons,
    filter_continuable_requests,
    get_weekly_start,
    is_same_weekly_time,
    load_next_terms,
    plan_continuation,
)
from app.bookings.rules import list_remaining_lessons
from app.bookings.schemas import BookingListItem
from app.notes.models import LessonNote
from app.series.schemas import ContinuationDetail, SeriesDetail, SeriesLessonItem
from app.transaction import Transaction
from app.translation.service import AuthoredText, load_translations
from app.users.models import User


def get_series(transaction: Transaction, viewer: User, booking_id: str) -> SeriesDetail:
    request = get_own_booking(transaction, viewer, booking_id).request
    apply_request_deadline(transaction, request)
    lessons = sorted(request.lessons, key=lambda lesson: lesson.start_at)
    weekly_start_at = get_weekly_start(request)
    items = build_lesson_items(transaction, viewer, lessons, weekly_start_at)
    booking = next(item.booking for item in items if item.booking.id == booking_id)
    is_learner = viewer.id == request.learner_id
    payment_due = build_payment_due(transaction, request) if is_learner else None
    unpaid_satang = sum(lesson.due_satang for lesson in lessons)
    can_continue = (
        is_learner
        and is_other_party_reachable(booking)
        and filter_continuable_requests(transaction, [request])
    )
    return SeriesDetail(
        booking=booking,
        weekly_start_at=weekly_start_at,
        lessons=items,
        remaining_count=count_remaining_lessons(request, transaction.now),
        paid_satang=sum(lesson.prepaid_satang + lesson.cash_collected_satang for lesson in lessons),
        refunded_satang=sum(lesson.refund_satang for lesson in lessons),
        due_satang=payment_due.due_without_wallet_satang if payment_due else unpaid_satang,
        payment_due=payment_due,
        continuation=plan_continuation(transaction, request) if can_continue else None,
    )


def get_continuation(
    transaction: Transaction, learner: User, booking_id: str
) -> ContinuationDetail:
    booking = get_booking_as_party(transaction, learner, booking_id, Party.LEARNER)
    next_term = load_next_terms(transaction, [booking.request])[booking.request_id]
    return ContinuationDetail(
        **vars(plan_continuation(transaction, booking.request)),
        next_term_booking_id=next_term.first_lesson.id if next_term else None,
    )


def is_other_party_reachable(booking: BookingListItem) -> bool:
    return BookingAction.CHAT in booking.allowed_actions


def build_lesson_items(
    transaction: Transaction, viewer: User, lessons: list[Booking], weekly_start_at: datetime
) -> list[SeriesLessonItem]:
    bookings = build_list_items(transaction, viewer, lessons)
    notes = list_note_texts(transaction, lessons)
    translations = load_translations(transaction, viewer, notes)
    remaining_ids = {lesson.id for lesson in list_remaining_lessons(lessons, transaction.now)}
    return [
        SeriesLessonItem(
            booking=booking,
            is_cancellable=(
                lesson.id in remaining_ids and BookingAction.CANCEL in booking.allowed_actions
            ),
            moved_from_at=get_moved_from_time(lesson, weekly_start_at),
            note_text=note.text,
            note_translation=translations[note],
        )
        for lesson, booking, note in zip(lessons, bookings, notes, strict=True)
    ]


def get_moved_from_time(lesson: Booking, weekly_start_at: datetime) -> datetime | None:
    is_at_weekly_time = is_same_weekly_time(lesson.start_at, weekly_start_at)
    if is_at_weekly_time or lesson.start_at == lesson.requested_start_at:
        return None
    return lesson.requested_start_at


def list_note_texts(transaction: Transaction, lessons: list[Booking]) -> list[AuthoredText]:
    """Return one text for each lesson, which is empty without a note."""
    statement = select(LessonNote).where(
        col(LessonNote.booking_id).in_([lesson.id for lesson in lessons])
    )
    notes = transaction.session.exec(statement)
    texts = {note.booking_id: note.covered_text or note.practice_text for note in notes}
    return [AuthoredText(texts.get(lesson.id, ""), lesson.teacher_id) for lesson in lessons]
