from tests.bookings.helpers import (
    accept_booking,
    advance_booking_to,
    answer_reschedule,
    cancel_booking,
    create_booking,
    create_paid_booking,
    propose_reschedule,
)
from tests.helpers import read_json
from tests.notifications.helpers import list_unread_kinds


def test_answer_marks_the_request_as_read(client, learner, teacher):
    booking = create_booking(client, learner, teacher)

    accept_booking(client, teacher, booking)

    assert list_unread_kinds(client, teacher) == []


def test_answer_leaves_another_request_unread(client, learner, teacher):
    booking = create_booking(client, learner, teacher)
    create_booking(client, learner, teacher, "2027-03-01 13:00")

    accept_booking(client, teacher, booking)

    assert list_unread_kinds(client, teacher) == ["booking_requested"]


def test_answer_marks_a_series_request_without_its_first_week_as_read(client, learner, teacher):
    booking = create_booking(client, learner, teacher, weekCount=3)
    cancel_booking(client, learner, booking)

    accept_booking(client, teacher, booking["series"]["lessons"][1])

    assert list_unread_kinds(client, teacher) == ["booking_cancelled"]


def test_payment_stays_unread_for_both_parties(client, learner, teacher):
    create_paid_booking(client, learner, teacher)

    assert (
        list_unread_kinds(client, learner) == list_unread_kinds(client, teacher) == ["booking_paid"]
    )


def test_only_the_latest_lesson_day_step_is_unread(client, learner, teacher):
    booking = create_paid_booking(client, learner, teacher)

    advance_booking_to(client, teacher, booking, "teaching")

    assert list_unread_kinds(client, learner) == ["booking_teaching"]


def test_answer_marks_the_proposal_as_read(client, learner, teacher):
    booking = create_paid_booking(client, learner, teacher)
    proposal = read_json(propose_reschedule(client, learner, booking, "2027-03-01 12:00"))

    answer_reschedule(client, teacher, proposal, "accept")

    assert "reschedule_proposed" not in list_unread_kinds(client, teacher)
