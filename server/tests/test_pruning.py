from datetime import timedelta

from sqlalchemy import text

from app.pruning import prune_rows
from app.rate_limits.models import RequestLog
from tests.helpers import START_TIME, get_runtime, run_transaction

EXPIRED_AT = START_TIME - timedelta(hours=1)
VALID_UNTIL = START_TIME + timedelta(hours=1)


def insert_logs(client, **expiry_times):
    logs = [
        RequestLog(key_digest=key, timestamps=[], expires_at=expires_at)
        for key, expires_at in expiry_times.items()
    ]
    run_transaction(client, lambda transaction: transaction.session.add_all(logs))


def prune_logs(client):
    is_expired = RequestLog.expires_at <= START_TIME
    client.portal.call(prune_rows, get_runtime(client), RequestLog, is_expired)


def list_log_keys(client):
    with get_runtime(client).engine.connect() as connection:
        return connection.scalars(text("SELECT key_digest FROM request_logs")).all()


def test_one_run_deletes_every_batch(client, monkeypatch):
    monkeypatch.setattr("app.pruning.BATCH_SIZE", 2)
    insert_logs(client, first=EXPIRED_AT, second=EXPIRED_AT, third=EXPIRED_AT, valid=VALID_UNTIL)

    prune_logs(client)

    assert list_log_keys(client) == ["valid"]


def test_row_that_is_being_renewed_is_skipped_without_waiting(client):
    insert_logs(client, renewed=EXPIRED_AT)

    with get_runtime(client).engine.begin() as connection:
        connection.execute(text("UPDATE request_logs SET expires_at = '2027-03-01'"))
        prune_logs(client)

    assert list_log_keys(client) == ["renewed"]
