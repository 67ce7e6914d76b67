import pytest

from tests.bookings.helpers import create_completed_booking
from tests.helpers import read_error
from tests.wallet.helpers import create_withdrawal, credit_wallet, get_wallet, post_withdrawal


@pytest.fixture(autouse=True)
def credit_learner_wallet(client, learner):
    credit_wallet(client, learner, 60_000)


def test_request_of_the_minimum_is_debited_at_once(client, learner):
    create_withdrawal(client, learner, 10_000)

    assert get_wallet(client, learner)["balanceSatang"] == 50_000


def test_minimum_is_checked_before_the_balance(client, other_learner):
    response = post_withdrawal(client, other_learner, 9_999)

    assert read_error(response) == (422, "withdrawal_below_minimum")


@pytest.mark.parametrize("amount_satang", [60_001, 10**30])
def test_amount_above_the_balance_is_refused(client, learner, amount_satang):
    response = post_withdrawal(client, learner, amount_satang)

    assert read_error(response) == (422, "insufficient_balance")


def test_pending_earning_cannot_be_withdrawn(client, learner, teacher):
    create_completed_booking(client, learner, teacher)

    assert read_error(post_withdrawal(client, teacher, 10_000)) == (422, "insufficient_balance")


@pytest.mark.parametrize("typed_number", ["123-4-56789-0", " 123 456 7890 ", "๑๒๓๔๕๖๗๘๙๐"])
def test_account_number_is_stored_as_plain_digits(client, learner, typed_number):
    create_withdrawal(client, learner, 10_000, accountNumber=typed_number)

    assert get_wallet(client, learner)["lastBankAccount"]["accountNumber"] == "1234567890"


@pytest.mark.parametrize(
    "fields",
    [
        {"accountNumber": "123456789"},
        {"accountNumber": "123456789012345"},
        {"accountNumber": "12345O67890"},
        {"accountName": " "},
        {"bankCode": "999"},
    ],
    ids=str,
)
def test_invalid_bank_account_is_refused(client, learner, fields):
    assert read_error(post_withdrawal(client, learner, 10_000, **fields)) == (422, "invalid_input")


def test_retry_returns_the_withdrawal_that_emptied_the_wallet(client, learner):
    withdrawal = create_withdrawal(client, learner, 60_000, idempotency_key="key-1")

    assert create_withdrawal(client, learner, 60_000, idempotency_key="key-1") == withdrawal


def test_key_reused_with_another_amount_is_refused(client, learner):
    create_withdrawal(client, learner, 10_000, idempotency_key="key-1")

    response = post_withdrawal(client, learner, 20_000, idempotency_key="key-1")

    assert read_error(response) == (409, "idempotency_key_reused")


def test_two_users_can_use_the_same_key(client, learner, other_learner):
    credit_wallet(client, other_learner, 10_000)
    create_withdrawal(client, learner, 10_000, idempotency_key="key-1")

    create_withdrawal(client, other_learner, 10_000, idempotency_key="key-1")

    assert get_wallet(client, other_learner)["balanceSatang"] == 0
