"""Short-lived credentials for a coturn that runs with `use-auth-secret`."""

import base64
import hmac
from datetime import timedelta

from app.calls.offers import ensure_call_allowed
from app.calls.schemas import IceServer
from app.chat.membership import get_own_conversation
from app.transaction import Transaction
from app.users.models import User

TURN_CREDENTIAL_LIFETIME = timedelta(hours=1)


def list_turn_urls(turn_url: str) -> list[str]:
    """A plain `turn:` URL means UDP, which some hotel and office networks block."""
    if turn_url.startswith("turn:") and "?transport=" not in turn_url:
        return [turn_url, f"{turn_url}?transport=tcp"]
    return [turn_url]


def list_ice_servers(transaction: Transaction, user: User, conversation_id: str) -> list[IceServer]:
    """Only a user who may call gets credentials, because they spend the operator's bandwidth."""
    conversation = get_own_conversation(transaction, user.id, conversation_id)
    ensure_call_allowed(transaction, user, conversation.get_other_user_id(user.id))

    settings = transaction.runtime.settings
    if settings.turn_url is None or settings.turn_secret is None:
        return []
    expires_at = transaction.now + TURN_CREDENTIAL_LIFETIME
    username = f"{int(expires_at.timestamp())}:{user.id}"
    secret = settings.turn_secret.get_secret_value()
    signature = hmac.digest(secret.encode(), username.encode(), "sha1")
    credential = base64.b64encode(signature).decode()
    return [
        IceServer(urls=list_turn_urls(settings.turn_url), username=username, credential=credential)
    ]
