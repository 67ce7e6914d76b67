from collections import Counter
from datetime import date, timedelta

from sqlmodel import col, select

from app.clock import get_bangkok_date
from app.earnings.schemas import EarningsPeriod, EarningsSummary
from app.ledger.models import DailyEarning, Wallet
from app.transaction import Transaction

CHART_DAY_COUNT = 7
CHART_MONTH_COUNT = 6


def get_earnings_summary(transaction: Transaction, teacher_id: str) -> EarningsSummary:
    today = get_bangkok_date(transaction.now)
    month_starts = list_chart_month_starts(today)

    satang_by_day = load_satang_by_day(transaction, teacher_id, first_day=month_starts[0])
    satang_by_month: Counter[date] = Counter()
    for day, amount_satang in satang_by_day.items():
        satang_by_month[day.replace(day=1)] += amount_satang

    return EarningsSummary(
        today_satang=satang_by_day[today],
        month_satang=satang_by_month[month_starts[-1]],
        total_satang=get_total_earned_satang(transaction, teacher_id),
        days=build_periods(list_chart_days(today), satang_by_day),
        months=build_periods(month_starts, satang_by_month),
    )


def list_chart_days(today: date) -> list[date]:
    return [today - timedelta(days=offset) for offset in reversed(range(CHART_DAY_COUNT))]


def list_chart_month_starts(today: date) -> list[date]:
    month_starts = [today.replace(day=1)]
    while len(month_starts) < CHART_MONTH_COUNT:
        previous_month_end = month_starts[0] - timedelta(days=1)
        month_starts.insert(0, previous_month_end.replace(day=1))
    return month_starts


def build_periods(start_dates: list[date], satang_by_date: Counter[date]) -> list[EarningsPeriod]:
    return [
        EarningsPeriod(start_date=start_date, amount_satang=satang_by_date[start_date])
        for start_date in start_dates
    ]


def load_satang_by_day(transaction: Transaction, teacher_id: str, first_day: date) -> Counter[date]:
    statement = select(col(DailyEarning.date), DailyEarning.amount_satang).where(
        DailyEarning.teacher_id == teacher_id, DailyEarning.date >= first_day
    )
    return Counter(dict(transaction.session.exec(statement).all()))


def get_total_earned_satang(transaction: Transaction, teacher_id: str) -> int:
    statement = select(Wallet.total_earned_satang).where(Wallet.user_id == teacher_id)
    return transaction.session.exec(statement).first() or 0
