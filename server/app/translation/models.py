from enum import StrEnum

from sqlalchemy import JSON, Index
from sqlmodel import Field, SQLModel

from app.database import (
    ID_LENGTH,
    TABLE_OPTIONS,
    OptionalTextColumn,
    OptionalTimestampColumn,
    TextColumn,
    create_enum_type,
)
from app.digests import SHA256_HEX_LENGTH
from app.languages import Language


class TranslationState(StrEnum):
    PENDING = "pending"
    TRANSLATED = "translated"
    NOT_NEEDED = "not_needed"
    UNAVAILABLE = "unavailable"


class CachedTranslation(SQLModel, table=True):
    __tablename__ = "translations"
    __table_args__ = (Index(None, "retry_until"), TABLE_OPTIONS)

    text_digest: str = Field(max_length=SHA256_HEX_LENGTH, primary_key=True)
    target_language: Language = Field(sa_type=create_enum_type(Language), primary_key=True)
    # Unlike the digest, it is known only to those who were shown the text.
    id: str = Field(max_length=ID_LENGTH, unique=True)

    text: TextColumn
    # The first user who wrote the text. A foreign key would lock users outside `lock_users`.
    author_id: str = Field(max_length=ID_LENGTH, index=True)
    author_language: Language = Field(sa_type=create_enum_type(Language))

    state: TranslationState = Field(sa_type=create_enum_type(TranslationState))
    translated_text: OptionalTextColumn = None
    source_language: Language | None = Field(default=None, sa_type=create_enum_type(Language))

    waiting_reader_ids: list[str] = Field(sa_type=JSON)
    attempted_at: OptionalTimestampColumn = None
    retry_until: OptionalTimestampColumn = None

    @property
    def is_final(self) -> bool:
        return self.state in (TranslationState.TRANSLATED, TranslationState.NOT_NEEDED)
