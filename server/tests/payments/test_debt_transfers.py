"""Debts on a server without a biller ID."""

import pytest

from app.database import generate_id
from tests.admin.helpers import list_staff_action_kinds
from tests.bookings.helpers import accept_booking, create_booking, create_completed_booking
from tests.helpers import read_error, read_json, replace_integrations
from tests.wallet.helpers import credit_wallet, get_reconciliation, get_wallet


@pytest.fixture(autouse=True)
def remove_payment_provider(client):
    replace_integrations(client, payment_provider=None)


def record_transfer(client, admin, user, amount_satang):
    return client.post(
        f"/admin/users/{user.id}/debt-transfers",
        json={"bankReference": "KB001", "amountSatang": amount_satang},
        headers=admin.headers | {"Idempotency-Key": generate_id()},
    )


def test_debt_limit_does_not_apply(client, learner, teacher):
    credit_wallet(client, teacher, -200_001)
    booking = create_booking(client, learner, teacher, paymentMethod="cash")

    assert not get_wallet(client, teacher)["isCashBlocked"]
    assert read_json(accept_booking(client, teacher, booking))["status"] == "accepted"


@pytest.mark.parametrize(
    ("amount_satang", "expected_balance_satang"), [(4_000, -2_000), (6_000, 0), (10_000, 4_000)]
)
def test_transfer_is_credited_in_full(
    client, learner, teacher, admin, amount_satang, expected_balance_satang
):
    create_completed_booking(client, learner, teacher, paymentMethod="cash")

    record_transfer(client, admin, teacher, amount_satang)

    assert get_wallet(client, teacher)["balanceSatang"] == expected_balance_satang
    assert get_reconciliation(client).is_balanced


def test_transfer_is_logged(client, teacher, admin):
    credit_wallet(client, teacher, -6_000)

    record_transfer(client, admin, teacher, 6_000)

    assert list_staff_action_kinds(client, admin) == ["confirm_payment"]


def test_transfer_has_a_receipt(client, teacher, admin):
    credit_wallet(client, teacher, -6_000)

    record_transfer(client, admin, teacher, 6_000)

    [receipt] = read_json(client.get("/receipts", headers=teacher.headers))["items"]
    assert (receipt["paymentMethod"], receipt["amountSatang"]) == ("transfer", 6_000)


def test_bank_reference_is_recorded_once(client, teacher, admin):
    credit_wallet(client, teacher, -6_000)
    record_transfer(client, admin, teacher, 2_000)

    assert read_error(record_transfer(client, admin, teacher, 2_000)) == (
        409,
        "bank_reference_used",
    )


def test_user_without_a_debt_is_refused(client, teacher, admin):
    assert read_error(record_transfer(client, admin, teacher, 6_000)) == (409, "nothing_due")


def test_admin_cannot_clear_their_own_debt(client, admin):
    credit_wallet(client, admin, -6_000)

    assert read_error(record_transfer(client, admin, admin, 6_000)) == (403, "self_decision")
