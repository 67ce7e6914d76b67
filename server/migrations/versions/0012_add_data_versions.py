"""Add the versions of each user's data."""

import sqlalchemy as sa
from alembic import op

revision = "0012"
down_revision = "0011"


def upgrade() -> None:
    op.create_table(
        "data_versions",
        sa.Column("user_id", sa.String(length=32), nullable=False),
        sa.Column(
            "resource",
            sa.Enum(
                "account",
                "bookings",
                "notes",
                "wallet",
                "teachers",
                "messages",
                "notifications",
                name="resource",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("version", sa.String(length=32), nullable=False),
        sa.PrimaryKeyConstraint("user_id", "resource"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
