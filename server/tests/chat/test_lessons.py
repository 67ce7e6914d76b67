from tests.blocks.helpers import block_user
from tests.bookings.helpers import (
    cancel_booking,
    create_accepted_booking,
    create_booking,
    create_paid_booking,
)
from tests.chat.helpers import get_conversation, post_conversation
from tests.helpers import read_json


def test_teacher_can_open_a_conversation_with_a_learner_who_booked(client, learner, teacher):
    create_booking(client, learner, teacher)

    assert read_json(post_conversation(client, teacher, learner))["isTeacher"] is True


def test_next_lesson_is_the_earliest_between_the_two(
    client, learner, other_learner, teacher, conversation_id
):
    create_booking(client, other_learner, teacher, "2027-03-01 10:00")
    create_booking(client, learner, teacher, "2027-03-08 10:00")
    booking = create_paid_booking(client, learner, teacher, "2027-03-01 13:00")

    assert get_conversation(client, teacher, conversation_id)["nextLesson"] == {
        "id": booking["id"],
        "subject": "piano",
        "startAt": "2027-03-01T06:00:00Z",
        "durationMin": 60,
        "status": "paid",
        "isAwaitingPayment": False,
    }


def test_accepted_qr_lesson_is_awaiting_payment(client, learner, teacher, conversation_id):
    create_accepted_booking(client, learner, teacher)

    lesson = get_conversation(client, learner, conversation_id)["nextLesson"]

    assert lesson["isAwaitingPayment"] is True


def test_request_does_not_enable_calls(client, learner, teacher, conversation_id):
    create_booking(client, learner, teacher)

    assert get_conversation(client, learner, conversation_id)["canCall"] is False


def test_booking_that_was_once_accepted_enables_calls(client, learner, teacher, conversation_id):
    read_json(cancel_booking(client, learner, create_accepted_booking(client, learner, teacher)))

    assert get_conversation(client, learner, conversation_id)["canCall"] is True


def test_block_disables_calls(client, learner, teacher, conversation_id):
    create_accepted_booking(client, learner, teacher)

    block_user(client, teacher, learner)

    assert get_conversation(client, learner, conversation_id)["canCall"] is False
