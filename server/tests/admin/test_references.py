import pytest

from tests.bookings.helpers import create_accepted_booking
from tests.helpers import read_json
from tests.payments.helpers import confirm_transfer, open_payment
from tests.receipts.helpers import list_receipts
from tests.wallet.helpers import create_withdrawal, credit_wallet, pay_withdrawal


@pytest.fixture
def booking(client, learner, teacher):
    return create_accepted_booking(client, learner, teacher)


@pytest.fixture
def payment(client, admin, learner, booking):
    payment = read_json(open_payment(client, learner, booking))
    read_json(confirm_transfer(client, admin, payment, "KB-001"))
    return payment


@pytest.fixture
def withdrawal(client, learner):
    credit_wallet(client, learner, 10_000)
    return create_withdrawal(client, learner, 10_000)


def search_ids(client, admin, query):
    response = client.get("/admin/references", params={"query": query}, headers=admin.headers)
    return [item["id"] for items in read_json(response).values() for item in items]


def list_payments(client, admin, payer):
    response = client.get("/admin/payments", params={"payerId": payer.id}, headers=admin.headers)
    return read_json(response)["items"]


def test_booking_is_found_by_its_id(client, admin, booking):
    assert search_ids(client, admin, booking["id"].upper()) == [booking["id"]]


@pytest.mark.parametrize("field", ["id", "reference"])
def test_payment_is_found_by_its_own_references(client, admin, payment, field):
    assert search_ids(client, admin, payment[field].lower()) == [payment["id"]]


def test_payment_is_found_by_its_bank_reference(client, admin, payment):
    assert search_ids(client, admin, " kb-001 ") == [payment["id"]]


def test_payment_is_found_by_its_receipt_number(client, admin, learner, payment):
    [receipt] = list_receipts(client, learner)

    assert search_ids(client, admin, receipt["number"]) == [payment["id"]]


def test_withdrawal_is_found_by_its_id(client, admin, withdrawal):
    assert search_ids(client, admin, withdrawal["id"]) == [withdrawal["id"]]


def test_withdrawal_is_found_by_its_bank_reference(client, admin, withdrawal):
    pay_withdrawal(client, admin, withdrawal, bankReference="SCB 002")

    assert search_ids(client, admin, "scb002") == [withdrawal["id"]]


def test_name_matches_no_reference(client, admin, payment):
    assert search_ids(client, admin, "ครูพลอย") == []


def test_booking_links_to_its_payments(client, admin, booking, payment):
    detail = read_json(client.get(f"/admin/bookings/{booking['id']}", headers=admin.headers))

    assert [item["id"] for item in detail["payments"]] == [payment["id"]]


def test_payment_links_to_its_lessons(client, admin, learner, booking, payment):
    [item] = list_payments(client, admin, learner)

    assert [lesson["bookingId"] for lesson in item["lessons"]] == [booking["id"]]


def test_payments_of_one_user_omit_those_of_others(client, admin, other_learner, payment):
    assert list_payments(client, admin, other_learner) == []
