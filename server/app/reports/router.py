from functools import partial
from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Path

from app.auth.dependencies import CurrentUser
from app.dependencies import TransactionDep
from app.idempotency.dependencies import OptionalRequestKey
from app.idempotency.service import create_once
from app.reports import decisions, service
from app.reports.models import Report
from app.reports.schemas import ReportInput, ReportSummary

router = APIRouter(tags=["reports"])


@router.post("/reports", status_code=HTTPStatus.CREATED)
def create_report(
    user: CurrentUser,
    transaction: TransactionDep,
    body: ReportInput,
    request_key: OptionalRequestKey,
) -> ReportSummary:
    file_report = partial(service.create_report, transaction, user, body)
    return ReportSummary.model_validate(create_once(transaction, request_key, Report, file_report))


@router.get("/reports/{reportId}/decision")
def get_report_decision(
    user: CurrentUser,
    transaction: TransactionDep,
    report_id: Annotated[str, Path(alias="reportId")],
) -> decisions.ReportDecision:
    return decisions.get_report_decision(transaction, user, report_id)
