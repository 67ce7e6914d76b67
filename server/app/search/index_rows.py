"""Rebuilds the rows that given users have in the search tables."""

from collections.abc import Collection
from datetime import date

from sqlalchemy import Connection, delete, insert, select, update
from sqlmodel import SQLModel, col

from app.availability.models import AvailabilityException, AvailabilityRule
from app.availability.windows import WHOLE_DAY, Window
from app.search.bounds import get_lat_band
from app.search.day_periods import list_period_starts
from app.search.models import (
    AGE_GROUP_BITS,
    ANY_LANGUAGE,
    TeacherListing,
    TeacherWorkingPeriod,
    UserNameSuffix,
)
from app.search.name_keys import list_name_suffixes
from app.teachers.models import AgeGroup, TeacherProfile, TeacherSubject
from app.teachers.service import IS_BOOKABLE
from app.users.models import User


def insert_rows(
    connection: Connection, table: type[SQLModel], rows: list[dict[str, object]]
) -> None:
    if rows:
        connection.execute(insert(table), rows)


def index_names(connection: Connection, user_ids: Collection[str]) -> None:
    users = select(col(User.id), col(User.name)).where(col(User.id).in_(user_ids))
    rows = [
        {"user_id": user.id, "suffix": suffix}
        for user in connection.execute(users)
        for suffix in list_name_suffixes(user.name)
    ]
    connection.execute(delete(UserNameSuffix).where(col(UserNameSuffix.user_id).in_(user_ids)))
    insert_rows(connection, UserNameSuffix, rows)


def index_listings(connection: Connection, teacher_ids: Collection[str]) -> None:
    offers = (
        select(
            TeacherSubject,
            col(TeacherProfile.languages),
            col(TeacherProfile.age_groups),
            col(TeacherProfile.rating_avg),
            col(TeacherProfile.lat),
            col(TeacherProfile.lng),
        )
        .join_from(TeacherSubject, TeacherProfile)
        .join(User)
        .where(col(User.id).in_(teacher_ids), IS_BOOKABLE)
    )
    rows = [
        {
            "teacher_id": offer.teacher_id,
            "subject": offer.subject,
            "language": language,
            "price_per_hour_satang": offer.price_per_hour_satang,
            "rating_avg": offer.rating_avg,
            "age_group_mask": sum(AGE_GROUP_BITS[group] for group in offer.age_groups or AgeGroup),
            "lat": offer.lat,
            "lng": offer.lng,
            "lat_band": get_lat_band(offer.lat),
        }
        for offer in connection.execute(offers)
        for language in [ANY_LANGUAGE, *offer.languages]
    ]
    is_given_teacher = col(TeacherListing.teacher_id).in_(teacher_ids)
    connection.execute(delete(TeacherListing).where(is_given_teacher))
    insert_rows(connection, TeacherListing, rows)


def index_rating(connection: Connection, profile: TeacherProfile) -> None:
    statement = update(TeacherListing).filter_by(teacher_id=profile.user_id)
    connection.execute(statement.values(rating_avg=profile.rating_avg))


def index_working_periods(connection: Connection, teacher_ids: Collection[str]) -> None:
    rules = select(AvailabilityRule).where(col(AvailabilityRule.teacher_id).in_(teacher_ids))
    extra_hours = (
        select(AvailabilityException)
        .where(col(AvailabilityException.teacher_id).in_(teacher_ids))
        .filter_by(blocked=False)
        .order_by(col(AvailabilityException.date))
    )
    last_dates = {}
    for extra in connection.execute(extra_hours):
        window = WHOLE_DAY if extra.start_min is None else Window(extra.start_min, extra.end_min)
        for start_min in list_period_starts(window):
            last_dates[extra.teacher_id, extra.date.weekday(), start_min] = extra.date
    for rule in connection.execute(rules):
        for start_min in list_period_starts(Window(rule.start_min, rule.end_min)):
            last_dates[rule.teacher_id, rule.weekday, start_min] = date.max

    rows = [
        {"teacher_id": teacher_id, "weekday": weekday, "start_min": start_min, "last_date": day}
        for (teacher_id, weekday, start_min), day in last_dates.items()
    ]
    is_given_teacher = col(TeacherWorkingPeriod.teacher_id).in_(teacher_ids)
    connection.execute(delete(TeacherWorkingPeriod).where(is_given_teacher))
    insert_rows(connection, TeacherWorkingPeriod, rows)
