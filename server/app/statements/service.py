from collections.abc import Sequence
from datetime import date, timedelta

import sqlalchemy
from sqlmodel import and_, case, col, desc, func, select

from app.clock import get_bangkok_date, get_bangkok_midnight
from app.ledger.models import WalletTxn, WalletTxnType
from app.ledger.sales import IS_EARNING, POSTING_MONTH
from app.statements.schemas import (
    Statement,
    StatementAmounts,
    StatementLine,
    StatementMonth,
    YearSummary,
)
from app.transaction import Transaction
from app.wallet.service import load_txn_bookings

IS_WITHDRAWAL = col(WalletTxn.type) == WalletTxnType.WITHDRAWAL
IS_STATEMENT_LINE = IS_EARNING | IS_WITHDRAWAL
EARNED_SATANG = case((IS_EARNING, WalletTxn.amount_satang), else_=0)

# What one wallet row adds to each field of `StatementAmounts`.
AMOUNT_COLUMNS = [
    col(WalletTxn.lesson_count).label("lesson_count"),
    (EARNED_SATANG + WalletTxn.fee_satang - WalletTxn.cash_satang).label("prepaid_satang"),
    col(WalletTxn.cash_satang).label("cash_collected_satang"),
    col(WalletTxn.fee_satang).label("fee_satang"),
    EARNED_SATANG.label("earned_satang"),
    case((IS_WITHDRAWAL, -WalletTxn.amount_satang), else_=0).label("withdrawn_satang"),
]


def get_year_summary(transaction: Transaction, teacher_id: str, year: int) -> YearSummary:
    sums = [func.sum(column).label(column.name) for column in AMOUNT_COLUMNS]
    rows = transaction.session.execute(
        sqlalchemy.select(POSTING_MONTH, *sums)
        .where(build_line_condition(teacher_id, year, month=None))
        .group_by(POSTING_MONTH)
        .order_by(desc(POSTING_MONTH))
    )
    months = [
        StatementMonth(start_date=row.start_date, totals=StatementAmounts.model_validate(row))
        for row in rows
    ]
    return YearSummary(
        first_year=find_first_year(transaction, teacher_id),
        totals=sum_amounts([month.totals for month in months]),
        months=months,
    )


def get_statement(
    transaction: Transaction, teacher_id: str, year: int, month: int | None
) -> Statement:
    rows = transaction.session.execute(
        select(WalletTxn.id, WalletTxn.reason, WalletTxn.created_at, WalletTxn.booking_id)
        .add_columns(*AMOUNT_COLUMNS)
        .where(build_line_condition(teacher_id, year, month))
        .order_by(col(WalletTxn.created_at), col(WalletTxn.id))
    ).all()
    bookings = load_txn_bookings(transaction, teacher_id, [row.booking_id for row in rows])
    lines = [
        StatementLine(
            id=row.id,
            reason=row.reason,
            created_at=row.created_at,
            booking=bookings.get(row.booking_id),
            amounts=StatementAmounts.model_validate(row),
        )
        for row in rows
    ]
    return Statement(totals=sum_amounts([line.amounts for line in lines]), lines=lines)


def build_line_condition(
    teacher_id: str, year: int, month: int | None
) -> sqlalchemy.ColumnElement[bool]:
    """Match the lines of a Bangkok month, or of the whole year if `month` is None."""
    start_date = date(year, month or 1, 1)
    end_date = (date(year, month or 12, 1) + timedelta(days=31)).replace(day=1)
    return and_(
        WalletTxn.user_id == teacher_id,
        WalletTxn.created_at >= get_bangkok_midnight(start_date),
        WalletTxn.created_at < get_bangkok_midnight(end_date),
        IS_STATEMENT_LINE,
    )


def find_first_year(transaction: Transaction, teacher_id: str) -> int | None:
    first_created_at = transaction.session.exec(
        select(WalletTxn.created_at)
        .where(WalletTxn.user_id == teacher_id, IS_STATEMENT_LINE)
        .order_by(col(WalletTxn.created_at))
        .limit(1)
    ).first()
    return None if first_created_at is None else get_bangkok_date(first_created_at).year


def sum_amounts(parts: Sequence[StatementAmounts]) -> StatementAmounts:
    names = StatementAmounts.model_fields
    return StatementAmounts(**{name: sum(getattr(part, name) for part in parts) for name in names})
