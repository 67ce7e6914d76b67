import asyncio
import json
import socket
from concurrent.futures import ThreadPoolExecutor

import pytest
from websockets.asyncio.client import connect

from tests.auth.helpers import request_code
from tests.helpers import read_error
from tests.integration.clients import connect_remote_device, get_socket_url, open_api_client
from tests.integration.cluster.cluster import API_PORTS
from tests.integration.processes import wait_until

pytestmark = pytest.mark.integration

PORT = API_PORTS[0]
# More than the 40 threads on which the server runs its request handlers.
HANGING_REQUEST_COUNT = 50
SMALL_RECEIVE_BUFFER_BYTES = 1024
SMALL_TCP_SEGMENT_BYTES = 536
LONGEST_MESSAGE = "🎹" * 4000


async def get_account_status(user):
    """Send `GET /me` on a new connection, and return the status code."""
    reader, writer = await asyncio.open_connection("127.0.0.1", PORT)
    writer.write(f"GET /me HTTP/1.0\r\nAuthorization: Bearer {user.token}\r\n\r\n".encode())
    status_line = await reader.readline()
    writer.close()
    return int(status_line.split()[1])


async def authenticate_socket(user, barrier):
    """Return the first event's error code or type. Close only when every socket has one."""
    async with connect(get_socket_url(PORT), open_timeout=None) as connection:
        await connection.send(json.dumps({"type": "auth", "token": user.token}))
        event = json.loads(await connection.recv())
        await barrier.wait()
    return event.get("code", event["type"])


def connect_stalled_device(user):
    """Connect a device that stops reading after one event, and whose buffers fill quickly."""
    tcp_socket = socket.socket()
    tcp_socket.setsockopt(socket.SOL_SOCKET, socket.SO_RCVBUF, SMALL_RECEIVE_BUFFER_BYTES)
    # The server's kernel sizes its send buffer by the segment size.
    tcp_socket.setsockopt(socket.IPPROTO_TCP, socket.TCP_MAXSEG, SMALL_TCP_SEGMENT_BYTES)
    tcp_socket.connect(("127.0.0.1", PORT))
    return connect_remote_device(PORT, user, sock=tcp_socket, max_queue=1, close_timeout=0)


@pytest.mark.anyio
async def test_1000_simultaneous_requests_are_served_or_refused(learner):
    statuses = await asyncio.gather(*(get_account_status(learner) for _ in range(1000)))

    assert set(statuses) - {503} == {200}


@pytest.mark.anyio
async def test_1000_simultaneous_sockets_authenticate_or_are_refused(learner):
    barrier = asyncio.Barrier(1000)

    events = await asyncio.gather(*(authenticate_socket(learner, barrier) for _ in range(1000)))

    assert set(events) - {"service_unavailable"} == {"auth.ok"}


def test_hanging_smtp_server_delays_only_sign_in(learner):
    emails = [f"{index}@example.com" for index in range(HANGING_REQUEST_COUNT)]

    with open_api_client(PORT) as api, ThreadPoolExecutor(len(emails)) as executor:
        code_requests = [executor.submit(request_code, api, email) for email in emails]
        statuses = {api.get("/me", headers=learner.headers).status_code for _ in range(10)}

        assert statuses == {200}
        assert not all(code_request.done() for code_request in code_requests)

    errors = {read_error(code_request.result()) for code_request in code_requests}
    assert errors == {(503, "code_delivery_failed")}


def test_stalled_reader_times_out_while_another_device_receives_everything(
    cluster, learner, teacher, conversation_id
):
    with (
        connect_stalled_device(teacher),
        connect_remote_device(PORT, teacher) as reader,
        connect_remote_device(PORT, learner) as sender,
    ):
        for index in range(100):
            sender.send_message(conversation_id, f"message-{index}", LONGEST_MESSAGE)
            sender.wait_for_acknowledgement(f"message-{index}")

        sequences = [reader.receive_message()["sequence"] for _ in range(100)]
        assert sequences == list(range(1, 101))
        wait_until(lambda: "socket_timed_out" in cluster.read_server_log(PORT))
