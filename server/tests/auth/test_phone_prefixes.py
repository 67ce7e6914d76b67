import pytest

from app.auth.codes import store_code
from app.integrations.protocols import IntegrationError
from tests.auth.helpers import JAPANESE_PHONE, request_code, sign_in, verify_code
from tests.factories import create_user
from tests.helpers import read_error, run_transaction, wait_for_background_tasks


def list_answers(client, phone):
    """Return what a stranger can observe: a request, its repeat and an incorrect code."""
    responses = [
        request_code(client, phone),
        request_code(client, phone),
        verify_code(client, "0", phone),
    ]
    return [(response.status_code, response.json()) for response in responses]


def test_new_foreign_phone_gets_no_sms(client, integrations):
    request_code(client, JAPANESE_PHONE)

    wait_for_background_tasks(client)

    assert integrations.sms_sender.messages == []


def test_existing_foreign_phone_signs_in(client):
    user = create_user(client, phone=JAPANESE_PHONE)

    assert sign_in(client, JAPANESE_PHONE)["user"]["id"] == user.id


@pytest.mark.parametrize("sender_error", [None, IntegrationError("refused")])
def test_answers_do_not_reveal_the_account_of_a_foreign_phone(client, integrations, sender_error):
    create_user(client, phone=JAPANESE_PHONE)
    integrations.sms_sender.error = sender_error

    assert list_answers(client, JAPANESE_PHONE) == list_answers(client, "+819087654321")


def test_correct_code_creates_no_account_for_a_foreign_phone(client):
    run_transaction(client, store_code, JAPANESE_PHONE, "123456")

    response = verify_code(client, "123456", JAPANESE_PHONE)

    assert read_error(response) == (422, "phone_country_unsupported")


@pytest.mark.parametrize("phone_prefixes", ["+66, +81", "+"])
def test_phone_with_a_listed_prefix_signs_up(client, settings, phone_prefixes):
    settings.phone_prefixes = phone_prefixes

    assert sign_in(client, JAPANESE_PHONE)["user"]["phone"] == JAPANESE_PHONE
