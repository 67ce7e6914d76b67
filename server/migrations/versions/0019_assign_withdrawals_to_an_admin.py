"""Assign withdrawals to an admin."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0019"
down_revision = "0018"

NORMALIZE_REFERENCES_SQL = """
    UPDATE withdrawals SET normalized_reference = UPPER(REPLACE(bank_reference, ' ', ''))
"""
COPY_QUEUING_ADMINS_SQL = """
    UPDATE withdrawals
    JOIN staff_actions ON target_id = withdrawals.id AND kind = 'pay_out_balance'
    SET queued_by_id = actor_id
"""


def upgrade() -> None:
    op.add_column("withdrawals", sa.Column("queued_by_id", sa.String(length=32), nullable=True))
    op.add_column("withdrawals", sa.Column("assignee_id", sa.String(length=32), nullable=True))
    op.add_column("withdrawals", sa.Column("assigned_at", mysql.DATETIME(fsp=6), nullable=True))
    op.add_column(
        "withdrawals", sa.Column("normalized_reference", sa.String(length=64), nullable=True)
    )
    op.create_index(
        op.f("ix_withdrawals_normalized_reference"),
        "withdrawals",
        ["normalized_reference"],
        unique=False,
    )
    op.execute(NORMALIZE_REFERENCES_SQL)
    op.execute(COPY_QUEUING_ADMINS_SQL)
