"""Withdrawals, reports and a name change, most of which wait for staff."""

from datetime import timedelta

from sqlmodel import desc, select

from app.account.schemas import AccountInput
from app.account.service import update_account
from app.bookings.models import Booking
from app.reports.models import ReportCategory, ReportTargetKind
from app.reports.schemas import ReportInput
from app.reports.service import create_report
from app.reviews.models import Review
from app.teachers.models import PortfolioItem
from app.wallet.schemas import WithdrawalApprovalInput, WithdrawalInput
from app.wallet.staff import approve_withdrawal, take_withdrawal
from app.wallet.withdrawals import request_withdrawal
from dev.data_files import Record, load_records
from dev.seed.context import SeedContext

ADMIN_KEY = "nok"
APPROVAL_DELAY = timedelta(hours=3)


class WithdrawalRecord(WithdrawalInput):
    user: str
    hours_ago: int
    # Set if staff have paid the withdrawal.
    bank_reference: str | None = None


class ReportRecord(Record):
    reporter: str
    reported_user: str
    hours_ago: int
    target_kind: ReportTargetKind
    category: ReportCategory
    description: str


def seed_withdrawals(context: SeedContext) -> None:
    transaction = context.transaction
    admin = context.users[ADMIN_KEY]
    for record in load_records("withdrawals.json", WithdrawalRecord):
        context.set_time(context.seed_time - timedelta(hours=record.hours_ago))
        user = context.users[record.user]
        withdrawal = request_withdrawal(transaction, user, record)
        if record.bank_reference is not None:
            context.set_time(transaction.now + APPROVAL_DELAY)
            take_withdrawal(transaction, admin, withdrawal.id, expected_assignee_id=None)
            approval = WithdrawalApprovalInput(bank_reference=record.bank_reference)
            approve_withdrawal(transaction, admin, withdrawal.id, approval)


def get_report_target_id(context: SeedContext, record: ReportRecord) -> str:
    """Return the id of the reported user, their photo, or their latest lesson or review."""
    reporter_id = context.users[record.reporter].id
    reported_user_id = context.users[record.reported_user].id
    match record.target_kind:
        case ReportTargetKind.BOOKING:
            statement = (
                select(Booking.id)
                .filter_by(learner_id=reporter_id, teacher_id=reported_user_id)
                .order_by(desc(Booking.start_at))
            )
        case ReportTargetKind.REVIEW:
            statement = (
                select(Review.id)
                .filter_by(learner_id=reported_user_id, teacher_id=reporter_id)
                .order_by(desc(Review.created_at))
            )
        case ReportTargetKind.WORK_SAMPLE:
            statement = select(PortfolioItem.id).filter_by(
                teacher_id=reported_user_id, kind="photo"
            )
        case _:
            return reported_user_id
    return context.transaction.session.exec(statement.limit(1)).one()


def seed_reports(context: SeedContext) -> None:
    for record in load_records("reports.json", ReportRecord):
        context.set_time(context.seed_time - timedelta(hours=record.hours_ago))
        report_input = ReportInput(
            target_kind=record.target_kind,
            target_id=get_report_target_id(context, record),
            category=record.category,
            description=record.description,
        )
        create_report(context.transaction, context.users[record.reporter], report_input)


def seed_name_change(context: SeedContext) -> None:
    context.set_time(context.seed_time - timedelta(hours=5))
    update_account(
        context.transaction, context.users["marcus"], AccountInput(name="Marcus Johnson")
    )
