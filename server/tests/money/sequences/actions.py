"""Every action that moves money or a lesson, with the state that it needs."""

from functools import partial

from app.bookings.rules import is_awaiting_payment, is_confirmed
from tests.money.sequences import (
    booking_actions,
    cancellation_actions,
    payment_actions,
    staff_actions,
)
from tests.money.sequences.preconditions import (
    has_movable_following,
    is_movable,
    is_payable,
    is_requested,
    is_unfinished,
    is_unfinished_series_lesson,
    is_unreported_lesson,
)


def list_applicable_actions(simulation):
    snapshot = simulation.snapshot

    def has_booking(predicate):
        return any(map(predicate, snapshot.bookings))

    has_movable_series = has_booking(partial(has_movable_following, snapshot))
    has_balance = any(wallet.balance_satang for wallet in snapshot.wallets)
    preconditions = {
        booking_actions.request_lessons: True,
        booking_actions.answer_request: has_booking(is_requested),
        booking_actions.propose_reschedule: has_booking(partial(is_movable, snapshot)),
        booking_actions.move_following_lessons: has_movable_series,
        booking_actions.accept_reschedule: bool(simulation.proposals),
        booking_actions.teach_lesson: has_booking(is_confirmed),
        booking_actions.advance_clock: has_booking(is_unfinished),
        cancellation_actions.cancel_booking: has_booking(is_unfinished),
        cancellation_actions.cancel_overdue_booking: has_booking(is_payable),
        cancellation_actions.cancel_ticked_lessons: has_booking(is_unfinished_series_lesson),
        cancellation_actions.take_time_off: has_booking(is_unfinished),
        payment_actions.pay_booking: has_booking(is_awaiting_payment),
        payment_actions.expire_and_regenerate: has_booking(is_payable),
        payment_actions.pay_saved_qr: bool(simulation.payments),
        payment_actions.claim_and_check_payment: has_booking(is_payable),
        payment_actions.withdraw_or_settle_debt: has_balance,
        payment_actions.decide_withdrawal: bool(simulation.withdrawals),
        staff_actions.report_booking: has_booking(is_unreported_lesson),
        staff_actions.resolve_open_report: bool(snapshot.open_reports),
        staff_actions.suspend_and_restore: has_booking(is_unfinished),
    }
    return [action for action, is_applicable in preconditions.items() if is_applicable]
