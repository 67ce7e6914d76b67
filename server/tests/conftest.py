import gc
from contextlib import ExitStack

import pytest
from fastapi.testclient import TestClient
from hypothesis import settings as hypothesis_settings

from app.factory import create_app
from app.runtime import Runtime
from tests.chat.helpers import open_conversation
from tests.database import create_test_database, delete_all_rows
from tests.devices import open_device
from tests.factories import create_teacher, create_user
from tests.fakes import FakeClock, create_fake_integrations
from tests.helpers import START_TIME, get_runtime
from tests.settings import create_test_settings
from tests.upgrade.helpers import load_upgraded_data

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


def pytest_collection_finish():
    # Otherwise every full garbage collection traverses all the imported modules and test items.
    gc.freeze()


class SharedEngineRuntime(Runtime):
    """A runtime for one test, on an engine whose connections and compiled SQL outlive the test."""

    def __init__(self, settings, integrations, engine):
        super().__init__(settings, integrations)
        self.engine = engine

    async def release_resources(self):
        await self.wait_for_background_tasks()


@pytest.fixture(scope="session")
def database_url(worker_id):
    return create_test_database(worker_id)


@pytest.fixture(scope="session")
def open_client(database_url, tmp_path_factory):
    """A function that returns a client on an empty database. Only one can be open at a time.

    Preparing the routes takes longer than most tests, so every client shares one application.
    """
    initial_settings = create_test_settings(database_url, tmp_path_factory.mktemp("media"))
    app = create_app(initial_settings, create_fake_integrations(FakeClock(START_TIME)))
    engine = app.state.runtime.engine

    def create_client(settings, integrations):
        delete_all_rows(engine)
        app.state.runtime = SharedEngineRuntime(settings, integrations, engine)
        return TestClient(app)

    yield create_client
    engine.dispose()


@pytest.fixture
def anyio_backend():
    return "asyncio"


@pytest.fixture
def clock():
    return FakeClock(START_TIME)


@pytest.fixture
def integrations(clock):
    return create_fake_integrations(clock)


@pytest.fixture
def settings(database_url, tmp_path):
    return create_test_settings(database_url, tmp_path / "media")


@pytest.fixture
def client(open_client, settings, integrations):
    with open_client(settings, integrations) as test_client:
        yield test_client


@pytest.fixture(scope="module")
def module_client(open_client, database_url, tmp_path_factory):
    """For a module whose tests share their rows, and so cannot use `client`."""
    settings = create_test_settings(database_url, tmp_path_factory.mktemp("media"))
    with open_client(settings, create_fake_integrations(FakeClock(START_TIME))) as test_client:
        yield test_client


@pytest.fixture
def upgraded_client(open_client, settings, integrations, worker_id):
    """A client on the rows and files of revision 0002, migrated to head."""
    test_client = open_client(settings, integrations)
    load_upgraded_data(get_runtime(test_client), worker_id)
    with test_client:
        yield test_client


@pytest.fixture
def learner(client):
    return create_user(client, name="Hana")


@pytest.fixture
def other_learner(client):
    return create_user(client, name="Leo")


@pytest.fixture
def teacher(client):
    """Teaches piano at ฿600 an hour, on Mondays from 10:00 to 14:00."""
    return create_teacher(client)


@pytest.fixture
def admin(client):
    return create_user(client, name="Nok", role="admin")


@pytest.fixture
def connect_device(client):
    """A function that opens a socket for a user until the test ends."""
    with ExitStack() as exit_stack:
        yield lambda user: exit_stack.enter_context(open_device(client, user))


@pytest.fixture
def learner_phone(connect_device, learner):
    return connect_device(learner)


@pytest.fixture
def teacher_phone(connect_device, teacher):
    return connect_device(teacher)


@pytest.fixture
def conversation_id(client, learner, teacher):
    return open_conversation(client, learner, teacher)
