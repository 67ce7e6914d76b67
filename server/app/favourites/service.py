from sqlmodel import col, delete, select

from app.favourites.models import Favourite
from app.pagination import PageOrder, fetch_page
from app.teachers.service import get_bookable_teacher
from app.transaction import Transaction
from app.users.models import User
from app.users.service import IS_ACTIVE, lock_users

NEWEST_FIRST = PageOrder(col(Favourite.created_at), col(Favourite.teacher_id), descending=True)


def add_favourite(transaction: Transaction, learner: User, teacher_id: str) -> None:
    lock_users(transaction, learner.id, teacher_id)
    teacher_id = get_bookable_teacher(transaction, teacher_id).user_id
    if transaction.session.get(Favourite, (learner.id, teacher_id)) is None:
        transaction.session.add(
            Favourite(learner_id=learner.id, teacher_id=teacher_id, created_at=transaction.now)
        )


def remove_favourite(transaction: Transaction, learner: User, teacher_id: str) -> None:
    lock_users(transaction, learner.id)
    transaction.session.exec(
        delete(Favourite).filter_by(learner_id=learner.id, teacher_id=teacher_id)
    )


def list_favourite_teacher_ids(
    transaction: Transaction, learner: User, cursor: str | None
) -> tuple[list[str], str | None]:
    """Return a page of ids and the next cursor. A suspended teacher is omitted until restored."""
    statement = (
        select(Favourite.teacher_id)
        .filter_by(learner_id=learner.id)
        .join(User, col(User.id) == Favourite.teacher_id)
        .where(IS_ACTIVE)
    )
    return fetch_page(transaction.session, statement, NEWEST_FIRST, cursor)
