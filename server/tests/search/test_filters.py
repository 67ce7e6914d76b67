import pytest

from tests.factories import create_teacher, update_user
from tests.helpers import START_TIME, read_error
from tests.search.helpers import search_items, search_names, search_teachers


def test_only_approved_and_active_teachers_are_listed(client, learner):
    create_teacher(client, name="Approved")
    create_teacher(client, name="Pending", status="pending")
    create_teacher(client, name="Rejected", status="rejected")
    update_user(client, create_teacher(client, name="Suspended"), suspended_at=START_TIME)
    update_user(client, create_teacher(client, name="Deleted"), deleted_at=START_TIME)

    assert search_names(client, learner) == ["Approved"]


def test_distance_filter_is_a_circle(client, learner):
    create_teacher(client, name="9.7 km east", lat=13.745, lng=100.625)
    create_teacher(client, name="10.01 km north", lat=13.835, lng=100.535)
    create_teacher(client, name="12.4 km north-east", lat=13.825, lng=100.615)

    assert search_names(client, learner, radiusKm=10) == ["9.7 km east"]


@pytest.mark.parametrize(
    ("params", "expected_prices_satang"),
    [
        ({}, [30_000]),
        ({"subject": "piano"}, [90_000]),
        ({"subject": "drums"}, []),
        ({"subject": "piano", "maxPriceSatang": 60_000}, []),
        ({"minPriceSatang": 40_000}, [60_000]),
        ({"minPriceSatang": 60_000, "maxPriceSatang": 60_000}, [60_000]),
        ({"minPriceSatang": 40_000, "maxPriceSatang": 50_000}, []),
        ({"maxPriceSatang": 99_999_999}, [30_000]),
    ],
    ids=str,
)
def test_price_is_the_lowest_of_the_matching_subjects(
    client, learner, params, expected_prices_satang
):
    create_teacher(client, prices={"piano": 90_000, "guitar": 60_000, "ukulele": 30_000})

    items = search_items(client, learner, **params)

    assert [item["pricePerHourSatang"] for item in items] == expected_prices_satang


def test_minimum_rating_applies_to_the_rating_as_shown(client, learner):
    create_teacher(client, name="Unrated")
    create_teacher(client, name="Shown as 4.4", rating_avg="4.44")
    create_teacher(client, name="Shown as 4.5", rating_avg="4.45")

    assert search_names(client, learner, minRating=4.5) == ["Shown as 4.5"]


def test_age_group_leaves_out_teachers_of_other_groups(client, learner):
    create_teacher(client, name="Children and adults", age_groups=["children", "adults"])
    create_teacher(client, name="Teenagers", age_groups=["teenagers"])

    assert search_names(client, learner, ageGroup="children") == ["Children and adults"]


@pytest.mark.parametrize("age_group", ["children", "teenagers", "adults"])
def test_teacher_without_age_groups_matches_every_group(client, learner, teacher, age_group):
    assert search_names(client, learner, ageGroup=age_group) == ["Ploy S."]


def test_several_languages_list_each_teacher_of_any_of_them_once(client, learner):
    create_teacher(client, name="Both", languages=["en", "ja"])
    create_teacher(client, name="Japanese", languages=["ja"])
    create_teacher(client, name="Thai", languages=["th"])

    assert search_names(client, learner, language=["en", "ja"]) == ["Both", "Japanese"]


def test_language_filter_matches_any_teaching_language(client, learner):
    create_teacher(client, name="Anan", languages=["th", "ja"])
    create_teacher(client, name="Mei", languages=["zh", "en"], language="ja")

    assert search_names(client, learner, language="ja") == ["Anan"]


@pytest.mark.parametrize(
    "params",
    [
        {"lat": "nan"},
        {"radiusKm": 51},
        {"weekdays": 7},
        {"dayPeriods": "night"},
        {"ageGroup": "infants"},
        {"minPriceSatang": 80_000, "maxPriceSatang": 40_000},
        {"maxPriceSatang": 10**30},
        {"query": "a" * 81},
        {"cursor": "not a cursor"},
    ],
)
def test_invalid_search_is_refused(client, learner, params):
    assert read_error(search_teachers(client, learner, **params)) == (422, "invalid_input")


def test_search_at_the_coordinate_limits_finds_nobody(client, learner, teacher):
    assert search_names(client, learner, lat=90, lng=-180, radiusKm=50) == []
