"""Fails for a table or column that can hold personal data, until export and deletion handle it."""

import re

import pytest
from sqlalchemy import JSON, Date, Double, Text
from sqlmodel import AutoString, SQLModel, update

from app.account.export_schemas import AccountExport
from app.database import ID_LENGTH
from app.teachers.models import TeacherProfile
from app.users.models import User
from tests.account.helpers import delete_account
from tests.applications.helpers import approve_application, submit_application
from tests.factories import create_user
from tests.helpers import read_json, record_sql_statements, run_transaction

LEDGER_REASON = "Amounts without text, which the accounts must keep."
DERIVED_DATA_REASON = "Derived from tables that are covered."
BOOKING_HISTORY_REASON = "Statuses and times of a booking, without text."
TECHNICAL_DATA_REASON = "Ids, counters and times, without anything that the user entered."
STAFF_RECORD_REASON = "The staff's record of a decision."
EVIDENCE_REASON = "Evidence against another user, which expires by itself."
EXPIRED_FILE_REASON = "The deletion expires the file, and a job then deletes its row."

# Ids, enums, flags, amounts, counters and timestamps are not checked one by one.
PERSONAL_COLUMN_TYPES = (AutoString, Text, JSON, Date, Double)

# Each maps "table" or "table.column" to the reason why it needs no such statement.
EXEMPT_FROM_BOTH = {
    "booking_requests.idempotency_key": TECHNICAL_DATA_REASON,
    "booking_transitions": BOOKING_HISTORY_REASON,
    "call_participants": TECHNICAL_DATA_REASON,
    "calls": TECHNICAL_DATA_REASON,
    "conversation_members": TECHNICAL_DATA_REASON,
    "conversations": TECHNICAL_DATA_REASON,
    "daily_earnings": LEDGER_REASON,
    "earning_holds": LEDGER_REASON,
    "escrow_entries": LEDGER_REASON,
    "fee_entries": LEDGER_REASON,
    "messages.client_message_id": TECHNICAL_DATA_REASON,
    "received_transfers": LEDGER_REASON,
    "reports.content_text": EVIDENCE_REASON,
    "reports.removal_reason": STAFF_RECORD_REASON,
    "reports.reported_name": EVIDENCE_REASON,
    "reschedule_requests": BOOKING_HISTORY_REASON,
    "staff_actions": "The staff's own audit log.",
    "teacher_profiles.star_counts": DERIVED_DATA_REASON,
    "upload_quotas": TECHNICAL_DATA_REASON,
    "users.suspension_reason": "Null for any user who can sign in.",
    "wallets": LEDGER_REASON,
    "withdrawals.bank_reference": STAFF_RECORD_REASON,
    "withdrawals.normalized_reference": STAFF_RECORD_REASON,
}
EXEMPT_FROM_EXPORT = EXEMPT_FROM_BOTH | {
    "booking_requests.input_hash": DERIVED_DATA_REASON,
    "data_versions": TECHNICAL_DATA_REASON,
    "deliveries": TECHNICAL_DATA_REASON,
    "device_tokens": "A credential.",
    "payments.qr_payload": DERIVED_DATA_REASON,
    "retained_blocks": "A keyed hash of another person's identifier.",
    "teacher_listings": DERIVED_DATA_REASON,
    "teacher_working_periods": DERIVED_DATA_REASON,
    "translations": DERIVED_DATA_REASON,
    "user_name_suffixes": DERIVED_DATA_REASON,
    "wallet_txns.event_key": TECHNICAL_DATA_REASON,
}
EXEMPT_FROM_DELETION = EXEMPT_FROM_BOTH | {
    "media_files.duration_seconds": EXPIRED_FILE_REASON,
    "media_files.file_name": EXPIRED_FILE_REASON,
    "payments": LEDGER_REASON,
    "receipts": LEDGER_REASON,
    "users.accepted_terms_version": "The proof of consent.",
    "wallet_txns": LEDGER_REASON,
}


def fill_optional_columns(transaction, teacher_id):
    """The ORM omits from an UPDATE a column that is empty already."""
    position = {"title": "Tutor", "organization": "Bangkok", "start_year": 2020, "end_year": None}
    transaction.session.exec(
        update(User).filter_by(id=teacher_id).values(phone="+66812345678", avatar_url="/media/1")
    )
    transaction.session.exec(
        update(TeacherProfile)
        .filter_by(user_id=teacher_id)
        .values(reject_reason="No ID", name_reject_reason="A nickname")
        .values(age_groups=["adults"], teaching_history=[position])
    )


@pytest.fixture
def users(client, admin, learner_with_history):
    """Some statements run only for a user who has rows, or who is a teacher."""
    teacher = create_user(client)
    read_json(submit_application(client, teacher))
    read_json(approve_application(client, admin, teacher))
    run_transaction(client, fill_optional_columns, teacher.id)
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


def list_personal_columns(table_names):
    return {
        f"{table_name}.{column.name}"
        for table_name in table_names
        for column in SQLModel.metadata.tables[table_name].columns
        if isinstance(column.type, PERSONAL_COLUMN_TYPES)
        and getattr(column.type, "length", None) != ID_LENGTH
    }


def find_exported_columns(statements):
    """A statement can load a whole row, so a column must also be a field of the export."""
    schemas = AccountExport.model_json_schema(by_alias=False)["$defs"].values()
    field_names = {name for schema in schemas for name in schema.get("properties", [])}
    read_columns = re.findall(r"(\w+)\.`?(\w+)", "\n".join(statements))
    return {f"{table}.{column}" for table, column in read_columns if column in field_names}


def find_updated_columns(statements):
    updates = re.findall(r"UPDATE (\w+) SET (.+?) WHERE", "\n".join(statements))
    return {
        f"{table}.{column}"
        for table, assignments in updates
        for column in re.findall(r"(\w+)`?=", assignments)
    }


def test_export_has_every_table_and_column_with_personal_data(client, users):
    personal_tables = collect_dependent_tables(["users"]) - set(EXEMPT_FROM_EXPORT)
    personal_columns = list_personal_columns(personal_tables) - set(EXEMPT_FROM_EXPORT)

    with record_sql_statements(client) as statements:
        for user in users:
            read_json(client.get("/me/export", headers=user.headers))

    assert personal_tables - find_table_names("FROM|JOIN", statements) == set()
    assert personal_columns - find_exported_columns(statements) == set()


def test_deletion_writes_every_table_and_column_with_personal_data(client, users):
    personal_tables = collect_dependent_tables(["users"]) - set(EXEMPT_FROM_DELETION)

    with record_sql_statements(client) as statements:
        for user in users:
            delete_account(client, user)

    kept_tables = personal_tables - collect_dependent_tables(
        find_table_names("DELETE FROM", statements), lambda key: key.ondelete == "CASCADE"
    )
    kept_columns = list_personal_columns(kept_tables) - set(EXEMPT_FROM_DELETION)
    assert kept_tables - find_table_names("UPDATE", statements) == set()
    assert kept_columns - find_updated_columns(statements) == set()
