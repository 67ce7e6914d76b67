from functools import partial

import pytest

from tests.addresses.helpers import HOME
from tests.bookings.helpers import create_paid_booking
from tests.helpers import format_instant, read_error, read_json, run_in_parallel
from tests.learner_profiles.helpers import MINT
from tests.openapi import ROUTES
from tests.wallet.helpers import credit_wallet, post_withdrawal

CREATING_ROUTES = [route for route in ROUTES if "201" in route.operation["responses"]]


def post_with_key(client, user, path, body):
    return client.post(path, json=body, headers=user.headers | {"Idempotency-Key": "key-1"})


def count_created_rows(client, user, path, body):
    """Send the request twice at the same moment, and count the distinct ids in the responses."""
    responses = run_in_parallel([partial(post_with_key, client, user, path, body)] * 2)
    return len({read_json(response)["id"] for response in responses})


@pytest.mark.parametrize("route", CREATING_ROUTES, ids=str)
def test_creating_route_takes_an_idempotency_key(route):
    assert "Idempotency-Key" in [parameter["name"] for parameter in route.parameters]


def test_retried_address_is_saved_once(client, learner):
    assert count_created_rows(client, learner, "/me/addresses", HOME) == 1


def test_retried_learner_profile_is_saved_once(client, learner):
    assert count_created_rows(client, learner, "/me/learner-profiles", MINT) == 1


def test_retried_report_is_filed_once(client, learner, teacher):
    body = {"targetKind": "user", "targetId": teacher.id, "category": "spam"}

    assert count_created_rows(client, learner, "/reports", body) == 1


def test_retried_proposal_is_made_once(client, learner, teacher):
    booking = create_paid_booking(client, learner, teacher)
    body = {"newStartAt": format_instant("2027-03-08 10:00")}

    assert count_created_rows(client, learner, f"/bookings/{booking['id']}/reschedules", body) == 1


def test_edited_retry_of_a_saved_address_is_refused(client, learner):
    post_with_key(client, learner, "/me/addresses", HOME)

    response = post_with_key(client, learner, "/me/addresses", HOME | {"name": "Condo"})

    assert read_error(response) == (409, "idempotency_key_reused")


def test_key_of_a_refused_request_serves_the_corrected_one(client, learner):
    credit_wallet(client, learner, 10_000)
    post_withdrawal(client, learner, 20_000, idempotency_key="key-1")

    assert post_withdrawal(client, learner, 10_000, idempotency_key="key-1").status_code == 201
