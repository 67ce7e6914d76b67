"""How the server learns of a transfer."""

from app.integrations.protocols import PaymentProvider
from app.runtime import Runtime


def find_status_provider(runtime: Runtime) -> PaymentProvider | None:
    """Return the provider, unless it only issues QR codes and has no status query."""
    provider = runtime.integrations.payment_provider
    return provider if isinstance(provider, PaymentProvider) else None


def is_confirmation_automatic(runtime: Runtime) -> bool:
    has_webhook = runtime.settings.payment_webhook_secret is not None
    return has_webhook or find_status_provider(runtime) is not None
