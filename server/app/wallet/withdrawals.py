"""Withdrawal requests, which debit the wallet at once."""

from sqlmodel import col, update

from app.bookings.lifecycle.locking import lock_user_with_deadlines
from app.ledger.balances import get_spendable_satang
from app.ledger.models import WalletTxnReason
from app.ledger.service import post_wallet_txn
from app.transaction import Transaction
from app.users.models import User
from app.wallet.errors import InsufficientBalanceError, WithdrawalBelowMinimumError
from app.wallet.holds import ensure_withdrawals_not_held
from app.wallet.models import Withdrawal
from app.wallet.schemas import WithdrawalInput

MIN_WITHDRAWAL_SATANG = 10_000


def request_withdrawal(
    transaction: Transaction, user: User, withdrawal_input: WithdrawalInput
) -> Withdrawal:
    amount_satang = withdrawal_input.amount_satang
    if amount_satang < MIN_WITHDRAWAL_SATANG:
        raise WithdrawalBelowMinimumError(f"{amount_satang=} is below {MIN_WITHDRAWAL_SATANG=}")
    lock_user_with_deadlines(transaction, user.id)
    return insert_withdrawal(transaction, user.id, withdrawal_input)


def insert_withdrawal(
    transaction: Transaction, user_id: str, withdrawal_input: WithdrawalInput
) -> Withdrawal:
    """Debit the wallet of a user whom the caller has locked."""
    ensure_withdrawals_not_held(transaction, user_id)
    amount_satang = withdrawal_input.amount_satang
    spendable_satang = get_spendable_satang(transaction, user_id)
    if amount_satang > spendable_satang:
        raise InsufficientBalanceError(f"{amount_satang=} exceeds {spendable_satang=}")

    withdrawal = Withdrawal(**dict(withdrawal_input), user_id=user_id, created_at=transaction.now)
    transaction.session.add(withdrawal)
    post_withdrawal_txn(transaction, withdrawal, WalletTxnReason.WITHDRAWAL, -amount_satang)
    return withdrawal


def post_withdrawal_txn(
    transaction: Transaction, withdrawal: Withdrawal, reason: WalletTxnReason, amount_satang: int
) -> None:
    post_wallet_txn(
        transaction,
        withdrawal.user_id,
        reason,
        amount_satang,
        source_key=f"withdrawal:{withdrawal.id}",
        withdrawal_id=withdrawal.id,
    )


def erase_wallet_data(transaction: Transaction, user_id: str) -> None:
    """Blank the user's bank accounts. The amounts stay, because the ledger needs them."""
    transaction.session.exec(
        update(Withdrawal)
        .where(col(Withdrawal.user_id) == user_id)
        .values(account_name="", account_number="", reject_reason=None)
    )
