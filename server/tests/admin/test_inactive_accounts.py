"""What staff see of suspended and deleted accounts."""

from tests.account.helpers import delete_account
from tests.admin.helpers import get_staff_user, list_staff_actions, suspend_user
from tests.applications.helpers import approve_application, reject_application, submit_application
from tests.factories import create_user
from tests.helpers import read_error, read_json


def test_log_keeps_its_names_and_reason_after_deletions(client, admin, learner):
    former_admin = create_user(client, name="Dao", role="admin")
    submit_application(client, learner)
    reject_application(client, former_admin, learner, "The ID is blurred.")

    delete_account(client, learner)
    delete_account(client, former_admin)

    [action] = list_staff_actions(client, admin)
    assert (action["actor"]["name"], action["affectedUser"]["name"]) == ("Dao", "Hana")
    assert action["reason"] == "The ID is blurred."


def test_application_stays_approved_after_deletion(client, admin, teacher):
    delete_account(client, teacher)

    assert get_staff_user(client, admin, teacher)["teacherStatus"] == "approved"


def test_deletion_withdraws_a_pending_application(client, admin, learner):
    submit_application(client, learner)

    delete_account(client, learner)

    assert get_staff_user(client, admin, learner)["teacherStatus"] == "withdrawn"


def test_suspended_applicant_is_marked_in_the_queue(client, admin, learner):
    submit_application(client, learner)
    suspend_user(client, admin, learner)

    [item] = read_json(client.get("/admin/applications", headers=admin.headers))["items"]

    assert item["isSuspended"]


def test_suspended_applicant_cannot_be_approved(client, admin, learner):
    submit_application(client, learner)
    suspend_user(client, admin, learner)

    assert read_error(approve_application(client, admin, learner)) == (409, "applicant_suspended")
