"""Starts the programs that integration tests talk to, on 127.0.0.1."""

import socket
import subprocess
import time
from contextlib import contextmanager

import psutil

WAIT_TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.05

assigned_ports = set()


def find_free_port():
    """Never return a port twice. The kernel may, because nothing listens on it yet."""
    while True:
        with socket.create_server(("127.0.0.1", 0)) as server:
            _, port = server.getsockname()
        if port not in assigned_ports:
            assigned_ports.add(port)
            return port


def wait_until(get_result):
    """Poll another process until `get_result` returns a true value, and return that value."""
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not (result := get_result()):
        assert time.monotonic() < deadline, f"no result within {WAIT_TIMEOUT_SECONDS=}"
        time.sleep(POLL_INTERVAL_SECONDS)
    return result


def list_socket_ports(process):
    """Yield the ports that `process` listens on or is connected to."""
    for connection in process.net_connections("tcp"):
        yield connection.raddr.port if connection.raddr else connection.laddr.port


@contextmanager
def run_process(command, *, ports, log_path, environment=None):
    """Run `command` for the block, which starts once the process has sockets on or to `ports`."""

    def has_sockets():
        assert process.poll() is None, f"{command[0]} exited: {log_path.read_text()}"
        return set(ports) <= set(list_socket_ports(process))

    with log_path.open("a") as log_file:
        process = psutil.Popen(command, stdout=log_file, stderr=subprocess.STDOUT, env=environment)
    try:
        wait_until(has_sockets)
        yield process
    finally:
        if process.poll() is None:
            process.kill()
        process.wait()
