"""Helpers that belong to no domain. Those of a domain are in its package's helpers.py."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from dataclasses import replace
from datetime import UTC, datetime
from functools import partial
from threading import Barrier

from sqlalchemy import event

from app.clock import BANGKOK_TIMEZONE
from app.registry import PERIODIC_JOBS


def parse_bangkok_time(text):
    """Convert a Bangkok wall time such as "2027-03-01 10:00" to a UTC instant."""
    return datetime.fromisoformat(text).replace(tzinfo=BANGKOK_TIMEZONE).astimezone(UTC)


def format_instant(bangkok_time):
    """Return the time as the API writes it."""
    return parse_bangkok_time(bangkok_time).isoformat().replace("+00:00", "Z")


# A Friday. The following Monday, 1 March, is three days ahead.
START_TIME = parse_bangkok_time("2027-02-26 09:00")


def get_runtime(client):
    return client.app.state.runtime


def replace_integrations(client, **integrations):
    """`None` removes an integration, as an unset setting does in production."""
    runtime = get_runtime(client)
    runtime.integrations = replace(runtime.integrations, **integrations)


def run_transaction(client, operation, *args, **kwargs):
    """Call `operation(transaction, *args)`, commit, and finish its background tasks."""
    call = partial(get_runtime(client).run_transaction, operation, *args, **kwargs)
    result = client.portal.call(call)
    wait_for_background_tasks(client)
    return result


def select_rows(client, statement):
    return run_transaction(client, lambda transaction: transaction.session.exec(statement).all())


def insert_row(client, row):
    run_transaction(client, lambda transaction: transaction.session.add(row))


def wait_for_background_tasks(client):
    client.portal.call(get_runtime(client).wait_for_background_tasks)


def run_periodic_jobs(client):
    for job in PERIODIC_JOBS:
        client.portal.call(job.function, get_runtime(client))
    wait_for_background_tasks(client)


def run_in_parallel(calls):
    """Start every function of `calls` at the same moment and return the results in order."""
    barrier = Barrier(len(calls))

    def run_call(call):
        barrier.wait()
        return call()

    with ThreadPoolExecutor(len(calls)) as executor:
        return list(executor.map(run_call, calls))


def read_json(response):
    """Return the body of a response that must have succeeded."""
    assert response.is_success, f"status={response.status_code} body={response.text}"
    return response.json()


def read_error(response):
    """Return the status and the error code, which is None for a success."""
    return response.status_code, response.json().get("code")


@contextmanager
def open_socket(client, user):
    with client.websocket_connect("/ws") as socket:
        socket.send_json({"type": "auth", "token": user.token})
        assert socket.receive_json()["type"] == "auth.ok"
        yield socket


def receive_event(socket, event_type):
    """Return the next event of `event_type`, skipping events of other types."""
    while True:
        event = socket.receive_json()
        if event["type"] == event_type:
            return event
        assert event["type"] != "error", f"expected {event_type=}, received {event}"


@contextmanager
def record_sql_statements(client):
    statements = []

    def record_statement(connection, cursor, statement, *other_arguments):
        statements.append(statement)

    engine = get_runtime(client).engine
    event.listen(engine, "before_cursor_execute", record_statement)
    yield statements
    event.remove(engine, "before_cursor_execute", record_statement)
