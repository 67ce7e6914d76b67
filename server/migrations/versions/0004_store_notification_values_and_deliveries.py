"""Store notification values."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.add_column("notifications", sa.Column("start_at", mysql.DATETIME(fsp=6), nullable=True))
    op.add_column("notifications", sa.Column("deadline_at", mysql.DATETIME(fsp=6), nullable=True))
    op.add_column("notifications", sa.Column("amount_satang", sa.BigInteger(), nullable=True))
    op.add_column("notifications", sa.Column("lesson_count", sa.Integer(), nullable=True))
    op.alter_column(
        "notifications",
        "title",
        existing_type=mysql.VARCHAR(collation="utf8mb4_bin", length=255),
        nullable=True,
    )
    op.alter_column(
        "notifications", "body", existing_type=mysql.TEXT(collation="utf8mb4_bin"), nullable=True
    )
