from datetime import timedelta

import pytest

from app.integrations.protocols import IntegrationError
from tests.auth.helpers import EMAIL, PHONE, receive_code, request_code, sign_in, verify_code
from tests.factories import create_user
from tests.helpers import START_TIME, read_error, read_json, replace_integrations


def test_first_sign_in_creates_an_unnamed_learner(client):
    result = sign_in(client, PHONE, language="th")

    account = read_json(client.get("/me", headers={"Authorization": f"Bearer {result['token']}"}))

    assert account == {
        "id": result["user"]["id"],
        "name": "",
        "avatarUrl": None,
        "role": "learner",
        "language": "th",
        "phone": "+66812345678",
        "email": None,
        "acceptedTermsVersion": None,
    }


def test_letter_case_and_outer_spaces_reach_the_same_account(client):
    user = create_user(client, email=EMAIL)

    assert sign_in(client, "  Hana@Example.COM ")["user"]["id"] == user.id


def test_sign_in_keeps_the_language_of_an_existing_account(client):
    create_user(client, email=EMAIL, language="ja")

    assert sign_in(client, language="th")["user"]["language"] == "ja"


def test_code_is_sent_in_the_requested_language(client, integrations):
    request_code(client, PHONE, language="th")

    assert integrations.sms_sender.messages[0].text.startswith("รหัส Jangwa ของคุณคือ")


def test_code_request_does_not_reveal_an_account(client):
    create_user(client, email="active@example.com")
    create_user(client, email="suspended@example.com", suspended_at=START_TIME)
    identifiers = ["active@example.com", "suspended@example.com", "unknown@example.com"]

    bodies = [read_json(request_code(client, identifier)) for identifier in identifiers]

    assert bodies == [{"resendAfterSeconds": 30}] * 3


def test_suspended_account_is_refused_after_a_correct_code(client):
    create_user(client, email=EMAIL, suspended_at=START_TIME)

    assert read_error(verify_code(client, receive_code(client))) == (403, "account_suspended")


def test_phone_with_a_trunk_zero_is_refused(client):
    assert read_error(request_code(client, "+660812345678")) == (422, "invalid_identifier")


def test_phone_is_refused_without_an_sms_sender(client):
    replace_integrations(client, sms_sender=None)

    assert read_error(request_code(client, PHONE)) == (422, "phone_sign_in_unavailable")


@pytest.mark.parametrize("identifier", [EMAIL, PHONE])
def test_failed_delivery_is_reported(client, integrations, identifier):
    integrations.email_sender.error = integrations.sms_sender.error = IntegrationError("refused")

    assert read_error(request_code(client, identifier)) == (503, "code_delivery_failed")


def test_failed_resend_keeps_the_delivered_code_valid(client, clock, integrations):
    code = receive_code(client)
    clock.advance_time(timedelta(seconds=30))
    integrations.email_sender.error = IntegrationError("refused")

    request_code(client)

    assert verify_code(client, code).status_code == 200


def test_refused_phone_does_not_count_towards_the_rate_limit(client):
    replace_integrations(client, sms_sender=None)
    request_code(client, PHONE)

    assert read_error(request_code(client, PHONE)) == (422, "phone_sign_in_unavailable")
