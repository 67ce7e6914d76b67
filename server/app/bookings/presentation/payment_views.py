"""The amount due of a request, as its learner sees it."""

from app.bookings.enums import PAYABLE_STATES, RequestState
from app.bookings.lifecycle.actions import BookingAction
from app.bookings.models import BookingRequest
from app.bookings.money.payment_quotes import quote_payment
from app.bookings.schemas import PaymentDue
from app.transaction import Transaction


def build_payment_due(transaction: Transaction, request: BookingRequest) -> PaymentDue | None:
    if request.state not in PAYABLE_STATES or request.expires_at is None:
        return None
    quote = quote_payment(transaction, request)
    lessons = quote.payable_lessons
    total_satang = sum(lesson.total_satang for lesson in lessons)
    wallet_applied_satang = sum(lesson.wallet_applied_satang for lesson in lessons)
    due_satang = quote.calculate_due_satang(apply_wallet_credit=False)
    return PaymentDue(
        booking_id=(lessons[0] if lessons else request.first_lesson).id,
        lesson_count=len(lessons),
        taken_start_times=[lesson.start_at for lesson in quote.taken_lessons],
        is_time_held=request.state == RequestState.AWAITING_PAYMENT,
        expires_at=request.expires_at,
        total_satang=total_satang,
        wallet_applied_satang=wallet_applied_satang,
        transferred_satang=total_satang - wallet_applied_satang - due_satang,
        wallet_available_satang=quote.other_credit_satang,
        apply_wallet_credit=request.apply_wallet_credit,
        due_with_wallet_satang=quote.calculate_due_satang(apply_wallet_credit=True),
        due_without_wallet_satang=due_satang,
        claimed_payment_id=request.claimed_payment_id,
    )


def update_payment_actions(
    actions: list[BookingAction], payment_due: PaymentDue
) -> list[BookingAction]:
    """Offer the payment on any lesson of the request, and only while it would confirm one."""
    payment_actions = (BookingAction.PAY, BookingAction.REGENERATE)
    other_actions = [action for action in actions if action not in payment_actions]
    if payment_due.lesson_count == 0:
        return other_actions
    action = BookingAction.PAY if payment_due.is_time_held else BookingAction.REGENERATE
    return [action, *other_actions]
