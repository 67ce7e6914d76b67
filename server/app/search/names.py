"""Finds teachers by any part of their name.

Thai has no spaces between words, so a query must match in the middle of a name, and no index
serves `LIKE '%query%'`. Every substring is a prefix of a suffix, so an index of suffixes does.
"""

import sys
import unicodedata

from sqlalchemy import Connection, event
from sqlalchemy.orm import Mapper
from sqlalchemy.orm.attributes import get_history
from sqlmodel import col, delete, insert, select
from sqlmodel.sql.expression import SelectOfScalar

from app.search.models import TeacherNameSuffix
from app.teachers.models import TeacherProfile
from app.users.models import NAME_MAX_LENGTH, User


def normalize_name(name: str) -> str:
    """Remove differences of case, spacing and Unicode form. Tone marks and accents remain."""
    words = unicodedata.normalize("NFKC", name).casefold().split()
    # Normalisation can lengthen a name beyond the column.
    return " ".join(words)[:NAME_MAX_LENGTH]


def build_suffix_rows(teacher_id: str, name: str) -> list[dict[str, str]]:
    normalized_name = normalize_name(name)
    return [
        {"teacher_id": teacher_id, "suffix": normalized_name[start_index:]}
        for start_index in range(len(normalized_name))
    ]


def select_teacher_ids_by_name(query: str) -> SelectOfScalar[str]:
    prefix = normalize_name(query)
    # MySQL's index range for LIKE 'prefix%' ends at U+FFFF, and so misses a following emoji.
    has_prefix = col(TeacherNameSuffix.suffix).between(prefix, prefix + chr(sys.maxunicode))
    return select(TeacherNameSuffix.teacher_id).where(has_prefix)


def rebuild_name_suffixes(connection: Connection, user_id: str) -> None:
    teacher_name = connection.scalar(
        select(User.name).join(TeacherProfile).where(User.id == user_id)
    )
    if teacher_name is None:
        return
    connection.execute(delete(TeacherNameSuffix).filter_by(teacher_id=user_id))
    if rows := build_suffix_rows(user_id, teacher_name):
        connection.execute(insert(TeacherNameSuffix), rows)


# Names and profiles are written by lower layers, which cannot import this package.
@event.listens_for(TeacherProfile, "after_insert")
def handle_profile_insert(
    mapper: Mapper[TeacherProfile], connection: Connection, profile: TeacherProfile
) -> None:
    rebuild_name_suffixes(connection, profile.user_id)


@event.listens_for(User, "after_update")
def handle_user_update(mapper: Mapper[User], connection: Connection, user: User) -> None:
    if get_history(user, "name").has_changes():
        rebuild_name_suffixes(connection, user.id)
