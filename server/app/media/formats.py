"""The formats and limits of uploads."""

import math
from dataclasses import dataclass

from app.media.errors import TooManyPixelsError
from app.media.models import MediaKind, MediaPurpose

BYTES_PER_MEGABYTE = 1024 * 1024
PIXELS_PER_MEGAPIXEL = 1_000_000
# Only JPEG can be decoded at a fraction of its size. Decoding a WebP takes 16 bytes per pixel.
MAX_JPEG_MEGAPIXELS = 50
MAX_MEGAPIXELS = 16
# A longer edge exceeds the texture size of many phones.
MAX_EDGE_PIXELS = 8192

Size = tuple[int, int]


@dataclass(frozen=True)
class MediaFormat:
    names: str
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
        names="JPEG, PNG, WebP, AVIF, GIF",
        max_megabytes=10,
        stored_content_type="image/jpeg",
        stored_extension="jpg",
    ),
    MediaKind.VIDEO: MediaFormat(
        names="MP4, MOV, WebM",
        max_megabytes=100,
        stored_content_type="video/mp4",
        stored_extension="mp4",
    ),
    MediaKind.PDF: MediaFormat(
        names="PDF",
        max_megabytes=10,
        stored_content_type="application/pdf",
        stored_extension="pdf",
    ),
}

KINDS_BY_PURPOSE = {
    MediaPurpose.AVATAR: [MediaKind.PHOTO],
    MediaPurpose.PORTFOLIO: [MediaKind.PHOTO, MediaKind.VIDEO],
    MediaPurpose.DOCUMENT: [MediaKind.PHOTO, MediaKind.PDF],
    MediaPurpose.PAYMENT_SLIP: [MediaKind.PHOTO],
    MediaPurpose.CHAT: [MediaKind.PHOTO, MediaKind.VIDEO],
    MediaPurpose.LESSON_NOTE: [MediaKind.PHOTO, MediaKind.VIDEO, MediaKind.PDF],
}


def get_max_megabytes(purpose: MediaPurpose) -> int:
    return max(FORMAT_BY_KIND[kind].max_megabytes for kind in KINDS_BY_PURPOSE[purpose])


def validate_pixel_count(size: Size, max_megapixels: int) -> None:
    width, height = size
    if width * height > max_megapixels * PIXELS_PER_MEGAPIXEL:
        raise TooManyPixelsError(f"{width=} by {height=} exceeds {max_megapixels} megapixels")


def calculate_reduced_size(size: Size, max_pixel_count: int) -> Size:
    """A bound on the pixel count, unlike one on the long edge, keeps a long screenshot legible."""
    width, height = size
    scale = min(math.sqrt(max_pixel_count / (width * height)), MAX_EDGE_PIXELS / max(size), 1)
    return max(round(width * scale), 1), max(round(height * scale), 1)
