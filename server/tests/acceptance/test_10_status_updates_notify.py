from tests.bookings.helpers import advance_booking, create_paid_booking, get_booking
from tests.helpers import parse_bangkok_time
from tests.notifications.helpers import register_device_token


def test_four_steps_send_four_pushes_and_unlock_the_review(
    client, clock, integrations, learner, teacher
):
    booking = create_paid_booking(client, learner, teacher)
    register_device_token(client, learner, "learner-phone")
    clock.set_time(parse_bangkok_time("2027-03-01 09:00"))

    for status in ["travelling", "arrived", "teaching", "completed"]:
        advance_booking(client, teacher, booking, status)

    assert [(push.token, push.title) for push in integrations.push_sender.messages] == [
        ("learner-phone", "Your teacher is on the way"),
        ("learner-phone", "Your teacher has arrived"),
        ("learner-phone", "Lesson started"),
        ("learner-phone", "Lesson finished"),
    ]
    assert "review" in get_booking(client, learner, booking)["allowedActions"]
