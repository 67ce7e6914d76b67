"""Removal of content, and suspension, from a report."""

import pytest

from tests.account.helpers import get_account
from tests.admin.helpers import list_staff_actions
from tests.auth.helpers import EMAIL, receive_code, verify_code
from tests.bookings.helpers import create_paid_booking, get_booking
from tests.chat.helpers import list_messages
from tests.factories import create_teacher, create_user
from tests.helpers import open_socket, read_error, read_json, receive_event, run_periodic_jobs
from tests.notifications.helpers import list_notification_kinds
from tests.reports.helpers import (
    create_avatar,
    create_message,
    create_report,
    create_work_sample,
    get_notified_decision,
    get_report_detail,
    list_open_reports,
    resolve_report,
)
from tests.teachers.helpers import get_own_profile


@pytest.fixture
def sample(client, teacher):
    return create_work_sample(client, teacher)


@pytest.fixture
def sample_report(client, learner, sample):
    return create_report(client, learner, "work_sample", sample["id"])


@pytest.fixture
def user_report(client, learner, teacher):
    return create_report(client, learner, "user", teacher.id)


def get_decision(client, user, report):
    return client.get(f"/reports/{report['id']}/decision", headers=user.headers)


def list_resolutions(client, admin, report):
    options = get_report_detail(client, admin, report)["resolutionOptions"]
    return [option["resolution"] for option in options]


def test_removed_sample_is_no_longer_served(client, admin, teacher, sample, sample_report):
    resolve_report(client, admin, sample_report, "remove_work_sample")

    assert get_own_profile(client, teacher)["portfolio"] == []
    assert client.get(sample["media"]["url"]).status_code == 404


def test_owner_is_told_what_was_removed_and_why(client, admin, teacher, sample_report):
    resolve_report(client, admin, sample_report, "remove_work_sample")

    content = read_json(get_decision(client, teacher, sample_report))["removedContent"]
    assert list_notification_kinds(client, teacher) == ["content_removed"]
    assert (content["text"], content["reason"]) == ("Recital", "Checked with both sides.")


def test_owner_is_not_told_who_reported(client, admin, learner, teacher, sample_report):
    resolve_report(client, admin, sample_report, "remove_work_sample")

    assert learner.id not in str(read_json(get_decision(client, teacher, sample_report)))


def test_owner_cannot_read_a_dismissal(client, admin, teacher, sample_report):
    resolve_report(client, admin, sample_report, "dismiss")

    assert read_error(get_decision(client, teacher, sample_report)) == (404, "not_found")


def test_reporter_gets_the_outcome_without_the_reason(client, admin, learner, sample_report):
    resolve_report(client, admin, sample_report, "remove_work_sample")

    decision = read_json(get_decision(client, learner, sample_report))
    assert (decision["resolution"], decision["removedContent"]) == ("remove_work_sample", None)


def test_log_names_the_removal(client, admin, sample_report):
    resolve_report(client, admin, sample_report, "remove_work_sample")

    assert list_staff_actions(client, admin)[0]["resolution"] == "remove_work_sample"


def test_removal_closes_every_report_on_the_sample(
    client, admin, other_learner, sample, sample_report
):
    create_report(client, other_learner, "work_sample", sample["id"])

    resolve_report(client, admin, sample_report, "remove_work_sample")

    assert list_open_reports(client, admin) == []


def test_user_report_offers_only_what_the_profile_has(client, admin, user_report):
    assert list_resolutions(client, admin, user_report) == ["remove_bio", "suspend_user", "dismiss"]


def test_bio_is_removed(client, admin, teacher, user_report):
    resolve_report(client, admin, user_report, "remove_bio")

    assert get_own_profile(client, teacher)["bio"] == ""


def test_avatar_is_removed(client, admin, teacher, user_report):
    create_avatar(client, teacher)

    resolve_report(client, admin, user_report, "remove_avatar")

    assert get_account(client, teacher)["avatarUrl"] is None


def test_chosen_sample_of_a_reported_user_is_removed(client, admin, teacher, sample, user_report):
    resolve_report(client, admin, user_report, "remove_work_sample", workSampleId=sample["id"])

    assert get_own_profile(client, teacher)["portfolio"] == []


def test_log_leads_to_a_copy_of_the_chosen_sample(client, admin, sample, user_report):
    resolve_report(client, admin, user_report, "remove_work_sample", workSampleId=sample["id"])
    run_periodic_jobs(client)

    [action] = list_staff_actions(client, admin)
    detail = get_report_detail(client, admin, {"id": action["targetId"]})
    assert detail["contentText"] == "Recital"
    assert client.get(detail["contentMedia"]["url"]).status_code == 200


def test_owner_is_told_which_sample_was_chosen(client, admin, teacher, sample, user_report):
    resolve_report(client, admin, user_report, "remove_work_sample", workSampleId=sample["id"])

    assert get_notified_decision(client, teacher)["removedContent"]["text"] == "Recital"


def test_reporter_is_told_once_of_the_chosen_sample(client, admin, learner, sample, user_report):
    resolve_report(client, admin, user_report, "remove_work_sample", workSampleId=sample["id"])

    assert list_notification_kinds(client, learner) == ["report_resolved"]


def test_removal_closes_the_reports_on_the_chosen_sample(
    client, admin, other_learner, sample, user_report
):
    create_report(client, other_learner, "work_sample", sample["id"])

    resolve_report(client, admin, user_report, "remove_work_sample", workSampleId=sample["id"])

    assert list_open_reports(client, admin) == []


def test_sample_of_another_teacher_cannot_be_chosen(client, admin, sample, user_report):
    other_id = create_work_sample(client, create_teacher(client))["id"]

    response = resolve_report(
        client, admin, user_report, "remove_work_sample", workSampleId=other_id
    )

    assert read_error(response) == (404, "not_found")


def test_removing_a_bio_leaves_other_reports_on_the_user_open(
    client, admin, other_learner, teacher, user_report
):
    other_report = create_report(client, other_learner, "user", teacher.id)

    resolve_report(client, admin, user_report, "remove_bio")

    assert [report["id"] for report in list_open_reports(client, admin)] == [other_report["id"]]


@pytest.mark.parametrize("resolution", ["remove_message", "suspend_user"])
def test_reported_message_is_removed(client, admin, learner, teacher, resolution):
    message = create_message(client, learner, teacher)
    report = create_report(client, teacher, "message", message["id"])

    resolve_report(client, admin, report, resolution)

    assert list_messages(client, teacher, message["conversationId"])[0]["isDeleted"]


def test_removing_a_message_makes_the_open_chat_refetch(client, admin, learner, teacher):
    report = create_report(
        client, teacher, "message", create_message(client, learner, teacher)["id"]
    )

    with open_socket(client, teacher) as socket:
        resolve_report(client, admin, report, "remove_message")

        assert "account" in receive_event(socket, "data.changed")["versions"]


def test_suspension_cancels_future_lessons(client, admin, other_learner, teacher, user_report):
    booking = create_paid_booking(client, other_learner, teacher)

    resolve_report(client, admin, user_report, "suspend_user")

    assert get_booking(client, other_learner, booking)["status"] == "cancelled"


def test_suspended_user_reads_the_reason_at_sign_in(client, admin, learner):
    report = create_report(client, learner, "user", create_user(client, email=EMAIL).id)
    resolve_report(client, admin, report, "suspend_user")

    response = verify_code(client, receive_code(client))

    assert response.json()["reason"] == "Checked with both sides."
