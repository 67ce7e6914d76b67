"""The formats and limits of uploads, and the detection of a format from the file's content."""

import re
from dataclasses import dataclass

from app.media.errors import TooManyPixelsError, UnsupportedFileTypeError
from app.media.models import MediaKind, MediaPurpose

BYTES_PER_MEGABYTE = 1024 * 1024
PIXELS_PER_MEGAPIXEL = 1_000_000
MAX_MEGAPIXELS = 50
SIGNATURE_LENGTH = 12


@dataclass(frozen=True)
class MediaFormat:
    names: str
    signature: re.Pattern[bytes]
    max_megabytes: int
    stored_content_type: str
    stored_extension: str


@dataclass(frozen=True)
class MediaProperties:
    kind: MediaKind
    width: int | None = None
    height: int | None = None
    duration_seconds: float | None = None


FORMAT_BY_KIND = {
    MediaKind.PHOTO: MediaFormat(
        names="JPEG, PNG, WebP",
        signature=re.compile(rb"\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP", re.DOTALL),
        max_megabytes=10,
        stored_content_type="image/jpeg",
        stored_extension="jpg",
    ),
    MediaKind.VIDEO: MediaFormat(
        names="MP4, MOV",
        # HEIC and AVIF images also start with an ftyp box, but with other brands.
        signature=re.compile(rb".{4}ftyp(iso|mp4|qt  |M4V|avc1|3gp|dash|MSNV|XAVC)", re.DOTALL),
        max_megabytes=100,
        stored_content_type="video/mp4",
        stored_extension="mp4",
    ),
    MediaKind.PDF: MediaFormat(
        names="PDF",
        signature=re.compile(rb"%PDF-"),
        max_megabytes=10,
        stored_content_type="application/pdf",
        stored_extension="pdf",
    ),
}

KINDS_BY_PURPOSE = {
    MediaPurpose.AVATAR: [MediaKind.PHOTO],
    MediaPurpose.PORTFOLIO: [MediaKind.PHOTO, MediaKind.VIDEO],
    MediaPurpose.DOCUMENT: [MediaKind.PHOTO, MediaKind.PDF],
    MediaPurpose.CHAT: [MediaKind.PHOTO, MediaKind.VIDEO],
    MediaPurpose.LESSON_NOTE: [MediaKind.PHOTO, MediaKind.VIDEO, MediaKind.PDF],
}


def get_max_megabytes(purpose: MediaPurpose) -> int:
    return max(FORMAT_BY_KIND[kind].max_megabytes for kind in KINDS_BY_PURPOSE[purpose])


def detect_kind(header: bytes, purpose: MediaPurpose) -> MediaKind:
    kinds = KINDS_BY_PURPOSE[purpose]
    for kind in kinds:
        if FORMAT_BY_KIND[kind].signature.match(header):
            return kind
    format_names = ", ".join(FORMAT_BY_KIND[kind].names for kind in kinds)
    raise UnsupportedFileTypeError(f"purpose={purpose} accepts only {format_names}")


def validate_pixel_count(width: int, height: int) -> None:
    if width * height > MAX_MEGAPIXELS * PIXELS_PER_MEGAPIXEL:
        raise TooManyPixelsError(f"{width=} by {height=} exceeds {MAX_MEGAPIXELS} megapixels")
