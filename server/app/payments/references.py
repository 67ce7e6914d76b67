"""The references that tie a bank transfer to a payment."""

import secrets

from app.payments.models import REFERENCE_LENGTH

# Without 0, 1, I, L and O, which staff could misread on a bank statement.
REFERENCE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"


def generate_reference() -> str:
    return "".join(secrets.choice(REFERENCE_ALPHABET) for _ in range(REFERENCE_LENGTH))


def normalize_reference(reference: str) -> str:
    """Ignore spaces and letter case, so that a retyped reference is not a second transfer."""
    return "".join(reference.split()).upper()
