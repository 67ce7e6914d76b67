"""Add consent, withdrawal holds and change notices."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0018"
down_revision = "0017"


def upgrade() -> None:
    op.create_table(
        "identifier_change_notices",
        sa.Column("id", sa.String(length=32), nullable=False),
        sa.Column("destination", sa.String(length=254), nullable=False),
        sa.Column(
            "changed_kind",
            sa.Enum("email", "phone", name="identifierkind", native_enum=False, length=40),
            nullable=False,
        ),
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
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("due_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_identifier_change_notices_due_at"),
        "identifier_change_notices",
        ["due_at"],
        unique=False,
    )
    op.add_column("users", sa.Column("accepted_terms_version", sa.Date(), nullable=True))
    op.add_column("users", sa.Column("terms_accepted_at", mysql.DATETIME(fsp=6), nullable=True))
    op.add_column(
        "users", sa.Column("withdrawals_held_until", mysql.DATETIME(fsp=6), nullable=True)
    )
