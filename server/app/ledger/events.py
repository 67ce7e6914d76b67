from typing import Literal

from app.realtime.schemas import ServerEvent


class WalletUpdatedEvent(ServerEvent):
    type: Literal["wallet.updated"] = "wallet.updated"


class EarningsUpdatedEvent(ServerEvent):
    type: Literal["earnings.updated"] = "earnings.updated"
