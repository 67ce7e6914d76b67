"""Tells the identifiers that an account had of a change. No preference turns these off."""

import asyncio
from datetime import timedelta
from functools import partial

from sqlmodel import col, delete, select

from app.auth.identifiers import is_email_address
from app.config import Settings
from app.integrations.protocols import Email
from app.jobs import PeriodicJob
from app.notifications.attempts import (
    MAX_ATTEMPT_COUNT,
    Attempt,
    calculate_retry_delay,
    send_attempt,
)
from app.notifications.claims import BATCH_SIZE
from app.notifications.kinds import Channel
from app.recovery.models import IdentifierChangeNotice, IdentifierKind
from app.runtime import Runtime
from app.templating import render_html
from app.texts import format_bangkok_date, format_bangkok_time, render_texts
from app.transaction import Transaction
from app.users.models import User


def queue_change_notices(transaction: Transaction, user: User, kind: IdentifierKind) -> None:
    """Call this before the change, while `user` has the old identifiers."""
    transaction.session.add_all(
        IdentifierChangeNotice(
            destination=identifier,
            changed_kind=kind,
            language=user.language,
            due_at=transaction.now,
            created_at=transaction.now,
        )
        for identifier in user.identifiers
    )


async def send_due_notices(runtime: Runtime) -> None:
    attempts = await runtime.run_transaction(claim_due_notices)
    await asyncio.gather(*(send_notice(runtime, attempt) for attempt in attempts))


def claim_due_notices(transaction: Transaction) -> list[Attempt]:
    """Schedule each retry in advance, so that a failure and a crash need no further write."""
    statement = (
        select(IdentifierChangeNotice)
        .where(IdentifierChangeNotice.due_at <= transaction.now)
        .order_by(col(IdentifierChangeNotice.due_at))
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    attempts = []
    for notice in transaction.session.exec(statement).all():
        attempt = prepare_attempt(transaction.runtime, notice)
        if attempt is None or notice.attempt_count >= MAX_ATTEMPT_COUNT:
            transaction.session.delete(notice)
        else:
            notice.due_at = transaction.now + calculate_retry_delay(notice.attempt_count)
            notice.attempt_count += 1
            attempts.append(attempt)
    return attempts


def prepare_attempt(runtime: Runtime, notice: IdentifierChangeNotice) -> Attempt | None:
    """Return None for a phone number on a server that sends no SMS."""
    integrations, destination = runtime.integrations, notice.destination
    title, details, advice = render_notice(runtime.settings, notice)
    if is_email_address(destination):
        html = render_html(
            "emails/identifier_change.html",
            notice.language,
            title=title,
            details=details,
            advice=advice,
        )
        email = Email(title, f"{title}\n\n{details}\n\n{advice}\n", html)
        send_email = partial(integrations.email_sender.send, destination, email)
        return Attempt(notice.id, Channel.EMAIL, send_email)
    if integrations.sms_sender is None:
        return None
    send_sms = partial(integrations.sms_sender.send, destination, f"{title}\n{advice}")
    return Attempt(notice.id, Channel.SMS, send_sms)


def render_notice(settings: Settings, notice: IdentifierChangeNotice) -> tuple[str, str, str]:
    """Return the title, details and advice. A stranger may read them, so they name nobody."""
    values = {
        "date": format_bangkok_date(notice.created_at, notice.language),
        "time": format_bangkok_time(notice.created_at),
        "support_email": settings.support_email or "",
    }
    texts = render_texts(notice.language, "identifier_change", values)
    advice = texts["advice_with_address" if settings.support_email else "advice"]
    return texts[f"{notice.changed_kind}_title"], texts["details"], advice


async def send_notice(runtime: Runtime, attempt: Attempt) -> None:
    if await send_attempt(attempt):
        await runtime.run_transaction(delete_notice, attempt.delivery_id)


def delete_notice(transaction: Transaction, notice_id: str) -> None:
    transaction.session.exec(delete(IdentifierChangeNotice).filter_by(id=notice_id))


RECOVERY_JOBS = [PeriodicJob(send_due_notices, timedelta(seconds=5))]
