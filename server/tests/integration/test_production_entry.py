import json
import subprocess

import pytest
from sqlalchemy import NullPool, create_engine
from websockets.sync.client import connect

from tests.auth.helpers import extract_code, request_code, verify_code
from tests.database import create_test_database
from tests.helpers import read_error, read_json
from tests.integration.clients import get_socket_url, open_api_client
from tests.integration.mailpit import SMTP_PORT, get_latest_email, run_mailpit
from tests.integration.processes import find_free_port, wait_until
from tests.integration.servers import build_server_command, get_server_log_path, run_api_server
from tests.settings import REQUIRED_VARIABLES

pytestmark = pytest.mark.integration

API_PORT = find_free_port()
STOPPED_KANNEL_PORT = find_free_port()


@pytest.fixture(scope="module")
def directory(tmp_path_factory):
    return tmp_path_factory.mktemp("production")


@pytest.fixture(scope="module")
def environment(directory):
    return REQUIRED_VARIABLES | {
        "DATABASE_URL": create_test_database("production"),
        "MEDIA_DIRECTORY": str(directory / "media"),
        "SMTP_PORT": str(SMTP_PORT),
        "SMTP_SECURITY": "none",
        "KANNEL_URL": f"http://127.0.0.1:{STOPPED_KANNEL_PORT}/?password=kannel-password",
    }


@pytest.fixture(scope="module")
def api(directory, environment):
    with (
        run_mailpit(directory),
        run_api_server(directory, API_PORT, environment),
        open_api_client(API_PORT) as api_client,
    ):
        yield api_client


@pytest.fixture
def missing_media_table(environment):
    """Makes a download raise an exception for which the server has no handler."""
    engine = create_engine(environment["DATABASE_URL"], poolclass=NullPool)
    with engine.connect() as connection:
        connection.exec_driver_sql("RENAME TABLE media_files TO renamed_media_files")
        yield
        connection.exec_driver_sql("RENAME TABLE renamed_media_files TO media_files")


def read_logs(directory):
    return get_server_log_path(directory, API_PORT).read_text()


def list_log_entries(directory):
    return [json.loads(line) for line in read_logs(directory).splitlines()]


def list_exception_request_ids(directory):
    entries = list_log_entries(directory)
    return [entry.get("request_id") for entry in entries if "exception" in entry]


def test_code_in_thai_arrives_by_smtp_and_signs_in(api):
    read_json(request_code(api, language="th"))

    email = get_latest_email()
    code = extract_code(email["Subject"])
    assert email["Text"].startswith(f"รหัสเข้าสู่ระบบ Jangwa ของคุณคือ {code}")
    assert verify_code(api, code).status_code == 200


def test_failed_sms_is_logged_as_json_without_the_request_url(api, directory):
    request_code(api, "+66812345678")

    causes = [entry.get("cause") for entry in list_log_entries(directory)]
    assert "Kannel request failed: ConnectError" in causes
    assert "812345678" not in read_logs(directory)
    assert "kannel-password" not in read_logs(directory)


def test_unexpected_error_is_logged_under_the_id_of_its_response(
    api, directory, missing_media_table
):
    response = api.get("/media/any-key")

    assert read_error(response) == (500, "internal_error")
    request_ids = wait_until(lambda: list_exception_request_ids(directory))
    assert request_ids == [response.headers["X-Request-Id"]]


def test_socket_handshake_logs_no_client_address(api, directory):
    with connect(get_socket_url(API_PORT)) as connection:
        host, port = connection.local_address

    assert f"{host}:{port}" not in read_logs(directory)


def test_missing_secret_stops_the_server_with_one_line(environment):
    result = subprocess.run(
        build_server_command(API_PORT),
        env=environment | {"SECRET_KEY": ""},
        capture_output=True,
        text=True,
    )

    assert result.returncode == 1
    assert result.stderr == "Invalid settings. SECRET_KEY: Field required\n"
