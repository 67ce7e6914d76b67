"""Keeps the search tables consistent with users, profiles and subjects, in the same transaction.

Lower layers write those and cannot import this package, so each flush triggers the updates.
A bulk INSERT or UPDATE bypasses the flush and must call `index_names` and `index_listings` itself.
"""

import unicodedata
from collections.abc import Collection

from sqlalchemy import Connection, bindparam, delete, event, insert, select, update
from sqlalchemy.orm import UOWTransaction
from sqlalchemy.orm.attributes import get_history
from sqlmodel import Session, SQLModel, col

from app.search.models import ANY_LANGUAGE, TeacherListing, TeacherNameSuffix
from app.search.rings import get_lat_band
from app.teachers.models import TeacherProfile, TeacherSubject
from app.teachers.service import IS_BOOKABLE
from app.users.models import NAME_MAX_LENGTH, User

LISTED_PROFILE_ATTRIBUTES = ("status", "languages", "lat", "lng")
LISTED_USER_ATTRIBUTES = ("suspended_at", "deleted_at")

IS_GIVEN_TEACHER = col(User.id).in_(bindparam("teacher_ids"))
NAMES_STATEMENT = select(col(User.id), col(User.name)).join(TeacherProfile).where(IS_GIVEN_TEACHER)
OFFERS_STATEMENT = (
    select(
        col(TeacherSubject.teacher_id),
        col(TeacherSubject.subject),
        col(TeacherSubject.price_per_hour_satang),
        col(TeacherProfile.languages),
        col(TeacherProfile.rating_avg),
        col(TeacherProfile.lat),
        col(TeacherProfile.lng),
    )
    .join_from(TeacherSubject, TeacherProfile)
    .join(User)
    .where(IS_GIVEN_TEACHER, IS_BOOKABLE)
)


def normalize_name(name: str) -> str:
    """Remove differences of case, spacing and Unicode form. Tone marks and accents remain."""
    words = unicodedata.normalize("NFKC", name).casefold().split()
    # Normalisation can lengthen a name beyond the column.
    return " ".join(words)[:NAME_MAX_LENGTH]


def list_suffixes(text: str) -> list[str]:
    return [text[start_index:] for start_index in range(len(text))]


def index_names(connection: Connection, teacher_ids: Collection[str]) -> None:
    teachers = connection.execute(NAMES_STATEMENT, {"teacher_ids": list(teacher_ids)})
    rows = [
        {"teacher_id": teacher.id, "suffix": suffix}
        for teacher in teachers
        for suffix in list_suffixes(normalize_name(teacher.name))
    ]
    replace_rows(connection, TeacherNameSuffix, teacher_ids, rows)


def index_listings(connection: Connection, teacher_ids: Collection[str]) -> None:
    offers = connection.execute(OFFERS_STATEMENT, {"teacher_ids": list(teacher_ids)})
    rows = [
        {
            "teacher_id": offer.teacher_id,
            "subject": offer.subject,
            "language": language,
            "price_per_hour_satang": offer.price_per_hour_satang,
            "rating_avg": offer.rating_avg,
            "lat": offer.lat,
            "lng": offer.lng,
            "lat_band": get_lat_band(offer.lat),
        }
        for offer in offers
        for language in [ANY_LANGUAGE, *offer.languages]
    ]
    replace_rows(connection, TeacherListing, teacher_ids, rows)


def index_rating(connection: Connection, profile: TeacherProfile) -> None:
    statement = update(TeacherListing).filter_by(teacher_id=profile.user_id)
    connection.execute(statement.values(rating_avg=profile.rating_avg))


def replace_rows(
    connection: Connection,
    table: type[TeacherListing | TeacherNameSuffix],
    teacher_ids: Collection[str],
    rows: list[dict[str, object]],
) -> None:
    connection.execute(delete(table).where(col(table.teacher_id).in_(teacher_ids)))
    if rows:
        connection.execute(insert(table), rows)


def has_changed(entity: SQLModel, *attribute_names: str) -> bool:
    return any(get_history(entity, name).has_changes() for name in attribute_names)


def collect_renamed_teacher_ids(session: Session) -> set[str]:
    teacher_ids = {row.user_id for row in session.new if isinstance(row, TeacherProfile)}
    for row in session.dirty:
        if isinstance(row, User) and has_changed(row, "name"):
            teacher_ids.add(row.id)
    return teacher_ids


def collect_relisted_teacher_ids(session: Session) -> set[str]:
    teacher_ids = set()
    for row in [*session.new, *session.dirty, *session.deleted]:
        match row:
            case TeacherSubject():
                teacher_ids.add(row.teacher_id)
            case TeacherProfile() if has_changed(row, *LISTED_PROFILE_ATTRIBUTES):
                teacher_ids.add(row.user_id)
            case User() if row not in session.new and has_changed(row, *LISTED_USER_ATTRIBUTES):
                teacher_ids.add(row.id)
    return teacher_ids


def index_flushed_rows(session: Session, flush_context: UOWTransaction) -> None:
    if teacher_ids := collect_renamed_teacher_ids(session):
        index_names(session.connection(), teacher_ids)
    if teacher_ids := collect_relisted_teacher_ids(session):
        index_listings(session.connection(), teacher_ids)
    for row in session.dirty:
        if isinstance(row, TeacherProfile) and has_changed(row, "rating_avg"):
            index_rating(session.connection(), row)


def register_search_indexing() -> None:
    """Every entry point that writes users or teachers calls this before its first transaction."""
    if not event.contains(Session, "after_flush", index_flushed_rows):
        event.listen(Session, "after_flush", index_flushed_rows)
