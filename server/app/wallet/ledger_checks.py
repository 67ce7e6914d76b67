"""Stores the result of the full ledger check, so that the staff's screen reads one row."""

from datetime import timedelta

import sqlalchemy
import structlog
from sqlalchemy.dialects.mysql import insert
from sqlmodel import Field, SQLModel, desc, func

from app.database import TABLE_OPTIONS, TextColumn
from app.jobs import PeriodicJob
from app.ledger.models import WalletTxn
from app.ledger.sales import IS_EARNING, POSTING_MONTH
from app.runtime import Runtime
from app.transaction import Transaction
from app.wallet.reconciliation import reconcile_ledger
from app.wallet.schemas import LedgerReport, SalesMonth

logger = structlog.get_logger()

CHECK_INTERVAL = timedelta(minutes=5)
SALES_MONTH_COUNT = 24
LATEST_CHECK_ID = 1


class LedgerCheck(SQLModel, table=True):
    """The table's only row holds the latest `LedgerReport`."""

    __tablename__ = "ledger_checks"
    __table_args__ = (TABLE_OPTIONS,)

    id: int = Field(primary_key=True)
    report_json: TextColumn


def find_latest_report(transaction: Transaction) -> LedgerReport | None:
    check = transaction.session.get(LedgerCheck, LATEST_CHECK_ID)
    return None if check is None else LedgerReport.model_validate_json(check.report_json)


def run_ledger_check(transaction: Transaction) -> LedgerReport:
    reconciliation = reconcile_ledger(transaction)
    if not reconciliation.is_balanced:
        logger.error("ledger_unbalanced", **dict(reconciliation))
    report = LedgerReport(
        **dict(reconciliation), checked_at=transaction.now, months=list_sales_months(transaction)
    )
    report_json = report.model_dump_json()
    transaction.session.exec(
        insert(LedgerCheck)
        .values(id=LATEST_CHECK_ID, report_json=report_json)
        .on_duplicate_key_update(report_json=report_json)
    )
    return report


def list_sales_months(transaction: Transaction) -> list[SalesMonth]:
    rows = transaction.session.execute(
        sqlalchemy.select(
            POSTING_MONTH,
            func.sum(WalletTxn.lesson_count).label("lesson_count"),
            func.sum(WalletTxn.amount_satang + WalletTxn.fee_satang).label("sales_satang"),
            func.sum(WalletTxn.fee_satang).label("fee_satang"),
        )
        .where(IS_EARNING)
        .group_by(POSTING_MONTH)
        .order_by(desc(POSTING_MONTH))
        .limit(SALES_MONTH_COUNT)
    )
    return [SalesMonth.model_validate(row) for row in rows]


def run_ledger_check_if_due(transaction: Transaction) -> None:
    """Every instance runs this job, and skips a check that another has just made."""
    report = find_latest_report(transaction)
    if report is None or report.checked_at + CHECK_INTERVAL <= transaction.now:
        run_ledger_check(transaction)


async def check_ledger_periodically(runtime: Runtime) -> None:
    await runtime.run_transaction(run_ledger_check_if_due)


LEDGER_JOBS = [PeriodicJob(check_ledger_periodically, timedelta(minutes=1))]
