import pytest

from tests.auth.helpers import EMAIL, PHONE
from tests.factories import create_user


@pytest.fixture
def user(client):
    """Has both identifiers."""
    return create_user(client, email=EMAIL, phone=PHONE)
