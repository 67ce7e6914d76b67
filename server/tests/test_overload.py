import asyncio
from contextlib import ExitStack
from unittest.mock import AsyncMock

import pytest
from fastapi import status
from prometheus_client import REGISTRY

from tests.account.helpers import get_account
from tests.devices import Device
from tests.helpers import get_runtime, open_socket, read_error, record_sql_statements


@pytest.fixture
def release_connections(client, learner):
    """Holds every connection, with one transaction waiting, until this function is called."""
    runtime = get_runtime(client)
    with ExitStack() as reservations:
        for _ in range(runtime.settings.database_pool_size):
            reservation = runtime.connection_queue.reserve_connection()
            reservations.enter_context(client.portal.wrap_async_context_manager(reservation))
        queued_future = client.portal.start_task_soon(runtime.run_transaction, lambda _: None)
        client.portal.call(asyncio.sleep, 0)

        def release_and_wait():
            reservations.close()
            queued_future.result()

        yield release_and_wait


@pytest.fixture
def end_overload(monkeypatch, release_connections):
    monkeypatch.setattr("app.connection_queue.MAX_WAIT_SECONDS", 0)
    return release_connections


@pytest.mark.usefixtures("end_overload")
@pytest.mark.parametrize("path", ["/me", "/health"])
def test_request_is_refused_with_retry_after(client, learner, path):
    response = client.get(path, headers=learner.headers)

    assert read_error(response) == (503, "service_unavailable")
    assert response.headers["Retry-After"] == "2"


@pytest.mark.usefixtures("release_connections")
def test_full_queue_refuses_a_request_before_any_has_waited_long(monkeypatch, client):
    monkeypatch.setattr("app.connection_queue.MAX_QUEUE_LENGTH", 1)

    assert client.get("/health").status_code == 503


def test_refused_write_changes_nothing(client, learner, end_overload):
    client.patch("/me", json={"name": "Hana K."}, headers=learner.headers)

    end_overload()

    assert get_account(client, learner)["name"] == "Hana"


@pytest.mark.usefixtures("end_overload")
def test_socket_is_told_when_to_reconnect(client, learner):
    with client.websocket_connect("/ws") as socket:
        socket.send_json({"type": "auth", "token": learner.token})

        assert socket.receive_json()["retryAfterSeconds"] == 2
        assert (
            Device(client, learner, socket).wait_for_close_code() == status.WS_1013_TRY_AGAIN_LATER
        )


def test_abandoned_read_runs_no_statement(client, learner):
    headers = [(b"authorization", f"Bearer {learner.token}".encode())]
    scope = {
        "type": "http",
        "method": "GET",
        "path": "/me",
        "query_string": b"",
        "headers": headers,
    }
    receive = AsyncMock(return_value={"type": "http.disconnect"})

    with record_sql_statements(client) as statements:
        client.portal.call(client.app, scope, receive, AsyncMock())

    assert statements == []


def test_queue_wait_is_measured(client):
    initial_count = REGISTRY.get_sample_value("jangwa_queue_wait_seconds_count")

    client.get("/health")

    assert REGISTRY.get_sample_value("jangwa_queue_wait_seconds_count") == initial_count + 1


def test_open_sockets_are_counted(client, learner):
    with open_socket(client, learner), open_socket(client, learner):
        assert REGISTRY.get_sample_value("jangwa_open_sockets") == 2
