import pytest

from tests.account.helpers import delete_account
from tests.auth.helpers import EMAIL, sign_in
from tests.blocks.helpers import block_user
from tests.chat.helpers import post_conversation
from tests.factories import SignedInUser, create_user
from tests.helpers import read_error, read_json
from tests.recovery.helpers import change_identifier


def sign_up(client, identifier):
    result = sign_in(client, identifier)
    return SignedInUser(id=result["user"]["id"], name="", token=result["token"])


def list_blocked_ids(client, user):
    return [item["id"] for item in read_json(client.get("/blocks", headers=user.headers))["items"]]


@pytest.mark.parametrize(("column", "identifier"), [("email", EMAIL), ("phone", "+66812345678")])
def test_block_follows_the_identifier_to_a_new_account(client, teacher, column, identifier):
    user = create_user(client, **{column: identifier})
    block_user(client, teacher, user)
    delete_account(client, user)

    new_user = sign_up(client, identifier)

    assert read_error(post_conversation(client, new_user, teacher)) == (403, "user_blocked")


def test_block_does_not_reach_another_identifier(client, teacher):
    user = create_user(client, email=EMAIL)
    block_user(client, teacher, user)
    delete_account(client, user)

    sign_up(client, "mali@example.com")

    assert list_blocked_ids(client, teacher) == []


def test_unblocking_an_account_frees_its_earlier_identifier(client, teacher):
    user = create_user(client, email=EMAIL)
    block_user(client, teacher, user)
    change_identifier(client, user, "mali@example.com")
    client.delete(f"/blocks/{user.id}", headers=teacher.headers)

    sign_up(client, EMAIL)

    assert list_blocked_ids(client, teacher) == []


def test_block_follows_a_replaced_identifier_to_a_new_account(client, teacher):
    user = create_user(client, email=EMAIL)
    block_user(client, teacher, user)
    change_identifier(client, user, "mali@example.com")

    new_user = sign_up(client, EMAIL)

    assert set(list_blocked_ids(client, teacher)) == {user.id, new_user.id}


def test_block_follows_the_identifier_to_an_account_that_adds_it(client, teacher, learner):
    user = create_user(client, email=EMAIL)
    block_user(client, teacher, user)
    delete_account(client, user)

    change_identifier(client, learner, EMAIL)

    assert list_blocked_ids(client, teacher) == [learner.id]
