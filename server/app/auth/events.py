from typing import Literal

from app.realtime.schemas import ServerEvent


class SessionRevokedEvent(ServerEvent):
    type: Literal["session.revoked"] = "session.revoked"
    code: Literal["unauthenticated", "account_suspended"]
