"""Add payment claims and receipts."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0015"
down_revision = "0014"

# Earlier payments are numbered in the order in which they were made.
INSERT_RECEIPTS_SQL = """
    INSERT INTO receipts (number, id, payer_id, payment_id, booking_id, amount_satang, created_at)
    SELECT ROW_NUMBER() OVER (ORDER BY paid_at, id), paid.*
    FROM (
        SELECT payments.id, payer_id, payments.id AS payment_id, NULL AS booking_id,
            SUM(transfers.amount_satang) AS amount_satang, MIN(transfers.created_at) AS paid_at
        FROM payments JOIN received_transfers AS transfers ON payment_id = payments.id
        GROUP BY payments.id, payer_id
        UNION ALL
        SELECT id, learner_id, NULL, id, cash_collected_satang, settled_at
        FROM bookings WHERE cash_collected_satang > 0
    ) AS paid
"""


def create_claims_table() -> None:
    op.create_table(
        "payment_claims",
        sa.Column("id", sa.String(32), primary_key=True),
        sa.Column("payment_id", sa.String(32), nullable=False),
        sa.Column("payer_id", sa.String(32), nullable=False),
        sa.Column("amount_satang", sa.BigInteger(), nullable=False),
        sa.Column("slip_file_key", sa.String(32), nullable=True),
        sa.Column("state", sa.String(40), nullable=False),
        sa.Column("reject_reason", sa.Text(), nullable=True),
        sa.Column("rejected_by", sa.String(32), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["payment_id"], ["payments.id"], "fk_payment_claims_payment_id"),
        sa.ForeignKeyConstraint(["payer_id"], ["users.id"], "fk_payment_claims_payer_id"),
        sa.Index("ix_payment_claims_payment_id", "payment_id"),
        sa.Index("ix_payment_claims_payer_id_state", "payer_id", "state"),
        sa.Index("ix_payment_claims_state_created_at", "state", "created_at"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )


def create_receipts_table() -> None:
    op.create_table(
        "receipts",
        sa.Column("number", sa.Integer(), primary_key=True),
        sa.Column("id", sa.String(32), nullable=False),
        sa.Column("payer_id", sa.String(32), nullable=False),
        sa.Column("payment_id", sa.String(32), nullable=True),
        sa.Column("booking_id", sa.String(32), nullable=True),
        sa.Column("amount_satang", sa.BigInteger(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["payer_id"], ["users.id"], "fk_receipts_payer_id"),
        sa.UniqueConstraint("id", name="uq_receipts_id"),
        sa.UniqueConstraint("payment_id", name="uq_receipts_payment_id"),
        sa.UniqueConstraint("booking_id", name="uq_receipts_booking_id"),
        sa.Index("ix_receipts_payer_id_created_at_id", "payer_id", "created_at", "id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )


def upgrade() -> None:
    create_claims_table()
    create_receipts_table()
    op.execute(INSERT_RECEIPTS_SQL)
