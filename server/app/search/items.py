"""Builds the teacher rows that search, favourites and the profile share."""

from collections import defaultdict

from sqlalchemy import ColumnElement
from sqlmodel import col, select, true

from app.bookings.slots import find_next_slots
from app.favourites.models import Favourite
from app.geo import GeoPoint, calculate_distance_km
from app.runtime import Transaction
from app.search.schemas import OfferedSubject, TeacherListItem
from app.teachers.models import TeacherProfile, TeacherSubject
from app.users.models import User

ANY_SUBJECT = true()


def load_teacher_items(
    transaction: Transaction,
    caller: User,
    teacher_ids: list[str],
    origin: GeoPoint | None,
    subject_condition: ColumnElement[bool] = ANY_SUBJECT,
) -> list[TeacherListItem]:
    """Return the rows of `teacher_ids`, in that order, with a fixed number of statements.

    A row's price is the lowest among the subjects that satisfy `subject_condition`.
    """
    if not teacher_ids:
        return []

    subjects: dict[str, list[OfferedSubject]] = defaultdict(list)
    matching_prices: dict[str, list[int]] = defaultdict(list)
    for subject, is_match in transaction.session.exec(
        select(TeacherSubject, subject_condition.label("is_match"))
        .where(col(TeacherSubject.teacher_id).in_(teacher_ids))
        .order_by(col(TeacherSubject.id))
    ):
        subjects[subject.teacher_id].append(OfferedSubject.model_validate(subject))
        if is_match:
            matching_prices[subject.teacher_id].append(subject.price_per_hour_satang)

    next_slots = find_next_slots(transaction, teacher_ids)
    favourite = select(Favourite).filter_by(learner_id=caller.id, teacher_id=TeacherProfile.user_id)
    items = {}
    for profile, name, avatar_url, is_favourite in transaction.session.exec(
        select(TeacherProfile, User.name, User.avatar_url, favourite.exists())
        .join(User)
        # A teacher who changed their prices after the search matched them is omitted.
        .where(col(TeacherProfile.user_id).in_(list(matching_prices)))
    ):
        distance_km = None if origin is None else calculate_distance_km(origin, profile.location)
        items[profile.user_id] = TeacherListItem(
            id=profile.user_id,
            name=name,
            avatar_url=avatar_url,
            subjects=subjects[profile.user_id],
            price_per_hour_satang=min(matching_prices[profile.user_id]),
            rating_avg=float(profile.rating_avg),
            rating_count=profile.rating_count,
            years_teaching=profile.years_teaching,
            languages=profile.languages,
            location=profile.location,
            radius_km=profile.radius_km,
            distance_km=distance_km,
            is_within_travel_radius=None
            if distance_km is None
            else distance_km <= profile.radius_km,
            is_favourite=is_favourite,
            next_slot_at=next_slots[profile.user_id],
        )
    return [items[teacher_id] for teacher_id in teacher_ids if teacher_id in items]
