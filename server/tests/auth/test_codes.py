from collections import Counter
from datetime import timedelta
from functools import partial

import pytest
from sqlmodel import select

from app.auth.codes import store_code
from app.auth.models import SignInCode
from tests.auth.helpers import EMAIL, receive_code, verify_code
from tests.helpers import read_error, run_in_parallel, run_transaction, select_rows

CODE = "012345"
WRONG_CODE = "999999"


@pytest.fixture(autouse=True)
def stored_code(client):
    run_transaction(client, store_code, EMAIL, CODE)


@pytest.mark.parametrize("typed_code", ["012345", "012 345", "๐๑๒๓๔๕", "٠١٢٣٤٥"])
def test_code_is_accepted_as_people_type_it(client, typed_code):
    assert verify_code(client, typed_code).status_code == 200


def test_wrong_code_is_refused(client):
    assert read_error(verify_code(client, WRONG_CODE)) == (401, "code_incorrect")


def test_code_of_another_identifier_is_refused(client):
    assert read_error(verify_code(client, CODE, "leo@example.com")) == (401, "code_expired")


def test_code_works_once_among_parallel_requests(client):
    responses = run_in_parallel([partial(verify_code, client, CODE)] * 10)

    assert Counter(response.status_code for response in responses) == {200: 1, 401: 9}


def test_code_works_one_second_before_its_expiry(client, clock):
    clock.advance_time(timedelta(minutes=9, seconds=59))

    assert verify_code(client, CODE).status_code == 200


def test_code_expires_after_ten_minutes(client, clock):
    clock.advance_time(timedelta(minutes=10))

    assert read_error(verify_code(client, CODE)) == (401, "code_expired")


@pytest.mark.parametrize(("wrong_attempt_count", "expected_status"), [(4, 200), (5, 401)])
def test_code_allows_five_attempts(client, wrong_attempt_count, expected_status):
    for _ in range(wrong_attempt_count):
        verify_code(client, WRONG_CODE)

    assert verify_code(client, CODE).status_code == expected_status


def test_parallel_attempts_are_counted_atomically(client):
    responses = run_in_parallel([partial(verify_code, client, WRONG_CODE)] * 20)

    error_codes = Counter(response.json()["code"] for response in responses)
    assert error_codes == {"code_incorrect": 5, "code_expired": 15}


def test_resend_invalidates_the_previous_code(client):
    receive_code(client)

    assert read_error(verify_code(client, CODE)) == (401, "code_incorrect")


def test_resend_resets_the_attempt_count(client):
    for _ in range(5):
        verify_code(client, WRONG_CODE)

    assert verify_code(client, receive_code(client)).status_code == 200


def test_code_is_stored_as_a_hash(client):
    [code_hash] = select_rows(client, select(SignInCode.code_hash))

    assert code_hash.startswith("$pbkdf2-sha256$")
