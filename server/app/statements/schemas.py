from datetime import date, datetime

from pydantic import Field

from app.ledger.models import WalletTxnReason
from app.schemas import ApiModel
from app.wallet.schemas import WalletTxnBooking


class StatementAmounts(ApiModel):
    """A reversal counts negatively, in the period in which it was posted."""

    lesson_count: int
    prepaid_satang: int = Field(description="What learners paid through Jangwa.")
    cash_collected_satang: int
    fee_satang: int
    earned_satang: int
    withdrawn_satang: int = Field(description="Withdrawals requested, less those returned.")


class StatementMonth(ApiModel):
    start_date: date
    totals: StatementAmounts


class YearSummary(ApiModel):
    first_year: int | None = Field(description="The earliest year that has a statement.")
    totals: StatementAmounts
    months: list[StatementMonth] = Field(description="The months with lines, newest first.")


class StatementLine(ApiModel):
    id: str
    reason: WalletTxnReason
    created_at: datetime
    booking: WalletTxnBooking | None
    amounts: StatementAmounts


class Statement(ApiModel):
    totals: StatementAmounts
    lines: list[StatementLine] = Field(description="Oldest first.")
