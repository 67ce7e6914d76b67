"""Generates, stores and checks one-time codes."""

import secrets
from datetime import timedelta

from passlib.hash import pbkdf2_sha256
from sqlalchemy.dialects.mysql import insert

from app.auth.errors import ExpiredCodeError
from app.auth.models import SignInCode
from app.digests import calculate_digest
from app.digits import extract_digits
from app.transaction import Transaction

CODE_LENGTH = 6
CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5

# No round count protects six digits from a search. The secret key in the hashed digest does.
code_hasher = pbkdf2_sha256.using(rounds=1000)


def generate_code() -> str:
    return str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)


def store_code(transaction: Transaction, identifier: str, code: str) -> None:
    """Make `code` the only valid code of `identifier`."""
    columns = {
        "code_hash": code_hasher.hash(calculate_digest(transaction, "code", code)),
        "attempt_count": 0,
        "expires_at": transaction.now + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    transaction.session.exec(
        insert(SignInCode)
        .values(
            identifier_digest=calculate_digest(transaction, "identifier", identifier), **columns
        )
        .on_duplicate_key_update(columns)
    )


def consume_code(transaction: Transaction, identifier: str, typed_code: str) -> bool:
    """Delete a matching code and return True, or count the attempt and return False."""
    stored_code = transaction.session.get(
        SignInCode, calculate_digest(transaction, "identifier", identifier), with_for_update=True
    )
    if stored_code is None or stored_code.expires_at <= transaction.now:
        raise ExpiredCodeError("identifier has no unexpired code")
    if stored_code.attempt_count >= MAX_ATTEMPT_COUNT:
        raise ExpiredCodeError(f"code reached MAX_ATTEMPT_COUNT={MAX_ATTEMPT_COUNT}")

    code_digest = calculate_digest(transaction, "code", extract_digits(typed_code))
    if not code_hasher.verify(code_digest, stored_code.code_hash):
        stored_code.attempt_count += 1
        return False
    transaction.session.delete(stored_code)
    return True
