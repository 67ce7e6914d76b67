import time
from dataclasses import replace
from datetime import timedelta

from dev.fakes import LoggingEmailSender, LoggingSmsSender
from dev.translator import FixtureTranslator
from tests.fakes import create_fake_integrations
from tests.helpers import START_TIME


class TickingClock:
    """Runs in real time from the instant that was last set."""

    def __init__(self, start_time):
        self.set_time(start_time)

    def set_time(self, start_time):
        self.origin = start_time - timedelta(seconds=time.monotonic())

    def get_time(self):
        return self.origin + timedelta(seconds=time.monotonic())


def create_e2e_integrations(code_log):
    """The test fakes, with the translator and the code senders of the development server."""
    return replace(
        create_fake_integrations(TickingClock(START_TIME)),
        email_sender=LoggingEmailSender(code_log),
        sms_sender=LoggingSmsSender(code_log),
        translator=FixtureTranslator(),
    )
