"""Add request keys, sales and ledger checks."""

import sqlalchemy as sa
from alembic import op

revision = "0016"
down_revision = "0015"

# The rows of one settlement have event keys that differ only in their last part.
SOURCE_KEY_SQL = "TRIM(TRAILING earning.reason FROM earning.event_key)"
COPY_SALES_SQL = f"""
    UPDATE wallet_txns AS earning
    JOIN bookings ON bookings.id = earning.booking_id
    LEFT JOIN fee_entries AS fee ON fee.event_key =
        CONCAT({SOURCE_KEY_SQL}, IF(earning.amount_satang > 0, 'settlement', 'reversal'))
    LEFT JOIN wallet_txns AS cash ON cash.event_key =
        CONCAT({SOURCE_KEY_SQL}, IF(earning.amount_satang > 0, 'cash_collected', 'cash_reversal'))
    SET earning.fee_satang = COALESCE(fee.amount_satang, 0),
        earning.cash_satang = COALESCE(-cash.amount_satang, 0),
        earning.lesson_count = IF(
            ABS(earning.amount_satang + COALESCE(fee.amount_satang, 0)) = bookings.total_satang,
            SIGN(earning.amount_satang), 0)
    WHERE earning.type = 'earning'
"""
# No request has an empty digest, so a retry of an earlier withdrawal is refused as a reused key.
COPY_KEYS_SQL = """
    INSERT INTO request_keys (user_id, idempotency_key, request_digest, entity_id)
    SELECT user_id, idempotency_key, '', id FROM withdrawals
"""


def upgrade() -> None:
    op.create_table(
        "ledger_checks",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("report_json", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "request_keys",
        sa.Column("user_id", sa.String(length=32), nullable=False),
        sa.Column("idempotency_key", sa.String(length=64), nullable=False),
        sa.Column("request_digest", sa.String(length=64), nullable=False),
        sa.Column("entity_id", sa.String(length=32), nullable=False),
        sa.PrimaryKeyConstraint("user_id", "idempotency_key"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.add_column("wallet_txns", sa.Column("lesson_count", sa.Integer(), nullable=False))
    op.add_column("wallet_txns", sa.Column("fee_satang", sa.BigInteger(), nullable=False))
    op.add_column("wallet_txns", sa.Column("cash_satang", sa.BigInteger(), nullable=False))
    op.execute(COPY_SALES_SQL)
    op.execute(COPY_KEYS_SQL)
    op.drop_index(op.f("uq_withdrawals_user_id_idempotency_key"), table_name="withdrawals")
    op.drop_column("withdrawals", "idempotency_key")
