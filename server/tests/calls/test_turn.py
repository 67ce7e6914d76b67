import pytest

from app.calls.turn import list_turn_urls
from tests.calls.helpers import get_ice_servers
from tests.factories import create_user
from tests.helpers import read_error, read_json
from tests.settings import create_test_settings


@pytest.fixture
def settings(database_url, tmp_path):
    return create_test_settings(
        database_url,
        tmp_path,
        turn_url="turn:turn.example.com:3478",
        turn_secret="test-turn-secret-0123456789-abcdefghij",
    )


@pytest.fixture
def learner(client):
    return create_user(client, id="learner-1")


def test_credentials_are_signed_and_expire_after_an_hour(
    client, accepted_booking, learner, conversation_id
):
    response = get_ice_servers(client, learner, conversation_id)

    assert read_json(response)["iceServers"] == [
        {
            "urls": ["turn:turn.example.com:3478", "turn:turn.example.com:3478?transport=tcp"],
            # The Unix time of 10:00 in Bangkok, an hour after START_TIME.
            "username": "1803610800:learner-1",
            "credential": "wbR4VWmzdcNBdm+sWDaal/XCsyI=",
        }
    ]


@pytest.mark.parametrize("url", ["turns:example.com:443", "turn:example.com?transport=udp"])
def test_url_that_determines_its_transport_gets_no_fallback(url):
    assert list_turn_urls(url) == [url]


def test_user_who_may_not_call_gets_no_credentials(client, learner, conversation_id):
    response = get_ice_servers(client, learner, conversation_id)

    assert read_error(response) == (403, "call_not_allowed")


def test_list_is_empty_without_a_turn_server(
    client, settings, accepted_booking, learner, conversation_id
):
    settings.turn_url = settings.turn_secret = None

    assert read_json(get_ice_servers(client, learner, conversation_id)) == {"iceServers": []}
