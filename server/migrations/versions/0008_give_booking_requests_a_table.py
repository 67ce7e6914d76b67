"""Give booking requests a table."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0008"
down_revision = "0007"

TERM_COLUMNS = [
    "input_hash",
    "subject_id",
    "subject",
    "price_per_hour_satang",
    "learner_count",
    "language",
    "media_allowed",
    "address",
    "address_label",
    "lat",
    "lng",
    "distance_km",
    "payment_method",
    "apply_wallet_credit",
]
MOVED_COLUMNS = [*TERM_COLUMNS, "idempotency_key", "series_length", "expires_at", "accepted_at"]

# A request keeps its `request_id`, which until now was the id of its first lesson.
INSERT_REQUESTS_SQL = f"""
    INSERT INTO booking_requests (id, learner_id, teacher_id, idempotency_key, lesson_count, state,
        expires_at, accepted_at, remind_at, is_reminded, transfer_credit_satang, created_at,
        {", ".join(TERM_COLUMNS)})
    SELECT id, learner_id, teacher_id, COALESCE(idempotency_key, id), series_length, state,
        deadline, acceptance, IF(state = 'payment_overdue', deadline - INTERVAL 2 HOUR, NULL),
        FALSE, GREATEST(COALESCE(credited_satang, 0) - spent_satang, 0), created_at,
        {", ".join(TERM_COLUMNS)}
    FROM bookings
    JOIN (
        SELECT request_id, MAX(expires_at) AS deadline, MAX(accepted_at) AS acceptance,
            SUM(IF(status = 'expired', 0, wallet_applied_satang)) AS spent_satang,
            CASE
                WHEN MAX(confirmed_at) IS NOT NULL THEN 'confirmed'
                WHEN MAX(status = 'requested') THEN 'awaiting_answer'
                WHEN MAX(status = 'accepted') THEN 'awaiting_payment'
                WHEN MAX(expires_at) IS NOT NULL THEN 'payment_overdue'
                ELSE 'closed'
            END AS state
        FROM bookings GROUP BY request_id
    ) AS lessons ON lessons.request_id = id
    LEFT JOIN (
        SELECT request_id, SUM(wallet_credit_satang) AS credited_satang
        FROM payments GROUP BY request_id
    ) AS credits ON credits.request_id = id
"""
MARK_LOST_SLOTS_SQL = """
    UPDATE bookings JOIN booking_requests AS requests ON requests.id = request_id
    SET is_slot_lost = TRUE
    WHERE (status = 'declined' AND requests.accepted_at IS NOT NULL)
        OR (status = 'expired' AND bookings.expires_at IS NULL AND state != 'closed')
"""
# Their wallet credit was returned at expiry. Regeneration used to reset these columns.
RESET_OVERDUE_LESSONS_SQL = """
    UPDATE bookings SET wallet_applied_satang = 0, refund_satang = 0, settled_at = NULL
    WHERE status = 'expired' AND expires_at IS NOT NULL
"""


def create_requests_table() -> None:
    op.create_table(
        "booking_requests",
        sa.Column("id", sa.String(32), nullable=False),
        sa.Column("learner_id", sa.String(32), nullable=False),
        sa.Column("teacher_id", sa.String(32), nullable=False),
        sa.Column("idempotency_key", sa.String(64), nullable=False),
        sa.Column("input_hash", sa.String(64), nullable=True),
        sa.Column("lesson_count", sa.Integer(), nullable=False),
        sa.Column("state", sa.String(40), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("accepted_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("remind_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("is_reminded", sa.Boolean(), nullable=False),
        sa.Column("subject_id", sa.String(32), nullable=False),
        sa.Column("subject", sa.String(40), nullable=False),
        sa.Column("price_per_hour_satang", sa.BigInteger(), nullable=False),
        sa.Column("learner_count", sa.Integer(), nullable=False),
        sa.Column("language", sa.String(40), nullable=False),
        sa.Column("media_allowed", sa.Boolean(), nullable=False),
        sa.Column("address", sa.String(300), nullable=False),
        sa.Column("address_label", sa.String(40), nullable=True),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("distance_km", sa.Integer(), nullable=False),
        sa.Column("payment_method", sa.String(40), nullable=False),
        sa.Column("apply_wallet_credit", sa.Boolean(), nullable=False),
        sa.Column("transfer_credit_satang", sa.BigInteger(), nullable=False),
        sa.Column("claimed_payment_id", sa.String(32), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(
            "learner_id", "idempotency_key", name="uq_booking_requests_learner_id_idempotency_key"
        ),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    for columns in (
        ["learner_id", "created_at"],
        ["learner_id", "expires_at"],
        ["teacher_id", "expires_at"],
        ["learner_id", "teacher_id", "accepted_at"],
        ["expires_at"],
        ["remind_at"],
    ):
        op.create_index(f"ix_booking_requests_{'_'.join(columns)}", "booking_requests", columns)
    for column in ("learner_id", "teacher_id"):
        name = f"fk_booking_requests_{column}"
        op.create_foreign_key(name, "booking_requests", "users", [column], ["id"])


def upgrade() -> None:
    create_requests_table()
    op.execute(INSERT_REQUESTS_SQL)
    op.add_column("bookings", sa.Column("is_slot_lost", sa.Boolean(), nullable=False))
    op.execute(MARK_LOST_SLOTS_SQL)
    op.execute(RESET_OVERDUE_LESSONS_SQL)

    op.drop_index("ix_bookings_expires_at", "bookings")
    op.drop_index("uq_bookings_learner_id_idempotency_key", "bookings")
    # One statement, so that MySQL rebuilds the table at most once.
    op.execute(f"ALTER TABLE bookings {', '.join(f'DROP {name}' for name in MOVED_COLUMNS)}")
    op.create_index("ix_payments_request_id", "payments", ["request_id"])
    for table in ("bookings", "payments"):
        name = f"fk_{table}_request_id"
        op.create_foreign_key(name, table, "booking_requests", ["request_id"], ["id"])
