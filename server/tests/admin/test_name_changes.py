import pytest

from tests.account.helpers import delete_account, get_account, update_account
from tests.admin.helpers import list_staff_actions
from tests.applications.helpers import get_own_application
from tests.helpers import read_error, read_json
from tests.notifications.helpers import list_notification_kinds
from tests.search.helpers import search_items


@pytest.fixture(autouse=True)
def rename_teacher(client, teacher):
    read_json(update_account(client, teacher, name="Someone Else"))


def list_name_changes(client, admin):
    items = read_json(client.get("/admin/name-changes", headers=admin.headers))["items"]
    return [(item["approvedName"], item["teacher"]["name"]) for item in items]


def decide_name_change(client, admin, teacher, action):
    body = {"expectedName": "Someone Else", "reason": "This is not the name on your ID."}
    return client.post(
        f"/admin/name-changes/{teacher.id}/{action}", json=body, headers=admin.headers
    )


def list_badges(client, learner):
    return [(item["name"], item["isIdChecked"]) for item in search_items(client, learner)]


def test_only_a_teachers_new_name_goes_to_staff(client, admin, learner):
    update_account(client, learner, name="Mali")

    assert list_name_changes(client, admin) == [("Ploy S.", "Someone Else")]


def test_renamed_teacher_stays_listed_without_the_badge(client, learner):
    assert list_badges(client, learner) == [("Someone Else", False)]


def test_approval_restores_the_badge(client, admin, learner, teacher):
    decide_name_change(client, admin, teacher, "approve")

    assert list_badges(client, learner) == [("Someone Else", True)]


def test_rejection_restores_the_approved_name(client, admin, learner, teacher):
    decide_name_change(client, admin, teacher, "reject")

    assert list_badges(client, learner) == [("Ploy S.", True)]


def test_rejection_tells_the_teacher_why(client, admin, teacher):
    decide_name_change(client, admin, teacher, "reject")

    reason = get_own_application(client, teacher)["nameRejectReason"]
    assert list_notification_kinds(client, teacher) == ["name_rejected"]
    assert reason == "This is not the name on your ID."


def test_log_keeps_the_rejected_name(client, admin, teacher):
    decide_name_change(client, admin, teacher, "reject")

    assert list_staff_actions(client, admin)[0]["affectedUser"]["name"] == "Someone Else"


def test_returning_to_the_approved_name_needs_no_decision(client, admin, teacher):
    update_account(client, teacher, name="Ploy S.")

    assert list_name_changes(client, admin) == []


@pytest.mark.parametrize("action", ["approve", "reject"])
def test_name_changed_again_during_the_review_is_not_decided(client, admin, teacher, action):
    update_account(client, teacher, name="Ploy Srisuk")

    response = decide_name_change(client, admin, teacher, action)

    assert read_error(response) == (409, "name_change_outdated")
    assert get_account(client, teacher)["name"] == "Ploy Srisuk"


def test_deleted_teacher_leaves_the_queue(client, admin, teacher):
    delete_account(client, teacher)

    assert list_name_changes(client, admin) == []
