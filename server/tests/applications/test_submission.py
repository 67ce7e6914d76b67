from datetime import timedelta

from tests.applications.helpers import (
    get_own_application,
    list_queued_names,
    reject_application,
    submit_application,
    upload_document,
)
from tests.helpers import read_error, read_json


def test_user_who_has_not_applied_has_no_application(client, learner):
    assert get_own_application(client, learner) is None


def test_first_submission_is_pending(application):
    assert (application["status"], application["submissionCount"]) == ("pending", 1)


def test_applicant_cannot_use_the_profile_editor(client, applicant):
    response = client.get("/me/teacher-profile", headers=applicant.headers)

    assert read_error(response) == (403, "forbidden")


def test_id_document_is_required(client, learner):
    documents = [upload_document(client, learner, "certificate")]

    response = submit_application(client, learner, documents=documents)

    assert read_error(response) == (422, "id_document_required")


def test_one_file_cannot_be_two_documents(client, learner):
    document = upload_document(client, learner, "id")
    documents = [document, document | {"kind": "other"}]

    response = submit_application(client, learner, documents=documents)

    assert read_error(response) == (422, "invalid_input")


def test_document_of_another_user_is_refused_and_nothing_is_saved(client, learner, other_learner):
    documents = [upload_document(client, other_learner, "id")]

    response = submit_application(client, learner, documents=documents)

    assert read_error(response) == (404, "file_unavailable")
    assert get_own_application(client, learner) is None


def test_approved_teacher_cannot_apply_again(client, teacher):
    assert read_error(submit_application(client, teacher)) == (409, "application_already_approved")


def test_rejected_application_is_resubmitted_with_its_answers_and_documents(
    client, admin, applicant, application
):
    reject_application(client, admin, applicant)

    response = submit_application(client, applicant, **get_own_application(client, applicant))

    assert read_json(response) == application | {"submissionCount": 2}


def test_replaced_document_is_no_longer_served(client, applicant, application):
    submit_application(client, applicant, documents=[upload_document(client, applicant, "id")])

    assert client.get(application["documents"][0]["media"]["url"]).status_code == 404


def test_editing_a_pending_application_keeps_its_queue_position(
    client, clock, admin, applicant, other_learner
):
    clock.advance_time(timedelta(hours=1))
    submit_application(client, other_learner)
    clock.advance_time(timedelta(hours=1))

    read_json(submit_application(client, applicant, bio="Jazz drummer."))

    assert list_queued_names(client, admin) == ["Hana", "Leo"]


def test_resubmission_joins_the_end_of_the_queue(client, clock, admin, applicant, other_learner):
    submit_application(client, other_learner)
    reject_application(client, admin, applicant)
    clock.advance_time(timedelta(hours=1))

    submit_application(client, applicant)

    assert list_queued_names(client, admin) == ["Leo", "Hana"]
