from decimal import Decimal
from functools import partial

import pytest

from app.reviews.service import calculate_rating_avg
from tests.factories import create_user, insert_booking
from tests.helpers import run_in_parallel
from tests.reviews.helpers import create_review, get_rating, hide_review, put_review
from tests.search.helpers import get_teacher


@pytest.mark.parametrize(
    ("rating_sum", "rating_count", "expected_avg"), [(0, 0, "0"), (13, 3, "4.33"), (33, 8, "4.13")]
)
def test_average_is_rounded_half_up_to_two_decimals(rating_sum, rating_count, expected_avg):
    assert calculate_rating_avg(rating_sum, rating_count) == Decimal(expected_avg)


def test_parallel_reviews_of_one_teacher_are_all_counted(client, teacher):
    calls = []
    for stars in [1, 2, 3, 4, 5, 5]:
        learner = create_user(client)
        booking_id = insert_booking(client, learner, teacher, status="completed")
        calls.append(partial(put_review, client, learner, booking_id, stars=stars))

    run_in_parallel(calls)

    assert get_rating(client, teacher) == (3.33, 6)


def test_hiding_a_review_twice_removes_it_from_the_rating_once(client, admin, learner, teacher):
    create_review(client, learner, teacher, stars=5)
    review = create_review(client, learner, teacher, stars=1)

    hide_review(client, admin, review)
    hide_review(client, admin, review)

    assert get_rating(client, teacher) == (5, 1)


def test_star_counts_follow_edits_and_hiding(client, admin, learner, teacher):
    booking_id = insert_booking(client, learner, teacher, status="completed")
    put_review(client, learner, booking_id, stars=2)
    create_review(client, learner, teacher, stars=5)
    abusive_review = create_review(client, learner, teacher, stars=1)

    put_review(client, learner, booking_id, stars=4)
    hide_review(client, admin, abusive_review)

    assert get_teacher(client, learner, teacher).json()["starCounts"] == [0, 0, 0, 1, 1]
