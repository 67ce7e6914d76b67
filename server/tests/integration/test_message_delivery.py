"""Two apps exchange messages with a real server process, over sockets that keep dropping."""

import random
import socket
from contextlib import contextmanager

import pytest

from app.clock import SystemClock
from tests.chat.helpers import list_message_pages
from tests.integration.clients import connect_remote_device, open_api_client
from tests.integration.processes import find_free_port
from tests.integration.servers import build_server_environment, run_api_server

pytestmark = pytest.mark.integration

API_PORT = find_free_port()
MAX_BURST_SIZE = 16


class SimulatedApp:
    """Keeps an outbox and a thread, as the docstring of app.chat describes."""

    def __init__(self, user, conversation_id, message_count):
        self.user = user
        self.conversation_id = conversation_id
        # Each text is also its message's `clientMessageId`.
        self.texts = [f"{user.name} {index}" for index in range(message_count)]
        self.outbox = list(self.texts)
        self.thread = []
        self.device = None

    @contextmanager
    def open_connection(self):
        """At the end of the block the TCP connection drops, without a close frame."""
        with connect_remote_device(API_PORT, self.user) as device:
            self.device = device
            yield
            device.connection.socket.shutdown(socket.SHUT_RDWR)

    def load_missed_messages(self, api):
        pages = list_message_pages(api, self.user, self.conversation_id)
        messages = [message for page in reversed(pages) for message in reversed(page)]
        self.thread += messages[len(self.thread) :]

    def send_messages(self, message_count):
        for text in self.outbox[:message_count]:
            self.device.send_message(self.conversation_id, client_message_id=text, text=text)

    def receive_acknowledgements(self, acknowledgement_count):
        remaining_count = max(0, len(self.outbox) - acknowledgement_count)
        while len(self.outbox) > remaining_count:
            self.store_message(self.device.receive_message())

    def store_message(self, message):
        if message["clientMessageId"] in self.outbox:
            self.outbox.remove(message["clientMessageId"])
        if message["sequence"] == len(self.thread) + 1:
            self.thread.append(message)


def exchange_burst(apps, api, random_source):
    """Connect, send several messages each, and disconnect before all of them are acknowledged."""
    burst_size = random_source.randint(2, MAX_BURST_SIZE)
    with apps[0].open_connection(), apps[1].open_connection():
        for app in apps:
            app.load_missed_messages(api)
            app.send_messages(burst_size)
        for app in apps:
            app.receive_acknowledgements(random_source.randrange(burst_size))


@pytest.fixture
def clock():
    """The server process checks the tokens' expiry against the system clock."""
    return SystemClock()


@pytest.fixture
def run_server(settings, tmp_path):
    return lambda: run_api_server(tmp_path, API_PORT, build_server_environment(settings))


@pytest.fixture
def api():
    with open_api_client(API_PORT) as api_client:
        yield api_client


def test_200_messages_arrive_once_each_in_order_through_disconnections_and_a_restart(
    run_server, api, learner, teacher, conversation_id
):
    random_source = random.Random(1)
    apps = [SimulatedApp(user, conversation_id, message_count=100) for user in (learner, teacher)]

    with run_server() as server_process:
        while len(apps[0].outbox) > 50:
            exchange_burst(apps, api, random_source)
        server_process.kill()
    with run_server():
        while any(app.outbox for app in apps):
            exchange_burst(apps, api, random_source)
        for app in apps:
            app.load_missed_messages(api)

    assert apps[0].thread == apps[1].thread
    assert [message["sequence"] for message in apps[0].thread] == list(range(1, 201))
    for app in apps:
        messages = [message for message in app.thread if message["senderId"] == app.user.id]
        assert [message["text"] for message in messages] == app.texts
