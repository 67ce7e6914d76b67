from http import HTTPStatus

from fastapi import APIRouter

from app.auth.dependencies import BearerToken, CurrentAdmin, CurrentIdentity, CurrentUser
from app.dependencies import RuntimeDep, TransactionDep, UserIdPath
from app.recovery import identifiers, sessions
from app.recovery.models import IdentifierKind
from app.recovery.schemas import IdentifierChangeInput, IdentifierReplacementInput, OtherSessions
from app.users.schemas import UserAccount

router = APIRouter(tags=["recovery"])


@router.post("/me/identifiers")
async def change_identifier(
    token: BearerToken, runtime: RuntimeDep, change: IdentifierChangeInput
) -> UserAccount:
    """Add an e-mail address or a phone number. It replaces the account's one of the same kind."""
    return await identifiers.change_own_identifier(runtime, token, change)


@router.delete("/me/identifiers/{kind}")
def remove_identifier(
    user: CurrentUser, transaction: TransactionDep, kind: IdentifierKind
) -> UserAccount:
    identifiers.remove_own_identifier(transaction, user, kind)
    return UserAccount.model_validate(user)


@router.get("/me/other-sessions")
def get_other_sessions(identity: CurrentIdentity, transaction: TransactionDep) -> OtherSessions:
    return OtherSessions(session_count=len(sessions.list_other_sessions(transaction, identity)))


@router.delete("/me/other-sessions", status_code=HTTPStatus.NO_CONTENT)
def revoke_other_sessions(identity: CurrentIdentity, transaction: TransactionDep) -> None:
    sessions.revoke_other_sessions(transaction, identity)


@router.post("/admin/users/{userId}/identifiers", status_code=HTTPStatus.NO_CONTENT)
def replace_user_identifier(
    admin: CurrentAdmin,
    transaction: TransactionDep,
    user_id: UserIdPath,
    replacement: IdentifierReplacementInput,
) -> None:
    """`identifier` replaces the account's one of the same kind, and every session ends."""
    identifiers.replace_user_identifier(transaction, admin, user_id, replacement)
