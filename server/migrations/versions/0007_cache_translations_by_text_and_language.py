"""Cache translations by text and language."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0007"
down_revision = "0006"

# The old rows do not record their target language, and the reader may have changed theirs. Each is
# therefore copied as `pending`: it is shown at once, and translated again when it is first read.
COPY_TRANSLATIONS_SQL = """
    INSERT INTO translations (text_digest, target_language, id, text, author_id, author_language,
        state, translated_text, source_language, waiting_reader_ids)
    SELECT SHA2(CONCAT(IF(CHAR_LENGTH(old.text) < 20, author.language, ''), ':', old.text), 256),
        reader.language, LOWER(HEX(RANDOM_BYTES(16))), old.text, author.id, author.language,
        'pending', old.translated_text, old.source_language, '[]'
    FROM (
        SELECT text, translated_text, source_language, sender_id AS author_id,
            IF(sender_id = learner_id, teacher_id, learner_id) AS reader_id
        FROM messages JOIN conversations ON conversations.id = conversation_id
        UNION ALL
        SELECT covered_text, translated_covered_text, NULL, teacher_id, learner_id
        FROM lesson_notes
        UNION ALL
        SELECT practice_text, translated_practice_text, NULL, teacher_id, learner_id
        FROM lesson_notes
    ) AS old
    JOIN users AS author ON author.id = old.author_id
    JOIN users AS reader ON reader.id = old.reader_id
    WHERE old.translated_text IS NOT NULL
    ON DUPLICATE KEY UPDATE state = 'pending'
"""


def create_translations_table() -> None:
    op.create_table(
        "translations",
        sa.Column("text_digest", sa.String(64), primary_key=True),
        sa.Column("target_language", sa.String(40), primary_key=True),
        sa.Column("id", sa.String(32), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("author_id", sa.String(32), nullable=False),
        sa.Column("author_language", sa.String(40), nullable=False),
        sa.Column("state", sa.String(40), nullable=False),
        sa.Column("translated_text", sa.Text()),
        sa.Column("source_language", sa.String(40)),
        sa.Column("waiting_reader_ids", sa.JSON(), nullable=False),
        sa.Column("attempted_at", mysql.DATETIME(fsp=6)),
        sa.Column("retry_until", mysql.DATETIME(fsp=6)),
        sa.UniqueConstraint("id", name="uq_translations_id"),
        sa.Index("ix_translations_author_id", "author_id"),
        sa.Index("ix_translations_retry_until", "retry_until"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )


def upgrade() -> None:
    create_translations_table()
    op.execute(COPY_TRANSLATIONS_SQL)

    op.drop_index("ix_lesson_notes_translation_state_updated_at", "lesson_notes")
    for column_name in ("translation_state", "translated_covered_text", "translated_practice_text"):
        op.drop_column("lesson_notes", column_name)
    op.drop_index("ix_messages_translation_state_created_at", "messages")
    for column_name in ("translation_state", "translated_text", "source_language"):
        op.drop_column("messages", column_name)
