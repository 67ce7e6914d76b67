from sqlmodel import select

from app.audit.models import StaffAction
from tests.bookings.helpers import create_accepted_booking, get_booking
from tests.factories import update_user
from tests.helpers import read_error, read_json, select_rows
from tests.payments.helpers import confirm_transfer, open_payment
from tests.wallet.helpers import get_balance_satang


def search_payment_ids(client, admin, reference):
    response = client.get("/admin/payments", params={"reference": reference}, headers=admin.headers)
    return [item["id"] for item in read_json(response)["items"]]


def test_search_finds_a_reference_typed_in_lower_case(client, admin, payment):
    assert search_payment_ids(client, admin, payment["reference"].lower()) == [payment["id"]]


def test_search_finds_a_payment_by_its_bank_reference(client, admin, payment):
    confirm_transfer(client, admin, payment, "BANK1")

    assert search_payment_ids(client, admin, "BANK1") == [payment["id"]]


def test_confirmation_pays_the_booking(client, admin, learner, booking, payment):
    confirm_transfer(client, admin, payment)

    assert get_booking(client, learner, booking)["status"] == "paid"


def test_retyped_bank_reference_takes_effect_once(client, admin, learner, payment):
    confirm_transfer(client, admin, payment, "BANK1")

    read_json(confirm_transfer(client, admin, payment, " bank 1"))

    assert get_balance_satang(client, learner) == 0
    assert select_rows(client, select(StaffAction.kind)) == ["confirm_payment"]


def test_bank_reference_of_another_payment_is_refused(
    client, admin, other_learner, teacher, payment
):
    other_booking = create_accepted_booking(client, other_learner, teacher, "2027-03-01 13:00")
    other_payment = read_json(open_payment(client, other_learner, other_booking))
    confirm_transfer(client, admin, payment, "BANK1")

    response = confirm_transfer(client, admin, other_payment, "BANK1")

    assert read_error(response) == (409, "bank_reference_used")


def test_bank_reference_with_another_amount_is_refused(client, admin, payment):
    confirm_transfer(client, admin, payment, amount_satang=60_000)

    response = confirm_transfer(client, admin, payment, amount_satang=70_000)

    assert read_error(response) == (409, "bank_reference_used")


def test_admin_cannot_confirm_their_own_payment(client, admin, teacher):
    booking = create_accepted_booking(client, admin, teacher)
    payment = read_json(open_payment(client, admin, booking))

    assert read_error(confirm_transfer(client, admin, payment)) == (403, "self_decision")


def test_admin_cannot_confirm_a_payment_for_a_lesson_that_they_teach(client, teacher, payment):
    update_user(client, teacher, role="admin")

    assert read_error(confirm_transfer(client, teacher, payment)) == (403, "self_decision")
