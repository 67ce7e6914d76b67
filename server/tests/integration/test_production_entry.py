import json
import subprocess
import sys

import httpx2
import pytest

from tests.auth.helpers import extract_code, request_code, verify_code
from tests.database import create_test_database
from tests.helpers import read_json
from tests.integration.mailpit import SMTP_PORT, get_latest_email, run_mailpit
from tests.integration.processes import BASE_PORT, run_process
from tests.settings import REQUIRED_VARIABLES

pytestmark = pytest.mark.integration

API_PORT = BASE_PORT + 16
STOPPED_KANNEL_PORT = BASE_PORT + 17
SERVER_COMMAND = [sys.executable, "-m", "uvicorn", "app.main:app", "--port", str(API_PORT)]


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
    log_path = directory / "server.log"
    with (
        run_mailpit(directory),
        run_process(SERVER_COMMAND, ports=[API_PORT], log_path=log_path, environment=environment),
        httpx2.Client(base_url=f"http://127.0.0.1:{API_PORT}", timeout=30) as api_client,
    ):
        yield api_client


def test_code_in_thai_arrives_by_smtp_and_signs_in(api):
    read_json(request_code(api, language="th"))

    email = get_latest_email()
    code = extract_code(email["Subject"])
    assert email["Text"].startswith(f"รหัสเข้าสู่ระบบ Jangwa ของคุณคือ {code}")
    assert verify_code(api, code).status_code == 200


def test_failed_sms_is_logged_as_json_without_the_request_url(api, directory):
    request_code(api, "+66812345678")

    logs = (directory / "server.log").read_text()
    causes = [json.loads(line).get("cause") for line in logs.splitlines()]
    assert "Kannel request failed: ConnectError" in causes
    assert [secret for secret in ("812345678", "kannel-password") if secret in logs] == []


def test_missing_secret_stops_the_server_with_one_line(environment):
    result = subprocess.run(
        SERVER_COMMAND, env=environment | {"SECRET_KEY": ""}, capture_output=True, text=True
    )

    assert result.returncode == 1
    assert result.stderr == "Invalid settings. SECRET_KEY: Field required\n"
