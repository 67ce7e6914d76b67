"""The conditions on `TeacherListing` for every filter of a search but the distance."""

from datetime import date
from decimal import Decimal

from sqlalchemy import ColumnElement
from sqlmodel import col, select
from sqlmodel.sql.expression import SelectOfScalar

from app.search.day_periods import list_period_starts
from app.search.models import AGE_GROUP_BITS, ANY_LANGUAGE, TeacherListing, TeacherWorkingPeriod
from app.search.names import build_name_condition
from app.search.schemas import TeacherSearchQuery

# A rating is shown with one decimal, so 4.45 passes a minimum of 4.5.
RATING_ROUNDING_MARGIN = Decimal("0.05")


def select_working_teacher_ids(search: TeacherSearchQuery, today: date) -> SelectOfScalar[str]:
    period_starts = [start for window in search.windows for start in list_period_starts(window)]
    return select(TeacherWorkingPeriod.teacher_id).where(
        col(TeacherWorkingPeriod.weekday).in_(search.matching_weekdays),
        col(TeacherWorkingPeriod.start_min).in_(period_starts),
        TeacherWorkingPeriod.last_date >= today,
    )


def list_filter_conditions(search: TeacherSearchQuery, today: date) -> list[ColumnElement[bool]]:
    teacher_id = col(TeacherListing.teacher_id)
    price_satang = col(TeacherListing.price_per_hour_satang)
    conditions: list[ColumnElement[bool]] = [
        col(TeacherListing.language).in_(search.language or [ANY_LANGUAGE]),
        price_satang.between(search.min_price_satang, search.max_price_satang),
    ]
    if search.subject:
        conditions.append(col(TeacherListing.subject) == search.subject)
    if search.min_rating:
        min_rating = Decimal(str(search.min_rating)) - RATING_ROUNDING_MARGIN
        conditions.append(col(TeacherListing.rating_avg) >= min_rating)
    if search.age_group:
        age_group_bit = AGE_GROUP_BITS[search.age_group]
        conditions.append(col(TeacherListing.age_group_mask).bitwise_and(age_group_bit) != 0)
    if search.query:
        conditions.append(build_name_condition(teacher_id, search.query))
    if search.has_time_filter:
        conditions.append(teacher_id.in_(select_working_teacher_ids(search, today)))
    return conditions
