"""Two production processes on their own MySQL and Redis, any of which a test can kill."""

from contextlib import ExitStack
from functools import partial

from tests.integration.processes import find_free_port
from tests.integration.servers import get_server_log_path, run_api_server, run_mysql, run_redis

MYSQL_PORT = find_free_port()
REDIS_PORT = find_free_port()
API_PORTS = [find_free_port(), find_free_port()]


class Cluster:
    def __init__(self, directory):
        self.directory = directory
        # Filled in once MySQL runs and has a database. An instance reads it when it starts.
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
