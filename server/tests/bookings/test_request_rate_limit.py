from datetime import timedelta

import pytest

from tests.bookings.helpers import request_booking
from tests.factories import insert_booking
from tests.helpers import read_error


@pytest.fixture(autouse=True)
def sixty_declined_requests(client, learner, teacher):
    for _ in range(60):
        insert_booking(client, learner, teacher, status="declined")


def test_61st_request_in_24_hours_is_refused_with_the_wait(client, clock, learner, teacher):
    clock.advance_time(timedelta(hours=23))

    response = request_booking(client, learner, teacher)

    assert read_error(response) == (429, "request_rate_limited")
    assert response.headers["Retry-After"] == "3600"


def test_request_is_allowed_again_after_24_hours(client, clock, learner, teacher):
    clock.advance_time(timedelta(hours=24))

    assert request_booking(client, learner, teacher).status_code == 201
