from datetime import timedelta
from functools import partial

import pytest

from tests.factories import insert_booking
from tests.helpers import START_TIME, read_error, read_json, run_in_parallel
from tests.notifications.helpers import list_notification_kinds
from tests.reviews.helpers import create_review, get_rating, hide_review, put_review


@pytest.fixture
def booking_id(client, learner, teacher):
    return insert_booking(client, learner, teacher, status="completed")


def get_review(client, user, booking_id):
    return client.get(f"/bookings/{booking_id}/review", headers=user.headers)


def test_booking_has_no_review_at_first(client, learner, booking_id):
    assert read_json(get_review(client, learner, booking_id)) is None


def test_saved_review_is_returned_with_its_edit_deadline(client, learner, booking_id):
    saved_review = read_json(put_review(client, learner, booking_id, stars=4, text=" สอนดีมาก 🎹 "))

    assert read_json(get_review(client, learner, booking_id)) == {
        "id": saved_review["id"],
        "stars": 4,
        "text": "สอนดีมาก 🎹",
        "subject": "piano",
        "createdAt": "2027-02-26T02:00:00Z",
        "editableUntil": "2027-03-05T02:00:00Z",
    }


def test_reviewed_booking_offers_editing_instead_of_reviewing(client, learner, booking_id):
    put_review(client, learner, booking_id)

    booking = read_json(client.get(f"/bookings/{booking_id}", headers=learner.headers))

    assert {"review", "edit_review"} & set(booking["allowedActions"]) == {"edit_review"}


def test_edit_replaces_the_stars_in_the_rating(client, learner, teacher, booking_id):
    create_review(client, learner, teacher, stars=5)
    put_review(client, learner, booking_id, stars=5)

    put_review(client, learner, booking_id, stars=2)

    assert get_rating(client, teacher) == (3.5, 2)


def test_review_is_editable_until_just_before_seven_days(client, clock, learner, booking_id):
    put_review(client, learner, booking_id, text="Good")
    clock.set_time(START_TIME + timedelta(days=7, seconds=-1))

    put_review(client, learner, booking_id, text="Excellent")

    assert read_json(get_review(client, learner, booking_id))["text"] == "Excellent"


def test_edit_period_ends_seven_days_after_the_first_save(client, clock, learner, booking_id):
    put_review(client, learner, booking_id)
    clock.set_time(START_TIME + timedelta(days=6))
    put_review(client, learner, booking_id, stars=4)
    clock.set_time(START_TIME + timedelta(days=7))

    response = put_review(client, learner, booking_id, stars=1)

    assert read_error(response) == (409, "review_edit_period_ended")


def test_hidden_review_cannot_be_edited(client, admin, learner, booking_id):
    review = read_json(put_review(client, learner, booking_id))
    hide_review(client, admin, review)

    assert read_error(put_review(client, learner, booking_id)) == (409, "review_hidden")


def test_parallel_saves_create_one_review(client, learner, teacher, booking_id):
    responses = run_in_parallel([partial(put_review, client, learner, booking_id, stars=4)] * 5)

    assert [response.status_code for response in responses] == [200] * 5
    assert get_rating(client, teacher) == (4, 1)


def test_teacher_is_notified_of_the_first_save_only(client, learner, teacher, booking_id):
    put_review(client, learner, booking_id, stars=4)
    put_review(client, learner, booking_id, stars=5)

    assert list_notification_kinds(client, teacher) == ["new_review"]


def test_unfinished_lesson_cannot_be_reviewed(client, learner, teacher):
    booking_id = insert_booking(client, learner, teacher, status="teaching")

    assert read_error(put_review(client, learner, booking_id)) == (409, "lesson_not_completed")


def test_teacher_cannot_review_their_own_lesson(client, teacher, booking_id):
    assert read_error(put_review(client, teacher, booking_id)) == (403, "forbidden")


def test_booking_of_another_learner_is_not_found(client, other_learner, booking_id):
    assert read_error(put_review(client, other_learner, booking_id)) == (404, "not_found")
    assert read_error(get_review(client, other_learner, booking_id)) == (404, "not_found")


@pytest.mark.parametrize("body", [{"stars": 0}, {"stars": 6}, {"text": "ก" * 1001}])
def test_invalid_review_is_refused(client, learner, booking_id, body):
    assert read_error(put_review(client, learner, booking_id, **body)) == (422, "invalid_input")
