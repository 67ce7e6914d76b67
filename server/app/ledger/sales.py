"""The sale behind an earning, which statements and the staff's monthly figures sum."""

from dataclasses import dataclass

from sqlmodel import col, func

from app.ledger.models import WalletTxn, WalletTxnType

IS_EARNING = col(WalletTxn.type) == WalletTxnType.EARNING
# The first day of the Bangkok month in which a wallet row was posted.
POSTING_MONTH = func.date_format(
    func.convert_tz(WalletTxn.created_at, "+00:00", "+07:00"), "%Y-%m-01"
).label("start_date")


@dataclass(frozen=True)
class Sale:
    """The values of the `WalletTxn` columns of the same names."""

    lesson_count: int
    fee_satang: int
    cash_satang: int

    def __neg__(self) -> "Sale":
        return Sale(-self.lesson_count, -self.fee_satang, -self.cash_satang)


NO_SALE = Sale(lesson_count=0, fee_satang=0, cash_satang=0)
