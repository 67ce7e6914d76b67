import hmac

from app.runtime import Transaction


def calculate_digest(transaction: Transaction, value: str) -> str:
    """Return an HMAC of `value`, which a copy of the database cannot reverse without SECRET_KEY."""
    secret_key = transaction.runtime.settings.secret_key.get_secret_value()
    return hmac.new(secret_key.encode(), f"sign-in:{value}".encode(), "sha256").hexdigest()
