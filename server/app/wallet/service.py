"""What the wallet screen shows."""

from sqlmodel import case, col, desc, select

from app.bookings.lifecycle.locking import apply_user_deadlines
from app.bookings.models import Booking, BookingRequest
from app.ledger import balances
from app.ledger.models import EarningHold, WalletTxn
from app.pagination import Page, PageOrder, fetch_page
from app.transaction import Transaction
from app.translation.staff_reasons import load_reason_translations
from app.users.models import User
from app.users.schemas import UserSummary
from app.users.service import get_user
from app.wallet.holds import get_withdrawal_hold_end
from app.wallet.models import Withdrawal, WithdrawalState
from app.wallet.reconciliation import select_withdrawal_sum
from app.wallet.schemas import (
    BankAccount,
    PendingEarning,
    WalletSummary,
    WalletTxnBooking,
    WalletTxnItem,
    WithdrawalSummary,
)
from app.wallet.withdrawals import MIN_WITHDRAWAL_SATANG

NEWEST_FIRST = PageOrder(col(WalletTxn.created_at), col(WalletTxn.id), descending=True)


def get_wallet_summary(transaction: Transaction, user_id: str) -> WalletSummary:
    apply_user_deadlines(transaction, user_id)
    balance_satang = balances.get_balance_satang(transaction, user_id)
    holds = balances.list_pending_earnings(transaction, user_id)
    pending_earnings = limit_holds_to_balance(holds, balance_satang)
    pending_satang = sum(earning.amount_satang for earning in pending_earnings)
    debt_satang = balances.calculate_debt_satang(balance_satang)
    last_bank_account, in_review_satang = load_withdrawal_overview(transaction, user_id)
    return WalletSummary(
        balance_satang=balance_satang,
        spendable_satang=balances.calculate_spendable_satang(balance_satang, pending_satang),
        pending_satang=pending_satang,
        pending_earnings=pending_earnings,
        withdrawals_in_review_satang=in_review_satang,
        debt_satang=debt_satang,
        max_cash_debt_satang=balances.MAX_CASH_DEBT_SATANG,
        is_cash_blocked=balances.is_cash_blocked(transaction, debt_satang),
        min_withdrawal_satang=MIN_WITHDRAWAL_SATANG,
        withdrawals_held_until=get_withdrawal_hold_end(transaction, user_id),
        last_bank_account=last_bank_account,
    )


def get_staff_wallet_summary(transaction: Transaction, user_id: str) -> WalletSummary:
    """Staff see the account number of a withdrawal in review only by taking it."""
    summary = get_wallet_summary(transaction, user_id)
    if summary.withdrawals_in_review_satang > 0:
        summary.last_bank_account = None
    return summary


def limit_holds_to_balance(holds: list[EarningHold], balance_satang: int) -> list[PendingEarning]:
    """Omit what went to a debt, which takes the earnings that are released first."""
    reported_holds = [hold for hold in holds if hold.available_at is None]
    timed_holds = [hold for hold in holds if hold.available_at is not None]
    shortfall_satang = max(sum(hold.amount_satang for hold in holds) - balance_satang, 0)
    earnings = []
    for hold in [*timed_holds, *reported_holds]:
        deducted_satang = min(hold.amount_satang, shortfall_satang)
        shortfall_satang -= deducted_satang
        earning = PendingEarning.model_validate(hold)
        earning.amount_satang -= deducted_satang
        if earning.amount_satang > 0:
            earnings.append(earning)
    return earnings


def load_withdrawal_overview(
    transaction: Transaction, user_id: str
) -> tuple[BankAccount | None, int]:
    """Return the bank account last used, and the sum of the withdrawals in review."""
    in_review = select_withdrawal_sum(WithdrawalState.REQUESTED).where(
        col(Withdrawal.user_id) == user_id
    )
    row = transaction.session.exec(
        select(Withdrawal, in_review)
        .where(Withdrawal.user_id == user_id)
        .order_by(desc(Withdrawal.created_at), desc(Withdrawal.id))
        .limit(1)
    ).first()
    if row is None:
        return None, 0
    last_withdrawal, in_review_satang = row
    return BankAccount.model_validate(last_withdrawal), int(in_review_satang)


def list_wallet_txns(
    transaction: Transaction, user_id: str, cursor: str | None
) -> Page[WalletTxnItem]:
    apply_user_deadlines(transaction, user_id)
    statement = select(WalletTxn).where(WalletTxn.user_id == user_id)
    txns, next_cursor = fetch_page(transaction.session, statement, NEWEST_FIRST, cursor)
    bookings = load_txn_bookings(transaction, user_id, [txn.booking_id for txn in txns])
    withdrawals = load_txn_withdrawals(transaction, user_id, txns)

    items = []
    for txn in txns:
        item = WalletTxnItem.model_validate(txn)
        if txn.booking_id is not None:
            item.booking = bookings[txn.booking_id]
        if txn.withdrawal_id is not None:
            item.withdrawal = withdrawals[txn.withdrawal_id]
        items.append(item)
    return Page(items=items, next_cursor=next_cursor)


def load_txn_bookings(
    transaction: Transaction, user_id: str, txn_booking_ids: list[str | None]
) -> dict[str, WalletTxnBooking]:
    booking_ids = set(txn_booking_ids) - {None}
    if not booking_ids:
        return {}
    other_party_id = case(
        (col(Booking.learner_id) == user_id, Booking.teacher_id), else_=Booking.learner_id
    )
    statement = (
        select(col(Booking.id).label("booking_id"), BookingRequest.subject, Booking.start_at)
        .add_columns(col(User.id), col(User.name), col(User.avatar_url))
        .join_from(Booking, BookingRequest)
        .join(User, col(User.id) == other_party_id)
        .where(col(Booking.id).in_(booking_ids))
    )
    return {
        row.booking_id: WalletTxnBooking(
            id=row.booking_id,
            subject=row.subject,
            start_at=row.start_at,
            other_user=UserSummary.model_validate(row),
        )
        for row in transaction.session.execute(statement)
    }


def load_txn_withdrawals(
    transaction: Transaction, user_id: str, txns: list[WalletTxn]
) -> dict[str, WithdrawalSummary]:
    withdrawal_ids = {txn.withdrawal_id for txn in txns if txn.withdrawal_id is not None}
    if not withdrawal_ids:
        return {}
    statement = select(Withdrawal).where(col(Withdrawal.id).in_(withdrawal_ids))
    summaries = [
        WithdrawalSummary.model_validate(withdrawal)
        for withdrawal in transaction.session.exec(statement)
    ]
    reasons = [summary.reject_reason for summary in summaries]
    translations = load_reason_translations(transaction, get_user(transaction, user_id), reasons)
    for summary in summaries:
        summary.reason_translation = translations[summary.reject_reason]
    return {summary.id: summary for summary in summaries}
