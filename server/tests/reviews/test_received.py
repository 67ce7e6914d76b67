import pytest

from tests.bookings.helpers import create_completed_booking
from tests.helpers import read_json
from tests.notifications.helpers import list_notifications
from tests.reviews.helpers import put_review


@pytest.fixture
def review(client, learner, teacher):
    booking = create_completed_booking(client, learner, teacher)
    return read_json(put_review(client, learner, booking["id"]))


def open_review_notification(client, teacher):
    targets = [item["target"] for item in list_notifications(client, teacher)]
    [booking_id] = [target["id"] for target in targets if target["type"] == "review"]
    response = client.get(f"/bookings/{booking_id}/received-review", headers=teacher.headers)
    return read_json(response)["review"]


def test_notification_leads_to_the_review(client, teacher, review):
    received_review = open_review_notification(client, teacher)

    assert (received_review["id"], received_review["author"]["name"]) == (review["id"], "Hana")


def test_hidden_review_is_not_shown(client, admin, teacher, review):
    path = f"/admin/reviews/{review['id']}/hide"
    client.post(path, json={"reason": "Insulting"}, headers=admin.headers)

    assert open_review_notification(client, teacher) is None
