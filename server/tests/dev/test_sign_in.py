"""The test client passes each address in the ASGI scope, so no test opens a socket."""

import jwt
import pytest
from fastapi.testclient import TestClient

from app.database import generate_id
from app.factory import create_app
from dev.fakes import CodeLog
from dev.logins import ADMIN_LOGIN
from dev.router import router
from dev.settings import get_or_create_secret_key
from tests.factories import create_user
from tests.helpers import get_runtime, read_error, read_json

# RFC 5737 reserves these addresses for documentation.
COMPUTER_ADDRESS = "192.0.2.1"
PHONE_ADDRESS = "192.0.2.2"


@pytest.fixture(scope="module")
def staff_login(module_client):
    return create_user(module_client, role="admin", email=ADMIN_LOGIN)


@pytest.fixture(scope="module")
def dev_app(module_client, staff_login):
    runtime = get_runtime(module_client)
    app = create_app(runtime.settings, runtime.integrations)
    app.state.runtime = runtime
    app.state.code_log = CodeLog()
    app.state.code_log.record_message(ADMIN_LOGIN, "Your code is 123456.")
    app.include_router(router)
    return app


def create_client(app, client_address, server_address):
    return TestClient(app, base_url=f"http://{server_address}:8000", client=(client_address, 50000))


def post_login(client, headers=None):
    return client.post("/dev/logins", json={"identifier": ADMIN_LOGIN}, headers=headers)


@pytest.mark.parametrize("address", ["127.0.0.1", COMPUTER_ADDRESS])
def test_same_computer_signs_in_without_a_code(dev_app, address):
    client = create_client(dev_app, address, address)

    response = post_login(client, {"Origin": f"http://{address}:8081"})

    assert read_json(response)["user"]["role"] == "admin"


def test_same_computer_reads_the_last_code(dev_app):
    client = create_client(dev_app, "127.0.0.1", "localhost")

    assert read_json(client.get("/dev/last-code"))["code"] == "123456"


@pytest.mark.parametrize("headers", [{}, {"Host": "localhost", "X-Forwarded-For": "127.0.0.1"}])
def test_another_device_cannot_sign_in_without_a_code(dev_app, headers):
    client = create_client(dev_app, PHONE_ADDRESS, COMPUTER_ADDRESS)

    assert read_error(post_login(client, headers)) == (403, "forbidden")


def test_another_device_cannot_read_the_last_code(dev_app):
    client = create_client(dev_app, PHONE_ADDRESS, COMPUTER_ADDRESS)

    assert read_error(client.get("/dev/last-code")) == (403, "forbidden")


def test_another_device_is_told_that_a_login_requires_a_code(dev_app):
    client = create_client(dev_app, PHONE_ADDRESS, COMPUTER_ADDRESS)

    [login] = read_json(client.get("/dev/logins"))

    assert (login["identifier"], login["requiresCode"]) == (ADMIN_LOGIN, True)


@pytest.mark.parametrize(
    "headers",
    [{"Origin": f"http://{PHONE_ADDRESS}:8081"}, {"Origin": "null"}, {"Host": "example.com"}],
)
def test_page_of_another_host_in_a_local_browser_cannot_sign_in(dev_app, headers):
    client = create_client(dev_app, "127.0.0.1", "127.0.0.1")

    assert read_error(post_login(client, headers)) == (403, "forbidden")


def test_secret_key_without_a_session_id_yields_no_valid_token(module_client, staff_login):
    secret_key = get_runtime(module_client).settings.secret_key.get_secret_value()
    token = jwt.encode({"sid": generate_id(), "sub": staff_login.id}, secret_key)

    response = module_client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert read_error(response) == (401, "unauthenticated")


def test_secret_key_differs_between_computers(tmp_path):
    first_key = get_or_create_secret_key(tmp_path / "first" / "key")

    assert get_or_create_secret_key(tmp_path / "second" / "key") != first_key


def test_secret_key_survives_a_restart(tmp_path):
    first_key = get_or_create_secret_key(tmp_path / "key")

    assert get_or_create_secret_key(tmp_path / "key") == first_key
