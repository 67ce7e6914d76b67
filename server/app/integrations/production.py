"""Chooses the real integrations from the settings."""

from app.clock import SystemClock
from app.config import Settings
from app.integrations.kannel import KannelSmsSender
from app.integrations.libretranslate import LibreTranslateClient
from app.integrations.promptpay import PromptPayProvider
from app.integrations.protocols import Integrations
from app.integrations.smtp import SmtpEmailSender


def create_translator(settings: Settings) -> LibreTranslateClient | None:
    if settings.libretranslate_url is None:
        return None
    api_key = settings.libretranslate_api_key
    return LibreTranslateClient(
        str(settings.libretranslate_url), api_key.get_secret_value() if api_key else None
    )


def create_production_integrations(settings: Settings) -> Integrations:
    kannel_url = settings.kannel_url
    biller_id = settings.promptpay_biller_id
    return Integrations(
        clock=SystemClock(),
        email_sender=SmtpEmailSender(settings),
        sms_sender=KannelSmsSender(kannel_url.get_secret_value()) if kannel_url else None,
        # Pushes to a closed app need a vendor. An operator who takes one passes its sender here.
        push_sender=None,
        payment_provider=PromptPayProvider(biller_id) if biller_id else None,
        translator=create_translator(settings),
    )
