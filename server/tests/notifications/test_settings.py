import pytest

from tests.helpers import read_json, replace_integrations
from tests.notifications.helpers import (
    deliver_after,
    notify_of_lesson,
    notify_wallet_credits,
    set_group_enabled,
)


def get_settings(client, user):
    return read_json(client.get("/me/notification-settings", headers=user.headers))


def list_disabled_groups(client, user):
    return [row["group"] for row in get_settings(client, user)["groups"] if not row["isEnabled"]]


@pytest.fixture
def unsubscribe_url(client, emails, learner):
    notify_wallet_credits(client, learner)
    deliver_after(client, seconds=30)
    return emails[0].unsubscribe_url


def test_phone_account_lists_only_the_groups_that_go_by_sms(client, phone_user):
    settings = get_settings(client, phone_user)

    assert settings["channel"] == "sms"
    assert "reminders" not in [row["group"] for row in settings["groups"]]


def test_phone_account_has_no_channel_without_a_gateway(client, phone_user):
    replace_integrations(client, sms_sender=None)

    assert get_settings(client, phone_user) == {"channel": None, "groups": []}


def test_only_staff_have_the_queue_group(client, learner, admin):
    queue_setting = {"group": "staff_queues", "isEnabled": True}

    assert queue_setting in get_settings(client, admin)["groups"]
    assert queue_setting not in get_settings(client, learner)["groups"]


def test_disabled_group_is_not_emailed(client, emails, learner, teacher):
    set_group_enabled(client, learner, "reminders", False)
    notify_of_lesson(client, learner, teacher, "reminder_day")
    notify_wallet_credits(client, learner)

    deliver_after(client, seconds=30)

    assert [email.subject for email in emails] == ["Money added to your wallet"]


def test_group_can_be_enabled_again(client, learner):
    set_group_enabled(client, learner, "reminders", False)

    set_group_enabled(client, learner, "reminders", True)

    assert list_disabled_groups(client, learner) == []


def test_one_click_post_unsubscribes_and_can_be_repeated(client, learner, unsubscribe_url):
    client.post(unsubscribe_url, data={"List-Unsubscribe": "One-Click"})
    response = client.post(unsubscribe_url)

    assert "These e-mails are off" in response.text
    assert list_disabled_groups(client, learner) == ["payments"]


def test_opening_the_unsubscribe_link_only_asks(client, learner, unsubscribe_url):
    response = client.get(unsubscribe_url)

    assert "Stop these e-mails?" in response.text
    assert list_disabled_groups(client, learner) == []


def test_unsubscribe_link_is_invalid_for_another_user(
    client, learner, other_learner, unsubscribe_url
):
    response = client.post(unsubscribe_url.replace(learner.id, other_learner.id))

    assert response.status_code == 404
