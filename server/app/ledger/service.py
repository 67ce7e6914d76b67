"""Postings to wallets. The caller has locked the wallet's user."""

from dataclasses import asdict
from datetime import date

from sqlalchemy import text

from app.ledger.events import EarningsUpdatedEvent, WalletUpdatedEvent
from app.ledger.models import WalletTxn, WalletTxnReason, WalletTxnType
from app.ledger.sales import NO_SALE, Sale
from app.realtime.bus import get_user_topic
from app.realtime.schemas import ServerEvent
from app.transaction import Transaction

TYPE_BY_REASON = {
    WalletTxnReason.LESSON_PAYMENT: WalletTxnType.SPEND,
    WalletTxnReason.LESSON_REFUND: WalletTxnType.REFUND,
    WalletTxnReason.LATE_PAYMENT: WalletTxnType.REFUND,
    WalletTxnReason.PARTIAL_PAYMENT: WalletTxnType.REFUND,
    WalletTxnReason.SURPLUS_PAYMENT: WalletTxnType.REFUND,
    WalletTxnReason.REFUND_REVERSAL: WalletTxnType.REFUND,
    WalletTxnReason.LESSON_EARNING: WalletTxnType.EARNING,
    WalletTxnReason.CANCELLATION_EARNING: WalletTxnType.EARNING,
    WalletTxnReason.EARNING_REVERSAL: WalletTxnType.EARNING,
    WalletTxnReason.CASH_COLLECTED: WalletTxnType.PAYOUT,
    WalletTxnReason.CASH_REVERSAL: WalletTxnType.PAYOUT,
    WalletTxnReason.WITHDRAWAL: WalletTxnType.WITHDRAWAL,
    WalletTxnReason.WITHDRAWAL_RETURN: WalletTxnType.WITHDRAWAL,
    WalletTxnReason.DEBT_SETTLEMENT: WalletTxnType.DEBT_SETTLEMENT,
}

# These are text because SQLAlchemy compiles its MySQL upsert construct again on every call.
ADD_TO_WALLET_STATEMENT = text("""
    INSERT INTO wallets (user_id, balance_satang, total_earned_satang)
    VALUES (:user_id, :amount_satang, :earned_satang)
    ON DUPLICATE KEY UPDATE
        balance_satang = balance_satang + :amount_satang,
        total_earned_satang = total_earned_satang + :earned_satang
""")
ADD_DAILY_EARNING_STATEMENT = text("""
    INSERT INTO daily_earnings (teacher_id, date, amount_satang)
    VALUES (:teacher_id, :date, :amount_satang)
    ON DUPLICATE KEY UPDATE amount_satang = amount_satang + :amount_satang
""")


def post_wallet_txn(
    transaction: Transaction,
    user_id: str,
    reason: WalletTxnReason,
    amount_satang: int,
    *,
    source_key: str,
    booking_id: str | None = None,
    withdrawal_id: str | None = None,
    sale: Sale = NO_SALE,
) -> None:
    """Append a signed row and update the running sums. An amount of zero posts nothing.

    `source_key` names the cause, such as "withdrawal:ID". One cause posts each reason once.
    """
    if amount_satang == 0:
        return
    txn_type = TYPE_BY_REASON[reason]
    transaction.session.add(
        WalletTxn(
            event_key=f"{source_key}:{reason}",
            user_id=user_id,
            type=txn_type,
            reason=reason,
            amount_satang=amount_satang,
            booking_id=booking_id,
            withdrawal_id=withdrawal_id,
            created_at=transaction.now,
            **asdict(sale),
        )
    )
    earned_satang = amount_satang if txn_type == WalletTxnType.EARNING else 0
    transaction.session.execute(
        ADD_TO_WALLET_STATEMENT,
        {"user_id": user_id, "amount_satang": amount_satang, "earned_satang": earned_satang},
    )
    publish_event_once(transaction, user_id, WalletUpdatedEvent())


def add_daily_earning(
    transaction: Transaction, teacher_id: str, day: date, amount_satang: int
) -> None:
    if amount_satang == 0:
        return
    transaction.session.execute(
        ADD_DAILY_EARNING_STATEMENT,
        {"teacher_id": teacher_id, "date": day, "amount_satang": amount_satang},
    )
    publish_event_once(transaction, teacher_id, EarningsUpdatedEvent())


def publish_event_once(transaction: Transaction, user_id: str, event: ServerEvent) -> None:
    """The app refetches on each event, and a series posts many rows in one transaction."""
    if (get_user_topic(user_id), event) not in transaction.events:
        transaction.publish_event(user_id, event)
