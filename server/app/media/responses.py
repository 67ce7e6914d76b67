"""Builds the response that serves a stored file."""

from pathlib import Path, PurePosixPath

from fastapi.responses import FileResponse

from app.errors import NotFoundError
from app.media.formats import FORMAT_BY_KIND
from app.media.models import MediaFile, MediaKind, MediaPurpose, MediaVariant
from app.media.storage import get_file_directory
from app.media.urls import URL_LIFETIME_SECONDS

# A file never changes, but shared caches must drop it soon after its deletion.
PUBLIC_CACHE_SECONDS = 7 * 24 * 60 * 60

SECURITY_HEADERS = {
    "Content-Security-Policy": "script-src 'none'",
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
}


def get_cache_control(purpose: MediaPurpose) -> str:
    if purpose.is_public:
        return f"public, max-age={PUBLIC_CACHE_SECONDS}, immutable"
    if purpose == MediaPurpose.DOCUMENT:
        return "no-store"
    return f"private, max-age={URL_LIFETIME_SECONDS}, immutable"


def build_file_response(
    media_directory: Path, file: MediaFile, variant: MediaVariant
) -> FileResponse:
    path = get_file_directory(media_directory, file.key) / variant
    if not path.is_file():
        raise NotFoundError(f"file_key={file.key} has no variant={variant}")

    served_kind = MediaKind.PHOTO if variant == MediaVariant.THUMBNAIL else file.kind
    served_format = FORMAT_BY_KIND[served_kind]
    # The uploader's extension is replaced, so that a saved file opens as what it contains.
    file_stem = PurePosixPath(file.file_name or file.key).stem
    return FileResponse(
        path,
        headers=SECURITY_HEADERS | {"Cache-Control": get_cache_control(file.purpose)},
        media_type=served_format.stored_content_type,
        filename=f"{file_stem}.{served_format.stored_extension}",
        content_disposition_type="inline",
    )
