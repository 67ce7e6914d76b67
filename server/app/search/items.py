"""Builds the teacher rows that search, favourites and the profile share."""

from sqlalchemy import bindparam, exists, select
from sqlmodel import col

from app.bookings.scheduling.slot_rules import StartRange
from app.bookings.scheduling.slots import find_earliest_slots, find_next_slots
from app.favourites.models import Favourite
from app.geo import GeoPoint, calculate_distance_km
from app.search.schemas import OfferedSubject, TeacherListItem
from app.subqueries import select_child_rows
from app.teachers.models import TeacherProfile, TeacherSubject
from app.teachers.service import IS_ID_CHECKED
from app.transaction import Transaction
from app.users.models import User

SUBJECTS = select_child_rows(
    [
        col(TeacherSubject.id),
        col(TeacherSubject.subject),
        col(TeacherSubject.price_per_hour_satang),
    ],
    col(TeacherSubject.teacher_id) == User.id,
)
IS_FAVOURITE = exists().where(
    col(Favourite.learner_id) == bindparam("caller_id"), col(Favourite.teacher_id) == User.id
)
# Built once, because constructing it for each search is a measurable part of the request's CPU.
TEACHERS_STATEMENT = (
    select(
        col(User.id),
        col(User.name),
        col(User.avatar_url),
        col(TeacherProfile.rating_avg),
        col(TeacherProfile.rating_count),
        col(TeacherProfile.years_teaching),
        col(TeacherProfile.languages),
        col(TeacherProfile.age_groups),
        col(TeacherProfile.min_notice_hours),
        col(TeacherProfile.lat),
        col(TeacherProfile.lng),
        col(TeacherProfile.radius_km),
        SUBJECTS.label("subject_rows"),
        IS_ID_CHECKED.label("is_id_checked"),
        IS_FAVOURITE.label("is_favourite"),
    )
    .join_from(User, TeacherProfile)
    .where(col(User.id).in_(bindparam("teacher_ids")))
)


def load_teacher_items(
    transaction: Transaction,
    caller: User,
    teacher_ids: list[str],
    origin: GeoPoint | None,
    start_ranges: list[StartRange] | None = None,
) -> list[TeacherListItem]:
    """Return the rows of `teacher_ids`, in that order, each with the teacher's lowest price.

    `next_slot_at` is sought in `start_ranges`, or else at any time that can be booked.
    """
    if not teacher_ids:
        return []
    parameters = {"caller_id": caller.id, "teacher_ids": teacher_ids}
    rows = transaction.session.execute(TEACHERS_STATEMENT, parameters).all()
    notice_hours_by_teacher = {row.id: row.min_notice_hours for row in rows}
    if start_ranges is None:
        next_slots = find_earliest_slots(transaction, notice_hours_by_teacher)
    else:
        next_slots = find_next_slots(transaction, notice_hours_by_teacher, start_ranges)

    items = {}
    for row in rows:
        subjects = [
            OfferedSubject(id=subject_id, subject=subject, price_per_hour_satang=price_satang)
            for subject_id, subject, price_satang in sorted(row.subject_rows)
        ]
        # The account was deleted after `teacher_ids` were selected.
        if not subjects:
            continue
        item = TeacherListItem(
            **row._asdict(),
            location=GeoPoint(lat=row.lat, lng=row.lng),
            subjects=subjects,
            price_per_hour_satang=min(subject.price_per_hour_satang for subject in subjects),
            next_slot_at=next_slots[row.id],
        )
        if origin is not None:
            item.distance_km = calculate_distance_km(item.location, origin)
            item.is_within_travel_radius = item.distance_km <= item.radius_km
        items[item.id] = item
    return [items[teacher_id] for teacher_id in teacher_ids if teacher_id in items]
