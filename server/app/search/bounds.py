"""Covers a circle with ranges of the (latitude band, longitude) indexes."""

import math
from typing import NamedTuple

from app.geo import EARTH_RADIUS_KM, GeoPoint

LAT_BANDS_PER_DEGREE = 100
POLE_LAT = 90
METRES_PER_KM = 1000
EARTH_RADIUS_M = EARTH_RADIUS_KM * METRES_PER_KM


class BoundingBox(NamedTuple):
    lat_bands: range
    min_lng: float
    max_lng: float


def get_lat_band(lat: float) -> int:
    return math.floor(lat * LAT_BANDS_PER_DEGREE)


def calculate_bounding_box(center: GeoPoint, radius_m: int) -> BoundingBox:
    # The extra metre absorbs rounding errors.
    lat_offset = math.degrees((radius_m + 1) / EARTH_RADIUS_M)
    # A degree of longitude is shortest at the edge that is nearest to a pole.
    max_absolute_lat = min(abs(center.lat) + lat_offset, POLE_LAT)
    lng_offset = lat_offset / math.cos(math.radians(max_absolute_lat))
    return BoundingBox(
        range(get_lat_band(center.lat - lat_offset), get_lat_band(center.lat + lat_offset) + 1),
        min_lng=center.lng - lng_offset,
        max_lng=center.lng + lng_offset,
    )
