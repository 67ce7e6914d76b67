"""A refusal names its limit. Each domain's tests cover the boundaries of its own limits."""

import json

import pytest

from tests.helpers import read_error
from tests.teachers.helpers import update_profile

BODY_LIMIT_ERROR = {
    "code": "payload_too_large",
    "message": "request body exceeds MAX_JSON_BODY_BYTES=65536",
}


def build_padded_body(size_bytes):
    return json.dumps({"name": "Hana"}).ljust(size_bytes).encode()


def patch_account(client, user, content):
    headers = user.headers | {"Content-Type": "application/json"}
    return client.patch("/me", content=content, headers=headers)


def test_body_of_exactly_64_kilobytes_is_accepted(client, learner):
    assert patch_account(client, learner, build_padded_body(65_536)).status_code == 200


def test_body_one_byte_over_64_kilobytes_is_refused(client, learner):
    response = patch_account(client, learner, build_padded_body(65_537))

    assert (response.status_code, response.json()) == (413, BODY_LIMIT_ERROR)


def test_json_body_without_a_content_length_is_limited(client, learner):
    response = patch_account(client, learner, iter([build_padded_body(65_537)]))

    assert (response.status_code, response.json()) == (413, BODY_LIMIT_ERROR)


def test_refusal_of_a_long_name_names_the_limit(client, learner):
    response = patch_account(client, learner, json.dumps({"name": "a" * 81}))

    assert response.json()["message"] == "body.name: String should have at most 80 characters"


@pytest.mark.parametrize(
    ("fields", "expected_limit"),
    [
        ({"bio": "a" * 2001}, "at most 2000 characters"),
        ({"subjects": [{"subject": "piano", "pricePerHourSatang": 4_999}]}, "equal to 5000"),
        ({"subjects": [{"subject": "piano", "pricePerHourSatang": 2_000_001}]}, "equal to 2000000"),
    ],
)
def test_refusal_of_a_profile_names_the_limit(client, teacher, fields, expected_limit):
    response = update_profile(client, teacher, **fields)

    assert read_error(response) == (422, "invalid_input")
    assert response.json()["message"].endswith(expected_limit)
