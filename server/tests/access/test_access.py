import pytest

from tests.access.expectations import CALLERS, EXPECTED_STATUSES
from tests.access.resources import LEARNER_EMAIL, LESSON_ADDRESS, MESSAGE_TEXT, NOTE_TEXT
from tests.addresses.helpers import HOME
from tests.openapi import ROUTES
from tests.wallet.helpers import BANK_ACCOUNT

OWNER_ONLY_VALUES = [LEARNER_EMAIL, HOME["address"], BANK_ACCOUNT["accountNumber"]]
PARTY_ONLY_VALUES = [MESSAGE_TEXT, LESSON_ADDRESS, NOTE_TEXT]


def list_readable_values(scenario, caller):
    """Return the learner's private values that any GET route shows to `caller`."""
    bodies = "".join(
        scenario.send_valid_request(route, caller).text for route in ROUTES if route.method == "GET"
    )
    return [value for value in OWNER_ONLY_VALUES + PARTY_ONLY_VALUES if value in bodies]


def test_every_route_has_an_expectation():
    assert {str(route) for route in ROUTES} == EXPECTED_STATUSES.keys()


@pytest.mark.parametrize("route", ROUTES, ids=str)
def test_route_answers_each_caller_as_expected(scenario, route):
    statuses = {
        caller: scenario.send_valid_request(route, caller).status_code for caller in CALLERS
    }

    assert statuses == EXPECTED_STATUSES[str(route)]


def test_learner_reads_all_of_their_private_values(scenario):
    assert list_readable_values(scenario, "learner") == OWNER_ONLY_VALUES + PARTY_ONLY_VALUES


def test_unrelated_user_reads_no_private_value(scenario):
    assert list_readable_values(scenario, "unrelated") == []


def test_teacher_reads_only_the_values_of_their_lessons_and_chat(scenario):
    assert list_readable_values(scenario, "teacher") == PARTY_ONLY_VALUES


def test_admin_reads_no_message_or_lesson_note(scenario):
    assert {MESSAGE_TEXT, NOTE_TEXT}.isdisjoint(list_readable_values(scenario, "admin"))
