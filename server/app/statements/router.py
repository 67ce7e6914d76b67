from typing import Annotated

from fastapi import APIRouter, Query

from app.dependencies import TransactionDep
from app.schemas import SUPPORTED_YEARS
from app.statements import service
from app.statements.schemas import Statement, YearSummary
from app.teachers.dependencies import CurrentTeacher

router = APIRouter(tags=["statements"])

YearQuery = Annotated[int, Query(ge=SUPPORTED_YEARS[0], le=SUPPORTED_YEARS[-1])]
MonthQuery = Annotated[int | None, Query(ge=1, le=12)]


@router.get("/me/statement")
def get_statement(
    teacher: CurrentTeacher, transaction: TransactionDep, year: YearQuery, month: MonthQuery = None
) -> Statement:
    """Every earning and withdrawal of a month, or of the whole year without `month`."""
    return service.get_statement(transaction, teacher.id, year, month)


@router.get("/me/statement/summary")
def get_year_summary(
    teacher: CurrentTeacher, transaction: TransactionDep, year: YearQuery
) -> YearSummary:
    return service.get_year_summary(transaction, teacher.id, year)
