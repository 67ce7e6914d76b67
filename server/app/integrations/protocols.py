"""The interfaces to everything outside the server. An entry point supplies the implementations."""

from dataclasses import dataclass
from typing import Protocol, runtime_checkable

from app.clock import Clock
from app.languages import Language


class IntegrationError(Exception):
    """An external service refused a call, timed out or could not be reached."""


@dataclass(frozen=True)
class Email:
    subject: str
    text: str
    html: str
    # A POST to this URL unsubscribes, as RFC 8058 defines.
    unsubscribe_url: str | None = None


class EmailSender(Protocol):
    async def send(self, address: str, email: Email) -> None: ...


class SmsSender(Protocol):
    async def send(self, phone: str, text: str) -> None: ...


class PushSender(Protocol):
    async def send(self, token: str, title: str, body: str) -> None: ...


@dataclass(frozen=True)
class BankTransfer:
    bank_reference: str
    amount_satang: int


class QrIssuer(Protocol):
    def create_qr(self, reference: str, amount_satang: int) -> str:
        """Return the QR payload that pays `amount_satang` under `reference`."""


@runtime_checkable
class PaymentProvider(QrIssuer, Protocol):
    async def get_status(self, reference: str) -> list[BankTransfer]:
        """Return every transfer that the provider has seen under `reference`."""


@dataclass(frozen=True)
class Translation:
    text: str
    # None when the text is in none of the ten languages.
    source_language: Language | None


class Translator(Protocol):
    async def translate(
        self, text: str, target_language: Language, author_language: Language
    ) -> Translation:
        """Detect the language of `text`; assume `author_language` only when it is ambiguous."""


@dataclass(frozen=True)
class Integrations:
    """`None` means that the operator has not configured the service."""

    clock: Clock
    email_sender: EmailSender
    sms_sender: SmsSender | None
    push_sender: PushSender | None
    # Polled only if it is a `PaymentProvider`.
    payment_provider: QrIssuer | None
    translator: Translator | None
