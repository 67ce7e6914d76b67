"""Validates an uploaded file and writes the variants that are served."""

import os
from pathlib import Path
from typing import BinaryIO

from app.media.errors import CorruptFileError, FileTooLargeError, UnsupportedFileTypeError
from app.media.formats import (
    BYTES_PER_MEGABYTE,
    FORMAT_BY_KIND,
    KINDS_BY_PURPOSE,
    MediaProperties,
)
from app.media.models import MediaKind, MediaPurpose, MediaVariant
from app.media.photos import is_photo, process_photo
from app.media.videos.processing import process_video
from app.media.videos.sources import is_video

# PDF readers search this many bytes, at each end, for the header and the end-of-file marker.
PDF_SEARCH_LENGTH = 1024


def is_pdf(source: BinaryIO) -> bool:
    source.seek(0)
    return b"%PDF-" in source.read(PDF_SEARCH_LENGTH)


def process_pdf(source: BinaryIO, output_directory: Path) -> MediaProperties:
    content = source.read()
    trailer = content.rstrip(b"\0\r\n ")[-PDF_SEARCH_LENGTH:]
    if b"%%EOF" not in trailer:
        raise CorruptFileError("PDF is truncated: it has no end-of-file marker")
    (output_directory / MediaVariant.FULL).write_bytes(content)
    return MediaProperties(MediaKind.PDF)


DETECTOR_BY_KIND = {MediaKind.PHOTO: is_photo, MediaKind.VIDEO: is_video, MediaKind.PDF: is_pdf}

PROCESSOR_BY_KIND = {
    MediaKind.PHOTO: process_photo,
    MediaKind.VIDEO: process_video,
    MediaKind.PDF: process_pdf,
}


def detect_kind(source: BinaryIO, purpose: MediaPurpose) -> MediaKind:
    kinds = KINDS_BY_PURPOSE[purpose]
    for kind in kinds:
        if DETECTOR_BY_KIND[kind](source):
            return kind
    format_names = ", ".join(FORMAT_BY_KIND[kind].names for kind in kinds)
    raise UnsupportedFileTypeError(f"purpose={purpose} accepts only {format_names}")


def process_file(source: BinaryIO, kind: MediaKind, output_directory: Path) -> MediaProperties:
    size_bytes = source.seek(0, os.SEEK_END)
    max_megabytes = FORMAT_BY_KIND[kind].max_megabytes
    if size_bytes > max_megabytes * BYTES_PER_MEGABYTE:
        raise FileTooLargeError(f"{size_bytes=} exceeds {max_megabytes} MB for kind={kind}")
    source.seek(0)
    return PROCESSOR_BY_KIND[kind](source, output_directory)
