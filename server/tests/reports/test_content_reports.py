"""Reports on users, messages and reviews."""

import pytest

from tests.admin.helpers import list_staff_action_kinds
from tests.bookings.helpers import create_completed_booking
from tests.factories import create_user
from tests.helpers import read_error, read_json
from tests.media.helpers import upload_photo
from tests.notifications.helpers import list_notification_kinds
from tests.reports.helpers import (
    create_message,
    create_report,
    get_notified_decision,
    get_report_detail,
    list_open_reports,
    post_report,
    resolve_report,
)
from tests.reviews.helpers import hide_review, list_review_texts, put_review


@pytest.fixture
def booking(client, learner, teacher):
    return create_completed_booking(client, learner, teacher)


@pytest.fixture
def review(client, learner, booking):
    return read_json(put_review(client, learner, booking["id"], stars=1, text="A fraud."))


def test_queue_is_oldest_first(client, learner, other_learner, teacher, admin):
    create_report(client, other_learner, "user", teacher.id)
    create_report(client, learner, "user", teacher.id)

    reports = list_open_reports(client, admin)

    assert [report["reporter"]["name"] for report in reports] == ["Leo", "Hana"]


def test_reporting_oneself_is_refused(client, learner):
    assert read_error(post_report(client, learner, "user", learner.id)) == (422, "invalid_input")


def test_category_must_suit_the_target(client, learner, teacher):
    response = post_report(client, learner, "user", teacher.id, "no_show")

    assert read_error(response) == (422, "invalid_input")


def test_second_open_report_on_one_target_is_refused(client, learner, teacher):
    create_report(client, learner, "user", teacher.id)

    assert read_error(post_report(client, learner, "user", teacher.id)) == (409, "already_reported")


def test_user_has_at_most_20_open_reports(client, learner, teacher):
    for _ in range(20):
        create_report(client, learner, "user", create_user(client).id)

    response = post_report(client, learner, "user", teacher.id)

    assert read_error(response) == (429, "too_many_open_reports")


def test_dismissal_notifies_only_the_reporter(client, learner, teacher, admin):
    resolve_report(client, admin, create_report(client, learner, "user", teacher.id), "dismiss")

    assert list_notification_kinds(client, learner) == ["report_resolved"]
    assert list_notification_kinds(client, teacher) == []


def test_report_on_a_user_has_no_booking_outcome(client, learner, teacher, admin):
    report = create_report(client, learner, "user", teacher.id)

    response = resolve_report(client, admin, report, "completion")

    assert read_error(response) == (409, "resolution_not_allowed")


def test_admin_cannot_decide_their_own_report(client, teacher, admin):
    report = create_report(client, admin, "user", teacher.id)

    assert read_error(resolve_report(client, admin, report, "dismiss")) == (403, "self_decision")


def test_admin_cannot_dismiss_a_report_about_themselves(client, learner, admin):
    report = create_report(client, learner, "user", admin.id)

    assert read_error(resolve_report(client, admin, report, "dismiss")) == (403, "self_decision")


def test_detail_shows_the_reported_message_and_its_photo(client, learner, teacher, admin):
    file_key = upload_photo(client, learner, "chat")["fileKey"]
    message = create_message(client, learner, teacher, text="Buy followers", file_key=file_key)
    report = create_report(client, teacher, "message", message["id"], "spam")

    detail = get_report_detail(client, admin, report)

    assert detail["contentText"] == "Buy followers"
    assert detail["message"]["attachment"]["fileKey"] == file_key


def test_only_a_participant_can_report_a_message(client, learner, other_learner, teacher):
    message = create_message(client, learner, teacher)

    response = post_report(client, other_learner, "message", message["id"])

    assert read_error(response) == (404, "not_found")


def test_detail_keeps_the_text_of_a_review_that_was_edited_since(
    client, learner, teacher, admin, booking, review
):
    report = create_report(client, teacher, "review", review["id"])
    put_review(client, learner, booking["id"], stars=1, text="Not for me.")

    detail = get_report_detail(client, admin, report)

    assert (detail["contentText"], detail["review"]["text"]) == ("A fraud.", "Not for me.")


def test_resolution_hides_the_review(client, teacher, admin, review):
    report = create_report(client, teacher, "review", review["id"])

    resolve_report(client, admin, report, "hide_review")

    assert list_review_texts(client, teacher, teacher) == []


def test_staff_can_hide_a_review_that_nobody_reported(client, teacher, admin, review):
    hide_review(client, admin, review)

    assert list_review_texts(client, teacher, teacher) == []


def test_author_is_told_why_an_unreported_review_was_hidden(client, learner, admin, review):
    hide_review(client, admin, review)

    content = get_notified_decision(client, learner)["removedContent"]
    assert (content["text"], content["reason"]) == ("A fraud.", "Abusive.")


def test_hiding_an_unreported_review_queues_no_report(client, admin, review):
    hide_review(client, admin, review)

    assert list_open_reports(client, admin) == []


def test_hiding_a_review_closes_all_its_reports(client, other_learner, teacher, admin, review):
    create_report(client, teacher, "review", review["id"])
    create_report(client, other_learner, "review", review["id"])

    hide_review(client, admin, review)

    assert list_open_reports(client, admin) == []


def test_hiding_a_review_twice_is_recorded_once(client, admin, review):
    hide_review(client, admin, review)
    hide_review(client, admin, review)

    assert list_staff_action_kinds(client, admin) == ["hide_review"]
