"""Device tokens, and the pushes that are sent to them."""

import asyncio

import structlog
from sqlalchemy.dialects.mysql import insert
from sqlmodel import col, delete, select

from app.auth.sessions import Identity, lock_identity
from app.integrations.protocols import PushSender
from app.notifications.models import DeviceToken
from app.notifications.schemas import DeviceTokenInput, NotificationItem
from app.runtime import Runtime, Transaction

logger = structlog.get_logger()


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


async def send_pushes(
    runtime: Runtime, sender: PushSender, user_id: str, notification: NotificationItem
) -> None:
    tokens = await runtime.run_transaction(list_device_tokens, user_id)
    await asyncio.gather(*(send_push(sender, token, notification) for token in tokens))


async def send_push(sender: PushSender, token: str, notification: NotificationItem) -> None:
    try:
        await sender.send(token, notification.title, notification.body)
    except Exception as error:
        # Only the type is logged: the operator's sender may put the token in the message.
        logger.error("push_failed", notification_id=notification.id, cause=type(error).__name__)
