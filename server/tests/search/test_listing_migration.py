"""Revision 0002 builds the listings of the teachers that a database already holds."""

from sqlalchemy import text

from tests.database import migrate_rows

REVISION_0001_ROWS = [
    """
    INSERT INTO users (id, role, name, language, created_at, suspended_at) VALUES
        ('approved', 'teacher', 'Ploy', 'th', NOW(), NULL),
        ('pending', 'learner', 'Anan', 'th', NOW(), NULL),
        ('suspended', 'teacher', 'Mei', 'th', NOW(), NOW())
    """,
    """
    INSERT INTO teacher_profiles (user_id, status, submitted_at, submission_count, bio,
        years_teaching, teaching_history, languages, lat, lng, radius_km, accepts_qr, accepts_cash,
        rating_avg, rating_count, rating_sum, completed_lesson_count)
    SELECT id, IF(id = 'pending', 'pending', 'approved'), NOW(), 1, '',
        9, '[]', '["th"]', 13.745, 100.535, 10, TRUE, TRUE, 4.5, 2, 9, 2
    FROM users
    """,
    """
    INSERT INTO teacher_subjects (id, teacher_id, subject, price_per_hour_satang)
    SELECT id, id, 'piano', 60000 FROM users
    """,
]


def test_upgrade_lists_the_bookable_teachers():
    engine = migrate_rows("listing_migration", REVISION_0001_ROWS, "0001", "0002")

    with engine.connect() as connection:
        rows = connection.execute(text("SELECT * FROM teacher_listings ORDER BY language")).all()
    assert rows == [
        ("approved", "piano", "any", 60_000, 4.5, 13.745, 100.535, 1374),
        ("approved", "piano", "th", 60_000, 4.5, 13.745, 100.535, 1374),
    ]
