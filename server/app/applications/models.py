from enum import StrEnum

from sqlalchemy import Index
from sqlmodel import Field

from app.database import (
    ID_LENGTH,
    TABLE_OPTIONS,
    Entity,
    create_enum_type,
)
from app.media.models import FILE_KEY_LENGTH


class DocumentKind(StrEnum):
    ID = "id"
    CERTIFICATE = "certificate"
    OTHER = "other"


class ApplicationDocument(Entity, table=True):
    __tablename__ = "application_documents"
    __table_args__ = (Index(None, "teacher_id"), TABLE_OPTIONS)

    teacher_id: str = Field(foreign_key="teacher_profiles.user_id", max_length=ID_LENGTH)
    kind: DocumentKind = Field(sa_type=create_enum_type(DocumentKind))
    file_key: str = Field(max_length=FILE_KEY_LENGTH)
