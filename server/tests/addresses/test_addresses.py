from collections import Counter
from functools import partial

import pytest

from tests.addresses.helpers import HOME, save_address
from tests.helpers import read_error, read_json, run_in_parallel


@pytest.fixture
def address_id(client, learner):
    return read_json(save_address(client, learner))["id"]


def list_addresses(client, user):
    return read_json(client.get("/me/addresses", headers=user.headers))["items"]


def test_saved_address_keeps_its_exact_position(client, learner, address_id):
    assert list_addresses(client, learner) == [HOME | {"id": address_id}]


def test_update_replaces_the_fields(client, learner, address_id):
    studio = {"name": "Studio", "address": "Ari Soi 2", "lat": 13.78, "lng": 100.54}

    client.put(f"/me/addresses/{address_id}", json=studio, headers=learner.headers)

    assert list_addresses(client, learner) == [studio | {"id": address_id}]


def test_deleted_address_leaves_the_list(client, learner, address_id):
    client.delete(f"/me/addresses/{address_id}", headers=learner.headers)

    assert list_addresses(client, learner) == []


def test_address_of_another_user_is_not_listed(client, other_learner, address_id):
    assert list_addresses(client, other_learner) == []


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
def test_address_of_another_user_cannot_be_changed(client, other_learner, address_id, method):
    response = client.request(
        method, f"/me/addresses/{address_id}", json=HOME, headers=other_learner.headers
    )

    assert read_error(response) == (404, "not_found")


def test_parallel_requests_save_at_most_20_addresses(client, learner):
    responses = run_in_parallel([partial(save_address, client, learner)] * 22)

    assert Counter(map(read_error, responses)) == {(201, None): 20, (422, "saved_address_limit"): 2}


def test_blank_name_is_refused(client, learner):
    assert read_error(save_address(client, learner, name="  ")) == (422, "invalid_input")
