"""Covers a ring around a point with ranges of the (latitude band, longitude) indexes."""

import math
from typing import NamedTuple

from app.geo import EARTH_RADIUS_KM, GeoPoint

LAT_BANDS_PER_DEGREE = 100
POLE_LAT = 90
METRES_PER_KM = 1000
EARTH_RADIUS_M = EARTH_RADIUS_KM * METRES_PER_KM
# Exceeds the rounding of a distance to whole metres.
MARGIN_M = 2
# From this ratio of the radii, most of a ring's bounding box holds teachers of earlier pages.
THIN_RING_RATIO = 0.7
MAX_STRIP_COUNT = 16


class Strip(NamedTuple):
    """Adjacent latitude bands from `min_lng` to `max_lng`, except the gap inside the ring."""

    lat_bands: list[int]
    min_lng: float
    gap_start_lng: float
    gap_end_lng: float
    max_lng: float


def get_lat_band(lat: float) -> int:
    return math.floor(lat * LAT_BANDS_PER_DEGREE)


def list_ring_strips(origin: GeoPoint, inner_radius_m: int, outer_radius_m: int) -> list[Strip]:
    """Return strips that together contain every point of the ring."""
    inner_angle = max(inner_radius_m - MARGIN_M, 0) / EARTH_RADIUS_M
    outer_angle = (outer_radius_m + MARGIN_M) / EARTH_RADIUS_M
    first_band = get_lat_band(origin.lat - math.degrees(outer_angle))
    last_band = get_lat_band(origin.lat + math.degrees(outer_angle))
    lat_bands = list(range(first_band, last_band + 1))

    is_thin = inner_radius_m > THIN_RING_RATIO * outer_radius_m
    strip_height = math.ceil(len(lat_bands) / MAX_STRIP_COUNT) if is_thin else len(lat_bands)
    return [
        build_strip(origin, lat_bands[index : index + strip_height], inner_angle, outer_angle)
        for index in range(0, len(lat_bands), strip_height)
    ]


def build_strip(
    origin: GeoPoint, lat_bands: list[int], inner_angle: float, outer_angle: float
) -> Strip:
    south_lat = lat_bands[0] / LAT_BANDS_PER_DEGREE
    north_lat = (lat_bands[-1] + 1) / LAT_BANDS_PER_DEGREE
    # A circle is widest nearest to its centre, and a degree is shortest nearest to a pole.
    min_lat_offset = max(south_lat - origin.lat, origin.lat - north_lat, 0)
    max_absolute_lat = max(abs(south_lat), abs(north_lat))
    half_width = calculate_half_width(origin, outer_angle, min_lat_offset, max_absolute_lat)
    half_gap = min(
        calculate_half_width(origin, inner_angle, lat - origin.lat, abs(lat))
        for lat in (south_lat, north_lat)
    )
    return Strip(
        lat_bands,
        min_lng=origin.lng - half_width,
        gap_start_lng=origin.lng - half_gap,
        gap_end_lng=origin.lng + half_gap,
        max_lng=origin.lng + half_width,
    )


def calculate_half_width(
    origin: GeoPoint, radius_angle: float, lat_offset: float, absolute_lat: float
) -> float:
    """Solve the haversine formula for the longitude offset, in degrees, of a circle's edge."""
    longitude_term = math.sin(radius_angle / 2) ** 2 - math.sin(math.radians(lat_offset) / 2) ** 2
    lat_radians = math.radians(min(absolute_lat, POLE_LAT))
    longitude_scale = math.cos(math.radians(origin.lat)) * math.cos(lat_radians)
    haversine = min(max(longitude_term / longitude_scale, 0), 1)
    return math.degrees(2 * math.asin(math.sqrt(haversine)))
