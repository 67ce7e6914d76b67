"""Loads the parts of a teacher's profile as response models."""

from sqlalchemy import bindparam
from sqlmodel import col, select

from app.media.models import MediaFile
from app.media.service import build_media_view
from app.runtime import Transaction
from app.teachers.models import PortfolioItem, TeacherProfile
from app.teachers.schemas import PortfolioItemView, TeachingHistoryEntry

PORTFOLIO_STATEMENT = (
    select(PortfolioItem, MediaFile)
    .join(MediaFile, col(MediaFile.key) == PortfolioItem.file_key)
    .where(PortfolioItem.teacher_id == bindparam("teacher_id"))
    .order_by(col(PortfolioItem.id))
)


def load_teaching_history(profile: TeacherProfile) -> list[TeachingHistoryEntry]:
    return [TeachingHistoryEntry.model_validate(entry) for entry in profile.teaching_history]


def build_portfolio_item_view(
    transaction: Transaction, item: PortfolioItem, file: MediaFile
) -> PortfolioItemView:
    media = build_media_view(transaction, file)
    return PortfolioItemView(id=item.id, caption=item.caption, media=media)


def load_portfolio(transaction: Transaction, teacher_id: str) -> list[PortfolioItemView]:
    """Return the teacher's items, oldest first."""
    rows = transaction.session.exec(PORTFOLIO_STATEMENT, params={"teacher_id": teacher_id})
    return [build_portfolio_item_view(transaction, item, file) for item, file in rows]
