from http import HTTPStatus

from fastapi import APIRouter

from app.auth.dependencies import CurrentUser
from app.dependencies import TransactionDep
from app.reports import service
from app.reports.schemas import ReportInput, ReportSummary

router = APIRouter(tags=["reports"])


@router.post("/reports", status_code=HTTPStatus.CREATED)
def create_report(
    user: CurrentUser, transaction: TransactionDep, body: ReportInput
) -> ReportSummary:
    return ReportSummary.model_validate(service.create_report(transaction, user, body))
