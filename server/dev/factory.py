"""Builds the application with the development integrations and routes."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from app.clock import SystemClock
from app.factory import create_app
from app.integrations.protocols import Integrations
from dev.fakes import (
    BankSimulator,
    CodeLog,
    LoggingEmailSender,
    LoggingSmsSender,
    RecordingPushSender,
)
from dev.router import router
from dev.settings import create_dev_settings
from dev.translator import FixtureTranslator

# The preview on this computer or on the local network. A public site gets no test login.
PREVIEW_ORIGIN_PATTERN = (
    r"http://(localhost|(127|10|192\.168|172\.(1[6-9]|2[0-9]|3[01]))(\.[0-9]+)+):[0-9]+"
)


def create_dev_app() -> FastAPI:
    clock = SystemClock()
    code_log = CodeLog()
    integrations = Integrations(
        clock=clock,
        email_sender=LoggingEmailSender(code_log),
        sms_sender=LoggingSmsSender(code_log),
        push_sender=RecordingPushSender(),
        payment_provider=BankSimulator(clock),
        translator=FixtureTranslator(),
    )
    app = create_app(create_dev_settings(), integrations)
    app.state.code_log = code_log
    app.include_router(router)
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=PREVIEW_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
    return app
