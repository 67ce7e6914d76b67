"""Tells the parties of an overdue request whether, and until when, it can still be paid."""

from sqlmodel import col, select

from app.bookings.enums import RequestState
from app.bookings.lifecycle.request_states import mark_request_reminded, schedule_reminder_now
from app.bookings.models import BookingRequest
from app.bookings.money.payment_quotes import split_payable_lessons
from app.bookings.notices.notifications import notify_party
from app.bookings.scheduling.slot_rules import list_occupied_steps
from app.notifications.kinds import NotificationKind as Kind
from app.transaction import Transaction


def notify_payment_overdue(transaction: Transaction, request: BookingRequest) -> None:
    notify_party(
        transaction,
        request.first_lesson,
        request.teacher_id,
        Kind.BOOKING_TIME_RELEASED,
        deadline_at=request.expires_at,
    )
    notify_learner(transaction, request, Kind.BOOKING_PAYMENT_OVERDUE)


def send_payment_reminder(transaction: Transaction, request: BookingRequest) -> None:
    """The caller has locked both parties, and `request.remind_at` has passed."""
    mark_request_reminded(request)
    if request.expires_at is not None and transaction.now < request.expires_at:
        notify_learner(transaction, request, Kind.BOOKING_PAYMENT_REMINDER)


def schedule_taken_time_notices(transaction: Transaction, confirmed: BookingRequest) -> None:
    """Find the overdue requests whose every time `confirmed` has taken. The reminder says so."""
    occupied_steps = {
        step
        for lesson in confirmed.lessons
        if lesson.confirmed_at is not None
        for step in list_occupied_steps(lesson.start_at, lesson.duration_min)
    }
    overdue_requests = transaction.session.exec(
        select(BookingRequest)
        .filter_by(teacher_id=confirmed.teacher_id, state=RequestState.PAYMENT_OVERDUE)
        .where(col(BookingRequest.expires_at) > transaction.now)
    ).all()
    for request in overdue_requests:
        has_free_lesson = any(
            occupied_steps.isdisjoint(list_occupied_steps(lesson.start_at, lesson.duration_min))
            for lesson in request.pending_lessons
        )
        if not has_free_lesson:
            schedule_reminder_now(transaction, request)


def notify_learner(transaction: Transaction, request: BookingRequest, kind: Kind) -> None:
    """A learner whose transfer staff are checking is not asked to pay again."""
    if request.claimed_payment_id is not None:
        return
    learner_id = request.learner_id
    payable_lessons, _ = split_payable_lessons(transaction, request)
    if payable_lessons:
        deadline_at = request.expires_at
        notify_party(transaction, payable_lessons[0], learner_id, kind, deadline_at=deadline_at)
    else:
        notify_party(transaction, request.first_lesson, learner_id, Kind.BOOKING_TIME_TAKEN)
