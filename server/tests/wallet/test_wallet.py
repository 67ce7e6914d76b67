from datetime import timedelta

import pytest

from tests.bookings.helpers import (
    cancel_booking,
    create_booking,
    create_completed_booking,
    create_paid_booking,
)
from tests.helpers import parse_bangkok_time, read_json
from tests.wallet.helpers import (
    create_withdrawal,
    credit_wallet,
    get_wallet,
    list_wallet_txns,
    pay_withdrawal,
    reject_withdrawal,
)


def test_new_user_has_an_empty_wallet(client, learner):
    assert get_wallet(client, learner) == {
        "balanceSatang": 0,
        "spendableSatang": 0,
        "pendingSatang": 0,
        "pendingEarnings": [],
        "withdrawalsInReviewSatang": 0,
        "debtSatang": 0,
        "maxCashDebtSatang": 200_000,
        "isCashBlocked": False,
        "minWithdrawalSatang": 10_000,
        "withdrawalsHeldUntil": None,
        "lastBankAccount": None,
    }


def test_pending_earning_says_when_it_becomes_spendable(client, learner, teacher):
    booking = create_completed_booking(client, learner, teacher)

    assert get_wallet(client, teacher)["pendingEarnings"] == [
        {"bookingId": booking["id"], "amountSatang": 54_000, "availableAt": "2027-03-02T04:00:00Z"}
    ]


@pytest.mark.parametrize(
    ("now", "expected_spendable_satang"), [("2027-03-02 10:59:59", 0), ("2027-03-02 11:00", 54_000)]
)
def test_earning_is_spendable_24_hours_after_the_scheduled_end(
    client, clock, learner, teacher, now, expected_spendable_satang
):
    create_completed_booking(client, learner, teacher)

    clock.set_time(parse_bangkok_time(now))

    assert get_wallet(client, teacher)["spendableSatang"] == expected_spendable_satang


def test_cash_lesson_shows_its_fee_as_debt(client, learner, teacher):
    create_completed_booking(client, learner, teacher, paymentMethod="cash")

    wallet = get_wallet(client, teacher)

    assert (wallet["debtSatang"], wallet["spendableSatang"]) == (6_000, 0)


@pytest.mark.parametrize(("debt_satang", "expected_satang"), [(72_000, []), (30_000, [24_000])])
def test_earning_that_went_to_a_debt_is_not_pending(
    client, learner, teacher, debt_satang, expected_satang
):
    credit_wallet(client, teacher, -debt_satang)

    create_completed_booking(client, learner, teacher)

    wallet = get_wallet(client, teacher)
    assert [earning["amountSatang"] for earning in wallet["pendingEarnings"]] == expected_satang
    assert wallet["pendingSatang"] == sum(expected_satang)


def test_debt_takes_the_earning_that_is_released_first(client, learner, teacher):
    credit_wallet(client, teacher, -72_000)
    create_completed_booking(client, learner, teacher, "2027-03-01 10:00")
    create_completed_booking(client, learner, teacher, "2027-03-01 13:00")

    [earning] = get_wallet(client, teacher)["pendingEarnings"]

    assert (earning["amountSatang"], earning["availableAt"]) == (36_000, "2027-03-02T07:00:00Z")


def test_earning_of_a_cash_lesson_names_the_cash(client, learner, teacher):
    create_completed_booking(client, learner, teacher, paymentMethod="cash")

    txns = list_wallet_txns(client, teacher)

    assert [(txn["type"], txn["amountSatang"], txn["cashSatang"]) for txn in txns] == [
        ("payout", -60_000, 0),
        ("earning", 54_000, 60_000),
    ]


@pytest.mark.parametrize(("debt_satang", "expected"), [(200_000, False), (200_001, True)])
def test_debt_above_the_limit_blocks_cash(client, teacher, debt_satang, expected):
    credit_wallet(client, teacher, -debt_satang)

    assert get_wallet(client, teacher)["isCashBlocked"] is expected


def test_expired_request_returns_its_credit_before_any_job_runs(client, clock, learner, teacher):
    credit_wallet(client, learner, 20_000)
    create_booking(client, learner, teacher, applyWalletCredit=True)

    clock.advance_time(timedelta(hours=24))

    assert get_wallet(client, learner)["balanceSatang"] == 20_000


def test_only_own_undecided_withdrawals_are_in_review(client, learner, other_learner, admin):
    credit_wallet(client, learner, 100_000)
    credit_wallet(client, other_learner, 100_000)
    create_withdrawal(client, other_learner, 80_000)
    create_withdrawal(client, learner, 10_000)
    create_withdrawal(client, learner, 20_000)
    pay_withdrawal(client, admin, create_withdrawal(client, learner, 40_000))

    assert get_wallet(client, learner)["withdrawalsInReviewSatang"] == 30_000


def test_last_bank_account_is_remembered(client, learner):
    credit_wallet(client, learner, 20_000)
    account = {"bankCode": "014", "accountName": "ฮานะ ซาโต้", "accountNumber": "0987654321"}
    create_withdrawal(client, learner, 10_000)
    create_withdrawal(client, learner, 10_000, **account)

    assert get_wallet(client, learner)["lastBankAccount"] == account


def test_refund_names_the_lesson_and_the_teacher(client, learner, teacher):
    booking = create_paid_booking(client, learner, teacher)
    cancel_booking(client, learner, booking)

    [txn] = list_wallet_txns(client, learner)

    assert (txn["type"], txn["amountSatang"]) == ("refund", 60_000)
    assert txn["booking"] == {
        "id": booking["id"],
        "subject": "piano",
        "startAt": "2027-03-01T03:00:00Z",
        "otherUser": {"id": teacher.id, "name": "Ploy S.", "avatarUrl": None},
    }


def test_earning_names_the_learner(client, learner, teacher):
    create_completed_booking(client, learner, teacher)

    [txn] = list_wallet_txns(client, teacher)

    assert txn["booking"]["otherUser"]["name"] == "Hana"


def test_returned_withdrawal_shows_the_account_and_the_reason(client, learner, admin):
    credit_wallet(client, learner, 50_000)
    reject_withdrawal(client, admin, create_withdrawal(client, learner, 50_000))

    withdrawal = list_wallet_txns(client, learner)[0]["withdrawal"]

    assert withdrawal["bankCode"] == "004"
    assert withdrawal["accountLastDigits"] == "4821"
    assert withdrawal["state"] == "rejected"
    assert withdrawal["rejectReason"] == "The account is closed."


def test_transactions_are_paged_newest_first(client, learner):
    for amount_satang in range(1, 23):
        credit_wallet(client, learner, amount_satang)
    first_page = read_json(client.get("/wallet/transactions", headers=learner.headers))

    txns = list_wallet_txns(client, learner, cursor=first_page["nextCursor"])

    assert [txn["amountSatang"] for txn in txns] == [2, 1]
