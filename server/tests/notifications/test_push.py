import anyio
import pytest
from structlog.testing import capture_logs

from app.notifications.kinds import NotificationKind
from app.notifications.service import notify_user
from tests.bookings.helpers import create_accepted_booking
from tests.calls.helpers import send_offer
from tests.helpers import run_transaction
from tests.notifications.helpers import (
    deliver_after,
    get_unread_notification_count,
    notify_wallet_credits,
    register_device_token,
)


def test_push_carries_the_title_and_body(client, integrations, learner):
    register_device_token(client, learner)

    notify_wallet_credits(client, learner)

    assert integrations.push_sender.messages == [
        ("device-1", "Money added to your wallet", "฿1 was added to your wallet.")
    ]


def test_rolled_back_notification_is_not_pushed(client, integrations, learner):
    register_device_token(client, learner)

    def notify_and_fail(transaction):
        notify_user(transaction, learner.id, NotificationKind.APPLICATION_APPROVED)
        raise RuntimeError("failure after notify_user")

    with pytest.raises(RuntimeError):
        run_transaction(client, notify_and_fail)

    assert integrations.push_sender.messages == []


def test_token_belongs_to_the_last_account_that_registered_it(
    client, integrations, learner, other_learner
):
    register_device_token(client, learner)
    register_device_token(client, other_learner)

    notify_wallet_credits(client, learner)

    assert integrations.push_sender.messages == []


def test_new_token_replaces_the_previous_token_of_the_session(client, integrations, learner):
    register_device_token(client, learner, "old-token")
    register_device_token(client, learner, "new-token")

    notify_wallet_credits(client, learner)

    assert [push.token for push in integrations.push_sender.messages] == ["new-token"]


def test_sign_out_deletes_the_token(client, integrations, learner):
    register_device_token(client, learner)
    client.post("/auth/sign-out", headers=learner.headers)

    notify_wallet_credits(client, learner)

    assert integrations.push_sender.messages == []


def test_failed_push_keeps_the_inbox_row(client, integrations, learner):
    register_device_token(client, learner)
    integrations.push_sender.error = RuntimeError("unavailable")

    notify_wallet_credits(client, learner)

    assert get_unread_notification_count(client, learner) == 1


def test_failed_push_is_logged_without_the_token(client, integrations, learner):
    register_device_token(client, learner, "device-1")
    integrations.push_sender.error = RuntimeError("device-1 is not registered")

    with capture_logs() as log_entries:
        notify_wallet_credits(client, learner)

    assert [entry["event"] for entry in log_entries] == ["push_failed"]
    assert "device-1" not in str(log_entries)


def test_hanging_push_times_out(monkeypatch, client, integrations, learner):
    register_device_token(client, learner)
    monkeypatch.setattr("app.notifications.attempts.SEND_TIMEOUT_SECONDS", 0.1)
    monkeypatch.setattr(integrations.push_sender, "send", lambda *fields: anyio.sleep_forever())

    with capture_logs() as log_entries:
        notify_wallet_credits(client, learner)

    assert [entry["event"] for entry in log_entries] == ["push_failed"]


def test_sent_push_is_not_repeated(client, integrations, learner):
    register_device_token(client, learner)
    notify_wallet_credits(client, learner)

    deliver_after(client, hours=1)

    assert len(integrations.push_sender.messages) == 1


def test_failed_push_is_retried(client, integrations, learner):
    register_device_token(client, learner)
    integrations.push_sender.error = RuntimeError("unavailable")
    notify_wallet_credits(client, learner)
    integrations.push_sender.error = None

    deliver_after(client, seconds=30)

    assert integrations.push_sender.messages == [
        ("device-1", "Money added to your wallet", "฿1 was added to your wallet.")
    ]


def test_retry_skips_a_phone_that_changed_accounts(client, integrations, learner, other_learner):
    register_device_token(client, learner)
    integrations.push_sender.error = RuntimeError("unavailable")
    notify_wallet_credits(client, learner)
    integrations.push_sender.error = None
    register_device_token(client, other_learner)

    deliver_after(client, seconds=30)

    assert integrations.push_sender.messages == []


def test_incoming_call_is_pushed(
    client, integrations, learner, teacher, learner_phone, conversation_id
):
    create_accepted_booking(client, learner, teacher, paymentMethod="cash")
    register_device_token(client, teacher)

    send_offer(learner_phone, conversation_id, kind="video")
    learner_phone.take_event("call.ringing")

    assert integrations.push_sender.messages == [("device-1", "Hana", "Incoming video call")]
