"""Composes the e-mail and the SMS of a notification."""

import re

from app.integrations.protocols import Email
from app.languages import Language
from app.notifications.kinds import NotificationGroup
from app.notifications.links import build_target_url, build_unsubscribe_url
from app.notifications.models import Notification
from app.notifications.rendering import format_values, render_notification
from app.notifications.rules import RULES_BY_KIND
from app.templating import render_html
from app.texts import load_templates, render_texts
from app.transaction import Transaction
from app.users.models import User

SMS_NAME_MAX_LENGTH = 24
# What joins the parts of a URL, an e-mail address or an encoded word of a mail header.
LINK_SEPARATOR_PATTERN = re.compile(r"([.:@=])(?=\S)")


def escape_links(name: str | None) -> str | None:
    """Return `name` in a form that no mail or SMS app turns into a link."""
    return name and LINK_SEPARATOR_PATTERN.sub(r"\1 ", name)


def render_deadline(notification: Notification, language: Language) -> str | None:
    """Return a sentence that names the deadline, unless there is none or the body names it."""
    body_template = load_templates(language)[notification.kind]["body"]
    if notification.deadline_at is None or "{deadline_time}" in body_template:
        return None
    is_payment = RULES_BY_KIND[notification.kind].group == NotificationGroup.PAYMENTS
    texts = render_texts(language, "deadline", format_values(notification, language))
    return texts["payment" if is_payment else "answer"]


def compose_sms(
    transaction: Transaction,
    notification: Notification,
    recipient: User,
    other_user_name: str | None,
) -> str:
    name = escape_links(other_user_name)
    if name is not None and len(name) > SMS_NAME_MAX_LENGTH:
        name = f"{name[:SMS_NAME_MAX_LENGTH]}…"
    parts = [
        f"Jangwa: {render_notification(notification, name, recipient.language).body}",
        render_deadline(notification, recipient.language),
        build_target_url(transaction, notification),
    ]
    return " ".join(part for part in parts if part)


def compose_email(
    transaction: Transaction,
    notification: Notification,
    recipient: User,
    other_user_name: str | None,
) -> Email:
    language = recipient.language
    group = RULES_BY_KIND[notification.kind].group
    name = escape_links(other_user_name)
    title, body = render_notification(notification, name, language)
    deadline = render_deadline(notification, language)
    values = format_values(notification, language)
    lesson_time = f"{values['date']} · {values['time']}" if notification.start_at else None
    target_url = build_target_url(transaction, notification)
    unsubscribe_url = build_unsubscribe_url(transaction, recipient.id, group)

    labels = load_templates(language)["email"]
    paragraphs = [
        body,
        deadline,
        f"{labels['open_app']}\n{target_url}" if target_url else labels["open_hint"],
        labels["settings_hint"],
        unsubscribe_url and f"{labels['unsubscribe']}\n{unsubscribe_url}",
    ]
    html = render_html(
        "emails/notification.html",
        language,
        title=title,
        body=body,
        group=group,
        name=name,
        lesson_time=lesson_time,
        deadline=deadline,
        target_url=target_url,
        unsubscribe_url=unsubscribe_url,
    )
    return Email(
        # With the time in the subject, a mail app does not fold two lessons into one thread.
        subject=f"{title} · {lesson_time}" if lesson_time else title,
        text="\n\n".join(paragraph for paragraph in paragraphs if paragraph),
        html=html,
        unsubscribe_url=unsubscribe_url,
    )
