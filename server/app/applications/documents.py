"""An application's documents, and the retention period of its ID documents."""

from datetime import timedelta

from sqlmodel import col, delete, select

from app.applications.models import ApplicationDocument, DocumentKind
from app.applications.schemas import ApplicationDocumentInput, ApplicationDocumentView
from app.media.models import MediaFile, MediaPurpose
from app.media.service import (
    build_media_view,
    build_unexpired_condition,
    replace_files,
    set_file_expiry,
)
from app.transaction import Transaction

ID_RETENTION_PERIOD = timedelta(days=30)


def replace_documents(
    transaction: Transaction, teacher_id: str, documents: list[ApplicationDocumentInput]
) -> None:
    old_keys = [document.file_key for document in load_document_views(transaction, teacher_id)]
    # A resubmission ends the retention period that the rejection started.
    set_file_expiry(transaction, old_keys, expires_at=None)
    replace_files(
        transaction,
        teacher_id,
        MediaPurpose.DOCUMENT,
        old_keys=old_keys,
        new_keys=[document.file_key for document in documents],
    )
    transaction.session.exec(delete(ApplicationDocument).filter_by(teacher_id=teacher_id))
    transaction.session.add_all(
        ApplicationDocument(teacher_id=teacher_id, kind=document.kind, file_key=document.file_key)
        for document in documents
    )


def load_document_views(transaction: Transaction, teacher_id: str) -> list[ApplicationDocumentView]:
    rows = transaction.session.exec(
        select(ApplicationDocument, MediaFile)
        .join(MediaFile, col(MediaFile.key) == ApplicationDocument.file_key)
        .where(ApplicationDocument.teacher_id == teacher_id, build_unexpired_condition(transaction))
        .order_by(col(ApplicationDocument.id))
    )
    return [
        ApplicationDocumentView(
            kind=document.kind,
            file_key=file.key,
            uploaded_at=file.created_at,
            media=build_media_view(transaction, file),
        )
        for document, file in rows
    ]


def start_id_retention_period(transaction: Transaction, teacher_id: str) -> None:
    id_file_keys = transaction.session.exec(
        select(ApplicationDocument.file_key).filter_by(teacher_id=teacher_id, kind=DocumentKind.ID)
    ).all()
    set_file_expiry(transaction, id_file_keys, transaction.now + ID_RETENTION_PERIOD)
