from datetime import timedelta

import pytest

from tests.bookings.helpers import create_paid_booking, get_booking
from tests.helpers import read_error, read_json, run_periodic_jobs
from tests.media.helpers import upload_photo
from tests.notifications.helpers import list_notification_kinds, list_notifications
from tests.payments.helpers import (
    claim_payment,
    confirm_claim,
    get_payment,
    get_staff_claim,
    list_queued_claims,
    open_debt_payment,
    open_payment,
    receive_transfer,
    reject_claim,
    withdraw_claim,
)
from tests.slots.helpers import list_slot_times
from tests.wallet.helpers import credit_wallet


@pytest.fixture
def claim(client, learner, admin, payment):
    slip = upload_photo(client, learner, "payment_slip")
    read_json(claim_payment(client, learner, payment, slipFileKey=slip["fileKey"]))
    return list_queued_claims(client, admin)[0]


def test_claim_is_counted_in_the_staff_queue(client, admin, claim):
    sizes = read_json(client.get("/admin/queues", headers=admin.headers))

    assert sizes["paymentClaimCount"] == 1


def test_repeated_claim_is_queued_once(client, learner, admin, payment, claim):
    read_json(claim_payment(client, learner, payment))

    assert list_queued_claims(client, admin) == [claim]


def test_claim_confirms_and_holds_nothing(client, clock, learner, teacher, booking, claim):
    clock.advance_time(timedelta(minutes=15))

    assert get_booking(client, learner, booking)["status"] == "expired"
    assert "10:00" in list_slot_times(client, learner, teacher, "2027-03-01")


def test_learner_is_not_asked_to_pay_again_during_the_check(client, clock, learner, claim):
    for elapsed_time in (timedelta(minutes=15), timedelta(hours=22)):
        clock.advance_time(elapsed_time)
        run_periodic_jobs(client)

    assert list_notification_kinds(client, learner) == ["booking_payment_due"]


def test_confirmation_at_minute_40_pays_the_lesson(client, clock, learner, admin, booking, claim):
    clock.advance_time(timedelta(minutes=40))

    read_json(confirm_claim(client, admin, claim))

    assert get_booking(client, learner, booking)["status"] == "paid"
    assert list_queued_claims(client, admin) == []


def test_second_decision_is_refused(client, admin, claim):
    confirm_claim(client, admin, claim, "BANK1")

    response = confirm_claim(client, admin, claim, "BANK-1")

    assert read_error(response) == (409, "payment_claim_closed")


def test_payer_reads_why_the_transfer_was_not_found(client, learner, admin, payment, claim):
    reject_claim(client, admin, claim)

    own_claim = get_payment(client, learner, payment)["claim"]

    assert (own_claim["state"], own_claim["rejectReason"]) == ("not_found", "Not in the statement.")


def test_rejection_notification_opens_the_payment(client, learner, admin, payment, claim):
    reject_claim(client, admin, claim)

    target = list_notifications(client, learner)[0]["target"]

    assert target == {"type": "payment", "id": payment["id"]}


def test_transfer_that_the_bank_reports_closes_the_claim(client, learner, admin, payment, claim):
    receive_transfer(client, learner, payment)

    assert list_queued_claims(client, admin) == []


def test_withdrawn_claim_lets_the_booking_offer_its_qr(client, learner, booking, payment, claim):
    withdraw_claim(client, learner, payment)

    assert get_booking(client, learner, booking)["paymentDue"]["claimedPaymentId"] is None


def test_sixth_claim_on_one_payment_is_refused(client, learner, payment):
    for _ in range(5):
        read_json(claim_payment(client, learner, payment))
        withdraw_claim(client, learner, payment)

    assert read_error(claim_payment(client, learner, payment)) == (422, "payment_claim_limit")


def test_staff_see_that_the_time_was_taken(client, clock, other_learner, teacher, admin, claim):
    clock.advance_time(timedelta(minutes=15))
    assert get_staff_claim(client, admin, claim)["transferEffect"] == "confirms_lessons"

    create_paid_booking(client, other_learner, teacher)

    assert get_staff_claim(client, admin, claim)["transferEffect"] == "credits_wallet"


def test_staff_see_the_reference_of_an_earlier_qr(client, clock, learner, admin, booking, payment):
    clock.advance_time(timedelta(minutes=15))
    claim_payment(client, learner, read_json(open_payment(client, learner, booking)))

    claim = get_staff_claim(client, admin, list_queued_claims(client, admin)[0])

    assert claim["otherReferences"] == [payment["reference"]]


def test_slip_needs_a_signed_link(client, admin, claim):
    slip = get_staff_claim(client, admin, claim)["slip"]

    assert client.get(slip["url"]).status_code == 200
    assert client.get(f"/media/{slip['fileKey']}").status_code == 404


def test_slip_is_deleted_30_days_after_the_decision(client, clock, admin, claim):
    confirm_claim(client, admin, claim)

    clock.advance_time(timedelta(days=30))

    assert get_staff_claim(client, admin, claim)["slip"] is None


def test_fee_payment_under_check_is_not_replaced_by_a_new_qr(client, clock, teacher):
    credit_wallet(client, teacher, -6_000)
    payment = read_json(open_debt_payment(client, teacher))
    claim_payment(client, teacher, payment)

    clock.advance_time(timedelta(hours=1))

    assert read_json(open_debt_payment(client, teacher))["id"] == payment["id"]


def test_admin_cannot_decide_their_own_claim(client, admin):
    credit_wallet(client, admin, -6_000)
    claim_payment(client, admin, read_json(open_debt_payment(client, admin)))

    response = confirm_claim(client, admin, list_queued_claims(client, admin)[0])

    assert read_error(response) == (403, "self_decision")
