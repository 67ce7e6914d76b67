from sqlalchemy import ColumnElement, ScalarSelect
from sqlmodel import col, func, literal, select

from app.admin.schemas import StaffQueueSizes
from app.reports.models import Report, ReportState
from app.runtime import Transaction
from app.teachers.models import TeacherProfile, TeacherStatus
from app.wallet.models import Withdrawal, WithdrawalState

MAX_QUEUE_COUNT = 100


def get_queue_sizes(transaction: Transaction) -> StaffQueueSizes:
    application_count, withdrawal_count, report_count = transaction.session.exec(
        select(
            select_bounded_count(col(TeacherProfile.status) == TeacherStatus.PENDING),
            select_bounded_count(col(Withdrawal.state) == WithdrawalState.REQUESTED),
            select_bounded_count(col(Report.state) == ReportState.OPEN),
        )
    ).one()
    return StaffQueueSizes(
        application_count=application_count,
        withdrawal_count=withdrawal_count,
        report_count=report_count,
    )


def select_bounded_count(condition: ColumnElement[bool]) -> ScalarSelect[int]:
    rows = select(literal(1)).where(condition).limit(MAX_QUEUE_COUNT).subquery()
    return select(func.count()).select_from(rows).scalar_subquery()
