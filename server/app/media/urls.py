"""Builds the URL of a file, and signs and verifies the URL of a private file."""

import hmac
from urllib.parse import urlencode

from app.digests import calculate_digest
from app.errors import NotFoundError
from app.media.errors import MediaUrlExpiredError
from app.media.models import MediaFile, MediaVariant
from app.media.schemas import DownloadQuery
from app.transaction import Transaction

URL_LIFETIME_SECONDS = 60 * 60
# A signed URL is the same throughout one window, so that a phone can cache the file by URL.
SIGNING_WINDOW_SECONDS = 30 * 60


def calculate_signature(transaction: Transaction, file_key: str, expires: int) -> str:
    return calculate_digest(transaction, "media", f"{file_key}:{expires}")


def build_file_url(transaction: Transaction, file: MediaFile, variant: MediaVariant) -> str:
    query = DownloadQuery(variant=variant)
    if not file.purpose.is_public:
        now_seconds = int(transaction.now.timestamp())
        window_start = now_seconds - now_seconds % SIGNING_WINDOW_SECONDS
        query.expires = window_start + URL_LIFETIME_SECONDS
        query.signature = calculate_signature(transaction, file.key, query.expires)

    path = f"/media/{file.key}"
    query_string = urlencode(query.model_dump(exclude_defaults=True))
    return f"{path}?{query_string}" if query_string else path


def verify_signature(transaction: Transaction, file_key: str, query: DownloadQuery) -> None:
    expected_signature = calculate_signature(transaction, file_key, query.expires)
    if not hmac.compare_digest(query.signature.encode(), expected_signature.encode()):
        raise NotFoundError(f"{file_key=} does not exist")
    if query.expires <= transaction.now.timestamp():
        raise MediaUrlExpiredError(f"URL with expires={query.expires} has expired")
