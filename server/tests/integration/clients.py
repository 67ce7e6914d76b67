"""HTTP and WebSocket clients for a server that runs in another process."""

import json
from contextlib import contextmanager

import httpx2
from websockets.sync.client import connect

from tests.integration.processes import WAIT_TIMEOUT_SECONDS


def open_api_client(port, **options):
    base_url = f"http://127.0.0.1:{port}"
    # No request uses TLS, and loading the certificates is slow.
    return httpx2.Client(base_url=base_url, timeout=WAIT_TIMEOUT_SECONDS, verify=False, **options)


def get_socket_url(port):
    return f"ws://127.0.0.1:{port}/ws"


class RemoteDevice:
    """A signed-in socket over TCP. `tests.devices.Device` is the in-process equivalent."""

    def __init__(self, connection):
        self.connection = connection

    def send_frame(self, frame_type, **fields):
        self.connection.send(json.dumps({"type": frame_type, **fields}, ensure_ascii=False))

    def send_message(self, conversation_id, client_message_id, text):
        ids = {"conversationId": conversation_id, "clientMessageId": client_message_id}
        self.send_frame("message.send", text=text, **ids)

    def receive_event(self, event_type):
        """Skip other events. After `service_unavailable` the server closes, and this raises."""
        while True:
            event = json.loads(self.connection.recv(WAIT_TIMEOUT_SECONDS))
            assert event.get("code") in (None, "service_unavailable"), event
            if event["type"] == event_type:
                return event

    def receive_message(self):
        return self.receive_event("message.new")["message"]

    def wait_for_acknowledgement(self, client_message_id):
        while True:
            if self.receive_message()["clientMessageId"] == client_message_id:
                return


@contextmanager
def connect_remote_device(port, user, max_queue=None, **options):
    """With `max_queue=None` the client buffers every event, so the server never waits for it."""
    url = get_socket_url(port)
    with connect(url, compression=None, max_queue=max_queue, **options) as connection:
        device = RemoteDevice(connection)
        device.send_frame("auth", token=user.token)
        device.receive_event("auth.ok")
        yield device
