"""The phone number or e-mail address that identifies an account."""

import re

from email_validator import EmailNotValidError, validate_email

from app.auth.errors import InvalidIdentifierError

E164_PATTERN = re.compile(r"\+[1-9][0-9]{6,14}")
# Carriers deliver +660812345678 to +66812345678, which would give one phone two accounts.
THAI_TRUNK_ZERO_PREFIX = "+660"


def is_email_address(identifier: str) -> bool:
    return "@" in identifier


def normalize_email_address(address: str) -> str:
    """Return `address` in lower case, with an international domain in its ASCII form."""
    try:
        email = validate_email(address, check_deliverability=False, allow_smtputf8=False)
    except EmailNotValidError as error:
        raise InvalidIdentifierError("identifier is not a valid e-mail address") from error
    return f"{email.local_part}@{email.ascii_domain}".lower()


def normalize_identifier(identifier: str) -> str:
    if is_email_address(identifier):
        return normalize_email_address(identifier)
    if not E164_PATTERN.fullmatch(identifier):
        raise InvalidIdentifierError("identifier is neither an e-mail address nor an E.164 number")
    if identifier.startswith(THAI_TRUNK_ZERO_PREFIX):
        raise InvalidIdentifierError("identifier has a trunk zero after the country code +66")
    return identifier
