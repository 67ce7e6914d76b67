from datetime import date

from pydantic import Field

from app.schemas import ApiModel


class EarningsPeriod(ApiModel):
    start_date: date = Field(description="The Bangkok date of the day, or the first of the month.")
    amount_satang: int


class EarningsSummary(ApiModel):
    today_satang: int
    month_satang: int
    total_satang: int
    days: list[EarningsPeriod] = Field(description="Oldest first; the last one is today.")
    months: list[EarningsPeriod] = Field(description="Oldest first; the last one is this month.")
