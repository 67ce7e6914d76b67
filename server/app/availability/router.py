from fastapi import APIRouter

from app.availability import service
from app.availability.schemas import Availability
from app.dependencies import TransactionDep
from app.teachers.dependencies import CurrentTeacher

router = APIRouter(tags=["availability"])


@router.get("/me/availability")
def get_availability(teacher: CurrentTeacher, transaction: TransactionDep) -> Availability:
    return service.get_availability(transaction, teacher.id)
