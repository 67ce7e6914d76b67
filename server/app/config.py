"""Settings read from environment variables."""

from pathlib import Path
from typing import Literal

from pydantic import Field, HttpUrl, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_LENGTH = 32


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: SecretStr
    secret_key: SecretStr = Field(min_length=MIN_SECRET_LENGTH)
    media_directory: Path

    smtp_host: str
    smtp_from: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None

    promptpay_biller_id: str | None = Field(default=None, pattern=r"^[0-9]{15}$")
    payment_webhook_secret: SecretStr | None = Field(default=None, min_length=MIN_SECRET_LENGTH)

    kannel_url: SecretStr | None = None
    libretranslate_url: HttpUrl | None = None
    libretranslate_api_key: SecretStr | None = None
    turn_url: str | None = None
    turn_secret: SecretStr | None = Field(default=None, min_length=MIN_SECRET_LENGTH)
    redis_url: SecretStr | None = None

    support_email: str | None = None
    terms_url: HttpUrl | None = None

    database_pool_size: int = Field(default=10, ge=1)
    run_periodic_jobs: bool = True
