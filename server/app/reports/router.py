from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Path

from app.auth.dependencies import CurrentUser
from app.dependencies import TransactionDep
from app.reports import decisions, service
from app.reports.schemas import ReportInput, ReportSummary

router = APIRouter(tags=["reports"])


@router.post("/reports", status_code=HTTPStatus.CREATED)
def create_report(
    user: CurrentUser, transaction: TransactionDep, body: ReportInput
) -> ReportSummary:
    return ReportSummary.model_validate(service.create_report(transaction, user, body))


@router.get("/reports/{reportId}/decision")
def get_report_decision(
    user: CurrentUser,
    transaction: TransactionDep,
    report_id: Annotated[str, Path(alias="reportId")],
) -> decisions.ReportDecision:
    return decisions.get_report_decision(transaction, user, report_id)
