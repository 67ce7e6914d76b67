"""Issues, verifies and revokes session tokens."""

from dataclasses import dataclass
from datetime import timedelta

import jwt
from sqlmodel import select

from app.auth.errors import SuspendedSessionError
from app.auth.events import SessionRevokedEvent
from app.auth.models import AuthSession
from app.config import Settings
from app.errors import UnauthenticatedError
from app.realtime.bus import get_revocation_topic
from app.transaction import Transaction
from app.users.models import User
from app.users.service import get_user, lock_users

SESSION_LIFETIME = timedelta(days=365)
TOKEN_ALGORITHM = "HS256"


@dataclass(frozen=True)
class Identity:
    user: User
    auth_session: AuthSession


def issue_token(transaction: Transaction, user_id: str) -> str:
    auth_session = AuthSession(user_id=user_id, expires_at=transaction.now + SESSION_LIFETIME)
    transaction.session.add(auth_session)
    secret_key = transaction.runtime.settings.secret_key.get_secret_value()
    return jwt.encode({"sid": auth_session.id, "sub": user_id}, secret_key, TOKEN_ALGORITHM)


def decode_token(settings: Settings, token: str) -> dict[str, str]:
    """Return the claims: `sid` is the session's id, and the optional `sub` is the user's."""
    secret_key = settings.secret_key.get_secret_value()
    try:
        return jwt.decode(token, secret_key, [TOKEN_ALGORITHM], options={"require": ["sid"]})
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError("token is malformed or has an invalid signature") from error


def ensure_not_suspended(transaction: Transaction, user_id: str | None) -> None:
    user = transaction.session.get(User, user_id) if user_id else None
    if user is not None and user.suspended_at is not None:
        raise SuspendedSessionError(f"{user_id=} is suspended")


def authenticate_token(transaction: Transaction, token: str) -> Identity:
    claims = decode_token(transaction.runtime.settings, token)
    row = transaction.session.exec(
        select(AuthSession, User).join(User).where(AuthSession.id == claims["sid"])
    ).first()
    if row is None:
        ensure_not_suspended(transaction, claims.get("sub"))
        raise UnauthenticatedError("session is revoked")
    auth_session, user = row
    if auth_session.expires_at <= transaction.now:
        raise UnauthenticatedError(f"session expired at {auth_session.expires_at.isoformat()}")
    if not user.is_active:
        raise UnauthenticatedError(f"user_id={user.id} is suspended or deleted")
    transaction.caller_id = user.id
    return Identity(user=user, auth_session=auth_session)


def lock_identity(transaction: Transaction, identity: Identity) -> None:
    """Lock the user, and raise if the session was revoked before the lock was granted."""
    lock_users(transaction, identity.user.id)
    statement = select(AuthSession.id).where(AuthSession.id == identity.auth_session.id)
    if transaction.session.exec(statement).first() is None:
        raise UnauthenticatedError("session is revoked")


def revoke_session(transaction: Transaction, auth_session: AuthSession) -> None:
    transaction.session.delete(auth_session)
    is_suspended = get_user(transaction, auth_session.user_id).suspended_at is not None
    event = SessionRevokedEvent(code="account_suspended" if is_suspended else "unauthenticated")
    transaction.publish_to_topic(get_revocation_topic(auth_session.id), event)


def revoke_user_sessions(transaction: Transaction, user_id: str) -> None:
    statement = select(AuthSession).where(AuthSession.user_id == user_id)
    for auth_session in transaction.session.exec(statement).all():
        revoke_session(transaction, auth_session)
