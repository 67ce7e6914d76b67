from datetime import timedelta

from tests.bookings.helpers import (
    create_accepted_booking,
    create_booking,
    create_paid_booking,
    propose_reschedule,
)
from tests.helpers import read_json


def get_action_items(client, learner):
    return read_json(client.get("/me/action-items", headers=learner.headers))


def test_series_awaits_one_payment_two_hours_after_its_acceptance(client, clock, learner, teacher):
    create_accepted_booking(client, learner, teacher, weekCount=2)
    clock.advance_time(timedelta(hours=2))

    [item] = get_action_items(client, learner)["unpaidRequests"]

    assert item["paymentDue"]["dueWithoutWalletSatang"] == 120_000


def test_unanswered_and_paid_bookings_need_no_action(client, learner, teacher):
    create_booking(client, learner, teacher, "2027-03-01 10:00")
    create_paid_booking(client, learner, teacher, "2027-03-01 13:00")

    assert get_action_items(client, learner) == {"unpaidRequests": [], "proposals": []}


def test_taken_time_is_listed_until_the_learner_asks_for_another(
    client, clock, learner, other_learner, teacher
):
    create_accepted_booking(client, learner, teacher)
    clock.advance_time(timedelta(minutes=15))
    create_paid_booking(client, other_learner, teacher)
    assert len(get_action_items(client, learner)["unpaidRequests"]) == 1

    create_booking(client, learner, teacher, "2027-03-01 13:00")

    assert get_action_items(client, learner)["unpaidRequests"] == []


def test_only_the_teachers_proposal_needs_an_answer(client, learner, teacher):
    first_booking = create_paid_booking(client, learner, teacher, "2027-03-01 10:00")
    second_booking = create_paid_booking(client, learner, teacher, "2027-03-08 10:00")
    propose_reschedule(client, teacher, first_booking, "2027-03-01 13:00")
    propose_reschedule(client, learner, second_booking, "2027-03-08 13:00")

    proposals = get_action_items(client, learner)["proposals"]

    assert [booking["id"] for booking in proposals] == [first_booking["id"]]
