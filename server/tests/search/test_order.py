import random

import pytest

from app.geo import GeoPoint, calculate_distance_km
from tests.factories import BANGKOK_CENTER, create_teacher, insert_teacher
from tests.helpers import read_json, record_sql_statements, run_transaction
from tests.search.helpers import list_pages, search_teachers

GRID_STEP_DEGREES = 0.005


def create_teachers_at(client, locations):
    def insert_teachers(transaction):
        return [insert_teacher(transaction, **location).id for location in locations]

    return run_transaction(client, insert_teachers)


def list_id_pages(client, user, **params):
    return [[item["id"] for item in page] for page in list_pages(client, user, **params)]


def draw_location(generator):
    """Return a grid point that is either within walking distance or anywhere around Bangkok."""
    max_step_count = generator.choice([2, 15, 100])
    return {
        axis: center + generator.randint(-max_step_count, max_step_count) * GRID_STEP_DEGREES
        for axis, center in BANGKOK_CENTER.items()
    }


def test_teachers_on_one_point_are_paged_by_id(client, learner):
    teacher_ids = sorted(create_teachers_at(client, [{"lat": 13.75, "lng": 100.54}] * 21))

    assert list_id_pages(client, learner) == [teacher_ids[:20], teacher_ids[20:]]


def test_exactly_full_page_has_no_cursor(client, learner):
    create_teachers_at(client, [BANGKOK_CENTER] * 20)

    assert read_json(search_teachers(client, learner))["nextCursor"] is None


@pytest.mark.parametrize("radius_km", [7, 50])
def test_pages_equal_a_full_sort_by_distance(client, learner, radius_km):
    generator = random.Random(radius_km)
    locations = [draw_location(generator) for _ in range(70)]
    teacher_ids = create_teachers_at(client, locations)
    origin = GeoPoint(lat=13.7463, lng=100.5331)
    distances_km = [calculate_distance_km(origin, GeoPoint(**location)) for location in locations]

    id_pages = list_id_pages(client, learner, lat=origin.lat, lng=origin.lng, radiusKm=radius_km)

    assert [teacher_id for id_page in id_pages for teacher_id in id_page] == [
        teacher_id
        for distance_km, teacher_id in sorted(zip(distances_km, teacher_ids, strict=True))
        if distance_km <= radius_km
    ]


def test_statement_count_is_independent_of_the_page_length(client, learner):
    create_teacher(client)
    with record_sql_statements(client) as one_row_statements:
        search_teachers(client, learner)

    create_teachers_at(client, [BANGKOK_CENTER] * 19)
    with record_sql_statements(client) as full_page_statements:
        search_teachers(client, learner)

    assert len(full_page_statements) == len(one_row_statements)
