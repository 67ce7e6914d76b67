import math

from hypothesis import given
from hypothesis import strategies as st

from app.geo import GeoPoint, calculate_distance_km
from app.search.rings import get_lat_band, list_ring_strips

OFFSETS = st.floats(-0.3, 0.3)


def is_covered(strips, point):
    return any(
        get_lat_band(point.lat) in strip.lat_bands
        and strip.min_lng <= point.lng <= strip.max_lng
        and not strip.gap_start_lng < point.lng < strip.gap_end_lng
        for strip in strips
    )


@given(lat=st.floats(-89.7, 89.7), lat_offset=OFFSETS, lng_offset=OFFSETS)
def test_thinnest_ring_through_a_point_covers_it(lat, lat_offset, lng_offset):
    origin = GeoPoint(lat=lat, lng=100)
    point = GeoPoint(lat=lat + lat_offset, lng=100 + lng_offset)
    distance_m = math.ceil(calculate_distance_km(origin, point) * 1000)

    assert is_covered(list_ring_strips(origin, distance_m, distance_m), point)


def test_thin_ring_does_not_cover_its_interior():
    strips = list_ring_strips(GeoPoint(lat=13.75, lng=100.5), 7_000, 7_200)

    assert not is_covered(strips, GeoPoint(lat=13.78, lng=100.53))
