"""Adds, edits and deletes a teacher's work samples."""

from sqlmodel import col, select

from app.errors import NotFoundError
from app.media.models import MediaFile, MediaPurpose
from app.media.service import attach_file, build_media_view, release_files
from app.teachers.errors import PortfolioFullError
from app.teachers.models import PortfolioItem
from app.teachers.schemas import PortfolioItemInput, PortfolioItemView
from app.transaction import Transaction
from app.users.service import lock_users

MAX_PORTFOLIO_ITEMS = 30


def build_portfolio_item_view(
    transaction: Transaction, item: PortfolioItem, file: MediaFile
) -> PortfolioItemView:
    media = build_media_view(transaction, file)
    return PortfolioItemView(id=item.id, caption=item.caption, media=media)


def load_portfolio(transaction: Transaction, teacher_id: str) -> list[PortfolioItemView]:
    """Return the teacher's items, oldest first."""
    rows = transaction.session.exec(
        select(PortfolioItem, MediaFile)
        .join(MediaFile, col(MediaFile.key) == PortfolioItem.file_key)
        .where(PortfolioItem.teacher_id == teacher_id)
        .order_by(col(PortfolioItem.id))
    )
    return [build_portfolio_item_view(transaction, item, file) for item, file in rows]


def add_portfolio_item(
    transaction: Transaction, teacher_id: str, body: PortfolioItemInput
) -> PortfolioItemView:
    """A repeated request returns the item that the first one added."""
    lock_users(transaction, teacher_id)
    existing_items = load_portfolio(transaction, teacher_id)
    for existing_item in existing_items:
        if existing_item.media.file_key == body.file_key:
            return existing_item
    if len(existing_items) >= MAX_PORTFOLIO_ITEMS:
        raise PortfolioFullError(f"portfolio has reached {MAX_PORTFOLIO_ITEMS=}")

    file = attach_file(transaction, teacher_id, body.file_key, MediaPurpose.PORTFOLIO)
    item = PortfolioItem(
        teacher_id=teacher_id, kind=file.kind, file_key=file.key, caption=body.caption
    )
    transaction.session.add(item)
    return build_portfolio_item_view(transaction, item, file)


def lock_own_item(transaction: Transaction, teacher_id: str, item_id: str) -> PortfolioItem:
    lock_users(transaction, teacher_id)
    item = transaction.session.get(PortfolioItem, item_id)
    if item is None or item.teacher_id != teacher_id:
        raise NotFoundError(f"{item_id=} is not in the caller's portfolio")
    return item


def update_portfolio_caption(
    transaction: Transaction, teacher_id: str, item_id: str, caption: str
) -> PortfolioItemView:
    item = lock_own_item(transaction, teacher_id, item_id)
    item.caption = caption
    file = transaction.session.get_one(MediaFile, item.file_key)
    return build_portfolio_item_view(transaction, item, file)


def delete_portfolio_item(transaction: Transaction, teacher_id: str, item_id: str) -> None:
    item = lock_own_item(transaction, teacher_id, item_id)
    release_files(transaction, [item.file_key])
    transaction.session.delete(item)
