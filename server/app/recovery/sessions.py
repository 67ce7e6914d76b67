"""The sessions of an account on the devices other than the caller's."""

from collections.abc import Sequence

from sqlmodel import select

from app.auth.models import AuthSession
from app.auth.sessions import Identity, lock_identity, revoke_session
from app.transaction import Transaction


def list_other_sessions(transaction: Transaction, identity: Identity) -> Sequence[AuthSession]:
    statement = select(AuthSession).where(
        AuthSession.user_id == identity.user.id,
        AuthSession.id != identity.auth_session.id,
        AuthSession.expires_at > transaction.now,
    )
    return transaction.session.exec(statement).all()


def revoke_other_sessions(transaction: Transaction, identity: Identity) -> None:
    lock_identity(transaction, identity)
    for auth_session in list_other_sessions(transaction, identity):
        revoke_session(transaction, auth_session)
