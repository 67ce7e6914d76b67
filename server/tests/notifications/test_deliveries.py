from datetime import timedelta

from prometheus_client import REGISTRY
from sqlmodel import select

from app.integrations.protocols import IntegrationError
from app.notifications.claims import claim_due_deliveries
from app.notifications.models import Delivery
from tests.bookings.helpers import cancel_booking, create_accepted_booking, create_booking
from tests.chat.helpers import mark_conversation_read, send_message
from tests.helpers import (
    parse_bangkok_time,
    run_in_parallel,
    run_periodic_jobs,
    run_transaction,
    select_rows,
)
from tests.notifications.helpers import (
    deliver_after,
    list_notifications,
    notify_of_lesson,
    notify_wallet_credits,
)


def get_failed_email_count():
    return REGISTRY.get_sample_value("jangwa_failed_deliveries_total", {"channel": "email"}) or 0


def test_email_waits_30_seconds(client, emails, learner):
    notify_wallet_credits(client, learner)

    deliver_after(client, seconds=29)

    assert emails == []


def test_unread_notification_is_emailed_once(client, emails, learner):
    notify_wallet_credits(client, learner)

    deliver_after(client, seconds=30)
    deliver_after(client, hours=1)

    assert [email.subject for email in emails] == ["Money added to your wallet"]


def test_read_notification_is_not_emailed(client, emails, learner):
    notify_wallet_credits(client, learner)
    client.post("/notifications/read", headers=learner.headers)

    deliver_after(client, seconds=30)

    assert emails == []


def test_withdrawn_request_is_not_emailed_as_open(client, emails, learner, teacher):
    cancel_booking(client, learner, create_booking(client, learner, teacher))

    deliver_after(client, seconds=30)

    assert [email.subject for email in emails] == ["Lesson cancelled · Mon 1 Mar · 10:00"]


def test_series_request_is_emailed_after_its_first_week_is_cancelled(
    client, emails, learner, teacher
):
    cancel_booking(client, learner, create_booking(client, learner, teacher, weekCount=3))

    deliver_after(client, seconds=30)

    assert {email.subject for email in emails} == {
        "Lesson cancelled · Mon 1 Mar · 10:00",
        "New request for weekly lessons · Mon 8 Mar · 10:00",
    }


def test_payment_prompt_is_emailed_after_the_teacher_cancels_the_first_week(
    client, emails, learner, teacher
):
    cancel_booking(client, teacher, create_accepted_booking(client, learner, teacher, weekCount=3))

    deliver_after(client, seconds=30)

    assert "Accepted: pay to confirm · Mon 8 Mar · 10:00" in [email.subject for email in emails]


def test_delivery_is_dropped_after_its_deadline(client, clock, emails, learner, teacher):
    notify_of_lesson(client, teacher, learner, deadline_at=clock.get_time() + timedelta(hours=1))

    deliver_after(client, hours=1)

    assert emails == []


def test_reminder_is_dropped_once_the_lesson_starts(client, clock, emails, learner, teacher):
    clock.set_time(parse_bangkok_time("2027-03-01 09:00"))
    notify_of_lesson(client, learner, teacher, "reminder_hour")

    deliver_after(client, hours=1)

    assert emails == []


def test_account_with_only_a_phone_gets_an_sms(client, sms_messages, phone_user, learner):
    notify_of_lesson(client, phone_user, learner)

    deliver_after(client, seconds=30)

    assert [sms.phone for sms in sms_messages] == ["+66812345678"]


def test_reminder_is_not_sent_by_sms(client, sms_messages, phone_user, learner):
    notify_of_lesson(client, phone_user, learner, "reminder_day")

    deliver_after(client, seconds=30)

    assert sms_messages == []


def test_user_gets_at_most_10_sms_a_day(client, clock, sms_messages, phone_user, learner):
    for _ in range(30):
        notify_of_lesson(client, phone_user, learner)
    clock.advance_time(timedelta(seconds=30))

    run_in_parallel([lambda: deliver_after(client)] * 3)

    assert len(sms_messages) == 10


