"""The cache takes over the translations that revision 0002 stored on messages."""

from sqlalchemy import text

from app.translation.cache import calculate_text_digest
from tests.database import migrate_rows

REVISION_0002_ROWS = [
    """
    INSERT INTO users (id, role, name, language, created_at) VALUES
        ('hana', 'learner', 'Hana', 'en', NOW()), ('ploy', 'teacher', 'Ploy', 'th', NOW())
    """,
    """
    INSERT INTO conversations (id, learner_id, teacher_id, external_id)
    VALUES ('chat', 'hana', 'ploy', 'hanaploy')
    """,
    """
    INSERT INTO messages (id, conversation_id, sequence, sender_id, created_at, text,
        translation_state, translated_text) VALUES
        ('1', 'chat', 1, 'ploy', NOW(), 'สวัสดี', 'translated', 'Hello'),
        ('2', 'chat', 2, 'ploy', NOW(), 'สวัสดี', 'translated', 'Hello'),
        ('3', 'chat', 3, 'hana', NOW(), 'See you at the lesson', 'translated', 'แล้วพบกัน'),
        ('4', 'chat', 4, 'hana', NOW(), 'Thanks', 'unavailable', NULL)
    """,
]


def test_upgrade_keeps_each_translation_under_the_digest_of_its_text():
    engine = migrate_rows("translation_migration", REVISION_0002_ROWS)

    query = "SELECT text_digest, target_language, translated_text FROM translations ORDER BY 2"
    with engine.connect() as connection:
        assert connection.execute(text(query)).all() == [
            (calculate_text_digest("สวัสดี", "th"), "en", "Hello"),
            (calculate_text_digest("See you at the lesson", "en"), "th", "แล้วพบกัน"),
        ]
