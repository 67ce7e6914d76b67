from datetime import timedelta

import pytest

from tests.account.helpers import update_account
from tests.applications.helpers import (
    approve_application,
    get_review_detail,
    reject_application,
    submit_application,
)
from tests.helpers import read_error, read_json


@pytest.fixture
def revision(client, admin, applicant):
    """The revision that the admin has open."""
    return get_review_detail(client, admin, applicant)["revision"]


def test_revision_stays_valid_after_the_document_urls_expire(
    client, clock, admin, applicant, revision
):
    clock.advance_time(timedelta(hours=2))

    response = approve_application(client, admin, applicant, expectedRevision=revision)

    assert read_json(response)["status"] == "approved"


def test_revision_stays_valid_after_the_applicant_accepts_new_terms(
    client, admin, applicant, revision
):
    read_json(update_account(client, applicant, acceptedTermsVersion="2027-02-01"))

    response = approve_application(client, admin, applicant, expectedRevision=revision)

    assert read_json(response)["status"] == "approved"


def test_answers_edited_during_the_review_are_not_approved(
    client, admin, applicant, application, revision
):
    submit_application(client, applicant, bio="Edited.", documents=application["documents"])

    response = approve_application(client, admin, applicant, expectedRevision=revision)

    assert read_error(response) == (409, "application_changed")


def test_documents_replaced_during_the_review_are_not_approved(client, admin, applicant, revision):
    submit_application(client, applicant)

    response = approve_application(client, admin, applicant, expectedRevision=revision)

    assert read_error(response) == (409, "application_changed")


def test_name_changed_during_the_review_is_not_approved(client, admin, applicant, revision):
    update_account(client, applicant, name="Mali")

    response = approve_application(client, admin, applicant, expectedRevision=revision)

    assert read_error(response) == (409, "application_changed")


def test_documents_replaced_during_the_review_are_not_rejected(client, admin, applicant, revision):
    submit_application(client, applicant)

    response = reject_application(client, admin, applicant, expectedRevision=revision)

    assert read_error(response) == (409, "application_changed")