def test_sms_limit_ends_after_a_day(client, sms_messages, phone_user, learner):
    for _ in range(10):
        notify_of_lesson(client, phone_user, learner)
    deliver_after(client, seconds=30)
    notify_of_lesson(client, phone_user, learner)

    deliver_after(client, days=1)

    assert len(sms_messages) == 11


def test_chat_email_waits_10_minutes(client, emails, learner_phone, conversation_id):
    send_message(learner_phone, conversation_id)

    deliver_after(client, minutes=9)

    assert emails == []


def test_later_message_does_not_postpone_the_chat_email(
    client, emails, learner_phone, conversation_id
):
    send_message(learner_phone, conversation_id)
    deliver_after(client, minutes=9)
    send_message(learner_phone, conversation_id)

    deliver_after(client, minutes=1)

    assert [email.subject for email in emails] == ["New message"]


def test_unread_conversation_gets_no_second_email(client, emails, learner_phone, conversation_id):
    send_message(learner_phone, conversation_id)
    deliver_after(client, minutes=10)
    send_message(learner_phone, conversation_id)

    deliver_after(client, hours=1)

    assert len(emails) == 1


def test_conversation_is_emailed_again_after_it_was_read(
    client, emails, teacher, learner_phone, conversation_id
):
    send_message(learner_phone, conversation_id)
    deliver_after(client, minutes=10)
    mark_conversation_read(client, teacher, conversation_id, 1)
    send_message(learner_phone, conversation_id)

    deliver_after(client, minutes=10)

    assert len(emails) == 2


def test_reading_a_conversation_restarts_its_delay(
    client, emails, teacher, learner_phone, conversation_id
):
    send_message(learner_phone, conversation_id)
    mark_conversation_read(client, teacher, conversation_id, 1)
    deliver_after(client, minutes=9)
    send_message(learner_phone, conversation_id)

    deliver_after(client, minutes=9)

    assert emails == []


def test_retry_delay_doubles(client, integrations, emails, learner):
    notify_wallet_credits(client, learner)
    integrations.email_sender.error = IntegrationError("refused")
    deliver_after(client, seconds=30)
    deliver_after(client, seconds=30)
    integrations.email_sender.error = None

    deliver_after(client, seconds=59)
    early_count = len(emails)
    deliver_after(client, seconds=1)

    assert (early_count, len(emails)) == (0, 1)


def test_delivery_is_dropped_after_30_failures(client, integrations, learner):
    notify_wallet_credits(client, learner)
    integrations.email_sender.error = IntegrationError("refused")
    initial_count = get_failed_email_count()

    for _ in range(32):
        deliver_after(client, hours=1)

    assert get_failed_email_count() - initial_count == 30


def test_claim_of_a_crashed_instance_is_retried(client, clock, emails, learner):
    notify_wallet_credits(client, learner)
    clock.advance_time(timedelta(seconds=30))
    run_transaction(client, claim_due_deliveries)

    deliver_after(client, seconds=30)

    assert len(emails) == 1


def test_concurrent_jobs_send_each_delivery_once(client, clock, emails, learner, other_learner):
    notify_wallet_credits(client, learner, count=30)
    notify_wallet_credits(client, other_learner, count=30)
    clock.advance_time(timedelta(seconds=30))

    run_in_parallel([lambda: deliver_after(client)] * 4)

    assert len(emails) == len(set(emails)) == 60


def test_sent_delivery_is_pruned(client, clock, learner):
    notify_wallet_credits(client, learner)
    deliver_after(client, seconds=30)
    clock.advance_time(timedelta(days=3))

    run_periodic_jobs(client)

    assert select_rows(client, select(Delivery)) == []


def test_notification_is_pruned_after_180_days(client, clock, learner, teacher):
    clock.advance_time(timedelta(days=-181))
    notify_wallet_credits(client, learner)
    clock.advance_time(timedelta(days=2))
    notify_of_lesson(client, learner, teacher)
    clock.advance_time(timedelta(days=179))

    run_periodic_jobs(client)

    assert [item["kind"] for item in list_notifications(client, learner)] == ["booking_requested"]
