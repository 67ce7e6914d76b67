import io
import json
import logging
from contextlib import redirect_stderr

import pytest
import structlog

from app.logs import configure_json_logs
from app.transaction import Transaction
from tests.addresses.helpers import save_address
from tests.auth.helpers import EMAIL, sign_in
from tests.factories import create_user, insert_user
from tests.helpers import run_transaction
from tests.wallet.helpers import BANK_ACCOUNT, create_withdrawal, credit_wallet


@pytest.fixture
def log_stream(monkeypatch):
    monkeypatch.setattr(logging.root, "handlers", [])
    stream = io.StringIO()
    with redirect_stderr(stream):
        configure_json_logs()
    yield stream
    structlog.reset_defaults()


def test_request_is_logged_as_json_with_its_id(client, learner, log_stream):
    response = client.get("/me", headers=learner.headers)

    entry = json.loads(log_stream.getvalue())
    assert (entry["route"], entry["request_id"]) == ("/me", response.headers["X-Request-Id"])


def test_sign_in_logs_no_identifier_code_or_token(client, log_stream, monkeypatch):
    monkeypatch.setattr("app.auth.service.generate_code", lambda: "012345")

    token = sign_in(client)["token"]
    client.get("/me", headers={"Authorization": f"Bearer {token}"})

    logs = log_stream.getvalue()
    assert "/auth/verify" in logs
    assert [secret for secret in (EMAIL, "012345", token) if secret in logs] == []


def test_refused_address_is_not_logged(client, learner, log_stream):
    save_address(client, learner, address="Sukhumvit 31", lat=200)

    assert json.loads(log_stream.getvalue())["status"] == 422
    assert "Sukhumvit" not in log_stream.getvalue()


def test_withdrawal_logs_no_account_number(client, learner, log_stream):
    credit_wallet(client, learner, 10_000)

    create_withdrawal(client, learner, 10_000)

    assert "/withdrawals" in log_stream.getvalue()
    assert BANK_ACCOUNT["accountNumber"] not in log_stream.getvalue()


def test_exception_is_logged_with_its_location_and_without_its_message(client, log_stream):
    async def insert_duplicate_user(runtime):
        await runtime.run_transaction(insert_user, email=EMAIL)

    create_user(client, email=EMAIL)

    run_transaction(client, Transaction.add_background_task, insert_duplicate_user)

    exception = json.loads(log_stream.getvalue())["exception"]
    assert exception.startswith("IntegrityError")
    assert "in insert_duplicate_user" in exception
    assert EMAIL not in exception
