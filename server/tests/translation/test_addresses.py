import pytest

from tests.bookings.helpers import create_accepted_booking, create_booking, get_booking
from tests.translation.helpers import add_thai_translation


@pytest.mark.parametrize(
    ("create_lesson", "expected_text"),
    [(create_booking, None), (create_accepted_booking, "Gate 2")],
)
def test_teacher_gets_the_translation_only_with_the_address(
    client, integrations, learner, teacher, create_lesson, expected_text
):
    add_thai_translation(integrations, "ประตู 2", "Gate 2")
    booking = create_lesson(client, learner, teacher, address="ประตู 2", paymentMethod="cash")
    get_booking(client, teacher, booking)

    assert get_booking(client, teacher, booking)["addressTranslation"]["text"] == expected_text
