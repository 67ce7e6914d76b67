"""Stores seed files through the processing of real uploads, inside the caller's transaction."""

from typing import BinaryIO

from app.media.models import MediaFile, MediaPurpose
from app.media.processing import detect_kind, process_file
from app.media.storage import create_staging_directory, publish_directory
from app.media.uploads import record_file
from app.transaction import Transaction


def import_file(
    transaction: Transaction, owner_id: str, purpose: MediaPurpose, source: BinaryIO, file_name: str
) -> MediaFile:
    media_directory = transaction.runtime.settings.media_directory
    with create_staging_directory(media_directory) as staging_directory:
        properties = process_file(source, detect_kind(source, purpose), staging_directory)
        view = record_file(transaction, owner_id, purpose, properties, file_name)
        publish_directory(staging_directory, media_directory, view.file_key)
    return transaction.session.get_one(MediaFile, view.file_key)
