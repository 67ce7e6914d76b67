"""Count the reviews of a teacher by stars."""

import sqlalchemy as sa
from alembic import op

revision = "0013"
down_revision = "0012"

COUNT_STARS_SQL = """
    UPDATE teacher_profiles
    LEFT JOIN (
        SELECT teacher_id, JSON_ARRAY(
            COUNT(IF(stars = 1, 1, NULL)), COUNT(IF(stars = 2, 1, NULL)),
            COUNT(IF(stars = 3, 1, NULL)), COUNT(IF(stars = 4, 1, NULL)),
            COUNT(IF(stars = 5, 1, NULL))
        ) AS counts
        FROM reviews WHERE hidden_at IS NULL GROUP BY teacher_id
    ) AS ratings ON teacher_id = user_id
    SET star_counts = COALESCE(counts, JSON_ARRAY(0, 0, 0, 0, 0))
"""


def upgrade() -> None:
    # MariaDB fills a NOT NULL column with '', which fails its JSON_VALID check.
    op.add_column("teacher_profiles", sa.Column("star_counts", sa.JSON(), nullable=True))
    op.execute(COUNT_STARS_SQL)
    op.alter_column("teacher_profiles", "star_counts", existing_type=sa.JSON(), nullable=False)
    op.drop_column("teacher_profiles", "rating_sum")
    op.create_index(
        "ix_booking_requests_teacher_id_created_at",
        "booking_requests",
        ["teacher_id", "created_at"],
    )
