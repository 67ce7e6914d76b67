from app.database import generate_id
from tests.account.helpers import request_deletion
from tests.bookings.helpers import create_booking, create_completed_booking
from tests.helpers import read_error, read_json
from tests.recovery.helpers import NEW_PHONE, change_identifier
from tests.wallet.helpers import BANK_ACCOUNT, credit_wallet, pay_withdrawal


def post_closing_payout(client, user, amount_satang):
    return client.post(
        "/me/closing-payout",
        json=BANK_ACCOUNT | {"amountSatang": amount_satang},
        headers=user.headers | {"Idempotency-Key": generate_id()},
    )


def test_account_with_80_baht_can_be_deleted_after_its_payout(client, learner, admin):
    credit_wallet(client, learner, 8_000)

    pay_withdrawal(client, admin, read_json(post_closing_payout(client, learner, 8_000)))

    assert request_deletion(client, learner).status_code == 204


def test_part_of_the_balance_is_refused(client, learner):
    credit_wallet(client, learner, 8_000)

    assert read_error(post_closing_payout(client, learner, 5_000)) == (409, "balance_changed")


def test_account_with_an_open_request_gets_no_payout(client, learner, teacher):
    credit_wallet(client, learner, 8_000)
    create_booking(client, learner, teacher)

    response = post_closing_payout(client, learner, 8_000)

    assert read_error(response) == (409, "account_has_open_lesson")


def test_pending_earning_is_not_paid_out(client, learner, teacher):
    create_completed_booking(client, learner, teacher)

    assert read_error(post_closing_payout(client, teacher, 54_000)) == (422, "insufficient_balance")


def test_payout_is_held_after_a_change_of_identifier(client, learner):
    credit_wallet(client, learner, 8_000)
    change_identifier(client, learner, NEW_PHONE)

    assert read_error(post_closing_payout(client, learner, 8_000)) == (409, "withdrawals_held")
