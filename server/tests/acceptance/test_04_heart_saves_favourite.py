from fastapi.testclient import TestClient

from app.factory import create_app
from tests.favourites.helpers import add_favourite, list_favourite_names


def test_favourite_remains_after_a_restart(client, settings, integrations, learner, teacher):
    add_favourite(client, learner, teacher)

    with TestClient(create_app(settings, integrations)) as restarted_client:
        assert list_favourite_names(restarted_client, learner) == ["Ploy S."]
