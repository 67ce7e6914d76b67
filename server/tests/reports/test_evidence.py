from datetime import datetime, timedelta

import pytest

from tests.account.helpers import delete_account
from tests.bookings.helpers import create_completed_booking
from tests.helpers import read_error, read_json, run_periodic_jobs
from tests.media.helpers import list_stored_files, upload_photo
from tests.reports.helpers import (
    create_avatar,
    create_message,
    create_report,
    create_work_sample,
    get_report_detail,
    post_report,
    resolve_report,
)
from tests.teachers.helpers import get_own_profile, update_profile


@pytest.fixture
def report(client, learner, teacher):
    """A report on a message with a photo, whose sender has since deleted the account."""
    file_key = upload_photo(client, learner, "chat")["fileKey"]
    message = create_message(client, learner, teacher, text="Buy followers", file_key=file_key)
    report = create_report(client, teacher, "message", message["id"])
    delete_account(client, learner)
    run_periodic_jobs(client)
    return report


def test_evidence_outlives_the_reported_account(client, admin, report):
    detail = get_report_detail(client, admin, report)

    assert (detail["reportedUser"]["name"], detail["contentText"]) == ("Hana", "Buy followers")
    assert client.get(detail["contentMedia"]["url"]).status_code == 200


def test_evidence_stays_for_89_days_after_the_decision(client, clock, admin, report):
    clock.advance_time(timedelta(days=10))
    resolve_report(client, admin, report, "dismiss")

    clock.advance_time(timedelta(days=89))
    run_periodic_jobs(client)

    assert get_report_detail(client, admin, report)["contentText"] == "Buy followers"


def test_evidence_is_erased_90_days_after_the_decision(client, clock, admin, report):
    resolve_report(client, admin, report, "dismiss")

    clock.advance_time(timedelta(days=90))
    run_periodic_jobs(client)
    # The second run deletes the file that the first one released.
    run_periodic_jobs(client)

    detail = get_report_detail(client, admin, report)
    assert (detail["reportedUser"]["name"], detail["contentText"]) == ("", None)
    assert list_stored_files(client) == []


def test_copy_of_a_public_sample_needs_a_signed_url(client, admin, learner, teacher):
    report = create_report(
        client, learner, "work_sample", create_work_sample(client, teacher)["id"]
    )

    file_key = get_report_detail(client, admin, report)["contentMedia"]["fileKey"]

    assert client.get(f"/media/{file_key}").status_code == 404


def test_user_report_keeps_the_bio_and_avatar(client, admin, learner, teacher):
    create_avatar(client, teacher)
    expected_bio = get_own_profile(client, teacher)["bio"]
    report = create_report(client, learner, "user", teacher.id)

    read_json(update_profile(client, teacher, bio="Edited."))
    read_json(client.delete("/me/avatar", headers=teacher.headers))

    detail = get_report_detail(client, admin, report)
    assert detail["contentText"] == expected_bio
    assert client.get(detail["contentMedia"]["url"]).status_code == 200


def test_booking_can_be_reported_until_30_days_after_its_end(client, clock, learner, teacher):
    booking = create_completed_booking(client, learner, teacher)
    clock.set_time(datetime.fromisoformat(booking["startAt"]) + timedelta(days=30, minutes=59))

    assert post_report(client, learner, "booking", booking["id"]).status_code == 201


def test_booking_cannot_be_reported_later(client, clock, learner, teacher):
    booking = create_completed_booking(client, learner, teacher)
    clock.set_time(datetime.fromisoformat(booking["startAt"]) + timedelta(days=30, minutes=60))

    response = post_report(client, learner, "booking", booking["id"])

    assert read_error(response) == (409, "report_period_over")
