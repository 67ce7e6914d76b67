"""Finds the ids of the nearest teachers that match a search.

Sorting a whole city by distance would grow with the number of teachers. The search instead reads
rings of increasing width, outwards from the cursor, and stops as soon as it has enough matches.
"""

import math
import sys
from functools import cache

from pydantic import Field
from sqlalchemy import ColumnElement, Integer, bindparam, text, type_coerce
from sqlmodel import and_, col, exists, or_, select, tuple_
from sqlmodel.sql.expression import Select, SelectOfScalar

from app.runtime import Transaction
from app.schemas import ApiModel
from app.search.indexing import normalize_name
from app.search.models import TeacherLanguageLocation, TeacherNameSuffix
from app.search.rings import EARTH_RADIUS_M, METRES_PER_KM, Strip, list_ring_strips
from app.search.schemas import MAX_SEARCH_RADIUS_KM, TeacherSearchQuery
from app.search.subjects import IS_MATCHING_SUBJECT, build_subject_filter
from app.teachers.models import TeacherProfile, TeacherStatus, TeacherSubject
from app.users.models import User

MAX_SEARCH_RADIUS_M = MAX_SEARCH_RADIUS_KM * METRES_PER_KM
# The outer radius of each ring of the first page. Later pages use thinner rings of the same areas.
RING_RADII_M = (1_500, 4_000, 10_000, 20_000, 30_000, MAX_SEARCH_RADIUS_M)

# The formula of `calculate_distance_km`. ST_Distance_Sphere takes several times as long per row.
HAVERSINE_SQL = f"""
    CEIL(2 * {EARTH_RADIUS_M} * ASIN(SQRT(
        POW(SIN(RADIANS(lat - :origin_lat) / 2), 2)
        + POW(SIN(RADIANS(lng - :origin_lng) / 2), 2)
        * COS(RADIANS(lat)) * COS(RADIANS(:origin_lat))
    )))
"""
DISTANCE_M = type_coerce(text(HAVERSINE_SQL), Integer).label("distance_m")

# For a wide ring, the optimiser would read every approved row through the review queue's index.
PROFILE_INDEX_HINT = "FORCE INDEX (ix_teacher_profiles_search, ix_teacher_profiles_rating, PRIMARY)"


class SearchPosition(ApiModel):
    """A teacher's sort key, and the cursor. Whole metres compare exactly, unlike floats."""

    distance_m: int = Field(ge=0, le=MAX_SEARCH_RADIUS_M)
    teacher_id: str


START_POSITION = SearchPosition(distance_m=0, teacher_id="")


def build_strips_condition(
    table: type[TeacherProfile | TeacherLanguageLocation], strip_count: int
) -> ColumnElement[bool]:
    """Return a condition that takes the parameters of `build_strip_parameters`."""
    lng = col(table.lng)
    conditions = []
    for index in range(strip_count):
        is_in_bands = col(table.lat_band).in_(bindparam(f"lat_bands{index}"))
        is_west = lng.between(bindparam(f"min_lng{index}"), bindparam(f"gap_start_lng{index}"))
        is_east = lng.between(bindparam(f"gap_end_lng{index}"), bindparam(f"max_lng{index}"))
        conditions.append(and_(is_in_bands, or_(is_west, is_east)))
    return or_(*conditions)


def build_strip_parameters(strips: list[Strip]) -> dict[str, object]:
    return {
        f"{name}{index}": value
        for index, strip in enumerate(strips)
        for name, value in strip._asdict().items()
    }


def select_teacher_ids_by_language(strip_count: int) -> SelectOfScalar[str]:
    return select(TeacherLanguageLocation.teacher_id).where(
        col(TeacherLanguageLocation.language) == bindparam("language"),
        build_strips_condition(TeacherLanguageLocation, strip_count),
    )


def select_teacher_ids_by_name() -> SelectOfScalar[str]:
    return select(TeacherNameSuffix.teacher_id).where(
        col(TeacherNameSuffix.suffix).between(bindparam("min_suffix"), bindparam("max_suffix"))
    )


@cache
def select_ring(
    strip_count: int, *, has_language: bool, has_query: bool
) -> Select[tuple[int, str]]:
    """Return the statement for one ring. It is cached because building it outlasts running it."""
    teacher_id = col(TeacherProfile.user_id)
    # An anti-join, because with a join the optimiser starts a wide ring by scanning every user.
    is_inactive = exists().where(
        col(User.id) == teacher_id,
        or_(col(User.suspended_at).is_not(None), col(User.deleted_at).is_not(None)),
    )
    cursor = tuple_(bindparam("after_distance_m"), bindparam("after_teacher_id"))
    statement = (
        select(DISTANCE_M, teacher_id)
        .with_hint(TeacherProfile, PROFILE_INDEX_HINT)
        .where(
            TeacherProfile.status == TeacherStatus.APPROVED,
            ~is_inactive,
            col(TeacherProfile.rating_avg) >= bindparam("min_rating"),
            teacher_id.in_(select(TeacherSubject.teacher_id).where(IS_MATCHING_SUBJECT)),
            build_strips_condition(TeacherProfile, strip_count),
            DISTANCE_M.between(bindparam("inner_radius_m"), bindparam("outer_radius_m")),
            tuple_(DISTANCE_M, teacher_id) > cursor,
        )
    )
    if has_language:
        statement = statement.where(teacher_id.in_(select_teacher_ids_by_language(strip_count)))
    if has_query:
        statement = statement.where(teacher_id.in_(select_teacher_ids_by_name()))
    return statement.order_by(DISTANCE_M, teacher_id).limit(bindparam("limit"))


def build_search_parameters(search: TeacherSearchQuery, after: SearchPosition) -> dict[str, object]:
    """Return the parameters of `select_ring` that are the same for every ring."""
    name_prefix = normalize_name(search.query)
    return build_subject_filter(search)._asdict() | {
        "origin_lat": search.lat,
        "origin_lng": search.lng,
        "min_rating": search.min_rating,
        "language": search.language,
        "min_suffix": name_prefix,
        # MySQL's index range for LIKE 'prefix%' ends at U+FFFF, and so misses a following emoji.
        "max_suffix": name_prefix + chr(sys.maxunicode),
        "after_distance_m": after.distance_m,
        "after_teacher_id": after.teacher_id,
    }


def find_nearest_teachers(
    transaction: Transaction, search: TeacherSearchQuery, after: SearchPosition, limit: int
) -> list[SearchPosition]:
    """Return up to `limit` matches that follow `after`, nearest first, with ties by id."""
    search_parameters = build_search_parameters(search, after)
    search_radius_m = math.floor(search.radius_km * METRES_PER_KM)

    positions: list[SearchPosition] = []
    inner_radius_m = after.distance_m
    for ring_radius_m in RING_RADII_M:
        outer_radius_m = min(int(math.hypot(after.distance_m, ring_radius_m)), search_radius_m)
        strips = list_ring_strips(search, inner_radius_m, outer_radius_m)
        statement = select_ring(
            len(strips), has_language=search.language is not None, has_query=bool(search.query)
        )
        parameters = {
            **search_parameters,
            **build_strip_parameters(strips),
            "limit": limit,
            "inner_radius_m": inner_radius_m,
            "outer_radius_m": outer_radius_m,
        }
        for distance_m, teacher_id in transaction.session.exec(statement, params=parameters):
            positions.append(SearchPosition(distance_m=distance_m, teacher_id=teacher_id))
        if len(positions) >= limit or outer_radius_m == search_radius_m:
            break
        inner_radius_m = outer_radius_m + 1
    return positions[:limit]
