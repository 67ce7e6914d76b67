"""Test doubles for the integrations. Setting `error` on one makes its calls raise that error."""

from collections import defaultdict, namedtuple

from app.integrations.promptpay import build_promptpay_payload
from app.integrations.protocols import BankTransfer, IntegrationError, Integrations, Translation

SentEmail = namedtuple("SentEmail", ["address", "subject", "body", "html", "unsubscribe_url"])
SentSms = namedtuple("SentSms", ["phone", "text"])
SentPush = namedtuple("SentPush", ["token", "title", "body"])


class FakeClock:
    def __init__(self, time):
        self.time = time

    def get_time(self):
        return self.time

    def set_time(self, time):
        self.time = time

    def advance_time(self, duration):
        self.time += duration


class FakeSender:
    """An e-mail, SMS or push sender that records each call as a `message_class` tuple."""

    def __init__(self, message_class):
        self.message_class = message_class
        self.messages = []
        self.error = None

    async def send(self, *fields, **named_fields):
        if self.error:
            raise self.error
        self.messages.append(self.message_class(*fields, **named_fields))


class FakeEmailSender(FakeSender):
    def __init__(self):
        super().__init__(SentEmail)

    async def send(self, address, email):
        await super().send(address, email.subject, email.text, email.html, email.unsubscribe_url)


class FakePaymentProvider:
    """Reports the transfers added to it, and pays each QR by itself once `success_delay` is set."""

    BILLER_ID = "000000000000000"

    def __init__(self, clock):
        self.clock = clock
        self.success_delay = None
        self.error = None
        self.timed_transfers = defaultdict(list)

    def create_qr(self, reference, amount_satang):
        if self.success_delay is not None:
            transfer = BankTransfer(f"AUTO{reference}", amount_satang)
            arrival_time = self.clock.get_time() + self.success_delay
            self.timed_transfers[reference].append((arrival_time, transfer))
        return build_promptpay_payload(self.BILLER_ID, reference, amount_satang)

    def add_transfer(self, reference, transfer):
        self.timed_transfers[reference].append((self.clock.get_time(), transfer))

    async def get_status(self, reference):
        if self.error:
            raise self.error
        return [
            transfer
            for arrival_time, transfer in self.timed_transfers[reference]
            if arrival_time <= self.clock.get_time()
        ]


class FakeTranslator:
    """Returns the translations added to it, and fails on any other text."""

    def __init__(self):
        self.translations = {}
        self.requested_texts = []

    def add_translation(self, text, *, source_language, target_language, translated_text):
        self.translations[text, target_language] = Translation(translated_text, source_language)

    async def translate(self, text, target_language, author_language):
        self.requested_texts.append(text)
        if (text, target_language) not in self.translations:
            raise IntegrationError(f"no translation was added for {target_language=}")
        return self.translations[text, target_language]


def create_fake_integrations(clock):
    return Integrations(
        clock=clock,
        email_sender=FakeEmailSender(),
        sms_sender=FakeSender(SentSms),
        push_sender=FakeSender(SentPush),
        payment_provider=FakePaymentProvider(clock),
        translator=FakeTranslator(),
    )
