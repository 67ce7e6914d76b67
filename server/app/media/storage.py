"""The layout of the media directory: one directory per file key, holding the file's variants."""

import errno
import os
import shutil
import time
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from pathlib import Path
from tempfile import TemporaryDirectory

import structlog

from app.media.errors import StorageFullError

logger = structlog.get_logger()

# Grouping by key prefix keeps any one directory small.
SHARD_PREFIX_LENGTH = 2
STAGING_DIRECTORY_NAME = "staging"
MAX_STAGING_AGE_SECONDS = 60 * 60


def get_file_directory(media_directory: Path, file_key: str) -> Path:
    return media_directory / file_key[:SHARD_PREFIX_LENGTH] / file_key


@contextmanager
def translate_disk_full_error() -> Iterator[None]:
    try:
        yield
    except OSError as error:
        if error.errno not in (errno.ENOSPC, errno.EDQUOT):
            raise
        logger.error("media_storage_full")
        raise StorageFullError("the server has no disk space for the upload") from error


@contextmanager
def create_staging_directory(media_directory: Path) -> Iterator[Path]:
    """Yield a directory that is deleted on exit unless `publish_directory` has moved it."""
    parent_directory = media_directory / STAGING_DIRECTORY_NAME
    parent_directory.mkdir(parents=True, exist_ok=True)
    with TemporaryDirectory(dir=parent_directory) as directory_name:
        yield Path(directory_name)


def publish_directory(staging_directory: Path, media_directory: Path, file_key: str) -> None:
    file_directory = get_file_directory(media_directory, file_key)
    file_directory.parent.mkdir(exist_ok=True)
    staging_directory.rename(file_directory)


def link_file_directory(media_directory: Path, source_key: str, file_key: str) -> None:
    """Hard links take no time or space, and keep the content when the source is deleted."""
    shutil.copytree(
        get_file_directory(media_directory, source_key),
        get_file_directory(media_directory, file_key),
        copy_function=os.link,
    )


def delete_file_directory(media_directory: Path, file_key: str) -> None:
    file_directory = get_file_directory(media_directory, file_key)
    # An interrupted upload or deletion leaves a row that has no directory.
    if file_directory.exists():
        shutil.rmtree(file_directory)


def delete_stale_staging_directories(media_directory: Path) -> None:
    """Delete the output of processes that were killed during an upload."""
    # Modification times come from the system clock, not from the injected one.
    cutoff_time = time.time() - MAX_STAGING_AGE_SECONDS
    for directory in (media_directory / STAGING_DIRECTORY_NAME).glob("*"):
        # A running upload may publish its directory after the listing.
        with suppress(FileNotFoundError):
            if directory.stat().st_mtime < cutoff_time:
                shutil.rmtree(directory)
