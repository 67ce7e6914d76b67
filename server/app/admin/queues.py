from sqlalchemy import select
from sqlmodel import col

from app.admin.schemas import StaffQueueSizes
from app.counts import select_badge_count
from app.payments.models import PaymentClaim, PaymentClaimState
from app.reports.models import Report, ReportState
from app.teachers.models import TeacherProfile, TeacherStatus
from app.transaction import Transaction
from app.wallet.models import Withdrawal, WithdrawalState


def get_queue_sizes(transaction: Transaction) -> StaffQueueSizes:
    counts = transaction.session.execute(
        select(
            select_badge_count(col(TeacherProfile.status) == TeacherStatus.PENDING),
            select_badge_count(col(Withdrawal.state) == WithdrawalState.REQUESTED),
            select_badge_count(col(Report.state) == ReportState.OPEN),
            select_badge_count(col(PaymentClaim.state) == PaymentClaimState.PENDING),
            select_badge_count(col(TeacherProfile.renamed_at).is_not(None)),
        )
    ).one()
    application_count, withdrawal_count, report_count, claim_count, name_change_count = counts
    return StaffQueueSizes(
        application_count=application_count,
        withdrawal_count=withdrawal_count,
        report_count=report_count,
        payment_claim_count=claim_count,
        name_change_count=name_change_count,
    )
