"""Settings read from environment variables."""

import sys
from email.utils import parseaddr
from pathlib import Path
from typing import Annotated, Literal, Self

from pydantic import AfterValidator, Field, HttpUrl, SecretStr, ValidationError, model_validator
from pydantic_core import ErrorDetails
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 10
# Comma-separated SHA-256 fingerprints, as keytool and the Play Console print them.
FINGERPRINT_LIST_PATTERN = r"^(([0-9A-F]{2}:){31}[0-9A-F]{2}(, ?|$))+$"
# Comma-separated starts of E.164 numbers. A lone "+" matches every number.
PHONE_PREFIX_LIST_PATTERN = r"^\+[0-9]*(, ?\+[0-9]+)*$"

# Each setting is useless without the one that it maps to.
REQUIRED_SETTING_BY_SETTING = {
    "smtp_username": "smtp_password",
    "smtp_password": "smtp_username",
    "turn_url": "turn_secret",
    "turn_secret": "turn_url",
    "libretranslate_api_key": "libretranslate_url",
    "android_package": "android_cert_fingerprints",
    "android_cert_fingerprints": "android_package",
}


def validate_secret_strength(secret: SecretStr) -> SecretStr:
    value = secret.get_secret_value()
    if len(value) < MIN_SECRET_LENGTH or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTERS:
        raise ValueError(
            f"must have at least {MIN_SECRET_LENGTH} characters, "
            f"{MIN_SECRET_DISTINCT_CHARACTERS} of them distinct (run `openssl rand -hex 32`)"
        )
    return secret


def validate_sender_address(sender: str) -> str:
    _, address = parseaddr(sender)
    if "@" not in address:
        raise ValueError("must be an e-mail address, such as `Jangwa <no-reply@example.com>`")
    return sender


def validate_origin(url: HttpUrl) -> HttpUrl:
    if url.path != "/" or url.query or url.fragment or url.username:
        raise ValueError("must be a scheme and a host only, such as `https://api.example.com`")
    return url


def require_url_prefix(*prefixes: str) -> AfterValidator:
    def validate_url(url: SecretStr) -> SecretStr:
        if not url.get_secret_value().startswith(prefixes):
            raise ValueError(f"must start with {' or '.join(prefixes)}")
        return url

    return AfterValidator(validate_url)


StrongSecret = Annotated[SecretStr, AfterValidator(validate_secret_strength)]


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: Annotated[SecretStr, require_url_prefix("mysql+pymysql://")]
    secret_key: StrongSecret
    media_directory: Path

    smtp_host: str
    smtp_from: Annotated[str, AfterValidator(validate_sender_address)]
    smtp_port: int | None = Field(default=None, ge=1, le=65535)
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None

    promptpay_biller_id: str | None = Field(default=None, pattern=r"^[0-9]{15}$")
    payment_webhook_secret: StrongSecret | None = None

    kannel_url: Annotated[SecretStr, require_url_prefix("http://", "https://")] | None = None
    phone_prefixes: str = Field(default="+66", pattern=PHONE_PREFIX_LIST_PATTERN)
    libretranslate_url: HttpUrl | None = None
    libretranslate_api_key: SecretStr | None = None
    turn_url: str | None = Field(default=None, pattern=r"^turns?:")
    turn_secret: StrongSecret | None = None
    redis_url: Annotated[SecretStr, require_url_prefix("redis://", "rediss://")] | None = None

    public_url: Annotated[HttpUrl, AfterValidator(validate_origin)] | None = None
    ios_app_id: str | None = Field(default=None, pattern=r"^[A-Z0-9]{10}\.[\w.-]+$")
    android_package: str | None = None
    android_cert_fingerprints: str | None = Field(default=None, pattern=FINGERPRINT_LIST_PATTERN)
    app_store_url: HttpUrl | None = None
    play_store_url: HttpUrl | None = None

    support_email: str | None = None
    terms_url: HttpUrl | None = None
    minimum_app_version: str | None = Field(default=None, pattern=r"^[0-9]+\.[0-9]+\.[0-9]+$")

    database_pool_size: int = Field(default=10, ge=1)
    run_periodic_jobs: bool = True
    metrics_port: int | None = Field(default=None, ge=1, le=65535)

    @model_validator(mode="after")
    def validate_setting_pairs(self) -> Self:
        for name, required_name in REQUIRED_SETTING_BY_SETTING.items():
            if getattr(self, name) is not None and getattr(self, required_name) is None:
                raise ValueError(f"{required_name.upper()}: required when {name.upper()} is set")
        return self

    def list_phone_prefixes(self) -> list[str]:
        return [prefix.strip() for prefix in self.phone_prefixes.split(",")]

    def build_public_url(self, path: str) -> str | None:
        """Return the absolute URL of `path`, or None without PUBLIC_URL."""
        if self.public_url is None:
            return None
        return str(self.public_url).removesuffix("/") + path


def format_setting_error(error: ErrorDetails) -> str:
    variable_names = [str(name).upper() for name in error["loc"]]
    return ": ".join([*variable_names, error["msg"].removeprefix("Value error, ")])


def load_settings() -> Settings:
    """Read the environment, or exit with one line that names each invalid variable."""
    try:
        return Settings.model_validate({})
    except ValidationError as error:
        descriptions = [format_setting_error(details) for details in error.errors()]
        sys.exit(f"Invalid settings. {'; '.join(descriptions)}")
