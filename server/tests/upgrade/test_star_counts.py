from tests.helpers import read_json
from tests.reviews.helpers import get_teacher_reviews
from tests.search.helpers import get_teacher
from tests.upgrade.helpers import sign_in_as


def test_existing_review_is_counted_under_its_stars(upgraded_client):
    teacher = sign_in_as(upgraded_client, "ploy")

    [review] = read_json(get_teacher_reviews(upgraded_client, teacher, teacher))["items"]
    star_counts = read_json(get_teacher(upgraded_client, teacher, teacher))["starCounts"]

    assert star_counts[review["stars"] - 1] == sum(star_counts) == 1
