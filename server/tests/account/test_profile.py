import pytest

from tests.account.helpers import get_account, update_account
from tests.helpers import read_error, read_json
from tests.media.helpers import upload_photo


def set_avatar(client, user, photo):
    return client.put("/me/avatar", json={"fileKey": photo["fileKey"]}, headers=user.headers)


def test_update_changes_only_the_given_field(client, learner):
    update_account(client, learner, language="ja")

    account = get_account(client, learner)
    assert (account["name"], account["language"]) == ("Hana", "ja")


def test_pasted_name_is_stored_on_one_line_without_control_characters(client, learner):
    update_account(client, learner, name=" \u202aครูพี่ปุ๊กกี้\n  S.\u202c ")

    assert get_account(client, learner)["name"] == "ครูพี่ปุ๊กกี้ S."


@pytest.mark.parametrize("name", ["  ", "\u200b", "\u3164", "\uffa0 \u115f", "ก" * 81])
def test_invisible_or_overlong_name_is_refused(client, learner, name):
    assert read_error(update_account(client, learner, name=name)) == (422, "invalid_input")


def test_update_cannot_change_the_role(client, learner):
    update_account(client, learner, role="admin")

    assert get_account(client, learner)["role"] == "learner"


def test_avatar_is_served_without_a_token(client, learner):
    set_avatar(client, learner, upload_photo(client, learner, "avatar"))

    assert client.get(get_account(client, learner)["avatarUrl"]).status_code == 200


def test_photo_of_another_user_cannot_become_the_avatar(client, learner, other_learner):
    photo = upload_photo(client, other_learner, "avatar")

    assert read_error(set_avatar(client, learner, photo)) == (404, "file_unavailable")


def test_deleting_the_avatar_clears_its_url(client, learner):
    read_json(set_avatar(client, learner, upload_photo(client, learner, "avatar")))

    client.delete("/me/avatar", headers=learner.headers)

    assert get_account(client, learner)["avatarUrl"] is None
