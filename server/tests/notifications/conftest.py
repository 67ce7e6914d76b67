import pytest

from tests.factories import create_user


@pytest.fixture
def emails(integrations):
    return integrations.email_sender.messages


@pytest.fixture
def sms_messages(integrations):
    return integrations.sms_sender.messages


@pytest.fixture
def phone_user(client):
    return create_user(client, name="Anan", email=None, phone="+66812345678")
