"""The withdrawal queue and its decisions."""

from sqlmodel import col, select

from app.audit.models import StaffActionKind
from app.audit.service import record_staff_action
from app.bookings.locking import lock_user_with_deadlines
from app.database import get_entity
from app.ledger.events import WalletUpdatedEvent
from app.ledger.models import WalletTxnReason
from app.notifications.kinds import NotificationKind
from app.notifications.service import notify_user
from app.pagination import Page, PageOrder, fetch_page
from app.runtime import Transaction
from app.teachers.models import TeacherProfile
from app.users.models import User
from app.users.schemas import UserSummary
from app.users.service import get_user, lock_users
from app.wallet.errors import AccountNotSuspendedError, WithdrawalAlreadyDecidedError
from app.wallet.models import Withdrawal, WithdrawalState
from app.wallet.schemas import StaffWithdrawal, WithdrawalInput, WithdrawalSummary
from app.wallet.withdrawals import insert_withdrawal, post_withdrawal_txn

OLDEST_FIRST = PageOrder(col(Withdrawal.created_at), col(Withdrawal.id), descending=False)


def list_requested_withdrawals(
    transaction: Transaction, cursor: str | None
) -> Page[StaffWithdrawal]:
    statement = select(Withdrawal).where(Withdrawal.state == WithdrawalState.REQUESTED)
    withdrawals, next_cursor = fetch_page(transaction.session, statement, OLDEST_FIRST, cursor)
    return Page(items=build_staff_withdrawals(transaction, withdrawals), next_cursor=next_cursor)


def get_staff_withdrawal(transaction: Transaction, withdrawal_id: str) -> StaffWithdrawal:
    return build_staff_withdrawals(
        transaction, [get_entity(transaction.session, Withdrawal, withdrawal_id)]
    )[0]


def build_staff_withdrawals(
    transaction: Transaction, withdrawals: list[Withdrawal]
) -> list[StaffWithdrawal]:
    rows = transaction.session.exec(
        select(User, TeacherProfile.approved_name)
        .outerjoin(TeacherProfile)
        .where(col(User.id).in_({withdrawal.user_id for withdrawal in withdrawals}))
    )
    owners = {user.id: (user, approved_name) for user, approved_name in rows}

    items = []
    for withdrawal in withdrawals:
        user, approved_name = owners[withdrawal.user_id]
        items.append(
            StaffWithdrawal(
                **dict(WithdrawalSummary.model_validate(withdrawal)),
                account_name=withdrawal.account_name,
                account_number=withdrawal.account_number,
                user=UserSummary.model_validate(user),
                approved_name=approved_name,
                is_user_suspended=user.suspended_at is not None,
            )
        )
    return items


def approve_withdrawal(
    transaction: Transaction, admin: User, withdrawal_id: str, bank_reference: str
) -> Withdrawal:
    withdrawal = lock_requested_withdrawal(transaction, withdrawal_id)
    record_withdrawal_action(transaction, admin, StaffActionKind.APPROVE_WITHDRAWAL, withdrawal)
    withdrawal.state = WithdrawalState.PAID
    withdrawal.bank_reference = bank_reference
    withdrawal.decided_at = transaction.now
    transaction.publish_event(withdrawal.user_id, WalletUpdatedEvent())
    notify_owner(transaction, withdrawal, NotificationKind.WITHDRAWAL_PAID)
    return withdrawal


def reject_withdrawal(
    transaction: Transaction, admin: User, withdrawal_id: str, reason: str
) -> Withdrawal:
    withdrawal = lock_requested_withdrawal(transaction, withdrawal_id)
    record_withdrawal_action(
        transaction, admin, StaffActionKind.REJECT_WITHDRAWAL, withdrawal, reason
    )
    withdrawal.state = WithdrawalState.REJECTED
    withdrawal.reject_reason = reason
    withdrawal.decided_at = transaction.now
    post_withdrawal_txn(
        transaction, withdrawal, WalletTxnReason.WITHDRAWAL_RETURN, withdrawal.amount_satang
    )
    notify_owner(transaction, withdrawal, NotificationKind.WITHDRAWAL_REJECTED)
    return withdrawal


def pay_out_suspended_account(
    transaction: Transaction, admin: User, user_id: str, withdrawal_input: WithdrawalInput
) -> Withdrawal:
    """Queue a withdrawal for a user who cannot sign in. No minimum applies, so nothing is left.

    That includes a deleted account, which a late transfer or a resolved report can still credit.
    """
    lock_user_with_deadlines(transaction, user_id)
    if get_user(transaction, user_id).is_active:
        raise AccountNotSuspendedError(f"{user_id=} is neither suspended nor deleted")

    withdrawal = insert_withdrawal(transaction, user_id, withdrawal_input)
    record_withdrawal_action(transaction, admin, StaffActionKind.PAY_OUT_BALANCE, withdrawal)
    return withdrawal


def lock_requested_withdrawal(transaction: Transaction, withdrawal_id: str) -> Withdrawal:
    withdrawal = get_entity(transaction.session, Withdrawal, withdrawal_id)
    lock_users(transaction, withdrawal.user_id)
    transaction.session.refresh(withdrawal)
    if withdrawal.state != WithdrawalState.REQUESTED:
        raise WithdrawalAlreadyDecidedError(f"{withdrawal_id=} has state={withdrawal.state}")
    return withdrawal


def record_withdrawal_action(
    transaction: Transaction,
    admin: User,
    kind: StaffActionKind,
    withdrawal: Withdrawal,
    reason: str | None = None,
) -> None:
    record_staff_action(
        transaction,
        admin,
        kind,
        affected_user_id=withdrawal.user_id,
        target_id=withdrawal.id,
        reason=reason,
    )


def notify_owner(transaction: Transaction, withdrawal: Withdrawal, kind: NotificationKind) -> None:
    notify_user(transaction, withdrawal.user_id, kind, amount_satang=withdrawal.amount_satang)
