from datetime import datetime

from sqlalchemy import ColumnElement, Label, func, select
from sqlalchemy.orm import Mapped
from sqlmodel import col

from app.admin.schemas import StaffQueueSizes
from app.counts import select_badge_count
from app.payments.models import PaymentClaim, PaymentClaimState
from app.reports.models import Report, ReportState
from app.teachers.models import TeacherProfile, TeacherStatus
from app.transaction import Transaction
from app.wallet.models import Withdrawal, WithdrawalState


def select_queue_size(
    name: str, queued_at: Mapped[datetime | None], is_waiting: ColumnElement[bool]
) -> tuple[Label[int], Label[datetime | None]]:
    oldest_time = select(func.min(queued_at)).where(is_waiting)
    return (
        select_badge_count(is_waiting).label(f"{name}_count"),
        oldest_time.label(f"oldest_{name}_at"),
    )


def get_queue_sizes(transaction: Transaction) -> StaffQueueSizes:
    statement = select(
        *select_queue_size(
            "application",
            col(TeacherProfile.submitted_at),
            col(TeacherProfile.status) == TeacherStatus.PENDING,
        ),
        *select_queue_size(
            "withdrawal",
            col(Withdrawal.created_at),
            col(Withdrawal.state) == WithdrawalState.REQUESTED,
        ),
        *select_queue_size("report", col(Report.created_at), col(Report.state) == ReportState.OPEN),
        *select_queue_size(
            "payment_claim",
            col(PaymentClaim.created_at),
            col(PaymentClaim.state) == PaymentClaimState.PENDING,
        ),
        *select_queue_size(
            "name_change",
            col(TeacherProfile.renamed_at),
            col(TeacherProfile.renamed_at).is_not(None),
        ),
    )
    return StaffQueueSizes.model_validate(transaction.session.execute(statement).one())
