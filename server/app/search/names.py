"""Matches names for the learners' search and the staff's look-up."""

import sys

from sqlalchemy import ColumnElement, false
from sqlalchemy.orm import Mapped
from sqlmodel import and_, col, select
from sqlmodel.sql.expression import SelectOfScalar

from app.search.models import UserNameSuffix
from app.search.name_keys import list_query_words

# Each word is a join, and MySQL's planning time grows exponentially with their number.
MAX_MATCHED_WORD_COUNT = 4


def select_user_ids(word: str) -> SelectOfScalar[str]:
    # MySQL's index range for LIKE 'prefix%' ends at U+FFFF, and so misses a following emoji.
    starts_with_word = col(UserNameSuffix.suffix).between(word, word + chr(sys.maxunicode))
    return select(UserNameSuffix.user_id).where(starts_with_word)


def build_name_condition(user_id: Mapped[str], query: str) -> ColumnElement[bool]:
    """The user's name contains each of the longest words of `query`, in any order."""
    words = sorted(list_query_words(query), key=len, reverse=True)[:MAX_MATCHED_WORD_COUNT]
    if not words:
        return false()
    return and_(*(user_id.in_(select_user_ids(word)) for word in words))
