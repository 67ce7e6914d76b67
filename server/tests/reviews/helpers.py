from tests.factories import insert_booking
from tests.helpers import read_json
from tests.search.helpers import get_teacher


def put_review(client, user, booking_id, *, stars=5, text=""):
    body = {"stars": stars, "text": text}
    return client.put(f"/bookings/{booking_id}/review", json=body, headers=user.headers)


def create_review(client, learner, teacher, **body):
    """Review a new completed booking and return the review."""
    booking_id = insert_booking(client, learner, teacher, status="completed")
    return read_json(put_review(client, learner, booking_id, **body))


def get_teacher_reviews(client, user, teacher, **params):
    return client.get(f"/teachers/{teacher.id}/reviews", params=params, headers=user.headers)


def get_rating(client, teacher):
    """Return the average and the count that the teacher's profile shows."""
    profile = read_json(get_teacher(client, teacher, teacher))
    return profile["ratingAvg"], profile["ratingCount"]


def hide_review(client, admin, review):
    path = f"/admin/reviews/{review['id']}/hide"
    return client.post(path, json={"reason": "Abusive."}, headers=admin.headers)


def list_review_texts(client, user, teacher, **params):
    page = read_json(get_teacher_reviews(client, user, teacher, **params))
    return [item["text"] for item in page["items"]]
