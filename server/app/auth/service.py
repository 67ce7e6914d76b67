"""Sign-in and sign-up with a one-time code."""

import structlog
from sqlmodel import select

from app.auth.codes import CODE_LIFETIME_MINUTES, consume_code, generate_code, store_code
from app.auth.errors import (
    AccountSuspendedError,
    CodeDeliveryError,
    CodeRateLimitError,
    IncorrectCodeError,
)
from app.auth.identifiers import (
    ensure_new_identifier_allowed,
    ensure_sender_exists,
    get_sms_sender,
    is_email_address,
    is_unlisted_phone,
    normalize_identifier,
)
from app.auth.rate_limits import RESEND_INTERVAL, release_code_request, reserve_code_request
from app.auth.schemas import CodeReceipt, CodeRequestInput, CodeVerificationInput, SignInResult
from app.auth.sessions import Identity, issue_token, lock_identity, revoke_session
from app.blocks.carry_over import restore_blocks
from app.integrations.protocols import Email, IntegrationError, Integrations
from app.languages import Language
from app.runtime import Runtime
from app.templating import render_html
from app.texts import render_texts
from app.transaction import Transaction
from app.users.models import User
from app.users.schemas import UserAccount
from app.users.service import lock_users

logger = structlog.get_logger()


async def request_code(
    runtime: Runtime, code_request: CodeRequestInput, client_address: str
) -> CodeReceipt:
    """Send a code. No account is read before the answer, so not even its timing reveals one."""
    identifier = normalize_identifier(code_request.identifier)
    ensure_sender_exists(runtime.integrations, identifier)
    wait_seconds = await runtime.run_transaction(reserve_code_request, identifier, client_address)
    if wait_seconds > 0:
        raise CodeRateLimitError(
            f"code request limit reached; retry in {wait_seconds} s",
            retry_after_seconds=wait_seconds,
        )

    if is_unlisted_phone(runtime.settings, identifier):
        await runtime.run_transaction(queue_unlisted_phone_code, identifier, code_request.language)
    else:
        await deliver_code(runtime, identifier, code_request.language)
    return CodeReceipt(resend_after_seconds=RESEND_INTERVAL.seconds)


async def deliver_code(runtime: Runtime, identifier: str, language: Language) -> None:
    code = generate_code()
    try:
        await send_code(runtime.integrations, identifier, code, language)
    except IntegrationError as error:
        logger.error("code_delivery_failed", cause=str(error))
        await runtime.run_transaction(release_code_request, identifier)
        raise CodeDeliveryError("code could not be delivered to identifier") from error

    # Stored only after delivery, so that an uncounted request yields no code to guess at.
    await runtime.run_transaction(store_code, identifier, code)


def queue_unlisted_phone_code(transaction: Transaction, phone: str, language: Language) -> None:
    """Store a code with or without an account, so that a wrong guess gets the same refusal."""
    code = generate_code()
    store_code(transaction, phone, code)
    transaction.add_background_task(send_code_if_registered, phone, code, language)


async def send_code_if_registered(
    runtime: Runtime, phone: str, code: str, language: Language
) -> None:
    if await runtime.run_transaction(find_user_id, phone) is None:
        return
    try:
        await send_code(runtime.integrations, phone, code, language)
    except IntegrationError as error:
        logger.error("code_delivery_failed", cause=str(error))


async def send_code(
    integrations: Integrations, identifier: str, code: str, language: Language
) -> None:
    values = {"code": code, "minutes": str(CODE_LIFETIME_MINUTES)}
    texts = render_texts(language, "sign_in_code", values)
    if is_email_address(identifier):
        subject, text = texts["email_subject"], texts["email_body"]
        html = render_html(
            "emails/sign_in_code.html", language, title=subject, text=text, code=code
        )
        await integrations.email_sender.send(identifier, Email(subject, text, html))
    else:
        await get_sms_sender(integrations).send(identifier, texts["sms"])


async def verify_code(runtime: Runtime, verification: CodeVerificationInput) -> SignInResult:
    # The error is raised after the commit, because a rollback would uncount the attempt.
    result = await runtime.run_transaction(attempt_sign_in, verification)
    if result is None:
        raise IncorrectCodeError("code does not match the last code sent to identifier")
    return result


def attempt_sign_in(
    transaction: Transaction, verification: CodeVerificationInput
) -> SignInResult | None:
    identifier = normalize_identifier(verification.identifier)
    if not consume_code(transaction, identifier, verification.code):
        return None
    user = get_or_create_user(transaction, identifier, verification.language)
    if user.suspended_at is not None:
        raise AccountSuspendedError(
            f"user_id={user.id} is suspended", reason=user.suspension_reason
        )
    token = issue_token(transaction, user.id)
    return SignInResult(token=token, user=UserAccount.model_validate(user))


def find_user_id(transaction: Transaction, identifier: str) -> str | None:
    column = User.email if is_email_address(identifier) else User.phone
    return transaction.session.exec(select(User.id).where(column == identifier)).first()


def get_or_create_user(transaction: Transaction, identifier: str, language: Language) -> User:
    """Return the locked account of a normalised identifier. `language` applies to a new one."""
    if user_id := find_user_id(transaction, identifier):
        user = lock_users(transaction, user_id)[user_id]
        # The identifier may have been replaced before the lock was granted.
        if identifier in user.identifiers:
            return user

    ensure_new_identifier_allowed(transaction.runtime, identifier)
    user = User(language=language, created_at=transaction.now)
    if is_email_address(identifier):
        user.email = identifier
    else:
        user.phone = identifier
    transaction.session.add(user)
    transaction.session.flush()
    restore_blocks(transaction, user, identifier)
    return user


def sign_out(transaction: Transaction, identity: Identity) -> None:
    lock_identity(transaction, identity)
    revoke_session(transaction, identity.auth_session)
