from functools import partial

import pytest

from tests.admin.helpers import list_staff_action_kinds, suspend_user
from tests.factories import create_user
from tests.helpers import (
    open_socket,
    read_error,
    read_json,
    receive_event,
    record_sql_statements,
    run_in_parallel,
)
from tests.wallet.helpers import (
    approve_withdrawal,
    create_withdrawal,
    credit_wallet,
    get_staff_withdrawal,
    pay_withdrawal,
    post_payout,
    reject_withdrawal,
    take_withdrawal,
)


@pytest.fixture
def colleague(client):
    return create_user(client, name="Som", role="admin")


@pytest.fixture
def withdrawal(client, learner):
    credit_wallet(client, learner, 60_000)
    return create_withdrawal(client, learner, 50_000)


@pytest.fixture
def payout(client, admin, learner):
    """Queued by `admin`."""
    credit_wallet(client, learner, 8_000)
    suspend_user(client, admin, learner)
    return read_json(post_payout(client, admin, learner, 8_000))


def test_account_number_is_hidden_until_the_withdrawal_is_taken(client, admin, withdrawal):
    assert get_staff_withdrawal(client, admin, withdrawal)["accountNumber"] is None
    assert read_json(take_withdrawal(client, admin, withdrawal))["accountNumber"] == "1234564821"


def test_user_page_hides_the_account_of_a_withdrawal_in_review(client, admin, learner, withdrawal):
    user = read_json(client.get(f"/admin/users/{learner.id}", headers=admin.headers))

    assert user["wallet"]["lastBankAccount"] is None


def test_colleague_sees_the_assignee_and_no_account_number(client, admin, colleague, withdrawal):
    take_withdrawal(client, admin, withdrawal)

    item = get_staff_withdrawal(client, colleague, withdrawal)

    assert (item["assignee"]["name"], item["accountNumber"]) == ("Nok", None)


@pytest.mark.parametrize("send_action", [take_withdrawal, approve_withdrawal, reject_withdrawal])
def test_colleague_cannot_act_on_a_taken_withdrawal(
    client, admin, colleague, withdrawal, send_action
):
    take_withdrawal(client, admin, withdrawal)

    assert read_error(send_action(client, colleague, withdrawal)) == (409, "withdrawal_taken")


def test_withdrawal_that_nobody_has_taken_cannot_be_approved(client, admin, withdrawal):
    response = approve_withdrawal(client, admin, withdrawal)

    assert read_error(response) == (409, "withdrawal_not_taken")


def test_only_one_of_two_simultaneous_takers_succeeds(client, admin, colleague, withdrawal):
    calls = [partial(take_withdrawal, client, user, withdrawal) for user in (admin, colleague)]

    assert sorted(response.status_code for response in run_in_parallel(calls)) == [200, 409]


def test_rejected_withdrawal_cannot_be_taken(client, admin, colleague, withdrawal):
    reject_withdrawal(client, colleague, withdrawal)

    response = take_withdrawal(client, admin, withdrawal)

    assert read_error(response) == (409, "withdrawal_already_decided")


def test_repeated_takeover_is_logged_once(client, admin, colleague, withdrawal):
    take_withdrawal(client, admin, withdrawal)

    for _ in range(2):
        read_json(take_withdrawal(client, colleague, withdrawal, expectedAssigneeId=admin.id))

    assert list_staff_action_kinds(client, admin) == ["take_over_withdrawal", "take_withdrawal"]


def test_takeover_updates_the_screen_of_the_former_assignee(client, admin, colleague, withdrawal):
    take_withdrawal(client, admin, withdrawal)

    with open_socket(client, admin) as socket:
        read_json(take_withdrawal(client, colleague, withdrawal, expectedAssigneeId=admin.id))

        assert "wallet" in receive_event(socket, "data.changed")["versions"]


def test_debt_that_arose_after_the_request_is_shown(client, admin, learner, withdrawal):
    credit_wallet(client, learner, -60_000)

    assert get_staff_withdrawal(client, admin, withdrawal)["userDebtSatang"] == 50_000


@pytest.mark.parametrize(
    ("is_confirmed", "expected_result"),
    [(False, (409, "withdrawal_reference_used")), (True, (200, None))],
)
def test_reference_of_another_withdrawal_needs_a_confirmation(
    client, admin, learner, withdrawal, is_confirmed, expected_result
):
    earlier_withdrawal = create_withdrawal(client, learner, 10_000)
    pay_withdrawal(client, admin, earlier_withdrawal, bankReference="KB001")

    response = pay_withdrawal(
        client, admin, withdrawal, bankReference="kb 001", allowUsedReference=is_confirmed
    )

    assert read_error(response) == expected_result


@pytest.mark.parametrize("send_action", [take_withdrawal, approve_withdrawal])
def test_admin_cannot_pay_a_payout_that_they_queued(client, admin, colleague, payout, send_action):
    assert read_error(send_action(client, admin, payout)) == (403, "second_approval_required")


def test_suspending_the_colleague_does_not_lift_the_second_approval(
    client, admin, colleague, payout
):
    suspend_user(client, admin, colleague)

    assert get_staff_withdrawal(client, admin, payout)["needsOtherApprover"]


def test_colleague_approves_a_queued_payout(client, colleague, payout):
    assert read_json(pay_withdrawal(client, colleague, payout))["state"] == "paid"


def test_only_admin_approves_a_payout_that_they_queued(client, admin, payout):
    assert read_json(pay_withdrawal(client, admin, payout))["state"] == "paid"


def test_statement_count_does_not_grow_with_the_queued_payouts(client, admin, teacher, payout):
    with record_sql_statements(client) as statements_for_one:
        read_json(client.get("/admin/withdrawals", headers=admin.headers))
    credit_wallet(client, teacher, 8_000)
    suspend_user(client, admin, teacher)
    read_json(post_payout(client, admin, teacher, 8_000))

    with record_sql_statements(client) as statements_for_two:
        read_json(client.get("/admin/withdrawals", headers=admin.headers))

    assert len(statements_for_two) == len(statements_for_one)
