from typing import Annotated

from fastapi import APIRouter, Query

from app.availability.schemas import Availability, AvailabilityInput
from app.dependencies import TransactionDep
from app.teachers.dependencies import CurrentTeacher
from app.time_off import service
from app.time_off.schemas import (
    AvailabilityChange,
    CoveredLessons,
    TimeOffInput,
    TimeOffPeriod,
    TimeOffResult,
)

router = APIRouter(tags=["availability"])


@router.get("/me/time-off/preview")
def preview_time_off(
    teacher: CurrentTeacher, transaction: TransactionDep, query: Annotated[TimeOffPeriod, Query()]
) -> CoveredLessons:
    return service.preview_time_off(transaction, teacher, query)


@router.post("/me/time-off")
def take_time_off(
    teacher: CurrentTeacher, transaction: TransactionDep, body: TimeOffInput
) -> TimeOffResult:
    """Block the time and cancel the chosen lessons, atomically. A repeat changes nothing."""
    return service.take_time_off(transaction, teacher, body)


@router.post("/me/availability/preview")
def preview_availability(
    teacher: CurrentTeacher, transaction: TransactionDep, body: AvailabilityInput
) -> CoveredLessons:
    """List the lessons that saving these hours would cover."""
    return service.preview_availability(transaction, teacher, body)


@router.put("/me/availability")
def replace_availability(
    teacher: CurrentTeacher, transaction: TransactionDep, body: AvailabilityChange
) -> Availability:
    return service.change_availability(transaction, teacher, body)
