"""The push addresses of users' phones."""

from sqlalchemy.dialects.mysql import insert
from sqlmodel import col, delete, select

from app.auth.sessions import Identity, lock_identity
from app.notifications.models import DeviceToken
from app.notifications.schemas import DeviceTokenInput
from app.transaction import Transaction


def register_device_token(
    transaction: Transaction, identity: Identity, device: DeviceTokenInput
) -> None:
    """Make `device.token` the session's only token, taking it from any previous owner."""
    lock_identity(transaction, identity)
    transaction.session.exec(
        delete(DeviceToken).where(col(DeviceToken.auth_session_id) == identity.auth_session.id)
    )
    owner = {
        "user_id": identity.user.id,
        "auth_session_id": identity.auth_session.id,
        "platform": device.platform,
    }
    transaction.session.exec(
        insert(DeviceToken).values(token=device.token, **owner).on_duplicate_key_update(owner)
    )


def list_device_tokens(transaction: Transaction, user_id: str) -> list[str]:
    statement = select(DeviceToken.token).where(DeviceToken.user_id == user_id)
    return list(transaction.session.exec(statement))
