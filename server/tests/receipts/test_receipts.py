from datetime import timedelta

from tests.bookings.helpers import (
    cancel_booking,
    create_accepted_booking,
    create_completed_booking,
    create_paid_booking,
)
from tests.helpers import read_json, record_sql_statements
from tests.payments.helpers import (
    claim_payment,
    list_queued_claims,
    open_debt_payment,
    open_payment,
    receive_transfer,
    reject_claim,
)
from tests.receipts.helpers import list_receipts
from tests.upgrade.helpers import sign_in_as
from tests.wallet.helpers import credit_wallet


def get_booking_payments(client, learner, booking):
    return read_json(client.get(f"/bookings/{booking['id']}/payments", headers=learner.headers))


def open_qr(client, learner, teacher):
    return read_json(
        open_payment(client, learner, create_accepted_booking(client, learner, teacher))
    )


def test_qr_and_cash_payments_are_listed_newest_first(client, learner, teacher):
    create_paid_booking(client, learner, teacher, "2027-03-08 10:00")
    create_completed_booking(client, learner, teacher, paymentMethod="cash")

    cash_receipt, qr_receipt = list_receipts(client, learner)

    assert (cash_receipt["paymentMethod"], qr_receipt["paymentMethod"]) == ("cash", "qr")
    assert cash_receipt["number"] > qr_receipt["number"]


def test_unpaid_qr_and_untaught_cash_lesson_have_no_receipt(client, learner, teacher):
    open_qr(client, learner, teacher)
    create_accepted_booking(client, learner, teacher, "2027-03-08 10:00", paymentMethod="cash")

    assert list_receipts(client, learner) == []


def test_series_receipt_lists_each_lesson_with_its_refund(client, learner, teacher):
    booking = create_paid_booking(client, learner, teacher, weekCount=3)
    cancel_booking(client, learner, booking["series"]["lessons"][1])

    [receipt] = list_receipts(client, learner)

    assert receipt["amountSatang"] == 180_000
    assert [lesson["refundSatang"] for lesson in receipt["lessons"]] == [0, 60_000, 0]


def test_wallet_credit_is_deducted(client, learner, teacher):
    credit_wallet(client, learner, 20_000)
    create_paid_booking(client, learner, teacher, applyWalletCredit=True)

    [receipt] = list_receipts(client, learner)

    assert (receipt["creditSatang"], receipt["amountSatang"]) == (20_000, 40_000)


def test_parts_and_surplus_of_one_qr_share_a_receipt(client, learner, teacher):
    payment = open_qr(client, learner, teacher)
    receive_transfer(client, learner, payment, 50_000)
    receive_transfer(client, learner, payment, 15_000)

    [receipt] = list_receipts(client, learner)

    assert (receipt["amountSatang"], receipt["walletCreditSatang"]) == (65_000, 5_000)


def test_transfer_that_came_too_late_lists_no_lesson(client, clock, learner, teacher):
    payment = open_qr(client, learner, teacher)
    clock.advance_time(timedelta(hours=24))
    receive_transfer(client, learner, payment)

    [receipt] = list_receipts(client, learner)

    assert (receipt["lessons"], receipt["walletCreditSatang"]) == ([], 60_000)


def test_fee_payment_has_a_receipt(client, teacher):
    credit_wallet(client, teacher, -6_000)
    receive_transfer(client, teacher, read_json(open_debt_payment(client, teacher)))

    [receipt] = list_receipts(client, teacher)

    assert (receipt["purpose"], receipt["amountSatang"]) == ("debt_settlement", 6_000)


def test_every_lesson_of_a_series_leads_to_its_receipt(client, learner, teacher):
    booking = create_paid_booking(client, learner, teacher, weekCount=2)

    payments = get_booking_payments(client, learner, booking["series"]["lessons"][1])

    assert [receipt["amountSatang"] for receipt in payments["receipts"]] == [120_000]


def test_booking_leads_to_a_payment_that_staff_did_not_find(client, learner, teacher, admin):
    payment = open_qr(client, learner, teacher)
    claim_payment(client, learner, payment)
    reject_claim(client, admin, list_queued_claims(client, admin)[0])

    payments = get_booking_payments(client, learner, payment["bookings"][0])

    assert payments["unconfirmedPayment"] == {"id": payment["id"], "claimState": "not_found"}


def test_statement_count_does_not_grow_with_the_receipts(client, learner, teacher):
    create_paid_booking(client, learner, teacher, "2027-03-01 10:00")
    with record_sql_statements(client) as statements_for_one:
        list_receipts(client, learner)
    create_paid_booking(client, learner, teacher, "2027-03-01 13:00", weekCount=2)

    with record_sql_statements(client) as statements_for_two:
        list_receipts(client, learner)

    assert len(statements_for_two) == len(statements_for_one)


def test_upgrade_numbers_the_earlier_payments_in_order(upgraded_client):
    receipts = list_receipts(upgraded_client, sign_in_as(upgraded_client, "hana"))

    oldest_receipts = [(receipt["number"], receipt["paymentMethod"]) for receipt in receipts[-2:]]

    assert oldest_receipts == [("R-000002", "cash"), ("R-000001", "qr")]
