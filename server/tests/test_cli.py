import json

import pytest
from sqlalchemy import event
from sqlmodel import Session
from typer.testing import CliRunner

from app.cli import cli
from app.ledger.models import FeeEntry
from app.search.indexing import index_flushed_rows
from tests.account.helpers import get_account
from tests.auth.helpers import EMAIL, sign_in
from tests.bookings.helpers import create_completed_booking
from tests.factories import create_teacher, create_user, update_user
from tests.helpers import START_TIME, insert_row
from tests.settings import REQUIRED_VARIABLES


@pytest.fixture
def run_command(client, database_url):
    runner = CliRunner(env=REQUIRED_VARIABLES | {"DATABASE_URL": database_url})
    return lambda *arguments: runner.invoke(cli, arguments, catch_exceptions=False)


def test_created_admin_signs_in_with_a_code(client, run_command):
    run_command("create-admin", "Hana@Example.com")

    assert sign_in(client, "hana@example.com")["user"]["role"] == "admin"


@pytest.mark.parametrize("role", ["learner", "teacher"])
def test_existing_account_becomes_an_admin(client, run_command, role):
    user = create_user(client, email=EMAIL, role=role)

    run_command("create-admin", EMAIL)

    assert get_account(client, user)["role"] == "admin"


def test_revoked_admin_is_signed_out(client, run_command):
    admin = create_user(client, email=EMAIL, role="admin")

    run_command("revoke-admin", EMAIL)

    assert client.get("/admin/queues", headers=admin.headers).status_code == 401


@pytest.mark.parametrize(
    ("create_account", "expected_role"), [(create_user, "learner"), (create_teacher, "teacher")]
)
def test_revoked_admin_returns_to_their_earlier_role(
    client, run_command, create_account, expected_role
):
    update_user(client, create_account(client), email=EMAIL)
    run_command("create-admin", EMAIL)

    run_command("revoke-admin", EMAIL)

    assert sign_in(client)["user"]["role"] == expected_role


def test_revoking_an_unknown_admin_is_refused_with_one_line(run_command):
    result = run_command("revoke-admin", "mali@example.com")

    expected_output = "email='mali@example.com' is not the address of an admin\n"
    assert (result.exit_code, result.output) == (1, expected_output)


def test_invalid_email_is_refused_with_one_line(run_command):
    result = run_command("create-admin", "hana")

    assert (result.exit_code, result.output) == (1, "identifier is not a valid e-mail address\n")


def test_balanced_ledger_exits_with_0(client, run_command, learner, teacher):
    create_completed_booking(client, learner, teacher)

    result = run_command("check-ledger")

    assert (result.exit_code, json.loads(result.stdout)["allocatedSatang"]) == (0, 60_000)


def test_unbalanced_ledger_exits_with_1(client, run_command):
    unfunded_fee = FeeEntry(event_key="unfunded", amount_satang=1, created_at=START_TIME)
    insert_row(client, unfunded_fee)

    assert run_command("check-ledger").exit_code == 1


def test_command_registers_search_indexing(run_command):
    event.remove(Session, "after_flush", index_flushed_rows)

    run_command("check-ledger")

    assert event.contains(Session, "after_flush", index_flushed_rows)
