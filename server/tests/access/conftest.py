import pytest

from tests.access.scenario import Scenario


@pytest.fixture(scope="module")
def scenario(module_client):
    return Scenario(module_client)
