"""An application's documents, and the retention period of its ID documents."""

from datetime import timedelta

from sqlmodel import col, select

from app.applications.models import ApplicationDocument, DocumentKind
from app.applications.schemas import ApplicationDocumentInput, ApplicationDocumentView
from app.media.models import MediaFile, MediaPurpose
from app.media.service import build_media_view, release_files, replace_files
from app.runtime import Transaction
from app.users.service import lock_users

ID_RETENTION_PERIOD = timedelta(days=30)


def list_documents(transaction: Transaction, teacher_id: str) -> list[ApplicationDocument]:
    statement = select(ApplicationDocument).where(ApplicationDocument.teacher_id == teacher_id)
    return list(transaction.session.exec(statement))


def replace_documents(
    transaction: Transaction, teacher_id: str, documents: list[ApplicationDocumentInput]
) -> None:
    old_documents = list_documents(transaction, teacher_id)
    replace_files(
        transaction,
        teacher_id,
        MediaPurpose.DOCUMENT,
        old_keys=[document.file_key for document in old_documents],
        new_keys=[document.file_key for document in documents],
    )
    for old_document in old_documents:
        transaction.session.delete(old_document)
    transaction.session.add_all(
        ApplicationDocument(teacher_id=teacher_id, kind=document.kind, file_key=document.file_key)
        for document in documents
    )


def load_document_views(transaction: Transaction, teacher_id: str) -> list[ApplicationDocumentView]:
    rows = transaction.session.exec(
        select(ApplicationDocument, MediaFile)
        .join(MediaFile, col(MediaFile.key) == ApplicationDocument.file_key)
        .where(ApplicationDocument.teacher_id == teacher_id)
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
    for document in list_documents(transaction, teacher_id):
        if document.kind == DocumentKind.ID:
            document.expires_at = transaction.now + ID_RETENTION_PERIOD


def list_expired_document_owner_ids(transaction: Transaction) -> set[str]:
    statement = select(ApplicationDocument.teacher_id).where(
        col(ApplicationDocument.expires_at) <= transaction.now
    )
    return set(transaction.session.exec(statement))


def delete_expired_documents(transaction: Transaction, teacher_id: str) -> None:
    lock_users(transaction, teacher_id)
    for document in list_documents(transaction, teacher_id):
        if document.expires_at is not None and document.expires_at <= transaction.now:
            release_files(transaction, [document.file_key])
            transaction.session.delete(document)
