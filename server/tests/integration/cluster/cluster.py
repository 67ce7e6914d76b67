"""Two production processes on their own MySQL and Redis, any of which a test can kill."""

import json
from contextlib import ExitStack, contextmanager
from functools import partial

import httpx2
from websockets.sync.client import connect

from tests.integration.processes import WAIT_TIMEOUT_SECONDS, find_free_port
from tests.integration.servers import get_server_log_path, run_api_server, run_mysql, run_redis

MYSQL_PORT = find_free_port()
REDIS_PORT = find_free_port()
API_PORTS = [find_free_port(), find_free_port()]


class Cluster:
    def __init__(self, directory):
        self.directory = directory
        self.environment = {}
        self.launchers = {
            "mysql": partial(run_mysql, directory, MYSQL_PORT),
            "redis": partial(run_redis, directory, REDIS_PORT),
            "first_instance": partial(run_api_server, directory, API_PORTS[0], self.environment),
            "second_instance": partial(run_api_server, directory, API_PORTS[1], self.environment),
        }
        self.exit_stacks = {name: ExitStack() for name in self.launchers}

    def start_process(self, name):
        self.exit_stacks[name].enter_context(self.launchers[name]())

    def kill_process(self, name):
        self.exit_stacks[name].close()

    def kill_all_processes(self):
        for name in self.launchers:
            self.kill_process(name)

    def read_server_log(self, port):
        return get_server_log_path(self.directory, port).read_text()


def open_api_client(port, **options):
    base_url = f"http://127.0.0.1:{port}"
    # No request uses TLS, and loading the certificates is slow.
    return httpx2.Client(base_url=base_url, timeout=WAIT_TIMEOUT_SECONDS, verify=False, **options)


def send_frame(connection, frame_type, **fields):
    connection.send(json.dumps({"type": frame_type, **fields}, ensure_ascii=False))


def receive_event(connection, event_type):
    while True:
        event = json.loads(connection.recv(WAIT_TIMEOUT_SECONDS))
        assert event.get("code") in (None, "service_unavailable"), event
        if event["type"] == event_type:
            return event


@contextmanager
def open_connection(port, user, **options):
    with connect(f"ws://127.0.0.1:{port}/ws", compression=None, **options) as connection:
        send_frame(connection, "auth", token=user.token)
        receive_event(connection, "auth.ok")
        yield connection


def send_message(connection, conversation_id, client_message_id, text):
    """Return once the server has acknowledged the message."""
    fields = {"conversationId": conversation_id, "clientMessageId": client_message_id}
    send_frame(connection, "message.send", text=text, **fields)
    while True:
        message = receive_event(connection, "message.new")["message"]
        if message["clientMessageId"] == client_message_id:
            return
