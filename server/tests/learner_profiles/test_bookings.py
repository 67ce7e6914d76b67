import pytest

from tests.bookings.helpers import (
    create_booking,
    create_completed_booking,
    get_booking,
    list_bookings,
    request_booking,
)
from tests.helpers import read_error, read_json
from tests.learner_profiles.helpers import create_profile, delete_profile
from tests.notes.helpers import save_note
from tests.notifications.helpers import list_notifications
from tests.reviews.helpers import put_review


@pytest.fixture
def mint(client, learner):
    return create_profile(client, learner)


@pytest.fixture
def completed_booking(client, learner, teacher, mint):
    return create_completed_booking(client, learner, teacher, learnerProfileIds=[mint["id"]])


def test_teacher_sees_only_the_profiles_of_the_request(client, learner, teacher, mint):
    create_profile(client, learner, name="Tae")

    create_booking(client, learner, teacher, learnerProfileIds=[mint["id"]])

    assert [item["learnerProfiles"] for item in list_bookings(client, teacher)] == [[mint]]


def test_learner_count_below_the_profile_count_is_refused(client, learner, teacher, mint):
    profile_ids = [mint["id"], create_profile(client, learner, name="Tae")["id"]]

    response = request_booking(client, learner, teacher, learnerProfileIds=profile_ids)

    assert read_error(response) == (422, "invalid_input")


def test_profile_of_another_user_is_refused(client, other_learner, teacher, mint):
    response = request_booking(client, other_learner, teacher, learnerProfileIds=[mint["id"]])

    assert read_error(response) == (422, "learner_profile_unavailable")
    assert list_bookings(client, teacher) == []


def test_deleted_profile_leaves_its_bookings(client, learner, teacher, mint, completed_booking):
    delete_profile(client, learner, mint)

    assert get_booking(client, teacher, completed_booking)["learnerProfiles"] == []


def test_teachers_app_hears_of_a_deleted_profile(
    client, learner, teacher, mint, completed_booking, connect_device
):
    phone = connect_device(teacher)

    delete_profile(client, learner, mint)

    [event] = phone.take_events("data.changed")
    assert "bookings" in event["versions"]


def test_no_review_or_notification_names_a_profile(client, learner, teacher, completed_booking):
    read_json(put_review(client, learner, completed_booking["id"]))

    reviews = read_json(client.get(f"/teachers/{teacher.id}/reviews", headers=teacher.headers))

    notifications = list_notifications(client, teacher) + list_notifications(client, learner)
    assert "Mint" not in str([reviews, notifications])


def test_staff_see_no_profile(client, admin, completed_booking):
    response = client.get(f"/admin/bookings/{completed_booking['id']}", headers=admin.headers)

    assert "Mint" not in str(read_json(response))


def test_notes_filter_by_profile(client, learner, teacher, mint, completed_booking):
    own_booking = create_completed_booking(client, learner, teacher, "2027-03-01 12:00")
    save_note(client, teacher, own_booking, coveredText="Chords")
    save_note(client, teacher, completed_booking, coveredText="Middle C")

    params = {"learnerProfileId": mint["id"]}
    page = read_json(client.get("/lesson-notes", params=params, headers=learner.headers))

    [note] = page["items"]
    assert (note["coveredText"], note["learnerProfiles"]) == ("Middle C", [mint])
