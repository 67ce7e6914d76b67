from app.config import Settings


class IsolatedSettings(Settings):
    """Settings that ignore the environment of the developer's shell."""

    @classmethod
    def settings_customise_sources(cls, settings_cls, init_settings, **other_sources):
        return (init_settings,)


def create_test_settings(database_url, media_directory, **overrides):
    defaults = {
        "secret_key": "test-secret-key-0123456789-abcdefghij",
        "payment_webhook_secret": "test-webhook-secret-0123456789-abcdefghij",
        "smtp_host": "127.0.0.1",
        "smtp_from": "no-reply@example.com",
        "support_email": "help@example.com",
        "terms_url": "https://example.com/terms",
        "run_periodic_jobs": False,
    }
    return IsolatedSettings(
        database_url=database_url, media_directory=media_directory, **(defaults | overrides)
    )
