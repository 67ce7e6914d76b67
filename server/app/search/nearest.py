"""Finds the ids of the nearest teachers that match a search.

Sorting a whole city by distance would grow with the number of teachers. The search instead reads
rings of increasing width, outwards from the cursor, and stops as soon as it has enough matches.
"""

import math

from pydantic import Field
from sqlalchemy import ColumnElement, Integer
from sqlmodel import and_, col, func, select, tuple_
from sqlmodel.sql.expression import Select

from app.geo import EARTH_RADIUS_KM, GeoPoint
from app.runtime import Transaction
from app.schemas import ApiModel
from app.search.names import select_teacher_ids_by_name
from app.search.schemas import MAX_SEARCH_RADIUS_KM, TeacherSearchQuery
from app.teachers.models import (
    LAT_BANDS_PER_DEGREE,
    Subject,
    TeacherProfile,
    TeacherStatus,
    TeacherSubject,
)
from app.users.models import User

METRES_PER_KM = 1000
EARTH_RADIUS_M = EARTH_RADIUS_KM * METRES_PER_KM
MAX_SEARCH_RADIUS_M = MAX_SEARCH_RADIUS_KM * METRES_PER_KM
# The outer edge of each ring, measured from the cursor's distance.
RING_OFFSETS_M = (1_500, 5_000, 15_000, MAX_SEARCH_RADIUS_M)


class SearchPosition(ApiModel):
    """A teacher's sort key, and the cursor. Whole metres compare exactly, unlike floats."""

    distance_m: int = Field(ge=0, le=MAX_SEARCH_RADIUS_M)
    teacher_id: str


START_POSITION = SearchPosition(distance_m=0, teacher_id="")


def build_distance_expression(origin: GeoPoint) -> ColumnElement[int]:
    """Return the SQL for a teacher's distance from `origin`, in whole metres."""
    distance_m = func.ST_Distance_Sphere(
        func.Point(TeacherProfile.lng, TeacherProfile.lat),
        func.Point(origin.lng, origin.lat),
        EARTH_RADIUS_M,
    )
    return func.ceil(distance_m, type_=Integer)


def build_bounding_box_condition(origin: GeoPoint, radius_m: int) -> ColumnElement[bool]:
    """Return one index range per latitude band, which together contain the circle."""
    lat_delta = math.degrees(radius_m / EARTH_RADIUS_M)
    # A degree of longitude is shortest on the side of the box that is nearest to a pole.
    polemost_lat = min(abs(origin.lat) + lat_delta, 90)
    lng_delta = lat_delta / math.cos(math.radians(polemost_lat))
    first_band = math.floor((origin.lat - lat_delta) * LAT_BANDS_PER_DEGREE)
    last_band = math.floor((origin.lat + lat_delta) * LAT_BANDS_PER_DEGREE)
    return and_(
        col(TeacherProfile.lat_band).in_(range(first_band, last_band + 1)),
        col(TeacherProfile.lng).between(origin.lng - lng_delta, origin.lng + lng_delta),
    )


def build_subject_condition(search: TeacherSearchQuery) -> ColumnElement[bool]:
    """Return the condition that one `TeacherSubject` row passes the subject and price filters."""
    # Listing every subject lets a price filter alone use the (subject, price) index.
    subjects = list(Subject) if search.subject is None else [search.subject]
    price = col(TeacherSubject.price_per_hour_satang)
    return and_(
        col(TeacherSubject.subject).in_(subjects),
        price.between(search.min_price_satang, search.max_price_satang),
    )


def select_matching_teachers(
    search: TeacherSearchQuery, distance_m: ColumnElement[int]
) -> Select[tuple[int, str]]:
    teacher_id = col(TeacherProfile.user_id)
    statement = (
        select(distance_m, teacher_id)
        .join_from(TeacherProfile, User)
        .filter_by(suspended_at=None, deleted_at=None)
        .where(
            TeacherProfile.status == TeacherStatus.APPROVED,
            TeacherProfile.rating_avg >= search.min_rating,
            teacher_id.in_(
                select(TeacherSubject.teacher_id).where(build_subject_condition(search))
            ),
        )
    )
    if search.language is not None:
        quoted_language = f'"{search.language}"'
        statement = statement.where(col(TeacherProfile.languages_text).contains(quoted_language))
    if search.query:
        statement = statement.where(teacher_id.in_(select_teacher_ids_by_name(search.query)))
    return statement


def find_nearest_teachers(
    transaction: Transaction, search: TeacherSearchQuery, after: SearchPosition, limit: int
) -> list[SearchPosition]:
    """Return up to `limit` matches that follow `after`, nearest first, with ties by id."""
    distance_m = build_distance_expression(search).label("distance_m")
    teacher_id = col(TeacherProfile.user_id)
    statement = select_matching_teachers(search, distance_m).order_by(distance_m, teacher_id)
    search_radius_m = math.floor(search.radius_km * METRES_PER_KM)

    positions: list[SearchPosition] = []
    inner_edge_condition = tuple_(distance_m, teacher_id) > (after.distance_m, after.teacher_id)
    for offset_m in RING_OFFSETS_M:
        outer_radius_m = min(after.distance_m + offset_m, search_radius_m)
        ring_statement = statement.where(
            build_bounding_box_condition(search, outer_radius_m),
            inner_edge_condition,
            distance_m <= outer_radius_m,
        )
        rows = transaction.session.exec(ring_statement.limit(limit - len(positions)))
        positions += [SearchPosition(distance_m=row[0], teacher_id=row[1]) for row in rows]
        if len(positions) == limit or outer_radius_m == search_radius_m:
            break
        inner_edge_condition = distance_m > outer_radius_m
    return positions
