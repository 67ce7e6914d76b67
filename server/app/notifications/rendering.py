"""Renders a notification's kind and values as text."""

from typing import NamedTuple

from app.languages import Language
from app.notifications.models import Notification
from app.texts import format_baht, format_bangkok_date, format_bangkok_time, render_texts


class NotificationText(NamedTuple):
    title: str
    body: str


def render_notification(
    notification: Notification, other_user_name: str | None, language: Language
) -> NotificationText:
    if notification.title is not None and notification.body is not None:
        return NotificationText(notification.title, notification.body)
    values = format_values(notification, language)
    if other_user_name is not None:
        values["name"] = other_user_name
    texts = render_texts(language, notification.kind, values)
    return NotificationText(texts["title"], texts["body"])


def format_values(notification: Notification, language: Language) -> dict[str, str]:
    values = {}
    if notification.start_at is not None:
        values["date"] = format_bangkok_date(notification.start_at, language)
        values["time"] = format_bangkok_time(notification.start_at)
    if notification.deadline_at is not None:
        values["deadline_date"] = format_bangkok_date(notification.deadline_at, language)
        values["deadline_time"] = format_bangkok_time(notification.deadline_at)
    if notification.amount_satang is not None:
        values["amount"] = format_baht(notification.amount_satang, language)
    if notification.lesson_count is not None:
        values["count"] = str(notification.lesson_count)
    return values
