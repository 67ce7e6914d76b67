"""Fails for a table that refers to a user, unless export reads it and deletion writes it."""

import re

import pytest
from sqlmodel import SQLModel

from tests.account.helpers import delete_account
from tests.applications.helpers import approve_application, submit_application
from tests.factories import create_user
from tests.helpers import read_json, record_sql_statements

LEDGER = "Amounts without text, which the accounts must keep."
DERIVED_DATA_REASON = "Derived from tables that are covered."
BOOKING_HISTORY = "Statuses and times of a booking, without text."
TECHNICAL_DATA_REASON = "Ids, counters and times, without anything that the user entered."

# Each maps a table's name to the reason why it needs no such statement.
EXEMPT_FROM_BOTH = {
    "booking_transitions": BOOKING_HISTORY,
    "call_participants": TECHNICAL_DATA_REASON,
    "calls": TECHNICAL_DATA_REASON,
    "conversation_members": TECHNICAL_DATA_REASON,
    "conversations": TECHNICAL_DATA_REASON,
    "daily_earnings": LEDGER,
    "earning_holds": LEDGER,
    "escrow_entries": LEDGER,
    "fee_entries": LEDGER,
    "received_transfers": LEDGER,
    "reschedule_requests": BOOKING_HISTORY,
    "staff_actions": "The staff's own audit log.",
    "upload_quotas": TECHNICAL_DATA_REASON,
    "wallets": LEDGER,
}
EXEMPT_FROM_EXPORT = EXEMPT_FROM_BOTH | {
    "data_versions": TECHNICAL_DATA_REASON,
    "deliveries": TECHNICAL_DATA_REASON,
    "device_tokens": "A credential.",
    "retained_blocks": "A keyed hash of another person's identifier.",
    "teacher_listings": DERIVED_DATA_REASON,
    "teacher_working_periods": DERIVED_DATA_REASON,
    "translations": DERIVED_DATA_REASON,
    "user_name_suffixes": DERIVED_DATA_REASON,
}
EXEMPT_FROM_DELETION = EXEMPT_FROM_BOTH | {
    "payments": LEDGER,
    "receipts": LEDGER,
    "wallet_txns": LEDGER,
}


@pytest.fixture
def users(client, admin, learner_with_history):
    """Some statements run only for a user who has rows, or who is a teacher."""
    teacher = create_user(client)
    read_json(submit_application(client, teacher))
    read_json(approve_application(client, admin, teacher))
    return [learner_with_history, teacher]


def collect_dependent_tables(table_names, is_followed=lambda foreign_key: True):
    """Add the tables that refer to `table_names`, directly or not."""
    collected_names = set(table_names)
    for table in SQLModel.metadata.sorted_tables:
        keys = filter(is_followed, table.foreign_keys)
        if any(key.column.table.name in collected_names for key in keys):
            collected_names.add(table.name)
    return collected_names


def find_table_names(keyword_pattern, statements):
    return set(re.findall(rf"(?:{keyword_pattern}) (\w+)", "\n".join(statements)))


def test_export_reads_every_table_with_personal_data(client, users):
    with record_sql_statements(client) as statements:
        for user in users:
            read_json(client.get("/me/export", headers=user.headers))

    read_tables = find_table_names("FROM|JOIN", statements)
    assert collect_dependent_tables(["users"]) - read_tables - set(EXEMPT_FROM_EXPORT) == set()


def test_deletion_writes_every_table_with_personal_data(client, users):
    with record_sql_statements(client) as statements:
        for user in users:
            delete_account(client, user)

    deleted_tables = collect_dependent_tables(
        find_table_names("DELETE FROM", statements), lambda key: key.ondelete == "CASCADE"
    )
    written_tables = deleted_tables | find_table_names("UPDATE", statements)
    assert collect_dependent_tables(["users"]) - written_tables - set(EXEMPT_FROM_DELETION) == set()
