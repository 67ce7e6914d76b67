"""The phone number or e-mail address that identifies an account."""

import re

from email_validator import EmailNotValidError, validate_email

from app.auth.errors import (
    InvalidIdentifierError,
    PhoneCountryUnsupportedError,
    PhoneSignInUnavailableError,
)
from app.config import Settings
from app.integrations.protocols import Integrations, SmsSender
from app.runtime import Runtime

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


def is_unlisted_phone(settings: Settings, identifier: str) -> bool:
    """Such a number works only for the account that already has it."""
    return not is_email_address(identifier) and not identifier.startswith(
        tuple(settings.list_phone_prefixes())
    )


def get_sms_sender(integrations: Integrations) -> SmsSender:
    if integrations.sms_sender is None:
        raise PhoneSignInUnavailableError("identifier is a phone number, but KANNEL_URL is unset")
    return integrations.sms_sender


def ensure_sender_exists(integrations: Integrations, identifier: str) -> None:
    if not is_email_address(identifier):
        get_sms_sender(integrations)


def ensure_new_identifier_allowed(runtime: Runtime, identifier: str) -> None:
    ensure_sender_exists(runtime.integrations, identifier)
    if is_unlisted_phone(runtime.settings, identifier):
        raise PhoneCountryUnsupportedError(
            f"identifier starts with none of PHONE_PREFIXES={runtime.settings.phone_prefixes}"
        )
