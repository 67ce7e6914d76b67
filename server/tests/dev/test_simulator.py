import pytest

from dev.seed.bookings import SHOWCASE_KEY_PREFIX
from dev.simulator import GREETING, STEP_DELAY, simulate_teachers
from tests.bookings.helpers import (
    create_booking,
    create_paid_booking,
    get_booking,
    propose_reschedule,
)
from tests.chat.helpers import insert_messages, list_messages, open_conversation
from tests.factories import ALL_HOURS, create_teacher, update_user
from tests.helpers import get_runtime, read_json, wait_for_background_tasks

TODAY_AT_NOON = "2027-02-26 12:00"


def create_teacher_with_email(client, email):
    teacher = create_teacher(client, rules=ALL_HOURS)
    update_user(client, teacher, email=email)
    return teacher


@pytest.fixture
def simulated_teacher(client):
    return create_teacher_with_email(client, "ploy@example.com")


def run_simulator_steps(client, clock, step_count):
    for _ in range(step_count):
        clock.advance_time(STEP_DELAY)
        client.portal.call(simulate_teachers, get_runtime(client))
        wait_for_background_tasks(client)


def test_request_for_today_is_taken_to_completion(client, clock, learner, simulated_teacher):
    booking = create_booking(
        client, learner, simulated_teacher, TODAY_AT_NOON, paymentMethod="cash"
    )

    run_simulator_steps(client, clock, step_count=5)

    assert get_booking(client, learner, booking)["status"] == "completed"


def test_completed_lesson_gets_a_note(client, clock, learner, simulated_teacher):
    booking = create_paid_booking(client, learner, simulated_teacher, TODAY_AT_NOON)

    run_simulator_steps(client, clock, step_count=4)

    notes = read_json(client.get("/lesson-notes", headers=learner.headers))["items"]
    assert [note["bookingId"] for note in notes] == [booking["id"]]


def test_lesson_on_a_later_day_is_not_advanced(client, clock, learner, simulated_teacher):
    booking = create_paid_booking(client, learner, simulated_teacher, "2027-03-01 10:00")

    run_simulator_steps(client, clock, step_count=1)

    assert get_booking(client, learner, booking)["status"] == "paid"


def test_request_for_a_taken_slot_is_declined(
    client, clock, learner, other_learner, simulated_teacher
):
    booking = create_booking(client, learner, simulated_teacher)
    create_paid_booking(client, other_learner, simulated_teacher)

    run_simulator_steps(client, clock, step_count=1)

    assert get_booking(client, learner, booking)["status"] == "declined"


def test_proposal_is_accepted(client, clock, learner, simulated_teacher):
    booking = create_paid_booking(client, learner, simulated_teacher)
    propose_reschedule(client, learner, booking, "2027-03-02 10:00")

    run_simulator_steps(client, clock, step_count=1)

    assert get_booking(client, learner, booking)["startAt"] == "2027-03-02T03:00:00Z"


def test_showcase_booking_is_unchanged(client, clock, learner, simulated_teacher):
    booking = create_booking(
        client, learner, simulated_teacher, idempotency_key=f"{SHOWCASE_KEY_PREFIX}1"
    )

    run_simulator_steps(client, clock, step_count=1)

    assert get_booking(client, learner, booking)["status"] == "requested"


def test_request_to_the_test_login_is_unanswered(client, clock, learner):
    teacher = create_teacher_with_email(client, "teacher@example.com")
    booking = create_booking(client, learner, teacher)

    run_simulator_steps(client, clock, step_count=1)

    assert get_booking(client, learner, booking)["status"] == "requested"


def test_message_gets_one_reply(client, clock, learner, simulated_teacher):
    conversation_id = open_conversation(client, learner, simulated_teacher)
    insert_messages(client, learner, conversation_id, message_count=1)

    run_simulator_steps(client, clock, step_count=2)

    messages = list_messages(client, learner, conversation_id)
    replies = [message["text"] for message in messages if message["senderId"] != learner.id]
    assert replies == [GREETING]
