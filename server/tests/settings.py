from app.config import Settings

STRONG_SECRET = "5f1c9a7e3b2d48c6a0e97d14b8f3c625"
REQUIRED_VARIABLES = {
    "DATABASE_URL": "mysql+pymysql://jangwa@127.0.0.1/jangwa",
    "SECRET_KEY": STRONG_SECRET,
    "MEDIA_DIRECTORY": "media",
    "SMTP_HOST": "127.0.0.1",
    "SMTP_FROM": "Jangwa <no-reply@example.com>",
}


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
        "public_url": "https://jangwa.example.com",
        "support_email": "help@example.com",
        "terms_url": "https://example.com/terms",
        "run_periodic_jobs": False,
    }
    return IsolatedSettings(
        database_url=database_url, media_directory=media_directory, **(defaults | overrides)
    )
