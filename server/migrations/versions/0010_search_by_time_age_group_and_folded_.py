"""Search by time, age group and folded names."""

import sqlalchemy as sa
from alembic import op

from app.search.name_keys import list_name_suffixes

revision = "0010"
down_revision = "0009"

NAME_BATCH_SIZE = 5_000
LOCATION = ["lat_band", "lng", "lat"]
COLUMNS_BY_INDEX_NAME = {
    "ix_teacher_listings_location": [*LOCATION, "price_per_hour_satang", "rating_avg"],
    "ix_teacher_listings_subject": ["subject", *LOCATION, "price_per_hour_satang", "rating_avg"],
    "ix_teacher_listings_price": ["price_per_hour_satang", *LOCATION, "rating_avg"],
    "ix_teacher_listings_rating": ["rating_avg", *LOCATION, "price_per_hour_satang"],
}

INSERT_PERIODS_SQL = """
    INSERT INTO teacher_working_periods (teacher_id, weekday, start_min, last_date)
    SELECT teacher_id, weekday, periods.start_min, MAX(last_date)
    FROM (
        SELECT teacher_id, weekday, start_min, end_min, DATE '9999-12-31' AS last_date
        FROM availability_rules
        UNION ALL
        SELECT teacher_id, WEEKDAY(date), COALESCE(start_min, 0), COALESCE(end_min, 1440), date
        FROM availability_exceptions WHERE NOT blocked
    ) AS hours
    JOIN (SELECT 0 AS start_min UNION SELECT 360 UNION SELECT 720 UNION SELECT 1080) AS periods
        ON hours.start_min < periods.start_min + 360 AND hours.end_min >= periods.start_min + 60
    GROUP BY teacher_id, weekday, periods.start_min
"""


def upgrade() -> None:
    create_working_periods()
    rebuild_name_suffixes()
    add_age_groups_to_listings()


def create_working_periods() -> None:
    op.create_table(
        "teacher_working_periods",
        sa.Column("teacher_id", sa.String(length=32), nullable=False),
        sa.Column("weekday", sa.Integer(), nullable=False),
        sa.Column("start_min", sa.Integer(), nullable=False),
        sa.Column("last_date", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["teacher_id"], ["users.id"], name=op.f("fk_teacher_working_periods_teacher_id")
        ),
        sa.PrimaryKeyConstraint("teacher_id", "weekday", "start_min"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_teacher_working_periods_weekday_start_min_last_date"),
        "teacher_working_periods",
        ["weekday", "start_min", "last_date"],
        unique=False,
    )
    op.execute(INSERT_PERIODS_SQL)


def rebuild_name_suffixes() -> None:
    op.drop_table("teacher_name_suffixes")
    suffixes = op.create_table(
        "user_name_suffixes",
        sa.Column("user_id", sa.String(length=32), nullable=False),
        sa.Column("suffix", sa.String(length=80), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_user_name_suffixes_user_id")
        ),
        sa.PrimaryKeyConstraint("user_id", "suffix"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    all_users = op.get_bind().execute(sa.text("SELECT id, name FROM users"))
    for users in all_users.partitions(NAME_BATCH_SIZE):
        rows = [
            {"user_id": user.id, "suffix": suffix}
            for user in users
            for suffix in list_name_suffixes(user.name)
        ]
        op.bulk_insert(suffixes, rows)
    op.create_index("ix_user_name_suffixes_suffix", "user_name_suffixes", ["suffix"])

    # The index and its case-insensitive collation served only the staff's look-up.
    op.drop_index("ix_users_name", "users")
    op.alter_column("users", "name", type_=sa.String(length=80), existing_nullable=False)


def add_age_groups_to_listings() -> None:
    op.add_column("teacher_listings", sa.Column("age_group_mask", sa.Integer(), nullable=False))
    # No teacher has chosen yet, so each matches all three groups.
    op.execute("UPDATE teacher_listings SET age_group_mask = 7")
    for index_name, columns in COLUMNS_BY_INDEX_NAME.items():
        op.drop_index(index_name, "teacher_listings")
        op.create_index(index_name, "teacher_listings", ["language", *columns, "age_group_mask"])
