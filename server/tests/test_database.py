import pytest
from sqlalchemy import func, select, text
from sqlalchemy.exc import OperationalError

from app.database import create_database_engine
from tests.helpers import get_runtime


def test_statement_without_a_response_times_out(monkeypatch, database_url):
    monkeypatch.setattr("app.database.NETWORK_TIMEOUT_SECONDS", 0.5)
    engine = create_database_engine(database_url, pool_size=1)

    with pytest.raises(OperationalError, match="timed out"), engine.connect() as connection:
        connection.execute(select(func.sleep(5)))


def test_database_closes_an_idle_connection_after_five_minutes(client):
    with get_runtime(client).engine.connect() as connection:
        assert connection.scalar(text("SELECT @@wait_timeout")) == 300
