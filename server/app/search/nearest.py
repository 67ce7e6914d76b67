"""Finds the ids of the nearest teachers that match a search.

Sorting a whole city by distance would grow with the number of teachers. The search instead reads
rings of increasing width, outwards from the cursor, and stops as soon as it has enough matches.
"""

import math
from typing import NamedTuple

from pydantic import Field
from sqlalchemy import Integer, text, type_coerce
from sqlmodel import col, func, select, tuple_

from app.clock import get_bangkok_date
from app.schemas import ApiModel
from app.search.bounds import EARTH_RADIUS_M, METRES_PER_KM, calculate_bounding_box
from app.search.filters import list_filter_conditions
from app.search.models import TeacherListing
from app.search.schemas import MAX_SEARCH_RADIUS_KM, TeacherSearchQuery
from app.transaction import Transaction

MAX_SEARCH_RADIUS_M = MAX_SEARCH_RADIUS_KM * METRES_PER_KM
# In a city this fills a page of one subject, and a further ring costs more than the extra rows.
FIRST_RING_RADIUS_M = 1_500
# The ratio of one ring's radius to that of the previous ring.
GROWTH_BEFORE_FIRST_MATCH = 7
GROWTH_AFTER_FIRST_MATCH = 2.5
# Bounds the rows read when a ring around an empty area reaches a city.
MAX_RING_WIDTH_M = 25_000

# The formula of `calculate_distance_km`. ST_Distance_Sphere takes several times as long per row.
HAVERSINE_SQL = f"""
    CEIL(2 * {EARTH_RADIUS_M} * ASIN(SQRT(
        POW(SIN(RADIANS(lat - :origin_lat) / 2), 2)
        + POW(SIN(RADIANS(lng - :origin_lng) / 2), 2)
        * COS(RADIANS(lat)) * COS(RADIANS(:origin_lat))
    )))
"""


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


def find_nearest_teachers(
    transaction: Transaction, search: TeacherSearchQuery, after: SearchPosition, limit: int
) -> list[SearchMatch]:
    """Return up to `limit` matches that follow `after`, nearest first, with ties by id."""
    teacher_id = col(TeacherListing.teacher_id)
    haversine = text(HAVERSINE_SQL).bindparams(origin_lat=search.lat, origin_lng=search.lng)
    distance_m = type_coerce(haversine, Integer).label("distance_m")
    statement = (
        select(distance_m, teacher_id, func.min(TeacherListing.price_per_hour_satang))
        .where(
            *list_filter_conditions(search, get_bangkok_date(transaction.now)),
            tuple_(distance_m, teacher_id) > (after.distance_m, after.teacher_id),
        )
        .group_by(distance_m, teacher_id)
        .order_by(distance_m, teacher_id)
    )
    search_radius_m = math.floor(search.radius_km * METRES_PER_KM)

    matches: list[SearchMatch] = []
    inner_radius_m = after.distance_m
    radius_m: float = FIRST_RING_RADIUS_M
    while len(matches) < limit and inner_radius_m <= search_radius_m:
        # The area between the cursor and the outer radius is that of a circle of `radius_m`.
        outer_radius_m = min(int(math.hypot(after.distance_m, radius_m)), search_radius_m)
        box = calculate_bounding_box(search, outer_radius_m)
        ring_statement = statement.where(
            distance_m.between(inner_radius_m, outer_radius_m),
            # Implied by the distance. They give MySQL the index ranges to read.
            col(TeacherListing.lat_band).in_(box.lat_bands),
            col(TeacherListing.lng).between(box.min_lng, box.max_lng),
        ).limit(limit - len(matches))
        matches += [SearchMatch(*row) for row in transaction.session.exec(ring_statement)]
        inner_radius_m = outer_radius_m + 1
        growth_factor = GROWTH_AFTER_FIRST_MATCH if matches else GROWTH_BEFORE_FIRST_MATCH
        radius_m = min(radius_m * growth_factor, radius_m + MAX_RING_WIDTH_M)
    return matches
