from sqlmodel import delete

from app.public_pages.models import PublicPage
from app.public_pages.schemas import PublicPageSetting
from app.transaction import Transaction
from app.users.service import lock_users


def build_page_url(transaction: Transaction, teacher_id: str) -> str | None:
    return transaction.runtime.settings.build_public_url(f"/t/{teacher_id}")


def has_public_page(transaction: Transaction, teacher_id: str) -> bool:
    return transaction.session.get(PublicPage, teacher_id) is not None


def get_page_setting(transaction: Transaction, teacher_id: str) -> PublicPageSetting:
    return PublicPageSetting(
        is_enabled=has_public_page(transaction, teacher_id),
        url=build_page_url(transaction, teacher_id),
    )


def set_page_enabled(transaction: Transaction, teacher_id: str, is_enabled: bool) -> None:
    lock_users(transaction, teacher_id)
    if is_enabled:
        transaction.session.merge(PublicPage(teacher_id=teacher_id))
    else:
        transaction.session.exec(delete(PublicPage).filter_by(teacher_id=teacher_id))
