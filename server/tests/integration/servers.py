"""Commands that run the production entry, MySQL and Redis on 127.0.0.1."""

import subprocess
import sys
from getpass import getuser

from tests.integration.processes import run_process


def build_server_command(port):
    return [sys.executable, "-m", "uvicorn", "app.main:app", "--port", str(port)]


def build_server_environment(settings):
    return {
        "DATABASE_URL": settings.database_url.get_secret_value(),
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "MEDIA_DIRECTORY": str(settings.media_directory),
        "SMTP_HOST": settings.smtp_host,
        "SMTP_FROM": settings.smtp_from,
    }


def get_server_log_path(directory, port):
    return directory / f"server-{port}.log"


def run_api_server(directory, port, environment):
    log_path = get_server_log_path(directory, port)
    command = build_server_command(port)
    return run_process(command, ports=[port], log_path=log_path, environment=environment)


def run_redis(directory, port):
    command = ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--dir", directory]
    return run_process(command, ports=[port], log_path=directory / "redis.log")


def run_mysql(directory, port):
    """A second call with the same `directory` recovers the data of the first."""
    data_directory = directory / "mysql"
    command = [
        *("mysqld", "--no-defaults", f"--user={getuser()}", f"--datadir={data_directory}"),
        *("--bind-address=127.0.0.1", f"--port={port}", "--socket=mysql.sock", "--mysqlx=OFF"),
        *("--skip-log-bin", "--performance-schema=OFF", "--innodb-redo-log-capacity=8M"),
    ]
    if not data_directory.exists():
        subprocess.run([*command, "--initialize-insecure"], check=True, capture_output=True)
    return run_process(command, ports=[port], log_path=directory / "mysql.log")
