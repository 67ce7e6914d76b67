"""Matches names for the learners' search and the staff's look-up."""

import sys

from sqlalchemy import ColumnElement, exists, false
from sqlalchemy.orm import Mapped, aliased
from sqlmodel import and_, col, or_, select
from sqlmodel.sql.expression import SelectOfScalar

from app.pagination import PAGE_SIZE, decode_cursor, encode_cursor
from app.schemas import ApiModel, EntityId
from app.search.models import UserNameSuffix
from app.search.name_keys import list_query_words
from app.transaction import Transaction
from app.users.models import User

# Each word is a join, and MySQL's planning time grows exponentially with their number.
MAX_MATCHED_WORD_COUNT = 4


class NameCursor(ApiModel):
    suffix: str
    user_id: EntityId


def list_longest_words(query: str) -> list[str]:
    return sorted(list_query_words(query), key=len, reverse=True)[:MAX_MATCHED_WORD_COUNT]


def build_suffix_condition(word: str) -> ColumnElement[bool]:
    # MySQL's index range for LIKE 'prefix%' ends at U+FFFF, and so misses a following emoji.
    return col(UserNameSuffix.suffix).between(word, word + chr(sys.maxunicode))


def select_user_ids(word: str) -> SelectOfScalar[str]:
    return select(UserNameSuffix.user_id).where(build_suffix_condition(word))


def build_name_condition(user_id: Mapped[str], query: str) -> ColumnElement[bool]:
    """The user's name contains each word of `query`, in any order."""
    conditions = [user_id.in_(select_user_ids(word)) for word in list_longest_words(query)]
    return and_(*conditions) if conditions else false()


def find_users_by_name(
    transaction: Transaction, query: str, cursor: str | None
) -> tuple[list[User], str | None]:
    """Return a page and its cursor. It follows the suffix index, so no common name is sorted."""
    words = list_longest_words(query)
    if not words:
        return [], None
    suffix, user_id = col(UserNameSuffix.suffix), col(UserNameSuffix.user_id)
    # "Anan" contains "an" twice, and is listed at the first of the two suffixes.
    other = aliased(UserNameSuffix)
    has_earlier_suffix = exists().where(
        col(other.user_id) == user_id, col(other.suffix) >= words[0], col(other.suffix) < suffix
    )
    statement = (
        select(User, suffix)
        .join(UserNameSuffix)
        .where(build_suffix_condition(words[0]), ~has_earlier_suffix)
        .where(*(user_id.in_(select_user_ids(word)) for word in words[1:]))
    )
    if cursor is not None:
        after = decode_cursor(cursor, NameCursor)
        statement = statement.where(
            or_(suffix > after.suffix, and_(suffix == after.suffix, user_id > after.user_id))
        )
    rows = transaction.session.exec(statement.order_by(suffix, user_id).limit(PAGE_SIZE + 1)).all()

    users = [user for user, _ in rows[:PAGE_SIZE]]
    if len(rows) <= PAGE_SIZE:
        return users, None
    last_user, last_suffix = rows[PAGE_SIZE - 1]
    return users, encode_cursor(NameCursor(suffix=last_suffix, user_id=last_user.id))
