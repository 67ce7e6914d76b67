"""Attaches, releases and loads uploaded files. A caller that changes a file locks its owner."""

from collections.abc import Collection, Iterable
from datetime import datetime

from sqlalchemy import ColumnElement
from sqlmodel import col, or_, select, update
from sqlmodel.sql.expression import SelectOfScalar

from app.errors import NotFoundError
from app.media.errors import FileUnavailableError
from app.media.models import MediaFile, MediaKind, MediaPurpose, MediaVariant, generate_file_key
from app.media.schemas import DownloadQuery, MediaView
from app.media.storage import link_file_directory
from app.media.urls import build_file_url, verify_signature
from app.transaction import Transaction
from app.users.models import User


def build_unexpired_condition(transaction: Transaction) -> ColumnElement[bool]:
    expires_at = col(MediaFile.expires_at)
    return or_(expires_at.is_(None), expires_at > transaction.now)


def select_unexpired_files(
    transaction: Transaction, file_keys: Collection[str]
) -> SelectOfScalar[MediaFile]:
    return select(MediaFile).where(
        col(MediaFile.key).in_(file_keys), build_unexpired_condition(transaction)
    )


def attach_file(
    transaction: Transaction, owner_id: str, file_key: str, purpose: MediaPurpose
) -> MediaFile:
    """Keep an upload until it is released. A file attaches once, so it has a single referrer."""
    statement = select(MediaFile).where(
        MediaFile.key == file_key,
        MediaFile.owner_id == owner_id,
        MediaFile.purpose == purpose,
        col(MediaFile.expires_at) > transaction.now,
    )
    # The row lock excludes the deletion job, which does not lock the owner.
    file = transaction.session.exec(statement.with_for_update()).first()
    if file is None:
        raise FileUnavailableError(
            f"{file_key=} is not an unattached upload of the caller with purpose={purpose}"
        )
    file.expires_at = None
    return file


def set_file_expiry(
    transaction: Transaction, file_keys: Collection[str], expires_at: datetime | None
) -> None:
    """Stop serving the files at `expires_at`. A periodic job then deletes them from the disk."""
    if file_keys:
        transaction.session.exec(
            update(MediaFile).where(col(MediaFile.key).in_(file_keys)).values(expires_at=expires_at)
        )


def release_files(transaction: Transaction, file_keys: Collection[str]) -> None:
    set_file_expiry(transaction, file_keys, transaction.now)


def release_user_files(transaction: Transaction, owner_id: str) -> None:
    transaction.session.exec(
        update(MediaFile).filter_by(owner_id=owner_id).values(expires_at=transaction.now)
    )


def replace_files(
    transaction: Transaction,
    owner_id: str,
    purpose: MediaPurpose,
    *,
    old_keys: Collection[str],
    new_keys: Collection[str],
) -> None:
    """Attach the keys that only `new_keys` has, and release those that only `old_keys` has."""
    for file_key in set(new_keys) - set(old_keys):
        attach_file(transaction, owner_id, file_key, purpose)
    release_files(transaction, set(old_keys) - set(new_keys))


def copy_file_privately(transaction: Transaction, source_key: str) -> str | None:
    """Return the key of a copy that has no owner, or None if the source is already released."""
    source = transaction.session.exec(select_unexpired_files(transaction, [source_key])).first()
    if source is None:
        return None
    columns = {"key": generate_file_key(), "owner_id": None, "purpose": MediaPurpose.DOCUMENT}
    copy = MediaFile(**source.model_dump() | columns)
    transaction.session.add(copy)
    link_file_directory(transaction.runtime.settings.media_directory, source.key, copy.key)
    return copy.key


def list_avatar_keys(transaction: Transaction, user_id: str) -> list[str]:
    """Return the key of the user's avatar, if they have one."""
    statement = select(MediaFile.key).where(
        MediaFile.owner_id == user_id,
        MediaFile.purpose == MediaPurpose.AVATAR,
        col(MediaFile.expires_at).is_(None),
    )
    return list(transaction.session.exec(statement))


def replace_avatar(transaction: Transaction, user: User, file_key: str | None) -> None:
    """Set `user.avatar_url` to the upload, or clear it, and release the previous avatar."""
    old_keys = list_avatar_keys(transaction, user.id)
    if file_key is None:
        release_files(transaction, old_keys)
        user.avatar_url = None
        return
    replace_files(transaction, user.id, MediaPurpose.AVATAR, old_keys=old_keys, new_keys=[file_key])
    user.avatar_url = load_media_views(transaction, [file_key])[file_key].thumbnail_url


def build_media_view(transaction: Transaction, file: MediaFile) -> MediaView:
    """The URLs grant access to the file: return the view only to users who may read it."""
    thumbnail_url = None
    if file.kind != MediaKind.PDF:
        thumbnail_url = build_file_url(transaction, file, MediaVariant.THUMBNAIL)
    return MediaView(
        file_key=file.key,
        kind=file.kind,
        url=build_file_url(transaction, file, MediaVariant.FULL),
        thumbnail_url=thumbnail_url,
        width=file.width,
        height=file.height,
        duration_seconds=file.duration_seconds,
        file_name=file.file_name,
    )


def load_media_views(transaction: Transaction, file_keys: Iterable[str]) -> dict[str, MediaView]:
    """Return the views by key, in at most one statement. A released file is omitted."""
    unique_keys = set(file_keys)
    if not unique_keys:
        return {}
    files = transaction.session.exec(select_unexpired_files(transaction, unique_keys))
    return {file.key: build_media_view(transaction, file) for file in files}


def find_media_view(transaction: Transaction, file_key: str | None) -> MediaView | None:
    return load_media_views(transaction, [file_key]).get(file_key) if file_key else None


def authorize_download(transaction: Transaction, file_key: str, query: DownloadQuery) -> MediaFile:
    file = transaction.session.exec(select_unexpired_files(transaction, [file_key])).first()
    if file is None:
        raise NotFoundError(f"{file_key=} does not exist")
    if not file.purpose.is_public:
        verify_signature(transaction, file_key, query)
    return file
