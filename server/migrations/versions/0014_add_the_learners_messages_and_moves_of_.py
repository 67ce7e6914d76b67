"""Add the learners, messages and moves of a term."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0014"
down_revision = "0013"


def upgrade() -> None:
    op.create_table(
        "request_learners",
        sa.Column("request_id", sa.String(length=32), nullable=False),
        sa.Column("learner_profile_id", sa.String(length=32), nullable=False),
        sa.ForeignKeyConstraint(
            ["learner_profile_id"],
            ["learner_profiles.id"],
            name=op.f("fk_request_learners_learner_profile_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["request_id"], ["booking_requests.id"], name=op.f("fk_request_learners_request_id")
        ),
        sa.PrimaryKeyConstraint("request_id", "learner_profile_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_request_learners_learner_profile_id"),
        "request_learners",
        ["learner_profile_id"],
        unique=False,
    )
    op.add_column(
        "booking_requests", sa.Column("moved_weekly_start_at", mysql.DATETIME(fsp=6), nullable=True)
    )
    op.add_column(
        "booking_requests",
        sa.Column("continuation_offered_at", mysql.DATETIME(fsp=6), nullable=True),
    )
    op.add_column("booking_requests", sa.Column("message", sa.String(length=500), nullable=True))
    op.add_column("bookings", sa.Column("original_start_at", mysql.DATETIME(fsp=6), nullable=True))
    op.add_column("bookings", sa.Column("closing_reason", sa.String(length=500), nullable=True))
    op.add_column(
        "bookings", sa.Column("closing_reason_author_id", sa.String(length=32), nullable=True)
    )
    op.add_column(
        "reschedule_requests",
        sa.Column("include_following", sa.Boolean(), server_default="0", nullable=False),
    )
    op.add_column(
        "reschedule_requests",
        sa.Column("lesson_count", sa.Integer(), server_default="1", nullable=False),
    )
    op.add_column(
        "reschedule_requests", sa.Column("obstacles_by_booking_id", sa.JSON(), nullable=True)
    )
