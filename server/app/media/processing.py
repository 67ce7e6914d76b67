"""Validates an uploaded file and writes the variants that are served."""

import os
from pathlib import Path
from typing import BinaryIO

from app.media.errors import CorruptFileError, FileTooLargeError
from app.media.formats import (
    BYTES_PER_MEGABYTE,
    FORMAT_BY_KIND,
    SIGNATURE_LENGTH,
    MediaProperties,
    detect_kind,
)
from app.media.models import MediaKind, MediaPurpose, MediaVariant
from app.media.photos import process_photo
from app.media.videos import process_video

# PDF readers search this many final bytes for the end-of-file marker.
PDF_TRAILER_LENGTH = 1024


def process_pdf(source: BinaryIO, output_directory: Path) -> MediaProperties:
    content = source.read()
    trailer = content.rstrip(b"\0\r\n ")[-PDF_TRAILER_LENGTH:]
    if b"%%EOF" not in trailer:
        raise CorruptFileError("PDF is truncated: it has no end-of-file marker")
    (output_directory / MediaVariant.FULL).write_bytes(content)
    return MediaProperties(MediaKind.PDF)


PROCESSOR_BY_KIND = {
    MediaKind.PHOTO: process_photo,
    MediaKind.VIDEO: process_video,
    MediaKind.PDF: process_pdf,
}


def process_file(
    source: BinaryIO, purpose: MediaPurpose, output_directory: Path
) -> MediaProperties:
    kind = detect_kind(source.read(SIGNATURE_LENGTH), purpose)
    size_bytes = source.seek(0, os.SEEK_END)
    max_megabytes = FORMAT_BY_KIND[kind].max_megabytes
    if size_bytes > max_megabytes * BYTES_PER_MEGABYTE:
        raise FileTooLargeError(f"{size_bytes=} exceeds {max_megabytes} MB for kind={kind}")
    source.seek(0)
    return PROCESSOR_BY_KIND[kind](source, output_directory)
