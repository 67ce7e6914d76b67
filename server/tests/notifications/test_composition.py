import pytest

from app.languages import Language
from tests.bookings.helpers import create_booking
from tests.chat.helpers import send_message
from tests.factories import create_user
from tests.helpers import parse_bangkok_time
from tests.notifications.helpers import deliver_after, notify_of_lesson

DEADLINE = parse_bangkok_time("2027-02-27 09:00")


def test_text_part_names_the_deadline_and_links_to_the_booking(client, emails, learner, teacher):
    notify_of_lesson(client, teacher, learner, target_id="booking-1", deadline_at=DEADLINE)

    deliver_after(client, seconds=30)

    assert emails[0].body.split("\n\n")[:3] == [
        "Hana would like a lesson on Mon 1 Mar at 10:00.",
        "Answer by 09:00 on Sat 27 Feb.",
        "Open in Jangwa\nhttps://jangwa.example.com/open/booking/booking-1",
    ]


def test_sms_names_the_deadline_and_links_to_the_booking(client, sms_messages, learner, phone_user):
    notify_of_lesson(client, phone_user, learner, target_id="booking-1", deadline_at=DEADLINE)

    deliver_after(client, seconds=30)

    assert sms_messages[0].text == (
        "Jangwa: Hana would like a lesson on Mon 1 Mar at 10:00. Answer by 09:00 on Sat 27 Feb. "
        "https://jangwa.example.com/open/booking/booking-1"
    )


def test_email_has_no_link_without_a_public_url(client, settings, emails, learner, teacher):
    settings.public_url = None
    notify_of_lesson(client, teacher, learner)

    deliver_after(client, seconds=30)

    assert "http" not in emails[0].body + emails[0].html
    assert emails[0].unsubscribe_url is None


@pytest.mark.parametrize("language", Language)
def test_email_is_in_the_language_at_the_time_of_sending(
    client, emails, learner, teacher, language
):
    notify_of_lesson(client, teacher, learner, deadline_at=DEADLINE)
    client.patch("/me", json={"language": language}, headers=teacher.headers)

    deliver_after(client, seconds=30)

    assert f'<html lang="{language}"' in emails[0].html


def test_markup_in_a_name_stays_text(client, emails, teacher):
    notify_of_lesson(client, teacher, create_user(client, name="<b>Hana</b>"))

    deliver_after(client, seconds=30)

    assert "<b>" not in emails[0].html
    assert "&lt;b&gt;Hana&lt;/b&gt; would like" in emails[0].html


@pytest.mark.parametrize(
    ("name", "expected"),
    [("https://example.com", "https: //example. com"), ("A" * 80, "A" * 24 + "…")],
)
def test_name_in_an_sms_is_short_and_no_link(client, sms_messages, phone_user, name, expected):
    notify_of_lesson(client, phone_user, create_user(client, name=name))

    deliver_after(client, seconds=30)

    assert sms_messages[0].text.startswith(f"Jangwa: {expected} would like")


def test_email_holds_no_lesson_address(client, emails, learner, teacher):
    create_booking(client, learner, teacher, address="Orchid Court")

    deliver_after(client, seconds=30)

    assert "Orchid" not in str(emails[0])


def test_email_holds_no_message_text(client, emails, learner_phone, conversation_id):
    send_message(learner_phone, conversation_id, "The door code is secret")

    deliver_after(client, minutes=10)

    assert "door code" not in str(emails[0])
