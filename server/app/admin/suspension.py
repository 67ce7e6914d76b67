"""Suspension and restoration of accounts. Repeating either changes and records nothing."""

from app.audit.models import StaffActionKind
from app.audit.service import ensure_not_self_decision, record_staff_action
from app.auth.sessions import revoke_user_sessions
from app.bookings.lifecycle.staff import cancel_bookings_on_suspension
from app.contacts.service import mark_contacts_affected
from app.transaction import Transaction
from app.users.models import User
from app.users.service import get_user, lock_users


def suspend_user(transaction: Transaction, admin: User, user_id: str, reason: str) -> User:
    user = get_user(transaction, user_id)
    ensure_not_self_decision(admin, user.id)
    # This call locks and reloads the user, together with the other party of each booking.
    cancel_bookings_on_suspension(transaction, admin, user.id)
    if user.suspended_at is None:
        user.suspended_at = transaction.now
        user.suspension_reason = reason
        mark_contacts_affected(transaction, user.id)
        revoke_user_sessions(transaction, user.id)
        record_user_action(transaction, admin, StaffActionKind.SUSPEND_USER, user, reason)
    return user


def restore_user(transaction: Transaction, admin: User, user_id: str, reason: str) -> User:
    lock_users(transaction, user_id)
    user = get_user(transaction, user_id)
    if user.suspended_at is not None:
        user.suspended_at = None
        user.suspension_reason = None
        mark_contacts_affected(transaction, user.id)
        record_user_action(transaction, admin, StaffActionKind.RESTORE_USER, user, reason)
    return user


def record_user_action(
    transaction: Transaction, admin: User, kind: StaffActionKind, user: User, reason: str
) -> None:
    record_staff_action(
        transaction, admin, kind, affected_user_id=user.id, target_id=user.id, reason=reason
    )
