import pytest

from app.auth.rate_limits import RESEND_INTERVAL
from tests.auth.helpers import EMAIL, JAPANESE_PHONE, PHONE, receive_code, sign_in
from tests.factories import create_user
from tests.helpers import read_error, read_json, replace_integrations
from tests.recovery.helpers import (
    NEW_EMAIL,
    NEW_PHONE,
    change_identifier,
    post_identifier,
    remove_identifier,
)


def test_added_email_and_existing_phone_reach_one_account(client, clock):
    user = create_user(client, email=None, phone=PHONE)

    read_json(change_identifier(client, user, "Hana@Example.com"))

    clock.advance_time(RESEND_INTERVAL)
    assert sign_in(client, EMAIL)["user"]["id"] == user.id
    assert sign_in(client, PHONE)["user"]["id"] == user.id


def test_new_phone_replaces_only_the_phone(client, user):
    account = read_json(change_identifier(client, user, NEW_PHONE))

    assert (account["email"], account["phone"]) == (EMAIL, NEW_PHONE)


def test_replaced_phone_no_longer_reaches_the_account(client, user):
    read_json(change_identifier(client, user, NEW_PHONE))

    assert sign_in(client, PHONE)["user"]["id"] != user.id


def test_repeated_change_succeeds_with_the_used_code(client, user):
    code = receive_code(client, NEW_EMAIL)
    post_identifier(client, user, NEW_EMAIL, code)

    assert read_json(post_identifier(client, user, NEW_EMAIL, code))["email"] == NEW_EMAIL


def test_code_of_another_identifier_is_refused(client, user):
    code = receive_code(client, EMAIL)

    assert read_error(post_identifier(client, user, NEW_EMAIL, code)) == (422, "code_expired")


def test_five_incorrect_codes_invalidate_the_code(client, user):
    code = receive_code(client, NEW_EMAIL)
    for _ in range(5):
        post_identifier(client, user, NEW_EMAIL, "0")

    assert read_error(post_identifier(client, user, NEW_EMAIL, code)) == (422, "code_expired")


@pytest.mark.parametrize("identifier", [EMAIL, NEW_EMAIL], ids=["registered", "unregistered"])
def test_incorrect_code_does_not_reveal_an_account(client, user, learner, identifier):
    receive_code(client, identifier)

    assert read_error(post_identifier(client, learner, identifier, "0")) == (422, "code_incorrect")


def test_identifier_of_another_account_is_refused_after_its_code(client, user, learner):
    assert read_error(change_identifier(client, learner, PHONE)) == (409, "identifier_in_use")


def test_unlisted_phone_cannot_be_added(client, user):
    response = post_identifier(client, user, JAPANESE_PHONE, "123456")

    assert read_error(response) == (422, "phone_country_unsupported")


def test_sixth_change_in_an_hour_is_refused(client, user):
    for index in range(5):
        read_json(change_identifier(client, user, f"hana{index}@example.com"))

    response = change_identifier(client, user, NEW_EMAIL)

    assert read_error(response) == (429, "identifier_change_rate_limited")


@pytest.mark.parametrize("kind", ["email", "phone"])
def test_one_of_two_identifiers_can_be_removed(client, user, kind):
    assert read_json(remove_identifier(client, user, kind))[kind] is None


@pytest.mark.parametrize(("first_kind", "last_kind"), [("email", "phone"), ("phone", "email")])
def test_last_identifier_cannot_be_removed(client, user, first_kind, last_kind):
    remove_identifier(client, user, first_kind)

    assert read_error(remove_identifier(client, user, last_kind)) == (409, "identifier_required")


def test_email_cannot_be_removed_without_an_sms_sender(client, user):
    replace_integrations(client, sms_sender=None)

    assert read_error(remove_identifier(client, user, "email")) == (409, "identifier_required")


def test_admin_cannot_remove_their_email(client):
    admin = create_user(client, role="admin", phone=PHONE)

    assert read_error(remove_identifier(client, admin, "email")) == (409, "identifier_required")
