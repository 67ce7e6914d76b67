"""The settings of the development server."""

import os
import secrets
from pathlib import Path

from pydantic import HttpUrl, SecretStr

from app.config import Settings
from dev.database import SERVER_DIRECTORY, build_database_url

DEV_DATABASE_NAME = "jangwa_dev"
# Every checkout uses the same database, so every checkout needs the same media files.
DEV_MEDIA_DIRECTORY = Path.home() / ".jangwa" / "dev-media"
DEV_SECRET_KEY_PATH = DEV_MEDIA_DIRECTORY.parent / "dev-secret-key"
# Temporary files of the end-to-end server and the benchmarks. Git ignores it.
DATA_DIRECTORY = SERVER_DIRECTORY / ".data"
DEFAULT_API_PORT = 8000


def get_api_port() -> int:
    return int(os.environ.get("API_PORT", DEFAULT_API_PORT))


def get_or_create_secret_key(path: Path) -> str:
    """With a key from the repository, anybody on the network could sign tokens and file URLs."""
    if not path.exists():
        path.parent.mkdir(parents=True, exist_ok=True)
        path.touch(mode=0o600)
        path.write_text(secrets.token_hex(32), encoding="ascii")
    return path.read_text(encoding="ascii")


def create_dev_settings() -> Settings:
    return Settings(
        database_url=SecretStr(build_database_url(DEV_DATABASE_NAME)),
        secret_key=SecretStr(get_or_create_secret_key(DEV_SECRET_KEY_PATH)),
        media_directory=DEV_MEDIA_DIRECTORY,
        smtp_host="127.0.0.1",
        smtp_from="no-reply@example.com",
        public_url=HttpUrl(os.environ.get("PUBLIC_URL", f"http://localhost:{get_api_port()}")),
        support_email="help@example.com",
        terms_url=HttpUrl("https://example.com/terms"),
    )
