"""Search follows each change of the rows that its tables are derived from."""

import pytest

from tests.factories import BANGKOK_CENTER, update_user
from tests.helpers import START_TIME, read_json
from tests.reviews.helpers import create_review
from tests.search.helpers import search_items, search_names
from tests.teachers.helpers import get_own_profile, update_profile

PIANO = {"subject": "piano", "pricePerHourSatang": 60_000}
CELLO = {"subject": "cello", "pricePerHourSatang": 90_000}


def change_profile_fields(client, teacher, **fields):
    """Save the profile with every other field unchanged."""
    saved_fields = get_own_profile(client, teacher)
    read_json(update_profile(client, teacher, **(saved_fields | fields)))


def test_search_follows_a_change_of_languages(client, learner, teacher):
    change_profile_fields(client, teacher, languages=["ja"])

    assert search_names(client, learner, language="ja") == ["Ploy S."]
    assert search_names(client, learner, language="en") == []


def test_search_follows_a_change_of_age_groups(client, learner, teacher):
    change_profile_fields(client, teacher, ageGroups=["adults"])

    assert search_names(client, learner, ageGroup="children") == []


@pytest.mark.parametrize("new_coordinate", [{"lat": 14.5}, {"lng": 101.5}], ids=str)
def test_search_follows_a_change_of_location(client, learner, teacher, new_coordinate):
    change_profile_fields(client, teacher, location=BANGKOK_CENTER | new_coordinate)

    assert search_names(client, learner, **new_coordinate) == ["Ploy S."]
    assert search_names(client, learner) == []


def test_search_follows_a_change_of_price(client, learner, teacher):
    change_profile_fields(client, teacher, subjects=[PIANO | {"pricePerHourSatang": 45_000}])

    [item] = search_items(client, learner, maxPriceSatang=50_000)
    assert item["pricePerHourSatang"] == 45_000


def test_added_subject_is_found(client, learner, teacher):
    change_profile_fields(client, teacher, subjects=[PIANO, CELLO])

    assert search_names(client, learner, subject="cello") == ["Ploy S."]


def test_removed_subject_is_not_found(client, learner, teacher):
    change_profile_fields(client, teacher, subjects=[PIANO, CELLO])

    change_profile_fields(client, teacher, subjects=[PIANO])

    assert search_names(client, learner, subject="cello") == []


def test_search_follows_a_change_of_rating(client, learner, teacher):
    create_review(client, learner, teacher, stars=4)

    assert search_names(client, learner, minRating=4) == ["Ploy S."]
    assert search_names(client, learner, minRating=4.5) == []


def test_restored_teacher_is_found_again(client, learner, teacher):
    update_user(client, teacher, suspended_at=START_TIME)

    update_user(client, teacher, suspended_at=None)

    assert search_names(client, learner) == ["Ploy S."]
