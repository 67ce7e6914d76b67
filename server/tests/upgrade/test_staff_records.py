from datetime import datetime

import pytest
from sqlalchemy import text

from tests.database import migrate_rows
from tests.upgrade.helpers import RELEASED_ROWS

# What revision 0002 stored when Ploy changed her name, Anan and Sasi deleted their accounts, and
# Nok queued a payout.
CHANGE_STATEMENTS = [
    "UPDATE users SET name = 'Someone Else' WHERE id = 'ploy'",
    "UPDATE users SET name = '', deleted_at = '2027-02-26' WHERE id IN ('anan', 'sasi')",
    "UPDATE teacher_profiles SET status = 'rejected', approved_name = NULL WHERE user_id != 'ploy'",
    "UPDATE teacher_profiles SET decided_at = '2027-02-16' WHERE user_id = 'anan'",
    """INSERT INTO staff_actions (id, actor_id, affected_user_id, kind, target_id, created_at)
    VALUES ('approval', 'nok', 'anan', 'approve_application', 'anan', '2027-02-16')""",
    """INSERT INTO staff_actions (id, actor_id, affected_user_id, kind, target_id, created_at)
    VALUES ('payout', 'nok', 'ploy', 'pay_out_balance', 'requested_withdrawal', '2027-02-20')""",
]


@pytest.fixture(scope="module")
def select_values(worker_id):
    engine = migrate_rows(f"staff_upgrade_{worker_id}", RELEASED_ROWS + CHANGE_STATEMENTS)
    with engine.connect() as connection:
        yield lambda query: connection.scalars(text(query)).all()


def test_earlier_name_change_goes_to_staff(select_values):
    query = "SELECT user_id FROM teacher_profiles WHERE renamed_at IS NOT NULL"

    assert select_values(query) == ["ploy"]


def test_applications_of_deleted_accounts_get_their_true_status(select_values):
    query = "SELECT status FROM teacher_profiles WHERE user_id != 'ploy' ORDER BY user_id"

    assert select_values(query) == ["approved", "withdrawn"]


def test_log_keeps_the_names(select_values):
    query = "SELECT CONCAT(actor_name, ', ', affected_user_name) FROM staff_actions"

    assert "Nok, Tom" in select_values(query)


def test_evidence_expires_90_days_after_an_earlier_decision(select_values):
    query = "SELECT evidence_expires_at FROM reports WHERE evidence_expires_at IS NOT NULL"

    assert select_values(query) == [datetime.fromisoformat("2027-05-20 03:00")]


def test_only_an_earlier_payout_gets_the_admin_who_queued_it(select_values):
    query = "SELECT CONCAT(id, ', ', queued_by_id) FROM withdrawals WHERE queued_by_id IS NOT NULL"

    assert select_values(query) == ["requested_withdrawal, nok"]
