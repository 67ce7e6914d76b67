"""Adds, replaces and removes the e-mail address and the phone number of an account."""

from sqlalchemy.exc import IntegrityError

from app.audit.models import StaffActionKind
from app.audit.service import record_staff_action
from app.auth.codes import consume_code
from app.auth.errors import ExpiredCodeError
from app.auth.identifiers import (
    ensure_new_identifier_allowed,
    is_email_address,
    normalize_identifier,
)
from app.auth.sessions import authenticate_token, lock_identity, revoke_user_sessions
from app.blocks.carry_over import list_retained_blocker_ids, restore_blocks, retain_blocks
from app.errors import ForbiddenError, NotFoundError
from app.rate_limits.service import LONGEST_WINDOW, RateLimit, enforce_rate_limit
from app.recovery.errors import (
    ExpiredChangeCodeError,
    IdentifierChangeRateLimitError,
    IdentifierInUseError,
    IdentifierRequiredError,
    IncorrectChangeCodeError,
)
from app.recovery.models import IdentifierKind
from app.recovery.notices import queue_change_notices
from app.recovery.schemas import IdentifierChangeInput, IdentifierReplacementInput
from app.runtime import Runtime
from app.transaction import Transaction
from app.users.models import Role, User
from app.users.schemas import UserAccount
from app.users.service import get_user, lock_users
from app.wallet.holds import hold_withdrawals

# Each change can cost the operator an SMS.
CHANGE_LIMIT = RateLimit(5, LONGEST_WINDOW)


async def change_own_identifier(
    runtime: Runtime, token: str, change: IdentifierChangeInput
) -> UserAccount:
    try:
        account = await runtime.run_transaction(attempt_change, token, change)
    except ExpiredCodeError as error:
        raise ExpiredChangeCodeError(error.message) from error
    # The error is raised after the commit, because a rollback would uncount the attempt.
    if account is None:
        raise IncorrectChangeCodeError("code does not match the last code sent to identifier")
    return account


def attempt_change(
    transaction: Transaction, token: str, change: IdentifierChangeInput
) -> UserAccount | None:
    """Return None for an incorrect code. Repeating a change that succeeded changes nothing."""
    identity = authenticate_token(transaction, token)
    identifier = normalize_identifier(change.identifier)
    if identifier not in identity.user.identifiers:
        ensure_new_identifier_allowed(transaction.runtime, identifier)
        if not consume_code(transaction, identifier, change.code):
            return None
        blocker_ids = list_retained_blocker_ids(transaction, identifier)
        lock_users(transaction, identity.user.id, *blocker_ids)
        lock_identity(transaction, identity)
        reserve_change(transaction, identity.user.id)
        write_identifier(transaction, identity.user, get_identifier_kind(identifier), identifier)
    return UserAccount.model_validate(identity.user)


def reserve_change(transaction: Transaction, user_id: str) -> None:
    key = f"identifier-change:{user_id}"
    enforce_rate_limit(transaction, key, CHANGE_LIMIT, IdentifierChangeRateLimitError)


def remove_own_identifier(transaction: Transaction, user: User, kind: IdentifierKind) -> None:
    lock_users(transaction, user.id)
    if getattr(user, kind) is None:
        return
    if is_identifier_required(transaction, user, kind):
        raise IdentifierRequiredError(f"user_id={user.id} needs its {kind} to sign in")
    write_identifier(transaction, user, kind, None)


def is_identifier_required(transaction: Transaction, user: User, kind: IdentifierKind) -> bool:
    if kind == IdentifierKind.PHONE:
        return user.email is None
    has_sms_sender = transaction.runtime.integrations.sms_sender is not None
    # The operator's commands name an admin by e-mail address.
    return user.phone is None or not has_sms_sender or user.role == Role.ADMIN


def replace_user_identifier(
    transaction: Transaction, admin: User, user_id: str, replacement: IdentifierReplacementInput
) -> None:
    """End every session too, because one may be on the lost phone. A repeat changes nothing."""
    identifier = normalize_identifier(replacement.identifier)
    lock_users(transaction, user_id, *list_retained_blocker_ids(transaction, identifier))
    user = get_user(transaction, user_id)
    if user.deleted_at is not None:
        raise NotFoundError(f"{user_id=} is deleted")
    if user.role == Role.ADMIN:
        raise ForbiddenError(f"{user_id=} is an admin, whose identifiers staff cannot replace")
    if identifier in user.identifiers:
        return

    ensure_new_identifier_allowed(transaction.runtime, identifier)
    write_identifier(transaction, user, get_identifier_kind(identifier), identifier)
    revoke_user_sessions(transaction, user.id)
    record_staff_action(
        transaction,
        admin,
        StaffActionKind.REPLACE_IDENTIFIER,
        affected_user_id=user.id,
        target_id=user.id,
        reason=replacement.reason,
    )


def get_identifier_kind(identifier: str) -> IdentifierKind:
    return IdentifierKind.EMAIL if is_email_address(identifier) else IdentifierKind.PHONE


def write_identifier(
    transaction: Transaction, user: User, kind: IdentifierKind, identifier: str | None
) -> None:
    """Set or clear one identifier of the locked `user`, with the safeguards of every change."""
    queue_change_notices(transaction, user, kind)
    hold_withdrawals(transaction, user)
    if old_identifier := getattr(user, kind):
        retain_blocks(transaction, user, old_identifier)

    setattr(user, kind, identifier)
    try:
        transaction.session.flush()
    except IntegrityError as error:
        raise IdentifierInUseError("identifier belongs to another account") from error
    if identifier is not None:
        restore_blocks(transaction, user, identifier)
