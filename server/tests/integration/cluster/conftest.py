"""Throughout these tests, the SMTP server and the translator accept connections and hang."""

import socket
from contextlib import ExitStack
from datetime import UTC, datetime

import psutil
import pytest
from fastapi.testclient import TestClient

from app.factory import create_app
from tests.database import create_test_database, delete_all_rows
from tests.fakes import FakeClock, FakePaymentProvider
from tests.helpers import get_runtime
from tests.integration.cluster.cluster import MYSQL_PORT, REDIS_PORT, Cluster
from tests.integration.servers import build_server_environment
from tests.settings import create_test_settings

OPEN_FILE_LIMIT = 4096


def raise_open_file_limit():
    """The usual limit of 1,024 is too low for 1,000 connections. Child processes inherit it."""
    process = psutil.Process()
    _, hard_limit = process.rlimit(psutil.RLIMIT_NOFILE)
    process.rlimit(psutil.RLIMIT_NOFILE, (OPEN_FILE_LIMIT, hard_limit))


def create_cluster_database():
    with pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.setenv("DATABASE_URL", f"mysql+pymysql://root@127.0.0.1:{MYSQL_PORT}/")
        return create_test_database("cluster")


def build_cluster_environment(settings, hanging_port):
    return build_server_environment(settings) | {
        "REDIS_URL": f"redis://127.0.0.1:{REDIS_PORT}",
        "PROMPTPAY_BILLER_ID": FakePaymentProvider.BILLER_ID,
        "PAYMENT_WEBHOOK_SECRET": settings.payment_webhook_secret.get_secret_value(),
        "SMTP_PORT": str(hanging_port),
        "LIBRETRANSLATE_URL": f"http://127.0.0.1:{hanging_port}",
    }


@pytest.fixture(scope="package")
def cluster(tmp_path_factory):
    raise_open_file_limit()
    cluster = Cluster(tmp_path_factory.mktemp("cluster"))
    with ExitStack() as exit_stack:
        exit_stack.callback(cluster.kill_all_processes)
        hanging_server = exit_stack.enter_context(socket.create_server(("127.0.0.1", 0)))
        cluster.start_process("mysql")
        settings = create_test_settings(create_cluster_database(), cluster.directory / "media")
        cluster.environment |= build_cluster_environment(settings, hanging_server.getsockname()[1])
        for name in ("redis", "first_instance", "second_instance"):
            cluster.start_process(name)
        yield cluster


@pytest.fixture
def clock():
    """The instances check tokens and deadlines against the system clock."""
    return FakeClock(datetime.now(UTC))


@pytest.fixture
def settings(cluster):
    return create_test_settings(cluster.environment["DATABASE_URL"], cluster.directory / "media")


@pytest.fixture
def client(settings, integrations):
    """An in-process application that arranges and inspects the cluster's database."""
    with TestClient(create_app(settings, integrations)) as test_client:
        delete_all_rows(get_runtime(test_client).engine)
        yield test_client
