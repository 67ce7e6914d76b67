from functools import partial

import pytest
from sqlmodel import select

from app.audit.models import StaffAction
from app.teachers.service import get_bookable_teacher
from tests.account.helpers import get_account, update_account
from tests.applications.helpers import (
    approve_application,
    get_own_application,
    get_review_detail,
    list_queued_names,
    reject_application,
    submit_application,
)
from tests.factories import create_user
from tests.helpers import (
    START_TIME,
    read_error,
    read_json,
    run_in_parallel,
    run_transaction,
    select_rows,
)
from tests.notifications.helpers import list_notification_kinds
from tests.teachers.helpers import get_own_profile, update_profile


@pytest.fixture
def teaching_admin(client, admin):
    user = create_user(client, role="admin")
    submit_application(client, user)
    read_json(approve_application(client, admin, user))
    return user


def test_admin_can_open_the_documents(client, admin, applicant):
    documents = get_review_detail(client, admin, applicant)["documents"]

    statuses = [client.get(document["media"]["url"]).status_code for document in documents]

    assert statuses == [200, 200]


def test_user_without_an_application_is_not_found(client, admin, learner):
    assert read_error(approve_application(client, admin, learner)) == (404, "not_found")


def test_approval_makes_the_applicant_a_teacher(client, admin, applicant):
    approve_application(client, admin, applicant)

    assert get_account(client, applicant)["role"] == "teacher"


def test_approved_admin_keeps_the_admin_role(client, teaching_admin):
    assert get_account(client, teaching_admin)["role"] == "admin"


def test_approved_admin_can_edit_their_teacher_profile(client, teaching_admin):
    update_profile(client, teaching_admin, bio="Jazz pianist.")

    assert get_own_profile(client, teaching_admin)["bio"] == "Jazz pianist."


def test_approved_name_is_kept_after_a_name_change(client, admin, applicant):
    approve_application(client, admin, applicant)

    read_json(update_account(client, applicant, name="Mei"))

    assert run_transaction(client, get_bookable_teacher, applicant.id).approved_name == "Hana"


def test_applicant_sees_the_reject_reason(client, admin, applicant):
    reject_application(client, admin, applicant, "The ID expired.")

    application = get_own_application(client, applicant)

    assert (application["status"], application["rejectReason"]) == ("rejected", "The ID expired.")


def test_admin_sees_the_last_reject_reason_after_a_resubmission(client, admin, applicant):
    reject_application(client, admin, applicant, "The ID expired.")
    submit_application(client, applicant)

    detail = get_review_detail(client, admin, applicant)

    assert detail["lastRejectReason"] == "The ID expired."


def test_rejection_needs_a_reason(client, admin, applicant):
    assert read_error(reject_application(client, admin, applicant, " ")) == (422, "invalid_input")


def test_parallel_decisions_apply_once(client, admin, applicant):
    other_admin = create_user(client, role="admin")

    responses = run_in_parallel(
        [
            partial(approve_application, client, admin, applicant),
            partial(reject_application, client, other_admin, applicant),
        ]
    )

    assert sorted(map(read_error, responses)) == [(200, None), (409, "application_already_decided")]


@pytest.mark.parametrize("decide_application", [approve_application, reject_application])
def test_admin_cannot_decide_their_own_application(client, admin, decide_application):
    submit_application(client, admin)

    assert read_error(decide_application(client, admin, admin)) == (403, "self_decision")


@pytest.mark.parametrize("decide_application", [approve_application, reject_application])
def test_decided_application_leaves_the_queue(client, admin, applicant, decide_application):
    decide_application(client, admin, applicant)

    assert list_queued_names(client, admin) == []


@pytest.mark.parametrize(
    ("decide_application", "expected_kind", "expected_reason"),
    [
        (approve_application, "approve_application", None),
        (reject_application, "reject_application", "The ID is blurred."),
    ],
)
def test_decision_is_recorded(
    client, admin, applicant, decide_application, expected_kind, expected_reason
):
    decide_application(client, admin, applicant)

    [action] = select_rows(client, select(StaffAction))

    assert (action.kind, action.reason) == (expected_kind, expected_reason)
    assert (action.actor_id, action.created_at) == (admin.id, START_TIME)


@pytest.mark.parametrize(
    ("decide_application", "expected_kind"),
    [(approve_application, "application_approved"), (reject_application, "application_rejected")],
)
def test_decision_notifies_the_applicant(
    client, admin, applicant, decide_application, expected_kind
):
    decide_application(client, admin, applicant)

    assert list_notification_kinds(client, applicant) == [expected_kind]
