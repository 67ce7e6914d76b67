"""Empties the wallet of an account that only its balance keeps from being deleted."""

from app.account.deletion import ensure_lessons_closed, ensure_reports_resolved
from app.account.errors import BalanceChangedError
from app.bookings.lifecycle.locking import lock_upcoming_bookings
from app.ledger.balances import get_balance_satang
from app.transaction import Transaction
from app.users.models import User
from app.wallet.models import Withdrawal
from app.wallet.schemas import WithdrawalInput
from app.wallet.withdrawals import insert_withdrawal


def request_closing_payout(
    transaction: Transaction, user: User, withdrawal_input: WithdrawalInput
) -> Withdrawal:
    """The account stays, so that staff can compare names and reach the user after a rejection."""
    ensure_lessons_closed(user.id, lock_upcoming_bookings(transaction, user.id))
    ensure_reports_resolved(transaction, user.id)
    amount_satang = withdrawal_input.amount_satang
    balance_satang = get_balance_satang(transaction, user.id)
    if amount_satang != balance_satang:
        raise BalanceChangedError(f"{amount_satang=} differs from {balance_satang=}")
    return insert_withdrawal(transaction, user.id, withdrawal_input)
