"""The hold on withdrawals that gives an owner time to object to a change of identifier."""

from datetime import datetime, timedelta

from app.transaction import Transaction
from app.users.models import User
from app.users.service import get_user
from app.wallet.errors import WithdrawalsHeldError

WITHDRAWAL_HOLD_DURATION = timedelta(hours=72)


def hold_withdrawals(transaction: Transaction, user: User) -> None:
    user.withdrawals_held_until = transaction.now + WITHDRAWAL_HOLD_DURATION


def get_withdrawal_hold_end(transaction: Transaction, user_id: str) -> datetime | None:
    """Return None unless a hold is in force."""
    held_until = get_user(transaction, user_id).withdrawals_held_until
    return held_until if held_until is not None and held_until > transaction.now else None


def ensure_withdrawals_not_held(transaction: Transaction, user_id: str) -> None:
    if held_until := get_withdrawal_hold_end(transaction, user_id):
        raise WithdrawalsHeldError(f"{user_id=} cannot withdraw until {held_until.isoformat()}")
