import pytest

from tests.bookings.helpers import create_completed_booking
from tests.helpers import read_error, read_json
from tests.notifications.helpers import list_notifications
from tests.reports.helpers import create_report, resolve_report


def request_decision(client, user, report_id):
    return client.get(f"/reports/{report_id}/decision", headers=user.headers)


def open_latest_notification(client, user):
    return read_json(
        request_decision(client, user, list_notifications(client, user)[0]["target"]["id"])
    )


@pytest.fixture
def late_cancellation(client, admin, learner, teacher):
    """Staff count a ฿600 lesson, which the learner reported, as a late cancellation."""
    booking = create_completed_booking(client, learner, teacher)
    report = create_report(client, learner, "booking", booking["id"], description="Left early")
    read_json(resolve_report(client, admin, report, "late_learner_cancellation"))


def test_learner_sees_the_refund_and_not_the_earning(client, learner, late_cancellation):
    lesson = open_latest_notification(client, learner)["lesson"]

    assert (lesson["refundSatang"], lesson["earningSatang"]) == (30_000, 0)


def test_teacher_sees_the_earning(client, teacher, late_cancellation):
    assert open_latest_notification(client, teacher)["lesson"]["earningSatang"] == 27_000


def test_only_the_reporter_sees_the_report(client, learner, teacher, late_cancellation):
    assert open_latest_notification(client, learner)["ownReport"]["description"] == "Left early"
    assert open_latest_notification(client, teacher)["ownReport"] is None


def test_reporter_of_a_user_sees_the_outcome(client, admin, learner, teacher):
    resolve_report(client, admin, create_report(client, learner, "user", teacher.id), "dismiss")

    decision = open_latest_notification(client, learner)

    assert (decision["resolution"], decision["otherUser"]["id"]) == ("dismiss", teacher.id)


def test_reported_user_cannot_see_the_decision(client, admin, learner, teacher):
    report = create_report(client, learner, "user", teacher.id)
    resolve_report(client, admin, report, "dismiss")

    assert read_error(request_decision(client, teacher, report["id"])) == (404, "not_found")


def test_open_report_has_no_decision(client, learner, teacher):
    report = create_report(client, learner, "user", teacher.id)

    assert read_error(request_decision(client, learner, report["id"])) == (404, "not_found")
