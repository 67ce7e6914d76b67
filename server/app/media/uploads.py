"""Stores an upload. A database connection is held only to authorise it and to record it."""

import math
from datetime import timedelta
from pathlib import Path, PureWindowsPath
from typing import BinaryIO
from urllib.parse import unquote

from anyio import CapacityLimiter, to_thread

from app.auth.sessions import authenticate_token
from app.clock import get_bangkok_date, get_bangkok_midnight
from app.errors import ServiceUnavailableError
from app.media.errors import UploadLimitError
from app.media.formats import MediaProperties
from app.media.models import (
    FILE_NAME_MAX_LENGTH,
    MediaFile,
    MediaKind,
    MediaPurpose,
    UploadQuota,
    generate_file_key,
)
from app.media.processing import detect_kind, process_file
from app.media.schemas import MediaView
from app.media.service import build_media_view
from app.media.storage import create_staging_directory, publish_directory
from app.runtime import Runtime
from app.transaction import Transaction
from app.users.service import lock_users

MAX_UPLOADS_PER_DAY = 200
# Long enough for an unfinished application, or a message queued offline, to keep its files.
UNATTACHED_FILE_LIFETIME = timedelta(days=7)
MAX_QUEUED_VIDEOS = 8

# These bound the decoders' memory. They are separate, so that no photo waits for a transcoding.
photo_limiter = CapacityLimiter(1)
video_limiter = CapacityLimiter(2)


def authorize_upload(transaction: Transaction, token: str) -> str:
    """Count the attempt against the caller's daily limit, and return the caller's id."""
    user_id = authenticate_token(transaction, token).user.id
    lock_users(transaction, user_id)
    today = get_bangkok_date(transaction.now)
    quota = transaction.session.get(UploadQuota, user_id) or UploadQuota(user_id=user_id, day=today)
    if quota.day != today:
        quota.day = today
        quota.upload_count = 0
    if quota.upload_count >= MAX_UPLOADS_PER_DAY:
        retry_delay = get_bangkok_midnight(today + timedelta(days=1)) - transaction.now
        raise UploadLimitError(
            f"{user_id=} has reached {MAX_UPLOADS_PER_DAY=}",
            retry_after_seconds=math.ceil(retry_delay.total_seconds()),
        )
    quota.upload_count += 1
    transaction.session.add(quota)
    return user_id


def sanitize_file_name(file_name: str) -> str | None:
    """Return the printable base name. React Native sends it percent-encoded."""
    # PureWindowsPath splits on both kinds of separator.
    base_name = PureWindowsPath(unquote(file_name)).name
    printable_name = "".join(character for character in base_name if character.isprintable())
    return printable_name[:FILE_NAME_MAX_LENGTH].strip() or None


def record_file(
    transaction: Transaction,
    owner_id: str,
    purpose: MediaPurpose,
    properties: MediaProperties,
    file_name: str,
) -> MediaView:
    file = MediaFile(
        key=generate_file_key(),
        owner_id=owner_id,
        purpose=purpose,
        kind=properties.kind,
        width=properties.width,
        height=properties.height,
        duration_seconds=properties.duration_seconds,
        # A file name can identify a person or a place, so a public file has none.
        file_name=None if purpose.is_public else sanitize_file_name(file_name),
        created_at=transaction.now,
        expires_at=transaction.now + UNATTACHED_FILE_LIFETIME,
    )
    transaction.session.add(file)
    return build_media_view(transaction, file)


async def process_upload(
    source: BinaryIO, purpose: MediaPurpose, output_directory: Path
) -> MediaProperties:
    kind = await to_thread.run_sync(detect_kind, source, purpose, limiter=photo_limiter)
    limiter = video_limiter if kind == MediaKind.VIDEO else photo_limiter
    if kind == MediaKind.VIDEO and limiter.statistics().tasks_waiting >= MAX_QUEUED_VIDEOS:
        raise ServiceUnavailableError(f"the conversion queue has reached {MAX_QUEUED_VIDEOS=}")
    return await to_thread.run_sync(process_file, source, kind, output_directory, limiter=limiter)


async def store_upload(
    runtime: Runtime, owner_id: str, purpose: MediaPurpose, source: BinaryIO, file_name: str
) -> MediaView:
    media_directory = runtime.settings.media_directory
    with create_staging_directory(media_directory) as staging_directory:
        properties = await process_upload(source, purpose, staging_directory)
        view = await runtime.run_transaction(record_file, owner_id, purpose, properties, file_name)
        # Publishing follows the commit, so the deletion job has a row for every published file.
        publish_directory(staging_directory, media_directory, view.file_key)
    return view
