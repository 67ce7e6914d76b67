import pytest

from app.blocks.errors import UserBlockedError
from app.blocks.service import ensure_not_blocked
from tests.blocks.helpers import block_user, put_block
from tests.factories import create_user
from tests.helpers import read_error, read_json, run_transaction


def list_blocked_names(client, user, **params):
    page = read_json(client.get("/blocks", params=params, headers=user.headers))
    return [item["name"] for item in page["items"]]


def test_blocking_twice_lists_the_user_once(client, learner, teacher):
    block_user(client, learner, teacher)
    block_user(client, learner, teacher)

    assert list_blocked_names(client, learner) == ["Ploy S."]


def test_unblocking_removes_the_user_from_the_list(client, learner, teacher):
    block_user(client, learner, teacher)

    client.delete(f"/blocks/{teacher.id}", headers=learner.headers)

    assert list_blocked_names(client, learner) == []


def test_blocked_user_cannot_remove_the_block(client, learner, teacher):
    block_user(client, learner, teacher)

    client.delete(f"/blocks/{learner.id}", headers=teacher.headers)

    assert list_blocked_names(client, learner) == ["Ploy S."]


def test_block_applies_in_the_opposite_direction(client, learner, teacher):
    block_user(client, learner, teacher)

    with pytest.raises(UserBlockedError):
        run_transaction(client, ensure_not_blocked, teacher.id, learner.id)


def test_blocking_oneself_is_refused(client, learner):
    assert read_error(put_block(client, learner, learner)) == (422, "invalid_input")


def test_second_page_continues_after_the_first(client, learner):
    for index in range(22):
        block_user(client, learner, create_user(client, name=f"User {index}"))
    first_page = read_json(client.get("/blocks", headers=learner.headers))

    names = list_blocked_names(client, learner, cursor=first_page["nextCursor"])

    assert names == ["User 1", "User 0"]


def test_malformed_cursor_is_refused(client, learner):
    response = client.get("/blocks", params={"cursor": "ก"}, headers=learner.headers)

    assert read_error(response) == (422, "invalid_input")
