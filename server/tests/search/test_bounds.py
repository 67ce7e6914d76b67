import math

from hypothesis import given
from hypothesis import strategies as st

from app.geo import GeoPoint, calculate_distance_km
from app.search.bounds import calculate_bounding_box, get_lat_band

OFFSETS = st.floats(-0.3, 0.3)


@given(lat=st.floats(-89.7, 89.7), lat_offset=OFFSETS, lng_offset=OFFSETS)
def test_box_contains_every_point_of_the_circle(lat, lat_offset, lng_offset):
    center = GeoPoint(lat=lat, lng=100)
    point = GeoPoint(lat=lat + lat_offset, lng=100 + lng_offset)

    box = calculate_bounding_box(center, math.ceil(calculate_distance_km(center, point) * 1000))

    assert get_lat_band(point.lat) in box.lat_bands
    assert box.min_lng <= point.lng <= box.max_lng
