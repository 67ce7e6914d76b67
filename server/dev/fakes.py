"""Development replacements for the message senders and the bank."""

import re
from collections import deque
from datetime import datetime, timedelta
from typing import NamedTuple

import structlog

from app.clock import Clock
from app.integrations.promptpay import PromptPayProvider
from app.integrations.protocols import BankTransfer, Email, Integrations
from app.schemas import ApiModel
from dev.translator import FixtureTranslator

logger = structlog.get_logger()

# Six digits that are not part of a hexadecimal id in a link.
SIGN_IN_CODE_PATTERN = re.compile(r"(?<![0-9a-f])[0-9]{6}(?![0-9a-f])")
MAX_RECORDED_PUSHES = 100
# No bank has issued this biller ID, so a banking app refuses its QR codes.
UNPAYABLE_BILLER_ID = "000000000000000"
BANK_CONFIRMATION_DELAY = timedelta(seconds=5)


class SentCode(ApiModel):
    destination: str
    code: str


class CodeLog:
    """Logs each message and keeps the last sign-in code for the app's development screen."""

    def __init__(self) -> None:
        self.last_code: SentCode | None = None

    def record_message(self, destination: str, text: str) -> None:
        match = SIGN_IN_CODE_PATTERN.search(text)
        if match is None:
            logger.info("notification_message", destination=destination, text=text)
            return
        self.last_code = SentCode(destination=destination, code=match.group())
        logger.info("sign_in_code", destination=destination, code=match.group())


class LoggingEmailSender:
    def __init__(self, code_log: CodeLog) -> None:
        self._code_log = code_log

    async def send(self, address: str, email: Email) -> None:
        self._code_log.record_message(address, email.text)


class LoggingSmsSender:
    def __init__(self, code_log: CodeLog) -> None:
        self._code_log = code_log

    async def send(self, phone: str, text: str) -> None:
        self._code_log.record_message(phone, text)


class RecordedPush(NamedTuple):
    token: str
    title: str
    body: str


class RecordingPushSender:
    def __init__(self) -> None:
        self.pushes: deque[RecordedPush] = deque(maxlen=MAX_RECORDED_PUSHES)

    async def send(self, token: str, title: str, body: str) -> None:
        self.pushes.append(RecordedPush(token, title, body))
        logger.info("push", title=title, body=body)


class BankSimulator(PromptPayProvider):
    """Issues real QR payloads and reports each as paid after `BANK_CONFIRMATION_DELAY`."""

    def __init__(self, clock: Clock) -> None:
        super().__init__(UNPAYABLE_BILLER_ID)
        self._clock = clock
        self._timed_transfers: dict[str, tuple[datetime, BankTransfer]] = {}

    def create_qr(self, reference: str, amount_satang: int) -> str:
        arrival_time = self._clock.get_time() + BANK_CONFIRMATION_DELAY
        transfer = BankTransfer(f"SIM{reference}", amount_satang)
        self._timed_transfers.setdefault(reference, (arrival_time, transfer))
        return super().create_qr(reference, amount_satang)

    async def get_status(self, reference: str) -> list[BankTransfer]:
        if reference not in self._timed_transfers:
            return []
        arrival_time, transfer = self._timed_transfers[reference]
        return [transfer] if arrival_time <= self._clock.get_time() else []


def create_dev_integrations(clock: Clock, code_log: CodeLog) -> Integrations:
    return Integrations(
        clock=clock,
        email_sender=LoggingEmailSender(code_log),
        sms_sender=LoggingSmsSender(code_log),
        push_sender=RecordingPushSender(),
        payment_provider=BankSimulator(clock),
        translator=FixtureTranslator(),
    )
