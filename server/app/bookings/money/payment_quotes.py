"""What the learner would pay now for an accepted request, and for which of its lessons."""

from dataclasses import dataclass

from app.blocks.service import list_blocker_ids
from app.bookings.enums import RequestState
from app.bookings.models import Booking, BookingRequest
from app.bookings.scheduling.request_slots import split_by_availability
from app.ledger.balances import get_spendable_satang
from app.transaction import Transaction


@dataclass(frozen=True)
class PaymentQuote:
    # Empty if an overdue request can no longer be reopened.
    payable_lessons: list[Booking]
    taken_lessons: list[Booking]
    # The learner's spendable credit: what was transferred for this request, and the rest.
    transfer_credit_satang: int
    other_credit_satang: int

    def calculate_due_satang(self, apply_wallet_credit: bool) -> int:
        unpaid_satang = sum(lesson.due_satang for lesson in self.payable_lessons)
        other_credit_satang = self.other_credit_satang if apply_wallet_credit else 0
        return max(unpaid_satang - self.transfer_credit_satang - other_credit_satang, 0)


def quote_payment(transaction: Transaction, request: BookingRequest) -> PaymentQuote:
    """`request.state` is one of `PAYABLE_STATES`."""
    payable_lessons, taken_lessons = split_payable_lessons(transaction, request)
    spendable_satang = get_spendable_satang(transaction, request.learner_id)
    transfer_credit_satang = min(request.transfer_credit_satang, spendable_satang)
    return PaymentQuote(
        payable_lessons=payable_lessons,
        taken_lessons=taken_lessons,
        transfer_credit_satang=transfer_credit_satang,
        other_credit_satang=spendable_satang - transfer_credit_satang,
    )


def split_payable_lessons(
    transaction: Transaction, request: BookingRequest
) -> tuple[list[Booking], list[Booking]]:
    """Return the pending lessons that a payment would confirm, and the others."""
    if request.state == RequestState.AWAITING_PAYMENT:
        return request.pending_lessons, []
    if list_blocker_ids(transaction, request.learner_id, request.teacher_id):
        return [], request.pending_lessons
    return split_by_availability(transaction, request)
