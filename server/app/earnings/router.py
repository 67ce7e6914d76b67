from fastapi import APIRouter

from app.dependencies import TransactionDep
from app.earnings import service
from app.earnings.schemas import EarningsSummary
from app.teachers.dependencies import CurrentTeacher

router = APIRouter(tags=["earnings"])


@router.get("/me/earnings")
def get_earnings(teacher: CurrentTeacher, transaction: TransactionDep) -> EarningsSummary:
    return service.get_earnings_summary(transaction, teacher.id)
