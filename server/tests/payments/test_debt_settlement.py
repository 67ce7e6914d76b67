import pytest

from tests.bookings.helpers import create_completed_booking
from tests.helpers import read_error, read_json, replace_integrations, run_periodic_jobs
from tests.payments.helpers import get_payment, open_debt_payment, receive_transfer, send_transfer
from tests.wallet.helpers import credit_wallet, get_balance_satang, list_wallet_rows


@pytest.fixture
def debt_payment(client, learner, teacher):
    """A QR for the ฿60 fee of one cash lesson."""
    create_completed_booking(client, learner, teacher, paymentMethod="cash")
    return read_json(open_debt_payment(client, teacher))


def test_paying_the_qr_clears_the_debt(client, teacher, debt_payment):
    send_transfer(client, debt_payment)

    assert get_payment(client, teacher, debt_payment)["state"] == "succeeded"
    assert get_balance_satang(client, teacher) == 0


def test_money_beyond_the_debt_is_credited_as_surplus(client, teacher, debt_payment):
    send_transfer(client, debt_payment, amount_satang=10_000)

    run_periodic_jobs(client)

    expected_rows = [("debt_settlement", 6_000), ("surplus_payment", 4_000)]
    assert list_wallet_rows(client, teacher)[-2:] == expected_rows


def test_qr_asks_for_the_rest_of_the_debt(client, teacher, debt_payment):
    assert receive_transfer(client, teacher, debt_payment, 1_000)["amountSatang"] == 5_000


def test_parts_clear_the_debt(client, teacher, debt_payment):
    receive_transfer(client, teacher, debt_payment, 1_000)

    assert receive_transfer(client, teacher, debt_payment, 5_000)["state"] == "succeeded"


def test_qr_closes_when_other_money_clears_the_debt(client, teacher, debt_payment):
    credit_wallet(client, teacher, 54_000)

    payment = get_payment(client, teacher, debt_payment)

    assert (payment["state"], payment["canRegenerate"]) == ("failed", False)


def test_teacher_without_debt_gets_no_qr(client, teacher):
    assert read_error(open_debt_payment(client, teacher)) == (409, "nothing_due")


def test_server_without_a_payment_provider_issues_no_qr(client, teacher):
    credit_wallet(client, teacher, -6_000)
    replace_integrations(client, payment_provider=None)

    assert read_error(open_debt_payment(client, teacher)) == (422, "payment_method_unavailable")
