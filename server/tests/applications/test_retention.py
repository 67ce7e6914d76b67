from datetime import timedelta

import pytest

from app.applications.service import erase_teacher_data
from tests.applications.helpers import (
    approve_application,
    get_own_application,
    list_queued_names,
    reject_application,
    submit_application,
)
from tests.helpers import read_error, run_periodic_jobs, run_transaction
from tests.media.helpers import list_stored_files


def list_document_kinds(client, user):
    return [document["kind"] for document in get_own_application(client, user)["documents"]]


@pytest.mark.parametrize("decide_application", [approve_application, reject_application])
def test_id_file_is_deleted_30_days_after_the_decision(
    client, clock, admin, applicant, application, decide_application
):
    certificate_key = application["documents"][1]["fileKey"]
    decide_application(client, admin, applicant)
    clock.advance_time(timedelta(days=30))

    run_periodic_jobs(client)

    assert list_document_kinds(client, applicant) == ["certificate"]
    assert {path.parent.name for path in list_stored_files(client)} == {certificate_key}


def test_retention_period_starts_at_the_decision(client, clock, admin, applicant):
    clock.advance_time(timedelta(days=10))
    approve_application(client, admin, applicant)
    clock.advance_time(timedelta(days=30, seconds=-1))

    run_periodic_jobs(client)

    assert list_document_kinds(client, applicant) == ["id", "certificate"]


def test_resubmission_cancels_the_deletion(client, clock, admin, applicant, application):
    reject_application(client, admin, applicant)
    submit_application(client, applicant, **application)
    clock.advance_time(timedelta(days=30))

    run_periodic_jobs(client)

    assert list_document_kinds(client, applicant) == ["id", "certificate"]


def test_erased_application_leaves_the_queue(client, admin, applicant):
    run_transaction(client, erase_teacher_data, applicant.id)

    assert list_queued_names(client, admin) == []


def test_overdue_id_is_not_listed_before_any_job_runs(client, clock, admin, applicant):
    approve_application(client, admin, applicant)

    clock.advance_time(timedelta(days=30))

    assert list_document_kinds(client, applicant) == ["certificate"]


def test_overdue_id_cannot_be_resubmitted(client, clock, admin, applicant, application):
    reject_application(client, admin, applicant)
    clock.advance_time(timedelta(days=30))

    response = submit_application(client, applicant, **application)

    assert read_error(response) == (404, "file_unavailable")
