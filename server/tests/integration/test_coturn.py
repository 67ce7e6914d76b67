import subprocess
from datetime import UTC, datetime, timedelta

import pytest

from tests.bookings.helpers import create_accepted_booking
from tests.calls.helpers import get_ice_servers
from tests.factories import renew_session
from tests.helpers import read_json
from tests.integration.processes import WAIT_TIMEOUT_SECONDS, find_free_port, run_process
from tests.settings import create_test_settings

pytestmark = pytest.mark.integration

TURN_PORT = find_free_port()
TURN_SECRET = "test-turn-secret-0123456789-abcdefghij"


@pytest.fixture
def settings(database_url, tmp_path):
    turn_url = f"turn:127.0.0.1:{TURN_PORT}"
    return create_test_settings(database_url, tmp_path, turn_url=turn_url, turn_secret=TURN_SECRET)


@pytest.fixture(autouse=True)
def coturn(tmp_path):
    command = [
        "turnserver",
        *("-n", "--no-cli", "--no-tls", "--no-dtls", "--no-rfc5780", "--log-file=stdout"),
        *("--listening-ip=127.0.0.1", f"--listening-port={TURN_PORT}", "--allow-loopback-peers"),
        "--relay-ip=127.0.0.1",
        # As behind NAT: the relay has a public alias, and its own network is denied to users.
        *("--external-ip=127.0.0.2/127.0.0.1", "--denied-peer-ip=127.0.0.0-127.255.255.255"),
        *("--use-auth-secret", f"--static-auth-secret={TURN_SECRET}", "--realm=example.com"),
        *(f"--pidfile={tmp_path / 'coturn.pid'}", f"--userdb={tmp_path / 'coturn.db'}"),
    ]
    with run_process(command, ports=[TURN_PORT], log_path=tmp_path / "coturn.log"):
        yield


@pytest.fixture
def issue_credentials(client, clock, learner, teacher, conversation_id):
    """A function that returns credentials of an `age` on the system clock, which coturn reads."""
    create_accepted_booking(client, learner, teacher)

    def get_ice_server(age):
        clock.set_time(datetime.now(UTC) - age)
        response = get_ice_servers(client, renew_session(client, learner), conversation_id)
        [ice_server] = read_json(response)["iceServers"]
        return ice_server

    return get_ice_server


def relay_packets(ice_server, *options):
    """Send packets through coturn with these credentials, and return the client's report."""
    command = [
        "turnutils_uclient",
        # Between two clients, without RTCP, one message each.
        *("-y", "-c", "-n", "1"),
        *("-u", ice_server["username"], "-w", ice_server["credential"]),
        *options,
        *("-L", "127.0.0.1", "-p", str(TURN_PORT), "127.0.0.1"),
    ]
    result = subprocess.run(command, capture_output=True, text=True, timeout=WAIT_TIMEOUT_SECONDS)
    return result.stdout


def test_coturn_relays_with_the_issued_credentials(issue_credentials):
    ice_server = issue_credentials(age=timedelta(0))

    assert "Total lost packets 0" in relay_packets(ice_server)


def test_coturn_relays_over_tcp(issue_credentials):
    ice_server = issue_credentials(age=timedelta(0))

    assert "Total lost packets 0" in relay_packets(ice_server, "-t")


def test_coturn_refuses_credentials_older_than_an_hour(issue_credentials):
    ice_server = issue_credentials(age=timedelta(minutes=61))

    assert "Cannot complete Allocation" in relay_packets(ice_server)
