"""Keyed hashes, which a copy of the database cannot reverse or forge without SECRET_KEY."""

import hmac

from app.transaction import Transaction

SHA256_HEX_LENGTH = 64


def calculate_digest(transaction: Transaction, purpose: str, value: str) -> str:
    """Return an HMAC of `value`. A digest for one `purpose` is invalid for any other."""
    secret_key = transaction.runtime.settings.secret_key.get_secret_value()
    return hmac.new(secret_key.encode(), f"{purpose}:{value}".encode(), "sha256").hexdigest()
