"""Re-encodes a photo as upright JPEGs that hold no metadata."""

import struct
from pathlib import Path
from typing import BinaryIO

from PIL import ExifTags, Image, ImageOps

from app.media.errors import CorruptFileError, TooManyPixelsError
from app.media.formats import MAX_MEGAPIXELS, MediaProperties, validate_pixel_count
from app.media.models import MediaKind, MediaVariant

FULL_SIZE_BOUNDS = (2560, 2560)
THUMBNAIL_BOUNDS = (640, 640)
JPEG_QUALITY = 85


def apply_orientation(image: Image.Image) -> None:
    exif = image.getexif()
    # `exif_transpose` rewrites every remaining tag, and fails on one that a camera wrote wrongly.
    for tag in set(exif) - {ExifTags.Base.Orientation}:
        del exif[tag]
    ImageOps.exif_transpose(image, in_place=True)


def decode_photo(source: BinaryIO) -> Image.Image:
    """Return the upright pixels, reduced to fit `FULL_SIZE_BOUNDS`."""
    image: Image.Image = Image.open(source, formats=["JPEG", "PNG", "WEBP"])
    validate_pixel_count(image.width, image.height)
    if image.mode == "I;16":
        # Pillow's conversion clips 16-bit grey instead of scaling it, which turns a scan white.
        image = image.point(lambda value: value / 256).convert("L")
    elif image.mode == "P":
        # Pillow resizes a palette image without filtering, and assumes that its palette is valid.
        image = image.convert("RGBA")
    # The smallest gap lets a large JPEG be decoded at a fraction of its size.
    image.thumbnail(FULL_SIZE_BOUNDS, reducing_gap=1)
    apply_orientation(image)
    return image


def copy_to_canvas(image: Image.Image) -> Image.Image:
    """A new canvas inherits no metadata, and gives transparent areas a background."""
    canvas = Image.new("RGB", image.size, "white")
    if image.has_transparency_data:
        rgba_image = image.convert("RGBA")
        canvas.paste(rgba_image, mask=rgba_image)
    else:
        canvas.paste(image)
    return canvas


def write_thumbnail(image: Image.Image, output_directory: Path) -> None:
    thumbnail = image.copy()
    thumbnail.thumbnail(THUMBNAIL_BOUNDS, reducing_gap=1)
    thumbnail.save(output_directory / MediaVariant.THUMBNAIL, "JPEG", quality=JPEG_QUALITY)


def process_photo(source: BinaryIO, output_directory: Path) -> MediaProperties:
    try:
        decoded_image = decode_photo(source)
    except Image.DecompressionBombError as error:
        raise TooManyPixelsError(f"image exceeds {MAX_MEGAPIXELS} megapixels") from error
    except (OSError, SyntaxError, ValueError, struct.error) as error:
        raise CorruptFileError("image is corrupt or truncated") from error

    image = copy_to_canvas(decoded_image)
    image.save(output_directory / MediaVariant.FULL, "JPEG", quality=JPEG_QUALITY)
    write_thumbnail(image, output_directory)
    return MediaProperties(MediaKind.PHOTO, image.width, image.height)
