"""Balances, read in a time that does not depend on the length of the history."""

from sqlalchemy import ColumnElement
from sqlmodel import and_, col, func, or_, select

from app.ledger.models import EarningHold, Wallet
from app.transaction import Transaction

# A teacher who owes more than this cannot accept cash bookings.
MAX_CASH_DEBT_SATANG = 200_000


def calculate_debt_satang(balance_satang: int) -> int:
    return max(-balance_satang, 0)


def calculate_spendable_satang(balance_satang: int, pending_satang: int) -> int:
    return max(balance_satang - pending_satang, 0)


def is_cash_blocked(transaction: Transaction, debt_satang: int) -> bool:
    """The limit applies only where the app offers a way to pay."""
    can_pay_by_qr = transaction.runtime.integrations.payment_provider is not None
    return can_pay_by_qr and debt_satang > MAX_CASH_DEBT_SATANG


def get_balance_satang(transaction: Transaction, user_id: str) -> int:
    statement = select(Wallet.balance_satang).where(Wallet.user_id == user_id)
    return transaction.session.exec(statement).first() or 0


def get_debt_satang(transaction: Transaction, user_id: str) -> int:
    return calculate_debt_satang(get_balance_satang(transaction, user_id))


def get_spendable_satang(transaction: Transaction, user_id: str) -> int:
    """Return the balance less the pending earnings, or zero if that is negative."""
    pending_sum = (
        select(func.coalesce(func.sum(EarningHold.amount_satang), 0))
        .where(build_pending_condition(transaction, user_id))
        .scalar_subquery()
    )
    statement = select(Wallet.balance_satang, pending_sum).where(Wallet.user_id == user_id)
    balance_satang, pending_satang = transaction.session.exec(statement).first() or (0, 0)
    return calculate_spendable_satang(balance_satang, int(pending_satang))


def list_pending_earnings(transaction: Transaction, user_id: str) -> list[EarningHold]:
    """Return the holds in force: those under a report first, then the soonest to end."""
    statement = (
        select(EarningHold)
        .where(build_pending_condition(transaction, user_id))
        .order_by(col(EarningHold.available_at))
    )
    return list(transaction.session.exec(statement))


def build_pending_condition(transaction: Transaction, user_id: str) -> ColumnElement[bool]:
    available_at = col(EarningHold.available_at)
    return and_(
        EarningHold.teacher_id == user_id,
        or_(available_at.is_(None), available_at > transaction.now),
    )
