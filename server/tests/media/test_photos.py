import pytest
from PIL import ExifTags, Image

from tests.helpers import read_json
from tests.media.helpers import download_image, post_file, upload_photo
from tests.media.samples import build_image, build_swapped_profile, remove_png_chunk

EXIF_ROTATE_90_CLOCKWISE = 6
MID_GREY_16_BIT = 0x8000


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "AVIF", "GIF"])
def test_content_decides_the_kind_instead_of_the_name(client, learner, image_format):
    content = build_image(image_format=image_format)

    view = read_json(post_file(client, learner, "document", content, "id.pdf"))

    assert view["kind"] == "photo"


def test_large_photo_is_served_in_two_sizes(client, learner):
    view = upload_photo(client, learner, "portfolio", size=(4000, 3000))

    assert (view["width"], view["height"]) == (2560, 1920)
    assert download_image(client, view["url"]).size == (2560, 1920)
    assert download_image(client, view["thumbnailUrl"]).size == (640, 480)


def test_long_screenshot_stays_legible(client, learner):
    view = upload_photo(client, learner, "chat", size=(1080, 9600), image_format="PNG")

    assert download_image(client, view["url"]).width == 744


@pytest.mark.parametrize("url_field", ["url", "thumbnailUrl"])
def test_photo_keeps_its_colour_profile(client, learner, url_field):
    profile = build_swapped_profile()

    view = upload_photo(client, learner, "chat", icc_profile=profile)

    assert download_image(client, view[url_field]).info["icc_profile"] == profile


def test_large_colour_profile_is_applied_to_the_pixels(client, learner):
    profile = build_swapped_profile() + bytes(60_000)

    view = upload_photo(client, learner, "chat", color="red", icc_profile=profile)

    assert download_image(client, view["url"]).getpixel((0, 0)) == pytest.approx((0, 0, 255), abs=3)


def test_malformed_colour_profile_is_ignored(client, learner):
    view = upload_photo(client, learner, "chat", icc_profile=b"malformed")

    assert "icc_profile" not in download_image(client, view["url"]).info


def test_rotated_photo_is_served_upright(client, learner):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = EXIF_ROTATE_90_CLOCKWISE

    view = upload_photo(client, learner, "chat", size=(80, 60), exif=exif)

    assert download_image(client, view["url"]).size == (60, 80)


@pytest.mark.parametrize("url_field", ["url", "thumbnailUrl"])
def test_photo_is_served_without_metadata(client, learner, url_field):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (13.0, 44.0, 42.0)}

    view = upload_photo(client, learner, "avatar", exif=exif, comment="Home", xmp=b"<gps/>")

    metadata = download_image(client, view[url_field]).info
    assert {"exif", "comment", "xmp"}.isdisjoint(metadata)


def test_transparent_area_becomes_white(client, learner):
    view = upload_photo(client, learner, "chat", image_format="PNG", mode="RGBA", color="#0000")

    assert download_image(client, view["url"]).getpixel((0, 0)) == (255, 255, 255)


def test_16_bit_scan_keeps_its_brightness(client, learner):
    view = upload_photo(
        client, learner, "document", image_format="PNG", mode="I;16", color=MID_GREY_16_BIT
    )

    assert download_image(client, view["url"]).getpixel((0, 0)) == (128, 128, 128)


def test_palette_image_without_its_palette_is_accepted(client, learner):
    content = remove_png_chunk(build_image(image_format="PNG", mode="P"), b"PLTE")

    assert read_json(post_file(client, learner, "chat", content))["kind"] == "photo"


def test_photo_with_a_malformed_exif_tag_is_served_upright(client, learner):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = EXIF_ROTATE_90_CLOCKWISE
    exif[ExifTags.Base.Make] = "Camera"
    text_tag = ExifTags.Base.Make.to_bytes(2)
    numeric_tag = ExifTags.Base.XResolution.to_bytes(2)
    malformed_exif = exif.tobytes().replace(text_tag, numeric_tag)

    view = upload_photo(client, learner, "chat", size=(80, 60), exif=malformed_exif)

    assert download_image(client, view["url"]).size == (60, 80)
