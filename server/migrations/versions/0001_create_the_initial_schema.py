"""Create the initial schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "code_request_logs",
        sa.Column("key_digest", sa.String(length=64), nullable=False),
        sa.Column("timestamps", sa.JSON(), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("key_digest"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_code_request_logs_expires_at"), "code_request_logs", ["expires_at"], unique=False
    )
    op.create_table(
        "escrow_entries",
        sa.Column("id", sa.String(length=32), nullable=False),
        sa.Column("event_key", sa.String(length=120), nullable=False),
        sa.Column("amount_satang", sa.BigInteger(), nullable=False),
        sa.Column("booking_id", sa.String(length=32), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("event_key", name=op.f("uq_escrow_entries_event_key")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "fee_entries",
        sa.Column("id", sa.String(length=32), nullable=False),
        sa.Column("event_key", sa.String(length=120), nullable=False),
        sa.Column("amount_satang", sa.BigInteger(), nullable=False),
        sa.Column("booking_id", sa.String(length=32), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("event_key", name=op.f("uq_fee_entries_event_key")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "received_transfers",
        sa.Column("id", sa.String(length=32), nullable=False),
        sa.Column("bank_reference", sa.String(length=64), nullable=False),
        sa.Column("payment_id", sa.String(length=32), nullable=False),
        sa.Column("amount_satang", sa.BigInteger(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("bank_reference", name=op.f("uq_received_transfers_bank_reference")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_received_transfers_payment_id"), "received_transfers", ["payment_id"], unique=False
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("identifier_digest", sa.String(length=64), nullable=False),
        sa.Column("code_hash", sa.String(length=255), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("identifier_digest"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_sign_in_codes_expires_at"), "sign_in_codes", ["expires_at"], unique=False
    )
    op.create_table(
        "users",
        sa.Column("id", sa.String(length=32), nullable=False),
        sa.Column(
            "role",
            sa.Enum("learner", "teacher", "admin", name="role", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("name", sa.String(length=80, collation="utf8mb4_general_ci"), nullable=False),
        sa.Column("phone", sa.String(length=16), nullable=True),
        sa.Column("email", sa.String(length=254), nullable=True),
        sa.Column(
            "language",
            sa.Enum(
                "th",
                "en",
                "zh",
                "ja",
                "fr",
                "es",
                "ar",
                "ru",
                "de",
                "pt",
                name="language",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("avatar_url", sa.String(length=255), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("suspended_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("deleted_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
        sa.UniqueConstraint("phone", name=op.f("uq_users_phone")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(op.f("ix_users_name"), "users", ["name"], unique=False)
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.String(length=32), nullable=False),
        sa.Column("user_id", sa.String(length=32), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id")),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_auth_sessions_expires_at"), "auth_sessions", ["expires_at"], unique=False
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "availability_exceptions",
        sa.Column("id", sa.String(length=32), nullable=False),
        sa.Column("teacher_id", sa.String(length=32), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("blocked", sa.Boolean(), nullable=False),
        sa.Column("start_min", sa.Integer(), nullable=True),
        sa.Column("end_min", sa.Integer(), nullable=True),
        sa.ForeignKeyConstraint(
            ["teacher_id"], ["users.id"], name=op.f("fk_availability_exceptions_teacher_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_availability_exceptions_teacher_id_date"),
        "availability_exceptions",
        ["teacher_id", "date"],
        unique=False,
    )
    op.create_table(
        "availability_rules",
        sa.Column("id", sa.String(length=32), nullable=False),
        sa.Column("teacher_id", sa.String(length=32), nullable=False),
        sa.Column("weekday", sa.Integer(), nullable=False),
        sa.Column("start_min", sa.Integer(), nullable=False),
        sa.Column("end_min", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["teacher_id"], ["users.id"], name=op.f("fk_availability_rules_teacher_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_availability_rules_teacher_id"), "availability_rules", ["teacher_id"], unique=False
    )
    op.create_table(
        "blocks",
        sa.Column("blocker_id", sa.String(length=32), nullable=False),
        sa.Column("blocked_id", sa.String(length=32), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["blocked_id"], ["users.id"], name=op.f("fk_blocks_blocked_id")),
        sa.ForeignKeyConstraint(["blocker_id"], ["users.id"], name=op.f("fk_blocks_blocker_id")),
        sa.PrimaryKeyConstraint("blocker_id", "blocked_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_blocks_blocker_id_created_at"),
        "blocks",
        ["blocker_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "bookings",
        sa.Column("id", sa.String(length=32), nullable=False),
        sa.Column("learner_id", sa.String(length=32), nullable=False),
        sa.Column("teacher_id", sa.String(length=32), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "requested",
                "accepted",
                "paid",
                "travelling",
                "arrived",
                "teaching",
                "completed",
                "declined",
                "cancelled",
                "expired",
                name="bookingstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "tab",
            sa.Enum(
                "upcoming", "past", "cancelled", name="bookingtab", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("transition_count", sa.Integer(), nullable=False),
        sa.Column("request_id", sa.String(length=32), nullable=False),
        sa.Column("series_position", sa.Integer(), nullable=False),
        sa.Column("series_length", sa.Integer(), nullable=False),
        sa.Column("idempotency_key", sa.String(length=64), nullable=True),
        sa.Column("input_hash", sa.String(length=64), nullable=True),
        sa.Column("subject_id", sa.String(length=32), nullable=False),
        sa.Column(
            "subject",
            sa.Enum(
                "piano",
                "guitar",
                "singing",
                "violin",
                "drums",
                "bass",
                "ukulele",
                "cello",
                "saxophone",
                "flute",
                "trumpet",
                "music_theory",
                "thai_instruments",
                name="subject",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("price_per_hour_satang", sa.BigInteger(), nullable=False),
        sa.Column("start_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("duration_min", sa.Integer(), nullable=False),
        sa.Column("learner_count", sa.Integer(), nullable=False),
        sa.Column(
            "language",
            sa.Enum(
                "th",
                "en",
                "zh",
                "ja",
                "fr",
                "es",
                "ar",
                "ru",
                "de",
                "pt",
                name="language",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("media_allowed", sa.Boolean(), nullable=False),
        sa.Column("address", sa.String(length=300), nullable=False),
        sa.Column("address_label", sa.String(length=40), nullable=True),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("distance_km", sa.Integer(), nullable=False),
        sa.Column(
            "payment_method",
            sa.Enum("qr", "cash", name="paymentmethod", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("apply_wallet_credit", sa.Boolean(), nullable=False),
        sa.Column("total_satang", sa.BigInteger(), nullable=False),
        sa.Column("wallet_applied_satang", sa.BigInteger(), nullable=False),
        sa.Column("qr_paid_satang", sa.BigInteger(), nullable=False),
        sa.Column("settled_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("refund_satang", sa.BigInteger(), nullable=False),
        sa.Column("earning_satang", sa.BigInteger(), nullable=False),
        sa.Column("fee_satang", sa.BigInteger(), nullable=False),
        sa.Column("cash_collected_satang", sa.BigInteger(), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("remind_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("pending_reschedule_id", sa.String(length=32), nullable=True),
        sa.Column("accepted_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("confirmed_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column(
            "cancelled_by",
            sa.Enum("learner", "teacher", name="party", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("updated_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("reviewed_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("has_open_report", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["learner_id"], ["users.id"], name=op.f("fk_bookings_learner_id")),
        sa.ForeignKeyConstraint(["teacher_id"], ["users.id"], name=op.f("fk_bookings_teacher_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(
            "learner_id", "idempotency_key", name=op.f("uq_bookings_learner_id_idempotency_key")
        ),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(op.f("ix_bookings_expires_at"), "bookings", ["expires_at"], unique=False)
    op.create_index(
        op.f("ix_bookings_learner_id_start_at"),
        "bookings",
        ["learner_id", "start_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_bookings_learner_id_tab_start_at"),
        "bookings",
        ["learner_id", "tab", "start_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_bookings_learner_id_teacher_id_tab_start_at"),
        "bookings",
        ["learner_id", "teacher_id", "tab", "start_at"],
        unique=False,
    )
    op.create_index(op.f("ix_bookings_remind_at"), "bookings", ["remind_at"], unique=False)
    op.create_index(op.f("ix_bookings_request_id"), "bookings", ["request_id"], unique=False)
    op.create_index(
        op.f("ix_bookings_status_start_at"), "bookings", ["status", "start_at"], unique=False
    )
    op.create_index(
        op.f("ix_bookings_teacher_id_start_at"),
        "bookings",
        ["teacher_id", "start_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_bookings_teacher_id_status_start_at"),
        "bookings",
        ["teacher_id", "status", "start_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_bookings_teacher_id_tab_start_at"),
        "bookings",
        ["teacher_id", "tab", "start_at"],
        unique=False,
    )
    op.create_table(
        "conversations",
        sa.Column("id", sa.String(length=32), nullable=False),
        sa.Column("learner_id", sa.String(length=32), nullable=False),
        sa.Column("teacher_id", sa.String(length=32), nullable=False),
        sa.Column("external_id", sa.String(length=64), nullable=False),
        sa.ForeignKeyConstraint(
            ["learner_id"], ["users.id"], name=op.f("fk_conversations_learner_id")
        ),
        sa.ForeignKeyConstraint(
            ["teacher_id"], ["users.id"], name=op.f("fk_conversations_teacher_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("external_id", name=op.f("uq_conversations_external_id")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_conversations_learner_id"), "conversations", ["learner_id"], unique=False
    )
    op.create_index(
        op.f("ix_conversations_teacher_id"), "conversations", ["teacher_id"], unique=False
    )
    op.create_table(
        "daily_earnings",
        sa.Column("teacher_id", sa.String(length=32), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("amount_satang", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["teacher_id"], ["users.id"], name=op.f("fk_daily_earnings_teacher_id")
        ),
        sa.PrimaryKeyConstraint("teacher_id", "date"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "earning_holds",
        sa.Column("booking_id", sa.String(length=32), nullable=False),
        sa.Column("teacher_id", sa.String(length=32), nullable=False),
        sa.Column("amount_satang", sa.BigInteger(), nullable=False),
        sa.Column("available_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(
            ["teacher_id"], ["users.id"], name=op.f("fk_earning_holds_teacher_id")
        ),
        sa.PrimaryKeyConstraint("booking_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_earning_holds_teacher_id_available_at"),
        "earning_holds",
        ["teacher_id", "available_at"],
        unique=False,
    )
    op.create_table(
        "favourites",
        sa.Column("learner_id", sa.String(length=32), nullable=False),
        sa.Column("teacher_id", sa.String(length=32), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["learner_id"], ["users.id"], name=op.f("fk_favourites_learner_id")
        ),
        sa.ForeignKeyConstraint(
            ["teacher_id"], ["users.id"], name=op.f("fk_favourites_teacher_id")
        ),
        sa.PrimaryKeyConstraint("learner_id", "teacher_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_favourites_learner_id_created_at"),
        "favourites",
        ["learner_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "media_files",
        sa.Column("key", sa.String(length=32), nullable=False),
        sa.Column("owner_id", sa.String(length=32), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum(
                "avatar",
                "portfolio",
                "document",
                "chat",
                "lesson_note",
                name="mediapurpose",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "kind",
            sa.Enum("photo", "video", "pdf", name="mediakind", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("width", sa.Integer(), nullable=True),
        sa.Column("height", sa.Integer(), nullable=True),
        sa.Column("duration_seconds", sa.Double(), nullable=True),
        sa.Column("file_name", sa.String(length=120), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_media_files_owner_id")),
        sa.PrimaryKeyConstraint("key"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(op.f("ix_media_files_expires_at"), "media_files", ["expires_at"], unique=False)
    op.create_index(
        op.f("ix_media_files_owner_id_purpose"),
        "media_files",
        ["owner_id", "purpose"],
        unique=False,
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.String(length=32), nullable=False),
        sa.Column("user_id", sa.String(length=32), nullable=False),
        sa.Column("other_user_id", sa.String(length=32), nullable=True),
        sa.Column(
            "kind",
            sa.Enum(
                "booking_requested",
                "series_requested",
                "booking_accepted",
                "booking_payment_due",
                "booking_declined",
                "booking_paid",
                "booking_travelling",
                "booking_arrived",
                "booking_teaching",
                "booking_completed",
                "booking_cancelled",
                "series_cancelled",
                "booking_expired",
                "booking_reopened",
                "reschedule_proposed",
                "reschedule_accepted",
                "reschedule_declined",
                "reschedule_withdrawn",
                "reminder_day",
                "reminder_hour",
                "message",
                "missed_call",
                "lesson_note",
                "new_review",
                "wallet_credit",
                "withdrawal_paid",
                "withdrawal_rejected",
                "application_approved",
                "application_rejected",
                "booking_report_resolved",
                "report_resolved",
                name="notificationkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("target_id", sa.String(length=32), nullable=True),
        sa.Column("title", sa.String(length=255), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("is_read", sa.Boolean(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["other_user_id"], ["users.id"], name=op.f("fk_notifications_other_user_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_notifications_user_id")),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_notifications_other_user_id"), "notifications", ["other_user_id"], unique=False
    )
    op.create_index(
        op.f("ix_notifications_user_id_created_at"),
        "notifications",
        ["user_id", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_notifications_user_id_is_read_target_id"),
        "notifications",
        ["user_id", "is_read", "target_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_notifications_user_id_target_id_kind"),
        "notifications",
        ["user_id", "target_id", "kind"],
        unique=False,
    )
    op.create_table(
        "payments",
        sa.Column("id", sa.String(length=32), nullable=False),
        sa.Column("payer_id", sa.String(length=32), nullable=False),
        sa.Column("request_id", sa.String(length=32), nullable=True),
        sa.Column("reference", sa.String(length=12), nullable=False),
        sa.Column("qr_payload", sa.String(length=255), nullable=True),
        sa.Column("amount_satang", sa.BigInteger(), nullable=False),
        sa.Column("wallet_credit_satang", sa.BigInteger(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "pending",
                "succeeded",
                "failed",
                "expired",
                "refunded",
                name="paymentstate",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["payer_id"], ["users.id"], name=op.f("fk_payments_payer_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("reference", name=op.f("uq_payments_reference")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(op.f("ix_payments_created_at"), "payments", ["created_at"], unique=False)
    op.create_index(
        op.f("ix_payments_payer_id_request_id"),
        "payments",
        ["payer_id", "request_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_payments_state_expires_at"), "payments", ["state", "expires_at"], unique=False
    )
    op.create_table(
        "reports",
        sa.Column("id", sa.String(length=32), nullable=False),
        sa.Column("reporter_id", sa.String(length=32), nullable=True),
        sa.Column("reported_user_id", sa.String(length=32), nullable=False),
        sa.Column(
            "target_kind",
            sa.Enum(
                "booking",
                "user",
                "message",
                "review",
                name="reporttargetkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("target_id", sa.String(length=32), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "no_show",
                "false_completion",
                "unfinished",
                "conduct",
                "inappropriate_content",
                "spam",
                "other",
                name="reportcategory",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("content_text", sa.Text(), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column(
            "state",
            sa.Enum("open", "resolved", name="reportstate", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "resolution",
            sa.Enum(
                "teacher_cancellation",
                "late_learner_cancellation",
                "completion",
                "hide_review",
                "dismiss",
                name="reportresolution",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("resolved_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(
            ["reported_user_id"], ["users.id"], name=op.f("fk_reports_reported_user_id")
        ),
        sa.ForeignKeyConstraint(["reporter_id"], ["users.id"], name=op.f("fk_reports_reporter_id")),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_reports_reported_user_id"), "reports", ["reported_user_id"], unique=False
    )
    op.create_index(
        op.f("ix_reports_reporter_id_state"), "reports", ["reporter_id", "state"], unique=False
    )
    op.create_index(
        op.f("ix_reports_state_created_at"), "reports", ["state", "created_at"], unique=False
    )
    op.create_index(
        op.f("ix_reports_target_id_state"), "reports", ["target_id", "state"], unique=False
    )
    op.create_table(
        "saved_addresses",
        sa.Column("id", sa.String(length=32), nullable=False),
        sa.Column("user_id", sa.String(length=32), nullable=False),
        sa.Column("name", sa.String(length=40), nullable=False),
        sa.Column("address", sa.String(length=300), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_saved_addresses_user_id")),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_saved_addresses_user_id"), "saved_addresses", ["user_id"], unique=False
    )
    op.create_table(
        "staff_actions",
        sa.Column("id", sa.String(length=32), nullable=False),
        sa.Column("actor_id", sa.String(length=32), nullable=False),
        sa.Column("affected_user_id", sa.String(length=32), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "approve_application",
                "reject_application",
                "approve_withdrawal",
                "reject_withdrawal",
                "pay_out_balance",
                "confirm_payment",
                "resolve_report",
                "hide_review",
                "suspend_user",
                "restore_user",
                name="staffactionkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("target_id", sa.String(length=32), nullable=False),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["affected_user_id"], ["users.id"], name=op.f("fk_staff_actions_affected_user_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_staff_actions_affected_user_id_created_at"),
        "staff_actions",
        ["affected_user_id", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_staff_actions_created_at"), "staff_actions", ["created_at"], unique=False
    )
    op.create_table(
        "teacher_profiles",
        sa.Column("user_id", sa.String(length=32), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "approved",
                "rejected",
                name="teacherstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("reject_reason", sa.Text(), nullable=True),
        sa.Column("submitted_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("submission_count", sa.Integer(), nullable=False),
        sa.Column("decided_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("approved_name", sa.String(length=80), nullable=True),
        sa.Column("bio", sa.Text(), nullable=False),
        sa.Column("years_teaching", sa.Integer(), nullable=False),
        sa.Column("teaching_history", sa.JSON(), nullable=False),
        sa.Column("languages", sa.JSON(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("radius_km", sa.Integer(), nullable=False),
        sa.Column("accepts_qr", sa.Boolean(), nullable=False),
        sa.Column("accepts_cash", sa.Boolean(), nullable=False),
        sa.Column("rating_avg", sa.Numeric(precision=3, scale=2), nullable=False),
        sa.Column("rating_count", sa.Integer(), nullable=False),
        sa.Column("rating_sum", sa.Integer(), nullable=False),
        sa.Column("completed_lesson_count", sa.Integer(), nullable=False),
        sa.Column(
            "lat_band", sa.Integer(), sa.Computed("floor(lat * 100)", persisted=True), nullable=True
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_teacher_profiles_user_id")
        ),
        sa.PrimaryKeyConstraint("user_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        "ix_teacher_profiles_rating",
        "teacher_profiles",
        ["rating_avg", "lat_band", "lng", "lat", "status"],
        unique=False,
    )
    op.create_index(
        "ix_teacher_profiles_search",
        "teacher_profiles",
        ["lat_band", "lng", "lat", "status", "rating_avg"],
        unique=False,
    )
    op.create_index(
        op.f("ix_teacher_profiles_status_submitted_at"),
        "teacher_profiles",
        ["status", "submitted_at"],
        unique=False,
    )
    op.create_table(
        "upload_quotas",
        sa.Column("user_id", sa.String(length=32), nullable=False),
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column("upload_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_upload_quotas_user_id")),
        sa.PrimaryKeyConstraint("user_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "wallet_txns",
        sa.Column("id", sa.String(length=32), nullable=False),
        sa.Column("event_key", sa.String(length=120), nullable=False),
        sa.Column("amount_satang", sa.BigInteger(), nullable=False),
        sa.Column("booking_id", sa.String(length=32), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("user_id", sa.String(length=32), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "refund",
                "spend",
                "withdrawal",
                "earning",
                "payout",
                "debt_settlement",
                name="wallettxntype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "reason",
            sa.Enum(
                "lesson_payment",
                "lesson_refund",
                "late_payment",
                "partial_payment",
                "surplus_payment",
                "refund_reversal",
                "lesson_earning",
                "cancellation_earning",
                "earning_reversal",
                "cash_collected",
                "cash_reversal",
                "withdrawal",
                "withdrawal_return",
                "debt_settlement",
                name="wallettxnreason",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("withdrawal_id", sa.String(length=32), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_wallet_txns_user_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("event_key", name=op.f("uq_wallet_txns_event_key")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_wallet_txns_user_id_created_at"),
        "wallet_txns",
        ["user_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "wallets",
        sa.Column("user_id", sa.String(length=32), nullable=False),
        sa.Column("balance_satang", sa.BigInteger(), nullable=False),
        sa.Column("total_earned_satang", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_wallets_user_id")),
        sa.PrimaryKeyConstraint("user_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "withdrawals",
        sa.Column("id", sa.String(length=32), nullable=False),
        sa.Column("user_id", sa.String(length=32), nullable=False),
        sa.Column("idempotency_key", sa.String(length=64), nullable=False),
        sa.Column(
            "bank_code",
            sa.Enum(
                "002",
                "004",
                "006",
                "011",
                "014",
                "022",
                "024",
                "025",
                "030",
                "033",
                "034",
                "066",
                "067",
                "069",
                "070",
                "071",
                "073",
                name="bankcode",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("account_name", sa.String(length=80), nullable=False),
        sa.Column("account_number", sa.String(length=14), nullable=False),
        sa.Column("amount_satang", sa.BigInteger(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "requested",
                "paid",
                "rejected",
                name="withdrawalstate",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("bank_reference", sa.String(length=64), nullable=True),
        sa.Column("reject_reason", sa.Text(), nullable=True),
        sa.Column("decided_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_withdrawals_user_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(
            "user_id", "idempotency_key", name=op.f("uq_withdrawals_user_id_idempotency_key")
        ),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_withdrawals_state_created_at"),
        "withdrawals",
        ["state", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_withdrawals_user_id_created_at"),
        "withdrawals",
        ["user_id", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_withdrawals_user_id_state"), "withdrawals", ["user_id", "state"], unique=False
    )
    op.create_table(
        "application_documents",
        sa.Column("id", sa.String(length=32), nullable=False),
        sa.Column("teacher_id", sa.String(length=32), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "id", "certificate", "other", name="documentkind", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("file_key", sa.String(length=32), nullable=False),
        sa.ForeignKeyConstraint(
            ["teacher_id"],
            ["teacher_profiles.user_id"],
            name=op.f("fk_application_documents_teacher_id"),
        ),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_application_documents_teacher_id"),
        "application_documents",
        ["teacher_id"],
        unique=False,
    )
    op.create_table(
        "booking_transitions",
        sa.Column("booking_id", sa.String(length=32), nullable=False),
        sa.Column("sequence_number", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "requested",
                "accepted",
                "paid",
                "travelling",
                "arrived",
                "teaching",
                "completed",
                "declined",
                "cancelled",
                "expired",
                name="bookingstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "actor_role",
            sa.Enum(
                "learner",
                "teacher",
                "staff",
                "system",
                name="actorrole",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("actor_id", sa.String(length=32), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_booking_transitions_booking_id")
        ),
        sa.PrimaryKeyConstraint("booking_id", "sequence_number"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "calls",
        sa.Column("id", sa.String(length=64), nullable=False),
        sa.Column("conversation_id", sa.String(length=32), nullable=False),
        sa.Column("caller_id", sa.String(length=32), nullable=False),
        sa.Column("callee_id", sa.String(length=32), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("voice", "video", name="callkind", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("answered_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("answering_device_id", sa.String(length=64), nullable=True),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column(
            "outcome",
            sa.Enum(
                "completed",
                "connection_lost",
                "declined",
                "cancelled",
                "no_answer",
                "busy",
                name="calloutcome",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("duration_seconds", sa.Integer(), nullable=True),
        sa.ForeignKeyConstraint(
            ["conversation_id"], ["conversations.id"], name=op.f("fk_calls_conversation_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(op.f("ix_calls_conversation_id"), "calls", ["conversation_id"], unique=False)
    op.create_index(op.f("ix_calls_expires_at"), "calls", ["expires_at"], unique=False)
    op.create_table(
        "conversation_members",
        sa.Column("conversation_id", sa.String(length=32), nullable=False),
        sa.Column("user_id", sa.String(length=32), nullable=False),
        sa.Column("other_user_id", sa.String(length=32), nullable=False),
        sa.Column("last_activity_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("last_sequence", sa.Integer(), nullable=False),
        sa.Column("last_read_sequence", sa.Integer(), nullable=False),
        sa.Column("unread_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["conversation_id"],
            ["conversations.id"],
            name=op.f("fk_conversation_members_conversation_id"),
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_conversation_members_user_id")
        ),
        sa.PrimaryKeyConstraint("conversation_id", "user_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_conversation_members_user_id_last_activity_at"),
        "conversation_members",
        ["user_id", "last_activity_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_conversation_members_user_id_unread_count"),
        "conversation_members",
        ["user_id", "unread_count"],
        unique=False,
    )
    op.create_table(
        "device_tokens",
        sa.Column("token", sa.String(length=512), nullable=False),
        sa.Column("user_id", sa.String(length=32), nullable=False),
        sa.Column("auth_session_id", sa.String(length=32), nullable=False),
        sa.Column(
            "platform",
            sa.Enum("ios", "android", name="deviceplatform", native_enum=False, length=40),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["auth_session_id"],
            ["auth_sessions.id"],
            name=op.f("fk_device_tokens_auth_session_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_device_tokens_user_id")),
        sa.PrimaryKeyConstraint("token"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_device_tokens_auth_session_id"), "device_tokens", ["auth_session_id"], unique=False
    )
    op.create_index(op.f("ix_device_tokens_user_id"), "device_tokens", ["user_id"], unique=False)
    op.create_table(
        "lesson_notes",
        sa.Column("booking_id", sa.String(length=32), nullable=False),
        sa.Column("learner_id", sa.String(length=32), nullable=False),
        sa.Column("teacher_id", sa.String(length=32), nullable=False),
        sa.Column("covered_text", sa.Text(), nullable=False),
        sa.Column("practice_text", sa.Text(), nullable=False),
        sa.Column("file_keys", sa.JSON(), nullable=False),
        sa.Column(
            "translation_state",
            sa.Enum(
                "pending",
                "translated",
                "not_needed",
                "unavailable",
                name="translationstate",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("translated_covered_text", sa.Text(), nullable=True),
        sa.Column("translated_practice_text", sa.Text(), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("updated_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_lesson_notes_booking_id")
        ),
        sa.ForeignKeyConstraint(
            ["learner_id"], ["users.id"], name=op.f("fk_lesson_notes_learner_id")
        ),
        sa.ForeignKeyConstraint(
            ["teacher_id"], ["users.id"], name=op.f("fk_lesson_notes_teacher_id")
        ),
        sa.PrimaryKeyConstraint("booking_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_lesson_notes_learner_id_created_at"),
        "lesson_notes",
        ["learner_id", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_lesson_notes_teacher_id"), "lesson_notes", ["teacher_id"], unique=False
    )
    op.create_index(
        op.f("ix_lesson_notes_translation_state_updated_at"),
        "lesson_notes",
        ["translation_state", "updated_at"],
        unique=False,
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.String(length=32), nullable=False),
        sa.Column("conversation_id", sa.String(length=32), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("sender_id", sa.String(length=32), nullable=False),
        sa.Column("client_message_id", sa.String(length=64), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("file_key", sa.String(length=32), nullable=True),
        sa.Column(
            "translation_state",
            sa.Enum(
                "pending",
                "translated",
                "not_needed",
                "unavailable",
                name="translationstate",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("translated_text", sa.Text(), nullable=True),
        sa.Column(
            "source_language",
            sa.Enum(
                "th",
                "en",
                "zh",
                "ja",
                "fr",
                "es",
                "ar",
                "ru",
                "de",
                "pt",
                name="language",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column(
            "call_kind",
            sa.Enum("voice", "video", name="callkind", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column(
            "call_outcome",
            sa.Enum(
                "completed",
                "connection_lost",
                "declined",
                "cancelled",
                "no_answer",
                "busy",
                name="calloutcome",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("call_duration_seconds", sa.Integer(), nullable=True),
        sa.ForeignKeyConstraint(
            ["conversation_id"], ["conversations.id"], name=op.f("fk_messages_conversation_id")
        ),
        sa.ForeignKeyConstraint(["sender_id"], ["users.id"], name=op.f("fk_messages_sender_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(
            "conversation_id", "sequence", name=op.f("uq_messages_conversation_id_sequence")
        ),
        sa.UniqueConstraint(
            "sender_id",
            "client_message_id",
            "conversation_id",
            name=op.f("uq_messages_sender_id_client_message_id_conversation_id"),
        ),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_messages_sender_id_created_at"),
        "messages",
        ["sender_id", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_messages_translation_state_created_at"),
        "messages",
        ["translation_state", "created_at"],
        unique=False,
    )
    op.create_table(
        "portfolio_items",
        sa.Column("id", sa.String(length=32), nullable=False),
        sa.Column("teacher_id", sa.String(length=32), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("photo", "video", "pdf", name="mediakind", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("file_key", sa.String(length=32), nullable=False),
        sa.Column("caption", sa.String(length=200), nullable=False),
        sa.ForeignKeyConstraint(
            ["teacher_id"], ["teacher_profiles.user_id"], name=op.f("fk_portfolio_items_teacher_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_portfolio_items_teacher_id"), "portfolio_items", ["teacher_id"], unique=False
    )
    op.create_table(
        "reschedule_requests",
        sa.Column("id", sa.String(length=32), nullable=False),
        sa.Column("booking_id", sa.String(length=32), nullable=False),
        sa.Column("proposed_by", sa.String(length=32), nullable=False),
        sa.Column("new_start_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "pending",
                "accepted",
                "declined",
                "withdrawn",
                "lapsed",
                name="reschedulestate",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_reschedule_requests_booking_id")
        ),
        sa.ForeignKeyConstraint(
            ["proposed_by"], ["users.id"], name=op.f("fk_reschedule_requests_proposed_by")
        ),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_reschedule_requests_booking_id"),
        "reschedule_requests",
        ["booking_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_reschedule_requests_proposed_by"),
        "reschedule_requests",
        ["proposed_by"],
        unique=False,
    )
    op.create_index(
        op.f("ix_reschedule_requests_state_expires_at"),
        "reschedule_requests",
        ["state", "expires_at"],
        unique=False,
    )
    op.create_table(
        "reviews",
        sa.Column("id", sa.String(length=32), nullable=False),
        sa.Column("booking_id", sa.String(length=32), nullable=False),
        sa.Column("learner_id", sa.String(length=32), nullable=False),
        sa.Column("teacher_id", sa.String(length=32), nullable=False),
        sa.Column(
            "subject",
            sa.Enum(
                "piano",
                "guitar",
                "singing",
                "violin",
                "drums",
                "bass",
                "ukulele",
                "cello",
                "saxophone",
                "flute",
                "trumpet",
                "music_theory",
                "thai_instruments",
                name="subject",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("stars", sa.Integer(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("hidden_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_reviews_booking_id")
        ),
        sa.ForeignKeyConstraint(["learner_id"], ["users.id"], name=op.f("fk_reviews_learner_id")),
        sa.ForeignKeyConstraint(["teacher_id"], ["users.id"], name=op.f("fk_reviews_teacher_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("booking_id", name=op.f("uq_reviews_booking_id")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(op.f("ix_reviews_learner_id"), "reviews", ["learner_id"], unique=False)
    op.create_index(
        op.f("ix_reviews_teacher_id_hidden_at_created_at"),
        "reviews",
        ["teacher_id", "hidden_at", "created_at"],
        unique=False,
    )
    op.create_table(
        "teacher_language_locations",
        sa.Column("teacher_id", sa.String(length=32), nullable=False),
        sa.Column(
            "language",
            sa.Enum(
                "th",
                "en",
                "zh",
                "ja",
                "fr",
                "es",
                "ar",
                "ru",
                "de",
                "pt",
                name="language",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("lat_band", sa.Integer(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.ForeignKeyConstraint(
            ["teacher_id"],
            ["teacher_profiles.user_id"],
            name=op.f("fk_teacher_language_locations_teacher_id"),
        ),
        sa.PrimaryKeyConstraint("teacher_id", "language"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_teacher_language_locations_language_lat_band_lng"),
        "teacher_language_locations",
        ["language", "lat_band", "lng"],
        unique=False,
    )
    op.create_table(
        "teacher_name_suffixes",
        sa.Column("teacher_id", sa.String(length=32), nullable=False),
        sa.Column("suffix", sa.String(length=80), nullable=False),
        sa.ForeignKeyConstraint(
            ["teacher_id"],
            ["teacher_profiles.user_id"],
            name=op.f("fk_teacher_name_suffixes_teacher_id"),
        ),
        sa.PrimaryKeyConstraint("teacher_id", "suffix"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_teacher_name_suffixes_suffix"), "teacher_name_suffixes", ["suffix"], unique=False
    )
    op.create_table(
        "teacher_subjects",
        sa.Column("id", sa.String(length=32), nullable=False),
        sa.Column("teacher_id", sa.String(length=32), nullable=False),
        sa.Column(
            "subject",
            sa.Enum(
                "piano",
                "guitar",
                "singing",
                "violin",
                "drums",
                "bass",
                "ukulele",
                "cello",
                "saxophone",
                "flute",
                "trumpet",
                "music_theory",
                "thai_instruments",
                name="subject",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("price_per_hour_satang", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["teacher_id"],
            ["teacher_profiles.user_id"],
            name=op.f("fk_teacher_subjects_teacher_id"),
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(
            "teacher_id", "subject", name=op.f("uq_teacher_subjects_teacher_id_subject")
        ),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_teacher_subjects_subject_price_per_hour_satang_teacher_id"),
        "teacher_subjects",
        ["subject", "price_per_hour_satang", "teacher_id"],
        unique=False,
    )
    op.create_table(
        "call_participants",
        sa.Column("user_id", sa.String(length=32), nullable=False),
        sa.Column("call_id", sa.String(length=64), nullable=False),
        sa.Column("sdp", sa.Text(), nullable=True),
        sa.Column("candidates", sa.JSON(), nullable=False),
        sa.Column("is_muted", sa.Boolean(), nullable=False),
        sa.Column("is_camera_on", sa.Boolean(), nullable=False),
        sa.Column("last_seen_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["call_id"], ["calls.id"], name=op.f("fk_call_participants_call_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_call_participants_user_id")
        ),
        sa.PrimaryKeyConstraint("user_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_call_participants_call_id"), "call_participants", ["call_id"], unique=False
    )
