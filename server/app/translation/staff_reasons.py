"""Translates the reasons that staff write for a user. The log says who wrote each one."""

from collections.abc import Iterable

from sqlmodel import col, select

from app.audit.models import StaffAction
from app.transaction import Transaction
from app.translation.schemas import NO_TRANSLATION, TextTranslation
from app.translation.service import AuthoredText, load_translations
from app.users.models import User


def load_reason_translation(
    transaction: Transaction, user: User, reason: str | None
) -> TextTranslation:
    return load_reason_translations(transaction, user, [reason])[reason]


def load_reason_translations(
    transaction: Transaction, user: User, reasons: Iterable[str | None]
) -> dict[str | None, TextTranslation]:
    translations = dict.fromkeys(reasons, NO_TRANSLATION)
    given_reasons = list(filter(None, translations))
    if not given_reasons:
        return translations
    actions = transaction.session.exec(
        select(StaffAction).where(
            StaffAction.affected_user_id == user.id, col(StaffAction.reason).in_(given_reasons)
        )
    )
    texts = [AuthoredText(action.reason or "", action.actor_id) for action in actions]
    for (reason, _), translation in load_translations(transaction, user, texts).items():
        translations[reason] = translation
    return translations
