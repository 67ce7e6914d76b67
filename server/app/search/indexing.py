"""Keeps the search tables consistent with the rows they derive from, in the same transaction.

Lower layers write those and cannot import this package, so each flush triggers the updates.
A bulk INSERT or UPDATE bypasses the flush and must call the functions of `index_rows` itself.
"""

from sqlalchemy import event
from sqlalchemy.orm import UOWTransaction
from sqlalchemy.orm.attributes import get_history
from sqlmodel import Session, SQLModel

from app.availability.models import AvailabilityException, AvailabilityRule
from app.search.index_rows import index_listings, index_names, index_rating, index_working_periods
from app.teachers.models import TeacherProfile, TeacherSubject
from app.users.models import User

LISTED_PROFILE_ATTRIBUTES = ("status", "languages", "age_groups", "lat", "lng")
LISTED_USER_ATTRIBUTES = ("suspended_at", "deleted_at")


def has_changed(entity: SQLModel, *attribute_names: str) -> bool:
    return any(get_history(entity, name).has_changes() for name in attribute_names)


def collect_renamed_user_ids(session: Session) -> set[str]:
    user_ids = {row.id for row in session.new if isinstance(row, User) and row.name}
    for row in session.dirty:
        if isinstance(row, User) and has_changed(row, "name"):
            user_ids.add(row.id)
    return user_ids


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


def collect_teacher_ids_with_new_hours(session: Session) -> set[str]:
    teacher_ids = set()
    for row in [*session.new, *session.dirty, *session.deleted]:
        match row:
            case AvailabilityRule() | AvailabilityException(blocked=False):
                teacher_ids.add(row.teacher_id)
            case User() if row.deleted_at is not None:
                teacher_ids.add(row.id)
    return teacher_ids


def index_flushed_rows(session: Session, flush_context: UOWTransaction) -> None:
    if user_ids := collect_renamed_user_ids(session):
        index_names(session.connection(), user_ids)
    if teacher_ids := collect_relisted_teacher_ids(session):
        index_listings(session.connection(), teacher_ids)
    if teacher_ids := collect_teacher_ids_with_new_hours(session):
        index_working_periods(session.connection(), teacher_ids)
    for row in session.dirty:
        if isinstance(row, TeacherProfile) and has_changed(row, "rating_avg"):
            index_rating(session.connection(), row)


def register_search_indexing() -> None:
    """Every entry point that writes users or teachers calls this before its first transaction."""
    if not event.contains(Session, "after_flush", index_flushed_rows):
        event.listen(Session, "after_flush", index_flushed_rows)
