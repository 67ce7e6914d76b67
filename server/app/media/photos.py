"""Re-encodes a photo as upright JPEGs that hold no metadata except the colour profile."""

import struct
from io import BytesIO
from pathlib import Path
from typing import BinaryIO

from PIL import ExifTags, Image, ImageCms, ImageOps, UnidentifiedImageError
from PIL.JpegImagePlugin import JpegImageFile

from app.media.errors import CorruptFileError, TooManyPixelsError
from app.media.formats import (
    MAX_JPEG_MEGAPIXELS,
    MAX_MEGAPIXELS,
    MediaProperties,
    calculate_reduced_size,
    validate_pixel_count,
)
from app.media.models import MediaKind, MediaVariant

PILLOW_FORMATS = ["JPEG", "PNG", "WEBP", "AVIF", "GIF"]
DECODING_ERRORS = (OSError, RuntimeError, SyntaxError, ValueError, struct.error)
FULL_SIZE_PIXEL_COUNT = 2560 * 1920
THUMBNAIL_PIXEL_COUNT = 640 * 480
JPEG_QUALITY = 85
# Display P3 and Adobe RGB take under 1 KB. A larger profile would outweigh the thumbnail.
MAX_EMBEDDED_PROFILE_BYTES = 16 * 1024


def is_photo(source: BinaryIO) -> bool:
    try:
        Image.open(source, formats=PILLOW_FORMATS)
    except (Image.DecompressionBombError, *DECODING_ERRORS) as error:
        # Any other error comes from a decoder that has recognised its format.
        return not isinstance(error, UnidentifiedImageError)
    return True


def apply_orientation(image: Image.Image) -> None:
    exif = image.getexif()
    # `exif_transpose` rewrites every remaining tag, and fails on one that a camera wrote wrongly.
    for tag in set(exif) - {ExifTags.Base.Orientation}:
        del exif[tag]
    ImageOps.exif_transpose(image, in_place=True)


def reduce_image(image: Image.Image, max_pixel_count: int) -> None:
    # The smallest gap lets a large JPEG be decoded at a fraction of its size.
    image.thumbnail(calculate_reduced_size(image.size, max_pixel_count), reducing_gap=1)


def decode_photo(source: BinaryIO) -> Image.Image:
    """Return the upright pixels, reduced to `FULL_SIZE_PIXEL_COUNT`."""
    image: Image.Image = Image.open(source, formats=PILLOW_FORMATS)
    is_jpeg = isinstance(image, JpegImageFile)
    validate_pixel_count(image.size, MAX_JPEG_MEGAPIXELS if is_jpeg else MAX_MEGAPIXELS)
    if image.mode == "I;16":
        # Pillow's conversion clips 16-bit grey instead of scaling it, which turns a scan white.
        image = image.point(lambda value: value / 256).convert("L")
    elif image.mode in ("1", "P"):
        # Pillow resizes these modes without filtering, and assumes that a palette is valid.
        image = image.convert("RGBA")
    reduce_image(image, FULL_SIZE_PIXEL_COUNT)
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


def convert_to_rgb(image: Image.Image) -> tuple[Image.Image, bytes | None]:
    """Return opaque RGB pixels and their ICC profile, which is None for sRGB."""
    canvas = copy_to_canvas(image)
    profile_bytes = image.info.get("icc_profile")
    if not profile_bytes:
        return canvas, None
    try:
        profile = ImageCms.getOpenProfile(BytesIO(profile_bytes))
        is_rgb_profile = profile.profile.xcolor_space == "RGB "
        if is_rgb_profile and len(profile_bytes) <= MAX_EMBEDDED_PROFILE_BYTES:
            # A conversion to sRGB would clip the colours of a wide gamut.
            return canvas, profile_bytes
        pixels = canvas if is_rgb_profile else image
        srgb_profile = ImageCms.createProfile("sRGB")
        transform = ImageCms.buildTransform(profile, srgb_profile, pixels.mode, "RGB")
    except (ImageCms.PyCMSError, UnicodeDecodeError):
        # Viewers also ignore a profile that is malformed or does not fit the pixels.
        return canvas, None
    return transform.apply(pixels), None


def write_jpeg(image: Image.Image, path: Path, icc_profile: bytes | None = None) -> None:
    image.save(path, "JPEG", quality=JPEG_QUALITY, icc_profile=icc_profile)


def process_photo(source: BinaryIO, output_directory: Path) -> MediaProperties:
    try:
        image, icc_profile = convert_to_rgb(decode_photo(source))
    except Image.DecompressionBombError as error:
        raise TooManyPixelsError(f"image exceeds {MAX_JPEG_MEGAPIXELS} megapixels") from error
    except DECODING_ERRORS as error:
        raise CorruptFileError("image is corrupt or truncated") from error

    properties = MediaProperties(MediaKind.PHOTO, image.width, image.height)
    write_jpeg(image, output_directory / MediaVariant.FULL, icc_profile)
    reduce_image(image, THUMBNAIL_PIXEL_COUNT)
    write_jpeg(image, output_directory / MediaVariant.THUMBNAIL, icc_profile)
    return properties
