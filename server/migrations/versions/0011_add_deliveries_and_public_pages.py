"""Add deliveries and public pages."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0011"
down_revision = "0010"


def upgrade() -> None:
    op.create_table(
        "announced_queues",
        sa.Column("name", sa.String(length=32), nullable=False),
        sa.PrimaryKeyConstraint("name"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "notification_opt_outs",
        sa.Column("user_id", sa.String(length=32), nullable=False),
        sa.Column(
            "group",
            sa.Enum(
                "bookings",
                "payments",
                "reminders",
                "lesson_day",
                "messages",
                "decisions",
                "staff_queues",
                name="notificationgroup",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_notification_opt_outs_user_id")
        ),
        sa.PrimaryKeyConstraint("user_id", "group"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "deliveries",
        sa.Column("id", sa.String(length=32), nullable=False),
        sa.Column("notification_id", sa.String(length=32), nullable=False),
        sa.Column("user_id", sa.String(length=32), nullable=False),
        sa.Column(
            "channel",
            sa.Enum("push", "email", "sms", name="channel", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("device_token", sa.String(length=512), nullable=True),
        sa.Column("due_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("attempted_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(
            ["notification_id"],
            ["notifications.id"],
            name=op.f("fk_deliveries_notification_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_deliveries_due_at_attempted_at"),
        "deliveries",
        ["due_at", "attempted_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_deliveries_notification_id"), "deliveries", ["notification_id"], unique=False
    )
    op.create_index(
        op.f("ix_deliveries_user_id_channel_attempted_at"),
        "deliveries",
        ["user_id", "channel", "attempted_at"],
        unique=False,
    )
    op.create_table(
        "public_pages",
        sa.Column("teacher_id", sa.String(length=32), nullable=False),
        sa.ForeignKeyConstraint(
            ["teacher_id"], ["teacher_profiles.user_id"], name=op.f("fk_public_pages_teacher_id")
        ),
        sa.PrimaryKeyConstraint("teacher_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_notifications_created_at"), "notifications", ["created_at"], unique=False
    )
    op.create_index(op.f("ix_users_role"), "users", ["role"], unique=False)
    # The notification of a decision now opens the report that was resolved at that instant.
    op.execute(
        """
        UPDATE notifications
        JOIN reports ON reports.target_id = notifications.target_id
            AND reports.resolved_at = notifications.created_at
        SET notifications.target_id = reports.id
        WHERE notifications.kind = 'booking_report_resolved'
        """
    )
    op.execute(
        """
        UPDATE notifications
        JOIN reports ON reports.reporter_id = notifications.user_id
            AND reports.resolved_at = notifications.created_at
        SET notifications.target_id = reports.id
        WHERE notifications.kind = 'report_resolved'
        """
    )
