"""Keep evidence, blocks and the staff log."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0017"
down_revision = "0016"

COPY_LOG_NAMES_SQL = """
    UPDATE staff_actions
    JOIN users AS actors ON actors.id = actor_id
    JOIN users AS affected_users ON affected_users.id = affected_user_id
    SET actor_name = actors.name, affected_user_name = affected_users.name
"""
START_EVIDENCE_RETENTION_SQL = """
    UPDATE reports JOIN users ON users.id = reported_user_id
    SET reported_name = name, evidence_expires_at = resolved_at + INTERVAL 90 DAY
"""
QUEUE_CHANGED_NAMES_SQL = """
    UPDATE teacher_profiles JOIN users ON users.id = user_id
    SET renamed_at = UTC_TIMESTAMP(6)
    WHERE approved_name != name COLLATE utf8mb4_bin
"""
# Deleting an account used to set its application's status to rejected.
RESTORE_APPLICATION_STATUSES_SQL = """
    UPDATE teacher_profiles JOIN users ON users.id = user_id
    SET status = CASE
        WHEN decided_at IS NULL THEN 'withdrawn'
        WHEN user_id IN (
            SELECT affected_user_id FROM staff_actions WHERE kind = 'approve_application'
        ) THEN 'approved'
        ELSE 'rejected'
    END
    WHERE deleted_at IS NOT NULL
"""


def upgrade() -> None:
    op.create_table(
        "retained_blocks",
        sa.Column("identifier_digest", sa.String(length=64), nullable=False),
        sa.Column("blocker_id", sa.String(length=32), nullable=False),
        sa.Column("blocked_id", sa.String(length=32), nullable=False),
        sa.ForeignKeyConstraint(
            ["blocker_id"], ["users.id"], name=op.f("fk_retained_blocks_blocker_id")
        ),
        sa.PrimaryKeyConstraint("identifier_digest", "blocker_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_retained_blocks_blocker_id_blocked_id"),
        "retained_blocks",
        ["blocker_id", "blocked_id"],
        unique=False,
    )
    op.alter_column(
        "media_files",
        "owner_id",
        existing_type=mysql.VARCHAR(collation="utf8mb4_bin", length=32),
        nullable=True,
    )
    op.create_index(
        op.f("ix_payments_payer_id_created_at"),
        "payments",
        ["payer_id", "created_at"],
        unique=False,
    )
    op.add_column("reports", sa.Column("reported_name", sa.String(length=80), nullable=True))
    op.add_column("reports", sa.Column("content_file_key", sa.String(length=32), nullable=True))
    op.add_column("reports", sa.Column("evidence_expires_at", mysql.DATETIME(fsp=6), nullable=True))
    op.add_column("reports", sa.Column("removal_reason", sa.Text(), nullable=True))
    op.create_index(
        op.f("ix_reports_evidence_expires_at"), "reports", ["evidence_expires_at"], unique=False
    )
    op.add_column("staff_actions", sa.Column("actor_name", sa.String(length=80), nullable=False))
    op.add_column(
        "staff_actions", sa.Column("affected_user_name", sa.String(length=80), nullable=False)
    )
    op.add_column("teacher_profiles", sa.Column("renamed_at", mysql.DATETIME(fsp=6), nullable=True))
    op.add_column("teacher_profiles", sa.Column("name_reject_reason", sa.Text(), nullable=True))
    op.create_index(
        op.f("ix_teacher_profiles_renamed_at"), "teacher_profiles", ["renamed_at"], unique=False
    )
    op.add_column("users", sa.Column("suspension_reason", sa.Text(), nullable=True))
    op.execute(COPY_LOG_NAMES_SQL)
    op.execute(START_EVIDENCE_RETENTION_SQL)
    op.execute(QUEUE_CHANGED_NAMES_SQL)
    op.execute(RESTORE_APPLICATION_STATUSES_SQL)
