import asyncio
import json
import socket
from collections import Counter
from concurrent.futures import ThreadPoolExecutor

import pytest
from websockets.asyncio.client import connect

from tests.auth.helpers import request_code
from tests.helpers import read_error
from tests.integration.cluster.cluster import (
    API_PORTS,
    open_api_client,
    open_connection,
    receive_event,
    send_message,
)
from tests.integration.processes import wait_until

pytestmark = pytest.mark.integration

PORT = API_PORTS[0]


async def get_account_status(user):
    reader, writer = await asyncio.open_connection("127.0.0.1", PORT)
    writer.write(f"GET /me HTTP/1.0\r\nAuthorization: Bearer {user.token}\r\n\r\n".encode())
    status_line = await reader.readline()
    writer.close()
    return int(status_line.split()[1])


async def authenticate_socket(user, barrier):
    """Return the type of the first event, and close only when every socket has received one."""
    async with connect(f"ws://127.0.0.1:{PORT}/ws", open_timeout=None) as connection:
        await connection.send(json.dumps({"type": "auth", "token": user.token}))
        event = json.loads(await connection.recv())
        await barrier.wait()
    return event["type"]


@pytest.mark.anyio
async def test_1000_simultaneous_requests_succeed(learner):
    statuses = await asyncio.gather(*(get_account_status(learner) for _ in range(1000)))

    assert Counter(statuses) == {200: 1000}


@pytest.mark.anyio
async def test_1000_simultaneous_sockets_authenticate(learner):
    barrier = asyncio.Barrier(1000)

    events = await asyncio.gather(*(authenticate_socket(learner, barrier) for _ in range(1000)))

    assert Counter(events) == {"auth.ok": 1000}


def test_hanging_smtp_server_delays_only_sign_in(learner):
    with open_api_client(PORT) as api, ThreadPoolExecutor(50) as executor:
        sign_ins = [
            executor.submit(request_code, api, f"{index}@example.com") for index in range(50)
        ]

        statuses = {api.get("/me", headers=learner.headers).status_code for _ in range(10)}

        assert statuses == {200}
        assert not all(sign_in.done() for sign_in in sign_ins)
    assert {read_error(sign_in.result()) for sign_in in sign_ins} == {(503, "code_delivery_failed")}


def test_stalled_reader_times_out_while_another_device_receives_everything(
    cluster, learner, teacher, conversation_id
):
    stalled_socket = socket.socket()
    stalled_socket.setsockopt(socket.SOL_SOCKET, socket.SO_RCVBUF, 1024)
    # The server's kernel sizes its send buffer by the segment size, so this fills it sooner.
    stalled_socket.setsockopt(socket.IPPROTO_TCP, socket.TCP_MAXSEG, 536)
    stalled_socket.connect(("127.0.0.1", PORT))

    with (
        open_connection(PORT, teacher, sock=stalled_socket, max_queue=1, close_timeout=0),
        open_connection(PORT, teacher, max_queue=None) as reader,
        open_connection(PORT, learner, max_queue=None) as sender,
    ):
        for index in range(100):
            send_message(sender, conversation_id, f"message-{index}", "🎹" * 4000)

        sequences = [
            receive_event(reader, "message.new")["message"]["sequence"] for _ in range(100)
        ]
        assert sequences == list(range(1, 101))
        wait_until(lambda: "socket_timed_out" in cluster.read_server_log(PORT))
