"""Withdrawals as one admin sees them."""

from sqlmodel import col, desc, or_, select

from app.database import get_entity
from app.ledger.balances import calculate_debt_satang
from app.ledger.models import Wallet
from app.pagination import Page, PageOrder, fetch_page
from app.teachers.models import TeacherProfile
from app.transaction import Transaction
from app.users.models import User
from app.users.schemas import UserSummary
from app.users.service import load_user_summaries
from app.wallet.holds import get_withdrawal_hold_end
from app.wallet.models import Withdrawal, WithdrawalState
from app.wallet.schemas import StaffWithdrawal, WithdrawalSummary
from app.wallet.staff import load_colleague_ids, needs_other_approver

OLDEST_FIRST = PageOrder(col(Withdrawal.created_at), col(Withdrawal.id), descending=False)
MAX_MATCH_COUNT = 20


def list_requested_withdrawals(
    transaction: Transaction, admin: User, cursor: str | None
) -> Page[StaffWithdrawal]:
    statement = select(Withdrawal).where(Withdrawal.state == WithdrawalState.REQUESTED)
    withdrawals, next_cursor = fetch_page(transaction.session, statement, OLDEST_FIRST, cursor)
    items = build_staff_withdrawals(transaction, admin, withdrawals)
    return Page(items=items, next_cursor=next_cursor)


def get_staff_withdrawal(
    transaction: Transaction, admin: User, withdrawal_id: str
) -> StaffWithdrawal:
    withdrawal = get_entity(transaction.session, Withdrawal, withdrawal_id)
    return build_staff_withdrawals(transaction, admin, [withdrawal])[0]


def search_withdrawals(
    transaction: Transaction, admin: User, reference: str
) -> list[StaffWithdrawal]:
    """Return the newest ones whose id or bank reference is the normalised `reference`."""
    withdrawals = transaction.session.exec(
        select(Withdrawal)
        .where(
            or_(Withdrawal.id == reference.lower(), Withdrawal.normalized_reference == reference)
        )
        .order_by(desc(Withdrawal.created_at))
        .limit(MAX_MATCH_COUNT)
    )
    return build_staff_withdrawals(transaction, admin, list(withdrawals))


def build_staff_withdrawals(
    transaction: Transaction, admin: User, withdrawals: list[Withdrawal]
) -> list[StaffWithdrawal]:
    rows = transaction.session.exec(
        select(User, TeacherProfile.approved_name, Wallet.balance_satang)
        .join_from(User, Wallet)
        .outerjoin_from(User, TeacherProfile)
        .where(col(User.id).in_({withdrawal.user_id for withdrawal in withdrawals}))
    )
    owners = {user.id: (user, name, balance_satang) for user, name, balance_satang in rows}
    staff_ids = [user_id for row in withdrawals for user_id in (row.assignee_id, row.queued_by_id)]
    staff = load_user_summaries(transaction, filter(None, staff_ids))
    colleague_ids = load_colleague_ids(transaction, admin)

    items = []
    for withdrawal in withdrawals:
        user, approved_name, balance_satang = owners[withdrawal.user_id]
        is_assignee = withdrawal.assignee_id == admin.id
        items.append(
            StaffWithdrawal(
                **dict(WithdrawalSummary.model_validate(withdrawal)),
                account_name=withdrawal.account_name,
                account_number=withdrawal.account_number if is_assignee else None,
                user=UserSummary.model_validate(user),
                approved_name=approved_name,
                is_user_suspended=user.suspended_at is not None,
                user_debt_satang=calculate_debt_satang(balance_satang),
                held_until=get_withdrawal_hold_end(transaction, user.id),
                assignee=staff[withdrawal.assignee_id] if withdrawal.assignee_id else None,
                assigned_at=withdrawal.assigned_at,
                queued_by=staff[withdrawal.queued_by_id] if withdrawal.queued_by_id else None,
                needs_other_approver=needs_other_approver(admin, colleague_ids, withdrawal),
            )
        )
    return items
