"""Finds the ids of the nearest teachers that match a search.

Sorting a whole city by distance would grow with the number of teachers. The search instead reads
rings of increasing width, outwards from the cursor, and stops as soon as it has enough matches.
"""

import math
import sys
from functools import cache
from typing import NamedTuple

from pydantic import Field
from sqlalchemy import ColumnElement, Integer, String, bindparam, text, type_coerce
from sqlmodel import and_, col, func, or_, select, tuple_
from sqlmodel.sql.expression import Select, SelectOfScalar

from app.runtime import Transaction
from app.schemas import ApiModel
from app.search.indexing import normalize_name
from app.search.models import ANY_LANGUAGE, TeacherListing, TeacherNameSuffix
from app.search.rings import EARTH_RADIUS_M, METRES_PER_KM, Strip, list_ring_strips
from app.search.schemas import MAX_SEARCH_RADIUS_KM, TeacherSearchQuery

MAX_SEARCH_RADIUS_M = MAX_SEARCH_RADIUS_KM * METRES_PER_KM
FIRST_RING_RADIUS_M = 600
# The ratio of one ring's radius to that of the previous ring.
GROWTH_BEFORE_FIRST_MATCH = 6
GROWTH_AFTER_FIRST_MATCH = 2.5
# Bounds the rows read when a ring around an empty area reaches a city.
MAX_RING_WIDTH_M = 20_000

# The formula of `calculate_distance_km`. ST_Distance_Sphere takes several times as long per row.
HAVERSINE_SQL = f"""
    CEIL(2 * {EARTH_RADIUS_M} * ASIN(SQRT(
        POW(SIN(RADIANS(lat - :origin_lat) / 2), 2)
        + POW(SIN(RADIANS(lng - :origin_lng) / 2), 2)
        * COS(RADIANS(lat)) * COS(RADIANS(:origin_lat))
    )))
"""
DISTANCE_M = type_coerce(text(HAVERSINE_SQL), Integer).label("distance_m")


class SearchPosition(ApiModel):
    """A teacher's sort key, and the cursor. Whole metres compare exactly, unlike floats."""

    distance_m: int = Field(ge=0, le=MAX_SEARCH_RADIUS_M)
    teacher_id: str


START_POSITION = SearchPosition(distance_m=0, teacher_id="")


class SearchMatch(NamedTuple):
    distance_m: int
    teacher_id: str
    # The lowest price among the subjects that pass the filters.
    price_per_hour_satang: int


def build_strips_condition(strip_count: int) -> ColumnElement[bool]:
    """Return a condition that takes the parameters of `build_strip_parameters`."""
    lng = col(TeacherListing.lng)
    conditions = []
    for index in range(strip_count):
        is_in_bands = col(TeacherListing.lat_band).in_(bindparam(f"lat_bands{index}"))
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


def select_teacher_ids_by_name() -> SelectOfScalar[str]:
    return select(TeacherNameSuffix.teacher_id).where(
        col(TeacherNameSuffix.suffix).between(bindparam("min_suffix"), bindparam("max_suffix"))
    )


@cache
def select_ring(strip_count: int, *, has_query: bool) -> Select[tuple[int, str, int]]:
    """Return the statement for one ring. It is cached because building it outlasts running it."""
    teacher_id = col(TeacherListing.teacher_id)
    price_satang = col(TeacherListing.price_per_hour_satang)
    subject = bindparam("subject", type_=String)
    cursor = tuple_(bindparam("after_distance_m"), bindparam("after_teacher_id"))
    statement = select(DISTANCE_M, teacher_id, func.min(price_satang)).where(
        col(TeacherListing.language) == bindparam("language"),
        or_(subject.is_(None), col(TeacherListing.subject) == subject),
        price_satang.between(bindparam("min_price_satang"), bindparam("max_price_satang")),
        col(TeacherListing.rating_avg) >= bindparam("min_rating"),
        DISTANCE_M.between(bindparam("inner_radius_m"), bindparam("outer_radius_m")),
        tuple_(DISTANCE_M, teacher_id) > cursor,
        # Implied by the distance. It gives MySQL the index ranges to read.
        build_strips_condition(strip_count),
    )
    if has_query:
        statement = statement.where(teacher_id.in_(select_teacher_ids_by_name()))
    sort_key = (DISTANCE_M, teacher_id)
    return statement.group_by(*sort_key).order_by(*sort_key).limit(bindparam("limit"))


def build_search_parameters(search: TeacherSearchQuery, after: SearchPosition) -> dict[str, object]:
    """Return the parameters of `select_ring` that are the same for every ring."""
    name_prefix = normalize_name(search.query)
    return {
        "origin_lat": search.lat,
        "origin_lng": search.lng,
        "subject": search.subject,
        "min_price_satang": search.min_price_satang,
        "max_price_satang": search.max_price_satang,
        "min_rating": search.min_rating,
        "language": search.language or ANY_LANGUAGE,
        "min_suffix": name_prefix,
        # MySQL's index range for LIKE 'prefix%' ends at U+FFFF, and so misses a following emoji.
        "max_suffix": name_prefix + chr(sys.maxunicode),
        "after_distance_m": after.distance_m,
        "after_teacher_id": after.teacher_id,
    }


def list_ring_matches(
    transaction: Transaction,
    search: TeacherSearchQuery,
    search_parameters: dict[str, object],
    inner_radius_m: int,
    outer_radius_m: int,
) -> list[SearchMatch]:
    strips = list_ring_strips(search, inner_radius_m, outer_radius_m)
    statement = select_ring(len(strips), has_query=bool(search.query))
    parameters = {
        **search_parameters,
        **build_strip_parameters(strips),
        "inner_radius_m": inner_radius_m,
        "outer_radius_m": outer_radius_m,
    }
    return [SearchMatch(*row) for row in transaction.session.exec(statement, params=parameters)]


def find_nearest_teachers(
    transaction: Transaction, search: TeacherSearchQuery, after: SearchPosition, limit: int
) -> list[SearchMatch]:
    """Return up to `limit` matches that follow `after`, nearest first, with ties by id."""
    parameters = build_search_parameters(search, after) | {"limit": limit}
    search_radius_m = math.floor(search.radius_km * METRES_PER_KM)

    matches: list[SearchMatch] = []
    inner_radius_m = after.distance_m
    radius_m: float = FIRST_RING_RADIUS_M
    while len(matches) < limit and inner_radius_m <= search_radius_m:
        # The area between the cursor and the outer radius is that of a circle of `radius_m`.
        outer_radius_m = min(int(math.hypot(after.distance_m, radius_m)), search_radius_m)
        matches += list_ring_matches(
            transaction, search, parameters, inner_radius_m, outer_radius_m
        )
        inner_radius_m = outer_radius_m + 1
        growth_factor = GROWTH_AFTER_FIRST_MATCH if matches else GROWTH_BEFORE_FIRST_MATCH
        radius_m = min(radius_m * growth_factor, radius_m + MAX_RING_WIDTH_M)
    return matches[:limit]
