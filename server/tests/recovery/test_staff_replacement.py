import pytest

from tests.admin.helpers import list_staff_actions
from tests.auth.helpers import JAPANESE_PHONE, PHONE, sign_in
from tests.factories import create_user
from tests.helpers import START_TIME, read_error
from tests.recovery.helpers import NEW_EMAIL, NEW_PHONE, replace_identifier


def test_replacement_reaches_the_account(client, admin, user):
    replace_identifier(client, admin, user, NEW_PHONE)

    assert sign_in(client, NEW_PHONE)["user"]["id"] == user.id


def test_replacement_ends_the_sessions(client, admin, user):
    replace_identifier(client, admin, user, NEW_PHONE)

    assert read_error(client.get("/me", headers=user.headers)) == (401, "unauthenticated")


def test_repeated_replacement_is_logged_once_with_its_reason(client, admin, user):
    replace_identifier(client, admin, user, NEW_PHONE)
    replace_identifier(client, admin, user, NEW_PHONE)

    [action] = list_staff_actions(client, admin)
    assert (action["kind"], action["reason"]) == ("replace_identifier", "Lost SIM")


def test_identifier_of_an_admin_cannot_be_replaced(client, admin):
    colleague = create_user(client, role="admin")

    assert read_error(replace_identifier(client, admin, colleague, NEW_EMAIL)) == (403, "forbidden")


def test_deleted_account_gets_no_identifier(client, admin):
    user = create_user(client, email=None, deleted_at=START_TIME)

    assert read_error(replace_identifier(client, admin, user, NEW_EMAIL)) == (404, "not_found")


@pytest.mark.parametrize(
    ("identifier", "expected_error"),
    [
        (PHONE, (409, "identifier_in_use")),
        (JAPANESE_PHONE, (422, "phone_country_unsupported")),
        ("hana@example", (422, "invalid_identifier")),
    ],
)
def test_unusable_replacement_is_refused(client, admin, user, learner, identifier, expected_error):
    assert read_error(replace_identifier(client, admin, learner, identifier)) == expected_error
