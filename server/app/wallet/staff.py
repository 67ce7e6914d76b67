"""What staff do with withdrawals."""

from sqlmodel import select

from app.audit.models import StaffActionKind
from app.audit.service import record_staff_action
from app.bookings.lifecycle.locking import lock_user_with_deadlines
from app.database import get_entity
from app.ledger.events import WalletUpdatedEvent
from app.ledger.models import BANK_REFERENCE_MAX_LENGTH, WalletTxnReason
from app.notifications.kinds import NotificationKind
from app.notifications.service import notify_user
from app.payments.references import normalize_reference
from app.transaction import Transaction
from app.users.models import Role, User
from app.users.service import get_user, lock_users
from app.wallet.errors import (
    AccountNotSuspendedError,
    SecondApprovalRequiredError,
    WithdrawalAlreadyDecidedError,
    WithdrawalNotTakenError,
    WithdrawalReferenceUsedError,
    WithdrawalTakenError,
)
from app.wallet.holds import ensure_withdrawals_not_held
from app.wallet.models import Withdrawal, WithdrawalState
from app.wallet.schemas import WithdrawalApprovalInput, WithdrawalInput
from app.wallet.withdrawals import insert_withdrawal, post_withdrawal_txn


def take_withdrawal(
    transaction: Transaction, admin: User, withdrawal_id: str, expected_assignee_id: str | None
) -> None:
    """Reserve the decision for `admin`, so that no colleague pays or rejects it meanwhile."""
    withdrawal = lock_requested_withdrawal(transaction, withdrawal_id)
    ensure_approver_allowed(transaction, admin, withdrawal)
    if withdrawal.assignee_id == admin.id:
        return
    ensure_withdrawals_not_held(transaction, withdrawal.user_id)
    if withdrawal.assignee_id != expected_assignee_id:
        ensure_not_taken_by_colleague(admin, withdrawal)

    kind = StaffActionKind.TAKE_WITHDRAWAL
    if withdrawal.assignee_id is not None:
        kind = StaffActionKind.TAKE_OVER_WITHDRAWAL
        transaction.affected_user_ids.add(withdrawal.assignee_id)
    record_withdrawal_action(transaction, admin, kind, withdrawal)
    withdrawal.assignee_id = admin.id
    withdrawal.assigned_at = transaction.now


def approve_withdrawal(
    transaction: Transaction, admin: User, withdrawal_id: str, approval: WithdrawalApprovalInput
) -> Withdrawal:
    """A hold that began after the take does not apply, because the transfer may have been made."""
    withdrawal = lock_requested_withdrawal(transaction, withdrawal_id)
    ensure_not_taken_by_colleague(admin, withdrawal)
    ensure_approver_allowed(transaction, admin, withdrawal)
    if withdrawal.assignee_id is None:
        raise WithdrawalNotTakenError(f"{withdrawal_id=} has no assignee")
    # Upper case can be longer: "ß" becomes "SS".
    normalized_reference = normalize_reference(approval.bank_reference)[:BANK_REFERENCE_MAX_LENGTH]
    if not approval.allow_used_reference:
        ensure_reference_unused(transaction, normalized_reference)

    record_withdrawal_action(transaction, admin, StaffActionKind.APPROVE_WITHDRAWAL, withdrawal)
    withdrawal.state = WithdrawalState.PAID
    withdrawal.bank_reference = approval.bank_reference
    withdrawal.normalized_reference = normalized_reference
    withdrawal.decided_at = transaction.now
    transaction.publish_event(withdrawal.user_id, WalletUpdatedEvent())
    notify_owner(transaction, withdrawal, NotificationKind.WITHDRAWAL_PAID)
    return withdrawal


def reject_withdrawal(
    transaction: Transaction, admin: User, withdrawal_id: str, reason: str
) -> Withdrawal:
    """This needs no take: without an assignee, nobody has seen the account number to pay it."""
    withdrawal = lock_requested_withdrawal(transaction, withdrawal_id)
    ensure_not_taken_by_colleague(admin, withdrawal)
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
    withdrawal.queued_by_id = admin.id
    record_withdrawal_action(transaction, admin, StaffActionKind.PAY_OUT_BALANCE, withdrawal)
    return withdrawal


def lock_requested_withdrawal(transaction: Transaction, withdrawal_id: str) -> Withdrawal:
    withdrawal = get_entity(transaction.session, Withdrawal, withdrawal_id)
    lock_users(transaction, withdrawal.user_id)
    transaction.session.refresh(withdrawal)
    if withdrawal.state != WithdrawalState.REQUESTED:
        raise WithdrawalAlreadyDecidedError(f"{withdrawal_id=} has state={withdrawal.state}")
    return withdrawal


def ensure_not_taken_by_colleague(admin: User, withdrawal: Withdrawal) -> None:
    assignee_id = withdrawal.assignee_id
    if assignee_id not in (None, admin.id):
        raise WithdrawalTakenError(f"withdrawal_id={withdrawal.id} has {assignee_id=}")


def load_colleague_ids(transaction: Transaction, admin: User) -> set[str]:
    """A suspended colleague counts, because `admin` could have suspended them to approve alone."""
    admin_ids = transaction.session.exec(
        select(User.id).filter_by(role=Role.ADMIN, deleted_at=None)
    )
    return set(admin_ids) - {admin.id}


def needs_other_approver(admin: User, colleague_ids: set[str], withdrawal: Withdrawal) -> bool:
    return withdrawal.queued_by_id == admin.id and bool(colleague_ids - {withdrawal.user_id})


def ensure_approver_allowed(transaction: Transaction, admin: User, withdrawal: Withdrawal) -> None:
    if needs_other_approver(admin, load_colleague_ids(transaction, admin), withdrawal):
        raise SecondApprovalRequiredError(f"the caller queued withdrawal_id={withdrawal.id}")


def ensure_reference_unused(transaction: Transaction, normalized_reference: str) -> None:
    statement = select(Withdrawal.id).filter_by(normalized_reference=normalized_reference).limit(1)
    if withdrawal_id := transaction.session.exec(statement).first():
        raise WithdrawalReferenceUsedError(f"bankReference is recorded for {withdrawal_id=}")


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
