"""Search one table of teacher listings."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"

LOCATION = ["lat_band", "lng", "lat"]
COLUMNS_BY_INDEX_NAME = {
    "ix_teacher_listings_location": [*LOCATION, "price_per_hour_satang", "rating_avg"],
    "ix_teacher_listings_subject": ["subject", *LOCATION, "price_per_hour_satang", "rating_avg"],
    "ix_teacher_listings_price": ["price_per_hour_satang", *LOCATION, "rating_avg"],
    "ix_teacher_listings_rating": ["rating_avg", *LOCATION, "price_per_hour_satang"],
}

INSERT_LISTINGS_SQL = """
    INSERT INTO teacher_listings
        (teacher_id, subject, language, price_per_hour_satang, rating_avg, lat, lng, lat_band)
    SELECT teacher_id, subject, taught.language, price_per_hour_satang, rating_avg,
        lat, lng, lat_band
    FROM teacher_profiles
    JOIN users ON users.id = user_id
    JOIN teacher_subjects ON teacher_id = user_id
    JOIN JSON_TABLE(
        JSON_ARRAY_APPEND(languages, '$', 'any'), '$[*]' COLUMNS (language VARCHAR(40) PATH '$')
    ) AS taught
    WHERE status = 'approved' AND suspended_at IS NULL AND deleted_at IS NULL
"""


def upgrade() -> None:
    op.create_table(
        "teacher_listings",
        sa.Column("teacher_id", sa.String(length=32), nullable=False),
        sa.Column("subject", sa.String(length=40), nullable=False),
        sa.Column("language", sa.String(length=40), nullable=False),
        sa.Column("price_per_hour_satang", sa.BigInteger(), nullable=False),
        sa.Column("rating_avg", sa.Numeric(precision=3, scale=2), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("lat_band", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["teacher_id"],
            ["teacher_profiles.user_id"],
            name=op.f("fk_teacher_listings_teacher_id"),
        ),
        sa.PrimaryKeyConstraint("teacher_id", "subject", "language"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.execute(INSERT_LISTINGS_SQL)
    for index_name, columns in COLUMNS_BY_INDEX_NAME.items():
        op.create_index(index_name, "teacher_listings", ["language", *columns])

    op.drop_table("teacher_language_locations")
    op.drop_index("ix_teacher_profiles_rating", "teacher_profiles")
    op.drop_index("ix_teacher_profiles_search", "teacher_profiles")
    op.drop_column("teacher_profiles", "lat_band")
    op.drop_index(
        "ix_teacher_subjects_subject_price_per_hour_satang_teacher_id", "teacher_subjects"
    )

    op.create_index(
        "ix_availability_rules_teacher_id_weekday_start_min_end_min",
        "availability_rules",
        ["teacher_id", "weekday", "start_min", "end_min"],
    )
    op.drop_index("ix_availability_rules_teacher_id", "availability_rules")
