from collections import Counter
from datetime import timedelta
from functools import partial

from app.auth.rate_limits import reserve_code_request
from app.integrations.protocols import IntegrationError
from tests.auth.helpers import request_code
from tests.helpers import read_error, read_json, run_in_parallel, run_periodic_jobs, run_transaction

# The address that Starlette's test client reports.
TEST_CLIENT_ADDRESS = "testclient"


def exhaust_client_limit(transaction, client_address):
    for index in range(100):
        assert reserve_code_request(transaction, f"user{index}@example.com", client_address) == 0


def exhaust_destination_limit(client, clock):
    """Leaves the clock 150 s after the first code, and so 3,450 s before it is an hour old."""
    for _ in range(5):
        read_json(request_code(client))
        clock.advance_time(timedelta(seconds=30))


def test_resend_within_30_seconds_names_the_remaining_time(client, clock):
    request_code(client)
    clock.advance_time(timedelta(seconds=12))

    response = request_code(client)

    assert read_error(response) == (429, "code_rate_limited")
    assert response.headers["Retry-After"] == "18"


def test_spellings_of_one_address_share_a_limit(client):
    request_code(client, "hana@example.com")

    assert request_code(client, " HANA@example.com").status_code == 429


def test_sixth_code_waits_until_the_first_is_an_hour_old(client, clock):
    exhaust_destination_limit(client, clock)

    assert request_code(client).headers["Retry-After"] == "3450"


def test_sixth_code_is_sent_once_the_first_is_an_hour_old(client, clock):
    exhaust_destination_limit(client, clock)
    clock.advance_time(timedelta(seconds=3450))

    assert request_code(client).status_code == 200


def test_clean_up_job_keeps_an_unexpired_limit(client, clock):
    exhaust_destination_limit(client, clock)
    clock.advance_time(timedelta(minutes=30))

    run_periodic_jobs(client)

    assert request_code(client).status_code == 429


def test_client_address_is_limited_to_100_codes_an_hour(client):
    run_transaction(client, exhaust_client_limit, TEST_CLIENT_ADDRESS)

    assert request_code(client).headers["Retry-After"] == "3600"


def test_limit_of_another_client_address_does_not_apply(client):
    run_transaction(client, exhaust_client_limit, "192.0.2.1")

    assert request_code(client).status_code == 200


def test_parallel_requests_send_one_code(client):
    responses = run_in_parallel([partial(request_code, client)] * 20)

    assert Counter(response.status_code for response in responses) == {200: 1, 429: 19}


def test_failed_delivery_can_be_retried_at_once(client, integrations):
    integrations.email_sender.error = IntegrationError("refused")
    request_code(client)
    integrations.email_sender.error = None

    assert request_code(client).status_code == 200
