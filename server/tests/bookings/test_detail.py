from datetime import timedelta

import pytest
from sqlmodel import select

from app.bookings.models import BookingTransition
from tests.blocks.helpers import block_user
from tests.bookings.helpers import (
    advance_booking_to,
    create_accepted_booking,
    create_booking,
    create_completed_booking,
    create_paid_booking,
    get_booking,
    propose_reschedule,
)
from tests.helpers import format_instant, read_error, select_rows
from tests.reviews.helpers import put_review


def get_actions(client, user, booking):
    return set(get_booking(client, user, booking)["allowedActions"])


def get_address(client, user, booking):
    detail = get_booking(client, user, booking)
    return detail["address"], detail["lat"], detail["lng"]


def test_third_party_cannot_read_a_booking(client, learner, other_learner, teacher):
    booking = create_booking(client, learner, teacher)

    response = client.get(f"/bookings/{booking['id']}", headers=other_learner.headers)

    assert read_error(response) == (404, "not_found")


def test_timeline_lists_the_past_and_remaining_steps(client, learner, teacher):
    booking = create_paid_booking(client, learner, teacher)

    steps = [(entry["status"], entry["actorRole"]) for entry in booking["timeline"]]

    assert steps == [("requested", "learner"), ("accepted", "teacher"), ("paid", "system")]
    assert booking["remainingStatuses"] == ["travelling", "arrived", "teaching", "completed"]


def test_each_transition_stores_its_actor(client, learner, teacher):
    create_paid_booking(client, learner, teacher)

    statement = select(BookingTransition.actor_id).order_by(BookingTransition.sequence_number)

    assert select_rows(client, statement) == [learner.id, teacher.id, None]


@pytest.mark.parametrize(
    ("create_lesson", "expected_address"),
    [
        (create_accepted_booking, (None, None, None)),
        (create_paid_booking, ("Tower B, floor 12", 13.745, 100.535)),
        (create_completed_booking, (None, None, None)),
    ],
)
def test_teacher_sees_the_address_only_while_the_booking_is_confirmed(
    client, learner, teacher, create_lesson, expected_address
):
    booking = create_lesson(client, learner, teacher)

    assert get_address(client, teacher, booking) == expected_address


def test_only_the_learner_sees_the_address_label(client, learner, teacher):
    booking = create_paid_booking(client, learner, teacher, addressLabel="Home")

    assert booking["addressLabel"] == "Home"
    assert get_booking(client, teacher, booking)["addressLabel"] is None


def test_distance_is_in_whole_kilometres(client, learner, teacher):
    booking = create_booking(client, learner, teacher, lat=13.782)

    assert get_booking(client, teacher, booking)["distanceKm"] == 4


def test_detail_gives_the_free_cancellation_deadline(client, learner, teacher):
    booking = create_paid_booking(client, learner, teacher, "2027-03-01 10:00")

    assert booking["freeCancellationUntil"] == format_instant("2027-02-28 10:00")


def test_locked_advance_says_when_it_unlocks(client, learner, teacher):
    booking = create_paid_booking(client, learner, teacher, "2027-03-01 10:00")

    detail = get_booking(client, teacher, booking)

    assert detail["nextStatusUnlocksAt"] == format_instant("2027-03-01 00:00")
    assert "advance" not in detail["allowedActions"]


def test_request_offers_an_answer_to_the_teacher_and_cancellation_to_the_learner(
    client, learner, teacher
):
    booking = create_booking(client, learner, teacher)

    shared_actions = {"propose_reschedule", "chat"}
    assert get_actions(client, learner, booking) == shared_actions | {"cancel"}
    assert get_actions(client, teacher, booking) == shared_actions | {"accept", "decline"}


def test_due_payment_is_offered_only_to_the_learner(client, learner, teacher):
    booking = create_accepted_booking(client, learner, teacher)

    shared_actions = {"cancel", "propose_reschedule", "chat", "call"}
    assert get_actions(client, learner, booking) == shared_actions | {"pay"}
    assert get_actions(client, teacher, booking) == shared_actions


def test_pending_proposal_is_withdrawn_by_one_party_or_answered_by_the_other(
    client, learner, teacher
):
    booking = create_paid_booking(client, learner, teacher)

    propose_reschedule(client, learner, booking, "2027-03-01 13:00")

    shared_actions = {"cancel", "chat", "call"}
    answers = {"accept_reschedule", "decline_reschedule"}
    assert get_actions(client, learner, booking) == shared_actions | {"withdraw_reschedule"}
    assert get_actions(client, teacher, booking) == shared_actions | answers


def test_lesson_in_progress_can_be_changed_only_by_the_teacher(client, learner, teacher):
    booking = create_paid_booking(client, learner, teacher)

    advance_booking_to(client, teacher, booking, "teaching")

    shared_actions = {"chat", "call", "report_problem"}
    teacher_actions = {"advance", "cancel", "write_note"}
    assert get_actions(client, learner, booking) == shared_actions
    assert get_actions(client, teacher, booking) == shared_actions | teacher_actions


def test_editing_is_no_longer_offered_seven_days_after_the_review(client, clock, learner, teacher):
    booking = create_completed_booking(client, learner, teacher)
    put_review(client, learner, booking["id"])

    clock.advance_time(timedelta(days=7))

    assert get_actions(client, learner, booking) == {"book_again", "chat", "call", "report_problem"}


def test_block_leaves_only_cancellation(client, learner, teacher):
    booking = create_paid_booking(client, learner, teacher)

    block_user(client, learner, teacher)

    assert get_actions(client, learner, booking) == {"cancel"}
    assert get_actions(client, teacher, booking) == {"cancel"}


def test_call_is_offered_on_a_request_only_to_a_returning_learner(
    client, learner, other_learner, teacher
):
    create_completed_booking(client, learner, teacher)

    returning_request = create_booking(client, learner, teacher, "2027-03-08 10:00")
    first_request = create_booking(client, other_learner, teacher, "2027-03-08 10:00")

    assert "call" in returning_request["allowedActions"]
    assert "call" not in first_request["allowedActions"]
