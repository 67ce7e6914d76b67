"""The texts that the parties write with a request, a decline and a cancellation."""

import pytest

from tests.bookings.helpers import cancel_booking, create_booking, get_booking, post_booking_action
from tests.factories import update_user
from tests.helpers import wait_for_background_tasks
from tests.translation.helpers import add_thai_translation


@pytest.fixture(autouse=True)
def translations(integrations):
    add_thai_translation(integrations, "ไม่สบาย", "Unwell")


def get_translated_text(client, reader, booking, field_name):
    """The first read starts the translation."""
    get_booking(client, reader, booking)
    wait_for_background_tasks(client)
    return get_booking(client, reader, booking)[field_name]["text"]


def test_teacher_reads_the_message_translated(client, learner, teacher):
    update_user(client, teacher, language="en")

    booking = create_booking(client, learner, teacher, message="ไม่สบาย")

    assert get_translated_text(client, teacher, booking, "messageTranslation") == "Unwell"


def test_learner_reads_the_reason_of_a_decline_translated(client, learner, teacher):
    booking = create_booking(client, learner, teacher)

    post_booking_action(client, teacher, booking, "decline", reason="ไม่สบาย")

    assert get_translated_text(client, learner, booking, "closingReasonTranslation") == "Unwell"


def test_author_reads_their_reason_as_written(client, learner, teacher):
    booking = create_booking(client, learner, teacher)

    cancel_booking(client, learner, booking, reason="ไม่สบาย")

    assert get_translated_text(client, learner, booking, "closingReasonTranslation") is None
