import pytest

from tests.bookings.helpers import (
    advance_booking,
    answer_reschedule,
    create_booking,
    create_paid_booking,
    get_booking,
    propose_reschedule,
)
from tests.helpers import (
    format_instant,
    parse_bangkok_time,
    read_error,
    read_json,
    run_periodic_jobs,
)
from tests.notifications.helpers import list_notification_kinds
from tests.wallet.helpers import credit_wallet


@pytest.mark.parametrize(
    ("payment_method", "expected_kind"),
    [("qr", "booking_payment_due"), ("cash", "booking_accepted")],
)
def test_accepting_the_teachers_time_accepts_the_request(
    client, learner, teacher, payment_method, expected_kind
):
    booking = create_booking(client, learner, teacher, paymentMethod=payment_method)
    proposal = read_json(propose_reschedule(client, teacher, booking, "2027-03-01 13:00"))

    answer_reschedule(client, learner, proposal, "accept")

    booking = get_booking(client, learner, booking)
    assert booking["status"] == "accepted"
    assert booking["startAt"] == format_instant("2027-03-01 13:00")
    assert list_notification_kinds(client, learner)[-1] == expected_kind


def test_teacher_above_the_debt_limit_cannot_offer_a_time_for_cash(client, learner, teacher):
    booking = create_booking(client, learner, teacher, paymentMethod="cash")
    credit_wallet(client, teacher, -200_001)

    response = propose_reschedule(client, teacher, booking, "2027-03-01 13:00")

    assert read_error(response) == (409, "cash_debt_limit")


def test_proposer_is_told_when_the_proposal_lapses(client, clock, learner, teacher):
    booking = create_paid_booking(client, learner, teacher, "2027-03-08 10:00")
    propose_reschedule(client, learner, booking, "2027-03-01 13:00")
    clock.set_time(parse_bangkok_time("2027-03-01 13:00"))

    run_periodic_jobs(client)

    assert list_notification_kinds(client, learner)[-1] == "reschedule_lapsed"


def test_proposer_is_told_when_the_teacher_sets_off_without_answering(
    client, clock, learner, teacher
):
    booking = create_paid_booking(client, learner, teacher)
    propose_reschedule(client, learner, booking, "2027-03-01 13:00")
    clock.set_time(parse_bangkok_time("2027-03-01 09:30"))

    advance_booking(client, teacher, booking, "travelling")

    assert "reschedule_lapsed" in list_notification_kinds(client, learner)
