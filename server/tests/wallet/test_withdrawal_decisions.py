from concurrent.futures import ThreadPoolExecutor

import pytest

from app.users.service import lock_users
from tests.account.helpers import delete_account
from tests.admin.helpers import list_staff_action_kinds, list_staff_actions, suspend_user
from tests.bookings.helpers import cancel_booking, create_accepted_booking
from tests.factories import create_teacher
from tests.helpers import open_socket, read_error, read_json, run_transaction
from tests.notifications.helpers import list_notification_kinds
from tests.payments.helpers import confirm_transfer, open_payment
from tests.wallet.helpers import (
    approve_withdrawal,
    create_withdrawal,
    credit_wallet,
    get_balance_satang,
    get_staff_withdrawal,
    pay_withdrawal,
    post_payout,
    reject_withdrawal,
    take_withdrawal,
)


@pytest.fixture
def withdrawal(client, learner):
    credit_wallet(client, learner, 60_000)
    return create_withdrawal(client, learner, 50_000)


def list_queue(client, admin):
    return read_json(client.get("/admin/withdrawals", headers=admin.headers))["items"]


def test_queue_lists_undecided_withdrawals_oldest_first(client, learner, admin):
    credit_wallet(client, learner, 60_000)
    create_withdrawal(client, learner, 30_000)
    pay_withdrawal(client, admin, create_withdrawal(client, learner, 20_000))
    create_withdrawal(client, learner, 10_000)

    assert [item["amountSatang"] for item in list_queue(client, admin)] == [30_000, 10_000]


def test_queue_shows_the_account_holder_beside_both_names(client, admin):
    teacher = create_teacher(client, name="Kru Ploy", approved_name="Ploy Srisuk")
    credit_wallet(client, teacher, 10_000)
    create_withdrawal(client, teacher, 10_000, accountName="Somchai Dee")

    [item] = list_queue(client, admin)

    assert item["accountName"] == "Somchai Dee"
    assert item["user"]["name"] == "Kru Ploy"
    assert item["approvedName"] == "Ploy Srisuk"


def test_approval_stores_the_bank_reference(client, admin, withdrawal):
    pay_withdrawal(client, admin, withdrawal, bankReference="KB20270226")

    stored_withdrawal = get_staff_withdrawal(client, admin, withdrawal)

    assert (stored_withdrawal["state"], stored_withdrawal["bankReference"]) == (
        "paid",
        "KB20270226",
    )


def test_approval_does_not_debit_again(client, learner, admin, withdrawal):
    read_json(pay_withdrawal(client, admin, withdrawal))

    assert get_balance_satang(client, learner) == 10_000


def test_approval_updates_an_open_wallet(client, learner, admin, withdrawal):
    take_withdrawal(client, admin, withdrawal)

    with open_socket(client, learner) as socket:
        read_json(approve_withdrawal(client, admin, withdrawal))

        assert socket.receive_json() == {"type": "wallet.updated"}


def test_rejection_is_recorded_with_its_reason(client, admin, withdrawal):
    reject_withdrawal(client, admin, withdrawal)

    [action] = list_staff_actions(client, admin)

    assert (action["kind"], action["reason"]) == ("reject_withdrawal", "The account is closed.")


@pytest.mark.parametrize(
    ("decide_withdrawal", "expected_kind"),
    [(pay_withdrawal, "withdrawal_paid"), (reject_withdrawal, "withdrawal_rejected")],
)
def test_decision_notifies_the_owner(
    client, learner, admin, withdrawal, decide_withdrawal, expected_kind
):
    decide_withdrawal(client, admin, withdrawal)

    assert list_notification_kinds(client, learner) == [expected_kind]


def test_paid_withdrawal_cannot_be_rejected(client, admin, withdrawal):
    pay_withdrawal(client, admin, withdrawal)

    response = reject_withdrawal(client, admin, withdrawal)

    assert read_error(response) == (409, "withdrawal_already_decided")


@pytest.mark.parametrize("send_action", [take_withdrawal, reject_withdrawal])
def test_admin_cannot_decide_their_own_withdrawal(client, admin, send_action):
    credit_wallet(client, admin, 10_000)
    withdrawal = create_withdrawal(client, admin, 10_000)

    assert read_error(send_action(client, admin, withdrawal)) == (403, "self_decision")


def test_payout_queues_a_suspended_balance_below_the_minimum(client, learner, admin):
    credit_wallet(client, learner, 8_000)
    suspend_user(client, admin, learner)

    post_payout(client, admin, learner, 8_000)

    [item] = list_queue(client, admin)
    assert (item["amountSatang"], item["isUserSuspended"]) == (8_000, True)


def test_payout_is_recorded(client, learner, admin):
    credit_wallet(client, learner, 8_000)
    suspend_user(client, admin, learner)

    post_payout(client, admin, learner, 8_000)

    assert list_staff_action_kinds(client, admin) == ["pay_out_balance", "suspend_user"]


def test_payout_of_an_active_account_is_refused(client, learner, admin):
    credit_wallet(client, learner, 10_000)

    assert read_error(post_payout(client, admin, learner, 10_000)) == (409, "account_not_suspended")


def test_transfer_that_arrives_after_a_deletion_can_be_paid_out(client, learner, teacher, admin):
    booking = create_accepted_booking(client, learner, teacher)
    payment = read_json(open_payment(client, learner, booking))
    cancel_booking(client, learner, booking)
    delete_account(client, learner)
    confirm_transfer(client, admin, payment, "BANK1")

    response = post_payout(client, admin, learner, 60_000)

    assert read_json(response)["state"] == "requested"


def test_decision_takes_no_lock_on_the_admin(client, admin, withdrawal):
    """Such a lock would follow the owner's regardless of id order, and so could deadlock."""

    def approve_while_admin_is_locked(transaction, executor):
        lock_users(transaction, admin.id)
        approval = executor.submit(pay_withdrawal, client, admin, withdrawal)
        return approval.result(timeout=20)

    with ThreadPoolExecutor() as executor:
        response = run_transaction(client, approve_while_admin_is_locked, executor)

    assert read_json(response)["state"] == "paid"
