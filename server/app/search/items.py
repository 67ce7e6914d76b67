"""Builds the teacher rows that search, favourites and the profile share."""

from collections import defaultdict

from sqlalchemy import bindparam, exists, select
from sqlmodel import col

from app.bookings.slots import find_next_slots
from app.favourites.models import Favourite
from app.geo import GeoPoint, calculate_distance_km
from app.runtime import Transaction
from app.search.schemas import OfferedSubject, TeacherListItem
from app.search.subjects import ANY_SUBJECT, IS_MATCHING_SUBJECT, SubjectFilter
from app.teachers.models import TeacherProfile, TeacherSubject
from app.users.models import User

SUBJECTS_STATEMENT = (
    select(
        col(TeacherSubject.teacher_id),
        col(TeacherSubject.id),
        col(TeacherSubject.subject),
        col(TeacherSubject.price_per_hour_satang),
        IS_MATCHING_SUBJECT.label("is_match"),
    )
    .where(col(TeacherSubject.teacher_id).in_(bindparam("teacher_ids")))
    .order_by(col(TeacherSubject.id))
)

IS_FAVOURITE = exists().where(
    col(Favourite.learner_id) == bindparam("caller_id"), col(Favourite.teacher_id) == User.id
)
TEACHERS_STATEMENT = (
    select(
        col(User.id),
        col(User.name),
        col(User.avatar_url),
        col(TeacherProfile.rating_avg),
        col(TeacherProfile.rating_count),
        col(TeacherProfile.years_teaching),
        col(TeacherProfile.languages),
        col(TeacherProfile.lat),
        col(TeacherProfile.lng),
        col(TeacherProfile.radius_km),
        IS_FAVOURITE.label("is_favourite"),
    )
    .join_from(User, TeacherProfile)
    .where(col(User.id).in_(bindparam("teacher_ids")))
)


def load_subjects(
    transaction: Transaction, teacher_ids: list[str], subject_filter: SubjectFilter
) -> tuple[dict[str, list[OfferedSubject]], dict[str, list[int]]]:
    """Return by teacher id every subject, and the prices of those that pass the filter."""
    subjects = defaultdict(list)
    matching_prices_satang = defaultdict(list)
    parameters = subject_filter._asdict() | {"teacher_ids": teacher_ids}
    for row in transaction.session.execute(SUBJECTS_STATEMENT, parameters):
        subjects[row.teacher_id].append(OfferedSubject.model_validate(row._asdict()))
        if row.is_match:
            matching_prices_satang[row.teacher_id].append(row.price_per_hour_satang)
    return subjects, matching_prices_satang


def load_teacher_items(
    transaction: Transaction,
    caller: User,
    teacher_ids: list[str],
    origin: GeoPoint | None,
    subject_filter: SubjectFilter = ANY_SUBJECT,
) -> list[TeacherListItem]:
    """Return the rows of `teacher_ids`, in that order, with a fixed number of statements.

    A row's price is the lowest among the subjects that pass `subject_filter`. A teacher who
    has just removed the last such subject is omitted.
    """
    if not teacher_ids:
        return []
    subjects, matching_prices_satang = load_subjects(transaction, teacher_ids, subject_filter)
    next_slots = find_next_slots(transaction, teacher_ids)
    parameters = {"caller_id": caller.id, "teacher_ids": list(matching_prices_satang)}

    items = {}
    for row in transaction.session.execute(TEACHERS_STATEMENT, parameters):
        item = TeacherListItem(
            **row._asdict(),
            location=GeoPoint(lat=row.lat, lng=row.lng),
            subjects=subjects[row.id],
            price_per_hour_satang=min(matching_prices_satang[row.id]),
            next_slot_at=next_slots[row.id],
        )
        if origin is not None:
            item.distance_km = calculate_distance_km(item.location, origin)
            item.is_within_travel_radius = item.distance_km <= item.radius_km
        items[item.id] = item
    return [items[teacher_id] for teacher_id in teacher_ids if teacher_id in items]
