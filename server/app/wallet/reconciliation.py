"""Checks that the money in the operator's bank account equals what the ledger allocates."""

from sqlalchemy import ColumnElement, ScalarSelect, select
from sqlalchemy.orm import Mapped
from sqlmodel import col, func

from app.ledger.models import EscrowEntry, FeeEntry, ReceivedTransfer, Wallet, WalletTxn
from app.transaction import Transaction
from app.wallet.models import Withdrawal, WithdrawalState
from app.wallet.schemas import LedgerReconciliation, LedgerTotals


def reconcile_ledger(transaction: Transaction) -> LedgerReconciliation:
    """Sum every ledger row. An audit that trusted running totals could not detect their drift."""
    totals = load_ledger_totals(transaction)
    net_received_satang = totals.qr_received_satang - totals.withdrawals_paid_satang
    allocated_satang = (
        totals.wallet_balances_satang
        + totals.escrow_satang
        + totals.withdrawals_pending_satang
        + totals.platform_fees_satang
    )
    balances_match_rows = totals.wallet_balances_satang == totals.wallet_txns_satang
    return LedgerReconciliation(
        **dict(totals),
        net_received_satang=net_received_satang,
        allocated_satang=allocated_satang,
        is_balanced=net_received_satang == allocated_satang and balances_match_rows,
    )


def load_ledger_totals(transaction: Transaction) -> LedgerTotals:
    sums = {
        "qr_received_satang": select_sum(col(ReceivedTransfer.amount_satang)),
        "withdrawals_paid_satang": select_withdrawal_sum(WithdrawalState.PAID),
        "wallet_balances_satang": select_sum(col(Wallet.balance_satang)),
        "wallet_txns_satang": select_sum(col(WalletTxn.amount_satang)),
        "escrow_satang": select_sum(col(EscrowEntry.amount_satang)),
        "withdrawals_pending_satang": select_withdrawal_sum(WithdrawalState.REQUESTED),
        "platform_fees_satang": select_sum(col(FeeEntry.amount_satang)),
    }
    # Under READ COMMITTED each statement has its own snapshot, so all sums share one statement.
    statement = select(*(subquery.label(name) for name, subquery in sums.items()))
    return LedgerTotals.model_validate(transaction.session.execute(statement).one())


def select_withdrawal_sum(state: WithdrawalState) -> ScalarSelect[int]:
    return select_sum(col(Withdrawal.amount_satang), col(Withdrawal.state) == state)


def select_sum(column: Mapped[int], *conditions: ColumnElement[bool]) -> ScalarSelect[int]:
    return select(func.coalesce(func.sum(column), 0)).where(*conditions).scalar_subquery()
