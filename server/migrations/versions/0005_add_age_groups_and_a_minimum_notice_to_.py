"""Add age groups and a minimum notice to teachers."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    # MariaDB fills a NOT NULL column with '', which fails its JSON_VALID check.
    op.add_column("teacher_profiles", sa.Column("age_groups", sa.JSON(), nullable=True))
    op.add_column("teacher_profiles", sa.Column("min_notice_hours", sa.Integer(), nullable=False))
    op.execute("UPDATE teacher_profiles SET age_groups = JSON_ARRAY(), min_notice_hours = 0")
    op.alter_column("teacher_profiles", "age_groups", existing_type=sa.JSON(), nullable=False)
